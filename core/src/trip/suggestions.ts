// "I have two hours from this trailhead": up to three different walks that fit.
import { metresBetween, toLatLng } from '../geo';
import type { LatLng } from '../model';
import { isOpen, nearestOnTrail, type RouteOptions, type TrailNetwork, type TrailRoute } from '../trails';
import { routeAlong } from '../trails/describe';
import { pointsNear } from '../trails/nearest';
import { reversedStretches, stretchLengthM } from '../trails/paths';
import { groundFrom, timedTree, type Ground } from './ground';
import { loopIdeas, thereAndBackIdeas, type WalkIdea } from './walkIdeas';

export const TIME_TOLERANCE = 0.15;
const MOST_SUGGESTIONS = 3;
/** A loop that repeats more of itself than this is really a walk there and back. */
const MOST_REPEATED = 0.35;
/** Two walks that share more of their ground than this are the same walk. */
const MOST_SHARED = 0.6;
const MOST_MEASURED = 12;
const SIGHT_REACH_M = 60;

export interface WalkRequest<Sight extends LatLng> extends RouteOptions {
  from: LatLng;
  minutes: number;
  /** Viewpoints and the like, which a walk is better for passing. */
  sights?: readonly Sight[];
}

export interface SuggestedWalk<Sight extends LatLng = LatLng> {
  shape: 'loop' | 'thereAndBack';
  route: TrailRoute;
  /** The share of the time spent on ground already walked. */
  repeatedShare: number;
  sight: Sight | null;
}

/** Best first. Empty when nothing fits. */
export function suggestWalks<Sight extends LatLng>(
  network: TrailNetwork,
  request: WalkRequest<Sight>,
): SuggestedWalk<Sight>[] {
  if (!(request.minutes > 0 && request.minutes < Infinity)) return [];
  // The nearest line may be a scrap that leads nowhere, such as a car park's own lane.
  for (const origin of pointsNear(network, request.from, request.reachM).filter(point =>
    isOpen(point.segment, request),
  )) {
    const walks = bestWalks(network, groundFrom(network, origin, request), request);
    for (const { route } of walks) route.startOffM = route.endOffM = origin.offM;
    if (walks.length > 0) return walks;
  }
  return [];
}

function bestWalks<Sight extends LatLng>(network: TrailNetwork, ground: Ground, request: WalkRequest<Sight>) {
  const { minutes: budget, sights = [] } = request;
  const sightEdges = new Set(sights.map(sight => nearestOnTrail(network, sight, SIGHT_REACH_M)?.edge));
  const home = timedTree(ground, ground.cost, ground.start, budget * 0.7);
  const ranked = [...loopIdeas(ground, home, budget), ...thereAndBackIdeas(ground, home, budget)]
    .map(idea => judge(ground, idea, budget, sightEdges))
    .filter(({ idea, repeatedShare }) => idea.turnShare !== null || repeatedShare <= MOST_REPEATED)
    .sort((a, b) => a.fault - b.fault);

  const chosen: (Judged & { route: TrailRoute })[] = [];
  let measured = 0;
  for (const candidate of ranked) {
    if (chosen.length === MOST_SUGGESTIONS || measured === MOST_MEASURED) break;
    if (chosen.some(other => sharedShare(ground, candidate, other) > MOST_SHARED)) continue;
    measured++;
    const route = fittedRoute(network, ground, candidate.idea, request);
    if (route) chosen.push({ ...candidate, route });
  }
  return chosen.map(({ idea, route, repeatedShare }): SuggestedWalk<Sight> => {
    const isPassed = (sight: Sight) => {
      const spot = nearestOnTrail(network, sight, SIGHT_REACH_M);
      return (
        route.stretches.some(({ edge }) => edge === spot?.edge) &&
        route.line.some(at => metresBetween(toLatLng(at), sight) <= SIGHT_REACH_M * 2)
      );
    };
    return {
      shape: idea.turnShare === null ? 'loop' : 'thereAndBack',
      route,
      repeatedShare,
      sight: sights.find(isPassed) ?? null,
    };
  });
}

type Judged = ReturnType<typeof judge>;

function judge(ground: Ground, idea: WalkIdea, budget: number, sightEdges: ReadonlySet<number | undefined>) {
  const edges = new Set<number>();
  let [fresh, onRoads, passesSight] = [0, 0, false];
  for (const arc of idea.arcs) {
    const edge = arc >> 1;
    if (edges.has(edge)) continue;
    edges.add(edge);
    fresh += ground.minutes[edge];
    onRoads += ground.minutes[edge] * ground.isRoad[edge];
    passesSight ||= sightEdges.has(edge);
  }
  const repeatedShare = idea.turnShare === null ? Math.max(0, 1 - fresh / idea.minutes) : 0.5;
  const fault =
    repeatedShare * 1.5 +
    Math.abs(idea.minutes / budget - 1) +
    (onRoads / fresh) * 0.7 +
    ((idea.turnShare ?? 1) < 1 ? 0.1 : 0) -
    (passesSight ? 0.15 : 0);
  return { idea, edges, fresh, repeatedShare, fault };
}

function sharedShare(ground: Ground, a: Judged, b: Judged): number {
  let shared = 0;
  for (const edge of a.edges) if (b.edges.has(edge)) shared += ground.minutes[edge];
  return shared / Math.min(a.fresh, b.fresh);
}

/** The idea as an exactly measured route, or null if that misses the time. */
function fittedRoute(network: TrailNetwork, ground: Ground, idea: WalkIdea, request: WalkRequest<LatLng>) {
  const path = idea.arcs.map(ground.stretchOf);
  const fits = (route: TrailRoute) => Math.abs(route.minutes / request.minutes - 1) <= TIME_TOLERANCE;
  if (idea.turnShare === null) {
    const route = routeAlong(network, path, request);
    return fits(route) ? route : null;
  }
  // Climb is uneven along an edge, so the turning point may need moving.
  const last = path[path.length - 1];
  let [low, high, share] = [0, 1, idea.turnShare];
  for (let attempt = 0; attempt < 5 && high > low; attempt++, share = (low + high) / 2) {
    const out = [...path.slice(0, -1), { ...last, toMark: last.fromMark + (last.toMark - last.fromMark) * share }];
    const route = routeAlong(network, [...out, ...reversedStretches(out)], request);
    if (fits(route)) return route;
    if (route.minutes > request.minutes) high = share;
    else low = share;
  }
  return null;
}

/** The named trail or road that a route spends longest on, trails first. Blank if it uses none. */
export function mainNameOf(network: TrailNetwork, route: TrailRoute): string {
  const metres = new Map<string, number>();
  for (const stretch of route.stretches) {
    const { name, kind } = network.segments[network.edgeSegment[stretch.edge]];
    if (name) metres.set(name, (metres.get(name) ?? 0) + stretchLengthM(stretch) * (kind === 'road' ? 0.2 : 1));
  }
  return [...metres].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
}
