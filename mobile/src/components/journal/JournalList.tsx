// The journal: totals, trips to come, and every past visit.
import type { Trip } from '@guide/core/model';
import { dateIn } from '@guide/core/time';
import type { Visit } from '@guide/core/visit';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectGuideInfo } from '../../store/catalogSelectors';
import { selectVisits } from '../../store/journal';
import { selectTrips } from '../../store/recordSelectors';
import { space } from '../../theme';
import { ActionButton, Group, NothingHere } from '../common';
import { RowList } from '../common/RowList';
import { TripCard } from '../trip/TripCard';
import { JournalTotals } from './JournalTotals';
import { VisitCard } from './VisitCard';
import { WaitingShareCards } from './WaitingShareCards';

type Row = { id: string } & (
  | { kind: 'heading'; id: 'upcoming' | 'past' | 'earlierPlans' }
  | { kind: 'trip'; trip: Trip }
  | { kind: 'visit'; visit: Visit }
);

function rowsOf(trips: readonly Trip[], visits: readonly Visit[], today: string): Row[] {
  const visited = new Set(visits.map(visit => visit.id));
  const tripRow = (trip: Trip): Row => ({ kind: 'trip', id: `trip-${trip.id}`, trip });
  const under = (id: 'upcoming' | 'past' | 'earlierPlans', rows: Row[]): Row[] =>
    rows.length ? [{ kind: 'heading', id }, ...rows] : [];
  return [
    ...under(
      'upcoming',
      trips
        .filter(trip => trip.endDate >= today)
        .reverse()
        .map(tripRow),
    ),
    ...under(
      'past',
      visits.map(visit => ({ kind: 'visit', id: visit.id, visit })),
    ),
    ...under('earlierPlans', trips.filter(trip => trip.endDate < today && !visited.has(trip.id)).map(tripRow)),
  ];
}

export function JournalList({ onOpenFiles }: { onOpenFiles(): void }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const trips = useAppSelector(selectTrips);
  const visits = useAppSelector(selectVisits);
  const today = dateIn(useNow(), useAppSelector(selectGuideInfo).timeZone);
  const rows = useMemo(() => rowsOf(trips, visits, today), [trips, visits, today]);
  const plan = { label: t('journal.plan'), onPress: () => navigation.navigate('PlanTrip') };

  return (
    <RowList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <WaitingShareCards />
          {visits.length > 0 && <JournalTotals />}
        </View>
      }
      ListEmptyComponent={
        <NothingHere
          icon="book-open-page-variant-outline"
          title={t('journal.empty.title')}
          body={t('journal.empty.body')}
          action={plan}
        />
      }
      ListFooterComponent={
        <ActionButton
          kind="quiet"
          icon="swap-vertical"
          label={t('journal.files')}
          onPress={onOpenFiles}
          style={styles.row}
        />
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          {item.kind === 'heading' && <Group title={t(`journal.${item.id}`)} />}
          {item.kind === 'trip' && <TripCard trip={item.trip} />}
          {item.kind === 'visit' && <VisitCard visit={item.visit} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  header: { gap: space.gap },
  row: { marginTop: 10 },
});
