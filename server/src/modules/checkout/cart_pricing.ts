import { and, eq, sql } from 'drizzle-orm';
import { getDistance } from 'geolib';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery, matchAnyOf } from '../../db/query_helpers.ts';
import { ApiError, createFieldError } from '../../http/api_error.ts';
import { getAddress } from '../addresses/address_service.ts';
import { planGroupSplit } from '../group_orders/group_split_plan.ts';
import { calculateCashback } from '../loyalty/loyalty_rules.ts';
import { menuItems } from '../menus/menu_tables.ts';
import type { OrderDraft } from '../orders/order_creation.ts';
import type { OrderAddress, OrderLine } from '../orders/order_snapshot_schemas.ts';
import { calculateWalletUse } from '../payments/purchase.ts';
import { getApplicablePromotion } from '../promotions/offer_service.ts';
import { calculateDiscount } from '../promotions/promotion_rules.ts';
import type { PromotionRow } from '../promotions/promotion_tables.ts';
import { divideBill, planFriendSplit } from '../splits/split_plan.ts';
import { getUserRow } from '../users/user_queries.ts';
import { isWithinDeliveryRadius } from '../venues/delivery_rules.ts';
import { getVisibleVenue } from '../venues/venue_access.ts';
import type { VenueRow } from '../venues/venue_tables.ts';
import type { Cart, CartLine } from './checkout_schemas.ts';
import { calculateSubtotal, priceLines } from './line_pricing.ts';
import { assertOrderTime } from './schedule_rules.ts';

export interface PricedCart {
  venue: VenueRow;
  draft: OrderDraft;
  promotion: PromotionRow | null;
  /** What the user pays: the total, or their share of it. */
  amountDue: number;
}

const prepareCartItemQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.venueId, sql.placeholder('venueId')), matchAnyOf(menuItems.id, sql.placeholder('itemIds'))))
    .prepare('cart_items'),
);

export async function priceCartLines(
  { database }: AppContext,
  venueId: string,
  lines: CartLine[],
): Promise<OrderLine[]> {
  const menu = await prepareCartItemQuery(database).execute({ venueId, itemIds: lines.map(({ itemId }) => itemId) });
  return priceLines(lines, menu);
}

async function getDeliveryAddress(
  context: AppContext,
  userId: string,
  cart: Cart,
  venue: VenueRow,
): Promise<OrderAddress> {
  if (!cart.addressId) throw createFieldError('address_required', 'addressId', 'Required for mode delivery');
  const address = await getAddress(context, userId, cart.addressId);
  const distanceMeters = getDistance(venue, address);
  if (!isWithinDeliveryRadius(venue, distanceMeters)) {
    const message = `The address is ${distanceMeters} m away, outside deliveryRadiusKm ${venue.deliveryRadiusKm}`;
    throw createFieldError('outside_delivery_radius', 'addressId', message);
  }
  return address;
}

/**
 * The one place that prices a cart and decides whether it can be ordered. The lead time of a scheduled order counts
 * from `requestedAt`, so the minutes spent on PayPal's page do not invalidate its slot.
 */
export async function priceCart(
  context: AppContext,
  userId: string,
  cart: Cart,
  requestedAt = context.clock.getNow(),
): Promise<PricedCart> {
  const user = await getUserRow(context, userId);
  const venue = await getVisibleVenue(context, user, cart.venueId);
  const scheduledFor = cart.scheduledFor ?? null;
  assertOrderTime(venue, scheduledFor, scheduledFor ? requestedAt : context.clock.getNow());

  const items = await priceCartLines(context, venue.id, cart.items);
  const subtotal = calculateSubtotal(items);
  if (subtotal < venue.minOrder) {
    throw new ApiError('below_minimum_order', `subtotal ${subtotal} is below minOrder ${venue.minOrder}`, {
      parameters: { minOrder: venue.minOrder, missingAmount: venue.minOrder - subtotal },
    });
  }

  const isDelivery = cart.mode === 'delivery';
  const address = isDelivery ? await getDeliveryAddress(context, userId, cart, venue) : null;
  const deliveryFee = isDelivery ? venue.deliveryFee : 0;
  const promotion = cart.promoCode
    ? await getApplicablePromotion(context, user, cart.promoCode, { venueId: venue.id, subtotal })
    : null;
  const discount = promotion ? calculateDiscount(promotion, subtotal) : 0;
  const total = subtotal - discount + deliveryFee;
  const splitPlan = cart.groupOrderId
    ? await planGroupSplit(context, userId, cart.groupOrderId, cart)
    : cart.split && (await planFriendSplit(context, userId, cart.split));
  const shares = splitPlan && divideBill(splitPlan, items, total);
  const amountDue = shares?.[0]?.amount ?? total;
  const walletUsed = calculateWalletUse(amountDue, user.walletBalance, cart.walletAmount);

  const draft: OrderDraft = {
    userId,
    items,
    mode: cart.mode,
    scheduledFor,
    address,
    kitchenNote: cart.kitchenNote || null,
    courierNote: (isDelivery && cart.courierNote) || null,
    subtotal,
    deliveryFee,
    discount,
    promoCode: promotion?.code ?? null,
    total,
    walletUsed,
    cashbackAmount: calculateCashback(subtotal, discount, user.level),
    groupOrderId: cart.groupOrderId ?? null,
    splitType: splitPlan?.type ?? null,
    shares,
  };
  return { venue, draft, promotion, amountDue };
}
