// Tries every route of the API as people who should not get in, and with input that should not be accepted.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { parkDraft, plainImage } from '../test/drafts';
import { startTestServer } from '../test/testServer';
import {
  callerOn,
  newVisitor,
  PASSWORD,
  photoForm,
  positionIn,
  trackBody,
  tripBody,
  waypointBody,
} from '../test/visitors';
import { editContent } from './modules/content';

const photoId = randomUUID();
const records = {
  tracks: trackBody(),
  waypoints: waypointBody({ photos: [{ id: photoId, width: 400, height: 300 }] }),
  trips: tripBody(),
  recaps: { id: randomUUID(), visitId: '2027-01-09_heron', title: 'First snow', note: 'Cold.', leftOutIds: [] },
};
let server, owner, stranger, formerMember, group, jpeg;

const photo = () => photoForm(jpeg);
const signInForm = () => ({ email: stranger.email, password: 'not the password' });

/** Each route, its status for nobody and for a signed-in outsider, and a body aimed at the owner's data. */
const ROUTES: [route: string, nobody: number, outsider: number, body?: () => object][] = [
  ['GET /health', 200, 200],
  ['GET /sync', 200, 200],
  ['GET /parks', 200, 200],
  ['GET /advisories', 200, 200],
  ['GET /pictures/{hash}', 404, 404],
  ['GET /parks/{id}/weather', 404, 404],
  ['POST /parks/{id}/weather', 401, 401, () => ({ tempC: 20, condition: 'clear', windKph: 3 })],
  ['POST /auth/signup', 409, 409, () => ({ email: owner.email, password: PASSWORD, displayName: 'Mallory' })],
  ['POST /auth/signin', 401, 401, signInForm],
  ['POST /auth/recover', 401, 401, () => ({ ...signInForm(), recoveryCode: owner.recoveryCode })],
  ['POST /auth/refresh', 401, 401, () => ({ refreshToken: 'none' })],
  ['GET /account', 401, 200],
  ['PATCH /account', 401, 200, () => ({ id: owner.id, displayName: 'Mallory', addFavourites: ['a'], pushToken: 'x' })],
  ['DELETE /account', 401, 403, () => ({ password: 'not the password' })],
  ...Object.entries(records).flatMap(([kind, record]): typeof ROUTES => [
    [`GET /${kind}`, 401, 200],
    [`GET /${kind}/{id}`, 401, 404],
    [`PUT /${kind}/{id}`, 401, 404, () => ({ ...record, revision: 9e12 })],
    [`DELETE /${kind}/{id}`, 401, 404],
  ]),
  ['GET /waypoints/{id}/photo', 401, 404],
  ['POST /waypoints/{id}/photo', 401, 404, photo],
  ['GET /waypoints/{id}/photos/{photoId}', 401, 404],
  ['POST /waypoints/{id}/photos/{photoId}', 401, 404, photo],
  ['GET /groups', 401, 200],
  ['POST /groups', 401, 200, () => ({ name: 'Mine' })],
  ['POST /groups/join', 401, 404, () => ({ code: '000000' })],
  ['POST /groups/{id}/leave', 401, 404],
  ['POST /groups/{id}/code', 401, 404],
  ['DELETE /groups/{id}/members/{memberId}', 401, 404],
  ['GET /groups/{id}/shares', 401, 404],
  ['GET /shares', 401, 200],
  ['POST /shares', 401, 404, () => ({ groupId: group.id, hours: 1 })],
  ['PUT /shares', 401, 404, () => ({ ...positionIn(group.id, 10), userId: owner.id })],
  ['DELETE /shares', 401, 204],
  ['POST /auth/signout', 401, 204],
];

function aimed(route, id?) {
  const ids = { ...records, groups: group, parks: { id: 'a' } };
  return route
    .replace('{id}', id ?? ids[route.split('/')[1]]?.id)
    .replace('{photoId}', photoId)
    .replace('{memberId}', owner.id)
    .replace('{hash}', id ?? '0'.repeat(32));
}

