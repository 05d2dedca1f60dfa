// Guidance and the compass in the browser build, with no signal.
import { walkToViewpoint } from '../core/src/guidance/test/parkWalk';
import { expect, test } from './support/app';
import type { GuideServer } from './support/servers';
import type { Visitor } from './support/visitor';

async function openViewpoint(visitor: Visitor, server: GuideServer) {
  const walk = walkToViewpoint(await server.published(), 'heron-lake');
  await visitor.page.clock.install();
  await visitor.open(`/app/Map?facilityId=${walk.viewpoint.id}`);
  await expect(visitor.button(/^Guide me to/)).toBeVisible();
  await visitor.setOffline(true);
  return walk;
}

let steps = 0;
async function stepTo(visitor: Visitor, place: { lat: number; lng: number }) {
  // The accuracy on show tells when the fix has arrived.
  const accuracy = 5 + (steps++ % 2);
  await visitor.page.clock.fastForward(20_000);
  await visitor.moveTo(place, { accuracy });
  await expect(visitor.text(`±${accuracy} m`)).toBeVisible();
}

test('guides turn by turn, notices straying, arrives, and leads back to the car', async ({ visitor, server }) => {
  const walk = await openViewpoint(visitor, server);
  await stepTo(visitor, walk.placeAt(0));
  await visitor.tap(/^Guide me to/);
  await expect(visitor.text(/^Head [NESW]+ on /)).toBeVisible();
  await visitor.tap(/^Guide$/);
  await expect(visitor.text(/Elevation [\d,]+ ft/)).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
  await visitor.tap(/Mark my car/);
  await expect(visitor.text(/^Car marked/)).toBeVisible();

  for (const atM of [100, 200]) await stepTo(visitor, walk.placeAt(atM));
  const nextTurn = walk.route.cues.find(cue => cue.atM > 200)!;
  await expect(visitor.text(new RegExp(`onto ${nextTurn.name}`))).toBeVisible();
  for (let fixes = 0; fixes < 3; fixes++) await stepTo(visitor, walk.placeBeside(200));
  await expect(visitor.text('Off route')).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  for (let atM = 200; atM < walk.route.distanceM + 100; atM += 100) await stepTo(visitor, walk.placeAt(atM));
  await stepTo(visitor, walk.viewpoint);
  await expect(visitor.text('You have arrived')).toBeVisible();
  await visitor.tap(/^Guide$/);
  await visitor.tap(/Back to car/);
  await expect(visitor.text(`${(walk.route.distanceM / 1609.344).toFixed(1)} mi to your car`)).toBeVisible();
});

test('far from the park, a walk can be previewed from its car park', async ({ visitor, server }) => {
  await openViewpoint(visitor, server);
  await visitor.moveTo({ lat: 39.29, lng: -76.61 });
  await visitor.tap(/^Guide me to/);
  await expect(visitor.text(/^You are \d+ mi away/)).toBeVisible();
  await visitor.tap('Preview this walk');
  await expect(visitor.text('Preview: the dot is simulated, not you.')).toBeVisible();
  await visitor.page.clock.runFor(60_000);
  await expect(visitor.text('You have arrived')).toBeVisible();
  await visitor.tap('End preview');
  await expect(visitor.text(/^You are \d+ mi away/)).toBeVisible();
});

test('the compass turns with the phone and points at a chosen place', async ({ visitor, server }) => {
  const walk = await openViewpoint(visitor, server);
  await stepTo(visitor, walk.placeAt(0));
  await visitor.tap('Compass');
  await visitor.tap('Choose a target');
  await visitor.tap(walk.viewpoint.name);
  await visitor.page.evaluate(() =>
    window.dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 270 })),
  );
  await expect(visitor.page.getByRole('group', { name: /^(79|80)° E, True north/ })).toBeVisible();
  await expect(visitor.page.getByRole('group', { name: /^Turn: \d+° left/ })).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
});

test('one tap leads to the nearest restroom by trail', async ({ visitor, server }) => {
  const walk = await openViewpoint(visitor, server);
  await stepTo(visitor, walk.placeAt(300));
  await visitor.tap(/^Guide$/);
  await visitor.tap(/Nearest restroom/);
  await expect(visitor.text(/^Head [NESW]+ on /)).toBeVisible();
  await expect(visitor.text('0.2 mi to Beach House')).toBeVisible();
});
