// What is said about a stop, under its name.
import type { Trail } from '@guide/core/model';
import { instantIn } from '@guide/core/time';
import type { DayPlan, PlannedStop } from '@guide/core/trip';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { eventOf, suitsDate } from '../../services/trips/stops';

export function stopDetails(
  { stop, startByMs, walk }: PlannedStop,
  { date, timeZone, outlastsLight }: DayPlan,
  say: Wording,
): string {
  const event = eventOf(stop);
  const time =
    event && !event.allDay && suitsDate(stop, date)
      ? event.startsAt
      : stop.time && instantIn(date, stop.time, timeZone);
  const deadline = startByMs && !outlastsLight && say.time(startByMs, timeZone);
  return dotted(
    time ? say.time(time, timeZone) : null,
    event && say.prose(event.place),
    deadline ? t(walk?.shape === 'oneWay' ? 'trips.light.finishBy' : 'trips.light.startBy', { time: deadline }) : null,
  );
}

export const closedNames = (closed: readonly Trail[], say: Wording): string =>
  [...new Set(closed.map(say.trailName))].join(', ');

export function sunLine({ sun, timeZone }: DayPlan, say: Wording): string {
  if (!sun) return '';
  if (sun.polar) return t(`trips.light.${sun.polar}`);
  return dotted(
    t('trips.light.sunrise', { time: say.time(sun.sunriseMs, timeZone) }),
    t('trips.light.sunset', { time: say.time(sun.sunsetMs, timeZone) }),
  );
}
