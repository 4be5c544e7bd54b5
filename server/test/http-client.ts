import { buildPath, type Endpoint, type UntypedInput } from '@sonbit/contract/endpoint';

/** Sends a request over a real connection, for tests of a separate server process. */
export function sendHttpRequest(
  baseUrl: string,
  token: string | undefined,
  endpoint: Endpoint,
  { params, body }: UntypedInput = {},
): Promise<Response> {
  return fetch(baseUrl + buildPath(endpoint, params), {
    method: endpoint.method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
}
