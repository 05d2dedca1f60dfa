// The browser's connection. A page that the service worker loaded can be offline while the browser says otherwise,
// so the server is asked once at the start, and again until it answers.
import type { Connection, Network } from './network.types';

const RETRY_MS = 3000;

const link = (navigator as { connection?: EventTarget & { type?: string } }).connection;
const listeners = new Set<(connection: Connection) => void>();
const read = (reachable: boolean): Connection => ({
  online: navigator.onLine && reachable,
  cellular: link?.type === 'cellular',
});
let connection = read(true);
let unanswered = false;

function update(): void {
  const next = read(!unanswered);
  if (next.online === connection.online && next.cellular === connection.cellular) return;
  connection = next;
  listeners.forEach(listener => listener(next));
}

async function probe(): Promise<void> {
  unanswered = await fetch('/health', { method: 'HEAD', cache: 'no-store' }).then(
    () => false,
    () => true,
  );
  update();
  if (unanswered) setTimeout(() => unanswered && probe(), RETRY_MS);
}

window.addEventListener('online', () => {
  unanswered = false;
  update();
});
window.addEventListener('offline', update);
link?.addEventListener('change', update);
void probe();

export const network: Network = {
  current: async () => connection,
  subscribe(listener) {
    listeners.add(listener);
    queueMicrotask(() => listeners.has(listener) && listener(connection));
    return () => listeners.delete(listener);
  },
};
