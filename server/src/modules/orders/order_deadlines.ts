import { addMinutes, max, subMinutes } from 'date-fns';
import { findNextOpenInstant, type VenueSchedule } from '../venues/opening_hours.ts';

const RELEASE_LEAD_MINUTES = 45;
const ANSWER_TIMEOUT_MINUTES = 15;
export const SPLIT_TIMEOUT_MINUTES = 15;

interface OrderDeadlines {
  releaseAt: Date;
  isReleaseAnnounced: boolean;
  answerDueAt: Date;
}

/** Staff get the full answer timeout while they are open, even when the order is released before they open. */
export function calculateDeadlines(venue: VenueSchedule, placedAt: Date, scheduledFor: Date | null): OrderDeadlines {
  const releaseAt = scheduledFor ? max([placedAt, subMinutes(scheduledFor, RELEASE_LEAD_MINUTES)]) : placedAt;
  const answerableAt = findNextOpenInstant(venue, releaseAt) ?? releaseAt;
  return {
    releaseAt,
    isReleaseAnnounced: releaseAt <= placedAt,
    answerDueAt: addMinutes(answerableAt, ANSWER_TIMEOUT_MINUTES),
  };
}
