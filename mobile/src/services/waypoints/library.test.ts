// Waypoints from photos taken earlier.
import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { cameraPhoto, differenceFromUpright, metadataIn } from '../../../../e2e/support/jpegs';
import { phone } from '../../../test/phone';
import { tap } from '../../../test/taps';
import { aTrack, saveOuting, START_MS, steps, uuid } from '../sharing/test/outing';
import { drafts, openApp, save, step, storedFiles, storedPhoto, type, waypoints } from './test/steps';

const DATA = process.env.GUIDE_TEST_DATA;
const LAST_JULY = Date.parse('2026-07-04T15:30:00Z');

jest.setTimeout(120_000);
beforeEach(async () => {
  await phone.reset();
  await openApp('Map');
  await phone.moveTo(step(500));
  await phone.openLink('parkguide://app/MyTrips?section=waypoints');
});

async function pick(...photos) {
  phone.willPick(...photos);
  await tap('From library');
}

test('a photo keeps its own place and time, and one with neither asks for both', async () => {
  await pick(await cameraPhoto({ place: step(10), takenMs: LAST_JULY }));
  await screen.findByText('From the photo');
  expect(screen.queryByText('When was this taken?')).toBeNull();
  expect(await save()).toMatchObject({
    lat: expect.closeTo(40.001, 7),
    createdAt: '2026-07-04T15:30:00.000Z',
    title: 'Photo, July 4',
  });

  await pick(await cameraPhoto());
  await screen.findByText('Where was this taken?');
  expect(screen.getByText('When was this taken?')).toBeTruthy();
  type(/^Date/, '2026-08-15');
  expect(await save()).toMatchObject({ lat: null, title: 'Photo, August 15' });
});

test('several become a waypoint each, one on its track by its time, and a bad file is named', async () => {
  const { track } = await saveOuting({
    track: aTrack(steps(1, 100), { tripId: uuid(9), endedAt: new Date(START_MS + 990_000).toISOString() }),
    waypoints: [],
  });
  await pick(
    await cameraPhoto({ place: { lat: -33.5, lng: 151.25 }, takenMs: LAST_JULY }),
    { name: 'notes.jpg', bytes: Buffer.from('not a picture') },
    await cameraPhoto({ takenMs: START_MS + 205_000 }),
    await cameraPhoto({ takenMs: LAST_JULY - 1000, place: { lat: 0, lng: 0 } }),
  );
  expect(
    await screen.findByText(/^3 waypoints added\. 1 needs a place\. Not added: notes\.jpg: This photo cannot be read/),
  ).toBeTruthy();
  expect(waypoints()).toMatchObject([
    { lat: expect.closeTo(40.00215, 6), placedBy: 'track', trackId: track.id },
    { lat: -33.5, lng: 151.25, parkId: null, trackId: null },
    { lat: null, placedBy: null },
  ]);
  expect([drafts().length, storedFiles().length]).toEqual([0, 6]);
});

test('photos with no time get no date, title day or visit until one is typed', async () => {
  await pick(await cameraPhoto({ place: step(10) }), await cameraPhoto({ place: step(20) }));
  expect(await screen.findByText('2 waypoints added. 2 need a date.')).toBeTruthy();
  const visits = () => require('../../store/journal').selectVisits(require('../../store/appStore').appStore.getState());
  expect([waypoints().map(({ title }) => title), visits()]).toEqual([['Photo', 'Photo'], []]);
  expect(require('../sharing/shareWaypoint').waypointCaption(waypoints()[0])).not.toMatch(/ 20\d\d\b/);
  expect(screen.getAllByText(/No date/)).toHaveLength(2);

  await phone.openLink(`parkguide://app/Waypoint?waypointId=${waypoints()[0].id}`);
  await tap('Add a date');
  type(/^Date/, '2026-08-15');
  await tap('Save');
  expect(visits()).toMatchObject([{ startDate: '2026-08-15', waypoints: [{ title: 'Photo, August 15' }] }]);
});

test.each([
  [/^This photo cannot be read/, () => Buffer.from('not a picture')],
  ['This photo is larger than 60 MB.', () => Buffer.alloc(60_000_001)],
])('a refusal, %s, leaves nothing behind', async (message, bytes) => {
  await pick({ name: 'bad.jpg', bytes: bytes() });
  expect(await screen.findByText(message)).toBeTruthy();
  expect([drafts(), waypoints(), storedFiles()]).toEqual([[], [], []]);
});

// The phone's picker hands HEIC over as JPEG.
(DATA ? test : test.skip)(
  "real cameras' photos come out upright and clean, at their own places and times",
  async () => {
    const names = ['iphone_hdr_YES.jpg', 'DSCN0021.jpg', 'landscape_6.jpg'];
    const photos = names.map(name => ({ name, bytes: fs.readFileSync(path.join(DATA, 'photos', name)) }));
    await pick(...photos);
    await screen.findByText('3 waypoints added. 1 needs a place. 1 needs a date.', {}, { timeout: 60_000 });
    const [undated, iphone, nikon] = waypoints();
    expect(iphone).toMatchObject({
      lat: expect.closeTo(40.44697, 4),
      lng: expect.closeTo(-3.72475, 4),
      createdAt: expect.stringMatching(/^2015-04-1/),
    });
    expect(nikon).toMatchObject({
      lat: expect.closeTo(43.46708, 4),
      lng: expect.closeTo(11.88454, 4),
      createdAt: expect.stringMatching(/^2008-10-22/),
    });
    for (const [index, waypoint] of [iphone, nikon, undated].entries()) {
      expect(metadataIn(storedPhoto(waypoint))).toEqual([]);
      expect(await differenceFromUpright(storedPhoto(waypoint), photos[index].bytes)).toBeLessThan(8);
    }
  },
);
