import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { ApiError, type Problem } from './api_error.ts';
import { STATUS_BY_ERROR_CODE } from './error_codes.ts';

export const MAX_JSON_BODY_KB = 256;

/** Express and its body parser mark the client's mistakes with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isClientError(error)) return new ApiError('internal_error', 'The request failed on the server');
  if (error.status === 413) return new ApiError('payload_too_large', `The JSON body exceeds ${MAX_JSON_BODY_KB} KB`);
  return new ApiError('validation_failed', `The request is malformed: ${error.message}`);
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message, errors, parameters } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'Request failed');

  const title = STATUS_CODES[status] ?? code;
  const problem: Problem = { type: 'about:blank', title, status, code, detail: message, errors, parameters };
  response.status(status).type('application/problem+json').json(problem);
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No operation matches ${request.method} ${request.path}`);
}
