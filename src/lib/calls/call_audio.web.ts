const RING_SECONDS = 45;
const TONE_SECONDS = 1;
const TONE_VOLUME = 0.06;
const FADE_SECONDS = 0.02;

/** Sounds a chord once in every `periodSeconds`. A browser keeps it silent until the user has touched the page. */
function startTone(frequencies: number[], periodSeconds: number): () => void {
  const audioContext = new AudioContext();
  const amplifier = new GainNode(audioContext, { gain: 0 });
  amplifier.connect(audioContext.destination);
  for (let startSeconds = 0; startSeconds < RING_SECONDS; startSeconds += periodSeconds) {
    amplifier.gain.setTargetAtTime(TONE_VOLUME, startSeconds, FADE_SECONDS);
    amplifier.gain.setTargetAtTime(0, startSeconds + TONE_SECONDS, FADE_SECONDS);
  }
  for (const frequency of frequencies) {
    const oscillator = new OscillatorNode(audioContext, { frequency });
    oscillator.connect(amplifier);
    oscillator.start();
  }
  return () => void audioContext.close();
}

export function startRingtone(): () => void {
  return startTone([659, 831], 2);
}

export function startRingback(): () => void {
  return startTone([440, 480], 4);
}

/** A browser routes a call's sound by itself. */
export function startAudioSession(): () => void {
  return () => undefined;
}

export const setSpeakerOn = undefined;
