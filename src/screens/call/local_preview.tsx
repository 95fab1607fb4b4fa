import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CornerDraggableView } from '@/components/motion/gesture_views';
import { Icon } from '@/components/visuals/icon';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use_theme';
import type { CallControls } from '@/store/call_slice';
import { StreamView } from './stream_view';

/** The user's own video. */
export function LocalPreview({ streamKey, controls }: { streamKey: string; controls: CallControls }): ReactElement {
  const styles = useStyles();
  return (
    <CornerDraggableView width={96} height={144}>
      <View style={styles.preview}>
        {controls.isCameraOn ? (
          <StreamView streamKey={streamKey} label="Your video" isLocal isMirrored={controls.isFrontCamera} />
        ) : (
          <Icon name="videocam-off" size={28} color="onMedia" />
        )}
      </View>
    </CornerDraggableView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 2,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaControl,
  },
}));
