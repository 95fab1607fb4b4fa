import { idParamsSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { userChangesSchema, userRolesSchema, userSchema } from './user_schemas.ts';
import { getUser, setUserRoles, updateUser } from './user_service.ts';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: "Get the caller's account",
    access: 'user',
    result: userSchema,
    handler: ({ context, caller }) => getUser(context, caller.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: "Change the caller's profile",
    access: 'user',
    body: userChangesSchema,
    result: userSchema,
    handler: ({ context, caller, body }) => updateUser(context, caller.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/users/:id/roles',
    operationId: 'setUserRoles',
    summary: "Replace a user's roles",
    access: ['admin'],
    params: idParamsSchema,
    body: userRolesSchema,
    result: userRolesSchema,
    handler: ({ context, caller, params, body }) => setUserRoles(context, caller, params.id, body.roles),
  }),
];
