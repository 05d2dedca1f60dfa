// A trip as something to leave with someone: plain text, and a calendar entry that holds it.
import type { CalendarEntry } from '@guide/core/formats';
import { coordinateText, mapLinkTo, metresBetween, nearestOf } from '@guide/core/geo';
import { WALK_START_TYPES, type Facility, type LatLng, type Trip } from '@guide/core/model';
import { readablePhone } from '@guide/core/phone';
import { clockIn, instantIn, MINUTE_MS } from '@guide/core/time';
import type { TrailRoute } from '@guide/core/trails';
import { type DayPlan, type PlannedStop } from '@guide/core/trip';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { catalog, findPark, guideInfo } from '../catalog';
import { shareableStops } from './shareableStops';
import { nameOfStop, parkNameOf } from './stops';

const AT_TRAILHEAD_M = 200;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The visitor's own time, or else the last day's sunset. */
export function backByOf(trip: Trip, days: readonly DayPlan[]): string {
  const { sun, timeZone } = days[days.length - 1];
  const sunset = sun?.sunsetMs && clockIn(Math.ceil(sun.sunsetMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS, timeZone);
  return trip.backBy ?? (sunset && sunset > '12:00' ? sunset : '20:00');
}

function trailheadAt(place: LatLng, parkId: string | null, say: Wording): string {
  const near = (site: Facility) =>
    site.parkId === parkId && WALK_START_TYPES.includes(site.type) && metresBetween(site, place) <= AT_TRAILHEAD_M;
  const nearest = nearestOf(place, catalog.get().facilities.filter(near));
  return dotted(nearest && say.facilityName(nearest), coordinateText(place));
}

/** The named trails and roads of a route, in order. */
export const namesAlong = ({ cues }: TrailRoute): string[] =>
  cues
    .map(cue => cue.name)
    .filter(Boolean)
    .filter((name, i, names) => name !== names[i - 1]);

function stopLines({ stop, leg, walk }: PlannedStop, { date, timeZone }: DayPlan, say: Wording): string[] {
  const route = walk?.route;
  const time = stop.time && say.time(instantIn(date, stop.time, timeZone), timeZone);
  const figures = route ? [say.distance(route.distanceM), say.duration(route.minutes * 60)] : [];
  const [place] = stop.points;
  const way = (along: TrailRoute) =>
    dotted(namesAlong(along).join(' > '), along !== route && say.distance(along.distanceM));
  const details = [
    leg?.by === 'trail' && t('trips.text.reachedBy', { way: way(leg.route) }),
    place &&
      (walk ? t('trips.text.trailhead', { place: trailheadAt(place, stop.parkId, say) }) : coordinateText(place)),
    route && way(route) && t('trips.text.route', { way: way(route) }),
    stop.note.trim(),
  ];
  return [
    `- ${dotted(time, nameOfStop(stop, say), ...figures)}`,
    ...details.flatMap(line => (line ? `  ${line}` : [])),
  ];
}

/** The booking's confirmation number is left out, since it can be used to change the booking. */
export function planText(trip: Trip, days: readonly DayPlan[], say: Wording): string {
  const parks = trip.parkIds.flatMap(id => findPark(id) ?? []);
  const { timeZone } = days[days.length - 1];
  const backMs = instantIn(trip.endDate, backByOf(trip, days), timeZone);
  const start = days.flatMap(shareableStops).flatMap(({ stop }) => stop.points)[0] ?? parks[0];
  const paragraphs = [
    [trip.name, say.dayRange(trip.startDate, trip.endDate)],
    ...parks.map(park => [
      parkNameOf(park.id, say),
      park.address,
      park.phone && t('trips.text.parkPhone', { phone: readablePhone(park.phone) }),
    ]),
    [trip.booking.campsite.trim() && t('trips.text.campsite', { site: trip.booking.campsite.trim() })],
    ...days.map(day =>
      day.stops.length > 0
        ? [say.day(day.date), ...shareableStops(day).flatMap(stop => stopLines(stop, day, say))]
        : [],
    ),
    [
      t('trips.text.backBy', { day: say.day(trip.endDate), time: say.time(backMs, timeZone) }),
      t(parks.some(park => park.phone) ? 'trips.text.ifLate' : 'trips.text.ifLateNoPhone', {
        number: guideInfo.get().emergencyNumber,
      }),
      t('trips.text.notWatched'),
    ],
    [start && mapLinkTo(start)],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export const planCalendarEntry = (trip: Trip, days: readonly DayPlan[], say: Wording): CalendarEntry => ({
  id: trip.id,
  title: trip.name,
  startsAt: trip.startDate,
  endsAt: trip.endDate,
  allDay: true,
  note: planText(trip, days, say),
  location: trip.parkIds
    .map(id => parkNameOf(id, say))
    .filter(Boolean)
    .join(', '),
});
