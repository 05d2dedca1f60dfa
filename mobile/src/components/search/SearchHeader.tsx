// Everything between the search box and the results.
import { StyleSheet, View } from 'react-native';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { useTextScale } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme';
import { Choice, Notice, Txt } from '../common';
import { FilterChips } from './FilterChips';
import { OriginPrompt } from './OriginPrompt';
import { SearchIdeas } from './SearchIdeas';
import { countLabel } from './searchLabels';

export type ResultsView = 'list' | 'map';

interface SearchHeaderProps {
  search: DestinationSearch;
  view: ResultsView;
  /** Without it there is no switch. */
  onViewChange?(view: ResultsView): void;
}

const COUNT_WIDTH = 120;

export function SearchHeader({ search, view, onViewChange }: SearchHeaderProps) {
  const textScale = useTextScale();
  const { t } = useWords();
  const { index, form, request, outcome } = search;
  if (!index || !outcome) return null;
  const isBlank = request.text === '' && form.tags.length === 0 && !form.nearMe;
  const views = (['list', 'map'] as const).map(value => ({ value, label: t(`search.${value}`) }));
  return (
    <View style={styles.header}>
      <View>
        <FilterChips search={search} />
        {isBlank && view === 'list' && <SearchIdeas index={index} onPick={text => search.change({ text })} />}
      </View>
      {outcome.nearMe && !request.origin && !form.picking && <OriginPrompt search={search} />}
      {outcome.ignored.length > 0 && <Notice text={t('search.ignored', { words: outcome.ignored.join(' ') })} />}
      <View style={styles.tally}>
        <Txt
          variant="detail"
          role="status"
          aria-live="polite"
          style={[styles.count, { flexBasis: COUNT_WIDTH * textScale }]}
        >
          {countLabel(outcome.destinations, index.parkCount)}
        </Txt>
        {onViewChange && <Choice label={t('search.view')} options={views} value={view} onChange={onViewChange} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.tight, paddingBottom: 10 },
  tally: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  count: { flexGrow: 1 },
});
