// Home, and the pages of a park, its pictures and its trails.
import { expect, test } from './support/app';

test('from Home to a park, through its gallery, and on to a trail', async ({ visitor }) => {
  const { page } = visitor;
  await visitor.moveTo({ lat: 39.66, lng: -77.8 });
  await visitor.open();
  await expect(visitor.button(/^Critical: Gorge Trail closed/)).toBeVisible();
  await expect(visitor.text('Near you')).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  await visitor.tap(/^Heron Lake · Sample park · 3\.\d mi/);
  await visitor.tap('Add to favorites');
  await expect(visitor.text('Park rules')).toBeAttached();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  await visitor.tap(/^Open the gallery/);
  await visitor.tap('Next picture');
  await expect(visitor.text(/^Sunrise from Heron Overlook/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Sunrise from Heron Overlook/ }).last()).toBeInViewport({ ratio: 0.9 });
  await page.mouse.move(195, 400);
  await page.mouse.wheel(390, 0);
  await expect(visitor.text(/3 of 5/)).toBeVisible();
  await visitor.tap('Back');

  await visitor.tap(/^See all: Trails/);
  await page.getByRole('radio', { name: 'Length' }).click();
  await visitor.tap(/\d mi · /);
  await expect(page.getByRole('img', { name: /^Elevation profile/ })).toBeVisible();
  await expect(visitor.button(/^Directions to /)).toBeAttached();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  await visitor.open();
  await expect(visitor.text('Your favorites')).toBeVisible();
});

test('a link to a park that does not exist says so', async ({ visitor }) => {
  await visitor.open('/park/nowhere');
  await expect(visitor.text('Not here any more')).toBeVisible();
});
