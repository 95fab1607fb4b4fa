import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { createFieldError } from '../../http/api_error.ts';

/** Converts a typed number to E.164. `region` applies only when the number has no `+` prefix. */
export function normalizePhoneNumber(typedNumber: string, region: string): string {
  const phoneNumber = parsePhoneNumberFromString(typedNumber, isSupportedCountry(region) ? region : undefined);
  if (!phoneNumber?.isPossible()) {
    throw createFieldError(
      'invalid_phone',
      'phone',
      `Expected a number of region ${region}, or one that starts with +`,
    );
  }
  return phoneNumber.number;
}
