import { differenceInSeconds } from 'date-fns';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getUserRow } from '../users/user_queries.ts';
import { PUBLIC_PURPOSES } from './media_rules.ts';
import type { MediaSignature } from './media_schemas.ts';
import { media, type MediaPurpose, type MediaRow } from './media_tables.ts';
import { findSignedViewerId, URL_PERIOD_SECONDS } from './media_urls.ts';

/** Decides whether `viewer`, who is not its uploader, may load an attached `file`. */
export type MediaAccessRule = (context: AppContext, viewer: Actor, file: MediaRow) => boolean | Promise<boolean>;

/** One module's rules. A private file is visible to its uploader, and to whomever any module's rule admits. */
export type MediaAccessRules = Partial<Record<MediaPurpose, MediaAccessRule>>;

const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const prepareFileQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(media)
    .where(
      and(
        eq(media.id, sql.placeholder('mediaId')),
        or(isNull(media.expiresAt), gt(media.expiresAt, sql.placeholder('now'))),
      ),
    )
    .prepare('unexpired_media_by_id'),
);

async function canViewFile(
  context: AppContext,
  ruleSets: MediaAccessRules[],
  viewerId: string,
  file: MediaRow,
): Promise<boolean> {
  const viewer = await getUserRow(context, viewerId);
  if (viewer.suspendedAt || viewer.deletedAt) return false;
  if (viewer.id === file.uploaderId) return true;
  if (!file.isAttached || !file.purpose) return false;
  for (const rules of ruleSets) {
    if (await rules[file.purpose]?.(context, viewer, file)) return true;
  }
  return false;
}

/** Returns the file and how it may be cached. A file that the viewer may not see is not found. */
export async function authorizeFileRequest(
  context: AppContext,
  ruleSets: MediaAccessRules[],
  mediaId: string,
  signature: MediaSignature,
): Promise<{ file: MediaRow; cacheControl: string }> {
  const now = context.clock.getNow();
  const [file] = await prepareFileQuery(context.database).execute({ mediaId, now });
  if (file?.isAttached && file.purpose && PUBLIC_PURPOSES.includes(file.purpose)) {
    return { file, cacheControl: PUBLIC_CACHE_CONTROL };
  }

  const viewerId = findSignedViewerId(context, mediaId, signature);
  if (!file || !viewerId || !(await canViewFile(context, ruleSets, viewerId, file)))
    throw createNotFoundError('Media', mediaId);
  const remainingSeconds = file.expiresAt ? differenceInSeconds(file.expiresAt, now) : Infinity;
  const cacheControl = `private, max-age=${Math.min(URL_PERIOD_SECONDS, remainingSeconds)}`;
  return { file, cacheControl: file.purpose === 'student_card' ? 'no-store' : cacheControl };
}
