// Photo waypoints in the browser, with real cameras' files.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { differenceFromUpright, metadataIn } from './support/jpegs';
import { expect, test } from './support/app';
import { TEST_DATA } from './support/settings';

const ON_LAKESHORE_LOOP = { lat: 39.66577, lng: -77.87746 };

test('a plant photographed offline knows its park and trail, and is shared without its place', async ({ visitor }) => {
  const { page } = visitor;
  await visitor.open('/park/heron-lake');
  await expect(visitor.text('Lakeshore Loop')).toBeVisible();
  await visitor.moveTo(ON_LAKESHORE_LOOP);
  await visitor.tab('Map');
  await expect(visitor.text(/±8 m/)).toBeVisible();
  await visitor.setOffline(true);
  await visitor.tapAndChoose('Photo waypoint');
  await page.getByRole('radio', { name: 'Plant' }).click();
  await expect(visitor.text(/^Heron Lake.* · Near Lakeshore Loop · [\d,]+ ft$/)).toBeVisible();
  await visitor.tap(/^Save$/);
  await expect(visitor.map().getByRole('button', { name: /^Plant, / })).toBeVisible();

  await visitor.setOffline(false);
  await visitor.open('/app/MyTrips?section=waypoints');
  const card = visitor.button(/^Plant, .*39\.66577, -77\.87746/);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await card.click();
  await visitor.tap(/^Share$/);
  const { text, files } = await visitor.nextShare();
  expect(text).toContain('Heron Lake');
  expect(text).not.toMatch(/39\.6|77\.8|Lakeshore/);
  expect(await sharp(files[0].bytes).metadata()).toMatchObject({ format: 'jpeg', width: 800 });
});

test("real cameras' files come out upright and clean, and HEIC is refused in plain words", async ({ visitor }) => {
  test.skip(!TEST_DATA, 'Needs GUIDE_TEST_DATA');
  const photo = (name: string) => join(TEST_DATA!, 'photos', name);
  await visitor.open('/app/MyTrips?section=waypoints');
  await visitor.tapAndChoose('From library', [photo('IMG_5195.HEIC')]);
  await expect(visitor.text(/If it is HEIC, save it as JPEG first/)).toBeVisible();
  await expect(visitor.text('No waypoints yet')).toBeVisible();

  for (const name of ['iphone_hdr_YES.jpg', 'DSCN0021.jpg', 'landscape_6.jpg']) {
    await visitor.tapAndChoose('From library', [photo(name)]);
    await visitor.tap('Save and share');
    const { text, files } = await visitor.nextShare();
    expect(text).not.toMatch(/\d\.\d{3}/);
    expect(metadataIn(files[0].bytes)).toEqual([]);
    expect(await differenceFromUpright(files[0].bytes, readFileSync(photo(name)))).toBeLessThan(8);
  }
});
