import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { AppContext } from '../context/app_context.ts';
import type { Caller, Role } from '../context/caller.ts';
import { ApiError } from './api_error.ts';
import type { SharedRateLimitName } from './rate_limits.ts';

/** Anyone, any signed-in user, or a user with one of the roles. */
export type Access = 'public' | 'user' | Role[];

export interface RouteCall<RouteCaller = Caller | undefined> {
  context: AppContext;
  caller: RouteCaller;
  request: Request;
  response: Response;
}

type CallerFor<RouteAccess> = RouteAccess extends 'public' ? undefined : Caller;

interface RouteContract<RouteAccess, Params, Query, Headers, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  /** A stricter limit than the ordinary one, counted across instances. */
  rateLimit?: SharedRateLimitName;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  headers?: z.ZodType<Headers> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Fields that the schema does not name are stripped. Without a schema the answer is 204. */
  result?: z.ZodType<Result>;
  /** The success status when it is not 200. */
  status?: number;
  /** Documents what the schemas cannot: multipart bodies, files and redirects. */
  openApi?: Partial<ZodOpenApiOperationObject>;
}

interface RouteDefinition<RouteAccess, Params, Query, Headers, Body, Result> extends RouteContract<
  RouteAccess,
  Params,
  Query,
  Headers,
  Body,
  Result
> {
  handler: (
    call: RouteCall<CallerFor<RouteAccess>> & { params: Params; query: Query; headers: Headers; body: Body },
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

export interface Route extends RouteContract<Access, unknown, unknown, unknown, unknown, unknown> {
  handleCall(call: RouteCall): Promise<void>;
}

export function parseInput<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;

  const errors = parsed.error.issues.map((issue) => ({
    field: issue.path.join('.') || 'body',
    message: issue.message,
  }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new ApiError('validation_failed', detail, { errors });
}

/** A request part without a schema is not passed to the handler, whose type for it is `unknown`. */
function parseRequestPart<Value>(schema: z.ZodType<Value> | undefined, value: unknown): Value {
  return schema ? parseInput(schema, value) : (undefined as Value);
}

/** Declares an operation once, for validation, the handler's types and the OpenAPI file. */
export function defineRoute<RouteAccess extends Access, Params, Query, Headers, Body, Result = void>({
  handler,
  ...contract
}: RouteDefinition<RouteAccess, Params, Query, Headers, Body, Result>): Route {
  const resultSchema = contract.result && z.compile(contract.result);
  return {
    ...contract,
    async handleCall({ context, caller, request, response }) {
      response.status(getSuccessStatus(contract));
      const result = await handler({
        context,
        // The router has refused a call without a caller unless `access` is public.
        caller: caller as CallerFor<RouteAccess>,
        request,
        response,
        params: parseRequestPart<Params>(contract.params, request.params),
        query: parseRequestPart<Query>(contract.query, request.query),
        headers: parseRequestPart<Headers>(contract.headers, request.headers),
        body: parseRequestPart(contract.body, request.body ?? {}),
      });
      if (resultSchema) response.json(resultSchema.parse(result));
      else if (!response.headersSent) response.end();
    },
  };
}

export function getSuccessStatus(route: Pick<Route, 'status' | 'result'>): number {
  return route.status ?? (route.result ? 200 : 204);
}
