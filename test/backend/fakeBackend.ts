import { AxiosError, type AxiosAdapter } from 'axios';

import { createRoutes, type RouteHandler } from './routes';
import { BackendError, createBackendState, type BackendState } from './state';

export interface BackendRequest {
  /** `METHOD /path`, with `{id}` in place of an item ID. */
  route: string;
  itemId: string;
  body: unknown;
  token: string | null;
}

interface BackendResponse {
  status: number;
  body: unknown;
}

/** An in-memory implementation of the API for one user. */
export interface FakeBackend {
  state: BackendState;
  /** Tests replace an entry to change the behaviour of a route. */
  routes: Record<string, RouteHandler>;
  requests: BackendRequest[];
  listRequests(route: string): BackendRequest[];
  /** Makes the next call of `route` fail before its handler runs. */
  failOnce(route: string, failure: BackendError | 'timeout' | 'unreachable'): void;
  handleRequest(method: string, path: string, body: unknown, authorization?: string): Promise<BackendResponse>;
  transport: AxiosAdapter;
}

export function createFakeBackend(): FakeBackend {
  const state = createBackendState();
  const routes = createRoutes(state);
  const requests: BackendRequest[] = [];
  const failuresByRoute = new Map<string, Error>();

  const handleRequest: FakeBackend['handleRequest'] = async (method, path, body, authorization) => {
    const itemId = /^\/items\/(?!link$)([^/]+)/.exec(path)?.[1] ?? '';
    const route = `${method.toUpperCase()} ${itemId ? path.replace(`/items/${itemId}`, '/items/{id}') : path}`;
    requests.push({ route, itemId, body, token: authorization?.replace('Bearer ', '') ?? null });
    const failure = failuresByRoute.get(route);
    failuresByRoute.delete(route);
    try {
      if (failure) throw failure;
      const handler = routes[route];
      if (!handler) throw new BackendError(404, 'not_found');
      const responseBody = await handler(body as never, itemId);
      return { status: responseBody === undefined ? 204 : 200, body: responseBody };
    } catch (error) {
      if (error instanceof BackendError) return { status: error.status, body: error.body };
      throw error;
    }
  };

  const transport: AxiosAdapter = async (config) => {
    const requestBody: unknown = config.data ? JSON.parse(config.data) : undefined;
    const authorization = config.headers.Authorization?.toString();
    const { status, body } = await handleRequest(config.method ?? '', config.url ?? '', requestBody, authorization);
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  return {
    state,
    routes,
    requests,
    listRequests: (route) => requests.filter((request) => request.route === route),
    failOnce(route, failure) {
      const code = failure === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      failuresByRoute.set(route, failure instanceof BackendError ? failure : new AxiosError(failure, code));
    },
    handleRequest,
    transport,
  };
}
