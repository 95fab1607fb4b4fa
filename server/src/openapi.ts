import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { problemSchema } from './http/api_error.ts';
import { getSuccessStatus, type Route } from './http/route.ts';
import type { FeatureModule } from './modules/feature_module.ts';
import { frameErrorEvent, heartbeatEvent } from './realtime/client_frames.ts';
import type { EventContract } from './realtime/events.ts';

const problemResponse = {
  id: 'Problem',
  description: 'An RFC 9457 problem',
  content: { 'application/problem+json': { schema: problemSchema } },
};

function describeRoute(route: Route, tag: string): ZodOpenApiOperationObject {
  const successResponses = route.openApi?.responses ?? {
    [getSuccessStatus(route)]: {
      description: 'Success',
      content: route.result && { 'application/json': { schema: route.result } },
    },
  };
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: Array.isArray(route.access) ? `Roles: ${route.access.join(', ')}` : undefined,
    tags: [tag],
    security: route.access === 'public' ? [] : undefined,
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.headers && { header: route.headers }),
    },
    requestBody: route.body && { required: true, content: { 'application/json': { schema: route.body } } },
    ...route.openApi,
    responses: { ...successResponses, '4XX': problemResponse, '5XX': problemResponse },
  };
}

function createFrameUnion(id: string, events: EventContract[]): z.ZodType {
  return z.union(events.map(({ type, data }) => z.object({ type: z.literal(type), data }))).meta({ id });
}

/** Describes the socket as an operation, so that client generators emit the frame types. */
function describeSocket(featureModules: FeatureModule[]): ZodOpenApiOperationObject {
  const clientEvents = [heartbeatEvent, ...featureModules.flatMap((feature) => feature.clientEvents ?? [])];
  const serverEvents = [
    heartbeatEvent,
    frameErrorEvent,
    ...featureModules.flatMap((feature) => feature.serverEvents ?? []),
  ];
  return {
    operationId: 'openSocket',
    summary: 'Open the WebSocket, with the subprotocols ["bearer", token]',
    tags: ['realtime'],
    requestBody: { content: { 'application/json': { schema: createFrameUnion('ClientEvent', clientEvents) } } },
    responses: {
      101: {
        description: 'The frames that the server sends',
        content: { 'application/json': { schema: createFrameUnion('ServerEvent', serverEvents) } },
      },
    },
  };
}

export function createOpenApiDocument(featureModules: FeatureModule[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = { '/ws': { get: describeSocket(featureModules) } };
  for (const { name, routes = [] } of featureModules) {
    for (const route of routes) {
      const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
      paths[path] = { ...paths[path], [route.method]: describeRoute(route, name) };
    }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Tuckin API', version: '0.1.0' },
    security: [{ session: [] }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
