// All of a park's trails.
import { DIFFICULTIES } from '@guide/core/model';
import type { TrailSummary } from '@guide/core/trails';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice, Page } from '../components/common';
import { RowList } from '../components/common/RowList';
import { ContentPending } from '../components/park/ContentPending';
import { TrailCard } from '../components/trail/TrailCard';
import { useClosedTrailIds, usePark } from '../hooks/usePark';
import { useWords } from '../hooks/useWords';
import { dotted } from '../i18n/wording';
import { useAppSelector } from '../store/appStore';
import { selectParkTrails } from '../store/catalogSelectors';
import { space } from '../theme';

const ORDERS = {
  name: (a, b) => a.name.localeCompare(b.name),
  length: (a, b) => a.lengthM - b.lengthM,
  difficulty: (a, b) =>
    DIFFICULTIES.indexOf(a.difficulty) - DIFFICULTIES.indexOf(b.difficulty) || a.lengthM - b.lengthM,
} satisfies Record<string, (a: TrailSummary, b: TrailSummary) => number>;
type Order = keyof typeof ORDERS;

export function ParkTrailsScreen({ route }: ScreenProps<'ParkTrails'>) {
  const { t, say } = useWords();
  const park = usePark(route.params.parkId);
  const trails = useAppSelector(state => selectParkTrails(state, park?.id));
  const closedIds = useClosedTrailIds();
  const [order, setOrder] = useState<Order>('name');
  const sorted = useMemo(() => [...trails].sort(ORDERS[order]), [trails, order]);
  if (!park || trails.length === 0) return <ContentPending />;
  const options: { value: Order; label: string }[] = [
    { value: 'name', label: t('common.name') },
    { value: 'length', label: t('search.filters.length') },
    { value: 'difficulty', label: t('search.filters.difficulty') },
  ];
  return (
    <Page fixed title={dotted(t('parks.park.trails'), say.prose(park.name))}>
      <RowList
        data={sorted}
        keyExtractor={trail => trail.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Choice label={t('parks.trail.sort')} options={options} value={order} onChange={setOrder} />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <TrailCard trail={item} closedIds={closedIds} />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.section },
  row: { paddingTop: 10 },
});
