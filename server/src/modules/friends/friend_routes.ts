import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { friendshipSchema, requestListQuerySchema, userIdSchema, userListQuerySchema } from './friend_schemas.ts';
import {
  acceptFriendRequest,
  blockUser,
  deleteFriendship,
  sendFriendRequest,
  unblockUser,
} from './friendship_service.ts';
import { listRelatedUsers } from './user_list_service.ts';

const userPageSchema = createPageSchema(userSummarySchema);

export const friendRoutes = [
  defineRoute({
    method: 'get',
    path: '/friends',
    operationId: 'listFriends',
    summary: "List the caller's friends by name",
    access: 'user',
    query: userListQuerySchema,
    result: userPageSchema,
    handler: ({ context, caller, query }) => listRelatedUsers(context, caller.id, 'friends', query),
  }),
  defineRoute({
    method: 'delete',
    path: '/friends/:userId',
    operationId: 'removeFriend',
    summary: 'End a friendship',
    access: 'user',
    params: userIdSchema,
    handler: ({ context, caller, params }) => deleteFriendship(context, caller.id, params.userId, 'accepted'),
  }),
  defineRoute({
    method: 'get',
    path: '/friend-requests',
    operationId: 'listFriendRequests',
    summary: 'List the users with a pending request to or from the caller',
    access: 'user',
    query: requestListQuerySchema,
    result: userPageSchema,
    handler: ({ context, caller, query }) => listRelatedUsers(context, caller.id, query.direction, query),
  }),
  defineRoute({
    method: 'post',
    path: '/friend-requests',
    operationId: 'sendFriendRequest',
    summary: 'Invite a user, or accept if they have already invited the caller',
    access: 'user',
    body: userIdSchema,
    result: friendshipSchema,
    status: 201,
    handler: ({ context, caller, body }) => sendFriendRequest(context, caller.id, body.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/friend-requests/:userId/accept',
    operationId: 'acceptFriendRequest',
    summary: "Accept a user's request",
    access: 'user',
    params: userIdSchema,
    result: friendshipSchema,
    handler: ({ context, caller, params }) => acceptFriendRequest(context, caller.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/friend-requests/:userId',
    operationId: 'deleteFriendRequest',
    summary: "Decline a user's request, or withdraw the caller's",
    access: 'user',
    params: userIdSchema,
    handler: ({ context, caller, params }) => deleteFriendship(context, caller.id, params.userId, 'pending'),
  }),
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the caller has blocked',
    access: 'user',
    query: pageQuerySchema,
    result: userPageSchema,
    handler: ({ context, caller, query }) => listRelatedUsers(context, caller.id, 'blocked', query),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/:userId',
    operationId: 'blockUser',
    summary: 'Hide the caller and a user from each other, and end their friendship',
    access: 'user',
    params: userIdSchema,
    handler: ({ context, caller, params }) => blockUser(context, caller.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:userId',
    operationId: 'unblockUser',
    summary: "Lift the caller's block",
    access: 'user',
    params: userIdSchema,
    handler: ({ context, caller, params }) => unblockUser(context, caller.id, params.userId),
  }),
];
