// The shortest way along a park's trails and roads, from and to anywhere on them.
import { toLatLng } from '../geo';
import type { LatLng } from '../model';
import { isOpen, openLengths, type RouteOptions } from './access';
import { routeAlong, type TrailRoute } from './describe';
import { LOOSE_END_REACH_M } from './joins';
import { pointsNear, type TrailPoint } from './nearest';
import type { TrailNetwork } from './network';
import { arcsTo, pathLengthM, spread, stretchOfArc, type Seed, type Stretch } from './paths';

/** Makes a line other than the nearest a last resort, so that no route cuts across country to save a few steps. */
const OFF_TRAIL_COST = 1000;
/** The same towards a familiar place: a car beside a road is not reached by a long way round to its trail. */
const FAMILIAR_OFF_TRAIL_COST = 5;
/** About the width of a car park. */
const FAMILIAR_NEAR_M = 60;
/** Makes the way off a closed trail as short as it can be. */
const CLOSED_COST = 50;
/** What each metre walked a second time costs on top. */
const REPEAT_COST = 2;

interface Gate extends TrailPoint {
  cost: number;
}

/** The places where a route may join or leave the network near a place. */
function gatesNear(network: TrailNetwork, place: LatLng, options: RouteOptions, side: 'start' | 'end'): Gate[] {
  const orClosed = side === 'start' && options.leaveClosed;
  const familiar = side === 'end' && options.familiarEnd;
  const offCost = familiar ? FAMILIAR_OFF_TRAIL_COST : OFF_TRAIL_COST;
  const near = pointsNear(network, place, options.reachM, familiar ? FAMILIAR_NEAR_M : undefined);
  const open = near.filter(point => isOpen(point.segment, options));
  const usable = open.length === 0 && orClosed ? near.slice(0, 1) : open;
  return usable.map(point => ({ ...point, cost: (point.offM - usable[0].offM) * offCost }));
}

/** Opens, at a price, the closed edges that can be reached from this one without meeting an open trail. */
function openWayOut(network: TrailNetwork, edgeCost: Float64Array, edge: number) {
  const { arcNode, exits, firstExit, edgeLengthM } = network;
  const wayOut = new Set([edge]);
  for (const closed of wayOut) {
    for (const node of [arcNode[closed * 2], arcNode[closed * 2 + 1]]) {
      const edges = Array.from(exits.subarray(firstExit[node], firstExit[node + 1]), arc => arc >> 1);
      if (edges.every(next => edgeCost[next] === Infinity)) edges.forEach(next => wayOut.add(next));
    }
  }
  for (const closed of wayOut) edgeCost[closed] = edgeLengthM[closed] * CLOSED_COST;
}

/** How much of an edge between two marks the stretches cover. */
function sharedM(stretches: readonly Stretch[], edge: number, a: number, b: number): number {
  let metres = 0;
  for (const { fromMark, toMark } of stretches.filter(stretch => stretch.edge === edge)) {
    const low = Math.max(Math.min(a, b), Math.min(fromMark, toMark));
    metres += Math.max(0, Math.min(Math.max(a, b), Math.max(fromMark, toMark)) - low);
  }
  return metres;
}

