import type { ReactElement } from 'react';
import { TimeGrid } from '@/components/controls/time_grid';
import { Section } from '@/components/layout/section';
import { Notice } from '@/components/states/notice';
import { QueryView, type QueryResult } from '@/components/states/query_view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import type { BookingSlot } from '@/generated/api';

interface SlotPickerProps {
  query: QueryResult<{ items: BookingSlot[] }>;
  timeZone: string;
  value: string | null;
  onChange: (at: string) => void;
}

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={120} radius="card" />
  </Skeleton>
);

export function SlotPicker({ query, ...gridProps }: SlotPickerProps): ReactElement {
  return (
    <Section title="Time">
      <QueryView query={query} skeleton={SKELETON}>
        {({ items: slots }) => {
          const instants = slots.filter(({ isAvailable }) => isAvailable).map(({ at }) => at);
          if (instants.length > 0) return <TimeGrid {...gridProps} instants={instants} />;
          return (
            <Notice
              tone="neutral"
              icon="calendar-outline"
              message={
                slots.length > 0
                  ? 'Fully booked for a party this size. Try another day.'
                  : 'No times left on this day. Try another.'
              }
            />
          );
        }}
      </QueryView>
    </Section>
  );
}
