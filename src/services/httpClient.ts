import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { ServerGateway } from '../gateways/server.gateway';
import type {
  ApiBody,
  ApiPath,
  ApiPathParams,
  ApiQuery,
  ApiResponse,
  ApiSchemas,
  HttpMethod,
} from './api.types';
import { ApiError, ConnectionError } from './ApiError';

const TIMEOUT_MS = 10_000;
/** After the last byte of a file, the server still has to process it. */
const FILE_PROCESSING_TIMEOUT_MS = 60_000;

export interface Credentials {
  getAccessToken(): string;
  /** Rejects with a 401 `ApiError` when the session has ended. */
  refreshAccessToken(): Promise<void>;
}

interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the sent share of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

interface UntypedOptions extends TransferOptions {
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

interface RequestOptions<Method extends HttpMethod, Path extends ApiPath<Method>> extends TransferOptions {
  path?: ApiPathParams<Method, Path>;
  query?: ApiQuery<Method, Path>;
  body?: ApiBody<Method, Path>;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** A client whose paths, parameters, bodies and responses are typed from the OpenAPI file. */
export function createHttpClient(server: ServerGateway, credentials?: Credentials) {
  const client = axios.create({ baseURL: server.url, adapter: server.httpAdapter });

  /** The timeout restarts on upload progress, so a large upload fails only when it stalls. */
  async function sendOnce(config: AxiosRequestConfig, options: TransferOptions): Promise<unknown> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, TIMEOUT_MS);
    if (options.signal?.aborted) abortRequest();
    options.signal?.addEventListener('abort', abortRequest);
    const headers = credentials && { Authorization: `Bearer ${credentials.getAccessToken()}` };
    try {
      const response = await client.request<unknown>({
        ...config,
        headers,
        signal: controller.signal,
        onUploadProgress: ({ progress }) => {
          clearTimeout(timer);
          const isFileSent = progress === 1 && config.data instanceof FormData;
          timer = setTimeout(abortRequest, isFileSent ? FILE_PROCESSING_TIMEOUT_MS : TIMEOUT_MS);
          options.onUploadProgress?.(progress ?? 0);
        },
      });
      return response.data;
    } catch (error) {
      throw toClientError(error);
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendRequest(
    method: HttpMethod,
    pathTemplate: string,
    options: UntypedOptions = {},
  ): Promise<unknown> {
    const pathParams = options.path as Record<string, string | number>;
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(String(pathParams[name])),
    );
    const config = { method, url, params: options.query, data: options.body };
    try {
      return await sendOnce(config, options);
    } catch (error) {
      if (!credentials || !(error instanceof ApiError) || error.status !== 401) throw error;
      await credentials.refreshAccessToken();
      return sendOnce(config, options);
    }
  }

  const bindMethod =
    <Method extends HttpMethod>(method: Method) =>
    <Path extends ApiPath<Method>>(path: Path, options?: RequestOptions<Method, Path>) =>
      sendRequest(method, path, options) as Promise<ApiResponse<Method, Path>>;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

function toClientError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiSchemas['Error']> | undefined>(error)) return error;
  if (!error.response) return new ConnectionError(error.message);
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'internal_error', data?.message ?? error.message, data?.fields);
}
