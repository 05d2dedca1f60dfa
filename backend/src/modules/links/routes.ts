// Serves the browser build, which is also what a shared link opens.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { IdSchema } from '@guide/core/model';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { GuideError, notFound } from '../../errors';
import { CACHE_FOREVER, sendIfChanged, type Routes } from '../../http';
import { securityHeadersFor } from './pagePolicy';
import { LINK_KINDS, previewOf, withPreview } from './previews';

const FILE_HEADERS = securityHeadersFor();

export const browserAppRoutes: Routes = async (api, { config, db }) => {
  const readPage = (name: string) => readFile(join(config.webDir, name), 'utf8').catch(() => null);

  async function appPage() {
    const page = await readPage('index.html');
    if (page === null) throw new GuideError(404, 'not_built', 'The browser app is not built. Run `npm run build`');
    return page;
  }

  /** The policy comes from the page as it was built, never from what was added to it. */
  function sendPage(request: FastifyRequest, reply: FastifyReply, built: string, page = built) {
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').headers(securityHeadersFor(built));
    return sendIfChanged(request, reply, page);
  }

  for (const path of ['/', '/app', '/app/*']) {
    api.get(path, async (request, reply) => sendPage(request, reply, await appPage()));
  }

  for (const kind of LINK_KINDS) {
    api.get<{ Params: { id: string } }>(`/${kind}/:id`, async (request, reply) => {
      const { id } = request.params;
      const language = request.headers['accept-language']?.startsWith('es') ? 'es' : 'en';
      const built = await appPage();
      const preview = v.is(IdSchema, id) ? await previewOf(db, kind, id, language) : null;
      const origin = config.publicUrl ?? `${request.protocol}://${request.host}`;
      reply.header('vary', 'accept-language');
      return sendPage(request, reply, built, preview ? withPreview(built, preview, origin, `/${kind}/${id}`) : built);
    });
  }

  await api.register(fastifyStatic, { root: config.webDir, serve: false, cacheControl: false, suppressWarning: true });

  api.get<{ Params: { '*': string } }>('/*', async (request, reply) => {
    const name = request.params['*'];
    if (!/^(\w[\w.-]*\/)*\w[\w.-]*$/.test(name)) throw notFound('address');
    const page = name.endsWith('.html') ? await readPage(name) : null;
    if (page !== null) return sendPage(request, reply, page);
    // The bundler names what is in assets/ by its content.
    const caching = name.startsWith('assets/') ? CACHE_FOREVER : 'no-cache';
    return reply.headers(FILE_HEADERS).header('cache-control', caching).sendFile(name);
  });
};