/** The route to each place, or null where there is no way. One search serves them all. */
function pathsTo(network: TrailNetwork, from: LatLng, places: readonly LatLng[], options: RouteOptions) {
  const { arcNode, arcMark, edgeLengthM } = network;
  const edgeCost = openLengths(network, options);
  const starts = gatesNear(network, from, options, 'start');
  if (starts.length > 0 && edgeCost[starts[0].edge] === Infinity) openWayOut(network, edgeCost, starts[0].edge);

  const plainCost = edgeCost.slice();
  const walked = options.walked ?? [];
  const costBetween = (edge: number, a: number, b: number) =>
    (Math.abs(a - b) * plainCost[edge]) / edgeLengthM[edge] + REPEAT_COST * sharedM(walked, edge, a, b);
  for (const { edge } of walked) edgeCost[edge] = costBetween(edge, arcMark[edge * 2], arcMark[edge * 2 + 1]);
  const endsOf = (gate: Gate): (Seed & { gate: Gate; mark: number })[] =>
    [gate.edge * 2, gate.edge * 2 + 1].map(arc => ({
      gate,
      node: arcNode[arc],
      mark: arcMark[arc],
      cost: gate.cost + costBetween(gate.edge, gate.mark, arcMark[arc]),
    }));
  const seeds = starts.flatMap(endsOf);
  const finishes = places.map(place => gatesNear(network, place, options, 'end'));

  // With one place, the search can stop as soon as nothing left could beat the best way found.
  const goals = places.length === 1 ? finishes[0].flatMap(endsOf) : [];
  const isGoal = new Set(goals.map(goal => goal.node));
  let bound = Infinity;
  const tree = spread(network, edgeCost, seeds, (node, cost) => {
    if (isGoal.has(node)) for (const goal of goals) if (goal.node === node) bound = Math.min(bound, cost + goal.cost);
    return cost >= bound;
  });

  return finishes.map(gates => {
    let best: { cost: number; start: Gate; finish: Gate; stretches: Stretch[] } | null = null;
    for (const finish of gates) {
      for (const start of starts.filter(gate => gate.edge === finish.edge)) {
        const cost = start.cost + finish.cost + costBetween(start.edge, start.mark, finish.mark);
        const stretches = [{ edge: start.edge, fromMark: start.mark, toMark: finish.mark }];
        if (cost < (best?.cost ?? Infinity)) best = { cost, start, finish, stretches };
      }
      for (const end of endsOf(finish)) {
        const cost = tree.cost[end.node] + end.cost;
        if (cost >= (best?.cost ?? Infinity)) continue;
        const { arcs, seed } = arcsTo(network, tree, end.node);
        const { gate: start, mark } = seeds[seed];
        const stretches = [
          { edge: start.edge, fromMark: start.mark, toMark: mark },
          ...arcs.map(arc => stretchOfArc(network, arc)),
          { edge: finish.edge, fromMark: end.mark, toMark: finish.mark },
        ];
        best = { cost, start, finish, stretches };
      }
    }
    return best && { stretches: best.stretches, startOffM: best.start.offM, endOffM: best.finish.offM };
  });
}

/** The place that takes the least walking to reach, and the way there. Null when none can be reached. */
export function routeToNearest<Place extends LatLng>(
  network: TrailNetwork,
  from: LatLng,
  places: readonly Place[],
  options: RouteOptions = {},
): { place: Place; route: TrailRoute } | null {
  const [nearest] = pathsTo(network, from, places, options)
    .flatMap((path, i) => {
      if (!path) return [];
      const totalM = path.startOffM + pathLengthM(path.stretches) + path.endOffM;
      return { ...path, totalM, place: places[i] };
    })
    .sort((a, b) => a.totalM - b.totalM);
  if (!nearest) return null;
  const { place, stretches, startOffM, endOffM } = nearest;
  return { place, route: { ...routeAlong(network, stretches, options), startOffM, endOffM } };
}

/** Null when there is no way, or when either place is out of reach of any line. */
export const routeBetween = (
  network: TrailNetwork,
  from: LatLng,
  to: LatLng,
  options?: RouteOptions,
): TrailRoute | null => routeToNearest(network, from, [to], options)?.route ?? null;

/** One route through several places in order. Null when any leg has no way. */
export function routeThrough(
  network: TrailNetwork,
  places: readonly LatLng[],
  options: RouteOptions = {},
): TrailRoute | null {
  const legs: TrailRoute[] = [];
  for (let i = 1; i < places.length; i++) {
    const reached = legs.at(-1)?.line.at(-1);
    const leg = routeBetween(network, reached ? toLatLng(reached) : places[0], places[i], options);
    // Each leg must take up exactly where the last one stopped, or the line would jump a gap.
    if (!leg || (reached && leg.startOffM > LOOSE_END_REACH_M)) return null;
    legs.push(leg);
  }
  if (legs.length === 0) return null;
  const route = routeAlong(
    network,
    legs.flatMap(leg => leg.stretches),
    options,
  );
  return { ...route, startOffM: legs[0].startOffM, endOffM: legs[legs.length - 1].endOffM };
}
