import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  areaSchema,
  cuisineListQuerySchema,
  cuisineSchema,
  dishListQuerySchema,
  dishSchema,
  venueListQuerySchema,
  venueSummarySchema,
} from './discovery_schemas.ts';
import { searchDishes } from './dish_search_service.ts';
import { listAreas, listCuisines } from './facet_service.ts';
import { listVenues } from './venue_list_service.ts';

export const discoveryRoutes = [
  defineRoute({
    method: 'get',
    path: '/venues',
    operationId: 'listVenues',
    summary: 'List venues within 10 km, those that deliver to the position first',
    access: 'user',
    query: venueListQuerySchema,
    result: createPageSchema(venueSummarySchema),
    handler: ({ context, caller, query }) => listVenues(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/dishes',
    operationId: 'searchDishes',
    summary: 'Find dishes within 10 km by name',
    access: 'user',
    query: dishListQuerySchema,
    result: createPageSchema(dishSchema),
    handler: ({ context, query }) => searchDishes(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cuisines',
    operationId: 'listCuisines',
    summary: 'List the cuisines of nearby open venues, most frequent first',
    access: 'user',
    query: cuisineListQuerySchema,
    result: createPageSchema(cuisineSchema),
    handler: async ({ context, query }) => toSinglePage(await listCuisines(context, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/areas',
    operationId: 'listAreas',
    summary: 'List the served areas',
    access: 'user',
    result: createPageSchema(areaSchema),
    handler: async ({ context }) => toSinglePage(await listAreas(context)),
  }),
];
