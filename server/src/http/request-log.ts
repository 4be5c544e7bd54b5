import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Logs one line per request, without the query string, which can hold a file signature or search text. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // The completion line carries everything that this one would.
  }

  override requestCompleted(
    error: Error | null | undefined,
    { method, url, ip, log }: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = {
      method,
      path: url.split('?')[0],
      ip,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) log.error({ ...entry, err: error }, 'request');
    else log.info(entry, 'request');
  }
}
