// Planning on the phone's own adapters: database, map page, share sheet and calendar.
import { readGpx } from '@guide/core/formats';
import { act, fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';

const CORNERS = [
  [-77, 40],
  [-76.99, 40],
  [-76.99, 40.01],
  [-77, 40.01],
];
const collection = features => JSON.stringify({ type: 'FeatureCollection', features });
const feature = (name, type, coordinates) => ({
  type: 'Feature',
  properties: { name },
  geometry: { type, coordinates },
});
const FILES = {
  'guide.json': JSON.stringify({ name: 'Test Parks', state: 'PA', timeZone: 'America/New_York' }),
  'parks.csv': 'id,name,lat,lng,activities,phone\npine,Mount Pine,40.005,-76.995,hiking; camping,+12025550123',
  'pine/layers.json': JSON.stringify({
    trails: [{ file: 'trails.geojson', name: 'name' }],
    facilities: [{ file: 'lots.geojson', name: 'name', type: 'parking' }],
  }),
  'pine/trails.geojson': collection(
    ['South', 'East', 'North', 'West'].map((side, i) =>
      feature(`${side} Trail`, 'LineString', [CORNERS[i], CORNERS[(i + 1) % 4]]),
    ),
  ),
  'pine/lots.geojson': collection([feature('Corner Lot', 'Point', CORNERS[0])]),
};
const content = fs.mkdtempSync(path.join(os.tmpdir(), 'guide-content-'));
fs.mkdirSync(path.join(content, 'pine'));
for (const [name, text] of Object.entries(FILES)) fs.writeFileSync(path.join(content, name), text);

jest.setTimeout(120_000);
useServer(content);
beforeEach(() => phone.reset());
afterAll(() => fs.rmSync(content, { recursive: true }));

const trips = () => require('../services/records').tripRecords.get();

async function press(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1)!);
  await phone.settle();
}

async function pressLabel(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
  await phone.settle();
}

async function tapMap(lat, lng) {
  await act(async () => phone.page('terrain').send({ kind: 'press', place: { lat, lng } }));
  await phone.settle();
}

async function startPlanning() {
  await launchApp();
  await phone.openLink('parkguide://park/pine');
  await pressLabel('Plan a trip');
  await pressLabel('Next weekend');
}

async function drawLoop() {
  await pressLabel('Next');
  await press('Make a walk');
  await tapMap(40.0001, -77);
  await tapMap(40.005, -76.995);
  expect(await screen.findByText('There is no trail there. Tap closer to one.')).toBeTruthy();
  await tapMap(40.005, -76.9901);
  await pressLabel('Close the loop');
  await pressLabel('Save walk');
}

test('a drawn loop survives a restart, and leaves as text, GPX and a calendar entry', async () => {
  await startPlanning();
  await drawLoop();
  await phone.kill();
  await launchApp();
  expect(await screen.findByLabelText('Loop: 2.4 mi')).toBeTruthy();
  await pressLabel('Skip');
  await pressLabel('Share plan');
  for (const way of ['Send the plan', 'Send a GPX file', 'Add to my calendar']) await press(way);

  const [{ text }, { files }] = phone.state.shares;
  expect(text).toContain('Trailhead: Corner Lot');
  expect(text).toContain('South Trail > East Trail > North Trail > West Trail');
  expect(text).toContain('Park phone: (202) 555-0123');
  expect(readGpx(Buffer.from(files[0].bytes).toString()).tracks[0].points.length).toBeGreaterThan(4);
  expect(phone.state.calendarEvents).toMatchObject([{ title: 'Weekend at Mount Pine', allDay: true }]);
  expect(trips()).toHaveLength(1);
});

test('a walk can be made from a list, without the map', async () => {
  await startPlanning();
  await press('Next');
  await press('Make a walk');
  for (const place of ['Corner Lot', 'North Trail']) {
    await pressLabel('Add a point from a list');
    await press(place);
  }
  await press('Save walk');
  expect(trips()[0].stops).toMatchObject([{ kind: 'walk', points: [{ lat: 40, lng: -77 }, { lat: 40.01 }] }]);
});

test('editing keeps one trip, duplicating makes a second, and a failed save is shown', async () => {
  await startPlanning();
  await pressLabel('Skip');
  await pressLabel('Trip options');
  await press('Change parks, dates or pace');
  await pressLabel('Today');
  await pressLabel('Done');
  expect(trips().map(trip => trip.name)).toEqual(['A day at Mount Pine']);

  await pressLabel('Trip options');
  await press('Duplicate');
  expect(trips().map(trip => trip.name)).toEqual(['Copy of A day at Mount Pine', 'A day at Mount Pine']);
  await pressLabel('Trip options');
  await press('Delete');
  await press('Delete');
  expect(trips()).toHaveLength(1);

  await pressLabel(/^Packing: 0 of/);
  phone.fillDisk();
  await press('Drinking water');
  expect(await screen.findByText(/^The phone is out of space/)).toBeTruthy();
  expect(trips()[0].packing.packed).toEqual([]);
});

test('what is recorded during a started visit joins the trip, even a week early', async () => {
  await startPlanning();
  await drawLoop();
  await pressLabel('Skip');
  await phone.goOffline();
  await pressLabel('Start visit');
  await phone.moveTo({ lat: 40, lng: -77 });
  const { currentTripId } = require('../services/trips/currentTrip');
  expect([currentTripId('pine', Date.now()), currentTripId('another', Date.now())]).toEqual([trips()[0].id, null]);
  await pressLabel('End visit');
  expect(currentTripId('pine', Date.now())).toBeNull();
});

test('a plan does not give away where a rare plant grows', async () => {
  await startPlanning();
  const { waypointRecords } = require('../services/records');
  const { aWaypoint } = require('../services/sharing/test/outing');
  await act(() =>
    waypointRecords.save({
      ...aWaypoint(1),
      title: 'Orchid',
      type: 'plant',
      privacy: null,
      parkId: 'pine',
      lat: 40.00765,
      lng: -76.99,
    }),
  );
  await pressLabel('Next');
  for (const name of ['Corner Lot', 'Orchid']) {
    await press('Add a stop');
    fireEvent.changeText(screen.getByPlaceholderText('Find by name'), name);
    await press(name);
  }
  await pressLabel('Skip');
  await pressLabel('Share plan');
  for (const way of ['Send the plan', 'Send a GPX file']) await press(way);

  const [{ text }, { files }] = phone.state.shares;
  const { tracks, waypoints } = readGpx(Buffer.from(files[0].bytes).toString());
  expect(text).toContain('Orchid');
  expect(text).not.toMatch(/40\.007|East Trail/);
  expect([tracks, waypoints.map(({ name }) => name)]).toEqual([[], ['Corner Lot']]);
});
