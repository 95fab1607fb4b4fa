import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppError } from '@/lib/errors/app_error';
import type { HttpClient } from './http_client';

const CACHE_SECONDS = 600;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, AppError> = ({ body, ...request }, { extra, signal }) => {
  const { httpClient } = extra as { httpClient: HttpClient };
  return httpClient.sendRequest({ ...request, data: body, signal });
};

/** The generated endpoints are injected here. A revisited screen shows its cached data while it refetches. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  keepUnusedDataFor: CACHE_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
