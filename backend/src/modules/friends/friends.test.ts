import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { startTestServer } from '../../../test/testServer';
import { newVisitor, positionIn, refusal } from '../../../test/visitors';
import { doChores } from '../../upkeep';

const NOW = Date.parse('2027-07-04T12:00:00Z');
let server, ana, bo, group;
beforeEach(async () => {
  server = await startTestServer({ now: NOW });
  [ana, bo] = [await newVisitor(server, 'Ana'), await newVisitor(server, 'Bo')];
  group = (await ana.call('POST /groups', { name: 'Family' })).body;
  await join(bo);
});
afterEach(() => server.close());

const join = (visitor, code = group.inviteCode) => visitor.call('POST /groups/join', { code });
const seenBy = async (visitor, { id } = group) => (await visitor.call(`GET /groups/${id}/shares`)).body.shares;
async function share(visitor, hours?, { id } = group) {
  await visitor.call('POST /shares', { groupId: id, hours });
  return visitor.call('PUT /shares', positionIn(id));
}
async function wait(ms) {
  server.advanceClock(ms);
  await Promise.all([ana.refresh(), bo.refresh()]);
}

test('a friend sees a share from its first position until it expires, and then it is deleted', async () => {
  await ana.call('POST /shares', { groupId: group.id, hours: 1 });
  expect(await seenBy(bo)).toEqual([]);
  await wait(59 * MINUTE_MS);
  await ana.call('PUT /shares', positionIn(group.id));
  const times = { updatedAt: '2027-07-04T12:59:00.000Z', expiresAt: '2027-07-04T13:00:00.000Z' };
  expect(await seenBy(bo)).toEqual([{ ...positionIn(group.id), ...times, userId: ana.id, displayName: 'Ana' }]);
  await wait(MINUTE_MS);
  expect(await ana.call('PUT /shares', positionIn(group.id))).toMatchObject(refusal(409, 'not_sharing'));
  expect([await seenBy(bo), (await ana.call('GET /shares')).body.shares]).toEqual([[], []]);
  await doChores(server.context);
  expect(await server.context.db.selectFrom('shares').selectAll().execute()).toEqual([]);
});

test('a share lasts 1, 4 or 12 hours, and 4 by default', async () => {
  expect((await share(ana)).body.expiresAt).toBe('2027-07-04T16:00:00.000Z');
  expect(await ana.call('POST /shares', { groupId: group.id, hours: 24 })).toMatchObject(
    refusal(400, 'invalid', 'hours'),
  );
});

test('sharing is chosen and stopped group by group, and a late position revives nothing', async () => {
  const club = (await ana.call('POST /groups', { name: 'Club' })).body;
  await share(ana);
  expect((await ana.call('PUT /shares', positionIn(club.id))).status).toBe(409);
  await share(ana, 1, club);
  await ana.call(`DELETE /shares?groupId=${group.id}`);
  expect((await ana.call('PUT /shares', positionIn(group.id))).status).toBe(409);
  expect([(await seenBy(bo)).length, (await seenBy(ana, club)).length]).toEqual([0, 1]);
  await ana.call('DELETE /shares');
  expect(await seenBy(ana, club)).toEqual([]);
});

test.each([
  ['leaving', () => bo.call(`POST /groups/${group.id}/leave`)],
  ['being removed', () => ana.call(`DELETE /groups/${group.id}/members/${bo.id}`)],
  ['signing out', () => bo.call('POST /auth/signout')],
])('%s ends a share at once', async (_, end) => {
  await share(bo);
  expect(await seenBy(ana)).toHaveLength(1);
  await end();
  expect(await server.context.db.selectFrom('shares').selectAll().execute()).toEqual([]);
});

test('a sharer learns who has joined', async () => {
  await join(await newVisitor(server, 'Cy'));
  expect((await share(ana)).body.members.map(({ displayName }) => displayName)).toEqual(['Ana', 'Bo', 'Cy']);
});

test('a group holds 20 when joins race, and joining twice is harmless', async () => {
  const crowd = await Promise.all(Array.from({ length: 24 }, () => newVisitor(server)));
  const replies = await Promise.all(crowd.map(visitor => join(visitor)));
  expect(replies.filter(({ body }) => body.error?.code === 'group_full')).toHaveLength(6);
  expect((await join(bo)).body.memberIds).toHaveLength(20);
});

test('a code is readable, may be typed loosely, expires after 48 h and can be replaced by the owner', async () => {
  expect(group.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect((await join(bo, ` ${group.inviteCode.toLowerCase()}`)).status).toBe(200);
  await wait(48 * HOUR_MS);
  const cy = await newVisitor(server);
  expect(await join(cy)).toMatchObject(refusal(404, 'unknown_code'));
  expect(await bo.call(`POST /groups/${group.id}/code`)).toMatchObject(refusal(403, 'not_owner'));
  expect((await join(cy, (await ana.call(`POST /groups/${group.id}/code`)).body.inviteCode)).status).toBe(200);
});

test('a removed member cannot come back with the code that they know', async () => {
  expect(await bo.call(`DELETE /groups/${group.id}/members/${ana.id}`)).toMatchObject(refusal(403, 'not_owner'));
  await ana.call(`DELETE /groups/${group.id}/members/${bo.id}`);
  expect(await join(bo)).toMatchObject(refusal(404, 'unknown_code'));
});

test('guessing codes is throttled for the guesser, not for others at the address', async () => {
  const [guesser, neighbour] = [await newVisitor(server), await newVisitor(server)];
  for (let guess = 0; guess < 10; guess++) await join(guesser, `00000${guess}`);
  expect([(await join(guesser)).status, (await join(neighbour)).status]).toEqual([429, 200]);
});

test('the next member follows an owner who leaves, and an empty group goes', async () => {
  await ana.call(`POST /groups/${group.id}/leave`);
  expect((await bo.call('GET /groups')).body.groups).toMatchObject([{ ownerId: bo.id }]);
  await bo.call(`POST /groups/${group.id}/leave`);
  expect(await server.context.db.selectFrom('friend_groups').selectAll().execute()).toEqual([]);
});
