import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** Makes routes validate, serialize and document themselves with their zod schemas. */
export async function registerSchemas(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });

  // Parsing drops every field that the schema does not name, so a handler cannot leak one.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return (response) => {
      compiledSchema ??= z.compile(schema);
      return JSON.stringify(compiledSchema.parse(response));
    };
  });

  // Many HTTP clients send a JSON content type even with no body, which Fastify's parser rejects.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sonbit API', version: manifest.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
  });
}
