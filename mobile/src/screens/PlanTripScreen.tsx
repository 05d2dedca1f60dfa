// The planning wizard. Every change is saved at once to the one trip, so it can be left at any step.
import { WIZARD_STEPS, type Trip, type WizardStep } from '@guide/core/model';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ActionButton,
  ButtonRow,
  ItemCard,
  MissingPage,
  Notice,
  Page,
  RenameSheet,
  useSheet,
} from '../components/common';
import { DayEditor } from '../components/trip/DayEditor';
import { DayPills } from '../components/trip/DayPills';
import { PackingList } from '../components/trip/PackingList';
import { TripOverview } from '../components/trip/TripOverview';
import { WhenStep } from '../components/trip/WhenStep';
import { dayIn, WithDays } from '../components/trip/WithDays';
import { WizardProgress } from '../components/trip/WizardProgress';
import { useTrip } from '../hooks/useTrip';
import { useWords } from '../hooks/useWords';
import { findPark } from '../services/catalog';
import { tripRecords } from '../services/records';
import { changeTrip, draftTrip, revised } from '../services/trips/tripEdits';
import { useAppSelector } from '../store/appStore';
import { selectTrips } from '../store/recordSelectors';

export function PlanTripScreen({ route }: ScreenProps<'PlanTrip'>) {
  const { tripId, parkId, startDate, endDate } = route.params ?? {};
  const saved = useTrip(tripId);
  if (tripId && !saved) return <MissingPage />;
  return (
    <Wizard
      key={parkId}
      saved={saved}
      blank={() => draftTrip(parkId && findPark(parkId) ? [parkId] : [], { startDate, endDate })}
    />
  );
}

function Wizard({ saved, blank }: { saved: Trip | undefined; blank(): Trip }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const rename = useSheet();
  const [draft, setDraft] = useState(blank);
  const [editingStep, setEditingStep] = useState<WizardStep>('when');
  const [day, setDay] = useState(0);
  const trip = saved ?? draft;
  const step = trip.wizardStep ?? editingStep;
  const [previous, next] = [-1, 1].map(by => WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + by] as WizardStep | undefined);
  const hasPlace = trip.parkIds.length + trip.stops.length > 0;
  const unfinished = useAppSelector(selectTrips).find(
    other => other.wizardStep && draft.parkIds.every(id => other.parkIds.includes(id)),
  );
  const resume = (tripId: string) => navigation.setParams({ tripId } as never);

  async function change(edit: (current: Trip) => Trip) {
    if (tripRecords.find(trip.id)) return void (await changeTrip(trip.id, edit));
    const edited = revised(draft, edit);
    setDraft(edited);
    if (edited.parkIds.length > 0) resume((await tripRecords.save(edited)).id);
  }
  const goTo = (wizardStep: WizardStep) =>
    trip.wizardStep ? change(current => ({ ...current, wizardStep })) : setEditingStep(wizardStep);
  async function finish() {
    if (trip.wizardStep) await change(current => ({ ...current, wizardStep: null }));
    navigation.dispatch(StackActions.popTo('Trip', { tripId: trip.id }));
  }

  const footer = (
    <ButtonRow>
      {previous && <ActionButton kind="outline" label={t('trips.wizard.previous')} onPress={() => goTo(previous)} />}
      <ActionButton
        label={t(next ? 'common.next' : 'trips.wizard.finish')}
        disabled={!hasPlace}
        onPress={() => (next ? goTo(next) : finish())}
      />
    </ButtonRow>
  );
  const skip = hasPlace && next && (
    <ActionButton kind="quiet" label={t(trip.wizardStep ? 'common.skip' : 'common.done')} onPress={finish} />
  );
  return (
    <Page key={step} title={t(trip.wizardStep ? 'trips.plan' : 'trips.wizard.edit')} actions={skip} footer={footer}>
      <WizardProgress step={step} disabled={!hasPlace} onChange={goTo} />
      {!saved && unfinished && unfinished.id !== draft.id && (
        <Notice
          text={t('trips.wizard.unfinished', { name: unfinished.name })}
          action={{ label: t('trips.wizard.resume'), onPress: () => resume(unfinished.id) }}
        />
      )}
      {step === 'when' && <WhenStep trip={trip} onChange={change} />}
      {step === 'stops' && (
        <WithDays trip={trip}>
          {days => (
            <>
              <DayPills trip={trip} day={dayIn(days, day).day} onChange={setDay} />
              <DayEditor trip={trip} plan={dayIn(days, day)} />
            </>
          )}
        </WithDays>
      )}
      {step === 'packing' && <PackingList trip={trip} />}
      {step === 'review' && (
        <>
          <ItemCard
            icon="pencil-outline"
            title={trip.name}
            details={say.dayRange(trip.startDate, trip.endDate)}
            onPress={rename.open}
          />
          <WithDays trip={trip}>{days => <TripOverview trip={trip} days={days} />}</WithDays>
          <RenameSheet {...rename.props} name={trip.name} onSave={name => change(current => ({ ...current, name }))} />
        </>
      )}
    </Page>
  );
}
