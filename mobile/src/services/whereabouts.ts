// The phone's real position. The receiver runs only while something holds it.
import type { Fix } from '@guide/core/model';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { links } from '../device/links';
import { location } from '../device/location';
import type { LocationStatus } from '../device/location.types';
import { t } from '../i18n';
import { observable } from './observable';
import { persisted } from './persisted';
import { askYesOrNo, toast } from './prompts';

/** An older fix no longer says where the visitor is. */
export const FRESH_FIX_MS = 30_000;
/** A fix this old is still a fair place to plan from. */
const RECENT_FIX_MS = 10 * MINUTE_MS;
const KEEP_EVERY_MS = 15_000;
/** The saver outlasts a restart on the trail, but not the outing. */
const SAVER_KEPT_MS = 12 * HOUR_MS;

/** The newest fix, which may be from an earlier launch: check its age. */
export const latestFix = observable<Fix | null>(null);
export const locationStatus = observable<LocationStatus>('askable');
/** Fewer fixes, to spare the battery. */
export const locationSaver = observable(false);

const keptFix = persisted<Fix | null>('lastFix', null);
const saverSince = persisted('saverSince', 0);
let holders = 0;
let stopWatching: (() => void) | undefined;

export const isFresh = (fix: Fix | null, nowMs = Date.now()): boolean => fix !== null && nowMs - fix.t <= FRESH_FIX_MS;

/** Takes a real fix from any source, background recording included. Never pass a simulated one. */
export function reportFix(fix: Fix): void {
  const latest = latestFix.get();
  // A latest fix from the future means that the clock has been set back, and must not shut out new ones.
  if (latest && fix.t < latest.t && latest.t <= Date.now()) return;
  latestFix.set(fix);
  if (Math.abs(fix.t - (keptFix.get()?.t ?? 0)) >= KEEP_EVERY_MS) keepLatestFix();
}

/** Best effort: the fix in memory still serves when the disk is full. */
export function keepLatestFix(): void {
  if (latestFix.get() !== keptFix.get()) keptFix.set(latestFix.get()).catch(() => undefined);
}

function restartWatch() {
  const stopPrevious = stopWatching;
  stopWatching =
    holders > 0
      ? location.watch({ onFix: reportFix, onStatus: locationStatus.set, saver: locationSaver.get() })
      : undefined;
  stopPrevious?.();
}

const saverKept = () => Date.now() - saverSince.get() < SAVER_KEPT_MS;

locationSaver.subscribe(on => {
  restartWatch();
  if (on !== saverKept()) saverSince.set(on ? Date.now() : 0).catch(() => undefined);
});

/** Keeps fixes coming until the returned function is called. It never prompts. */
export function holdLocation(): () => void {
  if (++holders === 1) restartWatch();
  let held = true;
  return () => {
    if (held && --holders === 0) restartWatch();
    held = false;
  };
}

export async function refreshWhereabouts(): Promise<void> {
  latestFix.set(latestFix.get() ?? keptFix.get());
  if (saverKept()) locationSaver.set(true);
  locationStatus.set(await location.status());
  const known = await location.lastKnown();
  if (known && known.t > (latestFix.get()?.t ?? 0)) reportFix(known);
}

export const canLocate = (status: LocationStatus) => status === 'ok' || status === 'approximate';

/** The newest fix, unless the visitor has since taken the permission away. */
export const allowedFix = (): Fix | null => (canLocate(locationStatus.get()) ? latestFix.get() : null);

export function recentFix(): Fix | null {
  const fix = allowedFix();
  return fix && Date.now() - fix.t <= RECENT_FIX_MS ? fix : null;
}

/** The latest fix if it is good enough, or else the first to come that is. Null if none does in time. */
export async function awaitFix(isGood: (fix: Fix) => boolean, waitMs: number): Promise<Fix | null> {
  const stops = [holdLocation()];
  const found = await new Promise<Fix | null>(resolve => {
    const timer = setTimeout(() => resolve(null), waitMs);
    const check = (fix: Fix | null) => fix && isGood(fix) && resolve(fix);
    stops.push(() => clearTimeout(timer), latestFix.subscribe(check));
    check(latestFix.get());
  });
  for (const stop of stops) stop();
  return found;
}

/** Shows the system's prompt if it still can, and says whether fixes will come. */
export async function requestLocation(): Promise<boolean> {
  locationStatus.set(await location.request());
  return canLocate(locationStatus.get());
}

export async function openLocationSettings(): Promise<void> {
  const opened = await (locationStatus.get() === 'off' ? links.openLocationSettings() : links.openSettings());
  if (!opened) toast(t('map.location.byHand'));
}

/** Gets permission, or explains `reason` and offers Settings. Resolves with whether fixes will come. */
export async function needLocation(reason: string): Promise<boolean> {
  if (await requestLocation()) return true;
  const title = t(locationStatus.get() === 'off' ? 'map.location.off' : 'map.location.denied');
  if (await askYesOrNo({ title, body: reason, yes: t('common.openSettings') })) await openLocationSettings();
  return false;
}
