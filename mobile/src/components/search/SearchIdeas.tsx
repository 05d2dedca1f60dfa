// What fills an empty box: recent searches, and suggestions that this state's content can answer.
import { searchPlaces, type PlaceIndex } from '@guide/core/search';
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import { forgetSearches } from '../../services/recentSearches';
import { useAppSelector } from '../../store/appStore';
import { selectRecentSearches } from '../../store/search';
import { Pill, PillRow, Txt } from '../common';

const SUGGESTIONS = ['waterfall', 'lake', 'beach', 'dogs', 'loop', 'kayak', 'fishing'] as const;

export function SearchIdeas({ index, onPick }: { index: PlaceIndex; onPick(text: string): void }) {
  const { t } = useWords();
  const recent = useAppSelector(selectRecentSearches);
  const suggestions = useMemo(
    () =>
      SUGGESTIONS.map(key => t(`search.suggestions.${key}`)).filter(
        text => searchPlaces(index, { text }).destinations.length > 0,
      ),
    [index, t],
  );
  return (
    <>
      {recent.length > 0 && (
        <PillRow scrolls>
          <Txt variant="label">{t('search.recent')}</Txt>
          {recent.map(text => (
            <Pill key={text} label={text} icon="history" onPress={() => onPick(text)} />
          ))}
          <Pill
            label={t('common.clear')}
            spoken={`${t('common.clear')}: ${t('search.recent')}`}
            icon="delete-outline"
            onPress={forgetSearches}
          />
        </PillRow>
      )}
      {suggestions.length > 0 && (
        <PillRow scrolls>
          <Txt variant="label">{t('search.suggested')}</Txt>
          {suggestions.map(text => (
            <Pill key={text} label={text} onPress={() => onPick(text)} />
          ))}
        </PillRow>
      )}
    </>
  );
}
