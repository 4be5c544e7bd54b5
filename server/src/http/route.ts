import type { Account } from '@sonbit/contract/auth';
import { errorResponseSchema, noContentSchema } from '@sonbit/contract/common';
import type { Endpoint, EndpointRequest, EndpointResponse } from '@sonbit/contract/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';

type HandlerInput<E extends Endpoint> = EndpointRequest<E> & {
  request: FastifyRequest;
} & (E['access'] extends 'public' ? unknown : { account: Account; sessionId: string });

/** Registers `endpoint` with its access rule, request validation and response schema. */
export function addRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (input: HandlerInput<E>) => Promise<EndpointResponse<E>>,
): void {
  const status = endpoint.status ?? (endpoint.response === noContentSchema ? 204 : 200);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { access: endpoint.access },
    schema: {
      summary: endpoint.summary,
      ...(endpoint.access === 'public' && { security: [] }),
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { [status]: endpoint.response, '4xx': errorResponseSchema },
    },
    async handler(request, reply) {
      const { params, query, body, session } = request;
      const input = { params, query, body, request, account: session?.account, sessionId: session?.id };
      // Fastify has validated each part against the endpoint's schemas, which its types do not record.
      const response = await handleRequest(input as unknown as HandlerInput<E>);
      // Without no-store, the phone's HTTP cache would keep account data after sign-out.
      return reply.code(status).header('Cache-Control', 'no-store').send(response);
    },
  });
}
