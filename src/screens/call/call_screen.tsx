import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/layout/stacks';
import { GradientView } from '@/components/visuals/gradient_view';
import { RADII, SPACING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/use_app_store';
import { createThemedStyles } from '@/hooks/use_theme';
import { startAudioSession, startRingback, startRingtone } from '@/lib/calls/call_audio';
import { callDismissed, type CallPhase, type CallState } from '@/store/call_slice';
import { CallControlButtons } from './call_controls';
import { CallStatus, CallTimer } from './call_status';
import { LocalPreview } from './local_preview';
import { StreamView } from './stream_view';

const DISMISS_DELAY_MS = 1_500;

/** Keeps the screen awake and plays the sounds of a call that has not ended. */
function CallEffects({ phase }: { phase: CallPhase }): null {
  const isIncoming = phase === 'incoming';
  const isOutgoing = phase === 'outgoing';
  // A browser can refuse the wake lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => (isIncoming ? startRingtone() : startAudioSession()), [isIncoming]);
  useEffect(() => (isOutgoing ? startRingback() : undefined), [isOutgoing]);
  return null;
}

export default function CallScreen({ call }: { call: CallState }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { phase, outcome, peer, localStreamKey, remoteStreamKey } = call;
  const isLive = phase !== 'ended';
  const showsPeerVideo = phase === 'connected' && call.peerControls.isCameraOn;

  useEffect(() => {
    if (outcome !== 'completed') return;
    const timer = setTimeout(() => dispatch(callDismissed()), DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, outcome]);

  return (
    <>
      {isLive && <CallEffects phase={phase} />}
      {/* The view stays while it is covered, because in a browser it also plays the sound. */}
      {isLive && remoteStreamKey ? <StreamView streamKey={remoteStreamKey} label={`${peer.name}'s video`} /> : null}
      {!showsPeerVideo && <GradientView gradient="call" style={styles.cover} />}
      <SafeAreaView style={styles.content}>
        <Column isFlexible>
          {!showsPeerVideo && <CallStatus call={call} />}
          {phase === 'connected' && <CallTimer call={call} />}
          {isLive && localStreamKey ? <LocalPreview streamKey={localStreamKey} controls={call.controls} /> : null}
        </Column>
        <Row align="flex-start" style={styles.controls}>
          <CallControlButtons call={call} />
        </Row>
      </SafeAreaView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0 },
  content: { flex: 1, gap: SPACING.md, padding: SPACING.md },
  controls: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.banner,
    backgroundColor: colors.mediaOverlay,
  },
}));
