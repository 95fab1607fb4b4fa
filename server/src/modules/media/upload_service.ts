import { addHours } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { createId } from '../../db/columns.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { matchPendingUpload } from './media_attachment.ts';
import { PHOTO_CONTENT_TYPE, toFileRefusal, VIDEO_PURPOSES } from './media_rules.ts';
import type { Media } from './media_schemas.ts';
import { media, type MediaPurpose, type MediaRow } from './media_tables.ts';
import { toMedia } from './media_urls.ts';
import type { ConvertedPhoto } from './photo_conversion.ts';
import type { ReceivedFile } from './upload_reception.ts';

const UNATTACHED_LIFETIME_HOURS = 24;

interface Upload {
  uploaderId: string;
  purpose?: MediaPurpose;
}

/** The row is written before its files, so that a crash between the two leaves no file that nothing would delete. */
async function insertUpload(
  { database, clock }: AppContext,
  values: Omit<typeof media.$inferInsert, 'id'>,
): Promise<MediaRow> {
  const expiresAt = addHours(clock.getNow(), UNATTACHED_LIFETIME_HOURS);
  return getOnlyRow(
    await database
      .insert(media)
      .values({ ...values, id: createId(), expiresAt })
      .returning(),
  );
}

async function convertPhotoFile(file: ReceivedFile): Promise<ConvertedPhoto> {
  if (file.mediaType !== 'photo')
    throw createFieldError('file_type_unsupported', 'file', 'Expected a photo, received a video');
  const { convertPhoto, openPhoto } = await import('./photo_conversion.ts');
  return openPhoto(file.path)
    .then(convertPhoto)
    .catch((error: unknown) => {
      throw toFileRefusal(error);
    });
}

export async function writePhotoFiles(
  { mediaStorage }: AppContext,
  mediaId: string,
  photo: ConvertedPhoto,
): Promise<void> {
  await mediaStorage.writeFile(mediaId, 'full', photo.full);
  await mediaStorage.writeFile(mediaId, 'thumbnail', photo.thumbnail);
}

export async function storePhoto(context: AppContext, upload: Upload, photo: ConvertedPhoto): Promise<MediaRow> {
  const { width, height, thumbhash } = photo;
  const row = await insertUpload(context, {
    ...upload,
    width,
    height,
    thumbhash,
    mediaType: 'photo',
    contentType: PHOTO_CONTENT_TYPE,
  });
  await writePhotoFiles(context, row.id, photo);
  return row;
}

async function storeVideo(context: AppContext, upload: Upload, file: ReceivedFile): Promise<MediaRow> {
  const { convertVideo } = await import('./video_pool.ts');
  const outputPath = `${file.path}_converted`;
  const video = await convertVideo({ inputPath: file.path, outputPath });
  const row = await insertUpload(context, { ...upload, ...video, mediaType: 'video' });
  await context.mediaStorage.moveFile(row.id, 'full', outputPath);
  return row;
}

export async function storeUpload(context: AppContext, upload: Upload, file: ReceivedFile): Promise<Media> {
  const isVideoAllowed = !upload.purpose || VIDEO_PURPOSES.includes(upload.purpose);
  const row =
    file.mediaType === 'video' && isVideoAllowed
      ? await storeVideo(context, upload, file)
      : await storePhoto(context, upload, await convertPhotoFile(file));
  return toMedia(context, upload.uploaderId, row);
}

export async function storePoster(
  context: AppContext,
  uploaderId: string,
  videoId: string,
  file: ReceivedFile,
): Promise<Media> {
  const { thumbnail, thumbhash } = await convertPhotoFile(file);
  const [video] = await context.database
    .update(media)
    .set({ thumbhash })
    .where(and(matchPendingUpload(context, uploaderId, videoId), eq(media.mediaType, 'video')))
    .returning();
  if (!video) throw createNotFoundError('Unattached video', videoId);
  await context.mediaStorage.writeFile(videoId, 'thumbnail', thumbnail);
  return toMedia(context, uploaderId, video);
}
