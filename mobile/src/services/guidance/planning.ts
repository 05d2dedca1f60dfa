// Works out the way to a goal from the park's lines and closures, on the phone.
import { metresBetween, toLatLng } from '@guide/core/geo';
import { LineRuler, planWay, segmentsAhead, walkSeenFrom, type Walk } from '@guide/core/guidance';
import {
  advisoriesInForce,
  closedTrailIdsOf,
  TRAILHEAD_TYPES,
  type LatLng,
  type TrackActivity,
} from '@guide/core/model';
import {
  nearestOnTrail,
  routeBetween,
  routeToNearest,
  type Pace,
  type RouteOptions,
  type TrailNetwork,
  type TrailRoute,
} from '@guide/core/trails';
import { difference } from 'es-toolkit/array/difference';
import { catalog } from '../catalog';
import { loadParkNetwork } from '../parkLines';
import { parkNear } from '../parkNear';
import { wording } from '../settings';
import type { PlannedWay, WayGoal } from './state';

/** Further than this from a place, and off its park's trails, the visitor has not arrived yet. */
export const AWAY_M = 5000;
/** This close to a place or a line, one is as good as there. */
const BESIDE_M = 150;

export const closedNow = () => closedTrailIdsOf(advisoriesInForce(catalog.get().advisories, Date.now()));

export const optionsNow = (byBike: boolean): RouteOptions => ({
  closedIds: closedNow(),
  use: byBike ? 'bike' : 'hike',
});

/** The pace to time a way by: the recording's where it says more than the plan. */
export function paceOn(way: PlannedWay | null, activity: TrackActivity | undefined): Pace {
  if (way ? way.byBike : activity === 'bike') return 'bike';
  return activity === 'run' ? 'run' : (way?.goal.party?.pace ?? 'steady');
}

export async function networkNear(place: LatLng) {
  const park = parkNear(place);
  return park ? loadParkNetwork(park.id) : null;
}

export const walkOf = ({ line, cues, segmentIds }: TrailRoute): Walk => ({ line, cues, segmentIds });

export function closedIdsOn(walk: Walk | null): string[] {
  const closed = closedNow();
  return walk?.segmentIds?.filter(id => closed.has(id)) ?? [];
}

const takesClosedTrail = (walk: Walk) => closedIdsOn(walk).length > 0;

/** A closure behind the visitor does not count. One whose line is unknown, or has been redrawn, may be ahead. */
export function closedIdsAhead(
  network: TrailNetwork | null,
  walk: Walk,
  walkedM: number,
  closedIds: string[],
): string[] {
  const segments = network?.segments.filter(({ id }) => closedIds.includes(id)) ?? [];
  const notAhead = difference(segments, segmentsAhead(walk, walkedM, segments));
  const behind = segmentsAhead(walk, 0, notAhead);
  return closedIds.filter(id => !behind.some(segment => segment.id === id));
}

/** The walk to a place from the nearest trailhead or car park. */
async function fromTrailhead(target: LatLng, options: RouteOptions) {
  const parkId = parkNear(target)?.id;
  const network = await networkNear(target);
  const starts = catalog
    .get()
    .facilities.filter(
      place =>
        place.parkId === parkId && TRAILHEAD_TYPES.includes(place.type) && metresBetween(place, target) > BESIDE_M,
    );
  const start = network && routeToNearest(network, target, starts, options)?.place;
  const route = network && start && routeBetween(network, start, target, options);
  return route ? { walk: walkOf(route), startName: wording.get().facilityName(start) } : null;
}

export async function planGoal(goal: WayGoal, from: LatLng | null, byBike: boolean): Promise<PlannedWay> {
  const plain = { goal, byBike, walk: null, reason: null, startName: null, usesClosed: false };
  if (goal.kind === 'walk') {
    const walk = from && !goal.facing ? walkSeenFrom(goal.walk, from) : goal.walk;
    const target = { name: goal.name, ...toLatLng(walk.line[walk.line.length - 1]) };
    const settled = {
      ...goal,
      walk,
      facing: goal.facing || (from !== null && new LineRuler(walk.line).bestSpot(from, () => 0).offM < BESIDE_M),
    };
    return { ...plain, goal: settled, walk, target, usesClosed: takesClosedTrail(walk) };
  }

  const options = { ...optionsNow(byBike), familiarEnd: goal.homeward };
  const network = (from && (await networkNear(from))) ?? (await networkNear(goal.targets[0]));
  const plan = from && planWay(network, from, goal.targets, options);
  const target = plan?.place ?? goal.targets[0];
  if (plan?.route) return { ...plain, target, walk: walkOf(plan.route), usesClosed: takesClosedTrail(plan.route) };
  const away = !from || (metresBetween(from, target) > AWAY_M && !(network && nearestOnTrail(network, from)));
  const start = away && !goal.homeward && (await fromTrailhead(target, options));
  return start ? { ...plain, target, ...start } : { ...plain, target, reason: plan?.reason ?? null };
}
