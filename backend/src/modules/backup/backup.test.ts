import { randomUUID } from 'node:crypto';
import { FullTrackSchema, TRACK_POINTS_MAX, TripSchema, WaypointSchema } from '@guide/core/model';
import fc from 'fast-check';
import sharp from 'sharp';
import * as v from 'valibot';
import { plainImage } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import {
  callerOn,
  newVisitor,
  PASSWORD,
  photoForm,
  refusal,
  trackBody,
  tripBody,
  waypointBody,
} from '../../../test/visitors';

let server, ana, jpeg;
beforeEach(async () => {
  server = await startTestServer({ env: { ACCOUNT_QUOTA_MB: '20' } });
  ana = await newVisitor(server);
  jpeg = await plainImage().jpeg().toBuffer();
});
afterEach(() => server.close());

const put = (kind, record) => ana.call(`PUT /${kind}/${record.id}`, record);
const upload = (waypoint, bytes = jpeg, path = 'photo') =>
  ana.call(`POST /waypoints/${waypoint.id}/${path}`, photoForm(bytes));
const storedFiles = () => server.context.files.list('');
async function pull(kind, since = '', call = ana.call) {
  const pages = [(await call(`GET /${kind}?since=${since}`)).body];
  while (pages.at(-1).more) pages.push((await call(`GET /${kind}?since=${pages.at(-1).updatedAt}`)).body);
  return {
    ...pages.at(-1),
    pages,
    items: pages.flatMap(page => page.items),
    deleted: pages.flatMap(page => page.deleted),
  };
}

test.each([
  ['tracks', FullTrackSchema, trackBody({ name: 'Ana & Bo <3 🌲\0' })],
  ['waypoints', WaypointSchema, waypointBody({ note: "'); drop table users; --" })],
  ['trips', TripSchema, tripBody()],
])('%s restore whole, under the user that the token names', async (kind, schema, record) => {
  await put(kind, { ...record, revision: 5, userId: 'someone else' });
  const whole = { ...v.parse(schema, record), revision: 5, userId: ana.id, synced: true };
  expect((await pull(kind)).items).toMatchObject([whole]);
  expect((await ana.call(`GET /${kind}/${record.id}`)).body).toMatchObject(whole);
});

test('the later edit wins, and the loser is handed the winner', async () => {
  const track = trackBody({ revision: 20, name: 'Later' });
  await put('tracks', track);
  const { updatedAt } = await pull('tracks');
  expect((await put('tracks', track)).body.accepted).toBe(true);
  for (const revision of [10, 20]) {
    const { body } = await put('tracks', { ...track, revision, name: 'Other' });
    expect(body).toMatchObject({ accepted: false, name: 'Later', revision: 20, points: track.points });
  }
  expect((await pull('tracks', updatedAt)).items).toEqual([]);
});

test('a record with no revision, or no id of its own, can still be saved and edited', async () => {
  const { id, ...fields } = trackBody();
  await ana.call(`PUT /tracks/${id}`, fields);
  expect((await ana.call(`PUT /tracks/${id}`, { ...fields, name: 'Renamed' })).body).toMatchObject({
    id,
    name: 'Renamed',
  });
  expect(await ana.call(`PUT /tracks/${id}`, trackBody())).toMatchObject(refusal(400, 'invalid', 'id'));
});

test('a deletion that overtakes its upload stands, also against a second phone', async () => {
  const waypoint = waypointBody({ revision: 1 });
  expect((await ana.call(`DELETE /waypoints/${waypoint.id}`)).status).toBe(204);
  expect(await put('waypoints', waypoint)).toMatchObject(refusal(410, 'deleted'));
  expect(await put('waypoints', { ...waypoint, revision: 9e12 })).toMatchObject(refusal(410, 'deleted'));
  expect(await upload(waypoint)).toMatchObject(refusal(410, 'deleted'));
  expect(await pull('waypoints')).toMatchObject({ items: [], deleted: [waypoint.id] });
});

test('a waypoint deleted while its photo is being stored leaves no file', async () => {
  const waypoint = waypointBody();
  await put('waypoints', waypoint);
  await upload(waypoint);
  const { files } = server.context;
  const store = files.put;
  files.put = (key, bytes) => ana.call(`DELETE /waypoints/${waypoint.id}`).then(() => store(key, bytes));
  expect((await upload(waypoint)).status).toBe(410);
  expect(await storedFiles()).toEqual([]);
  expect((await ana.call(`GET /waypoints/${waypoint.id}/photo`)).status).toBe(404);
});

test('signing in again on a phone that has a few records loses none on the server', async () => {
  const waypoints = Array.from({ length: 210 }, () => waypointBody({ revision: 1 }));
  await Promise.all(waypoints.map(waypoint => put('waypoints', waypoint)));
  await ana.call('POST /auth/signout');
  const { body } = await callerOn(server)('POST /auth/signin', { email: ana.email, password: PASSWORD });
  ana.accessToken = body.accessToken;
  for (const waypoint of waypoints.slice(0, 10)) await put('waypoints', waypoint);
  const { items, deleted, pages } = await pull('waypoints');
  expect([new Set(items.map(({ id }) => id)).size, deleted.length, pages.length]).toEqual([210, 0, 2]);
});

