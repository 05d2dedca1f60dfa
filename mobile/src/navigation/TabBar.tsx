// The tab bar, under the strips that last across screens.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { AfterFirstFrame } from '../components/common/AfterFirstFrame';
import { Glyph } from '../components/common/Glyph';
import { Strip } from '../components/common/Strip';
import { Tap } from '../components/common/Tap';
import { useOnline } from '../hooks/useOnline';
import { useWords } from '../hooks/useWords';
import { toastClearance } from '../services/prompts';
import { palette } from '../theme';
import { FEATURES } from './features';
import { TABS } from './tabs';

/** Pictures take the tabs' room too. */
const FULL_SCREEN = ['Gallery', 'WaypointPhotos'];

function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return open;
}

// The bar is drawn again on every move between screens, and these parts need not be.
const Banners = memo(() => FEATURES.map(({ Banner }, key) => Banner && <Banner key={key} />));

type TabProps = Pick<BottomTabBarProps, 'navigation'> & { index: number; selected: boolean };

const Tab = memo(function Tab({ index, selected, navigation }: TabProps) {
  const { t } = useWords();
  const { label, icon } = TABS[index];
  const [opening, setOpening] = useState(false);
  const lit = selected || opening;
  const color = lit ? palette.warning : palette.secondary;
  function open() {
    const { routes, index: current } = navigation.getState();
    const route = routes[index];
    // A stack answers this event by returning to its first screen, if its tab was already open.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === current) return;
    // The tab lights up in the tap's own frame, and its screen is drawn in the next.
    setOpening(true);
    setTimeout(() => {
      navigation.navigate(route.name, route.params);
      setOpening(false);
    });
  }
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={t(label)}
      // Five labels in a row cannot grow, so with large text iOS enlarges the one that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(label)}
      onPress={open}
      style={styles.tab}
    >
      <Glyph name={icon} size={24} color={color} />
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color }, lit && styles.selected]}>
        {t(label)}
      </Text>
    </Tap>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const online = useOnline();
  const typing = useKeyboardOpen();
  const fullScreen = FULL_SCREEN.includes(findFocusedRoute(state)?.name ?? '');
  return (
    <View style={typing && styles.hidden} onLayout={event => toastClearance.set(event.nativeEvent.layout.height)}>
      <AfterFirstFrame>
        <Banners />
      </AfterFirstFrame>
      {!online && <Strip tone="warning" icon="cloud-off-outline" text={t('common.offline')} />}
      {fullScreen && <View style={{ height: insets.bottom }} />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }, fullScreen && styles.hidden]}>
        {TABS.map(({ first }, index) => (
          <Tab key={first} index={index} selected={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  bar: { flexDirection: 'row', backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.hairline },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12 },
  selected: { fontWeight: '700' },
});
