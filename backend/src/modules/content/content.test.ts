import { CONTENT_KINDS } from '@guide/core/model';
import fc from 'fast-check';
import { advisoryDraft, parkDraft, trailDraft } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import { editContent, listContent, listEntries } from '.';

const NOW = Date.parse('2027-07-04T12:00:00Z');
let server;
beforeEach(async () => (server = await startTestServer({ now: NOW })));
afterEach(() => server.close());

const edit = (work, options?) => editContent(server.context, work, options);
const sync = async (since = '') => (await server.app.inject({ url: '/sync', query: { since } })).json();
const photo = (id, order) => ({ id, parkId: 'a', url: '/pictures/0', width: 4, height: 3, order });
const seed = () =>
  edit(async content => {
    await content.put('parks', [parkDraft('a'), parkDraft('b')]);
    await content.put('photos', [photo('first', 1), photo('cover', 0)]);
    return content.put('trails', [trailDraft('t', 'a'), trailDraft('road', 'a', { kind: 'road' })]);
  });

test('a park lists its photos in order and its trails without roads', async () => {
  await seed();
  const [park] = (await sync()).parks.filter(({ id }) => id === 'a');
  expect(park).toMatchObject({ photoIds: ['cover', 'first'], trailIds: ['t'], mapPackId: null });
  await edit(content => content.put('trails', [trailDraft('t', 'b')]));
  expect((await listContent(server.context.db, 'parks')).map(({ trailIds }) => trailIds)).toEqual([[], ['t']]);
});

test('writing the same records again changes nothing', async () => {
  await seed();
  const { updatedAt } = await sync();
  expect(await seed()).toEqual({ added: [], changed: [], unchanged: ['t', 'road'] });
  expect(await sync(updatedAt)).toMatchObject({ parks: [], trails: [], deleted: [], updatedAt, more: false });
});

test('a refused edit and a dry run keep nothing', async () => {
  const refused = edit(async content => {
    await content.put('parks', [parkDraft('a')]);
    await content.put('trails', [trailDraft('t', 'nowhere')]);
  });
  await expect(refused).rejects.toThrow('trails "t": there is no park "nowhere"');
  await expect(edit(content => content.put('parks', [parkDraft('a', { lat: 91 })]))).rejects.toThrow(
    'lat must be at most 90',
  );
  expect(await edit(content => content.put('parks', [parkDraft('a')]), { dryRun: true })).toMatchObject({
    added: ['a'],
  });
  expect(await listEntries(server.context.db, 'parks')).toEqual([]);
});

test('unpublishing a park deletes all of it from phones, and publishing brings it back', async () => {
  await seed();
  const before = await sync();
  await edit(content => content.setPublished('parks', ['a'], false));
  const hidden = await sync(before.updatedAt);
  expect(hidden.deleted.map(({ id }) => id).sort()).toEqual(['a', 'cover', 'first', 'road', 't']);
  await edit(content => content.setPublished('parks', ['a'], true));
  expect((await sync(hidden.updatedAt)).trails).toHaveLength(2);
});

test('a large edit arrives in pages, each record once', async () => {
  const trails = Array.from({ length: 4500 }, (_, index) => trailDraft(`t${index}`, 'a'));
  await edit(async content => [await content.put('parks', [parkDraft('a')]), await content.put('trails', trails)]);
  const pages = [await sync()];
  while (pages.at(-1).more) pages.push(await sync(pages.at(-1).updatedAt));
  expect(pages).toHaveLength(3);
  expect(pages.flatMap(page => page.trails.map(({ id }) => id))).toEqual(trails.map(({ id }) => id));
});

test('a phone that follows the cursor matches the server, whatever the edits and the clock do', async () => {
  const phone = new Map();
  let since = '';
  const park = fc.constantFrom('a', 'b');
  const target = fc.oneof(
    fc.tuple(fc.constant('parks'), park),
    fc.tuple(fc.constant('trails'), fc.constantFrom('t', 'u')),
  );
  const step = fc.oneof(
    park.map(id => content => content.put('parks', [parkDraft(id)])),
    fc.tuple(fc.constantFrom('t', 'u'), park, fc.nat(2)).map(
      ([id, parkId, lengthM]) =>
        content =>
          content.put('trails', [trailDraft(id, parkId, { lengthM })]),
    ),
    target.map(
      ([kind, id]) =>
        content =>
          content.remove(kind, [id]),
    ),
    fc.tuple(target, fc.boolean()).map(
      ([[kind, id], on]) =>
        content =>
          content.setPublished(kind, [id], on),
    ),
  );
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 4 }),
    fc.integer({ min: -9, max: 9 }),
    async (steps, jump) => {
      server.advanceClock(jump * 1000);
      await edit(async content => {
        for (const run of steps) await run(content);
      }).catch(error => expect(error.message).toMatch('there is no park'));
      const page = await sync(since);
      since = page.updatedAt;
      for (const { id } of page.deleted) phone.delete(id);
      for (const record of CONTENT_KINDS.flatMap(kind => page[kind])) phone.set(record.id, record);
      const [parks, trails] = [
        await listContent(server.context.db, 'parks'),
        await listContent(server.context.db, 'trails'),
      ];
      expect(phone).toEqual(new Map([...parks, ...trails].map(record => [record.id, record])));
      expect(parks.flatMap(({ trailIds }) => trailIds).sort()).toEqual(trails.map(({ id }) => id));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('/advisories answers 304 until one changes or ends', async () => {
  const endsAt = new Date(NOW + 1000).toISOString();
  await edit(content => content.put('advisories', [advisoryDraft('ends', { endsAt }), advisoryDraft('stays')]));
  const first = await server.app.inject('/advisories');
  const again = () => server.app.inject({ url: '/advisories', headers: { 'if-none-match': first.headers.etag } });
  expect(first.json().advisories).toHaveLength(2);
  expect((await again()).statusCode).toBe(304);
  server.advanceClock(1000);
  expect((await again()).json().advisories).toMatchObject([{ id: 'stays' }]);
});

test('a bad cursor names its field', async () => {
  expect(await sync('yesterday')).toMatchObject({ error: { code: 'invalid', field: 'since' } });
});

test('a cursor of 0 means the start, as a blank one does', async () => {
  const first = await sync();
  expect(first.epoch).toEqual(expect.any(String));
  expect(await sync('0')).toEqual(first);
});

test('the park list holds each park with its cover alone, and follows edits', async () => {
  const list = async () => (await server.app.inject({ url: '/parks' })).json();
  expect((await list()).parks).toEqual([]);
  await seed();
  expect(await list()).toMatchObject({
    parks: [{ id: 'a', photoIds: ['cover'], trailIds: [] }, { id: 'b' }],
    photos: [{ id: 'cover' }],
  });
  await edit(content => content.setPublished('parks', ['a'], false));
  expect(await list()).toMatchObject({ parks: [{ id: 'b' }], photos: [] });
});
