import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { RoundButton } from '@/components/controls/round_button';
import { Row } from '@/components/layout/stacks';
import { VideoPlayer } from '@/components/media/video_player';
import { ViewerFrame } from '@/components/media/viewer_frame';
import { OverlayLayer } from '@/components/overlays/overlay_layer';
import type { Media } from '@/generated/api';

interface ReportedVideoViewerProps {
  media: Media;
  label: string;
  onClose: () => void;
}

export function ReportedVideoViewer({ media, ...layerProps }: ReportedVideoViewerProps): ReactElement {
  const closeButton = <RoundButton icon="close" label="Close" variant="overlay" onPress={layerProps.onClose} />;
  return (
    <Portal>
      <OverlayLayer {...layerProps}>
        <ViewerFrame header={<Row>{closeButton}</Row>}>
          <VideoPlayer url={media.url} isPaused={false} hasControls />
        </ViewerFrame>
      </OverlayLayer>
    </Portal>
  );
}
