import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type UntypedInput,
} from '@sonbit/contract/endpoint';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

type Headers = Record<string, string>;

/** Calls the real routes in process. */
export interface ApiClient {
  headers: Headers;
  /** Returns the response, whatever its status. */
  send(endpoint: Endpoint, input?: UntypedInput, headers?: Headers): Promise<LightMyRequestResponse>;
  /** Returns the response body, and throws on an error status. */
  call<E extends Endpoint>(
    endpoint: E,
    input?: Partial<EndpointInput<E>>,
    headers?: Headers,
  ): Promise<EndpointResponse<E>>;
}

export function createApiClient(app: FastifyInstance, token?: string): ApiClient {
  const defaultHeaders: Headers = token ? { authorization: `Bearer ${token}` } : {};

  const send: ApiClient['send'] = (endpoint, { params, query = {}, body } = {}, headers = {}) => {
    const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
    return app.inject({
      method: endpoint.method,
      url: buildPath(endpoint, params),
      query: Object.fromEntries(queryEntries.map(([name, value]) => [name, String(value)])),
      headers: { ...defaultHeaders, ...headers },
      payload: body,
    });
  };

  return {
    headers: defaultHeaders,
    send,
    async call(endpoint, input, headers) {
      const response = await send(endpoint, input as UntypedInput, headers);
      if (response.statusCode >= 400) {
        throw new Error(
          `${endpoint.method} ${endpoint.path} returned ${response.statusCode}: ${response.body}`,
        );
      }
      return response.body ? JSON.parse(response.body) : undefined;
    },
  };
}

/** Returns `"<status> <code>"` of an error response, or just the status of a successful one. */
export function getOutcome(response: LightMyRequestResponse): string {
  return response.statusCode < 400
    ? String(response.statusCode)
    : `${response.statusCode} ${response.json().code}`;
}
