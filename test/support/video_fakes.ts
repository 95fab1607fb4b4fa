// Replaces the video player and the frame extractor. Import it before the app harness.
import { act } from '@testing-library/react-native';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

jest.mock('expo-video', () => {
  const listenerByEvent = new Map();
  const player = {
    listenerByEvent,
    play: jest.fn(),
    pause: jest.fn(),
    addListener(eventName, listener) {
      listenerByEvent.set(eventName, listener);
      return { remove: () => listenerByEvent.delete(eventName) };
    },
  };
  return { player, useVideoPlayer: () => player, VideoView: 'VideoView' };
});

export const { player: videoPlayer } = jest.requireMock('expo-video');

export function emitPlayerEvent(eventName, payload) {
  return act(async () => void videoPlayer.listenerByEvent.get(eventName)(payload));
}
