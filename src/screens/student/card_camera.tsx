import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { RoundButton } from '@/components/controls/round_button';
import { Column, Row } from '@/components/layout/stacks';
import { ViewerFrame } from '@/components/media/viewer_frame';
import { OverlayLayer } from '@/components/overlays/overlay_layer';
import { Sheet } from '@/components/overlays/sheet';
import { EmptyState } from '@/components/states/empty_state';
import { Notice } from '@/components/states/notice';
import { PermissionState } from '@/components/states/permission_state';
import { DIALOG_WIDTH, RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { CARD_ASPECT_RATIO } from './card_photo';

type CameraStatus = 'requesting' | 'denied' | 'starting' | 'ready' | 'capturing' | 'failed';

interface CardCameraProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

async function requestCamera(): Promise<CameraStatus> {
  const permission = await Camera.requestCameraPermissionsAsync().catch(() => undefined);
  if (!permission) return 'failed';
  return permission.granted ? 'starting' : 'denied';
}

export default function CardCamera({ onCapture, onClose }: CardCameraProps): ReactElement {
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<CameraStatus>('requesting');
  useEffect(() => void requestCamera().then(setStatus), []);

  async function capturePhoto(): Promise<void> {
    setStatus('capturing');
    const picture = await cameraRef.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg' })
      .catch(() => undefined);
    if (picture) onCapture(picture.uri);
    else setStatus('failed');
  }

  if (status === 'denied' || status === 'failed') {
    return (
      <Sheet title="Scan your card" onClose={onClose}>
        {status === 'denied' ? (
          <PermissionState
            title="Camera access is off"
            reason="Tuckin needs the camera to photograph your card."
            onRetry={() => requestCamera().then(setStatus)}
          />
        ) : (
          <EmptyState
            illustration="dizzyFace"
            title="The camera didn't work"
            hint="Close this and choose a photo of your card instead."
          />
        )}
      </Sheet>
    );
  }

  const header = (
    <Row>
      <RoundButton icon="close" label="Close camera" variant="overlay" onPress={onClose} />
    </Row>
  );
  const footer = (
    <Row justify="center">
      <RoundButton
        icon="camera"
        label="Take photo"
        variant="primary"
        size={72}
        isDisabled={status !== 'ready'}
        onPress={capturePhoto}
      />
    </Row>
  );
  return (
    <Portal>
      <OverlayLayer label="Scan your card" onClose={onClose}>
        <ViewerFrame header={header} footer={footer}>
          {status !== 'requesting' && (
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setStatus('ready')}
              onMountError={() => setStatus('failed')}
            />
          )}
          <Column gap="lg" justify="center" isFlexible style={styles.guide}>
            <View style={styles.cardFrame} />
            <Notice tone="overlay" icon="scan" message="Fit your card in the frame, away from glare." />
          </Column>
        </ViewerFrame>
      </OverlayLayer>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: { width: '88%', maxWidth: DIALOG_WIDTH, alignSelf: 'center' },
  cardFrame: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 3,
    borderRadius: RADII.sheet,
    borderColor: colors.onMedia,
    boxShadow: `0 0 0 2000px ${colors.scrim}`,
  },
}));
