import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parkDraft, plainImage, trailDraft } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import { callerOn, newVisitor, photoForm, positionIn, trackBody, waypointBody } from '../../../test/visitors';
import { editContent } from '../content';
import { storePicture } from '../pictures';
import { restoreBackup, takeBackup } from '.';

/** Under `npm run test:cluster`, a server with these settings stays on SQLite and disk while the other moves up. */
const ONE_MACHINE = {
  DATABASE_URL: '',
  S3_ENDPOINT: '',
  S3_BUCKET: '',
  S3_ACCESS_KEY_ID: '',
  S3_SECRET_ACCESS_KEY: '',
};

let servers, jpeg;
beforeEach(async () => {
  servers = [];
  jpeg = await plainImage().jpeg().toBuffer();
});
afterEach(() => Promise.all(servers.map(server => server.close())));

async function start(env?) {
  servers.push(await startTestServer({ env }));
  return servers.at(-1);
}

async function addWaypoint(visitor, waypoint = waypointBody({ revision: 1 })) {
  await visitor.call(`PUT /waypoints/${waypoint.id}`, waypoint);
  await visitor.call(`POST /waypoints/${waypoint.id}/photo`, photoForm(jpeg));
  return waypoint;
}

async function busyServer(env?) {
  const server = await start(env);
  const picture = await storePicture(server.context, jpeg);
  await editContent(server.context, async edit => {
    await edit.put('parks', [parkDraft('a')]);
    await edit.put('photos', [{ id: 'p', parkId: 'a', ...picture }]);
    await edit.put(
      'trails',
      Array.from({ length: 1200 }, (_, index) => trailDraft(`${index % 2 ? 'T' : 't-'}${index}`, 'a')),
    );
  });
  const ana = await newVisitor(server);
  for (const track of Array.from({ length: 25 }, () => trackBody())) await ana.call(`PUT /tracks/${track.id}`, track);
  const waypoint = await addWaypoint(ana);
  const { body: group } = await ana.call('POST /groups', { name: 'Family' });
  await ana.call('POST /shares', { groupId: group.id });
  await ana.call('PUT /shares', positionIn(group.id));
  const paths = [
    '/sync',
    picture.url,
    '/account',
    '/tracks',
    '/waypoints',
    `/waypoints/${waypoint.id}/photo`,
    '/groups',
  ];
  return { server, ana, waypoint, paths, folder: join(server.dir, 'backup') };
}

const viewOf = (call, paths) =>
  Promise.all(
    paths.map(async path => (await call(`GET ${path}`)).body).map(async body => ({ ...(await body), epoch: 0 })),
  );

test.each([
  ['the same kind of server', undefined, undefined],
  ['the way up', ONE_MACHINE, undefined],
  ['the way down', undefined, ONE_MACHINE],
])('a backup restores whole, sign-ins included and live positions left out: %s', async (_, from, to) => {
  const { server, ana, paths, folder } = await busyServer(from);
  await takeBackup(server.context, folder);
  const empty = await start(to);
  await restoreBackup(empty.context, folder);
  const call = callerOn(await start(empty.settings), ana.accessToken);
  expect(await viewOf(call, paths)).toEqual(await viewOf(ana.call, paths));
  expect((await call('GET /shares')).body.shares).toEqual([]);
  await servers.pop().close();
});

test('a backup taken during writes holds one moment: each photo of that moment, and no other', async () => {
  const { server, ana, waypoint, folder } = await busyServer();
  const { files } = server.context;
  const changes = [
    () => addWaypoint(ana),
    () => ana.call(`DELETE /waypoints/${waypoint.id}`).then(() => addWaypoint(ana)),
  ];
  // The store is listed just before and just after the database is copied.
  const list = async prefix => {
    if (changes.length === 1) return changes.shift()!().then(() => files.list(prefix));
    return files.list(prefix).then(keys => changes.shift()!().then(() => keys));
  };
  await takeBackup({ ...server.context, files: { ...files, list } }, folder);
  const { context } = await start();
  await restoreBackup(context, folder);
  const photos = await context.db.selectFrom('waypoint_photos').selectAll().execute();
  expect(photos.map(({ waypoint_id }) => waypoint_id)).toEqual(expect.arrayContaining([waypoint.id]));
  expect((await context.files.list('users/')).sort()).toEqual(photos.map(({ prefix }) => `${prefix}photo.jpg`).sort());
  expect(photos).toHaveLength(2);
});

test('after a restore phones see a new epoch, stay signed in, and can offer what came later', async () => {
  const { server, ana, folder } = await busyServer();
  await takeBackup(server.context, folder);
  const filesThen = await server.context.files.list('');
  const later = await addWaypoint(ana);
  for (let times = 0; times < 3; times++) await ana.refresh();
  const before = (await ana.call('GET /waypoints')).body;

  await expect(restoreBackup(server.context, folder)).rejects.toThrow('add --replace');
  await restoreBackup(server.context, folder, { replace: true });
  expect((await server.context.files.list('')).sort()).toEqual(filesThen.sort());

  const { refreshToken } = ana;
  await ana.refresh();
  expect(ana.refreshToken).not.toBe(refreshToken);
  for (const path of ['/sync', '/waypoints']) {
    const { body } = await ana.call(`GET ${path}?since=${before.updatedAt}`);
    expect(body.deleted).toEqual([]);
    expect(body.epoch).not.toBe(before.epoch);
  }
  await addWaypoint(ana, later);
  expect((await ana.call('GET /waypoints')).body.items).toEqual(before.items);
});

test('a damaged backup is refused by name before anything changes', async () => {
  const { server, folder } = await busyServer();
  const [key] = Object.keys((await takeBackup(server.context, folder)).files);
  await expect(takeBackup(server.context, folder)).rejects.toThrow('is not empty');
  const { context } = await start();
  for (const name of ['backup.json', 'guide.db', `files/${key}`]) {
    const whole = readFileSync(join(folder, name));
    writeFileSync(join(folder, name), whole.subarray(0, 100));
    await expect(restoreBackup(context, folder)).rejects.toThrow(`${name} is missing or damaged`);
    writeFileSync(join(folder, name), whole);
  }
  expect(await context.files.list('')).toEqual([]);
});
