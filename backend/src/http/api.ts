// Fastify with valibot schemas: they check each request and give its handler its types.
import type {} from '@fastify/swagger';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchema,
  FastifySchemaCompiler,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';
import type { Context } from '../context';
import { parseInput } from '../errors';

export interface ValibotTypes extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: unknown;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypes
>;

/** A module's routes. Each runs in a scope of its own, so the plugins and hooks that it adds stay there. */
export type Routes = (api: Api, context: Context) => void | Promise<void>;

export const valibotValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema }) =>
  input => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  };

export const JSON_TYPE = 'application/json; charset=utf-8';

/** For addresses whose bytes never change. */
export const CACHE_FOREVER = 'public, max-age=31536000, immutable';

/** A route's options: its summary, the schemas of its request, and that of its reply if it has one. */
export const described = <Request extends FastifySchema>(
  summary: string,
  request: Request,
  reply?: v.GenericSchema,
) => ({
  schema: { summary, ...request, response: (reply ? { 200: reply } : { 204: v.null() }) as unknown },
});
