// The choices behind a filter chip, each with the number of results that it would give.
import { facetOf, filterChoices, type Facet, type PlaceIndex } from '@guide/core/search';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme';
import { ActionButton, ButtonRow, Group, Pill, PillRow, Sheet, Txt } from '../common';
import { countLabel, tagLabel } from './searchLabels';

export const FILTER_FACETS = {
  activity: ['activity'],
  category: ['category'],
  region: ['region'],
  trails: ['length', 'difficulty', 'shape', 'use'],
  amenity: ['amenity'],
} as const satisfies Record<string, Facet[]>;
export type FilterName = keyof typeof FILTER_FACETS;

export const isInFilter = (name: FilterName, facet: Facet) => FILTER_FACETS[name].some(own => own === facet);

interface FilterSheetProps {
  name: FilterName;
  index: PlaceIndex;
  search: DestinationSearch;
  onClose(): void;
}

export function FilterSheet({ name, index, search, onClose }: FilterSheetProps) {
  const { t, say } = useWords();
  const { form, request, outcome } = search;
  const groups = useMemo(
    () =>
      FILTER_FACETS[name]
        .map(facet => ({ facet, choices: filterChoices(index, request, facet) }))
        .filter(({ choices }) => choices.length > 0),
    [name, index, request],
  );
  const otherTags = form.tags.filter(tag => !isInFilter(name, facetOf(tag)));
  const footer = (
    <ButtonRow>
      {otherTags.length < form.tags.length && (
        <ActionButton kind="outline" label={t('common.clear')} onPress={() => search.change({ tags: otherTags })} />
      )}
      <ActionButton
        label={t('search.showResults', { results: countLabel(outcome?.destinations ?? []) })}
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <Sheet visible title={t(`search.filters.${name}`)} onClose={onClose} footer={footer}>
      {groups.length === 0 && <Txt tone="secondary">{t('search.noChoices')}</Txt>}
      {groups.map(({ facet, choices }) => {
        const pills = (
          <PillRow key={facet}>
            {choices.map(({ tag, count }) => {
              const on = form.tags.includes(tag);
              const label = `${tagLabel(tag, say)} (${count})`;
              // A choice that would find nothing stays in view, as a plain tag, so that the others keep their places.
              return count > 0 || on ? (
                <Pill key={tag} label={label} on={on} onPress={() => search.toggleTag(tag)} />
              ) : (
                <View key={tag} style={styles.spent}>
                  <Txt variant="detail">{label}</Txt>
                </View>
              );
            })}
          </PillRow>
        );
        return name === 'trails' ? (
          <Group key={facet} title={t(`search.filters.${facet}`)}>
            {pills}
          </Group>
        ) : (
          pills
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spent: { minHeight: 48, justifyContent: 'center', paddingHorizontal: space.gap + 1 },
});
