export const PAYMENT_METHODS = ['card', 'paypal', 'cash', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A card is paid on PayPal's hosted guest page. */
export function isChargedByPayPal(method: PaymentMethod): method is 'card' | 'paypal' {
  return method === 'card' || method === 'paypal';
}
