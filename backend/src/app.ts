// Puts the modules together as one HTTP server.
import compress from '@fastify/compress';
import fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { consoleRoutes } from './console';
import type { Context } from './context';
import { notFound } from './errors';
import { replyWithError, valibotValidator, type Api, type Routes, type ValibotTypes } from './http';
import { contentRoutes } from './modules/content';
import { browserAppRoutes } from './modules/links';
import { packRoutes } from './modules/packs';
import { pictureRoutes } from './modules/pictures';

const MODULES: Routes[] = [contentRoutes, pictureRoutes, packRoutes, consoleRoutes, browserAppRoutes];

export async function buildApp(context: Context): Promise<Api> {
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.trustedProxies ?? false,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: replyWithError,
  }).withTypeProvider<ValibotTypes>();
  app.setValidatorCompiler(valibotValidator);
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  await app.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'], customTypes: /^text\/|json/ });
  for (const routes of MODULES) app.register(async scope => routes(scope.withTypeProvider<ValibotTypes>(), context));
  await app.ready();
  return app;
}
