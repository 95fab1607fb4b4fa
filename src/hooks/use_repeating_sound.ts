import { setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import { canPlaySound } from '@/lib/device/sound_permission';

/** Plays `player` from its start every `intervalMs` while `isActive`, even with an iPhone's silent switch on. */
export function useRepeatingSound(player: AudioPlayer, isActive: boolean, intervalMs: number): void {
  useEffect(() => {
    if (!isActive) return;

    function playFromStart(): void {
      if (!canPlaySound()) return;
      void player.seekTo(0);
      player.play();
    }

    void setAudioModeAsync({ playsInSilentMode: true });
    playFromStart();
    const timer = setInterval(playFromStart, intervalMs);
    return () => clearInterval(timer);
  }, [player, isActive, intervalMs]);
}
