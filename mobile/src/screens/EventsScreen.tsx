// The calendar of events, as a list or a month, for every park or one.
import { dateIn } from '@guide/core/time';
import { eventDates } from '@guide/core/trip';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCard } from '../components/bulletins/EventCard';
import {
  CARD_LIST,
  Choice,
  ItemRow,
  NothingHere,
  Page,
  Pill,
  PillRow,
  Sheet,
  Txt,
  useSheet,
} from '../components/common';
import { RowList } from '../components/common/RowList';
import { MonthGrid } from '../components/common/MonthGrid';
import { OnceArrived } from '../components/park/ContentPending';
import { usePark } from '../hooks/usePark';
import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { useUpcomingEvents } from '../hooks/useUpcomingEvents';
import { useWords } from '../hooks/useWords';
import { findPark, zoneOf } from '../services/catalog';
import { useAppSelector } from '../store/appStore';
import { selectEvents, selectParks } from '../store/catalogSelectors';
import { space } from '../theme';

const VIEWS = ['list', 'month'] as const;

function ParkFilter({ parkId }: { parkId?: string }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const sheet = useSheet();
  const chosen = usePark(parkId);
  const events = useAppSelector(selectEvents);
  const parks = useAppSelector(selectParks).filter(park => events.some(event => event.parkId === park.id));
  const choose = (id?: string) => {
    navigation.dispatch(CommonActions.setParams({ parkId: id }));
    sheet.close();
  };
  return (
    <PillRow>
      <Pill
        icon="pine-tree"
        trailingIcon="menu-down"
        label={chosen ? say.parkName(chosen) : t('bulletins.events.everyPark')}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('bulletins.events.park')}>
        <ItemRow title={t('bulletins.events.everyPark')} onPress={() => choose()} />
        {parks.map(park => (
          <ItemRow key={park.id} title={say.parkName(park)} onPress={() => choose(park.id)} />
        ))}
      </Sheet>
    </PillRow>
  );
}

export function EventsScreen({ route }: ScreenProps<'Events'>) {
  const { t, say } = useWords();
  const park = usePark(route.params?.parkId);
  const parkId = park?.id;
  const today = dateIn(Date.now(), zoneOf(park));
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [day, setDay] = useState(today);
  const events = useUpcomingEvents(parkId);
  const dated =
    view === 'month' ? events.map(event => ({ event, dates: eventDates(event, zoneOf(findPark(event.parkId))) })) : [];
  const eventsOn = (date: string) =>
    dated.filter(({ dates }) => dates[0] <= date && date <= dates[1]).map(({ event }) => event);
  const markOf = (date: string) =>
    eventsOn(date).length > 0 ? t('bulletins.events.count', { count: eventsOn(date).length }) : '';

  const header = (
    <View style={styles.header}>
      <Choice
        label={t('bulletins.events.view')}
        options={VIEWS.map(value => ({ value, label: t(`bulletins.events.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ParkFilter parkId={parkId} />
      {view === 'month' && (
        <MonthGrid from={day} to={day} today={today} earliest={today} markOf={markOf} onPick={setDay} />
      )}
      {view === 'month' && <Txt variant="label">{say.day(day)}</Txt>}
    </View>
  );
  const empty =
    view === 'month' ? (
      <Txt tone="secondary">{t('bulletins.events.noneThatDay')}</Txt>
    ) : (
      <NothingHere
        icon="calendar-blank-outline"
        title={t('bulletins.events.emptyTitle')}
        body={t('bulletins.events.emptyBody')}
      />
    );
  return (
    <Page fixed title={t('bulletins.events.title')}>
      <RowList
        {...CARD_LIST}
        {...useSyncRefresh()}
        data={view === 'month' ? eventsOn(day) : events}
        renderItem={({ item }) => <EventCard event={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<OnceArrived>{empty}</OnceArrived>}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.tight, paddingBottom: space.small } });
