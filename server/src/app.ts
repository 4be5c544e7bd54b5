import { type FastifyBaseLogger, type FastifyInstance, fastify } from 'fastify';
import { registerAdminRoutes } from './admin/http/routes';
import type { AppContext } from './context';
import { registerAppVersionCheck } from './http/app-version';
import { registerAuthorization } from './http/authorization';
import { commonErrors } from './http/common-errors';
import { handleError } from './http/error-handler';
import { RequestLogController } from './http/request-log';
import { registerResponseHeaders } from './http/response-headers';
import { registerSchemas } from './http/schemas';
import { MODULES } from './modules';

const MAX_BODY_BYTES = 256 * 1024;
// Long enough for a 10 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 300_000;

export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const trustedProxies = context.settings.TRUST_PROXY;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw commonErrors.create('not_found');
  });
  await registerResponseHeaders(app, context.clock);
  await registerSchemas(app);
  registerAppVersionCheck(app, context.settings.MIN_APP_VERSION);
  registerAuthorization(app, context);
  for (const module of MODULES) {
    app.register(async (scope) => module.registerRoutes?.(scope, context, MODULES));
  }
  app.register((scope) => registerAdminRoutes(scope, context));
  return app;
}
