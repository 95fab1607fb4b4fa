import { randomUUID } from 'node:crypto';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Keeps only fields without user data: Drizzle's messages hold query parameters, and pg's `detail` holds rows. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, cause: serializeError(error.cause) };
  if (!(error instanceof Error)) return { message: String(error) };
  return { message: error.message, stack: error.stack, cause: error.cause ? serializeError(error.cause) : undefined };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs one line a request. Headers and query strings hold tokens and positions, so they are left out. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: {
      err: serializeError,
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
    },
  });
}
