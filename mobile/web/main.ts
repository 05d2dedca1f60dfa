// The browser's entry point. Only one tab at a time can hold the database.
import { database } from '../src/device/database';

/** After a reload the old page lets go within this time, and the notice should not flash. */
const HANDOVER_MS = 700;

/** The app is a file of its own, so that the database's worker starts beside it and not after it. */
const screen = () => import('./mount');

async function start(): Promise<void> {
  if (!navigator.serviceWorker) throw new Error('This page has no service worker.');
  const notice = setTimeout(async () => (await screen()).showNotice('otherTab'), HANDOVER_MS);
  await navigator.locks.request('guide', async () => {
    clearTimeout(notice);
    // The app meets any failure again, and reports it.
    database.select('SELECT 1').catch(() => undefined);
    const [{ showApp }] = await Promise.all([screen(), navigator.storage.getDirectory()]);
    showApp();
    return new Promise(() => {});
  });
}

start().catch(async () => (await screen()).showNotice('noStorage'));
