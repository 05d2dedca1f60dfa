import { DAY_MS } from '@guide/core/time';
import { consoleBrowser, PASSWORD, signedInBrowser } from '../../../test/consoleBrowser';
import { startTestServer } from '../../../test/testServer';
import { createLink, createSetupPath, listEditors, removeEditor } from './editors';

jest.setTimeout(30_000);

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

const EMAIL = 'ranger@parks.example';
const ACCOUNT = { name: 'Ranger', email: EMAIL, password: PASSWORD };

test('the set-up link makes one editor, and then no such link works', async () => {
  const [link, otherLink] = [await createSetupPath(server.context), await createSetupPath(server.context)];
  const [browser, latecomer] = [consoleBrowser(server), consoleBrowser(server)];
  const lateForm = await latecomer.get(otherLink!);
  const refused = await browser.fill(link!, { ...ACCOUNT, password: 'short' });
  expect([refused.status, refused.html.includes(`value="${EMAIL}"`), refused.html.includes('short')]).toEqual([
    400,
    true,
    false,
  ]);

  await browser.fill(link!, ACCOUNT);
  expect((await browser.get('')).status).toBe(200);
  expect((await latecomer.submit(lateForm, { ...ACCOUNT, email: 'late@parks.example' })).status).toBe(410);
  expect((await latecomer.get(link!)).status).toBe(410);
  expect(await createSetupPath(server.context)).toBeNull();
  expect(await listEditors(server.context.db)).toEqual([{ email: EMAIL, name: 'Ranger' }]);
});

test("an editor's link is for that editor alone, signs their old sessions out, and expires", async () => {
  const old = await signedInBrowser(server);
  await consoleBrowser(server).fill(await createLink(server.context, EMAIL), {
    ...ACCOUNT,
    email: 'other@parks.example',
  });
  expect(await listEditors(server.context.db)).toMatchObject([{ email: EMAIL }]);
  expect((await old.get('')).status).toBe(303);

  const link = await createLink(server.context, EMAIL);
  server.advanceClock(4 * DAY_MS);
  expect((await old.get(link)).status).toBe(410);
});

test("neither a stranger nor a visitor's account gets in", async () => {
  const visitor = { email: 'visitor@example.org', password: PASSWORD };
  const signUp = await server.app.inject({
    method: 'POST',
    url: '/auth/signup',
    payload: { ...visitor, displayName: 'V' },
  });
  const { accessToken } = signUp.json();
  expect(accessToken).toBeTruthy();
  expect((await consoleBrowser(server).fill('/sign-in', visitor)).status).toBe(401);
  for (const [method, path] of [
    ['GET', ''],
    ['GET', '/parks'],
    ['GET', '/map/layers'],
    ['POST', '/parks/new'],
    ['POST', '/import'],
  ]) {
    const credentials = {
      headers: { authorization: `Bearer ${accessToken}` },
      cookies: { console_session: accessToken },
    };
    const { statusCode, headers } = await server.app.inject({ method, url: `/console${path}`, ...credentials });
    expect([statusCode, headers.location.split('?')[0]]).toEqual([303, '/console/sign-in']);
  }
});

test("a post needs its own session's CSRF token", async () => {
  const [browser, other] = [await signedInBrowser(server), await signedInBrowser(server, 'Warden')];
  const form = await browser.get('/news/new');
  const { _csrf } = (await other.get('/news/new')).hidden;
  for (const token of ['', _csrf]) expect((await browser.submit(form, { title: 'A', _csrf: token })).status).toBe(403);
  expect((await browser.submit(form, { title: 'A' })).status).toBe(303);
});

test('signing in sets a guarded cookie, and leads only into the console', async () => {
  await signedInBrowser(server);
  const signIn = next =>
    consoleBrowser(server).fill(`/sign-in?next=${next}`, { email: ' Ranger@Parks.example', password: PASSWORD });
  const { headers } = await signIn('/console/parks');
  expect(headers.location).toBe('/console/parks');
  expect(String(headers['set-cookie'])).toMatch(/console_session=.*Path=\/console; HttpOnly; SameSite=Lax/);
  expect((await signIn('//elsewhere.example')).headers.location).toBe('/console');
});

test.each(['sign-in', 'setup'])('a stranger cannot post a long form to %s', async page => {
  const fields = { email: 'a'.repeat(30_000) };
  expect((await consoleBrowser(server).post(`/console/${page}`, fields)).status).toBe(413);
});

test('guessing is slowed down, and does not lock the editor out elsewhere', async () => {
  await signedInBrowser(server);
  const browser = consoleBrowser(server);
  for (let guess = 0; guess < 10; guess++) await browser.fill('/sign-in', { email: EMAIL, password: 'wrong' });
  expect((await browser.fill('/sign-in', { email: EMAIL, password: PASSWORD })).status).toBe(429);
  const elsewhere = consoleBrowser(server, '192.0.2.7');
  expect((await elsewhere.fill('/sign-in', { email: EMAIL, password: PASSWORD })).status).toBe(303);
});

test('a form that opened can be saved for most of a day, however old the session', async () => {
  const browser = await signedInBrowser(server);
  server.advanceClock(12.9 * DAY_MS);
  const form = await browser.get('/news/new');
  server.advanceClock(DAY_MS);
  expect((await browser.get('/news/new')).status).toBe(303);
  expect((await browser.submit(form, { title: 'A' })).headers.location).toBe('/console/news');
});

test('a form sent after signing out is not taken for saved', async () => {
  const browser = await signedInBrowser(server);
  const form = await browser.get('/news/new');
  await browser.press('/sign-out');
  const { headers } = await browser.submit(form, { title: 'A' });
  expect((await browser.get(headers.location!)).text).toContain('your last change was not saved');
});

test.each([
  ['signing out', browser => browser.press('/sign-out')],
  ['removal', () => removeEditor(server.context, EMAIL)],
  ['two weeks', () => server.advanceClock(15 * DAY_MS)],
])('%s ends a session', async (_, end) => {
  const browser = await signedInBrowser(server);
  const cookies = { ...browser.cookies };
  await end(browser);
  expect((await server.app.inject({ url: '/console', cookies })).statusCode).toBe(303);
});