const OWNER_VIEWS = [
  '/account',
  '/tracks',
  '/waypoints',
  '/trips',
  '/recaps',
  '/groups',
  '/groups/{id}/shares',
  '/waypoints/{id}/photo',
];
const ownersData = () => Promise.all(OWNER_VIEWS.map(async path => (await owner.call(aimed(`GET ${path}`))).body));

beforeEach(async () => {
  server = await startTestServer();
  jpeg = await plainImage().jpeg().toBuffer();
  await editContent(server.context, edit => edit.put('parks', [parkDraft('a')]));
  [owner, stranger, formerMember] = await Promise.all([1, 2, 3].map(() => newVisitor(server)));
  for (const [kind, record] of Object.entries(records)) await owner.call(`PUT /${kind}/${record.id}`, record);
  await owner.call(`POST /waypoints/${records.waypoints.id}/photo`, photo());
  group = (await owner.call('POST /groups', { name: 'Family' })).body;
  await formerMember.call('POST /groups/join', { code: group.inviteCode });
  for (const sharer of [owner, formerMember]) {
    await sharer.call('POST /shares', { groupId: group.id });
    await sharer.call('PUT /shares', positionIn(group.id));
  }
  await formerMember.call(`POST /groups/${group.id}/leave`);
});
afterEach(() => server.close());

test('the table holds every route that OpenAPI lists, besides the public map packs', async () => {
  const { paths } = (await callerOn(server)('GET /openapi.json')).body;
  const listed = Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(listed.filter(route => !route.startsWith('GET /packs/')).sort()).toEqual(
    ROUTES.map(([route]) => route).sort(),
  );
  expect(paths['/shares'].put.requestBody.content['application/json'].schema.properties.lat).toMatchObject({
    maximum: 90,
  });
});

test.each(['nobody', 'another user', 'a former member'])('%s can neither see nor change what is private', async who => {
  const call = { nobody: callerOn(server), 'another user': stranger.call, 'a former member': formerMember.call }[who];
  const before = await ownersData();
  expect(JSON.stringify(before)).toMatch('40.12345');
  for (const [route, nobody, outsider, body] of ROUTES) {
    const reply = await call(aimed(route), body?.());
    expect([route, reply.status]).toEqual([route, who === 'nobody' ? nobody : outsider]);
    expect(JSON.stringify(reply.body)).not.toMatch(new RegExp(`40\\.12345|${owner.id}|${group.id}`));
  }
  expect(await ownersData()).toEqual(before);
});

test('bad input gets a 4xx that names its field, never a 500', async () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('a\0b', '\ud800', 'x'.repeat(5000), 1e308, -1, 0.5, undefined),
  );
  const withJson = ROUTES.filter(([, , , body]) => body && body !== photo);
  const property = fc.asyncProperty(
    fc.constantFrom(...withJson),
    fc.nat(),
    odd,
    async ([route, , , body], pick, value) => {
      const good = body!();
      const field = Object.keys(good)[pick % Object.keys(good).length];
      const reply = await owner.call(aimed(route), { ...good, [field]: value });
      expect(reply.status).toBeLessThan(500);
      if (reply.status === 400) expect(reply.body.error.message).toMatch(field);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 400 });
});

test('odd addresses and bodies get a 4xx in the usual form', async () => {
  const headers = { authorization: `Bearer ${owner.accessToken}`, 'content-type': 'application/json' };
  for (const [route, , , body] of ROUTES) {
    const ids = route.includes('{') ? ['%00', '%ff', '..%2f..', 'x'.repeat(300)] : [];
    const payloads = body ? ['{', 'null', '7', '{"__proto__":{"a":1}}', ''] : [];
    for (const [id, payload] of [...ids.map(id => [id, '{}']), ...payloads.map(payload => [undefined, payload])]) {
      const [method, url] = aimed(route, id).split(' ');
      const reply = await server.app.inject({ method, url, headers, payload });
      const answer = [route, id, payload, Math.floor(reply.statusCode / 100), typeof reply.json().error?.code];
      expect(answer).toEqual([route, id, payload, 4, 'string']);
    }
  }
});
