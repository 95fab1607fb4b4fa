import { z } from 'zod';

const MAX_AMOUNT = 1_000_000_000;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An amount in minor units, as a request gives it. */
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const signedAmountSchema = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);

/** An instant in a response: a `Date` in code and ISO 8601 UTC on the wire. */
export const instantSchema = z.date().meta({ format: 'date-time' });

export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform((isoText) => new Date(isoText))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('9999-01-01')));

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '9999', 'Expected a year from 1970 to 9998');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** Text typed by a user: trimmed, in NFC, and free of what PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes('\0'), 'Contains a NUL or an unpaired surrogate');
}

/** A number in a query string. Unlike `z.coerce`, it refuses an empty value instead of reading 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), numberSchema);
}

export const queryBooleanSchema = z.preprocess((value) => z.stringbool().safeParse(value).data ?? value, z.boolean());

export const positionQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Abbreviations and offsets are refused, because PostgreSQL and `Intl` read them differently. */
export const timeZoneSchema = z
  .string()
  .trim()
  .refine((name) => (name === 'UTC' || name.includes('/')) && isTimeZone(name), 'Expected an IANA time zone name');
