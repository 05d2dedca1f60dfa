// Edits one stop: its name, day, time and note, and how it is reached.
import { TripStopSchema, type Trip, type TripStop } from '@guide/core/model';
import { endsAtStart, isWalk } from '@guide/core/trip';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useWords } from '../../hooks/useWords';
import { attempt } from '../../services/prompts';
import { nameOfStop } from '../../services/trips/stops';
import { removeStop, saveStop } from '../../services/trips/tripEdits';
import { ActionButton, BoundField, ButtonRow, CheckRow, Sheet } from '../common';
import { ClockField } from './ClockField';
import { DayPills } from './DayPills';

const StopForm = v.pick(TripStopSchema, ['name', 'note', 'day', 'time', 'thereAndBack', 'byCar']);
const FIRST_TIME = '10:00';

export function StopSheet({ trip, stop, onClose }: { trip: Trip; stop: TripStop; onClose(): void }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(StopForm),
    defaultValues: v.parse(StopForm, stop),
  });
  const { day = 0, time, thereAndBack = false, byCar = false } = useWatch({ control });
  const name = nameOfStop(stop, say);
  const followsAnother = trip.stops.find(other => other.day === stop.day && other.points.length > 0) !== stop;

  // Closing the sheet saves too, so that nothing typed is lost.
  const saveThen = (next?: () => void) =>
    handleSubmit(async values => {
      const edited = { ...stop, ...values };
      if (JSON.stringify(edited) !== JSON.stringify(stop)) await saveStop(trip.id, edited);
      onClose();
      next?.();
    });
  const { refId } = stop;
  const openPage =
    refId && stop.kind === 'trail'
      ? () => navigation.navigate('Trail', { trailId: refId })
      : refId && stop.kind === 'event' && (() => navigation.navigate('Event', { eventId: refId }));

  return (
    <Sheet
      visible
      title={name}
      onClose={() => void attempt(saveThen())}
      footer={
        <ButtonRow>
          <ActionButton
            kind="quietDestructive"
            label={t('common.remove')}
            onPress={() => {
              onClose();
              return removeStop(trip.id, stop, name);
            }}
          />
          <ActionButton label={t('common.save')} onPress={saveThen()} />
        </ButtonRow>
      }
    >
      {isWalk(stop) && <BoundField control={control} name="name" label={t('common.name')} />}
      <DayPills trip={trip} day={day} onChange={next => setValue('day', next)} />
      {stop.kind !== 'event' && (
        <CheckRow
          asSwitch
          label={t('trips.stop.setTime')}
          checked={!!time}
          onChange={on => setValue('time', on ? FIRST_TIME : null)}
        />
      )}
      {stop.kind !== 'event' && time ? (
        <ClockField label={t('trips.stop.setTime')} value={time} onChange={next => setValue('time', next)} />
      ) : null}
      {isWalk(stop) && !endsAtStart(stop) && (
        <CheckRow
          asSwitch
          label={t('trips.shape.thereAndBack')}
          checked={thereAndBack}
          onChange={on => setValue('thereAndBack', on)}
        />
      )}
      {followsAnother && stop.points.length > 0 && (
        <CheckRow
          asSwitch
          label={t('trips.stop.byCar')}
          details={t('trips.stop.byCarMeans')}
          checked={byCar}
          onChange={on => setValue('byCar', on)}
        />
      )}
      <BoundField control={control} name="note" label={t('trips.stop.note')} multiline />
      <ButtonRow>
        {isWalk(stop) && (
          <ActionButton
            kind="outline"
            icon="map-marker-path"
            label={t('trips.draw.change')}
            onPress={saveThen(() =>
              navigation.navigate('MakeWalk', { tripId: trip.id, day: String(day), stopId: stop.id }),
            )}
          />
        )}
        {openPage ? <ActionButton kind="outline" label={t('trips.stop.details')} onPress={saveThen(openPage)} /> : null}
      </ButtonRow>
    </Sheet>
  );
}
