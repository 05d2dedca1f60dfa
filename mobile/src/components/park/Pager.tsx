// Pages side by side, turned by a swipe. Only the page in view and its neighbours are drawn.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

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
