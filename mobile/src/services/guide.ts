// Guidance to a place or along a walk. It follows every real fix, so it buzzes in a pocket while recording.
import { bboxOf, metresBetween, padBbox, toPosition } from '@guide/core/geo';
import { detourAhead, reversedWalk, WayGuide, type WayProgress } from '@guide/core/guidance';
import type { Fix } from '@guide/core/model';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { haptics } from '../device/haptics';
import { t } from '../i18n';
import { catalog } from './catalog';
import { AWAY_M, closedIdsAhead, closedIdsOn, networkNear, optionsNow, planGoal, walkOf } from './guidance/planning';
import { playPreview, stopPreview } from './guidance/preview';
import { plannedWay, reachedStopIds, simulatedFix, wayFrame, wayProgress, type WayGoal } from './guidance/state';
import { oneAtATime } from './inTurn';
import { persisted } from './persisted';
import { attempt, toast } from './prompts';
import { liveRecording } from './recording/state';
import { holdLocation, latestFix, recentFix, requestLocation } from './whereabouts';

/** Until the visitor is on a route, it is planned again each time that they have moved this far. */
const REPLAN_M = 40;
const RESUME_WITHIN_MS = 12 * HOUR_MS;

const keptGoal = persisted<{ goal: WayGoal; byBike: boolean; atMs: number } | null>('guidance', null);
const inTurn = oneAtATime();
let guide: WayGuide | null = null;
let realProgress: WayProgress | null = null;
let plannedFrom: Fix | null = null;
let plansWaiting = 0;
/** Counts endings, so that a plan which finishes after one is dropped. */
let endings = 0;
/** The closed segments of this way that the visitor already knows of. */
let closuresTold: string[] = [];
let closuresCheckedMs = 0;
let stops: (() => void)[] = [];

/** Guidance goes on from memory when the disk is full. */
const keep = (value: ReturnType<typeof keptGoal.get>) => void keptGoal.set(value).catch(() => undefined);

function showProgress(progress: WayProgress | null) {
  realProgress = progress;
  if (!simulatedFix.get()) wayProgress.set(progress);
}

function frameWay() {
  const way = plannedWay.get();
  const fix = recentFix();
  const places = way ? [way.target, ...(fix && metresBetween(fix, way.target) < AWAY_M ? [fix] : [])] : [];
  const box = bboxOf([...(way?.walk?.line ?? []), ...places.map(toPosition)]);
  wayFrame.set(box && padBbox(box, 60));
}

async function plan(goal: WayGoal, byBike: boolean, detoured = false) {
  const asked = endings;
  plansWaiting++;
  await inTurn(async () => {
    const from = recentFix();
    plannedFrom = from;
    const way = await planGoal(goal, from, byBike);
    if (asked !== endings) return;
    guide = new WayGuide(way.walk, way.target);
    closuresTold = closedIdsOn(way.walk);
    plannedWay.set({ ...way, detoured: detoured && way.walk !== null && !way.usesClosed });
    const fix = recentFix();
    showProgress(fix && guide.update(fix));
    keep(realProgress?.instruction.kind === 'arrived' ? null : { goal: way.goal, byBike, atMs: Date.now() });
    if (stops.length === 0)
      stops = [holdLocation(), latestFix.subscribe(follow), catalog.subscribe(() => void attempt(noticeClosures))];
  }).finally(() => plansWaiting--);
}

function follow(fix: Fix | null) {
  const way = plannedWay.get();
  if (!way || !guide || !fix) return;
  const progress = guide.update(fix);
  showProgress(progress);
  if (progress.alert) haptics.alert();

  const { kind } = progress.instruction;
  if (kind === 'arrived') return progress.alert ? noteArrival(way.goal) : undefined;
  const unsettled = way.goal.kind === 'walk' ? !way.goal.facing : !way.walk || kind === 'join' || !plannedFrom;
  const moved = !plannedFrom || metresBetween(plannedFrom, fix) > Math.max(REPLAN_M, fix.acc, progress.leftM / 50);
  if (unsettled && moved && plansWaiting === 0 && !simulatedFix.get()) void attempt(planAgain);
  // A closure may start at a set time, and one that is passed no longer matters.
  else if (Math.abs(Date.now() - closuresCheckedMs) >= MINUTE_MS) void attempt(noticeClosures);
}

/** More than any one day holds. */
const REACHED_KEPT = 100;

function noteArrival({ stopId }: WayGoal) {
  keep(null);
  if (stopId) void attempt(() => reachedStopIds.set([...reachedStopIds.get(), stopId].slice(-REACHED_KEPT)));
}

async function noticeClosures() {
  closuresCheckedMs = Date.now();
  const way = plannedWay.get();
  if (!way?.walk || realProgress?.instruction.kind === 'arrived') return;
  const closedIds = closedIdsOn(way.walk);
  const network = closedIds.length > 0 ? await networkNear(way.target) : null;
  if (way !== plannedWay.get() || plansWaiting > 0) return;

  const walkedM = realProgress?.walkedM ?? 0;
  const ahead = closedIdsAhead(network, way.walk, walkedM, closedIds);
  const isNews = ahead.some(id => !closuresTold.includes(id));
  closuresTold = closedIds.filter(id => closuresTold.includes(id) || ahead.includes(id));
  const usesClosed = ahead.length > 0;
  if (usesClosed !== way.usesClosed) plannedWay.set({ ...way, usesClosed, detoured: false });
  if (!isNews) return;

  haptics.alert();
  toast(t('guidance.newClosure'));
  stopPreview();
  const { goal, byBike } = way;
  if (goal.kind === 'place') await plan(goal, byBike, true);
  else {
    const detour = network && detourAhead(network, way.walk, walkedM, { ...optionsNow(byBike), ...goal.party });
    if (detour) await plan({ ...goal, walk: walkOf(detour), facing: true }, byBike, true);
  }
  frameWay();
}

/** From where the visitor is now. */
export async function planAgain(byBike = plannedWay.get()?.byBike ?? false) {
  const goal = plannedWay.get()?.goal;
  if (!goal) return;
  stopPreview();
  await plan(goal, byBike);
}

/** Works without a position too, for a look or a preview. */
export async function startGuidance(goal: WayGoal) {
  await requestLocation();
  endGuidance();
  await plan(goal, (goal.party?.use ?? liveRecording.get()?.activity) === 'bike');
  frameWay();
}

export async function turnWalkRound() {
  const way = plannedWay.get();
  if (way?.goal.kind !== 'walk') return;
  stopPreview();
  await plan({ ...way.goal, walk: reversedWalk(way.goal.walk), facing: true, homeward: false }, way.byBike);
  toast(t('guidance.reversed'));
}

export function endGuidance() {
  endings++;
  for (const stop of stops.splice(0)) stop();
  stopPreview();
  guide = null;
  plannedWay.set(null);
  wayFrame.set(null);
  showProgress(null);
  if (keptGoal.get()) keep(null);
}

export function startPreview() {
  const walk = plannedWay.get()?.walk;
  if (walk) playPreview(walk);
}

export function endPreview() {
  stopPreview();
  showProgress(realProgress);
  frameWay();
}

/** Carries on after the system killed the app on the trail. */
export async function restoreGuidance() {
  const kept = keptGoal.get();
  if (kept && !plannedWay.get() && Date.now() - kept.atMs < RESUME_WITHIN_MS)
    await plan(kept.goal, kept.byBike).then(frameWay);
}
