import { fileTypeFromFile } from 'file-type';
import { createFieldError } from '../../http/api_error.ts';
import { readFilePart } from '../../http/multipart.ts';
import type { RouteCall } from '../../http/route.ts';
import { hasTruncatedBox } from './container_integrity.ts';
import { BYTES_PER_MB, createDamagedFileError, createFileSizeError, MAX_MB_BY_MEDIA_TYPE } from './media_rules.ts';
import type { MediaRow } from './media_tables.ts';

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

const ISO_MEDIA_EXTENSIONS = ['heic', 'mp4', 'm4v', 'mov'];

export interface ReceivedFile {
  path: string;
  mediaType: MediaRow['mediaType'];
}

/** Streams the part `file` to disk, finds its type from its bytes, and deletes it once `handleFile` has settled. */
export function receiveFile<Result>(
  call: RouteCall,
  handleFile: (file: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  return call.context.mediaStorage.runInScratchDirectory(async (directory) => {
    const { path, size } = await readFilePart(call, {
      directory,
      maxBytes: MAX_MB_BY_MEDIA_TYPE.video * BYTES_PER_MB,
      sizeError: createFileSizeError(MAX_MB_BY_MEDIA_TYPE.video),
    });
    const fileType = await fileTypeFromFile(path);
    const mediaType = fileType && MEDIA_TYPE_BY_EXTENSION[fileType.ext];
    if (!mediaType) {
      const message = `Expected JPEG, PNG, WebP, HEIC, MP4, MOV or WebM, received ${fileType?.mime ?? 'unknown content'}`;
      throw createFieldError('file_type_unsupported', 'file', message);
    }
    const maxMegabytes = MAX_MB_BY_MEDIA_TYPE[mediaType];
    if (size > maxMegabytes * BYTES_PER_MB) throw createFileSizeError(maxMegabytes);
    if (ISO_MEDIA_EXTENSIONS.includes(fileType.ext) && (await hasTruncatedBox(path, size)))
      throw createDamagedFileError();
    return handleFile({ path, mediaType });
  });
}
