// Puts a trail, facility, event or waypoint on a day of a trip, or starts a trip with it.
import type { Trip, TripStop } from '@guide/core/model';
import { datesOf, tripsAhead, withStop } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/prompts';
import { tripRecords } from '../../services/records';
import { datesOfStop, stopFrom, suitsDate, type StopSource } from '../../services/trips/stops';
import { draftTrip, saveStop, todayAt } from '../../services/trips/tripEdits';
import { useAppSelector } from '../../store/appStore';
import { selectTrips } from '../../store/recordSelectors';
import { ActionButton, Pill, PillRow, Sheet, Txt, type ActionButtonProps } from '../common';

export function AddToTripButton({
  stop: source,
  kind = 'outline',
}: {
  stop: StopSource;
  kind?: ActionButtonProps['kind'];
}) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const trips = useAppSelector(selectTrips);
  const [waiting, setWaiting] = useState<TripStop>();

  const choicesFor = (stop: TripStop) =>
    tripsAhead(trips, todayAt)
      .map(trip => ({ trip, dates: datesOf(trip).filter(date => date >= todayAt(trip) && suitsDate(stop, date)) }))
      .filter(({ dates }) => dates.length > 0);

  async function startTrip(stop: TripStop) {
    const parkIds = stop.parkId ? [stop.parkId] : [];
    const [first] = datesOfStop(stop) ?? [];
    const date = first && [first, todayAt({ parkIds })].sort()[1];
    const trip = await tripRecords.save(withStop(draftTrip(parkIds, { startDate: date, endDate: date }), stop));
    setWaiting(undefined);
    navigation.navigate('PlanTrip', { tripId: trip.id });
  }

  async function add(trip: Trip, date: string, stop: TripStop) {
    setWaiting(undefined);
    await saveStop(trip.id, { ...stop, day: datesOf(trip).indexOf(date) });
    toast(t('trips.add.added', { name: trip.name }), {
      label: t('trips.add.view'),
      onPress: () => navigation.navigate('Trip', { tripId: trip.id }),
    });
  }

  async function begin() {
    const stop = await stopFrom(source);
    if (choicesFor(stop).length === 0) await startTrip(stop);
    else setWaiting(stop);
  }

  return (
    <>
      <ActionButton kind={kind} icon="bag-personal-plus-outline" label={t('trips.add.button')} onPress={begin} />
      {waiting && (
        <Sheet
          visible
          title={t('trips.add.button')}
          onClose={() => setWaiting(undefined)}
          footer={
            <ActionButton
              kind="outline"
              icon="plus"
              label={t('trips.add.newTrip')}
              onPress={() => startTrip(waiting)}
            />
          }
        >
          {choicesFor(waiting).map(({ trip, dates }) => (
            <View key={trip.id}>
              <Txt variant="strong">{trip.name}</Txt>
              <PillRow>
                {dates.map(date => (
                  <Pill
                    key={date}
                    icon="plus"
                    label={say.day(date)}
                    spoken={`${trip.name}: ${say.day(date)}`}
                    onPress={() => add(trip, date, waiting)}
                  />
                ))}
              </PillRow>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
