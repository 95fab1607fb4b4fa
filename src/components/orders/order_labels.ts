import type { IllustrationName } from '@/constants/illustrations';
import type { ColorName, GradientName } from '@/constants/theme';
import type { Order, OrderLine, OrderStatus, PaymentMethod } from '@/generated/api';
import { formatDayAndTime } from '@/lib/format/date_format';

interface StatusAppearance {
  label: string;
  color: ColorName;
  illustration: IllustrationName;
  gradient: GradientName;
}

export const APPEARANCE_BY_STATUS: Record<OrderStatus, StatusAppearance> = {
  awaiting_split: {
    label: 'Waiting for everyone to pay',
    color: 'student',
    illustration: 'hourglassNotDone',
    gradient: 'lilac',
  },
  placed: { label: 'Order placed', color: 'primary', illustration: 'receipt', gradient: 'sky' },
  accepted: { label: 'Accepted', color: 'primary', illustration: 'bellhopBell', gradient: 'peach' },
  preparing: { label: 'Being prepared', color: 'primary', illustration: 'cooking', gradient: 'peach' },
  ready: { label: 'Ready', color: 'primary', illustration: 'shoppingBags', gradient: 'peach' },
  on_the_way: { label: 'On the way', color: 'primary', illustration: 'motorScooter', gradient: 'peach' },
  delivered: { label: 'Delivered', color: 'success', illustration: 'partyPopper', gradient: 'mint' },
  picked_up: { label: 'Picked up', color: 'success', illustration: 'partyPopper', gradient: 'mint' },
  cancelled: { label: 'Cancelled', color: 'secondaryText', illustration: 'plate', gradient: 'sky' },
  rejected: { label: 'Rejected', color: 'error', illustration: 'cryingFace', gradient: 'sky' },
};

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  card: 'Card',
  paypal: 'PayPal',
  cash: 'Cash',
  wallet: 'Wallet',
};

export function isOrderCompleted({ status }: Pick<Order, 'status'>): boolean {
  return status === 'delivered' || status === 'picked_up';
}

export function isOrderAborted({ status }: Pick<Order, 'status'>): boolean {
  return status === 'cancelled' || status === 'rejected';
}

export function summarizeLines(lines: OrderLine[]): string {
  return lines.map(({ qty, name }) => (qty > 1 ? `${qty}× ${name}` : name)).join(', ');
}

/** The minutes until `instant`, and never fewer than 1. */
export function formatMinutesUntil(instant: string, now: Date): string {
  return `${Math.max(1, Math.round((Date.parse(instant) - now.getTime()) / 60_000))} min`;
}

/** "12 min", or the day and time of an order that is on schedule. Null once the order is finished. */
export function formatEta(
  order: Pick<Order, 'etaAt' | 'mode' | 'status' | 'scheduledFor' | 'venue'>,
  now: Date,
): string | null {
  if (order.etaAt === null) return null;
  if (order.mode === 'pickup' && order.status === 'ready') return 'Ready now';
  return order.etaAt === order.scheduledFor
    ? formatDayAndTime(order.etaAt, now, order.venue.timeZone)
    : formatMinutesUntil(order.etaAt, now);
}
