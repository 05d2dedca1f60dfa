// While the visitor records or is guided, watches the daylight and the battery for them.
import { lightLeft } from '@guide/core/daylight';
import { metresBetween } from '@guide/core/geo';
import { isTimeToTurnBack, planWay } from '@guide/core/guidance';
import type { Fix, LatLng } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { walkingMinutes } from '@guide/core/trails';
import { battery } from '../../device/battery';
import { haptics } from '../../device/haptics';
import { steadyClock } from '../../device/steadyClock';
import { observable } from '../observable';
import { recordedPoints } from '../recorder';
import { liveRecording } from '../recording/state';
import { latestFix, locationSaver, recentFix } from '../whereabouts';
import { carGoal, retraceGoal, startGoal } from './goals';
import { carOfOuting } from './car';
import { AWAY_M, networkNear, optionsNow, paceOn } from './planning';
import { plannedWay, wayProgress, type WayGoal } from './state';

const LOW_BATTERY = 0.15;
/** With more light than this, no walk within a park calls for turning back. */
const AMPLE_LIGHT_MS = 8 * 60 * MINUTE_MS;
/** How much longer than the straight line an unknown way back is taken to be. */
const WINDING = 1.4;

export interface TurnBackWarning {
  minutes: number;
  toCar: boolean;
  /** Made when asked for, since the way that the visitor came keeps growing. */
  goal(): WayGoal;
}

export const turnBackWarning = observable<TurnBackWarning | null>(null);
/** The battery's level, while a saver is on offer. */
export const saverOffer = observable<number | null>(null);

let outing: { start: LatLng | null; warned: boolean; dismissed: boolean; offered: boolean; checkedMs: number } | null =
  null;

async function wayBack(fix: Fix, start: LatLng): Promise<TurnBackWarning> {
  const car = carOfOuting(fix);
  const recording = liveRecording.get();
  const home = car ?? start;
  const pace = paceOn(plannedWay.get(), recording?.activity);
  const route = planWay(await networkNear(fix), fix, [home], {
    ...optionsNow(pace === 'bike'),
    familiarEnd: true,
  })?.route;
  const straightM = metresBetween(fix, home);
  const distanceM = route ? route.startOffM + route.distanceM + route.endOffM : straightM * WINDING;
  const minutes = walkingMinutes(distanceM, route?.climbM ?? null, pace);
  const goal = () =>
    !route && liveRecording.get() ? retraceGoal(recordedPoints()) : car ? carGoal(car) : startGoal(home);
  return { minutes, toCar: car !== null, goal };
}

async function checkDaylight(now: NonNullable<typeof outing>, fix: Fix) {
  const travellingThere =
    !liveRecording.get() &&
    (wayProgress.get()?.leftM ?? Infinity) > AWAY_M &&
    wayProgress.get()?.instruction.kind !== 'cue';
  if (travellingThere) now.start = null;
  else now.start ??= { lat: fix.lat, lng: fix.lng };
  const start = recordedPoints()[0] ?? now.start;
  const light = lightLeft(Date.now(), fix);
  // Someone who set out in the dark knows that it is dark.
  const matters = light.dark ? now.warned : light.leftMs < AMPLE_LIGHT_MS;
  const back =
    start && matters && !now.dismissed && !plannedWay.get()?.goal.homeward ? await wayBack(fix, start) : null;
  if (now !== outing) return;
  const due = back !== null && isTimeToTurnBack(light.leftMs, back.minutes);
  turnBackWarning.set(due ? back : null);
  if (due && !now.warned) haptics.alert();
  now.warned ||= due;
}

async function checkBattery(now: NonNullable<typeof outing>) {
  const { level, charging } = await battery.current();
  if (now !== outing) return;
  if (level === null || charging || level > LOW_BATTERY + 0.005 || locationSaver.get()) return saverOffer.set(null);
  if (!now.offered) haptics.alert();
  if (!now.offered || saverOffer.get() !== null) saverOffer.set(level);
  now.offered = true;
}

/** Goes by fixes, since timers sleep in a pocket. */
function check() {
  const fix = recentFix();
  if (!outing || !fix || steadyClock.now() - outing.checkedMs < MINUTE_MS) return;
  outing.checkedMs = steadyClock.now();
  void Promise.allSettled([checkDaylight(outing, fix), checkBattery(outing)]);
}

function noticeOuting() {
  const out = liveRecording.get() !== null || plannedWay.get() !== null;
  if (out) outing ??= { start: null, warned: false, dismissed: false, offered: false, checkedMs: -Infinity };
  else outing = null;
  if (!out || plannedWay.get()?.goal.homeward) turnBackWarning.set(null);
  if (!out) saverOffer.set(null);
  check();
}

export function dismissTurnBack() {
  if (outing) outing.dismissed = true;
  turnBackWarning.set(null);
}

export function answerSaverOffer(accepted: boolean) {
  saverOffer.set(null);
  if (accepted) locationSaver.set(true);
}

export function watchOutings() {
  for (const source of [liveRecording, plannedWay, latestFix]) source.subscribe(noticeOuting);
}
