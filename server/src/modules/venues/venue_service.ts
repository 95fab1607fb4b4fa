import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { replaceMedia } from '../media/media_attachment.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { users } from '../users/user_tables.ts';
import {
  findNextOpenInstant,
  isOpenAt,
  isPausedAt,
  toWeekMinuteRanges,
  type OpeningInterval,
} from './opening_hours.ts';
import { canManageVenue, getManagedVenue, getVisibleVenue, lockVenue } from './venue_access.ts';
import type { Venue, VenueChanges, VenueInput } from './venue_schemas.ts';
import { favoriteVenues, venues, type VenueRow } from './venue_tables.ts';

const prepareFavoriteQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(favoriteVenues)
    .where(
      and(eq(favoriteVenues.userId, sql.placeholder('userId')), eq(favoriteVenues.venueId, sql.placeholder('venueId'))),
    )
    .prepare('favorite_venue'),
);

/** The mean rating to one decimal, or null for a venue without ratings. */
export function calculateRating({
  ratingSum,
  ratingCount,
}: Pick<VenueRow, 'ratingSum' | 'ratingCount'>): number | null {
  return ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
}

export function formatOpenWeekMinutes(openingHours: OpeningInterval[]): string {
  const ranges = toWeekMinuteRanges(openingHours).map(([start, end]) => `[${start},${end})`);
  return `{${ranges.join(',')}}`;
}

async function assertUsersExist({ database }: AppContext, staffIds: string[] = []): Promise<void> {
  if ((await database.$count(users, inArray(users.id, staffIds))) !== staffIds.length) {
    throw createFieldError('validation_failed', 'staffIds', 'Expected the ids of distinct, existing users');
  }
}

export async function getVenue(context: AppContext, actor: Actor, venueId: string): Promise<Venue> {
  const venue = await getVisibleVenue(context, actor, venueId);
  const favorites = await prepareFavoriteQuery(context.database).execute({ userId: actor.id, venueId });
  const now = context.clock.getNow();
  const isOpen = isOpenAt(venue, now);
  const isPaused = isPausedAt(venue, now);
  return {
    ...venue,
    coverUrl: getPublicMediaUrl(context.config, venue.coverMediaId, 'full'),
    coverThumbnailUrl: getPublicMediaUrl(context.config, venue.coverMediaId, 'thumbnail'),
    isOpen,
    opensAt: isOpen ? null : findNextOpenInstant(venue, now),
    isPaused,
    pausedUntil: isPaused ? venue.pausedUntil : null,
    rating: calculateRating(venue),
    isFavorite: favorites.length > 0,
    staffIds: canManageVenue(actor, venue) ? venue.staffIds : undefined,
  };
}

export async function createVenue(context: AppContext, admin: Actor, input: VenueInput): Promise<Venue> {
  await assertUsersExist(context, input.staffIds);
  const id = createId();
  await context.database.insert(venues).values({
    ...input,
    id,
    openWeekMinutes: formatOpenWeekMinutes(input.openingHours),
    createdAt: context.clock.getNow(),
  });
  return getVenue(context, admin, id);
}

export async function updateVenue(
  context: AppContext,
  actor: Actor,
  venueId: string,
  changes: VenueChanges,
): Promise<Venue> {
  await getManagedVenue(context, actor, venueId);
  const hasAdminChanges = changes.staffIds !== undefined || changes.isPublished !== undefined;
  if (hasAdminChanges && !actor.roles.includes('admin')) {
    throw new ApiError('forbidden', 'Only an admin may change staffIds or isPublished');
  }
  await assertUsersExist(context, changes.staffIds);

  await runTransaction(context, async (transaction) => {
    const { coverMediaId } = await lockVenue(transaction, venueId);
    await replaceMedia(transaction, coverMediaId, {
      mediaId: changes.coverMediaId,
      uploaderId: actor.id,
      purpose: 'venue',
      field: 'coverMediaId',
    });
    await transaction.database
      .update(venues)
      .set({
        id: venueId,
        // Switching the pause discards the end time of the previous one.
        pausedUntil: changes.isPaused === undefined ? undefined : null,
        ...changes,
        openWeekMinutes: changes.openingHours && formatOpenWeekMinutes(changes.openingHours),
      })
      .where(eq(venues.id, venueId));
  });
  return getVenue(context, actor, venueId);
}

export async function addFavorite(context: AppContext, actor: Actor, venueId: string): Promise<void> {
  await getVisibleVenue(context, actor, venueId);
  await context.database.insert(favoriteVenues).values({ userId: actor.id, venueId }).onConflictDoNothing();
}

export async function removeFavorite({ database }: AppContext, actor: Actor, venueId: string): Promise<void> {
  await database
    .delete(favoriteVenues)
    .where(and(eq(favoriteVenues.userId, actor.id), eq(favoriteVenues.venueId, venueId)));
}
