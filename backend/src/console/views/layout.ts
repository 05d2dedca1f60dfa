// The frame round every page, and the one-line notice that follows a change.
import type { FastifyReply } from 'fastify';
import { cookieOptions } from '../access/sessions';
import type { Visit } from '../visit';
import { actionButton } from './controls';
import { attributes, consoleUrl, html, type Content } from './html';

const NOTICE_COOKIE = 'console_notice';

const MENU = [
  ['', 'Overview'],
  ['/parks', 'Parks'],
  ['/advisories', 'Advisories'],
  ['/news', 'News'],
  ['/events', 'Events'],
  ['/weather', 'Weather'],
  ['/photos', 'Photos'],
  ['/trails', 'Trails'],
  ['/facilities', 'Facilities'],
  ['/packs', 'Map packs'],
  ['/import', 'Import'],
  ['/log', 'Change log'],
  ['/settings', 'Settings'],
];

function send(reply: FastifyReply, title: string, body: Content) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Editor console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/console/assets/leaflet.css" />
        <link rel="stylesheet" href="/console/assets/console.css" />
        <link rel="stylesheet" href="/console/assets/lists.css" />
        <link rel="stylesheet" href="/console/assets/forms.css" />
        <script type="module" src="/console/assets/console.js"></script>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.text);
}

export const sendPlainPage = (reply: FastifyReply, title: string, body: Content) =>
  send(
    reply,
    title,
    html`<main class="narrow">
      <p class="eyebrow">Editor console</p>
      <h1>${title}</h1>
      ${body}
    </main>`,
  );

function takeNotice({ context, request, reply }: Visit): string | null {
  const cookie = request.cookies[NOTICE_COOKIE];
  if (!cookie) return null;
  reply.clearCookie(NOTICE_COOKIE, cookieOptions(context));
  return request.unsignCookie(cookie).value;
}

export function sendPage(visit: Visit, title: string, body: Content, actions?: Content) {
  const { request, reply, editor, guide } = visit;
  const section = /^\/console(\/[a-z]+)?/.exec(request.url)?.[1] ?? '';
  const menu = html`<ul>
      ${MENU.map(([path, label]) => html`<li><a ${attributes({ href: consoleUrl(path), 'aria-current': path === section && 'page' })}>${label}</a></li>`)}
    </ul>
    <p class="hint">${editor.name}</p>
    ${actionButton(reply, '/console/sign-out', 'Sign out')}`;
  const notice = takeNotice(visit);
  return send(
    reply,
    title,
    html`<div class="frame">
      <header>
        <a class="skip" href="#main">Skip to the page</a>
        <a class="brand" href="/console"><span class="eyebrow">Editor console</span>${guide.name}</a>
        <nav aria-label="Sections">
          <details class="on-phone">
            <summary>Menu</summary>
            ${menu}
          </details>
          <div class="on-desk">${menu}</div>
        </nav>
      </header>
      <main id="main">
        ${notice && html`<p class="notice" role="status">${notice}</p>`}
        <div class="heading">
          <h1>${title}</h1>
          <div class="row">${actions}</div>
        </div>
        ${body}
      </main>
    </div>`,
  );
}

export const redirectWithNotice = ({ context, reply }: Visit, url: string, notice: string) =>
  reply.setCookie(NOTICE_COOKIE, notice, { ...cookieOptions(context), signed: true, maxAge: 60 }).redirect(url, 303);
