// The way that a passer-by would have taken between two points of a track: along the trails, or else straight.
import { distancesAlong, metresBetween, toLatLng, toPosition } from '../geo';
import type { LatLng, TracePoint } from '../model';
import { nearestOnTrail, routeBetween, type TrailNetwork } from '../trails';

/** A receiver on a trail reads this far off it. */
const ON_TRAIL_M = 15;
/** Trails that take this much longer than the straight line are no way past. */
const LONGEST_WAY = { times: 4, plusM: 300 };
const SPACING_M = 10;

export const isOnTrail = (networks: readonly TrailNetwork[], place: LatLng): boolean =>
  networks.some(network => nearestOnTrail(network, place, ON_TRAIL_M));

export function trailBetween(networks: readonly TrailNetwork[], from: LatLng, to: LatLng) {
  const longestM = LONGEST_WAY.times * metresBetween(from, to) + LONGEST_WAY.plusM;
  return networks
    .map(network => routeBetween(network, from, to, { reachM: ON_TRAIL_M }))
    .find(route => route && route.distanceM <= longestM);
}

/** The points between the two. The trail is shifted to meet them, since a jog at each end would mark the stretch. */
export function bypass(networks: readonly TrailNetwork[], from: TracePoint, to: TracePoint): TracePoint[] {
  const trail = trailBetween(networks, from, to)?.line.map(toLatLng);
  const line = trail && trail.length > 1 ? trail : [from, to];
  const atM = distancesAlong(line.map(toPosition));
  const lengthM = atM[atM.length - 1];
  const steps = Math.ceil(lengthM / SPACING_M);
  let next = 1;
  return Array.from({ length: Math.max(0, steps - 1) }, (_, step) => {
    const share = (step + 1) / steps;
    while (atM[next] < share * lengthM) next++;
    const within = (share * lengthM - atM[next - 1]) / (atM[next] - atM[next - 1]);
    const degrees = (key: keyof LatLng) =>
      line[next - 1][key] +
      within * (line[next][key] - line[next - 1][key]) +
      (1 - share) * (from[key] - line[0][key]) +
      share * (to[key] - line[line.length - 1][key]);
    const between = (a: number | null, b: number | null) => (a === null || b === null ? null : a + share * (b - a));
    return {
      ...from,
      lat: degrees('lat'),
      lng: degrees('lng'),
      alt: between(from.alt, to.alt),
      t: between(from.t, to.t),
    };
  });
}
