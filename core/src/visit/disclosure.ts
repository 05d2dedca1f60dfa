// The one gate between a visitor's records and anything shared: every picture, caption and file is made from its result.
import { asPart, POINTS_A_STEP, type Work } from '../formats';
import { metresBetween } from '../geo';
import {
  isPlaced,
  privacyOf,
  type FullTrack,
  type LatLng,
  type Park,
  type PlacePrivacy,
  type TracePoint,
  type TrackActivity,
  type Waypoint,
} from '../model';
import { POINT_SPACING_M } from '../track';
import { closingDetours, endsAt } from './detours';
import { measuring } from './measuring';
import { evenHeights, outlining } from './outline';
import { sightsOf, type Sight } from './sights';
import { privateEnds, trimming } from './trimming';

export interface ShareChoices {
  /** The most that any photo may reveal. `hidden` also withholds the route and the park, which would say the same. */
  limit: PlacePrivacy;
  trimEnds: boolean;
}

export interface VisitFigures {
  distanceM: number;
  elapsedS: number;
  climbM: number;
}

export interface Disclosure {
  tracks: { name: string; activity: TrackActivity; points: TracePoint[] }[];
  /** The same tracks, thinned for drawing. */
  outline: TracePoint[];
  heights: number[];
  /** Of what is shown, since the length of a trimmed end would help to find it. Null with no track. */
  figures: VisitFigures | null;
  sights: Sight[];
  parkIds: string[];
  /** Some track has an end outside a park. */
  hasPrivateEnds: boolean;
  timesWithheld: boolean;
  /** The way to some private place and back was taken out. */
  detoursWithheld: boolean;
}

/** A pause that resumes this close is a stop on the way, and is closed up. */
const SAME_STOP_M = 50;

/** A stop shows as a gap in time, a pause or a knot of points, and is where an unpinned photo was taken. */
function* hidingStops(points: readonly TracePoint[]): Work<TracePoint[]> {
  const kept: TracePoint[] = [];
  for (let i = 0; i < points.length; i++) {
    const last: TracePoint | undefined = kept[kept.length - 1];
    const stepM = last ? metresBetween(last, points[i]) : Infinity;
    const breaks = last && points[i].seg !== points[i - 1].seg && stepM > SAME_STOP_M;
    if (stepM >= POINT_SPACING_M) kept.push({ ...points[i], t: null, seg: (last?.seg ?? 0) + (breaks ? 1 : 0) });
    if (i % POINTS_A_STEP === 0) yield i / points.length;
  }
  return kept;
}

function* disclosingTrack(track: FullTrack, ends: TracePoint[], privatePlaces: LatLng[], withholdTimes: boolean) {
  const direct = yield* asPart(closingDetours(track.id, track.points, privatePlaces), 0, 0.1);
  const giveaways = endsAt(direct, privatePlaces);
  const cuts = [...ends, ...giveaways];
  const shown = cuts.length ? yield* asPart(trimming(track.id, direct, cuts), 0.1, 0.4) : direct;
  const figures = shown === track.points ? track : yield* asPart(measuring(shown), 0.4, 0.7);
  const points = withholdTimes ? yield* asPart(hidingStops(shown), 0.7, 1) : shown;
  return { figures, points, hadDetour: direct !== track.points || giveaways.length > 0 };
}

export interface SharedRecords {
  tracks: readonly FullTrack[];
  waypoints: readonly Waypoint[];
  /** Made on the same outing but not sent. The route must not give their places away either. */
  leftOut?: readonly Waypoint[];
}

export function* disclosing(
  records: SharedRecords,
  { limit, trimEnds }: ShareChoices,
  parks: readonly Park[],
): Work<Disclosure> {
  const showsRoute = limit !== 'hidden';
  const sights = sightsOf(records.waypoints, limit);
  const timesWithheld = sights.some(sight => !sight.place);
  const tracks: Disclosure['tracks'] = [];
  const parkIds: (string | null)[] = [];
  const sum = { distanceM: 0, elapsedS: 0, climbM: 0 };
  const privatePlaces = showsRoute
    ? [...records.waypoints, ...(records.leftOut ?? [])]
        .filter(isPlaced)
        .filter(waypoint => privacyOf(waypoint) !== 'exact')
    : [];
  let hasPrivateEnds = false;
  let detoursWithheld = false;

  for (const [index, track] of records.tracks.entries()) {
    const ends = showsRoute ? privateEnds(track.points, parks) : [];
    hasPrivateEnds ||= ends.length > 0;
    const work = disclosingTrack(track, trimEnds ? ends : [], privatePlaces, timesWithheld);
    const { figures, points, hadDetour } = yield* asPart(
      work,
      index / records.tracks.length,
      (index + 1) / records.tracks.length,
    );
    detoursWithheld ||= hadDetour;
    for (const figure of ['distanceM', 'elapsedS', 'climbM'] as const) sum[figure] += figures[figure];
    if (!showsRoute || points.length === 0) continue;
    tracks.push({ name: track.name, activity: track.activity, points });
    parkIds.push(track.parkId);
  }

  const outline = yield* asPart(outlining(tracks.map(track => track.points)), 1, 1);
  return {
    tracks,
    outline,
    sights,
    hasPrivateEnds,
    detoursWithheld,
    heights: evenHeights(outline),
    figures: sum.distanceM > 0 ? sum : null,
    parkIds: [...new Set([...parkIds, ...sights.map(sight => sight.parkId)])].filter(id => id !== null),
    timesWithheld: timesWithheld && tracks.length > 0,
  };
}
