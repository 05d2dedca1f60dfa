import { fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { makePark } from '../../../core/src/search/test/labelled';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';

const FILES = {
  'guide.json': JSON.stringify({ name: 'Test Parks', state: 'PA', timeZone: 'America/New_York' }),
  'parks.csv': `id,name,lat,lng,region,activities,featured,summary,summary_es,policy,phone
canon,Cañón Verde,40.5,-77,Western,camping; hiking,yes,A green canyon.,Un cañón verde.,Dogs on a leash.,+12025550123
marys,Saint Mary's,40.1,-77,Eastern,camping; fishing,,,,,
pine,Mount Pine,40.2,-77,Eastern,hiking,,,,,
hickory,Hickory,40.3,-77,Western,fishing,,,,,`,
  'advisories.csv': `id,park_id,severity,starts_at,title
bees,hickory,info,2020-06-01T00:00:00Z,Bees at the picnic area
fire,pine,critical,2020-01-01T00:00:00Z,Park closed: fire`,
};
const content = fs.mkdtempSync(path.join(os.tmpdir(), 'guide-content-'));
for (const [name, text] of Object.entries(FILES)) fs.writeFileSync(path.join(content, name), text);

// The build writes this file, from whichever content it was given.
const mockSnapshot = {
  guide: JSON.parse(FILES['guide.json']),
  takenAt: '2020-01-01T00:00:00Z',
  parks: [],
  photos: [],
  covers: {},
};
jest.mock('../generated/snapshot.json', () => mockSnapshot);

useServer(content);
beforeEach(() => {
  mockSnapshot.parks = [];
  return phone.reset();
});
afterAll(() => fs.rmSync(content, { recursive: true }));

const PARK_NAME = /^(Cañón Verde|Saint Mary's|Mount Pine|Hickory)$/;
const listed = () => screen.queryAllByText(PARK_NAME).map(text => text.props.children);

async function press(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await phone.settle();
}

async function searchFor(text) {
  await press('Search');
  await screen.findByLabelText('Near me');
  fireEvent.changeText(screen.getByPlaceholderText('Find a park, trail or campsite'), text);
  await phone.settle();
}

test('a fresh install shows park photos and the critical advisory, and holds nothing of the visitor’s', async () => {
  await launchApp();
  const [photo] = await screen.findAllByLabelText('Cañón Verde');
  expect(fs.statSync(decodeURI(photo.props.source.uri.replace('file://', ''))).size).toBeGreaterThan(1000);
  expect(screen.getByText('Park closed: fire')).toBeTruthy();
  expect(screen.getByText('1 more advisory')).toBeTruthy();
  expect(screen.getByText('Last updated just now')).toBeTruthy();
  const { trackRecords, waypointRecords } = require('../services/records');
  const { emergencyContacts } = require('../services/emergencyContacts');
  expect([trackRecords.get(), waypointRecords.get(), emergencyContacts.get()]).toEqual([[], [], []]);
});

test('in airplane mode, after a restart, search finds parks by activity and by misspelt name', async () => {
  await launchApp();
  await phone.goOffline();
  await phone.kill();
  await launchApp();
  await searchFor('camping');
  expect(listed()).toEqual(['Cañón Verde', "Saint Mary's"]);
  expect(screen.getByText('2 of 4 parks')).toBeTruthy();
  for (const [typed, name] of [
    ['canon', 'Cañón Verde'],
    ['st marys', "Saint Mary's"],
    ['hickry', 'Hickory'],
    ['mt pine', 'Mount Pine'],
  ]) {
    await searchFor(typed);
    expect(listed()).toEqual([name]);
  }
  expect(screen.getByText('Park closed: fire')).toBeTruthy();

  await searchFor('xqzt');
  expect(screen.getByText('No parks match')).toBeTruthy();
  await press('Clear filters');
  expect(listed()).toHaveLength(4);
});

test('Near me asks for the position only when tapped, and then measures from it', async () => {
  phone.state.permissions.location = 'askable';
  await launchApp();
  await searchFor('fishing');
  expect(phone.state.prompts).toEqual([]);
  await press('Near me');
  expect(screen.getByText('Finding your position…')).toBeTruthy();
  await phone.moveTo({ lat: 40, lng: -77 });
  expect(screen.getByText('Eastern · 6.9 mi')).toBeTruthy();
  expect(screen.getByText('Western · 21 mi')).toBeTruthy();
});

test('in Spanish, a park shows the English policy that has no translation, and says what is unpublished', async () => {
  phone.state.locale.languages = ['es'];
  await launchApp();
  await phone.openLink('parkguide://park/canon');
  expect(await screen.findByText('Un cañón verde.')).toBeTruthy();
  expect(screen.getByText('Normas del parque')).toBeTruthy();
  expect(screen.getByText('Dogs on a leash.')).toBeTruthy();
  expect(screen.getByText('Senderos · Horario · Tarifas · Dirección · Accesibilidad · Servicios')).toBeTruthy();
});

test('a park page calls, gives directions, and keeps a favourite with no account', async () => {
  await launchApp();
  await phone.openLink('parkguide://park/canon');
  fireEvent.press(await screen.findByText('Call the park'));
  await press('Directions');
  expect(phone.state.openedUrls).toEqual(['tel:+12025550123', expect.stringContaining('40.500000,-77.000000')]);
  await press('Add to favorites');
  await phone.kill();
  await launchApp();
  expect(await screen.findByText('Your favorites', { includeHiddenElements: true })).toBeTruthy();
});

test('a first launch with no signal and no bundled parks says so, and fills in when a signal comes', async () => {
  await phone.goOffline();
  await launchApp();
  await press('Search');
  expect(await screen.findByText('No parks yet')).toBeTruthy();
  await phone.goOnline();
  expect(await screen.findByText('4 parks')).toBeTruthy();
});

test('a first launch with no signal searches the parks that ship in the app', async () => {
  mockSnapshot.parks = [makePark('hickory', 'Hickory', { activities: ['camping'] }), makePark('pine', 'Mount Pine')];
  await phone.goOffline();
  await launchApp();
  await searchFor('camping');
  expect(listed()).toEqual(['Hickory']);
});
