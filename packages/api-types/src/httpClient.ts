import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { ErrorCode, ErrorResponse } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The server's error codes, and `unreachable` for a request that timed out or got no response. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly code: ApiErrorCode) {
    super(`request failed with code ${code}`);
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** For a response without the server's JSON body, such as a proxy's error page. */
const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  if (!error.response) return new ApiError('unreachable');
  const { data, status } = error.response;
  return new ApiError(data?.code ?? CODE_BY_STATUS[status] ?? 'service_unavailable');
}

/** Creates an axios instance whose failed requests reject with an ApiError. */
export function createHttpClient(baseURL: string): AxiosInstance {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(null, (error: unknown) => Promise.reject(convertError(error)));
  return client;
}

export function createAuthorization(token: string): { headers: { Authorization: string } } {
  return { headers: { Authorization: `Bearer ${token}` } };
}
