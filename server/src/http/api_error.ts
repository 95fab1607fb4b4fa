import { z } from 'zod';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './error_codes.ts';

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const problemSchema = z
  .object({
    type: z.literal('about:blank'),
    title: z.string(),
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    parameters: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .describe('Values for the message that a client shows, such as `itemName`'),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;

type ApiErrorOptions = Pick<Problem, 'errors' | 'parameters'> & ErrorOptions;

/** A refusal that the client can act on. `detail` is technical English that names parameters and values. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly errors: Problem['errors'];
  readonly parameters: Problem['parameters'];

  constructor(code: ErrorCode, detail: string, options: ApiErrorOptions = {}) {
    super(detail, options);
    this.code = code;
    this.errors = options.errors;
    this.parameters = options.parameters;
  }
}

/** A refusal caused by one request field. */
export function createFieldError(
  code: ErrorCode,
  field: string,
  message: string,
  parameters?: Problem['parameters'],
): ApiError {
  return new ApiError(code, `${field}: ${message}`, { errors: [{ field, message }], parameters });
}

/** The answer for a resource that is missing, and for one that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}
