const DECODE_TIMEOUT_MS = 10_000;
/** Seeking makes every browser decode a frame without playing. */
const FRAME_TIME_SECONDS = 0.01;

function seekToFirstFrame(videoUri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: videoUri });
    const rejectAsUndecodable = (): void => reject(new Error('The browser could not decode a frame of the video'));
    video.onloadedmetadata = () => (video.currentTime = FRAME_TIME_SECONDS);
    video.onseeked = () => resolve(video);
    video.onerror = rejectAsUndecodable;
    setTimeout(rejectAsUndecodable, DECODE_TIMEOUT_MS);
  });
}

export async function capturePosterFrame(videoUri: string): Promise<string> {
  const video = await seekToFirstFrame(videoUri);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
