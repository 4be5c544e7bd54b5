import { setTimeout as delay } from 'node:timers/promises';
import { healthApi } from '@sonbit/contract/health';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';

const HEALTH_TIMEOUT_MS = 3000;

async function rejectAfterTimeout(): Promise<never> {
  await delay(HEALTH_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The database did not answer within ${HEALTH_TIMEOUT_MS} ms`);
}

export function registerHealthRoutes(app: FastifyInstance, context: AppContext): void {
  const { path, access, summary } = healthApi.getHealth;
  app.get(path, { config: { access }, schema: { summary, security: [] } }, async (request, reply) => {
    try {
      await Promise.race([context.db.execute(sql`select 1`), rejectAfterTimeout()]);
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'health check failed');
      return reply.code(503).send({ status: 'database_unavailable' });
    }
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
