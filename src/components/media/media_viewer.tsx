import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { RoundButton } from '@/components/controls/round_button';
import { Row } from '@/components/layout/stacks';
import { ZoomableView } from '@/components/motion/gesture_views';
import { OverlayLayer } from '@/components/overlays/overlay_layer';
import type { MediaType } from '@/generated/api';
import { MediaImage, type ShownImage } from './media_image';
import { VideoPlayer } from './video_player';
import { ViewerFrame } from './viewer_frame';

interface MediaViewerProps {
  media: ShownImage & { mediaType?: MediaType };
  /** What the picture shows, for screen readers. */
  label: string;
  onClose: () => void;
}

/** One picture or video over the whole window. It is open for as long as it is rendered. */
export function MediaViewer({ media, label, onClose }: MediaViewerProps): ReactElement {
  const header = (
    <Row>
      <RoundButton icon="close" label="Close" variant="overlay" onPress={onClose} />
    </Row>
  );
  return (
    <Portal>
      <OverlayLayer label={label} onClose={onClose}>
        <ViewerFrame header={header}>
          {media.mediaType === 'video' ? (
            <VideoPlayer url={media.url} isPaused={false} hasControls />
          ) : (
            <ZoomableView onSwipeDown={onClose}>
              <MediaImage media={media} variant="full" contentFit="contain" />
            </ZoomableView>
          )}
        </ViewerFrame>
      </OverlayLayer>
    </Portal>
  );
}
