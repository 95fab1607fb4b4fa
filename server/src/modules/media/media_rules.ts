import { ApiError, createFieldError } from '../../http/api_error.ts';
import { isSystemError } from '../../http/multipart.ts';
import type { MediaPurpose } from './media_tables.ts';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_MB_BY_MEDIA_TYPE = { photo: 25, video: 50 };
export const PHOTO_CONTENT_TYPE = 'image/webp';

export const PUBLIC_PURPOSES: MediaPurpose[] = ['menu', 'venue'];
export const VIDEO_PURPOSES: MediaPurpose[] = ['story', 'gallery'];

export function createFileSizeError(maxMegabytes: number): ApiError {
  return createFieldError('file_too_large', 'file', `Exceeds ${maxMegabytes} MB`, { maxMegabytes });
}

export function createDamagedFileError(): ApiError {
  return createFieldError('file_damaged', 'file', 'Is truncated or corrupt');
}

/** A decoder's failure is the file's fault. A failure of the disk is not, and is thrown again. */
export function toFileRefusal(error: unknown): ApiError {
  if (isSystemError(error)) throw error;
  return error instanceof ApiError ? error : createDamagedFileError();
}
