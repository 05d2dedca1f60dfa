// The terrain page as phones load it: from file://, beside a pack's tiles, with no network and the web view's bridge.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from './support/app';
import { ROOT, WORK_DIR } from './support/settings';

test('the terrain page draws a pack from disk and answers over the bridge', async ({ page, context, server }, info) => {
  const root = info.outputPath('app files');
  const save = (path: string, data: string | Buffer) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), data);
  };
  const { mapPacks, trails } = await server.published();
  const [pack] = mapPacks;
  const { tiles } = await (await fetch(`${server.url}/packs/${pack.id}`)).json();
  for (const { z, x, y } of tiles) {
    const tile = await fetch(`${server.url}/packs/${pack.id}/tiles/${z}/${x}/${y}`);
    save(`maps/${pack.id}/${pack.version}/${z}/${x}/${y}.webp`, Buffer.from(await tile.arrayBuffer()));
  }
  const generated = readFileSync(join(ROOT, 'mobile/src/generated/terrainPage.ts'), 'utf8');
  save('terrain.html', JSON.parse(generated.slice(generated.indexOf('"'), generated.lastIndexOf('"') + 1)));

  const [heard, faults] = [[], []];
  page.on('pageerror', error => faults.push(error.message));
  page.on('request', request => /^(file|data):/.test(request.url()) || faults.push(request.url()));
  await page.exposeFunction('toApp', json => heard.push(JSON.parse(json)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: json => toApp(json) }');
  await context.setOffline(true);
  await page.goto(pathToFileURL(join(root, 'terrain.html')).href);
  await expect.poll(() => heard).toContainEqual({ kind: 'ready' });

  const lines = trails
    .filter(trail => trail.parkId === pack.parkId)
    .map(({ id, geometry }) => ({ id, path: geometry.coordinates, color: '#8A3B12', width: 3, casing: '#FFFFFF' }));
  const [lng, lat] = lines[0].path[0];
  const pin = { id: 'start', lat, lng, color: '#4A6741', text: '1', spoken: 'Start' };
  const template = `maps/${pack.id}/${pack.version}/{z}/{x}/{y}.webp`;
  for (const message of [
    { kind: 'ground', tiles: [{ ...pack, template }], interactive: true },
    { kind: 'camera', camera: { center: { lat, lng }, zoom: 15 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
    { kind: 'layers', order: ['trails'], changes: [{ id: 'trails', putLines: lines, dropLineIds: [], pins: [pin] }] },
    { kind: 'dot', dot: { lat: lat + 0.002, lng, acc: 40, heading: 30, look: 'live' } },
  ]) {
    await page.evaluate(`window.guideBridge.receive(${JSON.stringify(JSON.stringify(message))})`);
  }

  const drawnTiles = () =>
    page.evaluate(
      () => [...document.images].filter(({ src, naturalWidth }) => src.includes('/15/') && naturalWidth).length,
    );
  await expect.poll(drawnTiles).toBeGreaterThan(3);
  await page.getByRole('button', { name: 'Start' }).click();
  await expect
    .poll(() => heard)
    .toContainEqual({ kind: 'message', message: { kind: 'pin', id: 'start', layerId: 'trails' } });
  await page.evaluate('window.guideBridge.ping()');
  await expect.poll(() => heard).toContainEqual({ kind: 'alive' });
  await page.screenshot({ path: join(WORK_DIR, 'shots', 'terrain-from-disk.png') });
  expect(faults).toEqual([]);
});
