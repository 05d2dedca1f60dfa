// The row of filter chips, and under it the phrases that search took as filters.
import { facetOf } from '@guide/core/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { useWords } from '../../hooks/useWords';
import { Pill, PillRow } from '../common';
import { FILTER_FACETS, FilterSheet, isInFilter, type FilterName } from './FilterSheet';
import { tagLabel, wishLabel } from './searchLabels';

export function FilterChips({ search }: { search: DestinationSearch }) {
  const { t, say } = useWords();
  const [open, setOpen] = useState<FilterName | null>(null);
  const { index, form, request, outcome, change } = search;
  const understood = outcome?.understood ?? [];
  const typedNear = understood.find(({ wishes }) => wishes[0].kind === 'nearMe');

  // A plain "near me" lights the chip that is already there.
  const phrases = understood.filter(({ wishes: [wish] }) => wish.kind !== 'nearMe' || wish.radiusM !== null);

  const toggleNearMe = () => {
    if (outcome?.nearMe)
      return change({ nearMe: false, point: null, picking: false, text: typedNear?.textWithout ?? form.text });
    change({ nearMe: true });
    return request.origin ? undefined : search.locate();
  };

  const filterChip = (name: FilterName) => {
    const chosen = form.tags.filter(tag => isInFilter(name, facetOf(tag)));
    const title = t(`search.filters.${name}`);
    const labels = chosen.map(tag => tagLabel(tag, say));
    const show = () => {
      Keyboard.dismiss();
      setOpen(name);
    };
    return (
      <Pill
        key={name}
        label={labels.length > 1 ? `${labels[0]} +${labels.length - 1}` : (labels[0] ?? title)}
        spoken={labels.length > 0 ? `${title}: ${labels.join(', ')}` : title}
        on={labels.length > 0 || undefined}
        trailingIcon="menu-down"
        onPress={show}
      />
    );
  };

  return (
    <>
      <PillRow scrolls>
        <Pill
          label={t(form.point ? 'search.nearPoint' : 'search.nearMe')}
          icon="crosshairs-gps"
          on={outcome?.nearMe ?? false}
          onPress={toggleNearMe}
        />
        {(Object.keys(FILTER_FACETS) as FilterName[]).map(filterChip)}
      </PillRow>
      {phrases.length > 0 && (
        <PillRow scrolls>
          {phrases.map(({ wishes, textWithout }, at) => {
            const name = wishes.map(wish => wishLabel(wish, say)).join(t('search.wish.or'));
            return <Pill key={at} label={name} on trailingIcon="close" onPress={() => change({ text: textWithout })} />;
          })}
        </PillRow>
      )}
      {open && index && <FilterSheet name={open} index={index} search={search} onClose={() => setOpen(null)} />}
    </>
  );
}
