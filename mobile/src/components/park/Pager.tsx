// Pages side by side, turned by a swipe. Only the page in view and its neighbours are drawn.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius, TOUCH_SIZE } from '../../theme';
import { Tap } from '../common';

interface PagerProps<Item> {
  items: readonly Item[];
  page: number;
  onPageChange(page: number): void;
  renderPage(item: Item): ReactNode;
  /** Leaves swipes to the page, as when a picture is zoomed in. */
  locked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pager<Item extends { id: string }>({
  items,
  page,
  onPageChange,
  renderPage,
  locked,
  style,
}: PagerProps<Item>) {
  const [size, setSize] = useState({ width: useWindowDimensions().width, height: 0 });
  const scroller = useRef<ScrollView>(null);
  /** The page and width that the scroller already shows, so that a swipe is not answered with a jump. */
  const shown = useRef({ page: 0, width: 0 });
  const { width, height } = size;

  useEffect(() => {
    if (height === 0 || (shown.current.page === page && shown.current.width === width)) return;
    shown.current = { page, width };
    scroller.current?.scrollTo({ x: page * width, animated: false });
  }, [page, width, height]);

  return (
    <ScrollView
      ref={scroller}
      focusable
      horizontal
      pagingEnabled
      scrollEnabled={!locked}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent }) => {
        const nearest = Math.max(0, Math.min(items.length - 1, Math.round(nativeEvent.contentOffset.x / width)));
        if (nearest === shown.current.page) return;
        shown.current.page = nearest;
        onPageChange(nearest);
      }}
    >
      {items.map((item, at) => (
        <View key={item.id} style={{ width, height: height || undefined }}>
          {Math.abs(at - page) <= 1 && renderPage(item)}
        </View>
      ))}
    </ScrollView>
  );
}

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
