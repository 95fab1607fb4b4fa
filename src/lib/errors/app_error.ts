import type { ErrorCode, Problem } from '@/generated/api';

/** The server's codes, and the failures that only the app can see. */
export type AppErrorCode = ErrorCode | 'offline' | 'unreachable' | 'unexpected';

/** Every failure that reaches a screen. It is a plain object, so Redux can store it. */
export interface AppError extends Pick<Problem, 'detail' | 'errors' | 'parameters'> {
  code: AppErrorCode;
}

export function isAppError(value: unknown): value is AppError {
  return typeof value === 'object' && value !== null && 'code' in value && 'detail' in value;
}

export function toAppError(error: unknown): AppError {
  return isAppError(error) ? error : { code: 'unexpected', detail: String(error) };
}

/** True when the server gave no verdict, so the same request may be sent again. */
export function isTransientError({ code }: AppError): boolean {
  return ['offline', 'unreachable', 'internal_error', 'provider_unavailable', 'rate_limited'].includes(code);
}
