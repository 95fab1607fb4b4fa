import { z } from 'zod';
import { calendarDateSchema, createTextSchema } from '../../http/common_schemas.ts';
import { offsetPageQuerySchema, pageQuerySchema } from '../../http/pagination.ts';
import { roleSchema } from '../users/user_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { venueSchema } from '../venues/venue_schemas.ts';

export const adminOverviewSchema = z
  .object({ publishedVenueCount: z.int(), today: z.object({ orderCount: z.int(), sales: z.int() }) })
  .meta({ id: 'AdminOverview' });
export type AdminOverview = z.infer<typeof adminOverviewSchema>;

export const adminVenueSchema = venueSchema
  .pick({
    id: true,
    name: true,
    type: true,
    cuisines: true,
    areaName: true,
    coverThumbnailUrl: true,
    isPublished: true,
  })
  .extend({ staffCount: z.int() })
  .meta({ id: 'AdminVenue' });
export type AdminVenue = z.infer<typeof adminVenueSchema>;

export const adminVenueQuerySchema = pageQuerySchema.extend({ query: createTextSchema(100).default('') });
export type AdminVenueQuery = z.infer<typeof adminVenueQuerySchema>;

export const roleHolderSchema = userSummarySchema.extend({ roles: z.array(roleSchema) }).meta({ id: 'RoleHolder' });
export type RoleHolder = z.infer<typeof roleHolderSchema>;

export const roleHolderQuerySchema = offsetPageQuerySchema.extend({ query: createTextSchema(100).default('') });
export type RoleHolderQuery = z.infer<typeof roleHolderQuerySchema>;

/** Both dates are included, and are days in the deployment's time zone. */
export const periodQuerySchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Expected a date on or after from' });
export type Period = z.infer<typeof periodQuerySchema>;
