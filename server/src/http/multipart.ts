import { promisify } from 'node:util';
import multer from 'multer';
import { z } from 'zod';
import { createFieldError, type ApiError } from './api_error.ts';
import type { RouteCall } from './route.ts';

const MAX_FIELD_COUNT = 10;

export const FILE_UPLOAD_OPEN_API = {
  requestBody: { required: true, content: { 'multipart/form-data': { schema: z.object({ file: z.file() }) } } },
};

interface FilePartOptions {
  maxBytes: number;
  sizeError: ApiError;
  /** Where to stream the file. Without it the file is kept in memory. */
  directory?: string;
}

/** True for a failure of the disk, as opposed to a fault in what the client sent. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Reads the part `file` of a multipart request. */
export async function readFilePart(
  { request, response }: RouteCall,
  { maxBytes, sizeError, directory }: FilePartOptions,
): Promise<Express.Multer.File> {
  const limits = { fileSize: maxBytes, fields: MAX_FIELD_COUNT };
  try {
    await promisify(multer({ dest: directory, limits }).single('file'))(request, response);
  } catch (error) {
    if (isSystemError(error)) throw error;
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw sizeError;
    throw createFieldError('validation_failed', 'file', `The multipart body is malformed (${String(error)})`);
  }
  if (!request.file) throw createFieldError('validation_failed', 'file', 'Expected a multipart file part');
  return request.file;
}
