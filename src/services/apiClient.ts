import {
  create,
  isAxiosError,
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { ApiError, DEACTIVATED_ERROR_CODE, NETWORK_ERROR_CODE } from './apiError';
import type { Schemas } from '../types/api';
import type { paths } from '../types/api.generated';

const API_PREFIX = '/api/v1';
const REQUEST_TIMEOUT_MS = 30_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Routes = {
  [Path in keyof paths as Path extends `${typeof API_PREFIX}${infer Suffix}` ? Suffix : never]: paths[Path];
};
type PathWith<Verb extends Method> = {
  [Path in keyof Routes]: Routes[Path][Verb] extends undefined ? never : Path;
}[keyof Routes];
type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestOptions<Operation> = Pick<AxiosRequestConfig, 'signal' | 'timeout'> & {
  path?: Operation extends { parameters: { path?: infer Parameters } } ? Parameters : never;
  query?: Operation extends { parameters: { query?: infer Parameters } } ? Parameters : never;
  body?: Operation extends { requestBody: JsonContent<infer Body> } ? Body : never;
};
type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

export type ApiClient = {
  /** Sends a JSON request, typed by the OpenAPI document. Rejects with an ApiError. */
  sendRequest<Verb extends Method, Path extends PathWith<Verb>>(
    method: Verb,
    path: Path,
    options?: RequestOptions<Routes[Path][Verb]>,
  ): Promise<ResponseBody<Routes[Path][Verb]>>;
  /** The authenticated axios instance, for multipart and binary requests. */
  http: AxiosInstance;
  baseUrl: string;
  getToken(): string | null;
};

type ApiClientOptions = {
  serverUrl: string;
  getToken?: () => string | null;
  onUnauthorized?: () => void;
  onDeactivated?: () => void;
  adapter?: AxiosAdapter;
};

export function createApiClient({
  serverUrl,
  getToken = () => null,
  onUnauthorized,
  onDeactivated,
  adapter,
}: ApiClientOptions): ApiClient {
  const baseUrl = serverUrl + API_PREFIX;
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
    paramsSerializer: { indexes: null },
  });

  http.interceptors.request.use((config) => {
    const token = getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  http.interceptors.response.use(rejectHtmlResponse, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (apiError.body.code === 'unauthorized' && usedCurrentToken) onUnauthorized?.();
    if (apiError.body.code === DEACTIVATED_ERROR_CODE && usedCurrentToken) onDeactivated?.();
    throw apiError;
  });

  return {
    http,
    baseUrl,
    getToken,
    async sendRequest(method, template, { path, query, body, ...config } = {}) {
      const url = expandPathTemplate(template, path as Record<string, string>);
      const response = await http.request({ method, url, params: query, data: body, ...config });
      // A Wi-Fi sign-in page also answers 200. axios leaves a body that is not JSON as a string.
      if (response.status === 200 && typeof response.data === 'string') {
        throw new ApiError({ code: NETWORK_ERROR_CODE, message: `The response of ${url} is not JSON` }, null);
      }
      return response.data;
    },
  };
}

/** The API never answers with HTML, so such a response is a Wi-Fi sign-in page and not the requested file. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (!String(response.headers['content-type']).startsWith('text/html')) return response;
  throw new ApiError(
    { code: NETWORK_ERROR_CODE, message: `The response of ${response.config.url} is HTML` },
    null,
  );
}

function expandPathTemplate(template: string, parameters: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(parameters[name])));
}

function convertAxiosError({ response, message }: AxiosError): ApiError {
  if (!response) return new ApiError({ code: NETWORK_ERROR_CODE, message }, null);
  const body = readErrorResponse(response)?.error;
  return new ApiError(body?.code ? body : { code: 'server_error', message }, response.status);
}

function readErrorResponse({
  config,
  headers,
  data,
}: AxiosResponse): Partial<Schemas['ErrorResponse']> | null {
  const isUndecodedJson =
    config.responseType === 'arraybuffer' && headers['content-type'] === 'application/json';
  return isUndecodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}
