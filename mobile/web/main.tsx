// The browser's entry point. Only one tab at a time can hold the database.
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { StartNotice } from './StartNotice';

/** After a reload the old page lets go within this time, and the notice should not flash. */
const HANDOVER_MS = 700;

const root = createRoot(document.getElementById('root') as HTMLElement);

async function start(): Promise<void> {
  if (!navigator.serviceWorker) throw new Error('This page has no service worker.');
  await navigator.storage.getDirectory();
  const notice = setTimeout(() => root.render(<StartNotice reason="otherTab" />), HANDOVER_MS);
  await navigator.locks.request('guide', () => {
    clearTimeout(notice);
    root.render(<App />);
    return new Promise(() => {});
  });
}

start().catch(() => root.render(<StartNotice reason="noStorage" />));
