import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { plainImage } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import {
  callerOn,
  newVisitor,
  PASSWORD,
  photoForm,
  positionIn,
  refusal,
  trackBody,
  waypointBody,
} from '../../../test/visitors';

let server, anyone, ana;
beforeEach(async () => {
  server = await startTestServer();
  anyone = callerOn(server);
  ana = await newVisitor(server, 'Ana');
});
afterEach(() => server.close());

const signIn = (password = PASSWORD, from = anyone) => from('POST /auth/signin', { email: ana.email, password });
const refresh = refreshToken => anyone('POST /auth/refresh', { refreshToken });

test('signing in ignores the case of the email and how an accent is spelled', async () => {
  await anyone('POST /auth/signup', { email: 'Bo@Example.org ', password: 'cañón verde', displayName: 'Bo' });
  const { body } = await anyone('POST /auth/signin', {
    email: 'bo@EXAMPLE.org',
    password: 'cañón verde'.normalize('NFD'),
  });
  expect(body.user).toMatchObject({ email: 'bo@example.org', displayName: 'Bo', language: 'en', favouriteParkIds: [] });
  const rows = await server.context.db.selectFrom('users').select('password_hash').execute();
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
});

test('an email has one account, even when sign-ups race', async () => {
  const form = { email: 'bo@example.org', password: PASSWORD, displayName: 'Bo' };
  const replies = await Promise.all([1, 2, 3].map(() => anyone('POST /auth/signup', form)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const unknown = await anyone('POST /auth/signin', { email: 'nobody@example.org', password: PASSWORD });
  expect(unknown).toMatchObject(refusal(401, 'wrong_credentials'));
  expect((await signIn('wrong')).body).toEqual(unknown.body);
});

test('guessing is throttled without locking out the neighbours or the owner', async () => {
  const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn('wrong')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await signIn()).toMatchObject({ ...refusal(429, 'throttled'), headers: { 'retry-after': expect.anything() } });
  expect((await signIn(PASSWORD, callerOn(server, undefined, '127.0.0.2'))).status).toBe(200);
  const neighbour = await newVisitor(server);
  for (let times = 0; times < 12; times++) {
    expect((await anyone('POST /auth/signin', { email: neighbour.email, password: PASSWORD })).status).toBe(200);
  }
  server.advanceClock(15 * MINUTE_MS);
  expect((await signIn()).status).toBe(200);
});

test('an access token lasts 15 minutes, and refreshing replaces both tokens', async () => {
  const { refreshToken } = ana;
  server.advanceClock(15 * MINUTE_MS);
  expect(await ana.call('GET /account')).toMatchObject(refusal(401, 'unauthorized'));
  await ana.refresh();
  expect(ana.refreshToken).not.toBe(refreshToken);
  expect((await ana.call('GET /account')).body.id).toBe(ana.id);
});

test('a lost refresh reply, or two requests at once, signs nobody out', async () => {
  await refresh(ana.refreshToken);
  server.advanceClock(30 * DAY_MS);
  const [first, second] = await Promise.all([refresh(ana.refreshToken), refresh(ana.refreshToken)]);
  expect((await refresh(first.body.refreshToken)).status).toBe(200);
  expect((await refresh(ana.refreshToken)).status).toBe(401);
  expect((await refresh(second.body.refreshToken)).status).toBe(200);
});

test('a replaced refresh token that turns up later ends the session', async () => {
  const stolen = ana.refreshToken;
  await ana.refresh();
  await ana.refresh();
  server.advanceClock(5 * MINUTE_MS);
  expect(await refresh(stolen)).toMatchObject(refusal(401, 'session_ended'));
  expect((await ana.call('GET /account')).status).toBe(401);
});

test('altered tokens, and those of another server, are refused', async () => {
  const other = await startTestServer();
  const stranger = await newVisitor(other).finally(() => other.close());
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${ana.accessToken.split('.')[1]}.`;
  for (const token of [stranger.accessToken, unsigned, ana.refreshToken]) {
    expect((await callerOn(server, token)('GET /account')).status).toBe(401);
  }
  for (const token of [stranger.refreshToken, ana.refreshToken.replace('.0.', '.1.'), ana.accessToken, '']) {
    expect((await refresh(token)).status).toBe(401);
  }
});

test('signing out by either token ends that sign-in alone', async () => {
  const [second, third] = [(await signIn()).body, (await signIn()).body];
  expect((await ana.call('POST /auth/signout')).status).toBe(204);
  expect((await anyone('POST /auth/signout', { refreshToken: second.refreshToken })).status).toBe(204);
  const statuses = [ana, second, third].map(
    async ({ accessToken }) => (await callerOn(server, accessToken)('GET /account')).status,
  );
  expect(await Promise.all(statuses)).toEqual([401, 401, 200]);
  expect((await refresh(ana.refreshToken)).status).toBe(401);
});

test('a recovery code works once, and ends other sign-ins', async () => {
  const form = {
    email: ana.email,
    recoveryCode: ana.recoveryCode.toLowerCase().replaceAll('-', ' '),
    password: 'a new password',
  };
  const { body } = await anyone('POST /auth/recover', form);
  expect(body.recoveryCode).not.toBe(ana.recoveryCode);
  expect(await anyone('POST /auth/recover', form)).toMatchObject(refusal(401, 'wrong_credentials'));
  expect((await ana.call('GET /account')).status).toBe(401);
  expect([(await signIn()).status, (await signIn('a new password')).status]).toEqual([401, 200]);
});

test('favourites from two phones merge', async () => {
  await ana.call('PATCH /account', { favouriteParkIds: ['gorge'], language: 'es' });
  await Promise.all([
    ana.call('PATCH /account', { addFavourites: ['lake'] }),
    ana.call('PATCH /account', { addFavourites: ['ridge'], removeFavourites: ['gorge'] }),
  ]);
  const { body } = await ana.call('GET /account');
  expect([body.language, body.displayName, body.favouriteParkIds.sort()]).toEqual(['es', 'Ana', ['lake', 'ridge']]);
});

test('deleting an account leaves no row, file, trace on disk or line in the log', async () => {
  const { db, files, config } = server.context;
  const bo = await newVisitor(server, 'Bo');
  const { body: group } = await ana.call('POST /groups', { name: 'Family' });
  await bo.call('POST /groups/join', { code: group.inviteCode });
  await ana.call('POST /shares', { groupId: group.id });
  await ana.call('PUT /shares', positionIn(group.id));
  const [track, waypoint] = [trackBody(), waypointBody()];
  await ana.call(`PUT /tracks/${track.id}`, track);
  await ana.call(`PUT /waypoints/${waypoint.id}`, waypoint);
  await ana.call(`POST /waypoints/${waypoint.id}/photo`, photoForm(await plainImage().jpeg().toBuffer()));
  expect(await files.list('')).toHaveLength(1);

  expect(await ana.call('DELETE /account', { password: 'wrong' })).toMatchObject(refusal(403, 'wrong_password'));
  expect((await ana.call('DELETE /account', { password: PASSWORD })).status).toBe(204);

  expect([(await ana.call('GET /account')).status, (await refresh(ana.refreshToken)).status]).toEqual([401, 401]);
  expect((await bo.call('GET /groups')).body.groups).toMatchObject([{ ownerId: bo.id, memberIds: [bo.id] }]);
  expect(await files.list('')).toEqual([]);
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  const onDisk = readdirSync(config.dataDir).filter(name => name.startsWith('guide.db'));
  const everything = [
    JSON.stringify(rows),
    ...server.logs,
    ...onDisk.map(name => readFileSync(join(config.dataDir, name))),
  ].join();
  expect(
    [ana.id, ana.email, '40.12345', PASSWORD, ana.accessToken].filter(secret => everything.includes(secret)),
  ).toEqual([]);
});
