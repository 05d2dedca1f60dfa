// The whole of search: the box, the filters, and the results as a list or as pins.
import { QUERY_LENGTH_MAX, type Destination } from '@guide/core/search';
import { useState, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { useWords } from '../../hooks/useWords';
import { rememberSearch } from '../../services/recentSearches';
import { space } from '../../theme';
import { BackButton, NothingHere, QueryBox, Waiting } from '../common';
import { NoParksYet } from '../home/NoParksYet';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';
import { SearchHeader, type ResultsView } from './SearchHeader';

interface DestinationFinderProps {
  search: DestinationSearch;
  onOpen(destination: Destination): void;
  /** Opened from the map: the keyboard is up at once, and there is no switch to a second map. */
  overMap?: boolean;
  boxRef?: Ref<TextInput>;
}

export function DestinationFinder({ search, onOpen, overMap, boxRef }: DestinationFinderProps) {
  const { t } = useWords();
  const [chosenView, setChosenView] = useState<ResultsView>('list');
  const { index, form, request, outcome } = search;
  const view = form.picking ? 'map' : chosenView;

  const open = (destination: Destination) => {
    Keyboard.dismiss();
    rememberSearch(form.text);
    onOpen(destination);
  };
  const changeView = (next: ResultsView) => {
    Keyboard.dismiss();
    search.change({ picking: false });
    setChosenView(next);
  };

  const results = () => {
    if (!index || !outcome) return <Waiting />;
    if (index.parkCount === 0) return <NoParksYet />;
    const header = <SearchHeader search={search} view={view} onViewChange={overMap ? undefined : changeView} />;
    if (view === 'map' && (form.picking || outcome.destinations.length > 0)) {
      return (
        <>
          <View style={styles.gutters}>{header}</View>
          <ResultMap search={search} onOpen={open} />
        </>
      );
    }
    const clear = { label: t('search.none.clear'), onPress: () => search.reset() };
    const empty = (
      <NothingHere
        icon="map-search-outline"
        title={t('search.none.title')}
        body={t('search.none.body')}
        action={clear}
      />
    );
    return <ResultList request={request} outcome={outcome} header={header} empty={empty} onOpen={open} />;
  };

  return (
    <>
      <View style={[styles.top, styles.gutters, overMap && styles.besideBack]}>
        <BackButton />
        <QueryBox
          ref={boxRef}
          value={form.text}
          onChangeText={text => search.change({ text })}
          onSubmitEditing={() => outcome?.destinations.length && rememberSearch(form.text)}
          placeholder={t(overMap ? 'search.onMap' : 'search.placeholder')}
          maxLength={QUERY_LENGTH_MAX}
          autoFocus={overMap}
          style={styles.box}
        />
      </View>
      {results()}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingTop: space.gap, paddingBottom: 6 },
  gutters: { paddingHorizontal: space.gutter },
  besideBack: { paddingLeft: space.tight },
  box: { flex: 1 },
});
