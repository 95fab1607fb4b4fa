import InCallManager from 'react-native-incall-manager';

const RING_SECONDS = 45;
/** Alternating pauses and vibrations in milliseconds. The library does not repeat a pattern. */
const VIBRATION_PATTERN = Array.from({ length: RING_SECONDS }, () => 1_000);

// Each function below returns the function that undoes it.

export function startRingtone(): () => void {
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN, 'default', RING_SECONDS);
  return () => InCallManager.stopRingtone();
}

export function startRingback(): () => void {
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
}

/** Routes sound to a headset, or else to the speaker. */
export function startAudioSession(): () => void {
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
}

/** Undefined where the system alone chooses the output. */
export const setSpeakerOn: ((isOn: boolean) => void) | undefined = (isOn) => InCallManager.setForceSpeakerphoneOn(isOn);
