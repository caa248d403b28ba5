import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '../shared/api/httpClient';
import type { RouteRequest } from '../shared/api/types';
import { buildRoute } from './builders';
import { fakeAccountServer } from './fakeAccountServer';
import { buildHttpError, buildNetworkError } from './httpErrors';

export { buildHttpError, buildNetworkError };

export interface RecordedRequest {
  /** Method and path, such as "POST /route". */
  endpoint: string;
  params: any;
  body: any;
  token: string | undefined;
}

/** Returns the response body, or throws `buildHttpError` or `buildNetworkError`. */
export type Handler = (request: RecordedRequest) => unknown;

/** Handlers by endpoint. `*` matches one path segment. */
export type Handlers = Record<string, Handler>;

export interface FakeApi {
  setHandler(endpoint: string, handler: Handler): void;
  getRequests(endpoint: string): RecordedRequest[];
  setReachable(isReachable: boolean): void;
}

function matchesEndpoint(pattern: string, endpoint: string): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(endpoint);
}

/** Replaces the HTTP transport. By default the router joins the waypoints with straight lines, and a route has no stops. */
export function installFakeApi(initialHandlers: Handlers = {}): FakeApi {
  const requests: RecordedRequest[] = [];
  let isReachable = true;
  let routeCount = 0;
  const handlers: Handlers = {
    'GET /health': () => ({}),
    ...fakeAccountServer.handlers,
    'POST /route': ({ body }) =>
      buildRoute((body as RouteRequest).waypoints, { routeId: `planned-route-${++routeCount}` }),
    'GET /places/along': () => ({ stops: [], isComplete: true }),
    ...initialHandlers,
  };

  httpClient.defaults.adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!isReachable) {
      throw buildNetworkError();
    }
    const request: RecordedRequest = {
      endpoint: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data === undefined ? undefined : JSON.parse(config.data),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);
    const handler =
      handlers[request.endpoint] ??
      Object.entries(handlers).find(([pattern]) => matchesEndpoint(pattern, request.endpoint))?.[1];
    if (handler === undefined) {
      throw buildHttpError(404);
    }
    return { status: 200, statusText: 'OK', headers: {}, config, data: await handler(request) };
  };

  return {
    setHandler: (endpoint, handler) => {
      handlers[endpoint] = handler;
    },
    getRequests: (pattern) => requests.filter(({ endpoint }) => matchesEndpoint(pattern, endpoint)),
    setReachable: (value) => {
      isReachable = value;
    },
  };
}
