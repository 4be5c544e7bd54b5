import { type DestinationStream, type Logger, pino } from 'pino';
import { unwrapQueryError } from './database/errors';

function serializeError(error: unknown): object {
  // The message and stack of a Drizzle error contain the bound values, so only its cause is logged.
  const source = unwrapQueryError(error);
  if (!(source instanceof Error)) return { message: String(source) };
  return {
    type: source.name,
    code: 'code' in source ? source.code : undefined,
    message: source.message,
    stack: source.stack,
  };
}

export function createLogger(destination: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
