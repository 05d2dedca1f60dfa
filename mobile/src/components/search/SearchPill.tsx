// Looks like the search box, over a photo or the map, and opens the real one.
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space, TOUCH_SIZE } from '../../theme';
import { Glyph, Tap, Txt } from '../common';

interface SearchPillProps {
  onPress(): void;
  /** Shorter words, where the usual ones would not fit. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchPill({ onPress, hint, style }: SearchPillProps) {
  const { t } = useWords();
  const cramped = useIsCramped();
  return (
    <Tap onPress={onPress} aria-label={t('search.placeholder')} style={[styles.pill, style]}>
      <Glyph name="magnify" />
      <Txt tone="secondary" numberOfLines={1} style={styles.text}>
        {cramped ? t('common.tabs.search') : (hint ?? t('search.placeholder'))}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.card,
    borderRadius: radius.pill,
    backgroundColor: palette.floating,
  },
  text: { flex: 1 },
});
