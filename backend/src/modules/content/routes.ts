// What phones read: the content, its advisories, and whether the server is up.
import { oncePerTurn } from '../../db';
import { CursorQuery, JSON_TYPE, sendIfChanged, stampOf, type Routes } from '../../http';
import { readParkList } from './parkList';
import { listContent } from './queries';
import { readHead, readPage } from './syncPages';

/** A proxy may reuse these replies briefly. A phone or browser always asks again. */
const SHARED_BRIEFLY = 'public, max-age=0, s-maxage=30';

export const contentRoutes: Routes = (api, context) => {
  const currentHead = oncePerTurn(() => readHead(context));

  api.get(
    '/health',
    { schema: { summary: 'Answers once the server and its database are ready' } },
    async (_, reply) => {
      await currentHead();
      return reply.header('cache-control', 'no-store').send({ status: 'ok' });
    },
  );

  api.get(
    '/sync',
    { schema: { summary: 'Content changed since a cursor', querystring: CursorQuery } },
    async (request, reply) => {
      const since = stampOf(request.query);
      const head = await currentHead();
      const page = since >= head.latest ? head.unchangedPage : await readPage(context, head, since);
      return reply.type(JSON_TYPE).header('cache-control', SHARED_BRIEFLY).send(page);
    },
  );

  // The unchanged page names the point in the content's history at which the list was made.
  let parkList: { madeAt: string; json: string } | undefined;
  api.get('/parks', { schema: { summary: 'The parks and their covers, for a first launch' } }, async (_, reply) => {
    const madeAt = (await currentHead()).unchangedPage;
    if (parkList?.madeAt !== madeAt) parkList = { madeAt, json: JSON.stringify(await readParkList(context.db)) };
    return reply.type(JSON_TYPE).header('cache-control', SHARED_BRIEFLY).send(parkList.json);
  });

  api.get('/advisories', { schema: { summary: 'Advisories that have not ended' } }, async (request, reply) => {
    const all = await listContent(context.db, 'advisories');
    const advisories = all.filter(({ endsAt }) => endsAt === null || Date.parse(endsAt) > context.now());
    reply.type(JSON_TYPE).header('cache-control', SHARED_BRIEFLY);
    return sendIfChanged(request, reply, JSON.stringify({ advisories }));
  });
};
