// Installs the package outside the checkout and sees that it serves the starter content, the app and the console.
// It installs from `npm pack`, or with --git from the last commit by a local git URL.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureInstalled, root } from './support/prepare.mjs';

const dir = mkdtempSync(join(tmpdir(), 'guide-package-'));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: ['ignore', 2, 2] });

function packed() {
  ensureInstalled();
  npm(root, 'pack', '--loglevel=warn', '--pack-destination', dir);
  return join(dir, readdirSync(dir)[0]);
}

async function checkServer(url) {
  async function get(path, type) {
    const reply = await fetch(url + path);
    assert.equal(reply.status, 200, `${path} answered ${reply.status}`);
    assert.match(reply.headers.get('content-type'), type, path);
    return type.test('json') ? reply.json() : reply.text();
  }
  const { parks, photos, mapPacks } = await get('/sync', /json/);
  assert.ok(parks.length > 0, 'there are no parks');
  await get(`${photos[0].url}?w=320`, /webp/);
  const { z, x, y } = (await get(`/packs/${mapPacks[0].id}`, /json/)).tiles[0];
  await get(`/packs/${mapPacks[0].id}/tiles/${z}/${x}/${y}`, /webp/);
  for (const page of ['/', '/console']) {
    const files = [...(await get(page, /html/)).matchAll(/(?:src|href)="(\/[^"?]+\.(js|css))/g)];
    assert.ok(files.length > 0, `${page} loads no script or style`);
    for (const [, path, extension] of files) await get(path, extension === 'js' ? /javascript/ : /css/);
  }
  return parks.length;
}

let server;
try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(root)}` : packed();
  writeFileSync(join(dir, 'package.json'), '{"private": true}');
  npm(dir, 'install', '--no-audit', '--no-fund', source);
  assert.ok(!existsSync(join(dir, 'node_modules/react-native')), 'React Native was installed too');

  // What `npx state-park-guide` runs, with none of this shell's settings.
  const options = { cwd: dir, env: { PATH: process.env.PATH }, stdio: ['ignore', 'pipe', 2] };
  server = spawn(join(dir, 'node_modules/.bin/state-park-guide'), ['serve', '--port', '0'], options);
  const [greeting] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  const url = /http\S+/.exec(greeting)?.[0];
  assert.ok(url, 'the server did not start');
  console.log(`The installed package serves ${await checkServer(url)} parks, the app and the console.`);
} finally {
  server?.kill('SIGKILL');
  rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
}
