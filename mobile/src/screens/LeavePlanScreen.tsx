// Leaving the plan with someone: a time to be back by, the words that they will get, and other forms of it.
import type { Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { ActionButton, Group, ItemRow, MissingPage, Notice, Page, Panel, Txt } from '../components/common';
import { ClockField } from '../components/trip/ClockField';
import { WithDays } from '../components/trip/WithDays';
import { useTrip, useTripDays } from '../hooks/useTrip';
import { useWords } from '../hooks/useWords';
import { backByOf, planText } from '../services/trips/planText';
import { addPlanToCalendar, sharePlanCalendar, sharePlanGpx, sharePlanText } from '../services/trips/planOutlets';
import { isSecret } from '../services/trips/shareableStops';
import { changeTrip } from '../services/trips/tripEdits';

export function LeavePlanScreen({ route }: ScreenProps<'LeavePlan'>) {
  const { t } = useWords();
  const trip = useTrip(route.params.tripId);
  const { days } = useTripDays(trip);
  if (!trip) return <MissingPage />;
  return (
    <Page
      title={t('trips.leave.title')}
      footer={
        days && (
          <ActionButton icon="share-variant" label={t('trips.leave.send')} onPress={() => sharePlanText(trip, days)} />
        )
      }
    >
      <WithDays trip={trip}>{planned => <PlanToLeave trip={trip} days={planned} />}</WithDays>
    </Page>
  );
}

function PlanToLeave({ trip, days }: { trip: Trip; days: DayPlan[] }) {
  const { t, say } = useWords();
  const backBy = t('trips.leave.backBy', { day: say.day(trip.endDate) });
  const hasPlaces = trip.stops.some(stop => stop.points.length > 0 && !isSecret(stop));
  return (
    <>
      <Notice tone="warning" text={t('trips.leave.notWatched')} />
      <Group title={backBy}>
        <ClockField
          label={backBy}
          value={backByOf(trip, days)}
          onChange={time => changeTrip(trip.id, current => ({ ...current, backBy: time }))}
        />
      </Group>
      <Group title={t('trips.leave.preview')}>
        <Panel>
          <Txt variant="detail" tone="text" selectable>
            {planText(trip, days, say)}
          </Txt>
        </Panel>
        {trip.stops.some(isSecret) && <Txt variant="detail">{t('trips.leave.secret')}</Txt>}
      </Group>
      <Group title={t('trips.leave.more')}>
        <Panel>
          <ItemRow
            icon="calendar-plus"
            title={t('trips.leave.calendar')}
            onPress={() => addPlanToCalendar(trip, days)}
          />
          <ItemRow
            icon="calendar-export-outline"
            title={t('trips.leave.ics')}
            details={t('trips.leave.icsHint')}
            onPress={() => sharePlanCalendar(trip, days)}
          />
          {hasPlaces && (
            <ItemRow
              icon="map-marker-path"
              title={t('trips.leave.gpx')}
              details={t('trips.leave.gpxHint')}
              onPress={() => sharePlanGpx(trip, days)}
            />
          )}
        </Panel>
      </Group>
    </>
  );
}
