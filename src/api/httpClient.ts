import { create as createAxios, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { AppError } from '@/lib/appError';
import type { SystemAdapters } from '@/types/adapters/system';
import type { ApiSchemas } from '@/types/api';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpRequest extends Pick<AxiosRequestConfig, 'data' | 'timeout' | 'signal'> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
}

/** Resolves to the response body. Every failure is an `AppError`. */
export type SendRequest = <Body>(request: HttpRequest) => Promise<Body>;

export type HttpClient = <Body>(request: HttpRequest, token: string | null) => Promise<Body>;

export function createHttpClient({ server, network }: Pick<SystemAdapters, 'server' | 'network'>): HttpClient {
  const axiosInstance = createAxios({
    baseURL: server.baseUrl,
    adapter: server.transport,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async <Body>(request: HttpRequest, token: string | null): Promise<Body> => {
    const description = `${request.method} ${request.url}`;
    if (!network.getState().isOnline) throw new AppError('offline', `${description} was not sent: no network.`);
    try {
      const response = await axiosInstance.request<Body>({ ...request, headers: getAuthorizationHeaders(token) });
      return response.data;
    } catch (error) {
      throw toAppError(error, description);
    }
  };
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function toAppError(error: unknown, description: string): AppError {
  if (isCancel(error)) return new AppError('cancelled', `${description} was cancelled.`);
  if (!isAxiosError<Partial<ApiSchemas['Error']> | undefined>(error)) {
    return new AppError('unexpected', `${description} failed.`, { cause: error });
  }
  // The AxiosError is not kept as the cause: its config holds the bearer token and the request body.
  if (error.code === 'ETIMEDOUT') return new AppError('timeout', `${description} timed out.`);
  if (!error.response) return new AppError('offline', `${description} did not reach the server.`);
  const { status, data } = error.response;
  // A response without a code comes from a proxy in front of the server.
  return new AppError(data?.code ?? 'service_unavailable', `${description} returned ${status}: ${data?.message}`, {
    reason: data?.reason,
  });
}
