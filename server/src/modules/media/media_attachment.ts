import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { runAfterCommit, type TransactionContext } from '../../context/transaction.ts';
import { createFieldError } from '../../http/api_error.ts';
import { processDueRows } from '../../jobs/job.ts';
import { VIDEO_PURPOSES } from './media_rules.ts';
import { media, type MediaPurpose, type MediaRow } from './media_tables.ts';

interface Attachment {
  mediaId: string;
  uploaderId: string;
  purpose: MediaPurpose;
  /** By default the file is kept until it is released. */
  expiresAt?: Date | null;
  /** The request field that an error names, when it is not `mediaId`. */
  field?: string;
}

export function matchPendingUpload({ clock }: AppContext, uploaderId: string, mediaId: string): SQL | undefined {
  return and(
    eq(media.id, mediaId),
    eq(media.uploaderId, uploaderId),
    eq(media.isAttached, false),
    gt(media.expiresAt, clock.getNow()),
  );
}

/** Keeps an uploaded file and puts it under the access rule of `purpose`. Only its uploader can attach it, once. */
export async function attachMedia(
  transaction: TransactionContext,
  { mediaId, uploaderId, purpose, expiresAt = null, field = 'mediaId' }: Attachment,
): Promise<MediaRow> {
  const { database } = transaction;
  const [upload] = await database
    .select()
    .from(media)
    .where(matchPendingUpload(transaction, uploaderId, mediaId))
    .for('update');
  if (!upload) throw createFieldError('not_found', field, `${mediaId} is not an unattached upload of the caller`);
  if (upload.mediaType === 'video' && !VIDEO_PURPOSES.includes(purpose)) {
    throw createFieldError('validation_failed', field, `The purpose ${purpose} requires a photo`);
  }
  if (upload.purpose === 'student_card' && purpose !== 'student_card') {
    throw createFieldError('validation_failed', field, `A student card cannot be attached with the purpose ${purpose}`);
  }
  const changes = { purpose, expiresAt, isAttached: true };
  await database.update(media).set(changes).where(eq(media.id, mediaId));
  return { ...upload, ...changes };
}

/** Deletes the files before the row, so that a failure leaves the row for the next attempt. */
function deleteMatchingMedia(context: AppContext, condition: SQL): Promise<void> {
  return processDueRows(
    context,
    ({ database }) =>
      database.select({ id: media.id }).from(media).where(condition).limit(1).for('update', { skipLocked: true }),
    async ({ database, mediaStorage }, { id }) => {
      await mediaStorage.deleteFiles(id);
      await database.delete(media).where(eq(media.id, id));
    },
  );
}

/** Stops serving the files, and deletes them once the transaction of `context` has committed. Nulls are skipped. */
export async function releaseMedia(context: AppContext, mediaIds: (string | null)[]): Promise<void> {
  const releasedIds = mediaIds.filter((mediaId) => mediaId !== null);
  if (releasedIds.length === 0) return;
  const isReleased = inArray(media.id, releasedIds);
  await context.database.update(media).set({ expiresAt: context.clock.getNow() }).where(isReleased);
  await runAfterCommit(context, (committedContext) => deleteMatchingMedia(committedContext, isReleased));
}

/** Applies a request's change to a photo column: an undefined or unchanged `mediaId` does nothing, and null removes. */
export async function replaceMedia(
  transaction: TransactionContext,
  previousMediaId: string | null,
  { mediaId, ...attachment }: Omit<Attachment, 'mediaId'> & { mediaId: string | null | undefined },
): Promise<void> {
  if (mediaId === undefined || mediaId === previousMediaId) return;
  if (mediaId !== null) await attachMedia(transaction, { ...attachment, mediaId });
  await releaseMedia(transaction, [previousMediaId]);
}

export async function deleteExpiredMedia(context: AppContext): Promise<void> {
  await deleteMatchingMedia(context, lte(media.expiresAt, context.clock.getNow()));
  await context.mediaStorage.deleteStaleScratchDirectories();
}
