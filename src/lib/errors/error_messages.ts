import type { AppError, AppErrorCode } from './app_error';

type MoneyFormatter = (amount: number) => string;
type MessageBuilder = (parameters: NonNullable<AppError['parameters']>, formatMoney: MoneyFormatter) => string;

const MESSAGE_BY_CODE: Record<AppErrorCode, string | MessageBuilder> = {
  // General
  offline: "You're offline. Connect and try again.",
  unreachable: "We can't reach Tuckin right now. Check your connection and try again.",
  unexpected: 'Something went wrong. Please try again.',
  validation_failed: "Some of those details don't look right. Check them and try again.",
  unauthenticated: "You've been signed out. Sign in to carry on.",
  forbidden: "Your account isn't allowed to do that.",
  not_found: "That isn't available any more.",
  payload_too_large: "That's too large to send.",
  idempotency_key_reused: 'That was already sent. Check whether it went through before trying again.',
  rate_limited: 'Too many tries. Wait a minute and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  provider_unavailable: "A service we rely on isn't answering. Try again in a moment.",

  // Accounts
  invalid_id_token: "Google couldn't confirm that account. Please try again.",
  account_suspended: 'This account has been suspended.',
  username_taken: 'That username is taken. Try another.',
  account_in_use: ({ obligation }) =>
    `You still have an open ${obligation === 'share' ? 'split bill' : obligation}. You can delete your account once it's finished.`,
  invalid_phone: 'Enter a full phone number. Start with + for another country.',
  address_limit_reached: 'Your address book is full. Remove one to add another.',

  // Media
  file_too_large: ({ maxMegabytes }) => `That file is too large. Choose one of up to ${maxMegabytes} MB.`,
  photo_too_large: ({ maxMegapixels }) => `That photo is too large. Choose one of up to ${maxMegapixels} megapixels.`,
  video_too_long: ({ maxSeconds }) => `That video is too long. Choose one of up to ${maxSeconds} seconds.`,
  file_type_unsupported: "We can't use that kind of file here. Choose another.",
  range_not_satisfiable: "That file couldn't be loaded.",
  story_limit_reached: "You've shared a lot today. Delete a story to add another.",
  file_damaged: "That file is damaged and can't be opened. Choose another.",

  // Menu files
  menu_file_too_large: 'A menu file can have up to 10,000 rows and 5 MB. Split it and import the parts.',
  menu_file_not_utf8: "That isn't a UTF-8 CSV file. In your spreadsheet, save it as “CSV UTF-8”.",
  menu_file_missing_columns: ({ columns }) => `The heading row is missing: ${columns}.`,
  menu_file_repeated_column: ({ column }) => `The file has more than one ${column} column. Keep one.`,
  menu_file_invalid_rows: 'Some rows need fixing, so nothing was imported.',

  // Bookings
  bookings_not_accepted: "This place doesn't take table bookings.",
  booking_full: 'Those seats have just been taken. Try another time.',
  booking_discount_changed: ({ discountPct }) => `The discount is now ${discountPct}%. Book again if that suits you.`,
  booking_cancellation_closed: 'A booking can be cancelled until 2 hours before it starts.',
  booking_time_unavailable: 'Choose a time in the next 30 days when this place is open.',
  booking_guest_limit_reached: "There aren't enough seats at this table for that many friends.",

  // Checkout
  venue_closed: "This place isn't taking orders right now. You can schedule for later.",
  item_unavailable: ({ itemName = 'An item in your cart' }) => `${itemName} is sold out. Remove it to carry on.`,
  option_unavailable: ({ itemName }) => `An option you chose for ${itemName} is no longer offered. Add it again.`,
  invalid_option_selection: ({ itemName }) => `The choices for ${itemName} have changed. Add it again.`,
  price_changed: ({ total }, formatMoney) => `Prices have changed. Your total is now ${formatMoney(Number(total))}.`,
  below_minimum_order: ({ missingAmount, minOrder }, formatMoney) =>
    `Add ${formatMoney(Number(missingAmount))} more to reach the ${formatMoney(Number(minOrder))} minimum.`,
  address_required: 'Choose a delivery address.',
  outside_delivery_radius: "This place doesn't deliver that far. Choose pickup or another address.",
  schedule_too_soon: ({ minLeadMinutes }) => `Choose a time at least ${minLeadMinutes} minutes from now.`,
  schedule_too_far: ({ maxLeadDays }) => `Choose a time within the next ${maxLeadDays} days.`,
  schedule_outside_hours: 'This place is closed at that time. Choose another.',

  // Payments
  insufficient_balance: "There isn't enough in the wallet for that.",
  payment_declined: 'That payment was declined. Try another way to pay.',
  payment_in_progress: "We're still confirming your last payment. Try again in a moment.",
  payment_timed_out: "PayPal didn't confirm the payment in time.",
  refund_exceeds_payment: ({ refundableAmount }, formatMoney) =>
    `Only ${formatMoney(Number(refundableAmount))} of this payment is left to refund.`,
  refund_not_settleable: 'This refund is already done, or PayPal may still be paying it.',

  // Promotions and referrals
  promotion_code_taken: 'Another promotion has that code.',
  promotion_exhausted: 'That offer has been fully claimed.',
  promotion_already_used: "You've already used that offer.",
  promotion_unknown: "We don't know that code. Check the spelling.",
  promotion_ended: 'That offer has ended.',
  promotion_not_started: "That offer hasn't started yet.",
  promotion_level_required: ({ minLevel }) => `That offer unlocks at ${minLevel === 'gold' ? 'Gold' : 'Platinum'}.`,
  promotion_student_only: 'That offer is for students with a verified, current card.',
  promotion_other_venue: ({ venueName }) => `That offer only works at ${venueName}.`,
  promotion_below_minimum: ({ missingAmount }, formatMoney) =>
    `Add ${formatMoney(Number(missingAmount))} more to use that offer.`,
  referral_closed: 'A referral code works once, before your first order is completed.',
  referral_code_unknown: "We don't know that referral code. Check the spelling.",
  referral_own_code: "That's your own code. Share it with a friend instead.",

  // Split bills and group orders
  share_closed: 'This share is no longer waiting to be paid.',
  split_cash_not_allowed: "A split bill can't be paid in cash.",
  split_participant_invalid: 'Someone on this split is no longer your friend. Choose who pays again.',
  group_order_changed: "The group's cart has changed. Look it over and check out again.",
  group_order_closed: 'This group order is no longer taking changes.',
  group_order_locked: "The host is checking out, so the cart can't change.",
  group_order_full: ({ maxMemberCount }) => `A group order takes up to ${maxMemberCount} people.`,
  cart_limit_reached: "That's more than one cart can hold.",

  // Orders and couriers
  invalid_transition: "This has just changed, so that's no longer possible.",
  order_not_rateable: 'This order has already been rated.',
  job_unavailable: 'That delivery is no longer available.',
  job_limit_reached: 'You can carry two orders at a time. Finish one first.',
  courier_off_duty: 'Go on duty to take deliveries.',

  // Chat and calls
  group_full: ({ maxMemberCount }) => `A group holds up to ${maxMemberCount} people.`,
  call_in_progress: "You're already on another call.",
  call_unavailable: 'That call has ended.',
};

export function getErrorMessage(error: AppError, formatMoney: MoneyFormatter): string {
  // A server that is newer than this build can send a code that is not in the table.
  const message = MESSAGE_BY_CODE[error.code] ?? MESSAGE_BY_CODE.unexpected;
  return typeof message === 'string' ? message : message(error.parameters ?? {}, formatMoney);
}
