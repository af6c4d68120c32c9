import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type {
  ApiPath,
  HttpMethod,
  Operation,
  RequestBody,
  ResponseBody,
  Schemas,
} from '@/src/api/types';

import { createMembership, createPage, HARBOUR_FIRM, TEST_USER } from './fixtures';

interface RecordedRequest<Body = unknown> {
  method: string;
  pathTemplate: string;
  path: Record<string, string>;
  query: Record<string, string | number | undefined>;
  body: Body;
}

type Handler<Op> = (
  request: RecordedRequest<RequestBody<Op>['body']>,
) => ResponseBody<Op> | Promise<ResponseBody<Op>>;

interface Route {
  method: string;
  pathTemplate: string;
  handler: (request: RecordedRequest<never>) => unknown;
}

/** Thrown by a handler to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly details: { retryAfterSeconds?: number; fieldErrors?: Schemas['FieldError'][] } = {},
  ) {
    super(`HTTP ${status} ${code}`);
  }
}

/** An axios adapter with typed routes. By default the user has one empty workspace. */
export class FakeServer {
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private readonly routes: Route[] = [];

  constructor() {
    this.setHandler('post', '/auth/code', () => undefined);
    this.setHandler('post', '/auth/verify', () => ({ token: 'new-token', user: TEST_USER }));
    this.setHandler('delete', '/auth/session', () => undefined);
    this.setHandler('get', '/me', () => TEST_USER);
    this.setFirms([HARBOUR_FIRM]);
    this.setHandler('get', '/invitations', () => createPage([]));
    this.setHandler('get', '/firms/{firmId}/requests', () => createPage([]));
    this.setHandler('get', '/firms/{firmId}/documents', () => createPage([]));
    this.setHandler('get', '/firms/{firmId}/documents/duplicates', () => createPage([]));
    this.setHandler('get', '/firms/{firmId}/documents/summary', () => ({ count: 0, totals: [] }));
    this.setHandler('post', '/firms/{firmId}/messages/read', () => undefined);
    this.setHandler('get', '/firms/{firmId}/messages', () => ({
      ...createPage([]),
      latestSequence: 0,
      clientReadSequence: 0,
      accountantReadSequence: 0,
    }));
  }

  setHandler<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    handler: Handler<Operation<Method, Path>>,
  ) {
    this.routes.unshift({ method, pathTemplate, handler });
  }

  setFirms(firms: (typeof HARBOUR_FIRM)[]) {
    this.setHandler('get', '/memberships', () => createPage(firms.map(createMembership)));
  }

  setError<Method extends HttpMethod>(
    method: Method,
    pathTemplate: ApiPath<Method>,
    error: HttpError,
  ) {
    this.setHandler(method, pathTemplate, () => Promise.reject(error));
  }

  getRequests<Method extends HttpMethod>(method: Method, pathTemplate: ApiPath<Method>) {
    return this.requests.filter(
      (request) => request.method === method && request.pathTemplate === pathTemplate,
    );
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    try {
      return {
        status: 200,
        statusText: '',
        headers: {},
        config,
        data: await this.dispatch(config),
      };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, details } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        status,
        statusText: '',
        headers: { 'retry-after': details.retryAfterSeconds },
        config,
        data: { code, message, fieldErrors: details.fieldErrors },
      });
    }
  };

  private dispatch(config: InternalAxiosRequestConfig<unknown>) {
    const matches = this.routes.flatMap((route) => {
      const pattern = route.pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
      const match = new RegExp(`^${pattern}$`).exec(config.url ?? '');
      return match && route.method === config.method ? [{ route, path: { ...match.groups } }] : [];
    });
    // A literal segment takes precedence over a parameter, as in /documents/summary.
    const [match] = matches.sort((a, b) => Object.keys(a.path).length - Object.keys(b.path).length);
    if (!match) throw new HttpError(404, 'not_found');

    const { method, pathTemplate, handler } = match.route;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const query = { ...(config.params as RecordedRequest['query']) };
    const request = { method, pathTemplate, path: match.path, query, body: body as never };
    this.requests.push(request);
    return handler(request);
  }
}
