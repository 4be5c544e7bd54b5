import { errorResponseSchema, noContentSchema } from '@sonbit/contract/common';
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type UntypedInput,
} from '@sonbit/contract/endpoint';
import {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  isAxiosError,
} from 'axios';
import { parseResponse } from './parse-response';
import { RequestError } from './request-error';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Aborts every request of this client, current and future. */
  signal?: AbortSignal;
  getHeaders(): Record<string, string>;
  isOnline(): boolean;
  onServerTime(serverTimeMs: number): void;
  onUnauthorized?(): void;
  onForbidden?(): void;
  /** Observes every failed call. */
  onFailure?(error: unknown): void;
}

/** Bound to one token for its lifetime, so a late response cannot affect another account. */
export interface ApiClient {
  baseUrl: string;
  authHeaders: Record<string, string>;
  call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    overrides?: AxiosRequestConfig,
  ): Promise<EndpointResponse<E>>;
}

function toResponseError({ status, data }: AxiosResponse): RequestError {
  const body = errorResponseSchema.safeParse(data);
  return body.success
    ? new RequestError('rejected', { status, ...body.data })
    : new RequestError('proxy_error');
}

/** A DELETE that is retried after a lost response finds no row, which is the outcome that it asked for. */
function isAlreadyDeleted(endpoint: Endpoint, { status, data }: AxiosResponse): boolean {
  const isDeletion = endpoint.method === 'DELETE' && endpoint.response === noContentSchema;
  return isDeletion && status === 404 && errorResponseSchema.safeParse(data).success;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, signal } = options;
  const authHeaders: ApiClient['authHeaders'] = token ? { Authorization: `Bearer ${token}` } : {};
  const httpConfig = {
    baseURL: baseUrl,
    headers: authHeaders,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  };
  // Created by the first request, so that the first screen does not wait for axios to load.
  let http: AxiosInstance | undefined;

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    if (!options.isOnline()) throw new RequestError('offline');
    http ??= createAxios(httpConfig);
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    try {
      return await http.request({ ...config, headers: { ...options.getHeaders(), ...config.headers } });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // Android reports an expired timeout as a plain network error.
      const hasTimedOut = error.code === AxiosError.ETIMEDOUT || Date.now() >= deadlineMs;
      throw new RequestError(hasTimedOut ? 'timeout' : 'network');
    }
  }

  async function callEndpoint(
    endpoint: Endpoint,
    { params, query, body }: UntypedInput,
    overrides?: AxiosRequestConfig,
  ): Promise<unknown> {
    const response = await sendRequest({
      method: endpoint.method,
      url: buildPath(endpoint, params),
      params: query,
      data: body,
      ...overrides,
    });

    const serverTimeMs = Number(response.headers['server-time']);
    if (serverTimeMs) options.onServerTime(serverTimeMs);
    if (response.status === 401) options.onUnauthorized?.();
    if (response.status === 403) options.onForbidden?.();
    if (isAlreadyDeleted(endpoint, response)) return undefined;
    if (response.status >= 400) throw toResponseError(response);

    const result = parseResponse(endpoint.response, response.status === 204 ? undefined : response.data);
    if (!result.success) throw new RequestError('invalid_response');
    return result.data;
  }

  return {
    baseUrl,
    authHeaders,
    async call(endpoint, input, overrides) {
      try {
        return (await callEndpoint(endpoint, input as UntypedInput, overrides)) as EndpointResponse<
          typeof endpoint
        >;
      } catch (error) {
        options.onFailure?.(error);
        throw error;
      }
    },
  };
}
