import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api_error.ts';
import { priceLines } from '../checkout/line_pricing.ts';
import { menuItems, type MenuItemRow } from '../menus/menu_tables.ts';
import { getOrderDetail } from '../orders/order_service.ts';
import { isCompleted } from '../orders/order_transitions.ts';
import { isOpenAt } from '../venues/opening_hours.ts';
import { venues } from '../venues/venue_tables.ts';
import { getPost } from './post_queries.ts';
import type { DishOffer } from './post_schemas.ts';
import { posts, type TaggedDish } from './post_tables.ts';

/** Copies the venue, and the dishes that `itemIds` names, from a completed order that the author placed or shared. */
export async function createDishTag(
  context: AppContext,
  authorId: string,
  orderId: string,
  itemIds: string[],
): Promise<{ venueId: string; dishes: TaggedDish[] }> {
  // Without roles, an order that the author only handled at work is not found.
  const order = await getOrderDetail(context, { id: authorId, roles: [] }, orderId);
  if (!isCompleted(order.status)) {
    throw createFieldError(
      'validation_failed',
      'orderId',
      `Expected a completed order, received status ${order.status}`,
    );
  }
  const dishes = [...new Set(itemIds)].map((itemId) => {
    const line = order.items.find((orderLine) => orderLine.itemId === itemId);
    if (!line) throw createFieldError('validation_failed', 'itemIds', `Item ${itemId} is not part of order ${orderId}`);
    return { itemId, name: line.name, optionIds: line.optionIds };
  });
  return { venueId: order.venueId, dishes };
}

function getUnavailabilityReason(item: MenuItemRow | undefined): DishOffer['unavailableDishes'][number]['reason'] {
  if (!item || item.archivedAt) return 'removed';
  return item.available ? 'options_changed' : 'sold_out';
}

/** Prices each dish on its own, so that one that is sold out does not hide the others. */
function priceDishes(dishes: TaggedDish[], menu: MenuItemRow[]): Omit<DishOffer, 'venueStatus'> {
  const offer: Omit<DishOffer, 'venueStatus'> = { lines: [], unavailableDishes: [] };
  for (const dish of dishes) {
    try {
      offer.lines.push(...priceLines([{ ...dish, qty: 1 }], menu));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      offer.unavailableDishes.push({
        name: dish.name,
        reason: getUnavailabilityReason(menu.find(({ id }) => id === dish.itemId)),
      });
    }
  }
  return offer;
}

export async function getDishOffer(context: AppContext, viewerId: string, postId: string): Promise<DishOffer> {
  const { database, clock } = context;
  await getPost(context, viewerId, postId);
  const [tag] = await database
    .select({ dishes: posts.dishes, venue: venues })
    .from(posts)
    .innerJoin(venues, eq(venues.id, posts.venueId))
    .where(eq(posts.id, postId));
  if (!tag) throw createNotFoundError('The venue tag of post', postId);
  if (!tag.venue.isPublished) return { venueStatus: 'unlisted', lines: [], unavailableDishes: [] };

  const itemIds = tag.dishes.map(({ itemId }) => itemId);
  const menu = await database.select().from(menuItems).where(inArray(menuItems.id, itemIds));
  return { venueStatus: isOpenAt(tag.venue, clock.getNow()) ? 'open' : 'closed', ...priceDishes(tag.dishes, menu) };
}
