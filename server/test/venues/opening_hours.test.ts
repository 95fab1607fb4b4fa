import { describe, expect, it } from 'vitest';
import { findNextOpenInstant, isOpenAt, listLocalSlots } from '../../src/modules/venues/opening_hours.ts';

function createSchedule(openingHours, fields = {}) {
  return { openingHours, timeZone: 'UTC', isPaused: false, pausedUntil: null, ...fields };
}

const NEW_YORK_SUNDAY = createSchedule([{ day: 0, open: '13:00', close: '18:00' }], { timeZone: 'America/New_York' });

describe('isOpenAt', () => {
  it.each([
    ['2027-03-05T09:59:59Z', false],
    ['2027-03-05T10:00:00Z', true],
    ['2027-03-06T00:00:00Z', true],
    ['2027-03-06T01:30:00Z', true],
    ['2027-03-06T03:00:00Z', false],
    ['2027-03-06T03:30:00Z', false],
  ])('reads Friday 10:00–03:00 at %s as %s', (instant, expected) => {
    expect(isOpenAt(createSchedule([{ day: 5, open: '10:00', close: '03:00' }]), new Date(instant))).toBe(expected);
  });

  it('carries Saturday night into Sunday', () => {
    expect(
      isOpenAt(createSchedule([{ day: 6, open: '20:00', close: '02:00' }]), new Date('2027-03-07T01:00:00Z')),
    ).toBe(true);
  });

  it.each([
    ['2027-03-14T17:00:00Z', true],
    ['2027-03-14T22:30:00Z', false],
  ])('reads New York 13:00–18:00 on the day that daylight saving starts at %s as %s', (instant, expected) => {
    expect(isOpenAt(NEW_YORK_SUNDAY, new Date(instant))).toBe(expected);
  });
});

describe('findNextOpenInstant', () => {
  it('finds an opening across a daylight saving change', () => {
    expect(findNextOpenInstant(NEW_YORK_SUNDAY, new Date('2027-03-13T12:00:30Z'))).toEqual(
      new Date('2027-03-14T17:00:00Z'),
    );
  });

  it('finds the end of a pause inside opening hours', () => {
    const schedule = { ...NEW_YORK_SUNDAY, isPaused: true, pausedUntil: new Date('2027-03-14T18:00:00Z') };
    expect(findNextOpenInstant(schedule, new Date('2027-03-14T17:30:00Z'))).toEqual(new Date('2027-03-14T18:00:00Z'));
  });

  it('finds nothing during a pause without an end', () => {
    expect(findNextOpenInstant({ ...NEW_YORK_SUNDAY, isPaused: true }, new Date('2027-03-14T17:30:00Z'))).toBeNull();
  });
});

it('aligns slots to local time in a zone with a 45-minute offset', () => {
  const slots = listLocalSlots(
    'Asia/Kathmandu',
    new Date('2027-03-01T12:00:00Z'),
    new Date('2027-03-01T13:00:00Z'),
    30,
  );
  expect(slots).toEqual([new Date('2027-03-01T12:15:00Z'), new Date('2027-03-01T12:45:00Z')]);
});
