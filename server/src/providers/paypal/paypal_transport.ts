import { z } from 'zod';
import { ApiError } from '../../http/api_error.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;

export interface PayPalConnection {
  apiUrl: string;
  clientId: string;
  clientSecret: string;
  timeoutMs?: number;
}

interface PayPalRequest {
  method: 'GET' | 'POST';
  path: string;
  /** PayPal answers a repeat of a `requestId` with the first result. */
  requestId?: string;
  body?: object;
}

export interface PayPalResponse {
  status: number;
  body: unknown;
}

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Reads a successful response. Any other leaves the outcome unknown, and throws `provider_unavailable`. */
export function parseResponse<Body>(schema: z.ZodType<Body>, { status, body }: PayPalResponse): Body {
  const parsed = schema.safeParse(body);
  if (status < 300 && parsed.success) return parsed.data;
  throw new ApiError('provider_unavailable', `PayPal gave an unexpected response with status ${status}`);
}

/** Returns the function that sends an authenticated request. Concurrent requests share one access token. */
export function createPayPalTransport({
  apiUrl,
  clientId,
  clientSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PayPalConnection): (request: PayPalRequest) => Promise<PayPalResponse> {
  let cachedToken: { value: string; expiresAtMs: number } | undefined;
  let tokenRequest: Promise<string> | undefined;

  async function fetchJson(path: string, init: RequestInit): Promise<PayPalResponse> {
    try {
      const response = await fetch(apiUrl + path, { ...init, signal: AbortSignal.timeout(timeoutMs) });
      return { status: response.status, body: await response.json() };
    } catch (cause) {
      throw new ApiError('provider_unavailable', `PayPal gave no readable response within ${timeoutMs} ms`, { cause });
    }
  }

  async function requestToken(): Promise<string> {
    const response = await fetchJson('/v1/oauth2/token', {
      method: 'POST',
      headers: { Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    });
    const { access_token: value, expires_in: lifetimeSeconds } = parseResponse(tokenSchema, response);
    cachedToken = { value, expiresAtMs: Date.now() + (lifetimeSeconds - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000 };
    return value;
  }

  async function getToken(): Promise<string> {
    if (cachedToken && Date.now() < cachedToken.expiresAtMs) return cachedToken.value;
    tokenRequest ??= requestToken().finally(() => {
      tokenRequest = undefined;
    });
    return tokenRequest;
  }

  async function sendWithToken({ method, path, requestId, body }: PayPalRequest): Promise<PayPalResponse> {
    return fetchJson(path, {
      method,
      headers: {
        Authorization: `Bearer ${await getToken()}`,
        'Content-Type': 'application/json',
        Prefer: 'return=representation',
        ...(requestId && { 'PayPal-Request-Id': requestId }),
      },
      body: body && JSON.stringify(body),
    });
  }

  return async function sendRequest(request) {
    const response = await sendWithToken(request);
    if (response.status !== 401) return response;
    // PayPal can revoke a token before it expires.
    cachedToken = undefined;
    return sendWithToken(request);
  };
}
