// Offline maps, as a visitor manages them.
import { expect, test } from './support/app';

test('a cut download resumes, an update is offered, and a pack can be deleted', async ({ visitor, server, page }) => {
  await visitor.open('/park/heron-lake');
  let tiles = 0;
  await page.context().route('**/packs/*/tiles/**', route => (++tiles > 20 ? route.abort() : route.continue()));
  await visitor.tap(/^Download maps/);
  await expect(visitor.text('Download not finished')).toBeVisible();
  await visitor.shot('packs-cut');

  await page.context().unroute('**/packs/*/tiles/**');
  await visitor.reload();
  await visitor.tap('Resume: Heron Lake');
  await expect(visitor.text('Maps saved')).toBeVisible();
  await visitor.shot('packs-saved');

  await server.guide('pack', 'heron-lake');
  await visitor.open('/app/Packs');
  await expect(visitor.text('Map update available')).toBeVisible();
  await visitor.tap('Download maps: Hemlock Gorge');
  await expect(visitor.text('2 parks saved')).toBeVisible();
  await visitor.shot('packs-list');
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
  await visitor.tap('Update: Heron Lake');
  await expect(visitor.text('Map update available')).toBeHidden();
  await expect(visitor.button('Delete: Heron Lake maps')).toBeVisible();

  await visitor.setOffline(true);
  await expect(visitor.button('Download maps: Otter Point')).toBeDisabled();
  await visitor.tap('Delete: Heron Lake maps');
  await visitor.tap(/^Delete$/);
  await expect(visitor.text('1 park saved')).toBeVisible();
});
