// Chooses between a route along the trails and a straight line, and says why when it is a straight line.
import { metresBetween, nearestOf } from '../geo';
import type { LatLng } from '../model';
import { routeToNearest, type RouteOptions, type TrailNetwork, type TrailRoute } from '../trails';

/** `closeBy`: reaching the trails and leaving them again would mean more open ground than going straight. */
export type NoRouteReason = 'noWay' | 'closed' | 'notPermitted' | 'closeBy';

export type WayPlan<Place> = { place: Place } & (
  { route: TrailRoute; reason: null } | { route: null; reason: NoRouteReason }
);

/** The way from a live position to whichever of the places is least far to go. Null with no places. */
export function planWay<Place extends LatLng>(
  network: TrailNetwork | null,
  from: LatLng,
  places: readonly Place[],
  options: RouteOptions,
): WayPlan<Place> | null {
  const closest = nearestOf(from, places);
  if (!closest) return null;
  const search = (change: RouteOptions = {}) =>
    network && routeToNearest(network, from, places, { ...options, leaveClosed: true, ...change });

  const found = search();
  if (found) {
    const { place, route } = found;
    const closeBy = metresBetween(from, place) <= route.startOffM + route.endOffM;
    return closeBy ? { place, route: null, reason: 'closeBy' } : { place, route, reason: null };
  }
  const reason = search({ closedIds: undefined }) ? 'closed' : search({ use: 'hike' }) ? 'notPermitted' : 'noWay';
  return { place: closest, route: null, reason };
}
