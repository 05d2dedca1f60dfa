// A planned day, out in the park: its stops on the map, guidance along them, and closures on the way.
import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';
import { tap } from '../../test/taps';
import { save, takePhoto } from '../services/waypoints/test/steps';

/** In hundreds of metres east and north of the car park. */
const at = (east: number, north: number) => ({ lat: 40 + north / 1112, lng: -77 + east / 852 });
const position = ([east, north]: number[]) => [at(east, north).lng, at(east, north).lat];
const layer = (type: string, shapes: [string, number[][]][]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: shapes.map(([name, places]) => ({
      type: 'Feature',
      properties: { name, uses: 'hike; bike' },
      geometry: { type, coordinates: type === 'Point' ? position(places[0]) : places.map(position) },
    })),
  });
// prettier-ignore
const FILES = {
  'guide.json': '{"name":"Test Parks","state":"PA","timeZone":"America/New_York"}',
  'parks.csv': 'id,name,lat,lng\npine,Mount Pine,40,-77',
  'pine/layers.json': JSON.stringify({
    trails: [{ file: 'trails.geojson', name: 'name', uses: 'uses' }],
    facilities: [{ file: 'lots.geojson', name: 'name', type: 'parking' }],
  }),
  'pine/trails.geojson': layer('LineString', [
    ['First Trail', [[0, 0], [10, 0]]],
    ['Ford Trail', [[10, 0], [20, 0]]],
    ['High Trail', [[10, 0], [10, 5], [20, 5], [20, 0]]],
    ['Last Trail', [[20, 0], [30, 0]]],
  ]),
  'pine/lots.geojson': layer('Point', [['', [[0, 0]]], ['', [[30, 0]]]]),
};
const content = fs.mkdtempSync(path.join(os.tmpdir(), 'guide-content-'));
fs.mkdirSync(path.join(content, 'pine'));
for (const [name, text] of Object.entries(FILES)) fs.writeFileSync(path.join(content, name), text);
jest.setTimeout(120_000);
const server = useServer(content);
afterAll(() => fs.rmSync(content, { recursive: true }));

const way = () => require('../services/guidance/state').plannedWay.get();
const trailsAhead = () => [...new Set(way().walk.cues.map(({ name }) => name))].filter(Boolean);
const trip = () => require('../services/records').tripRecords.get()[0];

async function stepThrough(...places: number[][]) {
  for (const [east, north] of places) {
    phone.sleep(60_000);
    await phone.moveTo(at(east, north));
  }
}
const along = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, i) => [from + i, 0]);

const close = (...trails: string[]) => closeFrom('2020-01-01 08:00', trails);

async function closeFrom(start: string, trails: string[]) {
  const rows = trails.map(name => `${name[0] + name[1]},pine,warning,${start},${name},Flood`);
  const header = 'id,park_id,severity,starts_at,closed_trails,title';
  fs.writeFileSync(path.join(content, 'advisories.csv'), [header, ...rows].join('\n'));
  await server.command('load', content);
  await phone.wait(5 * 60_000);
}

async function startVisit(use = 'hike') {
  const { draftTrip, todayAt } = require('../services/trips/tripEdits');
  const { newStop } = require('../services/trips/stops');
  const date = todayAt({ parkIds: ['pine'] });
  const saved = await require('../services/records').tripRecords.save({
    ...draftTrip(['pine'], { startDate: date, endDate: date }),
    wizardStep: null,
    pace: 'relaxed',
    booking: { confirmation: '', campsite: '12', note: '', place: at(10, 5) },
    stops: [newStop({ kind: 'walk', name: 'Across', parkId: 'pine', use, points: [at(0, 0), at(30, 0)] })],
  });
  await phone.openLink(`parkguide://app/Trip?tripId=${saved.id}`);
  await tap('Start visit');
  await screen.findByRole('button', { name: 'Follow Across' });
  await phone.moveTo(at(0, 0));
}

beforeEach(async () => {
  await phone.reset();
  phone.shiftClock(new Date().setUTCHours(15) - Date.now());
  await launchApp();
});

test.each(['hike', 'bike'])('following a %s stop takes the time that the plan gave', async use => {
  await startVisit(use);
  const [, time] = (await screen.findByText(/^1.9 mi · /)).props.children.split(' · ');
  await tap('Follow Across');
  expect(await screen.findByText(time)).toBeTruthy();
  expect(time).toMatch(use === 'bike' ? /^1\d min$/ : /^(5\d min|1 h)/);
});

test('a walk can be turned round, and once it is done the card offers the campsite', async () => {
  await startVisit();
  await tap('Follow Across');
  await stepThrough(...along(1, 12), ...along(7, 11).reverse());
  expect(await screen.findByText('Wrong way')).toBeTruthy();
  await tap('Reverse direction');
  expect(trailsAhead()).toEqual(['Last Trail', 'Ford Trail', 'First Trail']);
  await stepThrough(...along(0, 6).reverse());
  await tap('Done');
  await tap('Guide me to My campsite');
  expect(await screen.findByText('0.9 mi to your campsite')).toBeTruthy();

  await stepThrough(...along(1, 14));
  await tap('New route from here');
  expect(await screen.findByText('0.6 mi to your campsite')).toBeTruthy();
  expect(screen.queryByText('Off route')).toBeNull();

  await stepThrough(...along(10, 13).reverse(), [10, 1], [10, 2], [10, 3], [10, 4], [10, 5]);
  await tap('Done');
  expect(await screen.findByText('Today’s stops are done.')).toBeTruthy();

  await phone.kill();
  await launchApp();
  expect(await screen.findByText('Today’s stops are done.')).toBeTruthy();
});

