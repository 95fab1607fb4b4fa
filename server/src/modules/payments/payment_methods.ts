export const PAYMENT_METHODS = ['card', 'paypal', 'cash', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
