import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Clock } from '../context';

const PREFLIGHT_CACHE_SECONDS = 7200;

export async function registerResponseHeaders(app: FastifyInstance, clock: Clock): Promise<void> {
  // Built once here, because @fastify/helmet builds it again for every request.
  const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  // Any origin is allowed because requests authenticate with a bearer token, never a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Server-Time', 'Content-Disposition'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });

  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    // Clients correct their clocks with this header, for exam countdowns and note timestamps.
    reply.header('Server-Time', clock.now().getTime());
    // A connection kept alive after its last response would delay the shutdown.
    if (isClosing) reply.header('Connection', 'close');
    done();
  });
}
