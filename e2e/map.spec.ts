// The Map tab: layers, cards, measuring, following, and what it says about the position.
import { offsetByMetres } from '@guide/core/geo';
import { expect, test } from './support/app';
import type { GuideServer } from './support/servers';
import type { Visitor } from './support/visitor';

async function heronLake(server: GuideServer, type: string) {
  return (await server.published()).facilities.find(
    facility => facility.parkId === 'heron-lake' && facility.type === type,
  )!;
}

const pin = (visitor: Visitor, name: string | RegExp) => visitor.map().getByRole('button', { name }).first();

test('with location denied it shows the parks, which cluster and open, and a way to Settings', async ({ visitor }) => {
  await visitor.page.context().grantPermissions([]);
  await visitor.open('/app/Map');
  await expect(visitor.text(/Location is not allowed/)).toBeVisible();
  await expect(visitor.button('Open Settings')).toBeVisible();
  await expect(pin(visitor, /places here/)).toBeVisible();
  await expect(visitor.map().locator('.dot')).toHaveCount(0);
  await visitor.shot('map-denied');

  const scale = visitor.page.getByRole('img', { name: /^Scale/ });
  const before = await scale.getAttribute('aria-label');
  await pin(visitor, /places here/).dispatchEvent('click');
  await expect(scale).not.toHaveAttribute('aria-label', before!);
});

test('a long press measures from the visitor, and the map follows them until it is dragged', async ({
  visitor,
  server,
}) => {
  const { page } = visitor;
  const here = await heronLake(server, 'trailhead');
  await visitor.moveTo(here);
  await visitor.open('/app/Map');
  await expect(visitor.text('±8 m · Terrain not saved')).toBeVisible();
  const dot = visitor.map().locator('.dot');
  const centreOfDot = async () => {
    const box = (await dot.boundingBox())!;
    return [Math.round(box.x + box.width / 2), Math.round(box.y + box.height / 2)];
  };
  await expect(page.getByRole('img', { name: 'Scale: 500 ft' })).toBeVisible();
  // The dot settles in the middle of what the buttons leave open.
  await expect.poll(async () => Math.abs((await centreOfDot())[1] - 422)).toBeLessThan(8);
  const [x, y] = await centreOfDot();

  // At this zoom and latitude a pixel is 2.6 m, so 150 px is a quarter of a mile.
  await page.mouse.click(x, y + 150, { delay: 800 });
  await expect(visitor.text('0.2 mi S of you, in a straight line')).toBeVisible();
  await visitor.shot('map-measure');
  await visitor.tap('Close');

  await visitor.moveTo(offsetByMetres(here, 0, 130), { accuracy: 60 });
  await expect(visitor.text(/±60 m · Weak GPS/)).toBeVisible();
  await expect.poll(async () => Math.abs((await centreOfDot())[1] - y)).toBeLessThan(15);

  await page.mouse.move(60, 500);
  await page.mouse.down();
  await page.mouse.move(60, 540, { steps: 5 });
  await page.waitForTimeout(200);
  await page.mouse.up();
  const [, dragged] = await centreOfDot();
  await visitor.moveTo(offsetByMetres(here, 0, 390));
  await expect.poll(async () => dragged - (await centreOfDot())[1]).toBeGreaterThan(90);
});

test('campsites are numbered, layers switch off, and the map can be read as a list', async ({ visitor, server }) => {
  const site = await heronLake(server, 'campsite');
  await visitor.open(`/app/Map?facilityId=${site.id}`);
  await expect(visitor.text(`Site ${site.name}`)).toBeVisible();
  await expect(pin(visitor, `Site ${site.name}`)).toHaveText(site.name);
  await visitor.shot('map-campground');
  await visitor.tap('Close');

  await visitor.tap('Layers');
  await visitor.shot('map-layers');
  await visitor.page.getByRole('switch', { name: 'Campgrounds' }).click();
  await expect(pin(visitor, /^Site /)).toHaveCount(0);
  await visitor.tap('List the places on this map');
  await visitor.page
    .getByRole('dialog')
    .getByRole('button', { name: /Restroom/ })
    .first()
    .click();
  await expect(visitor.button(/Guide me/)).toBeVisible();
});

test('a closed trail is drawn as closed, and its card says why', async ({ visitor, server }) => {
  const { advisories } = await server.published();
  const closure = advisories.find(
    advisory => advisory.closedTrailIds.length > 0 && Date.parse(advisory.startsAt) < Date.now(),
  )!;
  await visitor.open(`/app/Map?parkId=${closure.parkId}`);
  await visitor.shot('map-park');
  await pin(visitor, /\(closed\)$/).click();
  await expect(visitor.text(`Closed · ${closure.title.en}`)).toBeVisible();
  await visitor.shot('map-closed');
});

test('a fix that has aged is greyed and dated', async ({ visitor, server }) => {
  await visitor.page.clock.install();
  await visitor.moveTo(await heronLake(server, 'trailhead'));
  await visitor.open('/app/Map');
  await expect(visitor.map().locator('.dot .live')).toBeVisible();
  await visitor.page.clock.fastForward(5 * 60_000);
  await expect(visitor.text(/±8 m · Last fix 5 min ago/)).toBeVisible();
  await expect(visitor.map().locator('.dot .old')).toBeVisible();
});
