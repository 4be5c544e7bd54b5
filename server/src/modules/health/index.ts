import { sql } from 'drizzle-orm';
import type { ServerModule } from '../server-module';

export const healthModule: ServerModule = {
  registerRoutes(app, context) {
    app.get('/health', { config: { access: 'public' }, schema: { security: [] } }, async (request, reply) => {
      try {
        await context.db.execute(sql`select 1`);
        return { status: 'ok' };
      } catch (error) {
        request.log.warn({ err: error }, 'health check failed');
        return reply.code(503).send({ status: 'database_unavailable' });
      }
    });
    app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
      app.swagger(),
    );
  },
};
