import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readGpx } from '@guide/core/formats';
import { TripSchema } from '@guide/core/model';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import * as v from 'valibot';
import { phone } from '../../../test/phone';
import { aTrack, aWaypoint, openPhone, saveOuting, steps, uuid } from './test/outing';

const app = () => ({
  ...require('./exportArchive'),
  ...require('./importArchive'),
  ...require('./archivedValues'),
  ...require('../records'),
  ...require('../../device/files'),
});

async function everythingOnPhone() {
  const { trackRecords, waypointRecords, tripRecords, valuesToArchive } = app();
  const folder = phone.pathOf('photos');
  const names = existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort() : [];
  return {
    records: [trackRecords, waypointRecords, tripRecords].map(records => records.get()),
    points: await require('../../db/pointsTable').readPoints(uuid(1)),
    photos: names
      .filter(name => statSync(join(folder, name)).isFile())
      .map(name => [name, readFileSync(join(folder, name), 'base64')]),
    values: valuesToArchive(),
  };
}

async function restore(bytes) {
  await app().files.writeBytes('tmp/in', bytes);
  await app().importArchive(await app().openArchive('tmp/in'));
}

let archive;
let before;

beforeAll(async () => {
  await openPhone();
  const track = aTrack([...steps(-20, 4200), ...steps(4300, 4310, { seg: 1, alt: null, acc: null })], {
    name: 'Ñandú 🌲 <b>',
  });
  await saveOuting({
    track,
    waypoints: [aWaypoint(1), aWaypoint(2, { privacy: 'hidden' }), aWaypoint(3, { lat: null, lng: null, photos: [] })],
  });
  await app().tripRecords.save(
    v.parse(TripSchema, { id: uuid(9), name: 'Weekend', startDate: '2027-01-09', endDate: '2027-01-10' }),
  );
  await require('../favourites').toggleFavourite('heron');
  await require('../settings').chosenUnits.set('metric');
  await require('../emergencyContacts').saveEmergencyContact({
    id: uuid(8),
    name: 'Ana',
    phone: '+12025550123',
    email: null,
  });
  await require('../journal/visitEdits').editVisit('2027-01-09_heron', { title: 'First snow', note: 'Cold.' });
  before = await everythingOnPhone();
  await app().writeArchive('tmp/out');
  archive = readFileSync(phone.pathOf('tmp/out'));
});

beforeEach(async () => {
  await phone.reset();
  await openPhone();
});

test('export then import on a fresh install loses nothing, and a second import doubles nothing', async () => {
  expect([before.points.length, before.photos.length]).toEqual([4232, 4]);
  await restore(archive);
  await restore(archive);
  await phone.kill();
  await openPhone();
  expect(await everythingOnPhone()).toEqual(before);
});

test.each([
  ['Finder', name => `My guide/${name}`, { '__MACOSX/My guide/._archive.json': strToU8('x') }],
  ['PowerShell', name => `My guide/${name}`.replace(/\//g, '\\'), {}],
])('an archive that %s unpacked and packed again restores the same', async (_who, rename, more) => {
  const entries = Object.entries(unzipSync(archive)).map(([name, bytes]) => [rename(name), bytes]);
  await restore(zipSync({ ...more, ...Object.fromEntries(entries) }));
  expect(await everythingOnPhone()).toEqual(before);
});

test('an archive exported in the evening is named for that day', async () => {
  const evening = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T21:00-05:00'));
  jest.spyOn(require('../prompts'), 'askYesOrNo').mockResolvedValue(true);
  const shareOut = jest.spyOn(require('./shareOut'), 'shareOut').mockResolvedValue('shared');
  await app().exportEverything();
  evening.mockRestore();
  expect(shareOut.mock.calls[0][0].files[0].name).toContain('2027-01-09');
});

test('the archive is complete, and says so', () => {
  const entries = unzipSync(archive);
  expect(strFromU8(entries['README.txt'])).toMatch(/is complete.*hidden ones too/);
  expect(readGpx(strFromU8(entries['gpx/waypoints.gpx'])).waypoints.map(place => place.name)).toEqual([
    'Sight 2',
    'Sight 1',
  ]);
});

test('an emergency contact that there is no room for is named beforehand', async () => {
  const { values } = JSON.parse(strFromU8(unzipSync(archive)['archive.json']));
  const { saveEmergencyContact } = require('../emergencyContacts');
  for (const n of [1, 2, 3, 4, 5]) {
    expect(app().contactsLeftOut(values)).toEqual([]);
    await saveEmergencyContact({ id: uuid(20 + n), name: `Friend ${n}`, phone: `+1202555010${n}`, email: null });
  }
  expect(app().contactsLeftOut(values)).toMatchObject([{ name: 'Ana' }]);
});

test('a later edit on the phone stays', async () => {
  await restore(archive);
  await app().trackRecords.update(uuid(1), { name: 'Renamed' });
  await restore(archive);
  expect(app().trackRecords.find(uuid(1)).name).toBe('Renamed');
});

test.each([1, 2 ** 50])(
  'a photo that only the archive or only the phone has is kept, whichever is later (%d)',
  async revision => {
    const photos = [{ id: uuid(777), width: 4, height: 3 }];
    await app().waypointRecords.reconcile(uuid(101), () => aWaypoint(1, { photos, revision }));
    await restore(archive);
    expect(
      app()
        .waypointRecords.find(uuid(101))
        .photos.map(({ id }) => id)
        .sort(),
    ).toEqual([uuid(201), uuid(777)]);
    expect(existsSync(phone.pathOf(`photos/${uuid(101)}/${uuid(201)}.jpg`))).toBe(true);
  },
);

test('an import cut short by a full disk is finished by the next', async () => {
  await app().files.writeBytes('tmp/in', archive);
  phone.fillDisk(400);
  await expect(app().importArchive(await app().openArchive('tmp/in'))).rejects.toMatchObject({ name: 'DiskFullError' });
  phone.freeDisk();
  await restore(archive);
  expect(await everythingOnPhone()).toEqual(before);
});

const editIndex = (from, to) => entries => ({
  ...entries,
  'archive.json': strToU8(strFromU8(entries['archive.json']).replace(from, to)),
});

test.each([
  ['another zip', () => ({ 'a.txt': strToU8('a') }), /not an archive/],
  [
    'a missing photo',
    entries => Object.fromEntries(Object.entries(entries).filter(([name]) => !name.endsWith('thumb.jpg'))),
    /thumb.jpg is missing/,
  ],
  ['an id that is a path', editIndex(uuid(101), '../../x'), /waypoints.2.id/],
  ['a bad setting', editIndex('"metric"', '7'), /\(units\)/],
])('%s is refused before anything is written', async (_, spoil, message) => {
  await expect(restore(zipSync(spoil(unzipSync(archive))))).rejects.toThrow(message);
  expect(await everythingOnPhone()).toMatchObject({ records: [[], [], []], photos: [] });
});
