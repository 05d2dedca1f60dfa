// Shares one receiver among all who want fixes, and restarts it when permission or the location switch changes.
import type { Fix } from '@guide/core/model';
import { appState } from './appState';
import type { Location, LocationStatus, LocationWatch } from './location.types';
import { permissions } from './permissions';
import { receiver } from './receiver';
import type { Unsubscribe } from './subscription.types';

/** Android's quick settings flip the location switch without the app leaving the screen. */
const RECHECK_MS = 3000;
/** A new watch is given the latest fix if it is this fresh, since a phone at rest may not send another soon. */
const FRESH_MS = 10_000;
const CACHED_AFTER_MS = 60_000;
const LAST_KNOWN_WAIT_MS = 1500;

/** Each watch, with the status that it last heard. */
const watches = new Map<LocationWatch, LocationStatus | null>();
let running: { mode: string; stop: Unsubscribe } | null = null;
let justStarted = false;
let latest: Fix | null = null;
let recheck: ReturnType<typeof setTimeout> | undefined;
let stopResuming: Unsubscribe | undefined;

const givesFixes = (status: LocationStatus) => status === 'ok' || status === 'approximate';

function deliver(fix: Fix): void {
  // A receiver starts with the position that the system had cached, which may be from yesterday.
  const cached = justStarted && Date.now() - fix.t > CACHED_AFTER_MS;
  justStarted = false;
  latest = fix;
  if (cached) return;
  for (const watch of [...watches.keys()]) watch.onFix(fix);
}

function stopReceiver(): void {
  running?.stop();
  running = null;
}

async function refresh(): Promise<LocationStatus> {
  const status = await receiver.status();
  const saver = [...watches.keys()].every(watch => watch.saver);
  const mode = watches.size > 0 && givesFixes(status) ? `${status} ${saver}` : undefined;
  if (mode !== running?.mode) {
    stopReceiver();
    justStarted = true;
    if (mode) running = { mode, stop: receiver.start(saver, deliver, refresh) };
  }

  clearTimeout(recheck);
  if (watches.size > 0 && !givesFixes(status) && appState.isForeground()) recheck = setTimeout(refresh, RECHECK_MS);

  for (const [watch, heard] of watches) {
    if (heard === status) continue;
    watches.set(watch, status);
    watch.onStatus?.(status);
    if (heard === null && running && latest && Math.abs(Date.now() - latest.t) < FRESH_MS) watch.onFix(latest);
  }
  return status;
}

export const location: Location = {
  status: () => receiver.status(),
  async request() {
    await permissions.request('location');
    return refresh();
  },
  watch(options) {
    const watch = { ...options };
    watches.set(watch, null);
    stopResuming ??= appState.subscribe(foreground => foreground && refresh());
    void refresh();
    return () => {
      watches.delete(watch);
      if (watches.size > 0) return void refresh();
      stopReceiver();
      clearTimeout(recheck);
      stopResuming?.();
      stopResuming = undefined;
    };
  },
  // A short watch, because the library's single request ends a running watch on iOS and can crash Android.
  async lastKnown() {
    if (running && latest) return latest;
    await new Promise<void>(resolve => {
      const finish = () => {
        clearTimeout(timer);
        stop();
        resolve();
      };
      const timer = setTimeout(finish, LAST_KNOWN_WAIT_MS);
      const stop = location.watch({ onFix: finish, onStatus: status => givesFixes(status) || finish() });
    });
    return latest;
  },
};
