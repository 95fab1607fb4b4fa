import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { friendSuggestionSchema, personSchema, personSearchSchema, profileSchema } from './friend_schemas.ts';
import { getProfile, searchPeople } from './profile_service.ts';
import { listFriendSuggestions } from './suggestion_service.ts';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/users/:id',
    operationId: 'getProfile',
    summary: "Get a user's public profile",
    access: 'user',
    params: idParamsSchema,
    result: profileSchema,
    handler: ({ context, caller, params }) => getProfile(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/users/search',
    operationId: 'searchPeople',
    summary: 'List the best matches for part of a username or name',
    access: 'user',
    query: personSearchSchema,
    result: createPageSchema(personSchema),
    handler: async ({ context, caller, query }) => toSinglePage(await searchPeople(context, caller.id, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/friend-suggestions',
    operationId: 'listFriendSuggestions',
    summary: "Suggest the caller's referrer, invitees, friends of friends and people visible nearby",
    access: 'user',
    result: createPageSchema(friendSuggestionSchema),
    handler: async ({ context, caller }) => toSinglePage(await listFriendSuggestions(context, caller.id)),
  }),
];
