import { useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/visuals/app_text';
import { Icon, type IconName } from '@/components/visuals/icon';
import { RADII, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useTheme } from '@/hooks/use_theme';
import { setSpeakerOn } from '@/lib/calls/call_audio';
import {
  callAnswered,
  callControlToggled,
  callDismissed,
  callEnded,
  callRequested,
  type CallState,
} from '@/store/call_slice';

interface CallButtonProps {
  icon: IconName;
  label: string;
  /** The word under the disc, where `label` is too long for it. */
  caption?: string;
  color?: ColorName;
  /** Marks a control that is switched away from how a call starts. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function CallButton({
  icon,
  label,
  caption = label,
  color = 'mediaControl',
  isHighlighted,
  isDisabled,
  onPress,
}: CallButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.disc,
          { backgroundColor: colors[isHighlighted ? 'onMedia' : color] },
          color === 'callEnd' && styles.hungUp,
        ]}
      >
        <Icon name={icon} size={26} color={isHighlighted ? 'media' : 'onMedia'} />
      </View>
      <AppText variant="caption" color="onMedia" align="center" maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

function LiveControls({ call: { attemptId, controls, localStreamKey } }: { call: CallState }): ReactElement {
  const dispatch = useAppDispatch();
  const [isSpeakerOn, setIsSpeakerOn] = useState(true);
  const { isMuted, isCameraOn } = controls;

  function toggleSpeaker(): void {
    setSpeakerOn?.(!isSpeakerOn);
    setIsSpeakerOn(!isSpeakerOn);
  }

  return (
    <>
      <CallButton
        icon={isMuted ? 'mic-off' : 'mic'}
        label={isMuted ? 'Unmute' : 'Mute'}
        isHighlighted={isMuted}
        isDisabled={!localStreamKey}
        onPress={() => dispatch(callControlToggled('isMuted'))}
      />
      <CallButton
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={isCameraOn ? 'Turn camera off' : 'Turn camera on'}
        caption="Camera"
        isHighlighted={!isCameraOn}
        isDisabled={!localStreamKey}
        onPress={() => dispatch(callControlToggled('isCameraOn'))}
      />
      <CallButton
        icon="camera-reverse"
        label="Flip camera"
        caption="Flip"
        isDisabled={!localStreamKey || !isCameraOn}
        onPress={() => dispatch(callControlToggled('isFrontCamera'))}
      />
      {setSpeakerOn && (
        <CallButton
          icon={isSpeakerOn ? 'volume-high' : 'volume-low'}
          label={isSpeakerOn ? 'Turn speaker off' : 'Turn speaker on'}
          caption="Speaker"
          isHighlighted={!isSpeakerOn}
          onPress={toggleSpeaker}
        />
      )}
      <CallButton
        icon="call"
        label="Hang up"
        color="callEnd"
        onPress={() => dispatch(callEnded({ attemptId, outcome: 'completed' }))}
      />
    </>
  );
}

/** The buttons of the call's current phase. */
export function CallControlButtons({ call }: { call: CallState }): ReactElement {
  const dispatch = useAppDispatch();
  if (call.phase === 'incoming') {
    return (
      <>
        <CallButton
          icon="call"
          label="Decline"
          color="callEnd"
          onPress={() => dispatch(callEnded({ attemptId: call.attemptId, outcome: 'declined' }))}
        />
        <CallButton icon="videocam" label="Accept" color="callAccept" onPress={() => dispatch(callAnswered())} />
      </>
    );
  }
  if (call.phase !== 'ended') return <LiveControls call={call} />;
  return (
    <>
      <CallButton icon="close" label="Close" onPress={() => dispatch(callDismissed())} />
      {call.outcome === 'permission_denied' && Platform.OS !== 'web' && (
        <CallButton icon="settings" label="Open settings" isHighlighted onPress={() => Linking.openSettings()} />
      )}
      {call.outcome !== 'completed' && (
        <CallButton
          icon="videocam"
          label="Call again"
          color="callAccept"
          onPress={() => dispatch(callRequested(call))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  disc: {
    width: '100%',
    maxWidth: 64,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  hungUp: { transform: [{ rotate: '135deg' }] },
  disabled: { opacity: 0.5 },
});
