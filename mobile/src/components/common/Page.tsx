// The frame of a screen: safe area, title with Back, scrolling content and room for the keyboard.
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/useWords';
import { palette, space, TOUCH_SIZE } from '../../theme';
import { ClearOfToasts } from './ClearOfToasts';
import { GlyphButton } from './GlyphButton';
import { NothingHere } from './States';
import { Txt } from './Txt';

interface PageProps {
  title?: string;
  /** GlyphButtons at the right of the title. */
  actions?: ReactNode;
  /** A picture that runs under the status bar, in place of the title row. Back and the actions float over it. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a list or map that scrolls itself: the children fill the screen, with no padding. */
  fixed?: boolean;
  refresh?: { refreshing: boolean; onRefresh(): void };
  children?: ReactNode;
}

function useIsFirstScreen() {
  const { key } = useRoute();
  return useNavigationState(state => state?.routes[0].key === key);
}

/** Nothing on a tab's first screen. */
export function BackButton({ floating }: { floating?: boolean }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const isFirst = useIsFirstScreen();
  return isFirst ? null : (
    <GlyphButton icon="arrow-left" label={t('common.back')} floating={floating} onPress={() => navigation.goBack()} />
  );
}

export function Page({ title, actions, hero, footer, fixed, refresh, children }: PageProps) {
  const { top } = useSafeAreaInsets();
  const isFirst = useIsFirstScreen();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [pastHero, setPastHero] = useState(false);
  const barHeight = top + (isFirst && !actions ? 0 : TOUCH_SIZE + 2 * space.small);
  return (
    <View style={[styles.page, !hero && { paddingTop: top }]}>
      {!hero && title !== undefined && (
        <View style={[styles.header, isFirst && styles.headerAlone]}>
          <BackButton />
          <Txt variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5} style={styles.grow}>
            {title}
          </Txt>
          {actions}
        </View>
      )}
      {fixed ? (
        <View style={styles.grow}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          focusable
          scrollEventThrottle={50}
          onScroll={
            hero ? event => setPastHero(event.nativeEvent.contentOffset.y > heroHeight / 2 - barHeight / 2) : undefined
          }
          refreshControl={
            refresh && <RefreshControl {...refresh} tintColor={palette.accent} progressViewOffset={top} />
          }
        >
          {hero && <View onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}>{hero}</View>}
          <View style={[styles.content, !!hero && styles.underHero]}>{children}</View>
        </ScrollView>
      )}
      {pastHero && <View style={[styles.bar, { height: barHeight }]} />}
      {hero && (
        <View style={[styles.overHero, { top: top + space.small }]}>
          <BackButton floating />
          {pastHero && !isFirst && (
            <Txt variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.grow}>
              {title}
            </Txt>
          )}
          <View style={styles.heroActions}>{actions}</View>
        </View>
      )}
      {footer && <ClearOfToasts style={styles.footer}>{footer}</ClearOfToasts>}
    </View>
  );
}

/** For a screen whose record has been deleted, or a link to one that the phone lacks. */
export function MissingPage() {
  const { t } = useWords();
  return (
    <Page title="">
      <NothingHere icon="map-marker-question-outline" title={t('common.gone.title')} body={t('common.gone.body')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  grow: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE + space.small,
    paddingHorizontal: space.tight,
  },
  headerAlone: { paddingLeft: space.gutter },
  content: { paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom: 24, gap: space.gap },
  underHero: { paddingTop: space.card },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.page },
  overHero: {
    alignItems: 'center',
    gap: space.small,
    position: 'absolute',
    left: space.small,
    right: space.small,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  heroActions: { flexDirection: 'row', gap: space.small, marginLeft: 'auto' },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    gap: space.small,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
