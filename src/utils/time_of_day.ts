/** Reads a typed time such as `18:05`, `1805`, `6.05 pm` or `6pm` as `HH:mm`. Returns null for anything else. */
export function parseTimeOfDay(text: string): string | null {
  const match = text.trim().match(/^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i);
  if (!match) return null;
  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (typedHour > (meridiem ? 12 : 24)) return null;

  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + afternoonOffset : typedHour % 24;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
