// Finding a place: typing, chips, the map, and searching with no signal or no position.
import { expect, test } from './support/app';
import type { Visitor } from './support/visitor';

const box = ({ page }: Visitor) => page.getByRole('searchbox').filter({ visible: true });
const chip = ({ page }: Visitor, name: string | RegExp) =>
  page.getByRole('checkbox', { name }).filter({ visible: true });

const firstCluster = (visitor: Visitor) =>
  visitor
    .map()
    .getByRole('button', { name: /^\d+ places/ })
    .first();

async function openSearch(visitor: Visitor) {
  await visitor.open();
  await expect(visitor.text(/^Last updated/)).toBeAttached();
  await visitor.tap('Find a park, trail or campsite');
  await expect(box(visitor)).toBeFocused();
}

test('a phrase becomes chips and finds a trail, with no signal', async ({ visitor }) => {
  await visitor.moveTo({ lat: 39.65, lng: -79.25 });
  await openSearch(visitor);
  await visitor.setOffline(true);
  await visitor.page.keyboard.type('moderate hike with a watrfall near me');
  await expect(chip(visitor, 'Near me')).toBeChecked();
  await expect(visitor.button(/^Falls Loop.*Hemlock Gorge.*Waterfall/s)).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  await chip(visitor, 'Moderate').click();
  await expect(box(visitor)).toHaveValue('hike with a watrfall near me');
  await expect(visitor.button(/^Hemlock Gorge.*Gorge Trail closed/s)).toBeVisible();

  await box(visitor).fill('gorge trial');
  await visitor.tap(/^Gorge Trail.*Closed/s);
  await expect(visitor.text('Nearest parking')).toBeVisible();
  await visitor.tap('Back');
  await visitor.tap('Clear');
  await expect(visitor.button('gorge trial')).toBeVisible();
});

test('filter counts are what the list then shows, and pins open a card', async ({ visitor, server }) => {
  const { parks } = await server.published();
  const count = parks.filter(({ activities }) => activities.includes('camping')).length;
  await openSearch(visitor);
  await visitor.tap('Activity');
  await chip(visitor, `Camping (${count})`).click();
  await visitor.tap(`Show ${count} parks`);
  await expect(visitor.text(`${count} of ${parks.length} parks`)).toBeVisible();

  await visitor.page.getByRole('radio', { name: 'Map' }).click();
  await expect(firstCluster(visitor)).toBeVisible();
  await box(visitor).fill('assateag');
  await visitor.map().getByRole('button', { name: 'Assateague State Park' }).click();
  await visitor.tap('View details');
  await expect(visitor.text('Not published yet')).toBeAttached();
});

test('with location refused, a point on the map stands in for it', async ({ visitor }) => {
  await openSearch(visitor);
  await chip(visitor, 'Near me').click();
  await expect(visitor.text('Tap the map where you will start from.')).toBeVisible();
  await expect(firstCluster(visitor)).toBeVisible();
  await visitor
    .map()
    .locator('body')
    .click({ position: { x: 40, y: 450 } });
  await expect(chip(visitor, 'Near chosen point')).toBeChecked();
  await expect(visitor.button(/Western · \d+ mi/)).toBeVisible();
});

test('the Map tab has the same search, and shows what it finds', async ({ visitor }) => {
  await visitor.open();
  await expect(visitor.text(/^Last updated/)).toBeAttached();
  await visitor.tab('Map');
  await visitor.page.getByRole('button', { name: 'Find a park, trail or campsite' }).last().click();
  await box(visitor).fill('lake view campground');
  await visitor.tap(/^Lakeview Campground/);
  await expect(visitor.page).toHaveURL(/\/app\/Map\?facilityId=/);
  await expect(visitor.text('Lakeview Campground')).toBeVisible();
});
