import { z } from 'zod';
import { venueSchema } from '../venues/venue_schemas.ts';

export const staffVenueSchema = venueSchema
  .pick({ id: true, name: true, areaName: true })
  .extend({
    newOrderIds: z.array(z.string()),
    today: z
      .object({ orderCount: z.int(), sales: z.int() })
      .describe("Orders completed since midnight in the venue's time zone"),
  })
  .meta({ id: 'StaffVenue' });
export type StaffVenue = z.infer<typeof staffVenueSchema>;
