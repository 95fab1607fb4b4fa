import { z } from 'zod';
import { idParamsSchema } from '../../http/common_schemas.ts';
import { FILE_UPLOAD_OPEN_API } from '../../http/multipart.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { deliverFile } from './file_delivery.ts';
import { authorizeFileRequest, type MediaAccessRules } from './media_access.ts';
import { PHOTO_CONTENT_TYPE } from './media_rules.ts';
import { mediaFileParamsSchema, mediaPurposeSchema, mediaSchema, mediaSignatureSchema } from './media_schemas.ts';
import { receiveFile } from './upload_reception.ts';
import { storePoster, storeUpload } from './upload_service.ts';

export function createMediaRoutes(accessRules: MediaAccessRules[]): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/media',
      operationId: 'uploadMedia',
      summary: 'Upload a photo or video, which is deleted unless it is attached within 24 hours',
      access: 'user',
      rateLimit: 'upload',
      query: z.object({ purpose: mediaPurposeSchema.optional() }),
      result: mediaSchema,
      status: 201,
      openApi: FILE_UPLOAD_OPEN_API,
      handler: (call) =>
        receiveFile(call, (file) => storeUpload(call.context, { uploaderId: call.caller.id, ...call.query }, file)),
    }),
    defineRoute({
      method: 'post',
      path: '/media/:id/poster',
      operationId: 'uploadPoster',
      summary: "Set the poster frame of the caller's unattached video",
      access: 'user',
      rateLimit: 'upload',
      params: idParamsSchema,
      result: mediaSchema,
      openApi: FILE_UPLOAD_OPEN_API,
      handler: (call) => receiveFile(call, (file) => storePoster(call.context, call.caller.id, call.params.id, file)),
    }),
    defineRoute({
      method: 'get',
      path: '/media/:id/:variant',
      operationId: 'getMediaFile',
      summary: 'Download a file by the URL that another operation returned; supports Range',
      access: 'public',
      params: mediaFileParamsSchema,
      query: mediaSignatureSchema,
      status: 200,
      openApi: { responses: { 200: { description: 'The file' }, 206: { description: 'The requested range' } } },
      async handler({ context, params: { id, variant }, query, response }) {
        const { file, cacheControl } = await authorizeFileRequest(context, accessRules, id, query);
        const contentType = variant === 'full' ? file.contentType : PHOTO_CONTENT_TYPE;
        await deliverFile(response, context.mediaStorage.getFilePath(id, variant), { contentType, cacheControl });
      },
    }),
  ];
}
