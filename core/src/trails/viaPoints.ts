// The few points that pin a route down, so that a saved walk survives new map data and can be rerouted.
import { toLatLng } from '../geo';
import type { LatLng } from '../model';
import type { RouteOptions } from './access';
import type { TrailRoute } from './describe';
import { positionAt } from './lines';
import type { TrailNetwork } from './network';
import { pathLengthM, stretchLengthM, turnsBack } from './paths';
import { routeBetween } from './routing';

const SAME_LENGTH_M = 0.5;

/** Spots where a point could go, with their distance along the route. Junctions are avoided, being on several lines. */
function spotsAlong(network: TrailNetwork, { stretches }: TrailRoute) {
  let startM = 0;
  return stretches.flatMap((stretch, i) => {
    const { edge, fromMark, toMark } = stretch;
    const mustEndHere = i === stretches.length - 1 || turnsBack(stretch, stretches[i + 1]);
    const spots = [...(i === 0 ? [0] : []), 0.3, 0.7, ...(mustEndHere ? [1] : [])].map(share => ({
      ...toLatLng(positionAt(network, network.edgeSegment[edge], fromMark + (toMark - fromMark) * share)),
      atM: startM + stretchLengthM(stretch) * share,
      stretch: i,
    }));
    startM += stretchLengthM(stretch);
    return spots;
  });
}

/** Points for which `routeThrough`, with nothing closed, gives this route again. */
export function viaPointsOf(network: TrailNetwork, route: TrailRoute, { use }: RouteOptions = {}): LatLng[] {
  const spots = spotsAlong(network, route);
  const isShortest = (from: number, to: number) => {
    const direct = routeBetween(network, spots[from], spots[to], { use });
    const edges = new Set(route.stretches.slice(spots[from].stretch, spots[to].stretch + 1).map(({ edge }) => edge));
    return (
      direct !== null &&
      Math.abs(pathLengthM(direct.stretches) - (spots[to].atM - spots[from].atM)) <= SAME_LENGTH_M &&
      direct.stretches.every(({ edge }) => edges.has(edge))
    );
  };
  const kept = [0];
  for (let from = 0; from < spots.length - 1; kept.push(from)) {
    let [low, high] = [from + 1, spots.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (isShortest(from, middle)) low = middle;
      else high = middle - 1;
    }
    from = low;
  }
  return kept.map(i => ({ lat: spots[i].lat, lng: spots[i].lng }));
}
