// Saving, changing, copying and deleting trips.
import { firstCharacters } from '@guide/core/formats';
import { TITLE_MAX, TRIP_PARKS_MAX, TRIP_STOPS_MAX, TripSchema, type Trip, type TripStop } from '@guide/core/model';
import { addDays, dateIn } from '@guide/core/time';
import { copyOfTrip, limitReached, nightsOf, weekendFrom, withoutStop, withStop, type Stay } from '@guide/core/trip';
import * as v from 'valibot';
import { newId } from '../../device/newId';
import { t } from '../../i18n';
import { findPark, zoneOf } from '../catalog';
import { handOnTripEdits } from '../journal/visitEdits';
import { askToDelete, attempt, toast, VisitorError } from '../prompts';
import { tripRecords } from '../records';
import { wording } from '../settings';

/** Ticked from the start where a park offers them. The rest are the visitor's to choose. */
const USUAL_ACTIVITIES = ['hiking', 'camping'];

export const asTitle = (text: string) => firstCharacters(text, TITLE_MAX);

export const zoneOfTrip = ({ parkIds }: Pick<Trip, 'parkIds'>) => zoneOf(findPark(parkIds[0]));

export const todayAt = (stay: Pick<Trip, 'parkIds'>, nowMs = Date.now()) => dateIn(nowMs, zoneOfTrip(stay));

function usualName(stay: Stay): string {
  const park = findPark(stay.parkIds[0]);
  if (!park) return t('trips.name.unplaced');
  const overSaturdayNight = weekendFrom(stay.startDate).endDate <= stay.endDate && nightsOf(stay) <= 3;
  const kind = nightsOf(stay) === 0 ? 'day' : overSaturdayNight ? 'weekend' : 'stay';
  return asTitle(t(`trips.name.${kind}`, { park: wording.get().prose(park.name) }));
}

const usualActivities = ({ parkIds }: Stay) =>
  USUAL_ACTIVITIES.filter(code => parkIds.some(id => findPark(id)?.activities.includes(code)));

/** A trip that is not saved yet, for this weekend unless dates are given. */
export function draftTrip(parkIds: string[], dates?: Partial<Stay>): Trip {
  const given = v.safeParse(TripSchema, { id: newId(), name: '-', ...dates });
  const { startDate, endDate } = given.success ? given.output : weekendFrom(todayAt({ parkIds }));
  const stay = { parkIds, startDate, endDate };
  return v.parse(TripSchema, {
    ...stay,
    id: newId(),
    name: usualName(stay),
    activities: usualActivities(stay),
    wizardStep: 'when',
  });
}

/** Applies a change. The name and activities follow the parks and dates until the visitor sets their own. */
export function revised(trip: Trip, change: (trip: Trip) => Trip): Trip {
  const next = { ...change(trip) };
  if (next.name === trip.name && trip.name === usualName(trip)) next.name = usualName(next);
  if (trip.parkIds.length === 0 && next.activities.length === 0) next.activities = usualActivities(next);
  // Checked here, since the server would refuse to back up a trip that breaks a rule.
  v.assert(TripSchema, next);
  return next;
}

export const changeTrip = (tripId: string, change: (trip: Trip) => Trip) =>
  tripRecords.update(tripId, trip => revised(trip, change));

export const saveStop = (tripId: string, stop: TripStop) =>
  changeTrip(tripId, trip => {
    const limit = trip.stops.some(({ id }) => id === stop.id) ? null : limitReached(trip, stop.parkId);
    if (limit)
      throw new VisitorError(t(`trips.full.${limit}`, { limit: limit === 'stops' ? TRIP_STOPS_MAX : TRIP_PARKS_MAX }));
    return withStop(trip, stop);
  });

export async function removeStop(tripId: string, stop: TripStop, name: string): Promise<void> {
  await changeTrip(tripId, trip => withoutStop(trip, stop.id));
  toast(t('trips.stop.removed', { name }), {
    label: t('common.undo'),
    onPress: () => void attempt(() => saveStop(tripId, stop)),
  });
}

/** The copy falls on the same weekday, in the first week after both today and the original. */
export function duplicateTrip(trip: Trip): Promise<Trip> {
  let startDate = trip.startDate;
  while (startDate <= trip.endDate || startDate < todayAt(trip)) startDate = addDays(startDate, 7);
  const copy = copyOfTrip(trip, asTitle(t('trips.name.copy', { name: trip.name })), startDate, newId);
  return tripRecords.save({ ...copy, wizardStep: null });
}

/** Asks first. `beforeRemoving` lets the screen that shows the trip close. */
export async function deleteTrip(trip: Trip, beforeRemoving: () => void): Promise<void> {
  if (!(await askToDelete(trip.name, t('trips.deleteNote')))) return;
  beforeRemoving();
  await handOnTripEdits(trip.id);
  await tripRecords.remove(trip.id);
}
