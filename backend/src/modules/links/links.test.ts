import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parkDraft, trailDraft } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import { editContent } from '../content';

const INDEX = '<html><head><title>Guide</title><meta name="description" content="Old"></head><body></body></html>';
let server;

beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL: 'https://parks.example.org/' } });
  const files = {
    'index.html': INDEX,
    'map.html': '<script>draw()</script>',
    'assets/a-1.js': '1',
    'worker.js': '2',
    '../secret.txt': 'x',
  };
  mkdirSync(join(server.dir, 'web/assets'), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(server.dir, 'web', name), text);
  await editContent(server.context, async edit => {
    await edit.put('parks', [
      parkDraft('gorge', { name: { en: 'Gorge', es: 'Cañón' }, summary: { en: 'Deep.' }, sample: true }),
      parkDraft('odd', { name: { en: '</title><script>x()</script> $& "' } }),
    ]);
    await edit.put('parks', [parkDraft('draft')], { published: false });
    await edit.put('photos', [{ id: 'p', parkId: 'gorge', url: '/pictures/ab', width: 4, height: 3 }]);
    await edit.put('trails', [trailDraft('rim', 'gorge')]);
    const day = { startsAt: '2027-07-04', endsAt: '2027-07-04', allDay: true };
    await edit.put('events', [
      { id: 'owls', parkId: 'gorge', title: { en: 'Owls' }, description: { en: 'At dusk.' }, ...day },
    ]);
  });
});
afterAll(() => server.close());

const get = (url, headers?) => server.app.inject({ url, headers });

test.each([
  ['/park/gorge', 'Gorge · Sample park', 'Deep.'],
  ['/trail/rim', 'Trail rim · Gorge · Sample park', 'Deep.'],
  ['/event/owls', 'Owls · Gorge · Sample park', 'At dusk.'],
])('%s has its own preview', async (path, title, description) => {
  const { body } = await get(path);
  expect(body.match(/<title>.*?<\/title>/g)).toEqual([`<title>${title}</title>`]);
  expect(body.match(/name="description" content=".*?"/g)).toEqual([`name="description" content="${description}"`]);
  expect(body).toMatch('<meta property="og:image" content="https://parks.example.org/pictures/ab?w=800">');
});

test("the phone app's claim on shared links is served once its signers are set", async () => {
  const paths = ['assetlinks.json', 'apple-app-site-association'].map(name => `/.well-known/${name}`);
  for (const path of paths) expect((await get(path)).statusCode).toBe(404);

  const print = Array(32).fill('AB').join(':');
  const env = { GUIDE_APP_ID: 'org.example.parks', GUIDE_IOS_TEAM: 'ABCDE12345' };
  const signed = await startTestServer({
    env: { ...env, GUIDE_ANDROID_CERTIFICATES: `${print.toLowerCase()}, ${print}` },
  });
  const [android, apple] = await Promise.all(paths.map(path => signed.app.inject(path)));
  await signed.close();
  expect(android.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: 'org.example.parks', sha256_cert_fingerprints: [print, print] },
    },
  ]);
  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.org.example.parks'],
      components: [{ '/': '/park/*' }, { '/': '/trail/*' }, { '/': '/event/*' }],
    },
  ]);
});

test('a preview follows the language', async () => {
  expect((await get('/park/gorge', { 'accept-language': 'es-MX,en' })).body).toMatch(
    '<title>Cañón · Parque de muestra</title>',
  );
});

test("an editor's text stays text", async () => {
  expect((await get('/park/odd')).body).toMatch(
    '<title>&lt;/title&gt;&lt;script&gt;x()&lt;/script&gt; $&amp; &quot;</title>',
  );
});

test.each(['/', '/app/Map?park=gorge', '/park/draft', '/park/%00', '/trail/none'])(
  '%s gives the plain page',
  async path => {
    expect(await get(path)).toMatchObject({ statusCode: 200, body: INDEX });
  },
);

test('a page may run its own inline script and no other', async () => {
  const scripts = async path => /script-src [^;]*/.exec((await get(path)).headers['content-security-policy'])![0];
  expect(await scripts('/')).toBe("script-src 'self' 'wasm-unsafe-eval'");
  expect(await scripts('/map.html')).toContain(`'sha256-${createHash('sha256').update('draw()').digest('base64')}'`);
});

test('only files named by their content are cached for ever', async () => {
  const caching = async path => (await get(path)).headers['cache-control'];
  expect(await caching('/assets/a-1.js')).toMatch('immutable');
  expect([await caching('/worker.js'), await caching('/'), await caching('/assets/gone.js')]).toEqual([
    'no-cache',
    'no-cache',
    'no-store',
  ]);
});

test.each(['/..%2fsecret.txt', '/assets/..%2f..%2fsecret.txt', '/assets', '/nothing.html'])(
  '%s is not found',
  async path => {
    expect((await get(path)).json().error.code).toBe('not_found');
  },
);
