import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/states/query_view';
import { useGetVenueQuery, type Venue } from '@/generated/api';

/** Loads the venue that the route's `venueId` names. */
export function RouteVenueView({ children }: { children: (venue: Venue) => ReactNode }): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <QueryView query={useGetVenueQuery({ id: venueId })}>{children}</QueryView>;
}
