import type * as z from 'zod';
import type { Feature } from './access';

/**
 * - `public`: no token.
 * - `session`: any valid token, even while a password change is required.
 * - `account`: any account type; the handler decides what the account may read.
 * - `administration`: an operator that was imported with `canAdminister: true`.
 * - a feature name: the account type and flag gates of that feature.
 */
export type EndpointAccess = 'public' | 'session' | 'account' | 'administration' | Feature;

/** One API operation. The server registers its route from this, and the app builds its request from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: EndpointAccess;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** The success status. Defaults to 200, or to 204 for `noContentSchema`. */
  status?: 201;
}

type RequestPart = 'params' | 'query' | 'body';

/** `query`, if none of its fields is required. */
type OptionalPart<E extends Endpoint> = Record<never, never> extends z.input<E['query']> ? 'query' : never;

/** What a client passes: exactly the request parts that the endpoint declares. */
export type EndpointInput<E extends Endpoint> = {
  [Part in Exclude<RequestPart, OptionalPart<E>> & keyof E]: z.input<E[Part]>;
} & { [Part in OptionalPart<E> & keyof E]?: z.input<E[Part]> };

/** What a handler receives after validation. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function buildPath(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

/** `EndpointInput` with its types erased, for code that transports any endpoint. */
export interface UntypedInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
}
