import type { Account } from '@sonbit/contract/auth';
import { errorResponseSchema, noContentSchema } from '@sonbit/contract/common';
import type { Endpoint, EndpointRequest, EndpointResponse } from '@sonbit/contract/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { createMultipartTransform } from './schemas';

type HandlerInput<E extends Endpoint> = EndpointRequest<E> & {
  request: FastifyRequest;
} & (E['access'] extends 'public' ? unknown : { account: Account; sessionId: string });

interface RawRouteOptions {
  /** Describes a multipart body in the OpenAPI document. The handler reads and validates it. */
  multipartSchema?: z.ZodType;
  /** The body of a 4xx response, if it can have more than the usual fields. */
  refusalSchema?: z.ZodType;
}

function getSuccessStatus({ status, response }: Endpoint): number {
  return status ?? (response === noContentSchema ? 204 : 200);
}

/** Like `addRoute`, for a handler that sends its own reply. */
export function addRawRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (input: HandlerInput<E>, reply: FastifyReply) => Promise<FastifyReply>,
  { multipartSchema, refusalSchema = errorResponseSchema }: RawRouteOptions = {},
): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: {
      access: endpoint.access,
      ...(multipartSchema && { swaggerTransform: createMultipartTransform(multipartSchema) }),
    },
    schema: {
      summary: endpoint.summary,
      ...(endpoint.access === 'public' && { security: [] }),
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { [getSuccessStatus(endpoint)]: endpoint.response, '4xx': refusalSchema },
    },
    handler(request, reply) {
      const { params, query, body, session } = request;
      const input = { params, query, body, request, account: session?.account, sessionId: session?.id };
      // Without no-store, the phone's HTTP cache would keep account data after sign-out.
      reply.header('Cache-Control', 'no-store');
      // Fastify has validated each part against the endpoint's schemas, which its types do not record.
      return handleRequest(input as unknown as HandlerInput<E>, reply);
    },
  });
}

/** Registers `endpoint` with its access rule, request validation and response schema. */
export function addRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (input: HandlerInput<E>) => Promise<EndpointResponse<E>>,
): void {
  addRawRoute(app, endpoint, async (input, reply) => {
    const response = await handleRequest(input);
    return reply.code(getSuccessStatus(endpoint)).send(response);
  });
}
