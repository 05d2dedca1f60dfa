// Uses the console as a browser with no script would: it keeps cookies, and posts a page's own hidden inputs.
import { unescape } from 'es-toolkit/string/unescape';
import { saveEditor } from '../src/console/access/editors';
import type { TestServer } from './testServer';

export const PASSWORD = 'a long walk in the woods';

type Fields = Record<string, string>;
type Files = Record<string, Uint8Array | string>;

export function consoleBrowser({ app }: TestServer, remoteAddress?: string) {
  const cookies: Fields = {};

  async function send(url: string, options = {}) {
    const response = await app.inject({ url, cookies, remoteAddress, ...options });
    for (const { name, value } of response.cookies) cookies[name] = value;
    const hidden = [...response.body.matchAll(/<input type="hidden" name="(\w+)" value="([^"]*)"/g)];
    return {
      url,
      status: response.statusCode,
      headers: response.headers,
      html: response.body,
      text: unescape(response.body.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' '),
      hidden: Object.fromEntries(hidden.map(([, name, value]) => [name, unescape(value)])) as Fields,
    };
  }

  async function post(url: string, fields: Fields, files?: Files) {
    const form = files ? new FormData() : new URLSearchParams();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    for (const [name, bytes] of Object.entries(files ?? {}))
      (form as FormData).append('file', new Blob([bytes as string]), name);
    const encoded = new Response(form);
    const headers = { 'content-type': encoded.headers.get('content-type') };
    return send(url, { method: 'POST', headers, payload: Buffer.from(await encoded.arrayBuffer()) });
  }

  const get = (path: string) => send(path.startsWith('/console') ? path : `/console${path}`);
  type Page = Awaited<ReturnType<typeof get>>;

  /** An edit form is posted with the values that it was opened with, under `fields`. */
  const submit = (page: Page, fields: Fields = {}, files?: Files) =>
    post(page.url, { ...JSON.parse(page.hidden.opened || '{}'), ...page.hidden, ...fields }, files);

  return {
    cookies,
    get,
    post,
    submit,
    fill: async (path: string, fields?: Fields, files?: Files) => submit(await get(path), fields, files),
    press: async (path: string) => post(`/console${path}`, (await get('/log')).hidden),
  };
}

export async function signedInBrowser(server: TestServer, name = 'Ranger') {
  const email = `${name.toLowerCase()}@parks.example`;
  await saveEditor(server.context, { email, name }, PASSWORD);
  const browser = consoleBrowser(server);
  await browser.fill('/sign-in', { email, password: PASSWORD });
  return browser;
}
