import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Column } from '@/components/layout/stacks';
import { MotionView, type Motion } from '@/components/motion/motion_view';
import { AppText } from '@/components/visuals/app_text';
import { Avatar, type AvatarOwner } from '@/components/visuals/avatar';
import { RADII, SPACING } from '@/constants/layout';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useNow } from '@/hooks/use_now';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatCallDuration } from '@/lib/chat/chat_wording';
import type { CallOutcome, CallPhase, CallState } from '@/store/call_slice';
import { getFirstName, joinFacts } from '@/utils/text';

const STATUS_BY_PHASE: Record<CallPhase, string> = {
  starting: 'Calling…',
  outgoing: 'Ringing…',
  incoming: 'Incoming video call',
  connecting: 'Connecting…',
  connected: 'Camera is off',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
};

const SETTINGS_NAME = Platform.OS === 'web' ? "your browser's settings for this site" : 'Settings';

const STATUS_BY_OUTCOME: Record<CallOutcome, string> = {
  completed: 'Call ended',
  declined: "Can't talk right now",
  missed: 'No answer',
  busy: 'On another call',
  dropped: 'The connection was lost',
  failed: "The call couldn't start",
  permission_denied: `Tuckin needs your camera and microphone for video calls. Allow them in ${SETTINGS_NAME}.`,
  device_unavailable: "Your camera or microphone isn't available. Close any other app that is using it.",
};

const AVATAR_SIZE = 128;

const PULSE_MOTION: Motion = {
  animationName: { from: { transform: 'scale(0.9)' }, to: { transform: 'scale(1.08)' } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

function PeerPortrait({ peer, isRinging }: { peer: AvatarOwner; isRinging: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.portrait}>
      <MotionView motion={isRinging ? PULSE_MOTION : undefined} style={styles.halos}>
        <View style={[styles.halo, { inset: 0 }]} />
        <View style={[styles.halo, { inset: SPACING.lg }]} />
      </MotionView>
      <Avatar person={peer} size={AVATAR_SIZE} />
    </View>
  );
}

/** Who the call is with and how it stands, in place of their video. */
export function CallStatus({ call: { peer, phase, outcome, error } }: { call: CallState }): ReactElement {
  const styles = useStyles();
  const formatError = useErrorFormatter();
  const status = outcome ? STATUS_BY_OUTCOME[outcome] : STATUS_BY_PHASE[phase];
  return (
    <Column gap="sm" align="center" justify="center" style={styles.status}>
      <PeerPortrait peer={peer} isRinging={phase === 'incoming' || phase === 'outgoing'} />
      <AppText variant="name" color="onMedia" align="center" role="heading" numberOfLines={2}>
        {peer.name}
      </AppText>
      <AppText color="onMedia" align="center" role="status" style={styles.statusText}>
        {error ? formatError(error) : status}
      </AppText>
    </Column>
  );
}

/** The name and the running time, over a call that has connected. */
export function CallTimer({ call: { peer, peerControls, connectedAtMs = 0 } }: { call: CallState }): ReactElement {
  const styles = useStyles();
  const elapsedSeconds = Math.max(0, (useNow(1_000).getTime() - connectedAtMs) / 1_000);
  return (
    <Column style={styles.timer}>
      <AppText variant="rowTitle" color="onMedia" numberOfLines={1}>
        {getFirstName(peer.name)}
      </AppText>
      <AppText variant="caption" color="onMedia" isTabular>
        {joinFacts(formatCallDuration(elapsedSeconds), peerControls.isMuted && 'Muted')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { position: 'absolute', inset: 0, padding: SPACING.lg },
  statusText: { maxWidth: 320 },
  portrait: { marginBottom: SPACING.lg, padding: SPACING.xxl },
  halos: { position: 'absolute', inset: 0 },
  halo: { position: 'absolute', borderRadius: RADII.full, backgroundColor: colors.brand, opacity: 0.22 },
  timer: {
    maxWidth: '60%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.mediaOverlay,
  },
}));
