// Publishes the routes that have a summary as OpenAPI, made from the schemas that check their requests.
import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import type { Api } from './api';

const ErrorSchema = v.object({
  error: v.object({ code: v.string(), message: v.string(), field: v.optional(v.string()) }),
});

/** Checks that JSON Schema cannot express, such as "a real date", are left out. */
const convert = (schema: unknown) =>
  toJsonSchema(schema as v.GenericSchema, { target: 'openapi-3.0', errorMode: 'ignore', typeMode: 'input' });

const convertAll = (schemas: object) =>
  Object.fromEntries(Object.entries(schemas).flatMap(([name, schema]) => (schema ? [[name, convert(schema)]] : [])));

export async function publishOpenApi(app: Api) {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      info: { title: 'State Park Guide', version: '1' },
      components: { securitySchemes: { visitor: bearer, station: bearer } },
    },
    transform({ schema, url }) {
      if (!schema?.summary) return { url, schema: { hide: true } };
      const { params, querystring, body, response = { 200: v.unknown() } } = schema;
      const replies = convertAll({ ...(response as object), default: ErrorSchema });
      return { url, schema: { ...schema, ...convertAll({ params, querystring, body }), response: replies } };
    },
  });
  app.get('/openapi.json', async () => app.swagger());
}
