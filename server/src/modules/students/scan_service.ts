import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { createFieldError } from '../../http/api_error.ts';
import { matchPendingUpload } from '../media/media_attachment.ts';
import { media } from '../media/media_tables.ts';
import { toCalendarDate } from '../system/calendar.ts';
import type { CardScan } from './student_schemas.ts';

/** A narrower picture is no card, and would be thinner than the filters that prepare it. */
const MAX_ASPECT_RATIO = 8;

export async function scanCard(context: AppContext, userId: string, mediaId: string): Promise<CardScan> {
  const { database, mediaStorage, clock, config } = context;
  const [photo] = await database
    .select()
    .from(media)
    .where(and(matchPendingUpload(context, userId, mediaId), eq(media.mediaType, 'photo')));
  if (!photo) throw createFieldError('not_found', 'mediaId', `${mediaId} is not an unattached photo of the caller`);
  if (Math.max(photo.width / photo.height, photo.height / photo.width) > MAX_ASPECT_RATIO)
    return { name: null, school: null, expiry: null };

  const { readCard } = await import('./card_reading/card_reader.ts');
  const today = toCalendarDate(clock.getNow(), config.timeZone);
  return readCard(mediaStorage.getFilePath(mediaId, 'full'), today);
}
