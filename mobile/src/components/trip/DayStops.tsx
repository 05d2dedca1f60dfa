// A day's stops in order, the events that fall on it, and what its light allows.
import type { Trip } from '@guide/core/model';
import { eventsDuring, withStopMoved, type DayPlan, type PlannedStop } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { nameOfStop, stopFrom } from '../../services/trips/stops';
import { changeTrip, saveStop } from '../../services/trips/tripEdits';
import { useAppSelector } from '../../store/appStore';
import { selectEvents } from '../../store/catalogSelectors';
import { palette } from '../../theme';
import { GlyphButton, ItemCard, Notice, Txt } from '../common';
import { StopCard } from './StopCard';

interface DayStopsProps {
  trip: Trip;
  plan: DayPlan;
  onOpen(planned: PlannedStop): unknown;
  reorders?: boolean;
}

export function DayStops({ trip, plan, onOpen, reorders }: DayStopsProps) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { day, date, timeZone, stops } = plan;
  const stay = { parkIds: trip.parkIds, startDate: date, endDate: date };
  const events = eventsDuring(useAppSelector(selectEvents), stay, timeZone).filter(
    ({ id }) => !stops.some(({ stop }) => stop.refId === id),
  );

  const arrows = ({ stop }: PlannedStop, index: number) =>
    ([-1, 1] as const).map(step => (
      <GlyphButton
        key={step}
        icon={step < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(step < 0 ? 'trips.stop.earlier' : 'trips.stop.later', { name: nameOfStop(stop, say) })}
        disabled={!stops[index + step]}
        onPress={() => changeTrip(trip.id, current => withStopMoved(current, stop.id, step))}
      />
    ));

  return (
    <>
      {plan.outlastsLight && <Notice tone="warning" icon="weather-night" text={t('trips.light.tooLong')} />}
      {stops.map((planned, index) => (
        <StopCard
          key={planned.stop.id}
          {...{ planned, plan, tripId: trip.id }}
          controls={reorders && stops.length > 1 ? arrows(planned, index) : undefined}
          onPress={() => onOpen(planned)}
        />
      ))}
      {(plan.routes.length > 1 || stops.some(({ leg }) => leg?.by === 'trail')) && (
        <Txt variant="detail">
          {dotted(
            t('trips.day.total', { distance: say.distance(plan.distanceM) }),
            !!plan.climbM && t('trips.leg.climb', { height: say.height(plan.climbM) }),
            say.duration(plan.minutes * 60),
            !!plan.startByMs &&
              !plan.outlastsLight &&
              t('trips.light.finishBy', { time: say.time(plan.startByMs, timeZone) }),
          )}
        </Txt>
      )}
      {events.map(event => (
        <ItemCard
          key={event.id}
          icon="calendar-star"
          iconColor={palette.link}
          title={say.prose(event.title)}
          details={dotted(
            event.allDay ? t('bulletins.events.allDay') : say.time(event.startsAt, timeZone),
            say.prose(event.place),
          )}
          highlight={t('trips.day.alsoOn')}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
          trailing={
            <GlyphButton
              icon="plus"
              label={t('trips.add.named', { name: say.prose(event.title) })}
              onPress={async () => saveStop(trip.id, { ...(await stopFrom({ kind: 'event', id: event.id })), day })}
            />
          }
        />
      ))}
    </>
  );
}
