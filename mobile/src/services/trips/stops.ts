// Stops made from the guide's own records, and what each one is called.
import { isPlaced, TripStopSchema, type LatLng, type Trip, type TripStop } from '@guide/core/model';
import { clockIn } from '@guide/core/time';
import { eventDates, walkOfTrail } from '@guide/core/trip';
import * as v from 'valibot';
import { newId } from '../../device/newId';
import { t } from '../../i18n';
import type { Wording } from '../../i18n/wording';
import { catalog, findPark, zoneOf } from '../catalog';
import { loadParkNetwork, loadTrailOf } from '../parkLines';
import { parkNear } from '../parkNear';
import { VisitorError } from '../prompts';
import { waypointRecords } from '../records';
import { wording } from '../settings';
import { asTitle } from './tripEdits';

export interface StopSource {
  kind: Exclude<TripStop['kind'], 'walk'>;
  id: string;
}

export const newStop = (parts: Pick<TripStop, 'kind' | 'name' | 'parkId'> & Partial<TripStop>): TripStop =>
  v.parse(TripStopSchema, { id: newId(), day: 0, ...parts, name: asTitle(parts.name) });

export const placeOnly = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

export const facilityOf = ({ kind, refId }: TripStop) =>
  kind === 'facility' ? catalog.get().facilities.find(({ id }) => id === refId) : undefined;

export const eventOf = ({ kind, refId }: TripStop) =>
  kind === 'event' ? catalog.get().events.find(({ id }) => id === refId) : undefined;

/** The days on which a stop can be made. Null for one that suits any day. */
export function datesOfStop(stop: TripStop): [first: string, last: string] | null {
  const event = eventOf(stop);
  return event ? eventDates(event, zoneOf(findPark(event.parkId))) : null;
}

export function suitsDate(stop: TripStop, date: string): boolean {
  const dates = datesOfStop(stop);
  return !dates || (dates[0] <= date && date <= dates[1]);
}

/** In today's language and by today's records, where it still has one. */
export function nameOfStop(stop: TripStop, say: Wording): string {
  const [facility, event] = [facilityOf(stop), eventOf(stop)];
  if (facility) return say.facilityName(facility);
  if (event) return say.prose(event.title);
  return (stop.kind === 'waypoint' && waypointRecords.find(stop.refId ?? '')?.title) || stop.name;
}

export function parkNameOf(parkId: string | null, say: Wording): string {
  const park = findPark(parkId);
  return park ? say.parkName(park) : '';
}

/** The park that a day has reached so far. */
export const parkOfDay = (trip: Trip, day: number): string | undefined =>
  trip.stops.flatMap(stop => (stop.day <= day && stop.parkId) || []).pop() ?? trip.parkIds[0];

async function trailStop(trailId: string): Promise<TripStop | undefined> {
  const { segments } = await loadTrailOf(trailId);
  if (segments.length === 0) return undefined;
  const { parkId } = segments[0];
  const walk = walkOfTrail(await loadParkNetwork(parkId), segments);
  return newStop({ kind: 'trail', refId: trailId, parkId, name: wording.get().trailName(segments[0]), ...walk });
}

function otherStop({ kind, id }: StopSource): TripStop | undefined {
  const say = wording.get();
  const base = { kind, refId: id };
  if (kind === 'facility') {
    const facility = catalog.get().facilities.find(each => each.id === id);
    return (
      facility &&
      newStop({ ...base, parkId: facility.parkId, name: say.facilityName(facility), points: [placeOnly(facility)] })
    );
  }
  if (kind === 'event') {
    const event = catalog.get().events.find(each => each.id === id);
    const time = event && !event.allDay ? clockIn(Date.parse(event.startsAt), zoneOf(findPark(event.parkId))) : null;
    return event && newStop({ ...base, parkId: event.parkId, name: say.prose(event.title), time });
  }
  const waypoint = waypointRecords.find(id);
  if (!waypoint) return undefined;
  if (!isPlaced(waypoint)) throw new VisitorError(t('trips.add.unplaced'));
  const parkId = waypoint.parkId ?? parkNear(waypoint)?.id ?? null;
  return newStop({ ...base, parkId, name: waypoint.title, points: [placeOnly(waypoint)] });
}

/** A new stop on the first day. */
export async function stopFrom(source: StopSource): Promise<TripStop> {
  const stop = source.kind === 'trail' ? await trailStop(source.id) : otherStop(source);
  if (!stop) throw new VisitorError(t('common.gone.body'));
  return stop;
}
