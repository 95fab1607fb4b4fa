import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getDishOffer } from './dish_tag_service.ts';
import { getPost, listFriendPicks, listGallery, listStories } from './post_queries.ts';
import {
  dishOfferSchema,
  friendPickQuerySchema,
  postInputSchema,
  postSchema,
  storyAuthorSchema,
  storyQuerySchema,
  storyViewSchema,
} from './post_schemas.ts';
import { createPost, deleteOwnPost } from './post_service.ts';
import { listStoryAuthors, listStoryViews, recordStoryView } from './story_service.ts';

const postPageSchema = createPageSchema(postSchema);

export const postRoutes = [
  defineRoute({
    method: 'post',
    path: '/posts',
    operationId: 'createPost',
    summary: 'Post an uploaded file as a 24-hour story or to the gallery',
    access: 'user',
    body: postInputSchema,
    result: postSchema,
    status: 201,
    handler: ({ context, caller, body }) => createPost(context, caller.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id',
    operationId: 'getPost',
    summary: 'Get a story or gallery post',
    access: 'user',
    params: idParamsSchema,
    result: postSchema,
    handler: ({ context, caller, params }) => getPost(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id',
    operationId: 'deletePost',
    summary: "Delete one of the caller's posts and its file",
    access: 'user',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => deleteOwnPost(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/dishes',
    operationId: 'getDishOffer',
    summary: "Price a post's tagged dishes from today's menu",
    access: 'user',
    params: idParamsSchema,
    result: dishOfferSchema,
    handler: ({ context, caller, params }) => getDishOffer(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/users/:id/posts',
    operationId: 'listGalleryPosts',
    summary: "List a user's gallery, newest first",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: postPageSchema,
    handler: ({ context, caller, params, query }) => listGallery(context, caller.id, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/friend-picks',
    operationId: 'listFriendPicks',
    summary: "List friends' posts that tag a venue: any, one, or those near a position",
    access: 'user',
    query: friendPickQuerySchema,
    result: postPageSchema,
    handler: ({ context, caller, query }) => listFriendPicks(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/stories',
    operationId: 'listStories',
    summary: 'List the unexpired stories of the caller and their friends, newest first',
    access: 'user',
    query: storyQuerySchema,
    result: postPageSchema,
    handler: ({ context, caller, query }) => listStories(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/story-authors',
    operationId: 'listStoryAuthors',
    summary: 'List up to 100 users whose stories the caller can view',
    access: 'user',
    result: createPageSchema(storyAuthorSchema),
    handler: async ({ context, caller }) => toSinglePage(await listStoryAuthors(context, caller.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/stories/:id/views',
    operationId: 'recordStoryView',
    summary: 'Mark a story as viewed by the caller',
    access: 'user',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => recordStoryView(context, caller.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/stories/:id/views',
    operationId: 'listStoryViews',
    summary: "List who viewed one of the caller's stories",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(storyViewSchema),
    handler: ({ context, caller, params, query }) => listStoryViews(context, caller.id, params.id, query),
  }),
];
