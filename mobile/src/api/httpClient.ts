import axios, {
  AxiosError,
  HttpStatusCode,
  type AxiosRequestConfig,
} from 'axios';

import type { Schemas } from '../types/api';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];
const TIMEOUT_STATUSES = [408, 504];
const PUBLIC_PATHS = ['/auth/code', '/auth/verify'];

export interface HttpClientOptions {
  apiUrl: string;
  getIsOnline(): boolean;
  /** Rejects while the keychain is locked. */
  getSessionToken(): Promise<string | null>;
  onUnauthorized(): void;
}

export interface HttpClient {
  /** Rejects with an ApiError. */
  sendRequest<Body>(
    config: AxiosRequestConfig & { url: string },
  ): Promise<Body>;
  /** Rejects every request in flight, so that no response outlives its session. */
  abortRequests(): void;
}

// An AxiosError holds the request's token and body, so it never leaves this module.
function toApiError(
  error: AxiosError<Partial<Schemas['ErrorResponse']> | null>,
): ApiError {
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError('noSession');
  }
  const { response } = error;
  if (!response || response.status < 400) {
    const isTimeout = TIMEOUT_CODES.some(code => code === error.code);
    return new ApiError(isTimeout ? 'timeout' : 'unreachable');
  }
  const { status } = response;
  return new ApiError(
    TIMEOUT_STATUSES.includes(status) ? 'timeout' : 'response',
    {
      status,
      body: response.data?.error,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    },
  );
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: options.apiUrl,
    timeout: TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must not pass as a response.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  let abortController = new AbortController();

  async function getAuthorizationHeaders(): Promise<Record<string, string>> {
    const sessionToken = await options.getSessionToken().catch(() => {
      throw new ApiError('noSession');
    });
    return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
  }

  return {
    async sendRequest(config) {
      if (!options.getIsOnline()) {
        throw new ApiError('offline');
      }
      const { signal } = abortController;
      const headers = PUBLIC_PATHS.includes(config.url)
        ? {}
        : await getAuthorizationHeaders();
      try {
        return (await instance.request({ ...config, headers, signal })).data;
      } catch (error) {
        const apiError = axios.isAxiosError(error)
          ? toApiError(error)
          : new ApiError('unreachable');
        if (
          apiError.status === HttpStatusCode.Unauthorized &&
          !config.url.startsWith('/auth/')
        ) {
          options.onUnauthorized();
        }
        throw apiError;
      }
    },
    abortRequests() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
