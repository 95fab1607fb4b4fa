import { convertDistance } from 'geolib';
import { deviceLocale } from './device_locale';

const MIN_SHOWN_DISTANCE = 0.1;
const distanceFormat = new Intl.NumberFormat(deviceLocale.languageTag, { maximumFractionDigits: 1 });

export function formatDistance(meters: number): string {
  const unit = deviceLocale.usesMiles ? 'mi' : 'km';
  return `${distanceFormat.format(Math.max(convertDistance(meters, unit), MIN_SHOWN_DISTANCE))} ${unit}`;
}
