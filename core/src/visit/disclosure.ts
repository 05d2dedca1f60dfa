// The one gate between a visitor's records and anything shared: every picture, caption and file is made from its result.
import { asPart, type Work } from '../formats';
import {
  privacyOf,
  type FullTrack,
  type LatLng,
  type Park,
  type PlacePrivacy,
  type TracePoint,
  type TrackActivity,
  type Waypoint,
} from '../model';
import type { TrailNetwork } from '../trails';
import { closingDetours } from './detours';
import { measuring } from './measuring';
import { evenHeights, outlining } from './outline';
import { endsAt, findingPrivatePlaces, type PrivatePlace } from './privatePlaces';
import { keepingShapeOnly } from './shape';
import { privacyWithin, sightsOf, type Sight } from './sights';
import { cutAround, privateEnds, trimming } from './trimming';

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
  /** The way to some private place was taken out. */
  detoursWithheld: boolean;
}

export interface SharedRecords {
  tracks: readonly FullTrack[];
  waypoints: readonly Waypoint[];
  /** All the visitor's other waypoints. The route must not give their places away either. */
  others?: readonly Waypoint[];
}

export interface Ground {
  parks: readonly Park[];
  /** The parks' facilities. */
  sites?: readonly LatLng[];
  /** Of the parks that the tracks are in. */
  networks?: readonly TrailNetwork[];
}

function* disclosingTrack(
  track: FullTrack,
  ends: TracePoint[],
  places: PrivatePlace[],
  networks: readonly TrailNetwork[],
) {
  const giveaways = endsAt(track.points, places, networks);
  const cuts = [...ends, ...giveaways];
  const isCut = cutAround(track.id, cuts);
  // Detours go first: a cut across the foot of one would leave its tip standing alone, like a pin.
  const { points: direct, hadDetour } = places.length
    ? yield* asPart(closingDetours(track.id, track.points, places, networks, isCut), 0, 0.3)
    : { points: track.points, hadDetour: false };
  const points = cuts.length ? yield* asPart(trimming(direct, isCut), 0.3, 0.6) : direct;
  const figures = cuts.length || hadDetour ? yield* asPart(measuring(points), 0.6, 1) : track;
  return { figures, points, hadDetour: hadDetour || giveaways.length > 0 };
}

export function* disclosing(
  records: SharedRecords,
  { limit, trimEnds }: ShareChoices,
  { parks, sites = [], networks = [] }: Ground,
): Work<Disclosure> {
  const showsRoute = limit !== 'hidden';
  const unpinned = records.waypoints.filter(waypoint => privacyWithin(waypoint, limit) !== 'exact');
  const secrets = [...unpinned, ...(records.others ?? []).filter(waypoint => privacyOf(waypoint) !== 'exact')];
  const tracks: Disclosure['tracks'] = [];
  const parkIds: (string | null)[] = [];
  const sum = { distanceM: 0, elapsedS: 0, climbM: 0 };
  let hasPrivateEnds = false;
  let detoursWithheld = false;
  let timesWithheld = false;

  for (const [index, track] of records.tracks.entries()) {
    const stage = <T>(work: Work<T>, from: number, to: number) =>
      asPart(work, (index + from) / records.tracks.length, (index + to) / records.tracks.length);
    const ends = showsRoute ? privateEnds(track.points, parks, sites) : [];
    hasPrivateEnds ||= ends.length > 0;
    const places = showsRoute ? yield* stage(findingPrivatePlaces(track, secrets), 0, 0.1) : [];
    const shown = yield* stage(disclosingTrack(track, trimEnds ? ends : [], places, networks), 0.1, 0.7);
    detoursWithheld ||= shown.hadDetour;
    for (const figure of ['distanceM', 'elapsedS', 'climbM'] as const) sum[figure] += shown.figures[figure];
    if (!showsRoute || shown.points.length === 0) continue;
    const hidesStops = unpinned.length > 0 || places.length > 0 || secrets.some(({ trackId }) => trackId === track.id);
    timesWithheld ||= hidesStops;
    const points = hidesStops ? yield* stage(keepingShapeOnly(shown.points), 0.7, 1) : shown.points;
    if (points.length === 0) continue;
    tracks.push({ name: track.name, activity: track.activity, points });
    parkIds.push(track.parkId);
  }

  // A long wait between two pins would put the stop between them.
  const sights = sightsOf(records.waypoints, limit).map(sight =>
    sight.place && (timesWithheld || unpinned.length > 0) ? { ...sight, place: { ...sight.place, t: null } } : sight,
  );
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
    timesWithheld,
  };
}
