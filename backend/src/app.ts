// Puts the modules together as one HTTP server.
import compress from '@fastify/compress';
import { MINUTE_MS } from '@guide/core/time';
import fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { consoleRoutes } from './console';
import type { Context } from './context';
import { notFound } from './errors';
import { replyWithError, valibotValidator, type Api, type Routes, type ValibotTypes } from './http';
import { publishOpenApi } from './http/openApi';
import { accountRoutes, signInRoutes } from './modules/accounts';
import { backupRoutes } from './modules/backup';
import { contentRoutes } from './modules/content';
import { friendRoutes } from './modules/friends';
import { appLinkRoutes, browserAppRoutes } from './modules/links';
import { packRoutes } from './modules/packs';
import { pictureRoutes } from './modules/pictures';
import { weatherRoutes } from './modules/weather';

const MODULES: Routes[] = [
  contentRoutes,
  pictureRoutes,
  packRoutes,
  weatherRoutes,
  signInRoutes,
  accountRoutes,
  backupRoutes,
  friendRoutes,
  consoleRoutes,
  appLinkRoutes,
  browserAppRoutes,
];

/** Starting a compressor costs more than the rest of a small request, such as a poll for friends' positions. */
const COMPRESS_FROM_BYTES = 8000;

/** HTTP clients often label a POST or DELETE that has no body as JSON, or as a form. */
function allowEmptyBodies(app: Api) {
  app.addHook('onRequest', ({ headers }, _, done) => {
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody && headers['content-type']) delete headers['content-type'];
    done();
  });
}

export async function buildApp(context: Context): Promise<Api> {
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // A log of requests would be a record of who looked at which park, and when.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: logger => logger,
    trustProxy: context.config.trustedProxies ?? false,
    // Long enough for a large upload on a weak signal.
    requestTimeout: 15 * MINUTE_MS,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: replyWithError,
  }).withTypeProvider<ValibotTypes>();
  app.setValidatorCompiler(valibotValidator);
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  allowEmptyBodies(app);
  await app.register(compress, {
    globalDecompression: false,
    threshold: COMPRESS_FROM_BYTES,
    // On coordinates the default level takes twice as long to save 5% more.
    zlibOptions: { level: 4 },
    encodings: ['br', 'gzip'],
    customTypes: /^text\/|json/,
  });
  await publishOpenApi(app);
  for (const routes of MODULES) app.register(async scope => routes(scope.withTypeProvider<ValibotTypes>(), context));
  await app.ready();
  return app;
}
