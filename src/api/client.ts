import axios, { type AxiosInstance, isAxiosError, isCancel } from 'axios';
import type { components } from './schema';

export type ApiClient = AxiosInstance;
export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;
const MIN_BYTES_PER_MS = 8;

/** The code of every failure in which the API itself did not respond. */
export const UNREACHABLE = 'unreachable';

export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

/** Returns a timeout in which a 64 kbit/s link can carry `byteCount`. */
export function getTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

export interface ApiClientOptions {
  baseUrl: string;
  getAccessToken: () => string | null;
  onUnauthorized: () => void;
}

/** Requests reject with `ApiError`, or with axios's error when cancelled. */
export function createApiClient({
  baseUrl,
  getAccessToken,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
  });

  function getAuthorization(): string | undefined {
    const accessToken = getAccessToken();
    return accessToken ? `Bearer ${accessToken}` : undefined;
  }

  client.interceptors.request.use(request => {
    request.headers.Authorization ??= getAuthorization();
    return request;
  });

  client.interceptors.response.use(
    response => {
      const isJson = typeof response.data === 'object' && response.data;
      // A captive portal responds with status 200 and HTML.
      if (response.status !== 204 && !isJson) {
        throw new ApiError(UNREACHABLE, 'response body is not JSON');
      }
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError<Schemas['ErrorBody']>(error)) {
        throw error;
      }
      const { response, config, message } = error;
      if (typeof response?.data?.code !== 'string') {
        throw new ApiError(UNREACHABLE, message);
      }
      // A late 401 for a replaced token must not end the current session.
      const usedCurrentToken =
        config?.headers.Authorization === getAuthorization();
      if (response.status === 401 && usedCurrentToken) {
        onUnauthorized();
      }
      const { code, message: apiMessage } = response.data;
      throw new ApiError(code, apiMessage, response.status);
    },
  );

  return client;
}
