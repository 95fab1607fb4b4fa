import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import { ApiError } from '../http/api_error.ts';

const MAX_WORKER_COUNT = 2;
const MAX_QUEUE_LENGTH = 20;

/** Without `langPath` and `cacheMethod`, tesseract.js downloads its data and writes it to the working directory. */
const WORKER_OPTIONS = {
  langPath: join(dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng')), '4.0.0_best_int'),
  cacheMethod: 'none',
  // A failed job rejects its promise. Without a handler it would also be an uncaught exception.
  errorHandler: () => undefined,
};

/** `confidence` is from 0 to 100. */
export type RecognizedText = Pick<Tesseract.Word, 'text' | 'confidence' | 'bbox'>;

export type RecognizeWords = (image: Buffer) => Promise<RecognizedText[]>;

let workerCount = 0;
const queue: (() => void)[] = [];

async function acquireWorkerSlot(): Promise<void> {
  if (queue.length >= MAX_QUEUE_LENGTH)
    throw new ApiError('rate_limited', `${MAX_QUEUE_LENGTH} scans are already queued`);
  if (workerCount < MAX_WORKER_COUNT) workerCount += 1;
  else await new Promise<void>((resolve) => queue.push(resolve));
}

function releaseWorkerSlot(): void {
  const resumeNextScan = queue.shift();
  if (resumeNextScan) resumeNextScan();
  else workerCount -= 1;
}

async function recognizeWords(worker: Tesseract.Worker, image: Buffer): ReturnType<RecognizeWords> {
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
  const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines));
  return lines.flatMap((line) => line.words);
}

/** Runs `operation` with a worker thread of its own. Scans are rare, so a worker ends with its scan to free its memory. */
export async function runWithRecognizer<Result>(
  operation: (recognizeWords: RecognizeWords) => Promise<Result>,
): Promise<Result> {
  await acquireWorkerSlot();
  try {
    const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, WORKER_OPTIONS);
    return await operation((image) => recognizeWords(worker, image)).finally(() => worker.terminate());
  } finally {
    releaseWorkerSlot();
  }
}
