import { z } from 'zod';
import { createFieldError } from '../../http/api_error.ts';
import { idParamsSchema, queryBooleanSchema } from '../../http/common_schemas.ts';
import { CSV_DOWNLOAD_OPEN_API, sendCsv } from '../../http/csv_download.ts';
import { FILE_UPLOAD_OPEN_API, readFilePart } from '../../http/multipart.ts';
import { defineRoute } from '../../http/route.ts';
import { listMenuItems } from '../menus/menu_service.ts';
import { getManagedVenue } from '../venues/venue_access.ts';
import { TEMPLATE_ITEMS, toMenuFileRows } from './menu_export.ts';
import { menuImportSchema } from './menu_file_schemas.ts';
import { importMenu } from './menu_import_service.ts';

const MAX_FILE_MB = 5;

export const menuFileRoutes = [
  defineRoute({
    method: 'post',
    path: '/venues/:id/menu-imports',
    operationId: 'importMenu',
    summary: 'Add and update menu items from a CSV file, all or nothing',
    access: ['staff', 'admin'],
    rateLimit: 'upload',
    params: idParamsSchema,
    query: z.object({ dryRun: queryBooleanSchema.default(false) }),
    result: menuImportSchema,
    openApi: FILE_UPLOAD_OPEN_API,
    async handler(call) {
      const sizeError = createFieldError('menu_file_too_large', 'file', `The file exceeds ${MAX_FILE_MB} MB`);
      const { buffer } = await readFilePart(call, { maxBytes: MAX_FILE_MB * 1024 * 1024, sizeError });
      return importMenu(call.context, call.caller, call.params.id, buffer, call.query.dryRun);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/venues/:id/menu-export',
    operationId: 'exportMenu',
    summary: 'Download the menu as a CSV file that imports back unchanged',
    access: ['staff', 'admin'],
    params: idParamsSchema,
    openApi: CSV_DOWNLOAD_OPEN_API,
    async handler({ context, caller, params, response }) {
      await getManagedVenue(context, caller, params.id);
      const items = await listMenuItems(context, caller, params.id);
      sendCsv(response, 'menu.csv', toMenuFileRows(items, context.config.currencyCode));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/menu-template',
    operationId: 'getMenuTemplate',
    summary: 'Download a CSV file with every menu column and two examples',
    access: ['staff', 'admin'],
    openApi: CSV_DOWNLOAD_OPEN_API,
    handler: ({ context, response }) =>
      sendCsv(response, 'menu_template.csv', toMenuFileRows(TEMPLATE_ITEMS, context.config.currencyCode)),
  }),
];
