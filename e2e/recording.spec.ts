// Recording a track in the browser build, from Record to Track Detail.
import { expect, test } from './support/app';
import type { Visitor } from './support/visitor';

const step = (n: number) => ({ lat: 40 + n * 0.0001, lng: -77 });
const figure = (visitor: Visitor, name: string | RegExp) =>
  visitor.page.getByRole('group', { name }).filter({ visible: true });

async function walk(visitor: Visitor, first: number, last: number) {
  for (let n = first; n <= last; n++) {
    await visitor.page.clock.fastForward(10_000);
    // The accuracy on show tells when the fix has arrived.
    const accuracy = 5 + (n % 2);
    await visitor.moveTo(step(n), { accuracy, altitude: 100 + n });
    await expect(visitor.text(`±${accuracy} m`)).toBeVisible();
  }
}

async function secondsShown(visitor: Visitor) {
  const [, minutes, seconds] = /(\d+):(\d\d)/.exec((await figure(visitor, /^Time: /).getAttribute('aria-label'))!)!;
  return Number(minutes) * 60 + Number(seconds);
}

test.use({ locale: 'en-CA' });
test.beforeEach(async ({ visitor }) => {
  await visitor.page.clock.install();
  await visitor.moveTo(step(0), { accuracy: 5, altitude: 100 });
  await visitor.open('/app/Map');
  await expect(visitor.text('±5 m')).toBeVisible();
  await visitor.tap('Record');
  await visitor.tap('Start recording');
  await expect(visitor.text('Recording uses more battery')).toBeVisible();
  await visitor.tap('Start recording');
  await expect(visitor.button('Pause')).toBeVisible();
});

test('a ten-minute walk is saved as the overlay showed it, and can be renamed and deleted', async ({ visitor }) => {
  await walk(visitor, 1, 60);
  await expect(figure(visitor, 'Distance: 670 m')).toBeVisible();
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
  const liveS = await secondsShown(visitor);
  await visitor.tap('Stop');

  await expect(visitor.text('Splits')).toBeVisible();
  await expect(figure(visitor, 'Distance: 670 m')).toBeVisible();
  expect(liveS).toBeGreaterThanOrEqual(600);
  expect((await secondsShown(visitor)) - liveS).toBeLessThan(5);
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);

  await visitor.tap('Edit name');
  await visitor.page.getByRole('textbox', { name: 'Name' }).fill('Up the lane');
  await visitor.tap('Save');
  await expect(visitor.page.getByRole('heading', { name: 'Up the lane' })).toBeVisible();
  await visitor.tap('Delete');
  await visitor.page
    .getByRole('dialog', { name: 'Delete “Up the lane”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(visitor.button('Record')).toBeVisible();
});

test('two minutes of pause are left out of the elapsed time', async ({ visitor }) => {
  await walk(visitor, 1, 6);
  await visitor.tap('Pause');
  await expect(visitor.button('Resume')).toBeVisible();
  const pausedAtS = await secondsShown(visitor);
  await visitor.page.clock.fastForward(120_000);
  await visitor.tap('Stop');
  await expect(visitor.button('Edit name')).toBeVisible();
  expect(await secondsShown(visitor)).toBe(pausedAtS);
});

test('after a reload the track is still there, with Resume or Save', async ({ visitor }) => {
  await walk(visitor, 1, 9);
  await expect(figure(visitor, 'Distance: 100 m')).toBeVisible();
  await visitor.reload();
  await visitor.page
    .getByRole('dialog', { name: 'Your recording was interrupted' })
    .getByRole('button', { name: 'Save' })
    .click();
  await expect(visitor.button('Edit name')).toBeVisible();
  await expect(figure(visitor, 'Distance: 100 m')).toBeVisible();
});
