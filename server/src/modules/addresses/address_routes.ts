import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { addressInputSchema, addressSchema } from './address_schemas.ts';
import { createAddress, deleteAddress, listAddresses, replaceAddress } from './address_service.ts';

export const addressRoutes = [
  defineRoute({
    method: 'get',
    path: '/addresses',
    operationId: 'listAddresses',
    summary: "List the caller's addresses",
    access: 'user',
    result: createPageSchema(addressSchema),
    handler: async ({ context, caller }) => toSinglePage(await listAddresses(context, caller.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/addresses',
    operationId: 'createAddress',
    summary: 'Save an address',
    access: 'user',
    body: addressInputSchema,
    result: addressSchema,
    status: 201,
    handler: ({ context, caller, body }) => createAddress(context, caller.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/addresses/:id',
    operationId: 'replaceAddress',
    summary: 'Replace an address; placed orders keep their copy',
    access: 'user',
    params: idParamsSchema,
    body: addressInputSchema,
    result: addressSchema,
    handler: ({ context, caller, params, body }) => replaceAddress(context, caller.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/addresses/:id',
    operationId: 'deleteAddress',
    summary: 'Delete an address; placed orders keep their copy',
    access: 'user',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => deleteAddress(context, caller.id, params.id),
  }),
];
