// A new editor sets up a real forest from its agency's raw files, and closes a trail that a visitor is about to walk.
import { join } from 'node:path';
import { metresBetween } from '@guide/core/geo';
import { buildNetwork, routeBetween } from '@guide/core/trails';
import { expect, test } from './support/app';
import { DESK, newEditor, type Editor } from './support/editor';
import { TEST_DATA } from './support/settings';

const PARK_ID = 'erving-state-forest';
const TRAILHEAD = { lat: 42.62192, lng: -72.38239 };
const FAR_TRAILHEAD = { lat: 42.60127, lng: -72.37288 };
const CLOSED = 'Mountain Road';
const METRES_PER_MILE = 1609.344;

const rawFile = (name: string) => join(TEST_DATA!, 'erving', PARK_ID, name);

async function upload(editor: Editor, name: string) {
  await editor.open(`/parks/${PARK_ID}/edit`);
  await editor.follow('Import map data');
  await editor.field('File').setInputFiles(rawFile(name));
  await editor.press('Continue');
}

async function filter(editor: Editor, label: string, attribute: string, ...values: string[]) {
  await editor.choose(label, attribute);
  await editor.tick(...values.map(value => new RegExp(`^${value} · `)));
}

async function apply(editor: Editor, counts: RegExp) {
  await expect(editor.page.getByRole('region', { name: 'Preview' })).toContainText(counts);
  await editor.press('Apply the import');
  await editor.sees('Imported');
}

async function importLayers(editor: Editor) {
  await upload(editor, 'parcels.zip');
  await filter(editor, 'Keep only by', 'SITE_NAME', 'Erving State Forest');
  await apply(editor, /1 changed/);

  await upload(editor, 'roads-and-trails.zip');
  await filter(editor, 'Keep only by', 'TYPE', 'Trail', 'Forest Road/Trail');
  await editor.checkPage('console-import');
  await apply(editor, /225 added.*114 skipped.*63,457 m/s);
  await editor.follow('Import more from this file');
  await editor.choose('Import as', 'roads');
  await filter(editor, 'Keep only by', 'TYPE', 'Public Road', 'Administrative Road', 'Other');
  await filter(editor, 'Leave out by', 'NAME', 'Route 2');
  await apply(editor, /110 added/);

  await upload(editor, 'points.zip');
  await filter(editor, 'Keep only by', 'TYPE', 'Trailhead', 'Parking Area', 'Picnic Table/Area', 'Vista');
  await apply(editor, /Trailhead: \d+/);
  for (const [type, ...comments] of [
    ['restroom', 'bathrooms', 'new comfort station'],
    ['visitor_center', 'nature center'],
  ]) {
    await editor.follow('Import more from this file');
    await editor.choose('Type of them all', type);
    await filter(editor, 'Keep only by', 'TYPE', 'Building');
    await filter(editor, 'And also only by', 'COMMENTS', ...comments);
    await apply(editor, /[1-9] added/);
  }
}

async function setUpErving(editor: Editor) {
  await editor.follow('Add a park');
  await editor.fill({ 'Name (English)': 'Erving State Forest', Latitude: '42.6199', Longitude: '-72.3681' });
  await editor.tick('State forest', 'Camping', 'Hiking');
  await editor.press('Save');

  await editor.follow('Upload photos');
  await editor.field('Pictures').setInputFiles(['cascade', 'autumn'].map(name => rawFile(`photos/${name}.jpg`)));
  await editor.press('Save');
  await editor.sees('Saved 2 photos');

  await importLayers(editor);

  await editor.follow('Open the park');
  await editor.follow('Upload terrain');
  await editor.field('Elevation (GeoTIFF)').setInputFiles(rawFile('elevation.tif'));
  await editor.press('Build the pack');
  await expect(editor.page.getByRole('progressbar')).toBeVisible();
  await expect(editor.page.getByText(/Ready · Version \d+/)).toBeVisible({ timeout: 90_000 });
  await editor.checkPage('console-pack');
}

test('Erving is set up through the console alone, and the app routes round its closed trail', async ({
  visitor,
  anotherVisitor,
  server,
}) => {
  test.skip(!TEST_DATA, 'Needs GUIDE_TEST_DATA');
  test.setTimeout(360_000);
  const editor = await newEditor(await anotherVisitor(DESK), server);
  await setUpErving(editor);

  const published = await server.published();
  const lines = published.trails.filter(({ parkId }) => parkId === PARK_ID);
  const facilities = published.facilities.filter(({ parkId }) => parkId === PARK_ID);
  const trails = lines.filter(({ kind }) => kind === 'trail');
  expect([Math.round(trails.reduce((sum, { lengthM }) => sum + lengthM, 0)), facilities.length]).toEqual([63_457, 34]);
  // The outer trails run off the elevation grid.
  expect(trails.filter(({ climbM }) => climbM !== null)).toHaveLength(144);

  const goal = facilities.find(site => metresBetween(site, FAR_TRAILHEAD) < 5)!;
  const closedIds = new Set(lines.filter(({ name }) => name === CLOSED).map(({ id }) => id));
  const [directM, detourM] = [{}, { closedIds }].map(
    options => routeBetween(buildNetwork(lines), TRAILHEAD, goal, options)!.distanceM,
  );
  expect(detourM - directM).toBeGreaterThan(1000);

  async function guidedMetres() {
    await visitor.open(`/app/Map?facilityId=${goal.id}`);
    await visitor.tap(/Guide me to/);
    return parseFloat(await visitor.text(/^[\d.]+ mi to /).innerText()) * METRES_PER_MILE;
  }
  await visitor.moveTo(TRAILHEAD);
  await visitor.open(`/park/${PARK_ID}`);
  await expect(visitor.text('Erving State Forest')).toBeVisible();
  expect(Math.abs((await guidedMetres()) - directM)).toBeLessThan(150);
  await visitor.shot('console-route-open');
  await visitor.tap('End guidance');

  await editor.open(`/closures/new?park=${PARK_ID}`);
  await editor.tick(CLOSED);
  await editor.press('Post the closure');
  await editor.sees(`Saved “Closed: ${CLOSED}”`);

  await visitor.open(`/park/${PARK_ID}`);
  await expect(visitor.text(`Closed: ${CLOSED}`)).toBeVisible();
  expect(Math.abs((await guidedMetres()) - detourM)).toBeLessThan(150);
  await visitor.shot('console-route-closed');
});
