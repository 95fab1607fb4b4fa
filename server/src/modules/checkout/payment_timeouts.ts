export const APPROVAL_TIMEOUT_MINUTES = 15;

/** How long a capture's outcome may stay unknown before the payment fails. */
export const CAPTURE_TIMEOUT_MINUTES = 2;

/** How often PayPal is asked about an open payment. */
export const CHECK_INTERVAL_SECONDS = 15;

/** How often PayPal is asked about a failed payment whose capture may still land. */
export const LATE_CHECK_INTERVAL_SECONDS = 60;

/** PayPal captures no order that is older than this. */
export const PAYPAL_ORDER_LIFETIME_HOURS = 12;
