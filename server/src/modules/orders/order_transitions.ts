export const ORDER_MODES = ['delivery', 'pickup'] as const;
export type OrderMode = (typeof ORDER_MODES)[number];

export const UNFINISHED_STATUSES = [
  'awaiting_split',
  'placed',
  'accepted',
  'preparing',
  'ready',
  'on_the_way',
] as const;
export const ORDER_STATUSES = [...UNFINISHED_STATUSES, 'delivered', 'picked_up', 'cancelled', 'rejected'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const COMPLETED_STATUSES: OrderStatus[] = ['delivered', 'picked_up'];

/** Accepted and still at the venue: a courier can take or release the delivery. */
export const IN_KITCHEN_STATUSES: OrderStatus[] = ['accepted', 'preparing', 'ready'];

/** How a user stands to an order. A `participant` shares its bill, and `system` is the server applying a rule. */
export type OrderRole = 'customer' | 'participant' | 'staff' | 'courier' | 'agent' | 'system';

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
  roles: OrderRole[];
  mode?: OrderMode;
}

const TRANSITIONS: Transition[] = [
  { from: ['awaiting_split'], to: 'placed', roles: ['system'] },
  { from: ['awaiting_split'], to: 'cancelled', roles: ['system'] },
  { from: ['placed'], to: 'accepted', roles: ['staff'] },
  { from: ['placed'], to: 'rejected', roles: ['staff', 'system'] },
  { from: ['accepted'], to: 'preparing', roles: ['staff'] },
  { from: ['preparing'], to: 'ready', roles: ['staff'] },
  { from: ['ready'], to: 'picked_up', roles: ['staff'], mode: 'pickup' },
  { from: ['ready'], to: 'on_the_way', roles: ['courier'], mode: 'delivery' },
  { from: ['on_the_way'], to: 'delivered', roles: ['courier'], mode: 'delivery' },
  { from: ['placed'], to: 'cancelled', roles: ['customer'] },
  { from: UNFINISHED_STATUSES, to: 'cancelled', roles: ['agent'] },
];

export function listNextStatuses(order: { status: OrderStatus; mode: OrderMode }, roles: OrderRole[]): OrderStatus[] {
  const allowedTransitions = TRANSITIONS.filter(
    (transition) =>
      transition.from.includes(order.status) &&
      (transition.mode === undefined || transition.mode === order.mode) &&
      transition.roles.some((role) => roles.includes(role)),
  );
  return [...new Set(allowedTransitions.map(({ to }) => to))];
}

export function isCompleted(status: OrderStatus): boolean {
  return COMPLETED_STATUSES.includes(status);
}

export function isAborted(status: OrderStatus): boolean {
  return status === 'cancelled' || status === 'rejected';
}

export function isFinished(status: OrderStatus): boolean {
  return isCompleted(status) || isAborted(status);
}
