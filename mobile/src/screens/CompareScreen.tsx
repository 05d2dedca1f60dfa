// Up to three parks side by side, for the visitor's dates.
import { TRIP_PARKS_MAX, type Park, type Trip } from '@guide/core/model';
import { withDates } from '@guide/core/trip';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton, NothingHere, Page, Txt, useSheet } from '../components/common';
import { CompareTable } from '../components/trip/CompareTable';
import { DatesField } from '../components/trip/DatesField';
import { ParkChooser } from '../components/trip/ParkChooser';
import { useTrip } from '../hooks/useTrip';
import { useWords } from '../hooks/useWords';
import { changeTrip, draftTrip, todayAt } from '../services/trips/tripEdits';
import { useAppSelector } from '../store/appStore';
import { selectParksById } from '../store/catalogSelectors';

const COMPARED_MAX = 3;

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const chooser = useSheet();
  const { parkIds: list = '', tripId, startDate, endDate } = route.params ?? {};
  const parksById = useAppSelector(selectParksById);
  const parks = [...new Set(list.split(','))].flatMap(id => parksById.get(id) ?? []).slice(0, COMPARED_MAX);
  const parkIds = parks.map(({ id }) => id);
  const trip = useTrip(tripId);
  const [dates, setDates] = useState<Pick<Trip, 'startDate' | 'endDate'>>(() =>
    draftTrip(parkIds, { startDate, endDate }),
  );
  const show = (ids: string[]) => navigation.setParams({ parkIds: ids.join() } as never);

  async function plan({ id: parkId }: Park) {
    if (!trip) {
      const params = { parkId, startDate: dates.startDate, endDate: dates.endDate };
      return navigation.dispatch((tripId ? StackActions.popTo : StackActions.push)('PlanTrip', params));
    }
    // The park takes the place of those it was compared with, unless the plan already has stops in them.
    await changeTrip(trip.id, current => {
      const kept = current.parkIds.filter(
        id => !parkIds.includes(id) || current.stops.some(stop => stop.parkId === id),
      );
      const chosen = [...new Set([...kept, parkId])].slice(0, TRIP_PARKS_MAX);
      return { ...withDates(current, dates.startDate, dates.endDate), parkIds: chosen };
    });
    navigation.goBack();
  }

  const add = { label: t(parks.length === 0 ? 'trips.park.choose' : 'trips.compare.add'), onPress: chooser.open };
  return (
    <Page title={t('trips.compare.title')}>
      <DatesField dates={dates} today={todayAt({ parkIds })} onChange={setDates} />
      {parks.length === 0 ? (
        <NothingHere
          icon="compare-horizontal"
          title={t('trips.compare.empty')}
          body={t('trips.compare.emptyBody')}
          action={add}
        />
      ) : (
        <>
          {parks.length < COMPARED_MAX && <ActionButton kind="outline" icon="plus" {...add} />}
          <CompareTable
            parks={parks}
            dates={dates}
            onPlan={plan}
            onRemove={park => show(parkIds.filter(id => id !== park.id))}
          />
          {parks.length > 1 && <Txt variant="small">{t('trips.compare.key')}</Txt>}
        </>
      )}
      {chooser.props.visible && (
        <ParkChooser except={parkIds} onChoose={({ id }) => show([...parkIds, id])} onClose={chooser.close} />
      )}
    </Page>
  );
}