test('while recording, the Guide sheet has the day’s stops, and a way back for a car that was not marked', async () => {
  await startVisit();
  await phone.openLink(
    `parkguide://app/Map?facilityId=${require('../services/catalog').catalog.get().facilities[0].id}`,
  );
  await screen.findByRole('button', { name: 'Guide me to Parking' });
  for (const name of ['Record', 'Start recording', 'Start recording']) await tap(name);
  await stepThrough(...along(0, 8));
  await tap('Guide');
  await tap(/^Across/);
  expect(await screen.findByText('1.4 mi left on Across')).toBeTruthy();
  expect(screen.getByLabelText(/^Hike: \d+:\d\d/)).toBeTruthy();
  await tap('Guide');
  await tap(/^Back to the start/);
  expect(await screen.findByText('0.5 mi to your start')).toBeTruthy();
});

test('a photo on a park trail far from its pin is in the park, joins the trip, and is in the recap', async () => {
  await startVisit();
  await stepThrough([15, 0]);
  await takePhoto();
  const waypoint = await save();
  expect(waypoint.parkId).toBe('pine');

  await tap('End visit');
  await tap('See this visit');
  await tap(new RegExp(waypoint.title));
  await tap('Add to trip');
  await tap(new RegExp(`^${trip().name}: `));
  expect(trip().stops[1]).toMatchObject({ kind: 'waypoint', refId: waypoint.id, day: 0 });
});

test('nameless car parks are told apart, the nearest to the last stop first', async () => {
  await startVisit();
  await phone.openLink(`parkguide://app/TripDay?tripId=${trip().id}&day=0`);
  await tap(/^Add a stop/);
  await tap('Parking', 'checkbox');
  expect(screen.getAllByText(/^By /).map(({ props }) => props.children)).toEqual([
    expect.stringMatching(/^By Last Trail/),
    'By First Trail · 1.9 mi W of your last stop',
  ]);
});

describe('a new closure', () => {
  const buzzes = () => phone.state.vibrations.filter(Array.isArray).length;
  afterEach(() => close());

  test('says nothing if it is behind, leads round it if it is ahead, and warns if there is no way round', async () => {
    await startVisit();
    await tap('Follow Across');
    await stepThrough(...along(1, 5));
    await close('Ford Trail');
    expect(await screen.findByText('Goes around a closed trail.')).toBeTruthy();
    expect(trailsAhead()).toEqual(['First Trail', 'High Trail', 'Last Trail']);
    expect(screen.getByText('2.2 mi left on Across')).toBeTruthy();

    await stepThrough(...along(6, 10), [10, 1], [10, 2]);
    await close('Ford Trail', 'First Trail');
    expect([buzzes(), way().usesClosed]).toEqual([1, false]);

    await close('Ford Trail', 'First Trail', 'Last Trail');
    expect(await screen.findByText('Part of this way is closed.')).toBeTruthy();
    expect(buzzes()).toBe(2);
    await close('Last Trail');
    await stepThrough([10, 2]);
    await tap('Lead me out');
    expect(await screen.findByText('0.7 mi to Parking')).toBeTruthy();
  });

  test('leads round it when its set time comes', async () => {
    await startVisit();
    await tap('Follow Across');
    await closeFrom(new Date(Date.now() + 20 * 60_000).toISOString(), ['Ford Trail']);
    await stepThrough([1, 0]);
    expect(trailsAhead()).toContain('Ford Trail');
    phone.sleep(15 * 60_000);
    await stepThrough([2, 0]);
    expect(await screen.findByText('Goes around a closed trail.')).toBeTruthy();
    expect([buzzes(), trailsAhead()]).toEqual([1, ['First Trail', 'High Trail', 'Last Trail']]);
  });

  test('is told of on a way that already leads off a closed trail, whose notice goes once that is left', async () => {
    await tap('Map', 'tab');
    await stepThrough([8, 0]);
    await require('../services/guide').startGuidance({ kind: 'place', targets: [{ name: 'Lot', ...at(30, 0) }] });
    await close('First Trail');
    expect(await screen.findByText('Part of this way is closed.')).toBeTruthy();
    await close('First Trail', 'Ford Trail');
    await waitFor(() => expect(trailsAhead()).toEqual(['First Trail', 'High Trail', 'Last Trail']));
    await stepThrough([9, 0], [10, 0], [10, 1], [10, 2]);
    await waitFor(() => expect(screen.queryByText('Part of this way is closed.')).toBeNull());
  });

  test('changes the way to a place', async () => {
    await tap('Map', 'tab');
    await stepThrough([2, 0]);
    await require('../services/guide').startGuidance({ kind: 'place', targets: [{ name: 'Lot', ...at(30, 0) }] });
    await close('Ford Trail');
    expect(await screen.findByText('Goes around a closed trail.')).toBeTruthy();
    expect(trailsAhead()).toEqual(['First Trail', 'High Trail', 'Last Trail']);
  });
});
