// A trip's days one at a time, as a list to edit or on the map.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Choice, MissingPage, Page } from '../components/common';
import { DayEditor } from '../components/trip/DayEditor';
import { DayMap } from '../components/trip/DayMap';
import { DayPills } from '../components/trip/DayPills';
import { dayIn, WithDays } from '../components/trip/WithDays';
import { useTrip } from '../hooks/useTrip';
import { useWords } from '../hooks/useWords';
import { space } from '../theme';

const VIEWS = ['list', 'map'] as const;

export function TripDayScreen({ route }: ScreenProps<'TripDay'>) {
  const { t } = useWords();
  const trip = useTrip(route.params.tripId);
  const [day, setDay] = useState(Number(route.params.day));
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  if (!trip) return <MissingPage />;
  return (
    <Page title={t('trips.day.title')} fixed>
      <WithDays trip={trip}>
        {days => {
          const plan = dayIn(days, day);
          const controls = (
            <View style={styles.controls}>
              <Choice
                label={t('trips.day.view')}
                value={view}
                onChange={setView}
                options={VIEWS.map(value => ({ value, label: t(`trips.day.views.${value}`) }))}
              />
              <DayPills trip={trip} day={plan.day} onChange={setDay} />
            </View>
          );
          return view === 'map' ? (
            <>
              <View style={styles.gutters}>{controls}</View>
              <DayMap trip={trip} plan={plan} />
            </>
          ) : (
            <ScrollView
              focusable
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.gutters, styles.list]}
            >
              {controls}
              <DayEditor trip={trip} plan={plan} />
            </ScrollView>
          );
        }}
      </WithDays>
    </Page>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.gutter },
  controls: { gap: space.tight, paddingBottom: space.small },
  list: { paddingBottom: space.section },
});
