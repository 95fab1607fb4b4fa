import type { ReactElement, ReactNode } from 'react';
import { isTransientError, toAppError } from '@/lib/errors/app_error';
import { ErrorState } from './error_state';
import { ScreenSkeleton } from './skeleton';

/** The part of a query hook's result that the state views read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error or loaded state of `query`. Loaded data outlasts a lost connection, but not a refusal. */
export function QueryView<Data>({ query, skeleton = <ScreenSkeleton />, children }: QueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  const isRefused = error !== undefined && !isTransientError(toAppError(error));
  if (currentData !== undefined && !isRefused) return children(currentData);
  if (error === undefined) return skeleton;
  // The skeleton acknowledges Retry. "Not found" has no Retry, and must not blink during a background refetch.
  const isRetrying = isFetching && toAppError(error).code !== 'not_found';
  return isRetrying ? skeleton : <ErrorState error={error} onRetry={refetch} />;
}
