import type { Fact } from '@/components/layout/facts_card';
import type { ColorName } from '@/constants/theme';
import type { Booking, BookingStatus } from '@/generated/api';
import { formatDayAndTime } from '@/lib/format/date_format';
import { formatCount } from '@/utils/text';

/** Today and the 30 days after it. */
export const BOOKABLE_DAY_COUNT = 31;

export const APPEARANCE_BY_BOOKING_STATUS: Record<BookingStatus, { label: string; color: ColorName }> = {
  requested: { label: 'Waiting for confirmation', color: 'primary' },
  confirmed: { label: 'Confirmed', color: 'success' },
  declined: { label: 'Declined', color: 'error' },
  cancelled: { label: 'Cancelled', color: 'secondaryText' },
  completed: { label: 'Completed', color: 'secondaryText' },
};

export function formatPartySize(partySize: number): string {
  return formatCount(partySize, 'person', 'people');
}

export function listBookingFacts({ at, venue, partySize, discountPct }: Booking, now: Date): Fact[] {
  const facts: Fact[] = [
    { icon: 'calendar-outline', label: 'When', value: formatDayAndTime(at, now, venue.timeZone) },
    { icon: 'people-outline', label: 'Table', value: formatPartySize(partySize) },
  ];
  if (discountPct > 0)
    facts.push({ icon: 'pricetag-outline', label: 'Discount', value: `${discountPct}% off the bill` });
  return facts;
}
