// Keeps the browser build working offline, and gives the app's stored files their addresses.
import { STORED_FILES_URL, readStoredFile } from '../src/device/storedFiles.web';

/** Filled in by the build. */
declare const BUILD: { id: string; urls: string[] };

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

const worker = self as unknown as {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const CACHE = `app-${BUILD.id}`;
const APP_ROUTE = /^\/((park|trail|event|app)\/.*)?$/;
/** On one bar of signal the saved page is better than a long wait for a newer one. */
const PAGE_WAIT_MS = 2500;
const TYPES: Record<string, string> = {
  html: 'text/html; charset=utf-8',
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};

const saved = (url: string) => caches.match(url, { cacheName: CACHE, ignoreVary: true });

async function storedFile(path: string): Promise<Response> {
  const file = await readStoredFile(path).catch(() => null);
  if (!file) return new Response(null, { status: 404 });
  // Only the app's own pages lie in the root. A file from anywhere else never runs as one.
  const extension = path.slice(path.lastIndexOf('.') + 1);
  const type = (extension !== 'html' || !path.includes('/')) && TYPES[extension];
  return new Response(file, {
    headers: { 'Content-Type': type || 'application/octet-stream', 'Cache-Control': 'no-store' },
  });
}

async function page(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const tooLong = new Promise<null>(resolve => setTimeout(resolve, PAGE_WAIT_MS, null));
  const response = await Promise.race([fresh.catch(() => null), tooLong]);
  return response && response.status < 500 ? response : ((await saved('/')) ?? fresh);
}

async function removeOlderBuilds(): Promise<void> {
  const older = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(older.map(name => caches.delete(name)));
}

worker.addEventListener('install', event => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then(cache => cache.addAll(BUILD.urls))
      .then(() => worker.skipWaiting()),
  );
});

worker.addEventListener('activate', event => event.waitUntil(removeOlderBuilds().then(() => worker.clients.claim())));
worker.addEventListener('message', event => event.waitUntil(worker.clients.claim()));

worker.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin) return;
  if (pathname.startsWith(STORED_FILES_URL)) {
    event.respondWith(storedFile(decodeURIComponent(pathname.slice(STORED_FILES_URL.length))));
  } else if (request.mode === 'navigate' && APP_ROUTE.test(pathname)) {
    event.respondWith(page(request));
  } else if (BUILD.urls.includes(pathname)) {
    event.respondWith(saved(pathname).then(response => response ?? fetch(request)));
  }
});
