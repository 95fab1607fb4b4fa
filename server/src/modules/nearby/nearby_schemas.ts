import { z } from 'zod';
import { idSchema, positionQuerySchema } from '../../http/common_schemas.ts';
import { pageLimitSchema } from '../../http/pagination.ts';
import { personSchema } from '../friends/friend_schemas.ts';

export const nearbyUserSchema = personSchema
  .extend({
    lat: z.number(),
    lng: z.number(),
    distanceMeters: z.int().describe("From the centre of the query's cell to the centre of the user's"),
  })
  .meta({ id: 'NearbyUser' });
export type NearbyUser = z.infer<typeof nearbyUserSchema>;

/** The distance and id of the previous page's last user. */
const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,4}(\.\d{1,20})?$/), idSchema]));

export const nearbyQuerySchema = positionQuerySchema.extend({
  cursor: cursorSchema.optional(),
  limit: pageLimitSchema,
});
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
