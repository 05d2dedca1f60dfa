// The console's addresses. All but signing in, setting up and the assets need an editor's session.
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { Api, Routes } from '../http';
import type { Editor } from './access/editors';
import { endSession, signedInEditor } from './access/sessions';
import { addSignInPages } from './access/signInPages';
import { ENTITIES } from './entities';
import { closures } from './entities/notices';
import { sendBuildPage } from './entities/packs';
import { addGuards } from './guards';
import { addImportPages } from './imports/importPages';
import { addAssets } from './pages/assets';
import { sendOutlines, sendParkLayers } from './pages/mapData';
import { sendChangeLog, sendOverview } from './pages/overview';
import { saveSettings, sendSettings } from './pages/settings';
import { addActionPages, endAdvisory } from './records/actionPages';
import { addFormPages } from './records/formPages';
import { sendList } from './records/listView';
import { consoleUrl } from './views/html';
import { startVisit, type Pages, type Visit } from './visit';

function editorsPages(api: Api, context: Context): Pages {
  const editors = new WeakMap<FastifyRequest, Editor>();

  // Before the body is read, so that a stranger cannot upload anything.
  async function onRequest(request: FastifyRequest, reply: FastifyReply) {
    const editor = await signedInEditor(context, request);
    if (editor) return void editors.set(request, editor);
    const next = request.method === 'GET' && request.url !== '/console' ? request.url : null;
    const unsaved = request.method === 'POST' && request.url !== '/console/sign-out' ? 1 : null;
    return reply.redirect(consoleUrl('/sign-in', { next, unsaved }), 303);
  }

  const add = (
    method: 'GET' | 'POST',
    path: string,
    handler: (visit: Visit) => Promise<unknown>,
    uploadBytes?: number,
  ) =>
    void api.route({
      method,
      url: `/console${path}`,
      config: { uploadBytes },
      onRequest,
      handler: async (request, reply) =>
        handler(await startVisit(context, request, reply, editors.get(request) as Editor)),
    });
  return { get: (...route) => add('GET', ...route), post: (...route) => add('POST', ...route) };
}

export const consoleRoutes: Routes = async (api, context) => {
  await addGuards(api, context);
  addAssets(api);
  addSignInPages(api, context);

  const pages = editorsPages(api, context);
  pages.get('', sendOverview);
  pages.get('/', sendOverview);
  pages.get('/log', sendChangeLog);
  pages.get('/settings', visit => sendSettings(visit));
  pages.post('/settings', saveSettings);
  pages.get('/map/layers', sendParkLayers);
  pages.get('/map/outlines', sendOutlines);
  pages.post('/sign-out', async ({ request, reply }) => {
    await endSession(context, request, reply);
    return reply.redirect('/console/sign-in', 303);
  });

  for (const entity of ENTITIES) {
    pages.get(`/${entity.section}`, visit => sendList(visit, entity));
    addFormPages(pages, entity, `/${entity.section}/new`);
    addFormPages(pages, entity, `/${entity.section}/:id/edit`);
    addActionPages(pages, entity);
  }
  addFormPages(pages, closures, '/closures/new');
  pages.post('/advisories/:id/end', endAdvisory);
  pages.get('/packs/:id/build', sendBuildPage);
  addImportPages(pages);
  pages.get('/*', () => Promise.reject(notFound('page')));
};
