import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { createFieldError, type ApiError } from '../../http/api_error.ts';
import { BYTES_PER_MB, createDamagedFileError, toFileRefusal } from './media_rules.ts';

const MAX_DURATION_SECONDS = 60;
/** A camera that stops at the limit overshoots it by a few frames. */
const DURATION_TOLERANCE_SECONDS = 0.2;
const MAX_MISSING_SECONDS = 0.5;

interface VideoProperties {
  width: number;
  height: number;
  durationSeconds: number;
}

export interface VideoTask {
  inputPath: string;
  outputPath: string;
}

export type ConvertedVideo = VideoProperties & { contentType: string };

/** A refusal is returned as data, because an error loses its class and fields between threads. */
export type VideoOutcome =
  { video: ConvertedVideo } | { refusal: Pick<ApiError, 'code' | 'message' | 'errors' | 'parameters'> };

async function readVideo<Result>(path: string, readInput: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({
    formats: [MP4, QTFF, WEBM],
    source: new FilePathSource(path, { maxCacheSize: BYTES_PER_MB }),
  });
  try {
    return await readInput(input);
  } finally {
    input.dispose();
  }
}

async function measureVideo(input: Input): Promise<VideoProperties> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw createDamagedFileError();

  const durationSeconds = (await track.computeDuration()) - Math.max(0, await track.getFirstTimestamp());
  if (durationSeconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) {
    const message = `Lasts ${durationSeconds.toFixed(1)} s, and the limit is ${MAX_DURATION_SECONDS} s`;
    throw createFieldError('video_too_long', 'file', message, { maxSeconds: MAX_DURATION_SECONDS });
  }
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), durationSeconds };
}

/** Copies the picture and sound without re-encoding. Tags and data tracks, which hold GPS positions, are dropped. */
async function copyTracks(input: Input, outputPath: string): Promise<string> {
  const format =
    (await input.getFormat()) === WEBM ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: false });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(outputPath, { chunkSize: BYTES_PER_MB }) }),
    tracks: 'primary',
    tags: {},
    copy: { mode: 'forced', shiftTolerance: Infinity },
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
    throw createFieldError('file_type_unsupported', 'file', 'The video codec is not supported');
  }
  await conversion.execute();
  return format.mimeType;
}

function convertVideo({ inputPath, outputPath }: VideoTask): Promise<ConvertedVideo> {
  return readVideo(inputPath, async (input) => {
    // Measuring first refuses a long video before anything is copied.
    await measureVideo(input);
    const missingSeconds = ((await input.getDurationFromMetadata()) ?? 0) - (await input.computeDuration());
    if (missingSeconds > MAX_MISSING_SECONDS) throw createDamagedFileError();
    const contentType = await copyTracks(input, outputPath);
    return { ...(await readVideo(outputPath, measureVideo)), contentType };
  });
}

export default async function handleVideoTask(task: VideoTask): Promise<VideoOutcome> {
  try {
    return { video: await convertVideo(task) };
  } catch (error) {
    const { code, message, errors, parameters } = toFileRefusal(error);
    return { refusal: { code, message, errors, parameters } };
  }
}
