import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { toApiError, type ApiError } from './api-error';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  RequestBody,
  ResponseBody,
  Schemas,
  UrlParameters,
} from './types';

const DEFAULT_TIMEOUT_MS = 12_000;

type TransportOptions = Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'onUploadProgress'>;
type RequestOptions<Op> = UrlParameters<Op> & RequestBody<Op> & TransportOptions;
type OptionalWhenEmpty<Options> = object extends Options ? [options?: Options] : [options: Options];

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  pathTemplate: Path,
  ...options: OptionalWhenEmpty<RequestOptions<Operation<Method, Path>>>
) => Promise<ResponseBody<Operation<Method, Path>>>;

/** `firmId` is the firm in the path of the call that failed. */
type ErrorListener = (error: ApiError, firmId: string | undefined) => void;

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number> & { firmId?: string };
  query?: object;
  body?: unknown;
}

/** Paths, parameters and bodies are checked against the OpenAPI file. Rejects with ApiError. */
export interface ApiClient {
  get: ApiMethod<'get'>;
  post: ApiMethod<'post'>;
  patch: ApiMethod<'patch'>;
  delete: ApiMethod<'delete'>;
  /** Returns the URL and headers of a file, for an image view or a download. */
  getFileRequest: <Path extends ApiPath<'get'>>(
    pathTemplate: Path,
    parameters: UrlParameters<Operation<'get', Path>>,
  ) => { url: string; headers: Record<string, string> };
  subscribeToErrors: (listener: ErrorListener) => () => void;
}

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const errorListeners = new Set<ErrorListener>();
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function createMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
    async function sendRequest(
      pathTemplate: string,
      options: UntypedOptions = {},
    ): Promise<unknown> {
      try {
        const response = await httpClient.request({
          method,
          ...toAxiosConfig(pathTemplate, options),
        });
        return response.data;
      } catch (error) {
        if (!isAxiosError<Schemas['ErrorResponse']>(error)) throw error;
        const apiError = toApiError(error);
        errorListeners.forEach((listener) => listener(apiError, options.path?.firmId));
        throw apiError;
      }
    }
    return sendRequest as ApiMethod<Method>;
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    getFileRequest: (pathTemplate, parameters) => ({
      url: httpClient.getUri(toAxiosConfig(pathTemplate, parameters)),
      headers,
    }),
    subscribeToErrors: (listener) => {
      errorListeners.add(listener);
      return () => errorListeners.delete(listener);
    },
  };
}

function toAxiosConfig(
  pathTemplate: string,
  { path, query, body, ...transportOptions }: UntypedOptions,
): AxiosRequestConfig {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(path?.[name])),
  );
  return { url, params: query, data: body, ...transportOptions };
}
