import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ServerGateway } from '../../src/gateways/server.gateway';
import type {
  ApiBody,
  ApiPath,
  ApiPathParams,
  ApiQuery,
  ApiResponse,
  HttpMethod,
} from '../../src/services/api.types';
import { ApiError } from '../../src/services/ApiError';
import { MemorySocket } from './MemorySocket';

interface MemoryRequest<Method extends HttpMethod, Path extends ApiPath<Method>> {
  path: ApiPathParams<Method, Path>;
  query: NonNullable<ApiQuery<Method, Path>>;
  body: ApiBody<Method, Path>;
  accessToken: string | undefined;
}

type Handler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: MemoryRequest<Method, Path>,
) => ApiResponse<Method, Path> | Promise<ApiResponse<Method, Path>>;

interface MemoryRoute {
  method: HttpMethod;
  pathTemplate: string;
  pattern: RegExp;
  handler: (request: never) => unknown;
}

/**
 * The server of the component tests, with the real routes and status codes but none of the rules.
 * A route without a handler answers 404.
 */
export class MemoryServer implements ServerGateway {
  readonly url = 'http://memory.invalid';
  readonly socket = new MemorySocket();
  isReachable = true;
  private routes: MemoryRoute[] = [];
  private readonly requests: { route: MemoryRoute; request: unknown }[] = [];

  /** Sets the route's handler, which throws an `ApiError` to answer with an error status. */
  handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    handler: Handler<Method, Path>,
  ): this {
    const pattern = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    // The latest handler wins, and a literal path wins over one with parameters.
    this.routes = [{ method, pathTemplate, pattern, handler }, ...this.routes].sort(
      (left, right) => left.pathTemplate.split('{').length - right.pathTemplate.split('{').length,
    );
    return this;
  }

  listRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(method: Method, pathTemplate: Path) {
    return this.requests
      .filter(({ route }) => route.method === method && route.pathTemplate === pathTemplate)
      .map(({ request }) => request as MemoryRequest<Method, Path>);
  }

  createSocket = () => this.socket;

  httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: await this.runHandler(config) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      throw new AxiosError(message, undefined, config, undefined, {
        ...response,
        status,
        data: { code, message, fields },
      });
    }
  };

  private runHandler({
    method,
    url = '',
    params,
    data,
    headers,
  }: InternalAxiosRequestConfig<unknown>): unknown {
    const route = this.routes.find((candidate) => candidate.method === method && candidate.pattern.test(url));
    if (!route) throw new ApiError(404, 'not_found', `route ${method} ${url} has no handler`);
    const request = {
      path: route.pattern.exec(url)?.groups,
      query: (params ?? {}) as unknown,
      body: typeof data === 'string' ? (JSON.parse(data) as unknown) : data,
      accessToken: (headers.Authorization as string | undefined)?.replace('Bearer ', ''),
    };
    this.requests.push({ route, request });
    return route.handler(request as never);
  }
}
