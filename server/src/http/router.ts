import { Router, type Request, type RequestHandler } from 'express';
import type { AppContext } from '../context/app_context.ts';
import type { Caller, FindCaller } from '../context/caller.ts';
import { ApiError } from './api_error.ts';
import type { RateLimiter } from './rate_limits.ts';
import type { Access, Route } from './route.ts';

interface RouterOptions {
  context: AppContext;
  routes: Route[];
  findCaller: FindCaller;
  rateLimiter: RateLimiter;
}

async function authorizeRequest(request: Request, access: Access, findCaller: FindCaller): Promise<Caller | undefined> {
  if (access === 'public') return undefined;

  const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = sessionToken ? await findCaller(sessionToken) : undefined;
  if (!caller) throw new ApiError('unauthenticated', 'The Authorization header holds no valid bearer token');
  if (access !== 'user' && !access.some((role) => caller.roles.includes(role))) {
    throw new ApiError('forbidden', `The operation requires one of the roles: ${access.join(', ')}`);
  }
  return caller;
}

function countPathParameters(route: Route): number {
  return route.path.split(':').length - 1;
}

function createLinearRouter({ context, routes, findCaller, rateLimiter }: RouterOptions): Router {
  const router = Router();
  // Literal paths come first, so that `/users/:id` never shadows `/users/nearby`.
  for (const route of routes.toSorted((first, second) => countPathParameters(first) - countPathParameters(second))) {
    router[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const caller = await authorizeRequest(request, route.access, findCaller);
      const limitName = route.rateLimit ?? (caller ? 'user' : 'anonymous');
      await rateLimiter.consumePoint(limitName, caller?.id ?? String(request.ip));
      await route.handleCall({ context, caller, request, response });
    });
  }
  return router;
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1];
}

/** Express tries its routes one by one, so each first path segment gets a router of its own. */
export function createRouter({ routes, ...options }: RouterOptions): RequestHandler {
  const routerBySegment = new Map<string | undefined, Router>();
  for (const segment of new Set(routes.map(({ path }) => getFirstSegment(path)))) {
    const segmentRoutes = routes.filter(({ path }) => getFirstSegment(path) === segment);
    routerBySegment.set(segment, createLinearRouter({ ...options, routes: segmentRoutes }));
  }
  return (request, response, next) => {
    const router = routerBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
