// Where, when, what for and at what pace.
import { PARTY_PACES, TRIP_PARKS_MAX, type Park, type Trip } from '@guide/core/model';
import { withDates, withoutPark } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { askYesOrNo } from '../../services/prompts';
import { todayAt } from '../../services/trips/tripEdits';
import { useAppSelector } from '../../store/appStore';
import { selectParksById } from '../../store/catalogSelectors';
import { ActionButton, ButtonRow, Choice, GlyphButton, Group, ItemCard, Pill, PillRow, Txt, useSheet } from '../common';
import { parkKind } from '../park/parkLabels';
import { ParkThumb } from '../park/ParkThumb';
import { DatesField } from './DatesField';
import { ParkChooser } from './ParkChooser';

export function WhenStep({ trip, onChange }: { trip: Trip; onChange(change: (trip: Trip) => Trip): unknown }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const chooser = useSheet();
  const parksById = useAppSelector(selectParksById);
  const parks = trip.parkIds.flatMap(id => parksById.get(id) ?? []);
  const activities = [...new Set([...parks.flatMap(park => park.activities), ...trip.activities])];
  const { startDate, endDate } = trip;

  async function remove(park: Park) {
    const count = trip.stops.filter(stop => stop.parkId === park.id).length;
    const question = {
      title: t('trips.park.remove', { name: say.prose(park.name) }),
      body: t('trips.park.removeStops', { count }),
    };
    if (count > 0 && !(await askYesOrNo({ ...question, yes: t('common.remove'), destructive: true }))) return;
    await onChange(current => withoutPark(current, park.id));
  }
  const toggle = (code: string) =>
    onChange(current => ({
      ...current,
      activities: current.activities.includes(code)
        ? current.activities.filter(other => other !== code)
        : [...current.activities, code],
    }));

  return (
    <>
      <Group title={t('trips.wizard.where')}>
        {parks.map(park => (
          <ItemCard
            key={park.id}
            leading={<ParkThumb parkId={park.id} />}
            title={say.prose(park.name)}
            details={parkKind(park, say)}
            trailing={
              <GlyphButton
                icon="close"
                label={t('trips.park.remove', { name: say.prose(park.name) })}
                onPress={() => remove(park)}
              />
            }
          />
        ))}
        <ButtonRow>
          {trip.parkIds.length < TRIP_PARKS_MAX && (
            <ActionButton
              kind={parks.length > 0 ? 'outline' : 'primary'}
              icon="plus"
              label={t(parks.length > 0 ? 'trips.park.add' : 'trips.park.choose')}
              onPress={chooser.open}
            />
          )}
          <ActionButton
            kind="outline"
            icon="compare-horizontal"
            label={t('trips.compare.button')}
            onPress={() =>
              navigation.navigate('Compare', { parkIds: trip.parkIds.join(), tripId: trip.id, startDate, endDate })
            }
          />
        </ButtonRow>
      </Group>
      <Group title={t('trips.wizard.when')}>
        <DatesField
          dates={trip}
          today={todayAt(trip)}
          onChange={dates => onChange(current => withDates(current, dates.startDate, dates.endDate))}
        />
      </Group>
      {activities.length > 0 && (
        <Group title={t('trips.wizard.activities')}>
          <PillRow>
            {activities.map(code => (
              <Pill
                key={code}
                label={say.code('activity', code)}
                on={trip.activities.includes(code)}
                onPress={() => toggle(code)}
              />
            ))}
          </PillRow>
        </Group>
      )}
      <Group title={t('trips.pace.title')}>
        <Choice
          label={t('trips.pace.title')}
          options={PARTY_PACES.map(value => ({ value, label: t(`trips.pace.${value}`) }))}
          value={trip.pace}
          onChange={pace => onChange(current => ({ ...current, pace }))}
        />
        <Txt variant="detail">{t(`trips.pace.${trip.pace}Means`)}</Txt>
      </Group>
      {chooser.props.visible && (
        <ParkChooser
          except={trip.parkIds}
          onClose={chooser.close}
          onChoose={({ id }) => onChange(current => ({ ...current, parkIds: [...current.parkIds, id] }))}
        />
      )}
    </>
  );
}
