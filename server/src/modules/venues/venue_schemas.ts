import { z } from 'zod';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  positionSchema,
  timeZoneSchema,
} from '../../http/common_schemas.ts';
import { VENUE_TYPES } from './venue_tables.ts';

export const venueTypeSchema = z.enum(VENUE_TYPES).meta({ id: 'VenueType' });

const openingIntervalSchema = z.object({
  day: z.int().min(0).max(6).describe('0 is Sunday'),
  open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm'),
  close: z
    .string()
    .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected HH:mm')
    .describe('At or before `open`: the next day'),
});

export const venueSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: venueTypeSchema,
    description: z.string(),
    cuisines: z.array(z.string()),
    coverUrl: z.string().nullable(),
    coverThumbnailUrl: z.string().nullable(),
    addressLine: z.string(),
    areaName: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
    openingHours: z.array(openingIntervalSchema.meta({ id: 'OpeningInterval' })),
    isOpen: z.boolean(),
    opensAt: instantSchema.nullable().describe('When a closed venue opens next'),
    isPaused: z.boolean(),
    pausedUntil: instantSchema.nullable(),
    deliveryRadiusKm: z.number(),
    deliveryFee: z.int(),
    minOrder: z.int(),
    acceptsBookings: z.boolean(),
    tableDiscountPct: z.int(),
    seatCapacity: z.int(),
    isPublished: z.boolean(),
    rating: z.number().nullable(),
    ratingCount: z.int(),
    isFavorite: z.boolean(),
    staffIds: z.array(z.string()).optional().describe("Only for admins and the venue's staff"),
  })
  .meta({ id: 'Venue' });
export type Venue = z.infer<typeof venueSchema>;

export const venueInputSchema = positionSchema.extend({
  name: createTextSchema(100).min(1),
  type: venueTypeSchema,
  description: createTextSchema(500).optional(),
  cuisines: z.array(createTextSchema(40).min(1)).max(10).optional(),
  addressLine: createTextSchema(200).min(1),
  areaName: createTextSchema(80).min(1),
  timeZone: timeZoneSchema,
  openingHours: z.array(openingIntervalSchema).max(42),
  deliveryRadiusKm: z.number().min(0).max(100),
  deliveryFee: amountSchema,
  minOrder: amountSchema,
  acceptsBookings: z.boolean().optional(),
  tableDiscountPct: z.int().min(0).max(100).optional(),
  seatCapacity: z.int().min(0).max(10_000).optional(),
  staffIds: z.array(idSchema).max(100).optional(),
  isPublished: z.boolean().optional(),
});
export type VenueInput = z.infer<typeof venueInputSchema>;

export const venueChangesSchema = venueInputSchema.partial().extend({
  coverMediaId: idSchema.nullable().optional().describe('An upload of the caller; null removes the cover'),
  isPaused: z.boolean().optional(),
  pausedUntil: instantInputSchema.nullable().optional().describe('With `isPaused`: when the pause ends by itself'),
});
export type VenueChanges = z.infer<typeof venueChangesSchema>;
