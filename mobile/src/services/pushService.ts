// Advisories that come to the visitor. This local version raises them in the open app, with no vendor and no permission.
import { advisoriesInForce, type Advisory } from '@guide/core/model';
import { appState } from '../device/appState';
import { catalog } from './catalog';
import { onReconnect } from './connection';
import { syncContent, syncCursor, syncStatus } from './contentSync';
import { favouriteParkIds } from './favourites';
import { parkNear } from './parkNear';
import { persisted } from './persisted';
import { tripRecords } from './records';
import { serverClient } from './serverClient';
import { todayAt } from './trips/tripEdits';
import { recentFix } from './whereabouts';

export interface PushService {
  register(): void;
  /** Returns the function that stops listening. */
  onMessage(listener: (advisory: Advisory) => void): () => void;
  unregister(): void;
}

/** A closure must arrive within five minutes, and a proxy may hold it back for half of one. */
const CHECK_EVERY_MS = 240_000;

/** What each advisory said when it was last seen. Null until the first sync, whose advisories are not news. */
const seen = persisted<Record<string, string> | null>('seenAdvisories', null);

const gistOf = ({ severity, title, body, endsAt, closedTrailIds }: Advisory) =>
  JSON.stringify([severity, title.en, body.en, endsAt, closedTrailIds]);

/** Favourites, the parks of trips that have not ended, and the park that the visitor is in. */
function visitorsParkIds(): string[] {
  const fix = recentFix();
  const here = fix && parkNear(fix);
  const planned = tripRecords.get().filter(trip => trip.endDate >= todayAt(trip));
  return [...favouriteParkIds.get(), ...planned.flatMap(trip => trip.parkIds), ...(here ? [here.id] : [])];
}

const concernsVisitor = ({ severity, parkId }: Advisory) =>
  severity === 'critical' || visitorsParkIds().some(id => parkId === null || id === parkId);

/** Whether the phone's advisories that have not ended are the server's. */
function matchesPhone(published: readonly Advisory[]): boolean {
  const gists = (advisories: readonly Advisory[]) =>
    advisoriesInForce(advisories, Date.now(), Infinity)
      .map(advisory => advisory.id + advisory.startsAt + gistOf(advisory))
      .sort()
      .join();
  return gists(published) === gists(catalog.get().advisories);
}

function createLocalPushService(): PushService {
  const listeners = new Set<(advisory: Advisory) => void>();
  let stops: (() => void)[] = [];
  let etag: string | undefined;

  function raiseNew() {
    if (!syncCursor.get().since || syncStatus.get() === 'syncing') return;
    const before = seen.get();
    const inForce = advisoriesInForce(catalog.get().advisories, Date.now());
    const now = Object.fromEntries(inForce.map(advisory => [advisory.id, gistOf(advisory)]));
    if (JSON.stringify(now) === JSON.stringify(before)) return;
    seen.set(now).catch(() => undefined);
    for (const advisory of inForce) {
      if (before && before[advisory.id] !== now[advisory.id] && concernsVisitor(advisory))
        listeners.forEach(listener => listener(advisory));
    }
  }

  async function check() {
    if (!appState.isForeground()) return;
    const reply = await serverClient
      .get<{ advisories?: Advisory[] }>('/advisories', {
        headers: etag ? { 'If-None-Match': etag } : {},
        validateStatus: status => status === 200 || status === 304,
      })
      .catch(() => undefined);
    const published = reply?.data?.advisories;
    if (published && !matchesPhone(published)) await syncContent();
    // The tag is kept only once the change is here, since a sync can fail, or be answered from a proxy's cache.
    if (published && matchesPhone(published)) etag = reply.headers.etag;
    // Also with no signal: an advisory that was dated ahead may have begun.
    raiseNew();
  }

  return {
    register() {
      if (stops.length > 0) return;
      const timer = setInterval(check, CHECK_EVERY_MS);
      stops = [
        () => clearInterval(timer),
        appState.subscribe(check),
        onReconnect(check),
        syncStatus.subscribe(raiseNew),
      ];
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    unregister() {
      for (const stop of stops.splice(0)) stop();
    },
  };
}

export const pushService = createLocalPushService();
