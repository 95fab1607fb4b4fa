import { and, desc, eq, getTableColumns, gt, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { lockRow, type TransactionContext } from '../../context/transaction.ts';
import { definePreparedQueryVariants } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import type { Position } from '../../http/common_schemas.ts';
import { venues } from '../venues/venue_tables.ts';
import { promotionRedemptions, promotions, type PromotionRow } from './promotion_tables.ts';

export interface PromotionRecord extends PromotionRow {
  venueName: string | null;
  venuePosition: Position | null;
  /** The uses by the user for whom the record was read. */
  ownRedemptionCount: number;
}

const CONDITION_BY_FILTER = {
  id: eq(promotions.id, sql.placeholder('promotionId')),
  code: eq(promotions.code, sql.placeholder('code')),
  page: lt(promotions.id, sql.placeholder('beforeId')),
  running: and(
    eq(promotions.isActive, true),
    or(isNull(promotions.endsAt), gt(promotions.endsAt, sql.placeholder('now'))),
    or(isNull(promotions.venueId), eq(venues.isPublished, true)),
  ),
} satisfies Record<string, SQL | undefined>;

type PromotionSelector = { userId: string } & (
  | { filter: 'id'; promotionId: string }
  | { filter: 'code'; code: string }
  | { filter: 'page'; beforeId: string; rowLimit: number }
  | { filter: 'running' }
);

const isOwnRedemption = and(
  eq(promotionRedemptions.userId, sql.placeholder('userId')),
  eq(promotionRedemptions.promotionId, promotions.id),
);

const prepareRecordQuery = definePreparedQueryVariants((database, filter: PromotionSelector['filter']) =>
  database
    .select({
      ...getTableColumns(promotions),
      venueName: venues.name,
      venuePosition: { lat: venues.lat, lng: venues.lng },
      ownRedemptionCount: sql<number>`(select count(*)::int from ${promotionRedemptions} where ${isOwnRedemption})`,
    })
    .from(promotions)
    .leftJoin(venues, eq(venues.id, promotions.venueId))
    .where(CONDITION_BY_FILTER[filter])
    .orderBy(desc(promotions.id))
    .limit(sql.placeholder('rowLimit')),
);

/** Lists newest first. */
export function listPromotionRecords(
  { database, clock }: AppContext,
  selector: PromotionSelector,
): Promise<PromotionRecord[]> {
  return prepareRecordQuery(database, selector.filter).execute({ now: clock.getNow(), rowLimit: null, ...selector });
}

export async function getPromotionRecord(
  context: AppContext,
  userId: string,
  promotionId: string,
): Promise<PromotionRecord> {
  const [promotion] = await listPromotionRecords(context, { filter: 'id', userId, promotionId });
  if (!promotion) throw createNotFoundError('Promotion', promotionId);
  return promotion;
}

export async function lockPromotionRecord(
  transaction: TransactionContext,
  userId: string,
  promotionId: string,
): Promise<PromotionRecord> {
  await lockRow(transaction, promotions, promotionId);
  return getPromotionRecord(transaction, userId, promotionId);
}
