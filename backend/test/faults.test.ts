// Bad days: nothing acknowledged is lost, no stray file stays, and the server recovers by itself.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@guide/core/time';
import { sql } from 'kysely';
import sharp from 'sharp';
import { sweepFiles } from '../src/storage';
import { onCluster, restartPostgres } from './backingServices';
import { buildCommand } from './serverProcess';
import { startTestServer } from './testServer';
import { callerOn, newVisitor, photoForm, refusal, trackBody, waypointBody } from './visitors';

let command, jpeg, server, ana;
beforeAll(async () => {
  command = buildCommand();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  jpeg = await sharp({ create: { width: 500, height: 400, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
});
afterAll(() => command.remove());
beforeEach(async () => {
  server = await startTestServer();
  ana = await newVisitor(server);
});
afterEach(async () => {
  await command.stopAll();
  await server.close();
});

const testIf = condition => (condition ? test : test.skip);
const newLedger = () => ({
  saved: [] as string[],
  photos: [] as string[],
  deleting: new Set(),
  deleted: [] as string[],
});

/** Saves a waypoint and its photo, deletes every third, and notes each step that the server acknowledges. */
async function writeOnce(call, ledger) {
  const { id, ...waypoint } = waypointBody();
  const steps = [
    ['saved', () => call(`PUT /waypoints/${id}`, waypoint)],
    ['photos', () => call(`POST /waypoints/${id}/photo`, photoForm(jpeg))],
    ['deleted', () => (ledger.deleting.add(id), call(`DELETE /waypoints/${id}`))],
  ] as const;
  for (const [name, step] of steps.slice(0, ledger.saved.length % 3 === 2 ? 3 : 2)) {
    const reply = await step();
    if (reply.status >= 300) return reply;
    ledger[name].push(id);
  }
  return null;
}

async function expectNothingLost(call, { saved, photos, deleting, deleted }) {
  const failing = async (ids, path, status) => {
    const replies = await Promise.all(ids.map(id => call(`GET /waypoints/${id}${path}`)));
    return ids.filter((_, index) => replies[index].status !== status);
  };
  const kept = ids => ids.filter(id => !deleting.has(id));
  expect(kept(photos).length).toBeGreaterThan(0);
  expect(await failing(kept(saved), '', 200)).toEqual([]);
  expect(await failing(kept(photos), '/photo', 200)).toEqual([]);
  expect(await failing(deleted, '', 404)).toEqual([]);
}

async function expectNoStrayFiles() {
  const { db, files, config } = server.context;
  server.advanceClock(2 * HOUR_MS);
  await sweepFiles(server.context);
  const wanted = (await db.selectFrom('waypoint_photos').select('prefix').execute()).map(
    ({ prefix }) => `${prefix}photo.jpg`,
  );
  expect((await files.list('users/')).sort()).toEqual(wanted.sort());
  // Half-written files are hidden from the list.
  expect(readdirSync(config.dataDir, { recursive: true }).filter(name => /users.*[/\\]\./.test(String(name)))).toEqual(
    [],
  );
}

test('kill -9 during writes, 20 times', async () => {
  const ledger = newLedger();
  for (let round = 0; round < 20; round++) {
    const instance = await command.serve(server.settings);
    const call = callerOn(instance, ana.accessToken);
    await writeOnce(call, ledger);
    const writers = [1, 2, 3].map(async () => {
      for (;;) expect(await writeOnce(call, ledger)).toBeNull();
    });
    const endings = Promise.allSettled(writers);
    await sleep(10 + round * 7);
    await instance.stop('SIGKILL');
    for (const { reason } of await endings) expect(reason.message).toMatch(/^(fetch failed|terminated)$/);
  }
  await expectNothingLost(ana.call, ledger);
  await expectNoStrayFiles();
}, 180_000);

/** Sends the first half of a photo, and returns the request with what is left. */
async function beginUpload(url) {
  const waypoint = waypointBody();
  await ana.call(`PUT /waypoints/${waypoint.id}`, waypoint);
  const form = new Response(photoForm(jpeg));
  const body = Buffer.from(await form.arrayBuffer());
  const headers = {
    authorization: `Bearer ${ana.accessToken}`,
    'content-type': form.headers.get('content-type')!,
    'content-length': body.length,
  };
  const path = `/waypoints/${waypoint.id}/photo`;
  const upload = request(url + path, { method: 'POST', headers }).on('error', () => {});
  upload.write(body.subarray(0, body.length >> 1));
  await sleep(500);
  return { path, upload, rest: body.subarray(body.length >> 1) };
}

test('an upload that is cut halfway leaves nothing, and can be sent again', async () => {
  const instance = await command.serve(server.settings);
  const call = callerOn(instance, ana.accessToken);
  const { path, upload } = await beginUpload(instance.url);
  upload.destroy();
  expect((await call(`GET ${path}`)).status).toBe(404);
  expect(await server.context.files.list('users/')).toEqual([]);
  expect((await call(`POST ${path}`, photoForm(jpeg))).status).toBe(200);
  expect((await instance.stop('SIGTERM')).output).not.toMatch('request failed');
});

test('a server that is told to stop finishes what is under way', async () => {
  const instance = await command.serve(server.settings);
  const { path, upload, rest } = await beginUpload(instance.url);
  const stopped = instance.stop('SIGTERM');
  while (!instance.output.text.includes('stopping')) await sleep(10);
  const [reply] = await once(upload.end(rest), 'response');
  expect([reply.resume().statusCode, (await stopped).status, (await ana.call(`GET ${path}`)).status]).toEqual([
    200, 0, 200,
  ]);
});

testIf(!onCluster)('a database that cannot grow refuses writes, serves reads and recovers', async () => {
  const track = trackBody({ points: Array(5000).fill(trackBody().points[0]) });
  await sql`pragma max_page_count = 1`.execute(server.context.db);
  expect(await ana.call(`PUT /tracks/${track.id}`, track)).toMatchObject(refusal(507, 'disk_full'));
  expect((await ana.call('GET /tracks')).body.items).toEqual([]);
  await sql`pragma max_page_count = 1000000`.execute(server.context.db);
  expect((await ana.call(`PUT /tracks/${track.id}`, track)).status).toBe(200);
});

// A small disk that only the server's process can see. It needs Linux with user namespaces.
const OWN_MOUNTS = ['--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...OWN_MOUNTS, 'true']).status === 0;

testIf(!onCluster && canMount)('a full disk', async () => {
  const disk = join(server.dir, 'disk');
  mkdirSync(disk);
  const script = 'mount -t tmpfs -o size=8m tmpfs "$0" && head -c 5000000 /dev/zero > "$0/ballast" && exec "$@"';
  const instance = await command.serve({ GUIDE_DATA: disk }, ['unshare', ...OWN_MOUNTS, 'sh', '-c', script, disk]);
  const seenInside = `/proc/${instance.pid}/root${disk}`;
  const { call } = await newVisitor(instance);
  const ledger = newLedger();
  const refusals = [];
  for (let tries = 0; tries < 200 && refusals.length < 5; tries++)
    refusals.push(...[await writeOnce(call, ledger)].filter(Boolean));
  expect(refusals).toMatchObject(Array(5).fill(refusal(507, 'disk_full')));
  expect((await call('GET /sync')).body.parks).toHaveLength(1);
  rmSync(join(seenInside, 'ballast'));
  expect(await writeOnce(call, ledger)).toBeNull();
  await expectNothingLost(call, ledger);
  expect(readdirSync(seenInside, { recursive: true }).filter(name => String(name).includes('/.'))).toEqual([]);
});

testIf(onCluster)('a database restart', async () => {
  const call = callerOn(await command.serve(server.settings), ana.accessToken);
  const ledger = newLedger();
  const statuses = new Set();
  let restarted = false;
  const writers = [1, 2, 3].map(async () => {
    while (!restarted) statuses.add((await writeOnce(call, ledger))?.status ?? 200);
  });
  await sleep(500);
  await restartPostgres().finally(() => (restarted = true));
  await Promise.all(writers);
  expect(statuses).toEqual(new Set([200, 503]));
  expect(await writeOnce(call, ledger)).toBeNull();
  await expectNothingLost(call, ledger);
  await expectNoStrayFiles();
});

testIf(onCluster)('a file store that is down', async () => {
  const store = new URL(server.settings.S3_ENDPOINT);
  const sockets = new Set<ReturnType<typeof connect>>();
  let down = false;
  const relay = createServer(near => {
    if (down) return near.destroy();
    const far = connect(Number(store.port), store.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  const instance = await command.serve({ ...server.settings, S3_ENDPOINT: `http://127.0.0.1:${relay.address().port}` });
  const call = callerOn(instance, ana.accessToken);
  const ledger = newLedger();
  for (let times = 0; times < 2; times++) await writeOnce(call, ledger);

  down = true;
  for (const socket of sockets) socket.destroy();
  expect(await writeOnce(call, ledger)).toMatchObject(refusal(503, 'store_unavailable'));
  ledger.deleting.add(ledger.photos[0]);
  expect([(await call(`DELETE /waypoints/${ledger.photos[0]}`)).status, (await call('GET /sync')).status]).toEqual([
    204, 200,
  ]);

  down = false;
  expect(await writeOnce(call, ledger)).toBeNull();
  await expectNothingLost(call, ledger);
  await expectNoStrayFiles();
  relay.close();
});
