// The nearest spot on a trail or road.
import { lastAtOrBelow, METRES_PER_DEGREE } from '../geo';
import type { LatLng, Trail } from '../model';
import { feetNear, positionAt, type Foot } from './lines';
import type { TrailNetwork } from './network';

export const DEFAULT_REACH_M = 500;
/** A line this little further away than the nearest one is also a fair place to start or end. */
const ALSO_NEAR_M = 25;

export interface TrailPoint extends LatLng {
  heightM: number | null;
  segment: Trail;
  /** Straight distance from the place that was asked about. */
  offM: number;
  edge: number;
  mark: number;
}

function toTrailPoint(network: TrailNetwork, { segment, mark, offM }: Foot): TrailPoint {
  const { arcMark, firstEdge } = network;
  const edge = lastAtOrBelow(arcMark, mark, firstEdge[segment] * 2, firstEdge[segment + 1] * 2 - 1) >> 1;
  const [lng, lat, heightM = null] = positionAt(network, segment, mark);
  return { lat, lng, heightM, segment: network.segments[segment], offM, edge, mark };
}

/** The nearest spot on each of the closest lines, open or not, nearest first. */
export function pointsNear(
  network: TrailNetwork,
  place: LatLng,
  reachM = DEFAULT_REACH_M,
  alsoNearM = ALSO_NEAR_M,
): TrailPoint[] {
  const x = place.lng * network.metresPerLng;
  const y = place.lat * METRES_PER_DEGREE;
  const hasLength = ({ segment }: Foot) => network.firstEdge[segment + 1] > network.firstEdge[segment];
  if (!network.index || !Number.isFinite(x + y)) return [];
  for (let radiusM = 2 * alsoNearM; ; radiusM *= 3) {
    const feet = feetNear(network, x, y, Math.min(radiusM, reachM)).filter(hasLength);
    const enoughM = (feet[0]?.offM ?? Infinity) + alsoNearM;
    if (enoughM <= radiusM || radiusM >= reachM) {
      return feet.filter(foot => foot.offM <= enoughM).map(foot => toTrailPoint(network, foot));
    }
  }
}

export const nearestOnTrail = (network: TrailNetwork, place: LatLng, reachM?: number): TrailPoint | null =>
  pointsNear(network, place, reachM)[0] ?? null;

/** The name of the nearest line that has one. */
export const nameNear = (network: TrailNetwork, place: LatLng, reachM: number): string | undefined =>
  pointsNear(network, place, reachM, reachM).find(({ segment }) => segment.name !== '')?.segment.name;