test('the longest track fits, and the quota refuses more without blocking a deletion', async () => {
  const point = index => ({
    lat: 40 + index / 3e6,
    lng: -77 - index / 7e6,
    alt: 100 / 3,
    acc: 14 / 3,
    t: 1.8e12 + index * 500,
    seg: 0,
  });
  const points = Array.from({ length: TRACK_POINTS_MAX }, (_, index) => point(index));
  const [first, second] = [trackBody({ points }), trackBody({ points })];
  expect((await put('tracks', first)).status).toBe(200);
  expect((await pull('tracks')).items[0].points.at(-1)).toEqual(points.at(-1));
  expect(await put('tracks', second)).toMatchObject(refusal(413, 'quota_exceeded'));
  await ana.call(`DELETE /tracks/${first.id}`);
  expect((await put('tracks', second)).status).toBe(200);
});

test('a photo is stored upright, with no metadata', async () => {
  const waypoint = waypointBody();
  await put('waypoints', waypoint);
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 7/1 24/1' } };
  await upload(
    waypoint,
    await plainImage(400, 300).withMetadata({ orientation: 6 }).withExifMerge(gps).jpeg().toBuffer(),
  );
  const { body, headers } = await ana.call(`GET ${(await pull('waypoints')).items[0].photoUrl}`);
  const { width, height, exif, xmp } = await sharp(body).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 300, height: 400, exif: undefined, xmp: undefined });
  expect(headers['cache-control']).toBe('private, no-store');
});

test('further photos reach a second phone, and go only when one is removed', async () => {
  const photos = [randomUUID(), randomUUID()].map(id => ({ id, width: 400, height: 300 }));
  const waypoint = waypointBody({ photos, revision: 1 });
  await put('waypoints', waypoint);
  const { updatedAt, items } = await pull('waypoints');
  expect(items).toMatchObject([{ photoUrl: null, uploadedPhotoIds: [] }]);
  for (const path of ['photo', `photos/${photos[0].id}`, `photos/${photos[1].id}`]) await upload(waypoint, jpeg, path);
  expect((await upload(waypoint, jpeg, `photos/${randomUUID()}`)).status).toBe(404);
  expect((await pull('waypoints', updatedAt)).items).toMatchObject([
    { revision: 1, uploadedPhotoIds: photos.map(({ id }) => id) },
  ]);
  expect(await storedFiles()).toHaveLength(2);
  const unaware = await put('waypoints', { ...waypoint, revision: 2, title: 'Renamed', photos: [] });
  expect(unaware.body).toMatchObject({ accepted: true, title: 'Renamed', photos });
  expect(await storedFiles()).toHaveLength(2);
  await put('waypoints', { ...waypoint, revision: 3, photos: [photos[1]], removedPhotoIds: [photos[0].id] });
  expect(await storedFiles()).toHaveLength(1);
  expect((await ana.call(`GET /waypoints/${waypoint.id}/photo`)).status).toBe(200);
});

test('what is not a whole picture of a fair size is refused', async () => {
  const waypoint = waypointBody();
  await put('waypoints', waypoint);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [Buffer.from('text'), Buffer.alloc(0), svg, jpeg.subarray(0, 600)]) {
    expect(await upload(waypoint, bytes)).toMatchObject(refusal(400, 'bad_picture', 'photo'));
  }
  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE(0x4e204e20, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  for (const bytes of [huge, Buffer.alloc(30_000_001)]) expect((await upload(waypoint, bytes)).status).toBe(413);
  for (const body of [photoForm(jpeg, 'file'), { photo: 'x' }]) {
    expect(await ana.call(`POST /waypoints/${waypoint.id}/photo`, body)).toMatchObject(
      refusal(400, 'invalid', 'photo'),
    );
  }
  expect(await storedFiles()).toEqual([]);
});

test('edits and deletions settle the same way in whatever order they arrive', async () => {
  const changes = fc.uniqueArray(fc.nat(8), { minLength: 1 });
  const property = fc.asyncProperty(changes, async revisions => {
    const trip = tripBody();
    const { updatedAt } = await pull('trips');
    const send = revision =>
      revision === 0 ? ana.call(`DELETE /trips/${trip.id}`) : put('trips', { ...trip, revision, name: `${revision}` });
    await Promise.all(revisions.map(send));
    const settled = revisions.includes(0)
      ? { items: [], deleted: [trip.id] }
      : { items: [{ name: `${Math.max(...revisions)}` }], deleted: [] };
    expect(await pull('trips', updatedAt)).toMatchObject(settled);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ['text/plain', 'a walk'],
  ['application/json', '"a walk"'],
  ['application/json', '[1, 2]'],
])('a %s body of %s is refused as it is', async (type, payload) => {
  const headers = { authorization: `Bearer ${ana.accessToken}`, 'content-type': type };
  const reply = await server.app.inject({ method: 'PUT', url: `/tracks/${randomUUID()}`, headers, payload });
  expect([reply.statusCode, reply.json().error.message]).toEqual([400, 'The body must be a JSON object']);
});
