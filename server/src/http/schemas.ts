import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import manifest from '../../package.json' with { type: 'json' };

function omitEmptyParameters(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Documents `body` as a multipart form. In the route's own schema it would be validated as parsed JSON. */
export function createMultipartTransform(body: z.ZodType): typeof jsonSchemaTransform {
  return (route) =>
    jsonSchemaTransform({ ...route, schema: { ...route.schema, consumes: ['multipart/form-data'], body } });
}

/** Makes routes validate, serialize and document themselves with their zod schemas. */
export async function registerSchemas(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const values = httpPart === 'querystring' ? omitEmptyParameters(input) : input;
    const result = schema.safeParse(values, { reportInput: true });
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
