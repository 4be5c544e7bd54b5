import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';

export function registerHealthRoutes(app: FastifyInstance, context: AppContext): void {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Check the database connection', security: [] } },
    async (request, reply) => {
      try {
        await context.db.execute(sql`select 1`);
        return { status: 'ok' };
      } catch (error) {
        request.log.warn({ err: error }, 'health check failed');
        return reply.code(503).send({ status: 'database_unavailable' });
      }
    },
  );
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
