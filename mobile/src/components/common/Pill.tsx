// Chips. One that can be tapped fills green when on.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  /** Give it only for a chip that switches on and off. */
  on?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  spoken?: string;
  onPress?: () => unknown;
}

export function Pill({ label, on, icon, trailingIcon, spoken, onPress }: PillProps) {
  const ink = on ? palette.onFill : palette.text;
  const face = (
    <View style={[styles.pill, onPress ? styles.control : styles.tag, on && styles.on]}>
      {icon && <Glyph name={icon} size={17} color={onPress ? ink : palette.accent} />}
      <Txt variant="detail" style={[styles.label, { color: ink }]}>
        {label}
      </Txt>
      {trailingIcon && <Glyph name={trailingIcon} size={17} color={ink} />}
    </View>
  );
  if (!onPress) return face;
  return (
    <Tap
      onPress={onPress}
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      aria-label={spoken ?? label}
      style={styles.target}
    >
      {face}
    </Tap>
  );
}

/** Chips that wrap, or with `scrolls` run off the edge in one line. */
export function PillRow({ scrolls, children }: { scrolls?: boolean; children: ReactNode }) {
  if (!scrolls) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  control: { minHeight: 38, borderWidth: 1, borderColor: palette.outline },
  tag: { backgroundColor: palette.raised, marginVertical: space.tight },
  on: { backgroundColor: palette.primary, borderColor: palette.accent },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { gap: space.small, paddingHorizontal: space.gutter, alignItems: 'center' },
});
