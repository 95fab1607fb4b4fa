import { z } from 'zod';
import { idParamsSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { moveMenuEntry, renameCategory } from './menu_layout_service.ts';
import { categoryRenamingSchema, menuItemInputSchema, menuItemSchema, menuMoveSchema } from './menu_schemas.ts';
import { archiveMenuItem, createMenuItem, getMenuItem, listMenuItems, updateMenuItem } from './menu_service.ts';

export const menuRoutes = [
  defineRoute({
    method: 'get',
    path: '/venues/:id/menu',
    operationId: 'getMenu',
    summary: "Get a venue's whole menu in display order",
    access: 'user',
    params: idParamsSchema,
    result: z.object({ items: z.array(menuItemSchema) }),
    handler: async ({ context, caller, params }) => ({ items: await listMenuItems(context, caller, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/venues/:id/menu-items',
    operationId: 'createMenuItem',
    summary: 'Add an item to the end of its category',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    body: menuItemInputSchema,
    result: menuItemSchema,
    status: 201,
    handler: ({ context, caller, params, body }) => createMenuItem(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/menu-items/:id',
    operationId: 'getMenuItem',
    summary: 'Get one menu item',
    access: 'user',
    params: idParamsSchema,
    result: menuItemSchema,
    handler: ({ context, caller, params }) => getMenuItem(context, caller, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/menu-items/:id',
    operationId: 'updateMenuItem',
    summary: 'Change a menu item',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    body: menuItemInputSchema.partial(),
    result: menuItemSchema,
    handler: ({ context, caller, params, body }) => updateMenuItem(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/menu-items/:id',
    operationId: 'archiveMenuItem',
    summary: 'Take an item off the menu; past orders keep it',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    handler: ({ context, caller, params }) => archiveMenuItem(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/venues/:id/menu-moves',
    operationId: 'moveMenuEntry',
    summary: 'Move a category or an item one step',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    body: menuMoveSchema,
    handler: ({ context, caller, params, body }) => moveMenuEntry(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/venues/:id/menu-categories',
    operationId: 'renameCategory',
    summary: 'Rename a category; the name of another category merges the two',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    body: categoryRenamingSchema,
    handler: ({ context, caller, params, body }) => renameCategory(context, caller, params.id, body),
  }),
];
