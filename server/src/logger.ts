import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

function serializeError(error: unknown): object {
  // The message and stack of a Drizzle error contain the bound values, so only its cause is logged.
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return { message: String(source) };
  return {
    type: source.name,
    code: 'code' in source ? source.code : undefined,
    message: source.message,
    stack: source.stack,
  };
}

/** Omits the query string, which can hold a file signature or search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, path: request.url.split('?')[0], ip: request.ip };
}

export function createLogger(destination: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError, req: serializeRequest } }, destination);
}
