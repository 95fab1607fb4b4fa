import type { CreateVenueApiArg, Venue, VenueType } from '@/generated/api';
import { formatAmountInput, parseAmountInput, type Currency } from '@/utils/money';
import { parseCoordinates, parseListInput, parseNumberInput, requireParsed } from '@/utils/number_input';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

type TextFieldName = 'name' | 'description' | 'cuisines' | 'addressLine' | 'areaName' | 'coordinates' | 'timeZone';
type NumberFieldName = 'deliveryRadiusKm' | 'deliveryFee' | 'minOrder' | 'seatCapacity' | 'tableDiscountPct';

export interface VenueFormValues extends Record<TextFieldName | NumberFieldName, string> {
  type: VenueType;
  acceptsBookings: boolean;
}

export type VenueDetails = Omit<CreateVenueApiArg['body'], 'openingHours'>;

export function createEmptyVenueValues(timeZone: string): VenueFormValues {
  return {
    name: '',
    type: 'restaurant',
    description: '',
    cuisines: '',
    addressLine: '',
    areaName: '',
    coordinates: '',
    timeZone,
    deliveryRadiusKm: '5',
    deliveryFee: '0',
    minOrder: '0',
    acceptsBookings: false,
    seatCapacity: '40',
    tableDiscountPct: '0',
  };
}

export function toVenueFormValues(venue: Venue, currency: Currency): VenueFormValues {
  const { name, type, description, addressLine, areaName, timeZone, acceptsBookings } = venue;
  return {
    name,
    type,
    description,
    cuisines: venue.cuisines.join(', '),
    addressLine,
    areaName,
    coordinates: [venue.lat, venue.lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(', '),
    timeZone,
    deliveryRadiusKm: String(venue.deliveryRadiusKm),
    deliveryFee: formatAmountInput(venue.deliveryFee, currency),
    minOrder: formatAmountInput(venue.minOrder, currency),
    acceptsBookings,
    seatCapacity: String(venue.seatCapacity),
    tableDiscountPct: String(venue.tableDiscountPct),
  };
}

export function toVenueDetails({ coordinates, ...values }: VenueFormValues, currency: Currency): VenueDetails {
  return {
    ...values,
    ...requireParsed(parseCoordinates(coordinates)),
    cuisines: parseListInput(values.cuisines),
    deliveryRadiusKm: requireParsed(parseNumberInput(values.deliveryRadiusKm)),
    deliveryFee: requireParsed(parseAmountInput(values.deliveryFee, currency)),
    minOrder: requireParsed(parseAmountInput(values.minOrder, currency)),
    seatCapacity: requireParsed(parseNumberInput(values.seatCapacity)),
    tableDiscountPct: requireParsed(parseNumberInput(values.tableDiscountPct)),
  };
}
