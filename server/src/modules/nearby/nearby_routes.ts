import { positionSchema } from '../../http/common_schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { nearbyQuerySchema, nearbyUserSchema } from './nearby_schemas.ts';
import { listNearbyUsers, updateMapPosition } from './nearby_service.ts';

export const nearbyRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/location',
    operationId: 'updateLocation',
    summary: "Show the caller's 500 m cell on the map for an hour; does nothing unless mapVisible is true",
    access: 'user',
    body: positionSchema,
    handler: ({ context, caller, body }) => updateMapPosition(context, caller.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/users/nearby',
    operationId: 'listNearbyUsers',
    summary: 'List the visible users within 5 km, nearest first, each at the centre of their cell',
    access: 'user',
    query: nearbyQuerySchema,
    result: createPageSchema(nearbyUserSchema),
    handler: ({ context, caller, query }) => listNearbyUsers(context, caller.id, query),
  }),
];
