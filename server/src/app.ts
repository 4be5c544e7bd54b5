import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { type FastifyBaseLogger, type FastifyInstance, fastify } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import manifest from '../package.json' with { type: 'json' };
import type { AppContext } from './context';
import { registerAuthorization } from './http/authorization';
import { commonErrors } from './http/common-errors';
import { handleError } from './http/error-handler';
import { MODULES } from './modules';

const MAX_BODY_BYTES = 256 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;

export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({ loggerInstance, bodyLimit: MAX_BODY_BYTES, frameworkErrors: handleError });

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw commonErrors.create('not_found');
  });

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  // Any origin is allowed because requests authenticate with a bearer token, never a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Server-Time'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sonbit API', version: manifest.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
  });

  // Clients correct their clocks with this header, for exam countdowns and note timestamps.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('Server-Time', context.clock.now().getTime());
    done();
  });
  registerAuthorization(app, context);
  for (const module of MODULES) {
    app.register(async (scope) => module.registerRoutes?.(scope, context, MODULES));
  }
  return app;
}
