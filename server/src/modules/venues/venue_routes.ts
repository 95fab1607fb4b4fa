import { idParamsSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { venueChangesSchema, venueInputSchema, venueSchema } from './venue_schemas.ts';
import { addFavorite, createVenue, getVenue, removeFavorite, updateVenue } from './venue_service.ts';

export const venueRoutes = [
  defineRoute({
    method: 'get',
    path: '/venues/:id',
    operationId: 'getVenue',
    summary: 'Get a venue',
    access: 'user',
    params: idParamsSchema,
    result: venueSchema,
    handler: ({ context, caller, params }) => getVenue(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/venues',
    operationId: 'createVenue',
    summary: 'Create a venue',
    access: ['admin'],
    body: venueInputSchema,
    result: venueSchema,
    status: 201,
    handler: ({ context, caller, body }) => createVenue(context, caller, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/venues/:id',
    operationId: 'updateVenue',
    summary: 'Change a venue',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    body: venueChangesSchema,
    result: venueSchema,
    handler: ({ context, caller, params, body }) => updateVenue(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/venues/:id/favorite',
    operationId: 'addFavorite',
    summary: "Add a venue to the caller's favourites",
    access: 'user',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => addFavorite(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/venues/:id/favorite',
    operationId: 'removeFavorite',
    summary: "Remove a venue from the caller's favourites",
    access: 'user',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => removeFavorite(context, caller, params.id),
  }),
];
