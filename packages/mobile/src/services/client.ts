// The HTTP client, typed from the server's OpenAPI file.

import createClient, { type Client } from 'openapi-fetch';

import type { Coordinate } from '../platform/map';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { ApiErrorBody, Language } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  getToken: () => string | null;
  getLanguage: () => Language;
  /** The backend refused the current token. */
  onUnauthorized: () => void;
  /** The backend answered; `serverTime` is an ISO 8601 string. */
  onServerTime: (serverTime: string) => void;
  onUnreachable: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    request.headers.set('Accept-Language', options.getLanguage());

    const response = await fetchWithTimeout(options.fetch, request).catch(
      (error: unknown) => {
        if (request.signal.aborted) {
          throw error;
        }
        return null;
      }
    );

    // A response without this header comes from a proxy or a captive portal.
    const serverTime = response?.headers.get('X-Server-Time');
    if (!response || !serverTime) {
      options.onUnreachable();
      throw new NetworkError(
        `${request.method} request got no response from the backend.`
      );
    }

    options.onServerTime(serverTime);
    // A late body would put a signed-out rider's data back into the cache.
    if (token && token !== options.getToken() && response.status !== 204) {
      throw new ApiError(401, {
        code: 'unauthorized',
        message: 'The session ended before the response arrived.',
      });
    }
    if (token && response.status === 401) {
      options.onUnauthorized();
    }
    return response;
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

async function fetchWithTimeout(
  fetch: ApiClientOptions['fetch'],
  request: Request
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    return await fetch(new Request(request, { signal: controller.signal }));
  } finally {
    clearTimeout(timer);
  }
}

type ApiResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: ApiErrorBody; response: Response };

/** Returns a successful response's body, and throws `ApiError` otherwise. */
export async function unwrapResult<Data>(
  pendingResult: Promise<ApiResult<Data>>
): Promise<Data> {
  const result = await pendingResult;
  if (result.error) {
    throw new ApiError(result.response.status, result.error);
  }
  return result.data as Data;
}

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
