// The media directory is temporary in development, so the source of each sample picture is kept in the database.
import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import type { AppContext } from '../../src/context/app_context.ts';
import { runTransaction } from '../../src/context/transaction.ts';
import { attachMedia } from '../../src/modules/media/media_attachment.ts';
import type { MediaPurpose } from '../../src/modules/media/media_tables.ts';
import { convertPhoto } from '../../src/modules/media/photo_conversion.ts';
import { storePhoto, writePhotoFiles } from '../../src/modules/media/upload_service.ts';
import { MEDIA_VARIANTS } from '../../src/providers/media_storage.ts';

/** Venues of one cuisine share their pictures, and converting is most of the seed's time. */
const conversionBySource = new WeakMap<Buffer, ReturnType<typeof convertPhoto>>();

/** Stores `source` (SVG, PNG, JPEG or WebP) as an upload, for a service that attaches it. Returns the media id. */
export async function seedUpload(context: AppContext, source: Buffer, uploaderId: string): Promise<string> {
  const conversion = conversionBySource.get(source) ?? convertPhoto(sharp(source));
  conversionBySource.set(source, conversion);
  const { id } = await storePhoto(context, { uploaderId }, await conversion);
  await context.database.execute(sql`insert into dev_photo_sources values (${id}, ${source})`);
  return id;
}

/** Stores `source` as an attached photo, for a row that is inserted directly. Calls may run concurrently. */
export async function seedPhoto(
  context: AppContext,
  source: Buffer,
  uploaderId: string,
  purpose: MediaPurpose,
): Promise<string> {
  const mediaId = await seedUpload(context, source, uploaderId);
  await runTransaction(context, (transaction) => attachMedia(transaction, { mediaId, uploaderId, purpose }));
  return mediaId;
}

/** Creates the table of sources on the first start. On later starts it rewrites the files that are missing. */
export async function restoreSeedPhotos(context: AppContext): Promise<void> {
  const { database, mediaStorage } = context;
  await database.execute(
    sql`create table if not exists dev_photo_sources (id uuid primary key references media on delete cascade, source bytea not null)`,
  );
  const { rows } = await database.execute<{ id: string; source: Buffer }>(sql`select * from dev_photo_sources`);
  const missingRows = rows.filter(({ id }) =>
    MEDIA_VARIANTS.some((variant) => !existsSync(mediaStorage.getFilePath(id, variant))),
  );
  await Promise.all(
    missingRows.map(async ({ id, source }) => writePhotoFiles(context, id, await convertPhoto(sharp(source)))),
  );
}
