// A saved walk as a route on today's network, and routes as walks to save.
import { metresBetween, toLatLng } from '../geo';
import { TRAIL_USES, WALK_POINTS_MAX, type LatLng, type Trail, type TripStop } from '../model';
import {
  LOOP_GAP_M,
  routeOfTrail,
  routeThrough,
  summariseTrail,
  viaPointsOf,
  wayRound,
  type RouteOptions,
  type TrailNetwork,
  type TrailRoute,
} from '../trails';
import { permits } from '../trails/access';
import { routeAlong } from '../trails/describe';
import { reversedStretches } from '../trails/paths';

export type WalkShape = Pick<TripStop, 'points' | 'thereAndBack' | 'use'>;

/** Points this far apart keep a route on the trail that they were taken from. */
const TRAIL_SAMPLE_M = 100;

export function routeOfWalk(network: TrailNetwork, walk: WalkShape, options: RouteOptions = {}): TrailRoute | null {
  const asWalked = { ...options, use: walk.use };
  const out = routeThrough(network, walk.points, asWalked);
  if (!out || !walk.thereAndBack) return out;
  const route = routeAlong(network, [...out.stretches, ...reversedStretches(out.stretches)], asWalked);
  return { ...route, startOffM: out.startOffM, endOffM: out.startOffM };
}

export type RouteShape = 'loop' | 'thereAndBack' | 'oneWay';

export function shapeOf({ stretches, line }: TrailRoute): RouteShape {
  if (JSON.stringify(reversedStretches(stretches)) === JSON.stringify(stretches)) return 'thereAndBack';
  return metresBetween(toLatLng(line[0]), toLatLng(line[line.length - 1])) <= LOOP_GAP_M ? 'loop' : 'oneWay';
}

/** Null for a route too winding to save. */
export function walkOfRoute(network: TrailNetwork, route: TrailRoute, use: TripStop['use']): WalkShape | null {
  const half = route.stretches.slice(0, Math.ceil(route.stretches.length / 2));
  const thereAndBack = shapeOf(route) === 'thereAndBack';
  const points = viaPointsOf(network, thereAndBack ? routeAlong(network, half) : route, { use });
  return points.length <= WALK_POINTS_MAX ? { points, thereAndBack, use } : null;
}

/** A trail from its start, and back again unless it is a loop. */
export function walkOfTrail(network: TrailNetwork, segments: readonly Trail[]): WalkShape {
  const use = TRAIL_USES.find(code => segments.every(segment => permits(segment, code))) ?? 'hike';
  const line = routeOfTrail(segments).line.map(toLatLng);
  const samples: LatLng[] = [line[0]];
  let sinceM = 0;
  for (let i = 1; i < line.length; i++) {
    sinceM += metresBetween(line[i - 1], line[i]);
    if (sinceM < TRAIL_SAMPLE_M && i < line.length - 1) continue;
    samples.push(line[i]);
    sinceM = 0;
  }
  const route = routeThrough(network, samples, { use });
  const points = (route && walkOfRoute(network, route, use)?.points) ?? [line[0], line[line.length - 1]];
  return { points, use, thereAndBack: !summariseTrail(segments).loop };
}

export interface PlannedWalk {
  /** As it was planned. Null if the park's map no longer has a way. */
  planned: TrailRoute | null;
  /** What can be walked: the plan, or a way round its closed parts. Null if there is none. */
  route: TrailRoute | null;
  /** The planned segments that are closed. */
  closed: Trail[];
  shape: RouteShape;
}

export const closedOn = (network: TrailNetwork, route: TrailRoute | null, { closedIds }: RouteOptions): Trail[] =>
  network.segments.filter(({ id }) => closedIds?.has(id) && route?.segmentIds.includes(id));

export function planWalk(network: TrailNetwork, walk: WalkShape, options: RouteOptions): PlannedWalk {
  const planned = routeOfWalk(network, walk, { pace: options.pace });
  const closed = closedOn(network, planned, options);
  const route = planned && closed.length > 0 ? wayRound(network, planned, { ...options, use: walk.use }) : planned;
  return { planned, route, closed, shape: route ? shapeOf(route) : 'oneWay' };
}
