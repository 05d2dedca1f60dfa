// A flat card with a hairline, and a coloured left edge if it has one.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, space } from '../../theme';
import { Tap } from './Tap';

export interface PanelProps {
  children: ReactNode;
  edge?: string;
  onPress?: () => unknown;
  spoken?: string;
  /** Over the map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ children, edge, onPress, spoken, floating, style }: PanelProps) {
  const look = [
    styles.panel,
    floating && styles.floating,
    edge ? { borderLeftWidth: 3, borderLeftColor: edge } : null,
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tap onPress={onPress} aria-label={spoken} style={look}>
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.card,
    gap: space.small,
  },
  floating: {
    backgroundColor: palette.floating,
    borderRadius: radius.panel,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
