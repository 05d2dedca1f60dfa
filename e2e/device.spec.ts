// The device contract on the web twins, and what only a browser has: the service worker and a second tab.
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { testSite } from '../mobile/test/contract/testSite.mjs';
import { ROOT } from './support/settings';

const MOBILE = path.join(ROOT, 'mobile');
const TYPES = { '.js': 'text/javascript', '.css': 'text/css', '.wasm': 'application/wasm', '.html': 'text/html' };
let built: string;
let origin: string;

const site = createServer((request, response) => {
  const file = path.join(built, /^\/($|park\/)/.test(request.url!) ? 'index.html' : request.url!);
  if (!existsSync(file)) return testSite(request, response);
  response.writeHead(200, { 'content-type': TYPES[path.extname(file)] ?? 'text/plain' }).end(readFileSync(file));
});

test.use({ locale: 'en-US', permissions: ['geolocation', 'clipboard-read', 'clipboard-write'] });

test.beforeAll(async () => {
  const { build } = await import('vite');
  built = mkdtempSync(path.join(tmpdir(), 'guide-contract-'));
  await build({
    configFile: path.join(MOBILE, 'vite.config.mjs'),
    configLoader: 'native',
    resolve: { alias: [{ find: '../src/App', replacement: path.join(MOBILE, 'test/contract/BrowserHost.tsx') }] },
    build: { outDir: built },
  });
  await once(site.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
});

test.afterAll(() => {
  site.close();
  site.closeAllConnections();
  rmSync(built, { recursive: true });
});

async function open(page: Page, address = '/') {
  await page.goto(origin + address);
  await expect(page.getByRole('heading', { name: 'Ready' })).toBeVisible();
}

test('the web twins keep the device contract', async ({ page, context }) => {
  await page.exposeFunction('moveTo', ({ lat, lng, acc }) =>
    context.setGeolocation({ latitude: lat, longitude: lng, accuracy: acc }),
  );
  await page.exposeFunction('setOnline', online => context.setOffline(!online));
  await open(page);

  const results = await page.evaluate(async () => {
    const openedUrls = [];
    let shared, picks;
    Object.assign(window, { open: url => openedUrls.push(url) });
    Object.assign(navigator, { share: async data => (shared = data), canShare: () => true });
    HTMLInputElement.prototype.click = function () {
      this.files = picks.files;
      this.dispatchEvent(new Event('change'));
    };
    const world = {
      serverUrl: location.origin,
      moveTo: window.moveTo,
      setOnline: window['setOnline'],
      face: degrees => dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', { alpha: 360 - degrees })),
      willPick(files) {
        picks = new DataTransfer();
        files.forEach(({ name, text }) => picks.items.add(new File([text], name)));
      },
      openedUrls: () => openedUrls,
      lastShare: async () => ({
        text: shared.text,
        files: await Promise.all(shared.files.map(async file => ({ name: file.name, text: await file.text() }))),
      }),
      clipboard: () => navigator.clipboard.readText(),
    };
    const outcomes = [];
    for (const { name, run, gives } of window['clauses']) {
      outcomes.push({ name, gives, gave: await run(world).catch(String) });
    }
    return outcomes;
  });

  expect(results.length).toBeGreaterThan(15);
  for (const { name, gives, gave } of results) expect.soft(gave, name).toEqual(gives);
});

test('a reload with no connection keeps the app, its database and its files, and knows it is offline', async ({
  page,
  context,
}) => {
  await open(page);
  await page.evaluate(async () => {
    const { database, files } = window['device'];
    await database.batch([['CREATE TABLE kept (n)'], ['INSERT INTO kept VALUES (7)']]);
    await files.writeText('maps/a b/tile.webp', 'tile');
  });
  await context.setOffline(true);
  await open(page, '/park/any');

  const kept = await page.evaluate(async () => {
    const { database, files } = window['device'];
    const tile = await fetch(files.uri('maps/a b/tile.webp'));
    return [await database.select('SELECT n FROM kept'), tile.headers.get('content-type'), await tile.text()];
  });
  expect(kept).toEqual([[{ n: 7 }], 'image/webp', 'tile']);
  await expect.poll(() => page.evaluate(() => window['device'].network.current())).toMatchObject({ online: false });
});

test('a second tab says why it waits, and takes over with the same data', async ({ page, context }) => {
  await open(page);
  await page.evaluate(() =>
    window['device'].database.batch([['CREATE TABLE kept (n)'], ['INSERT INTO kept VALUES (7)']]),
  );
  const second = await context.newPage();
  await second.goto(origin);
  await expect(second.getByRole('heading', { name: 'The guide is open in another tab' })).toBeVisible();

  await page.close();
  await expect(second.getByRole('heading', { name: 'Ready' })).toBeVisible();
  expect(await second.evaluate(() => window['device'].database.select('SELECT n FROM kept'))).toEqual([{ n: 7 }]);
});
