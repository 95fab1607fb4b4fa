import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import { isAppError, toAppError, type AppError } from '@/lib/errors/app_error';

const REQUEST_TIMEOUT_MS = 30_000;

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  isOnline: () => boolean;
  onUnauthenticated: () => void;
}

export type HttpResult = { data: unknown } | { error: AppError };

export interface HttpClient {
  sendRequest: (config: AxiosRequestConfig) => Promise<HttpResult>;
}

function toRequestError(error: unknown): AppError {
  if (!isAxiosError(error)) return toAppError(error);
  const problem: unknown = error.response?.data;
  return isAppError(problem) ? problem : { code: 'unreachable', detail: error.message };
}

export function createHttpClient({ apiUrl, getToken, isOnline, onUnauthenticated }: HttpClientOptions): HttpClient {
  const axios = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    async sendRequest(config) {
      if (!isOnline()) return { error: { code: 'offline', detail: 'The device has no network connection' } };

      const token = getToken();
      try {
        const { data } = await axios.request({
          ...config,
          headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
        });
        return { data };
      } catch (failure) {
        const error = toRequestError(failure);
        // A late answer to the previous account's request must not sign out the current one.
        if (error.code === 'unauthenticated' && token !== null && token === getToken()) onUnauthenticated();
        return { error };
      }
    },
  };
}
