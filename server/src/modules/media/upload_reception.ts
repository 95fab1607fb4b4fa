import { promisify } from 'node:util';
import { fileTypeFromFile } from 'file-type';
import multer from 'multer';
import { createFieldError } from '../../http/api_error.ts';
import type { RouteCall } from '../../http/route.ts';
import { BYTES_PER_MB, createFileSizeError, MAX_MB_BY_MEDIA_TYPE } from './media_rules.ts';
import type { MediaRow } from './media_tables.ts';

const MAX_FIELD_COUNT = 10;

const MEDIA_TYPE_BY_EXTENSION: Partial<Record<string, MediaRow['mediaType']>> = {
  jpg: 'photo',
  png: 'photo',
  apng: 'photo',
  webp: 'photo',
  heic: 'photo',
  mp4: 'video',
  m4v: 'video',
  mov: 'video',
  webm: 'video',
};

export interface ReceivedFile {
  path: string;
  mediaType: MediaRow['mediaType'];
}

/** True for a failure of the disk, as opposed to a fault in what the client sent. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

async function streamToDisk({ request, response }: RouteCall, directory: string): Promise<Express.Multer.File> {
  const limits = { fileSize: MAX_MB_BY_MEDIA_TYPE.video * BYTES_PER_MB, fields: MAX_FIELD_COUNT };
  try {
    await promisify(multer({ dest: directory, limits }).single('file'))(request, response);
  } catch (error) {
    if (isSystemError(error)) throw error;
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createFileSizeError(MAX_MB_BY_MEDIA_TYPE.video);
    }
    throw createFieldError('validation_failed', 'file', `The multipart body is malformed (${String(error)})`);
  }
  if (!request.file) throw createFieldError('validation_failed', 'file', 'Expected a multipart file part');
  return request.file;
}

/** Streams the part `file` to disk, finds its type from its bytes, and deletes it once `handleFile` has settled. */
export function receiveFile<Result>(
  call: RouteCall,
  handleFile: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  return call.context.mediaStorage.runInScratchDirectory(async (directory) => {
    const { path, size } = await streamToDisk(call, directory);
    const fileType = await fileTypeFromFile(path);
    const mediaType = fileType && MEDIA_TYPE_BY_EXTENSION[fileType.ext];
    if (!mediaType) {
      const message = `Expected JPEG, PNG, WebP, HEIC, MP4, MOV or WebM, received ${fileType?.mime ?? 'unknown content'}`;
      throw createFieldError('file_type_unsupported', 'file', message);
    }
    const maxMegabytes = MAX_MB_BY_MEDIA_TYPE[mediaType];
    if (size > maxMegabytes * BYTES_PER_MB) throw createFileSizeError(maxMegabytes);
    return handleFile({ path, mediaType });
  });
}
