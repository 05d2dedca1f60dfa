// The ways in which a plan leaves the app.
import { CALENDAR_MIME, GPX_MIME, safeFileName, writeCalendar, writeGpx } from '@guide/core/formats';
import type { Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { addToCalendar } from '../calendarEntries';
import { waypointRecords } from '../records';
import { wording } from '../settings';
import { shareOut } from '../sharing/shareOut';
import { sourcesOf } from '../sharing/subjects';
import { planGpx } from './planGpx';
import { planCalendarEntry, planText } from './planText';

type Days = readonly DayPlan[];

const sourcesIn = ({ stops }: Trip) =>
  sourcesOf(
    [],
    stops.flatMap(({ refId }) => waypointRecords.find(refId ?? '') ?? []),
  );

export const sharePlanText = (trip: Trip, days: Days) =>
  shareOut({ title: trip.name, text: planText(trip, days, wording.get()), sources: sourcesIn(trip) });

const shareFile = (trip: Trip, extension: string, mimeType: string, text: string) =>
  shareOut({
    title: trip.name,
    files: [{ name: safeFileName(trip.name, extension), mimeType, text }],
    sources: sourcesIn(trip),
  });

export const sharePlanCalendar = (trip: Trip, days: Days) =>
  shareFile(trip, 'ics', CALENDAR_MIME, writeCalendar([planCalendarEntry(trip, days, wording.get())], Date.now()));

export const sharePlanGpx = (trip: Trip, days: Days) =>
  shareFile(trip, 'gpx', GPX_MIME, writeGpx(planGpx(trip, days, wording.get())));

export async function addPlanToCalendar(trip: Trip, days: Days): Promise<void> {
  const { note, location, ...entry } = planCalendarEntry(trip, days, wording.get());
  await addToCalendar({ ...entry, notes: note, place: location });
}
