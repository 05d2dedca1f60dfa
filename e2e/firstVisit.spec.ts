// The main job, end to end: find a park, save its map, lose the signal, see where you are and keep a photo.
import { expect, test } from './support/app';

const PARKS = [
  { content: 'starter', id: 'heron-lake', name: 'Heron Lake' },
  { content: 'erving', id: 'erving-state-forest', name: 'Erving State Forest' },
] as const;

for (const { content, id, name } of PARKS) {
  test.describe(name, () => {
    test.use({ content });

    test('a first visit works with no signal', async ({ visitor, server }) => {
      const { page } = visitor;
      const { trails, parks } = await server.published();
      const park = parks.find(candidate => candidate.id === id)!;
      const [lng, lat] = trails
        .filter(trail => trail.parkId === id && trail.kind === 'trail' && trail.name)
        .flatMap(trail => trail.geometry.coordinates)
        .sort((a, b) => Math.hypot(a[0] - park.lng, a[1] - park.lat) - Math.hypot(b[0] - park.lng, b[1] - park.lat))[0];

      await visitor.open();
      await visitor.shot(`${id}-home`);
      await visitor.tab('Search');
      await page.getByRole('searchbox').filter({ visible: true }).fill('camping');
      await visitor.shot(`${id}-search`);
      await page.getByRole('searchbox').filter({ visible: true }).fill(`camping ${name}`);
      await visitor.tap(new RegExp(`^${name}`));
      await visitor.tap(/Download maps/);
      await expect(visitor.text(/Maps saved/)).toBeVisible({ timeout: 60_000 });
      await visitor.shot(`${id}-park`);

      await visitor.setOffline(true);
      await visitor.moveTo({ lat, lng });
      await visitor.reload();
      await visitor.tab('Map');
      await expect(visitor.text('±8 m · Offline map')).toBeVisible();
      await expect(visitor.map().locator('.dot .live')).toBeVisible();
      const tile = visitor.map().locator('img.leaflet-tile-loaded').last();
      await expect(tile).toHaveAttribute('src', new RegExp(`^maps/${id}/`));
      await expect(tile).toHaveJSProperty('naturalWidth', 512);
      await expect(visitor.map().locator('.line-label span').first()).toBeAttached();
      await visitor.shot(`${id}-map`);

      await visitor.tapAndChoose('Photo waypoint');
      await page.getByRole('radio', { name: 'Plant' }).click();
      await expect(visitor.text(/GPS · ±8 m/)).toBeVisible();
      await visitor.shot(`${id}-capture`);
      await visitor.tap(/^Save$/);
      await expect(
        visitor
          .map()
          .getByRole('button', { name: /^Plant, / })
          .locator('img'),
      ).toHaveCSS('width', /^4[28]px$/);

      await visitor.reload();
      await visitor.tab('My Trips');
      await page.getByRole('radio', { name: 'Waypoints' }).click();
      await expect(visitor.text(`${lat.toFixed(5)}, ${lng.toFixed(5)}`)).toBeVisible();
      await visitor.shot(`${id}-waypoints`);
      await visitor.tap(/^Plant, /);
      await expect(visitor.button('Enlarge the photo').locator('img').last()).toHaveJSProperty('naturalWidth', 800);
      await visitor.shot(`${id}-waypoint`);
    });
  });
}

test.describe("on another state's server", () => {
  test.use({ content: 'erving' });

  test('a first visit shows its parks before the sync, and never any others', async ({ visitor }) => {
    const { page } = visitor;
    await page.context().route(/\/sync/, () => {});
    await page.addInitScript(
      `new MutationObserver(() => (window.shown += document.body?.textContent)).observe(document, { childList: true, subtree: true })`,
    );
    await visitor.open();
    await expect(visitor.text('Erving State Forest')).toBeVisible();
    await visitor.shot('first-sync');
    expect(await page.evaluate('shown')).not.toMatch(/Maryland|Heron Lake|No parks/);
  });
});
