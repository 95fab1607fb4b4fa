import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();

/** The device's formatting preferences. They never change a value, only how it is written. */
export const deviceLocale = {
  languageTag: locale.languageTag,
  regionCode: locale.regionCode ?? undefined,
  usesMiles: locale.measurementSystem
    ? locale.measurementSystem !== 'metric'
    : ['US', 'GB'].includes(locale.regionCode ?? ''),
  uses24HourClock: calendar.uses24hourClock === true,
};
