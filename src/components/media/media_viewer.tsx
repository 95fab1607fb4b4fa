import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { RoundButton } from '@/components/controls/round_button';
import { Row } from '@/components/layout/stacks';
import { OverlayLayer } from '@/components/overlays/overlay_layer';
import { MediaImage, type ShownImage } from './media_image';
import { ViewerFrame } from './viewer_frame';
import { ZoomableView } from './zoomable_view';

interface ImageViewerProps {
  media: ShownImage;
  /** What the picture shows, for screen readers. */
  label: string;
  onClose: () => void;
}

/** One picture over the whole window. It is open for as long as it is rendered. */
export function ImageViewer({ media, label, onClose }: ImageViewerProps): ReactElement {
  const header = (
    <Row>
      <RoundButton icon="close" label="Close" variant="overlay" onPress={onClose} />
    </Row>
  );
  return (
    <Portal>
      <OverlayLayer label={label} onClose={onClose}>
        <ViewerFrame header={header}>
          <ZoomableView onSwipeDown={onClose}>
            <MediaImage media={media} variant="full" contentFit="contain" />
          </ZoomableView>
        </ViewerFrame>
      </OverlayLayer>
    </Portal>
  );
}
