// The dots under a pager.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius, TOUCH_SIZE } from '../../theme';
import { Tap } from '../common';

const DOTS_MAX = 12;

/** Shows the page in view. A tap turns to the next, for those who cannot swipe. */
export function PageDots({
  count,
  page,
  onPageChange,
}: {
  count: number;
  page: number;
  onPageChange(page: number): void;
}) {
  const { t } = useWords();
  if (count < 2) return null;
  const label = `${t('common.next')} (${t('parks.pageOf', { number: page + 1, total: count })})`;
  const dots = Math.min(count, DOTS_MAX);
  return (
    <Tap aria-label={label} onPress={() => onPageChange((page + 1) % count)} style={styles.dots}>
      {Array.from({ length: dots }, (_, at) => (
        <View key={at} style={[styles.dot, at === Math.floor((page * dots) / count) && styles.current]} />
      ))}
    </Tap>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: palette.outline },
  current: { width: 16, backgroundColor: palette.onFill },
});
