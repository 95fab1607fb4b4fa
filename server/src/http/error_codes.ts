/** Every error code of the API, with its HTTP status. The app maps each code to the user's words. */
export const STATUS_BY_ERROR_CODE = {
  // General
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 503,

  // Accounts
  invalid_id_token: 401,
  account_suspended: 403,
  username_taken: 409,
  account_in_use: 409,
  invalid_phone: 422,
  address_limit_reached: 422,

  // Media
  file_too_large: 413,
  photo_too_large: 413,
  video_too_long: 413,
  file_type_unsupported: 415,
  range_not_satisfiable: 416,
  file_damaged: 422,
  story_limit_reached: 422,

  // Menu files
  menu_file_too_large: 413,
  menu_file_not_utf8: 422,
  menu_file_missing_columns: 422,
  menu_file_repeated_column: 422,
  menu_file_invalid_rows: 422,

  // Bookings
  bookings_not_accepted: 409,
  booking_full: 409,
  booking_discount_changed: 409,
  booking_cancellation_closed: 409,
  booking_time_unavailable: 422,
  booking_guest_limit_reached: 422,

  // Checkout
  venue_closed: 409,
  item_unavailable: 409,
  option_unavailable: 409,
  price_changed: 409,
  invalid_option_selection: 422,
  below_minimum_order: 422,
  address_required: 422,
  outside_delivery_radius: 422,
  schedule_too_soon: 422,
  schedule_too_far: 422,
  schedule_outside_hours: 422,

  // Payments
  payment_declined: 402,
  insufficient_balance: 409,
  payment_in_progress: 409,
  payment_timed_out: 409,
  refund_exceeds_payment: 409,
  refund_not_settleable: 409,

  // Promotions and referrals
  promotion_code_taken: 409,
  promotion_exhausted: 409,
  promotion_already_used: 409,
  promotion_unknown: 422,
  promotion_ended: 422,
  promotion_not_started: 422,
  promotion_level_required: 422,
  promotion_student_only: 422,
  promotion_other_venue: 422,
  promotion_below_minimum: 422,
  referral_closed: 409,
  referral_code_unknown: 422,
  referral_own_code: 422,

  // Split bills and group orders
  share_closed: 409,
  split_cash_not_allowed: 422,
  split_participant_invalid: 422,
  group_order_changed: 409,
  group_order_closed: 409,
  group_order_locked: 409,
  group_order_full: 422,
  cart_limit_reached: 422,

  // Orders and couriers
  invalid_transition: 409,
  order_not_rateable: 409,
  job_unavailable: 409,
  job_limit_reached: 409,
  courier_off_duty: 409,

  // Chat and calls
  group_full: 422,
  call_in_progress: 409,
  call_unavailable: 409,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
