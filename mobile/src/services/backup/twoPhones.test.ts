import fc from 'fast-check';
import {
  addPhoto,
  addTrack,
  addTrip,
  addWaypoint,
  app,
  newAccount,
  onPhone,
  onServer,
  secondPhone,
  signInAs,
  startBackup,
  useLossyLine,
} from '../../../test/accounts';
import { phone } from '../../../test/phone';
import { useServer } from '../../../test/server';

const server = useServer();
const line = useLossyLine();

const RUNS = Number(process.env.BACKUP_RUNS ?? 6);
const ACTS = [
  'add',
  'add',
  'edit',
  'edit',
  'photo',
  'photo',
  'unphoto',
  'remove',
  'favourite',
  'sync',
  'sync',
  'sync',
  'swap',
  'swap',
  'die',
];
const FATES = ['arrives', 'arrives', 'arrives', 'arrives', 'arrives', 'lostReply', 'lostReply', 'lostRequest'];

const anAct = fc.record({
  act: fc.noBias(fc.constantFrom(...ACTS)),
  pick: fc.noBias(fc.nat(59)),
  fates: fc.array(fc.noBias(fc.constantFrom(...FATES)), { minLength: 12, maxLength: 12 }),
});

/** Gives each request that follows the next fate in turn. The phone dies, if asked to, as one leaves it. */
function setFates(fates: string[], dieAt = Infinity) {
  let count = 0;
  const fate = () => fates[count % fates.length];
  line.losesReply = () => fate() === 'lostReply';
  return new Promise<void>(die => {
    phone.state.intercept = () => {
      if (++count === dieAt) die();
      return fate() === 'lostRequest' ? 'drop' : undefined;
    };
  });
}

async function play(acts) {
  await phone.reset();
  await startBackup();
  const ana = await newAccount(server);
  const swap = secondPhone();
  await signInAs(ana);
  await swap();
  await signInAs(ana);

  const expected = new Map<string, { label: string; photoIds: string[] }>();
  const favourites = new Set<string>();
  let hand = 0;
  for (const [turn, { act, pick, fates }] of acts.entries()) {
    // Between syncs the phone has no way through, so that what it does by itself cannot hide a fault.
    void setFates(['lostRequest']);
    const label = `Turn ${turn}`;
    const owned = app().allRecords.flatMap(records => records.get().map(record => ({ records, record })));
    const { records, record } = owned.sort((a, b) => a.record.revision - b.record.revision)[pick % owned.length] ?? {};
    const relabel = (change = {}) => records.update(record.id, { [record.title ? 'title' : 'name']: label, ...change });

    if (act === 'add') {
      const { id, photos = [] } = await [addTrack, addWaypoint, addTrip, addWaypoint][pick % 4](label);
      expected.set(id, { label, photoIds: photos.map(photo => photo.id) });
    } else if (act === 'favourite') {
      // Each phone has parks of its own, since two phones' toggles of one park have no right answer.
      const parkId = `park-${hand}-${pick % 2}`;
      if (!favourites.delete(parkId)) favourites.add(parkId);
      await app().toggleFavourite(parkId);
    } else if (act === 'sync') {
      void setFates(fates);
      await app().backUp();
    } else if (act === 'die') {
      await Promise.race([setFates(fates, 1 + (pick % 8)), app().backUp()]);
      await phone.kill();
      await startBackup();
    } else if (act === 'swap') {
      await swap();
      hand = 1 - hand;
    } else if (record && act === 'remove') {
      await records.remove(record.id);
      expected.delete(record.id);
    } else if (record?.photos?.length && act === 'unphoto') {
      const gone = record.photos[pick % record.photos.length].id;
      await app().removePhoto(record.id, gone);
      await relabel();
      const photoIds = expected.get(record.id)?.photoIds.filter(id => id !== gone);
      if (photoIds) expected.set(record.id, { label, photoIds });
    } else if (record) {
      const added = act === 'photo' && record.photos ? [await addPhoto(record.id)] : [];
      await relabel(added.length ? { photos: [...record.photos, ...added] } : {});
      const photoIds = expected.get(record.id)?.photoIds.concat(added.map(photo => photo.id));
      if (photoIds) expected.set(record.id, { label, photoIds });
    }
    phone.sleep(10);
  }

  void setFates(['arrives']);
  const phones = [];
  for (let visit = 0; visit < 4; visit++) {
    await app().backUp();
    phones[visit % 2] = await onPhone();
    if (visit < 3) await swap();
  }
  const held = await onServer(ana);
  expect(phones).toEqual([held, held]);
  const items = [...held.tracks, ...held.waypoints, ...held.trips];
  expect(new Map(items.map(item => [item.id, item.name ?? item.title]))).toEqual(
    new Map([...expected].map(([id, { label }]) => [id, label])),
  );
  for (const { id, photos, uploadedPhotoIds } of held.waypoints) {
    expect(uploadedPhotoIds).toEqual(photos.map(photo => photo.id));
    expect([...uploadedPhotoIds].sort()).toEqual(expected.get(id)!.photoIds.sort());
  }
  expect(held.favourites).toEqual([...favourites].sort());
}

test(
  'two phones with edits, deletions, lost replies and restarts end equal to the server, with the last edit of each item and every photo not removed',
  () =>
    fc.assert(fc.asyncProperty(fc.array(anAct, { minLength: 40, maxLength: 40 }), play), {
      seed: 9,
      numRuns: RUNS,
      endOnFailure: true,
    }),
  RUNS * 60_000,
);
