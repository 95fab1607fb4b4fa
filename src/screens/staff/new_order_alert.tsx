import { useAudioPlayer } from 'expo-audio';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { SPACING } from '@/constants/layout';
import type { StaffVenue } from '@/generated/api';
import { useRepeatingSound } from '@/hooks/use_repeating_sound';

const CHIME_INTERVAL_MS = 3_000;

/** Chimes while any of `venues` has a new order that has been neither answered nor acknowledged here. */
export function NewOrderAlert({ venues }: { venues: StaffVenue[] }): ReactElement | null {
  const [seenOrderIds, setSeenOrderIds] = useState<string[]>([]);
  const venue = venues.find(({ newOrderIds }) => newOrderIds.some((id) => !seenOrderIds.includes(id)));
  useRepeatingSound(
    useAudioPlayer(require('../../../assets/sounds/chime.wav')),
    venue !== undefined,
    CHIME_INTERVAL_MS,
  );
  if (!venue) return null;

  function acknowledgeOrders({ id, newOrderIds }: StaffVenue): void {
    setSeenOrderIds([...seenOrderIds, ...newOrderIds]);
    router.setParams({ venueId: id });
  }

  return (
    <Button
      icon="notifications"
      label={`New order at ${venue.name}`}
      detail="Got it"
      style={styles.alert}
      onPress={() => acknowledgeOrders(venue)}
    />
  );
}

const styles = StyleSheet.create({ alert: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm } });
