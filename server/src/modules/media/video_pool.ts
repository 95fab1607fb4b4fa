import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/api_error.ts';
import type { ConvertedVideo, VideoOutcome, VideoTask } from './video_worker.ts';

/** Copying a video's packets keeps a thread busy. The worker has this file's extension, before and after compilation. */
const videoPool = new Piscina<VideoTask, VideoOutcome>({
  filename: new URL(`video_worker${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

export async function convertVideo(task: VideoTask): Promise<ConvertedVideo> {
  const outcome = await videoPool.run(task);
  if ('video' in outcome) return outcome.video;
  const { code, message, ...options } = outcome.refusal;
  throw new ApiError(code, message, options);
}
