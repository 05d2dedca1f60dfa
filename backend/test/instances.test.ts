// Two server processes, started together on one empty database.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../src/config';
import { closeContext, openContext } from '../src/context';
import { editContent } from '../src/modules/content';
import { freshBackingServices, onCluster } from './backingServices';
import { advisoryDraft, plainImage } from './drafts';
import { buildCommand } from './serverProcess';
import { callerOn, newVisitor, PASSWORD, photoForm, positionIn, tripBody, waypointBody } from './visitors';

let command, services, dir, settings, instances;
beforeAll(async () => {
  command = buildCommand();
  services = await freshBackingServices();
  dir = mkdtempSync(join(tmpdir(), 'guide-instances-'));
  // On a cluster they share no folder, as if on two machines.
  settings = ['a', 'b'].map(name => ({ ...services.env, GUIDE_DATA: join(dir, onCluster ? name : 'both') }));
  instances = await Promise.all(settings.map(each => command.serve(each)));
}, 60_000);
afterAll(async () => {
  await command.remove();
  await services.release();
  rmSync(dir, { recursive: true });
});

/** A caller on one instance or the other, by turns. */
const on = (turn, visitor?) => callerOn(instances[turn % 2], visitor?.accessToken);
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

/** Follows a cursor from instance to instance while the writes go on, and returns every id that it saw. */
async function followDuring(writes, path, list, visitor?) {
  let writing = true;
  const done = writes.finally(() => (writing = false));
  const ids: string[] = [];
  for (let turn = 0, since = '', last = false; !last; turn++) {
    last = !writing;
    const { body } = await on(turn, visitor)(`GET ${path}?since=${since}`);
    ids.push(...body[list].map(({ id }) => id));
    since = body.updatedAt;
  }
  await done;
  return ids.sort();
}

test('one of them loads the content, and both serve it', async () => {
  const [first, second] = await times(2, async turn => (await on(turn)('GET /sync')).body);
  expect(second).toEqual(first);
  expect(instances.filter(({ output }) => output.text.includes('Reading '))).toHaveLength(1);
  expect(await times(2, async turn => (await on(turn)(`GET ${first.photos[0].url}?w=320`)).status)).toEqual([200, 200]);
});

test('a sign-in on one holds on the other, and ends on both', async () => {
  const ana = await newVisitor(instances[0]);
  const refreshed = await times(4, turn => on(turn)('POST /auth/refresh', { refreshToken: ana.refreshToken }));
  expect(refreshed.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  const waypoint = waypointBody();
  await on(1, ana)(`PUT /waypoints/${waypoint.id}`, waypoint);
  await on(1, ana)(`POST /waypoints/${waypoint.id}/photo`, photoForm(await plainImage().jpeg().toBuffer()));
  expect((await on(0, ana)(`GET /waypoints/${waypoint.id}/photo`)).status).toBe(200);
  await on(1, ana)('DELETE /account', { password: PASSWORD });
  expect((await on(0, ana)('GET /account')).status).toBe(401);
});

test('wrong passwords are counted together', async () => {
  const { email } = await newVisitor(instances[0]);
  const replies = await times(16, turn => on(turn)('POST /auth/signin', { email, password: 'wrong' }));
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
});

test('a group holds 20 when joins race on both, and its shares show on both', async () => {
  const [owner, ...crowd] = await times(27, turn => newVisitor(instances[turn % 2]));
  const { body: group } = await owner.call('POST /groups', { name: 'Reunion' });
  const replies = await times(26, turn => on(turn, crowd[turn])('POST /groups/join', { code: group.inviteCode }));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), ...Array(7).fill(409)]);
  await on(0, owner)('POST /shares', { groupId: group.id });
  await on(1, owner)('PUT /shares', positionIn(group.id));
  expect((await on(0, owner)(`GET /groups/${group.id}/shares`)).body.shares).toHaveLength(1);
});

test("a backup's cursor misses nothing that is written to either", async () => {
  const ana = await newVisitor(instances[0]);
  const trips = Array.from({ length: 60 }, () => tripBody());
  const writes = times(60, turn => on(turn, ana)(`PUT /trips/${trips[turn].id}`, trips[turn]));
  expect(await followDuring(writes, '/trips', 'items', ana)).toEqual(trips.map(({ id }) => id).sort());
});

test('the content cursor misses nothing when editors write at once with clocks that disagree', async () => {
  const editors = await times(2, turn =>
    openContext(readConfig({}, settings[turn]), { now: () => Date.now() - turn * 60_000 }),
  );
  const ids = Array.from({ length: 60 }, (_, index) => `notice-${index}`);
  const writes = times(60, turn =>
    editContent(editors[turn % 2], edit => edit.put('advisories', [advisoryDraft(ids[turn])])),
  );
  const seen = await followDuring(writes, '/sync', 'advisories').finally(() => Promise.all(editors.map(closeContext)));
  expect(seen).toEqual(ids.toSorted());
});

test('pack builds that race each get a version of their own or are refused, and both serve the last', async () => {
  const versionOn = async turn => (await on(turn)('GET /packs/gorge')).body.version ?? 0;
  const before = await versionOn(0);
  const builds = await times(3, turn => command.run(['pack', 'gorge'], settings[turn % 2]));
  for (const { output } of builds.filter(({ status }) => status !== 0)) expect(output).toMatch('already running');
  const version = before + builds.filter(({ status }) => status === 0).length;
  expect(version).toBeGreaterThan(before);
  expect(await times(2, versionOn)).toEqual([version, version]);
  const { z, x, y } = (await on(0)('GET /packs/gorge')).body.tiles[0];
  expect(await times(2, async turn => (await on(turn)(`GET /packs/gorge/tiles/${z}/${x}/${y}`)).status)).toEqual([
    200, 200,
  ]);
});

test('the command backs up while both serve, and restores elsewhere', async () => {
  const [backup, elsewhere] = [join(dir, 'backup'), { GUIDE_DATA: join(dir, 'elsewhere') }];
  const nothing = { status: 1, output: expect.stringContaining('nothing to back up') };
  expect(await command.run(['backup', backup], elsewhere)).toEqual(nothing);
  expect((await command.run(['backup', backup], settings[0])).status).toBe(0);
  expect((await command.run(['restore', backup], elsewhere)).status).toBe(0);
  const { body } = await callerOn(await command.serve(elsewhere))('GET /sync');
  expect({ ...body, epoch: 0 }).toEqual({ ...(await on(0)('GET /sync')).body, epoch: 0 });
});

test('a port that is taken, or a bad setting, ends the command with a clear message', async () => {
  const { port } = new URL(instances[0].url);
  const taken = { status: 1, output: expect.stringContaining(`Port ${port} is in use`) };
  expect(await command.run(['serve', '--port', port], settings[0])).toEqual(taken);
  const refused = { status: 1, output: 'Error: Settings: DATABASE_URL must start with postgres://\n' };
  expect(await command.run(['serve'], { ...settings[0], DATABASE_URL: 'guide.db' })).toEqual(refused);
});
