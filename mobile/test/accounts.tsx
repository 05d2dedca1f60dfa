// Signed-in phones for tests: the backup's services with no screens, a second phone, and a line that loses replies.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { OWNED_KINDS, TripSchema } from '@guide/core/model';
import { render } from '@testing-library/react-native';
import * as v from 'valibot';
import { aTrack, aWaypoint, drawnPhoto, steps } from '../src/services/sharing/test/outing';
import { route } from './native/networking';
import { folder } from './native/storage';
import { phone } from './phone';
import type { useServer } from './server';

type Server = ReturnType<typeof useServer>;
export const PASSWORD = 'seven herons';

/** Looked up on each call, because a test may have restarted the app. */
export const app = () => ({
  ...require('../src/db/pointsTable'),
  ...require('../src/services/account/adoption'),
  ...require('../src/services/account/signedInUser'),
  ...require('../src/services/account/signIn'),
  ...require('../src/services/account/waysOut'),
  ...require('../src/services/backup/backUp'),
  ...require('../src/services/favourites'),
  ...require('../src/services/journal/visitEdits'),
  ...require('../src/services/prompts'),
  ...require('../src/services/records'),
  ...require('../src/services/waypointFiles'),
  ...require('../src/services/waypoints/photoEdits'),
  ...require('../src/device/files'),
});

/** Starts the backup and the page that draws thumbnails, which is far quicker than the whole app. */
export async function startBackup() {
  const { Provider } = require('react-redux');
  const { StudioHost } = require('../src/components/sharing/StudioHost');
  await require('../src/services/launch').openStorage();
  await require('../src/services/connection').followConnection();
  render(
    <Provider store={require('../src/store/appStore').appStore}>
      <StudioHost />
    </Provider>,
  );
  app().keepBackedUp();
}

export async function newAccount(server: Server, displayName = 'Ana') {
  const credentials = { email: `${randomUUID()}@example.org`, password: PASSWORD };
  const { body } = await server.call('POST', '/auth/signup', { body: { ...credentials, displayName } });
  const call = async (method: string, address: string, sent?: unknown) =>
    server.call(method, address, { body: sent, token: body.accessToken });
  return { credentials, id: body.user.id, recoveryCode: body.recoveryCode, call };
}
export type Account = Awaited<ReturnType<typeof newAccount>>;

/** Signs the phone in, answers whether to adopt what it already has, and waits for the backup. */
export async function signInAs({ credentials }: Pick<Account, 'credentials'>, adopt: 'yes' | null = null) {
  await app().signIn(credentials);
  await phone.settle();
  const question = app().openQuestion.get();
  question?.answer(adopt);
  await phone.settle();
  await app().backUp();
  return question?.title;
}

export async function addTrack(name = 'Morning hike', points = steps(1, 5)) {
  const { points: _rows, ...track } = aTrack(points, { id: randomUUID(), name });
  return app().trackRecords.save(track, app().putPoints(track.id, points));
}

export async function addPhoto(waypointId: string, id = randomUUID()) {
  const { files, waypointPhotoPath, waypointThumbPath } = app();
  for (const pathOf of [waypointPhotoPath, waypointThumbPath])
    await files.writeBytes(pathOf(waypointId, id), await drawnPhoto());
  return { id, width: 64, height: 48 };
}

export async function addWaypoint(title = 'Trillium', more = {}) {
  const id = randomUUID();
  return app().waypointRecords.save(aWaypoint(1, { id, title, photos: [await addPhoto(id)], ...more }));
}

export const addTrip = (name = 'Weekend') =>
  app().tripRecords.save(
    v.parse(TripSchema, { id: randomUUID(), name, startDate: '2027-01-09', endDate: '2027-01-10' }),
  );

export const photoFiles = () => {
  const root = phone.pathOf('photos');
  const names = fs.existsSync(root) ? fs.readdirSync(root, { recursive: true, encoding: 'utf8' }) : [];
  return names.filter(name => name.endsWith('.jpg')).sort();
};

const byId = (a, b) => a.id.localeCompare(b.id);

/** In the form of `onServer`, so that the two can be compared whole. */
export async function onPhone() {
  const { trackRecords, waypointRecords, tripRecords, recapRecords, readPoints, favouriteParkIds } = app();
  const tracks = trackRecords.get().map(async track => ({ ...track, points: await readPoints(track.id) }));
  return {
    tracks: (await Promise.all(tracks)).sort(byId),
    waypoints: [...waypointRecords.get()].sort(byId),
    trips: [...tripRecords.get()].sort(byId),
    recaps: [...recapRecords.get()].sort(byId),
    favourites: [...favouriteParkIds.get()].sort(),
    photos: photoFiles(),
  };
}

export async function onServer({ call }: Pick<Account, 'call'>) {
  const lists = { tracks: [], waypoints: [], trips: [], recaps: [] };
  for (const kind of OWNED_KINDS) {
    for (let page = { more: true, updatedAt: '', items: [] }; page.more;) {
      page = (await call('GET', `/${kind}?since=${encodeURIComponent(page.updatedAt)}`)).body;
      lists[kind] = [...lists[kind], ...page.items].sort(byId);
    }
  }
  const photos = lists.waypoints.flatMap(({ id, uploadedPhotoIds }) =>
    uploadedPhotoIds.flatMap(photoId => [`${id}/${photoId}.jpg`, `${id}/${photoId}-thumb.jpg`]),
  );
  return { ...lists, favourites: (await call('GET', '/account')).body.favouriteParkIds.sort(), photos: photos.sort() };
}

/** Returns the function that kills the app and picks up the other phone, which is new the first time. */
export function secondPhone() {
  const shelf = `${path.dirname(folder('Documents'))}-${randomUUID()}`;
  fs.mkdirSync(shelf);
  let shelvedKeychain = new Map<string, string>();
  return async () => {
    await phone.kill();
    const inHand = path.dirname(folder('Documents'));
    fs.renameSync(inHand, `${shelf}-held`);
    fs.renameSync(shelf, inHand);
    fs.renameSync(`${shelf}-held`, shelf);
    [phone.state.keychain, shelvedKeychain] = [shelvedKeychain, phone.state.keychain];
    await startBackup();
  };
}

/** Call after `useServer`. While `line.losesReply` says so, the server acts on a request and its reply never arrives. */
export function useLossyLine() {
  const line = { losesReply: (_method: string, _path: string) => false };
  const relay = http.createServer();
  beforeAll(async () => {
    const origin = route.origin;
    relay.on('request', (request, response) => {
      const { method, url, headers } = request;
      const onward = http.request(`${origin}${url}`, { method, headers, agent: false }, reply => {
        if (line.losesReply(method!, url!)) return void reply.resume().on('end', () => response.destroy());
        reply.pipe(response.writeHead(reply.statusCode!, { ...reply.headers, connection: 'close' }));
      });
      request.pipe(onward.on('error', () => response.destroy()));
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    route.origin = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  });
  afterEach(() => void (line.losesReply = () => false));
  afterAll(() => void relay.close().closeAllConnections());
  return line;
}
