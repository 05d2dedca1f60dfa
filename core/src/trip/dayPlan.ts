// One day of a trip worked out: each walk, the way between stops, and the daylight to do it in.
import { sunOn, type SunDay } from '../daylight';
import { metresBetween, toLatLng } from '../geo';
import {
  closedTrailIdsOf,
  type Advisory,
  type LatLng,
  type Park,
  type Trail,
  type Trip,
  type TripStop,
} from '../model';
import { addDays, instantIn, MINUTE_MS } from '../time';
import { routeBetween, type RouteOptions, type TrailNetwork, type TrailRoute } from '../trails';
import { advisoriesDuring } from './onMyDates';
import { closedOn, planWalk, type PlannedWalk } from './walks';

/** Kept in hand before sunset, for rests and because woods go dark early. */
const DUSK_MARGIN_MINUTES = 30;
/** Stops this close together need no directions. */
const SAME_PLACE_M = 40;

export interface TripSetting {
  parks: readonly Park[];
  networks: ReadonlyMap<string, TrailNetwork>;
  advisories: readonly Advisory[];
  /** The guide's zone, for a park that names none. */
  timeZone: string;
  nowMs: number;
}

/** How the party gets to a stop from the one before. */
export type Leg =
  { by: 'trail'; route: TrailRoute; closed: Trail[] } | { by: 'car' | 'noTrail'; straightM: number; closed: Trail[] };

export interface PlannedStop {
  stop: TripStop;
  leg: Leg | null;
  walk: PlannedWalk | null;
  /** The latest start that ends this walk, and all the walking after it, in daylight. */
  startByMs: number | null;
  /** The stop's own time is later than that. */
  startsLate: boolean;
}

export interface DayPlan {
  day: number;
  date: string;
  timeZone: string;
  /** Null when none of the trip's parks is known. */
  sun: SunDay | null;
  stops: PlannedStop[];
  advisories: Advisory[];
  /** The planned segments that are closed that day. */
  closed: Trail[];
  /** Every leg and walk, in order. */
  routes: TrailRoute[];
  distanceM: number;
  climbM: number | null;
  minutes: number;
  startByMs: number | null;
  /** There is more walking than daylight. */
  outlastsLight: boolean;
}

export const isWalk = (stop: TripStop): boolean => stop.kind === 'walk' || stop.kind === 'trail';

function legTo(stop: TripStop, from: LatLng, network: TrailNetwork | undefined, options: RouteOptions): Leg | null {
  const [to] = stop.points;
  const straightM = metresBetween(from, to);
  if (straightM <= SAME_PLACE_M) return null;
  if (stop.byCar || !network) return { by: stop.byCar ? 'car' : 'noTrail', straightM, closed: [] };
  const direct = routeBetween(network, from, to, { ...options, closedIds: undefined });
  const closed = closedOn(network, direct, options);
  const route = closed.length > 0 ? routeBetween(network, from, to, options) : direct;
  if (route && route.distanceM <= SAME_PLACE_M) return null;
  return route ? { by: 'trail', route, closed } : { by: 'noTrail', straightM, closed };
}

function endOf(stop: TripStop, walk: PlannedWalk | null): LatLng {
  const end = walk?.route?.line.at(-1);
  return end ? toLatLng(end) : stop.points[0];
}

export function planDay(
  trip: Pick<Trip, 'parkIds' | 'startDate' | 'pace' | 'stops'>,
  day: number,
  setting: TripSetting,
): DayPlan {
  const date = addDays(trip.startDate, day);
  const dayStops = trip.stops.filter(stop => stop.day === day);
  const [park] = [...dayStops.map(stop => stop.parkId), ...trip.parkIds].flatMap(id =>
    setting.parks.filter(each => each.id === id),
  );
  const timeZone = park?.timeZone || setting.timeZone;
  const stay = { parkIds: trip.parkIds, startDate: date, endDate: date };
  const advisories = advisoriesDuring(setting.advisories, stay, timeZone, setting.nowMs);
  const options = { closedIds: closedTrailIdsOf(advisories), pace: trip.pace };
  const sun = park ? sunOn(date, park, timeZone) : null;

  let previous: { at: LatLng; parkId: string | null } | null = null;
  const stops = dayStops.map((stop): PlannedStop => {
    const unplaced = { stop, leg: null, walk: null, startByMs: null, startsLate: false };
    if (stop.points.length === 0) return unplaced;
    const network = setting.networks.get(stop.parkId ?? '');
    const unmapped: PlannedWalk = { planned: null, route: null, closed: [], shape: 'oneWay' };
    const walk = isWalk(stop) ? (network ? planWalk(network, stop, options) : unmapped) : null;
    const byCar = stop.byCar || previous?.parkId !== stop.parkId;
    const leg = previous && legTo({ ...stop, byCar }, previous.at, network, { ...options, use: stop.use });
    previous = { at: endOf(stop, walk), parkId: stop.parkId };
    return { ...unplaced, leg, walk };
  });

  const startBy = (minutes: number) => {
    if (!sun?.sunsetMs || minutes === 0) return null;
    const step = 5 * MINUTE_MS;
    return Math.floor((sun.sunsetMs - (minutes + DUSK_MARGIN_MINUTES) * MINUTE_MS) / step) * step;
  };
  let minutes = 0;
  for (const planned of [...stops].reverse()) {
    minutes += planned.walk?.route?.minutes ?? 0;
    const latestMs = startBy(minutes);
    if (planned.walk?.route) planned.startByMs = latestMs;
    const { time } = planned.stop;
    planned.startsLate = latestMs !== null && time !== null && instantIn(date, time, timeZone) > latestMs;
    if (planned.leg?.by === 'trail') minutes += planned.leg.route.minutes;
  }

  const routes = stops.flatMap(({ leg, walk }) => [
    ...(leg?.by === 'trail' ? [leg.route] : []),
    ...(walk?.route ? [walk.route] : []),
  ]);
  const climbs = routes.flatMap(route => route.climbM ?? []);
  const startByMs = startBy(minutes);
  return {
    day,
    date,
    timeZone,
    sun,
    stops,
    advisories,
    routes,
    minutes,
    startByMs,
    closed: [...new Set(stops.flatMap(({ leg, walk }) => [...(leg?.closed ?? []), ...(walk?.closed ?? [])]))],
    distanceM: routes.reduce((sum, route) => sum + route.distanceM, 0),
    climbM: climbs.length > 0 ? climbs.reduce((sum, climb) => sum + climb) : null,
    outlastsLight: minutes > 0 && (sun?.polar === 'night' || (startByMs ?? Infinity) < (sun?.sunriseMs ?? -Infinity)),
  };
}
