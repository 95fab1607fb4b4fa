/** Returns the URI of a JPEG of the first frame. */
export async function capturePosterFrame(videoUri: string): Promise<string> {
  const { getThumbnailAsync } = await import('expo-video-thumbnails');
  return (await getThumbnailAsync(videoUri, { quality: 0.8 })).uri;
}
