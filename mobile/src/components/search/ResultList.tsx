// Results as cards: parks in one section and trails and sites in another, the best match's section first.
import { destinationKey, type Destination, type SearchOutcome, type SearchRequest } from '@guide/core/search';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme';
import { ActionButton, Txt } from '../common';
import { RowList } from '../common/RowList';
import { mainActivities } from '../park/parkLabels';
import { destinationDetails, destinationName } from './destinationLabels';
import { ResultCard } from './ResultCard';
import { reasonsLabel } from './searchLabels';
import { useDestinationAlert } from './useDestinationAlert';

type Row = Destination | { kind: 'heading'; title: 'search.parks' | 'search.trailsAndSites' };

function inSections(destinations: Destination[]): Row[] {
  const parks: Row[] = destinations.filter(({ kind }) => kind === 'park');
  const others: Row[] = destinations.filter(({ kind }) => kind !== 'park');
  if (parks.length === 0 || others.length === 0) return destinations;
  return destinations[0].kind === 'park'
    ? parks.concat({ kind: 'heading', title: 'search.trailsAndSites' }, others)
    : others.concat({ kind: 'heading', title: 'search.parks' }, parks);
}

const COMPARED = 3;

/** The next step is offered once, under the list, so that each row stays one target. */
function NextStep({ destinations }: { destinations: Destination[] }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const ids = destinations
    .filter(({ kind }) => kind === 'park')
    .slice(0, COMPARED)
    .map(({ id }) => id);
  if (ids.length === 0) return null;
  return ids.length === 1 ? (
    <ActionButton
      kind="quiet"
      icon="calendar-plus"
      label={t('journal.plan')}
      onPress={() => navigation.navigate('PlanTrip', { parkId: ids[0] })}
    />
  ) : (
    <ActionButton
      kind="quiet"
      icon="compare-horizontal"
      label={t('search.compare', { count: ids.length })}
      onPress={() => navigation.navigate('Compare', { parkIds: ids.join(',') })}
    />
  );
}

interface ResultListProps {
  request: SearchRequest;
  outcome: SearchOutcome;
  header: ReactElement;
  empty: ReactElement;
  onOpen(destination: Destination): void;
}

export function ResultList({ request, outcome, header, empty, onOpen }: ResultListProps) {
  const { t, say } = useWords();
  const alertFor = useDestinationAlert();
  const rows = useMemo(() => inSections(outcome.destinations), [outcome]);
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request.text, request.tags, request.nearMe]);

  const renderRow = ({ item }: { item: Row }) => {
    if (item.kind === 'heading')
      return (
        <Txt variant="label" style={styles.heading}>
          {t(item.title)}
        </Txt>
      );
    const why = reasonsLabel(outcome.reasonsFor(item), say);
    return (
      <ResultCard
        destination={item}
        name={destinationName(item, say)}
        details={destinationDetails(item, request.origin, say)}
        why={why || (item.kind === 'park' ? mainActivities(item.park, 3, say) : '')}
        alert={alertFor(item)}
        onPress={() => onOpen(item)}
      />
    );
  };

  return (
    <RowList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (row.kind === 'heading' ? row.title : destinationKey(row))}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListHeaderComponent={header}
      ListFooterComponent={<NextStep destinations={outcome.destinations} />}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gap },
  heading: { marginTop: space.tight, marginBottom: 10 },
});
