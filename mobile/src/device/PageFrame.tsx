// The box that an embedded page fills.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface PageFrameProps {
  hidden?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PageFrame({ hidden, style, children }: PageFrameProps) {
  return (
    <View style={hidden ? styles.hidden : [styles.shown, style]} aria-hidden={hidden} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1, overflow: 'hidden' },
  // iOS suspends a web view that has no size or is off screen.
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
