import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/stacks';
import { SPACING } from '@/constants/layout';
import { formatTime, getHourOfDay } from '@/lib/format/date_format';
import { Chip } from './chip';
import { SegmentedPill } from './segmented_pill';

interface TimeGridProps {
  /** The times of one day, in order. */
  instants: string[];
  timeZone: string;
  value: string | null;
  onChange: (instant: string) => void;
}

function getDayPart(instant: string, timeZone: string): string {
  const hour = getHourOfDay(instant, timeZone);
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** Time chips in a grid, one part of the day at a time. */
export function TimeGrid({ instants, timeZone, value, onChange }: TimeGridProps): ReactElement {
  const [chosenPart, setChosenPart] = useState(value && getDayPart(value, timeZone));
  const dayParts = [...new Set(instants.map((instant) => getDayPart(instant, timeZone)))];
  const shownPart = dayParts.find((dayPart) => dayPart === chosenPart) ?? dayParts[0] ?? null;
  return (
    <Column gap="sm">
      {dayParts.length > 1 && (
        <SegmentedPill
          label="Part of the day"
          choices={dayParts.map((dayPart) => ({ value: dayPart, label: dayPart }))}
          value={shownPart}
          onChange={setChosenPart}
        />
      )}
      <Row role="radiogroup" aria-label="Time" gap="none" isWrapping style={styles.grid}>
        {instants
          .filter((instant) => getDayPart(instant, timeZone) === shownPart)
          .map((instant) => (
            <View key={instant} style={styles.cell}>
              <Chip
                label={formatTime(instant, timeZone)}
                isSelected={instant === value}
                onPress={() => onChange(instant)}
              />
            </View>
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.xs },
  cell: { minWidth: '33.3%', paddingHorizontal: SPACING.xs },
});
