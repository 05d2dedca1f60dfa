// The square labelled tools down the right of the map.
import { ScrollView, StyleSheet, Text } from 'react-native';
import { palette, radius, type IconName } from '../../theme';
import { Glyph, Tap } from '../common';

export const RAIL_WIDTH = 60;

export interface MapTool {
  icon: IconName;
  label: string;
  spoken?: string;
  active?: boolean;
  onPress: () => unknown;
}

export function ToolRail({ tools }: { tools: MapTool[] }) {
  return (
    <ScrollView style={styles.rail} contentContainerStyle={styles.tools} showsVerticalScrollIndicator={false}>
      {tools.map(({ icon, label, spoken, active, onPress }) => (
        <Tap key={icon} aria-label={spoken ?? label} onPress={onPress} style={[styles.tool, active && styles.active]}>
          <Glyph name={icon} color={active ? palette.onFill : palette.text} />
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, maxHeight: '100%', flexGrow: 0 },
  tools: { gap: 6 },
  tool: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.card,
    backgroundColor: palette.floating,
  },
  active: { backgroundColor: palette.primary },
  label: { fontSize: 12, color: palette.onFill },
});
