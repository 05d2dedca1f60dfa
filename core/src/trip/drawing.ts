// Making a walk by tapping points.
import { metresBetween } from '../geo';
import { WALK_POINTS_MAX, type LatLng } from '../model';
import { isOpen, routeBetween, viaPointsOf, type RouteOptions, type TrailNetwork } from '../trails';
import { pointsNear } from '../trails/nearest';
import { routeOfWalk, walkOfRoute, type WalkShape } from './walks';

/** A thumb on a map of a whole park misses by about this much. */
const TAP_REACH_M = 200;
const SAME_POINT_M = 5;

export type DrawingFault = 'farFromTrail' | 'notOpen' | 'noWay' | 'tooManyPoints';

function withPoints(
  network: TrailNetwork,
  walk: WalkShape,
  more: LatLng[],
  options: RouteOptions,
): WalkShape | DrawingFault {
  const longer = { ...walk, points: [...walk.points, ...more] };
  if (longer.points.length > WALK_POINTS_MAX) return 'tooManyPoints';
  return longer.points.length === 1 || routeOfWalk(network, longer, options) ? longer : 'noWay';
}

/** The walk carried on to the trail nearest a tap, or why it cannot be. */
export function walkExtended(
  network: TrailNetwork,
  walk: WalkShape,
  tap: LatLng,
  options: RouteOptions,
): WalkShape | DrawingFault {
  const near = pointsNear(network, tap, TAP_REACH_M);
  const spot = near.find(point => isOpen(point.segment, { ...options, use: walk.use }));
  if (!spot) return near.length > 0 ? 'notOpen' : 'farFromTrail';
  const last = walk.points.at(-1);
  if (last && metresBetween(last, spot) < SAME_POINT_M) return walk;
  return withPoints(network, walk, [{ lat: spot.lat, lng: spot.lng }], options);
}

export const endsAtStart = ({ points }: WalkShape): boolean =>
  points.length > 2 && metresBetween(points[0], points[points.length - 1]) < SAME_POINT_M;

/** The walk brought back to its start, by new ground where there is some. */
export function walkLooped(network: TrailNetwork, walk: WalkShape, options: RouteOptions): WalkShape | DrawingFault {
  const oneWay = { ...walk, thereAndBack: false };
  const asWalked = { ...options, use: walk.use, walked: routeOfWalk(network, oneWay, options)?.stretches };
  const home = routeBetween(network, walk.points[walk.points.length - 1], walk.points[0], asWalked);
  return home ? withPoints(network, oneWay, viaPointsOf(network, home, asWalked).slice(1), options) : 'noWay';
}

/** A walk that was drawn round a closure gets the points that hold it there, so it is saved just as it was shown. */
export function walkAsDrawn(network: TrailNetwork, walk: WalkShape, options: RouteOptions): WalkShape | null {
  const shown = routeOfWalk(network, walk, options);
  if (!shown) return null;
  const unhindered = routeOfWalk(network, walk);
  return unhindered?.segmentIds.join() === shown.segmentIds.join() ? walk : walkOfRoute(network, shown, walk.use);
}
