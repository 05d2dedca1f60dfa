import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  addTrack,
  addTrip,
  addWaypoint,
  app,
  newAccount,
  onPhone,
  onServer,
  signInAs,
  startBackup,
} from '../../../test/accounts';
import { phone } from '../../../test/phone';
import { useServer } from '../../../test/server';

const server = useServer();
const scratch = mkdtempSync(join(tmpdir(), 'guide-backups-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const names = ({ tracks, waypoints, trips }) =>
  [...tracks, ...waypoints, ...trips].map(item => item.name ?? item.title).sort();

async function newPhone() {
  await phone.reset();
  await startBackup();
}
beforeEach(newPhone);

describe('after the server is restored from an older backup', () => {
  async function takeBackup() {
    const dir = join(mkdtempSync(join(scratch, 'run-')), 'old');
    await server.command('backup', dir);
    return () => server.command('restore', dir, '--replace');
  }

  test.each(['before', 'after'])(
    'a phone signed in %s it puts back its edits, photos and deletions',
    async when => {
      const ana = await newAccount(server);
      await signInAs(ana);
      const [renamed, deleted] = [await addTrack('Renamed since'), await addTrack('Deleted since')];
      await app().backUp();
      const restore = await takeBackup();
      if (when === 'after')
        await app()
          .endSignIn('keep')
          .then(() => signInAs(ana));
      await app().trackRecords.update(renamed.id, { name: 'New name' });
      await app().trackRecords.remove(deleted.id);
      await addWaypoint('Made since');
      await app().toggleFavourite('heron-lake');
      await app().backUp();
      const before = await onPhone();

      await phone.goOffline();
      await restore();
      expect(names(await onServer(ana))).toEqual(['Deleted since', 'Renamed since']);
      await phone.goOnline();
      await app().backUp();
      expect(!app().signedInUser.get()).toBe(when === 'after');
      if (when === 'after') await signInAs(ana);
      expect(await onServer(ana)).toEqual(before);
      expect(await onPhone()).toEqual(before);
    },
    120_000,
  );

  test('signing out removes nothing that only the phone still has', async () => {
    await signInAs(await newAccount(server));
    const restore = await takeBackup();
    await addWaypoint('Made since');
    await app().backUp();
    await restore();
    await app().endSignIn('remove');
    expect(names(await onPhone())).toEqual(['Made since']);
  }, 120_000);

  test('an account that it lost leaves its items for the same address, and for nobody else', async () => {
    const ana = await newAccount(server);
    const restore = await takeBackup();
    const bo = await newAccount(server, 'Bo');
    await signInAs(bo);
    await addWaypoint('Bo’s');
    await app().backUp();
    await restore();
    await app().backUp();
    expect(app().lapsedEmail.get()).toBe(bo.credentials.email);

    expect(await signInAs(ana, 'yes')).toBeUndefined();
    await app().endSignIn('remove');
    const { body } = await server.call('POST', '/auth/signup', { body: { ...bo.credentials, displayName: 'Bo' } });
    expect(await signInAs(bo, 'yes')).toBe('Add 1 item to your account?');
    const held = await onServer({ call: (method, path) => server.call(method, path, { token: body.accessToken }) });
    expect([names(held), held.photos.length]).toEqual([['Bo’s'], 2]);
  }, 120_000);
});

describe('an archive', () => {
  let archive;
  async function importIt() {
    const { importArchive, openArchive } = require('../sharing/importArchive');
    await app().files.writeBytes('tmp/in', archive);
    await importArchive(await openArchive('tmp/in'));
    await settleBackup();
  }
  async function settleBackup() {
    for (let passes = 0; passes < 3; passes++) await app().backUp();
  }
  async function archivedOuting() {
    const owner = await newAccount(server);
    await signInAs(owner);
    const [trip, track] = [await addTrip(), await addTrack()];
    await addWaypoint('Trillium', { trackId: track.id, tripId: trip.id });
    await app().backUp();
    await require('../sharing/exportArchive').writeArchive('tmp/out');
    archive = await app().files.readBytes('tmp/out');
    return owner;
  }
  async function deleteAll() {
    for (const records of app().allRecords) for (const { id } of records.get()) await records.remove(id);
  }
  async function expectWholeOuting(account) {
    const held = await onServer(account);
    expect(await onPhone()).toEqual(held);
    expect(held).toMatchObject({
      tracks: [{ points: { length: 5 } }],
      waypoints: [{ trackId: held.tracks[0].id, tripId: held.trips[0].id }],
      trips: [{ name: 'Weekend' }],
      photos: { length: 2 },
    });
  }

  test.each(['has', 'has not'])('brings deleted items back once, when the server %s heard of it', async heard => {
    const ana = await archivedOuting();
    if (heard === 'has not') await phone.goOffline();
    await deleteAll();
    await app().backUp();
    await importIt();
    await phone.goOnline();
    await settleBackup();
    await importIt();
    await expectWholeOuting(ana);
  });

  test('brings them back on a phone that never knew of the deletion', async () => {
    const ana = await archivedOuting();
    await deleteAll();
    await app().backUp();
    await newPhone();
    await importIt();
    await signInAs(ana, 'yes');
    await settleBackup();
    await expectWholeOuting(ana);
  });

  test('from another account is backed up as a copy', async () => {
    const ana = await archivedOuting();
    const original = await onServer(ana);
    await newPhone();
    const bo = await newAccount(server, 'Bo');
    await signInAs(bo);
    await importIt();
    await expectWholeOuting(bo);
    expect(await onServer(ana)).toEqual(original);
  });
});
