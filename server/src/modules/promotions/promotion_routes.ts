import { idParamsSchema, positionQuerySchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listNextLevelPromotions, listOfferedPromotions } from './offer_service.ts';
import { createPromotion, listAllPromotions, updatePromotion } from './promotion_admin_service.ts';
import { getPromotionRecord } from './promotion_queries.ts';
import { managedPromotionSchema, promotionInputSchema, promotionSchema } from './promotion_schemas.ts';

export const promotionRoutes = [
  defineRoute({
    method: 'get',
    path: '/promotions',
    operationId: 'listPromotions',
    summary: 'List the promotions on offer to the caller; with a position, without those of distant venues',
    access: 'user',
    query: positionQuerySchema.partial(),
    result: createPageSchema(promotionSchema),
    handler: async ({ context, caller, query }) => toSinglePage(await listOfferedPromotions(context, caller.id, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/promotions/next-level',
    operationId: 'listNextLevelPromotions',
    summary: "List the promotions that the caller's next level unlocks",
    access: 'user',
    result: createPageSchema(promotionSchema),
    handler: async ({ context, caller }) => toSinglePage(await listNextLevelPromotions(context, caller.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/promotions/all',
    operationId: 'listAllPromotions',
    summary: 'List every promotion with its limits and uses, newest first',
    access: ['admin'],
    query: pageQuerySchema,
    result: createPageSchema(managedPromotionSchema),
    handler: ({ context, caller, query }) => listAllPromotions(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/promotions/:id',
    operationId: 'getPromotion',
    summary: 'Get a promotion with its limits and uses',
    access: ['admin'],
    params: idParamsSchema,
    result: managedPromotionSchema,
    handler: ({ context, caller, params }) => getPromotionRecord(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/promotions',
    operationId: 'createPromotion',
    summary: 'Create a promotion',
    access: ['admin'],
    body: promotionInputSchema,
    result: managedPromotionSchema,
    status: 201,
    handler: ({ context, caller, body }) => createPromotion(context, caller, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/promotions/:id',
    operationId: 'updatePromotion',
    summary: 'Change a promotion; null clears a term',
    access: ['admin'],
    params: idParamsSchema,
    body: promotionInputSchema.partial(),
    result: managedPromotionSchema,
    handler: ({ context, caller, params, body }) => updatePromotion(context, caller, params.id, body),
  }),
];
