// The square labelled tools down the right of the map. Those that do not fit open from the last one.
import { StyleSheet, Text, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius, type IconName } from '../../theme';
import { Glyph, ItemRow, Sheet, Tap, useSheet } from '../common';

export const RAIL_WIDTH = 60;
const TOOL_HEIGHT = 52;
const GAP = 6;

export interface MapTool {
  icon: IconName;
  label: string;
  spoken?: string;
  active?: boolean;
  /** Keeps its place on a short rail, ahead of the others. */
  vital?: boolean;
  onPress: () => unknown;
}

export function ToolRail({ tools, height }: { tools: MapTool[]; height: number }) {
  const { t } = useWords();
  const sheet = useSheet();
  const room = Math.max(1, Math.floor((height + GAP) / (TOOL_HEIGHT + GAP)));
  const more: MapTool = {
    icon: 'dots-horizontal',
    label: t('map.tools.more'),
    spoken: t('map.tools.moreSpoken'),
    onPress: sheet.open,
  };
  const kept = [...tools.filter(tool => tool.vital), ...tools.filter(tool => !tool.vital)].slice(0, room - 1);
  const shown = tools.length <= room ? tools : [...tools.filter(tool => kept.includes(tool)), more];
  const choose = (tool: MapTool) => {
    sheet.close();
    return tool.onPress();
  };
  return (
    <View style={styles.rail}>
      {shown.map(({ icon, label, spoken, active, onPress }) => (
        <Tap key={icon} aria-label={spoken ?? label} onPress={onPress} style={[styles.tool, active && styles.active]}>
          <Glyph name={icon} color={active ? palette.onFill : palette.text} />
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </Tap>
      ))}
      <Sheet {...sheet.props} title={t('map.tools.moreSpoken')}>
        {tools
          .filter(tool => !shown.includes(tool))
          .map(tool => (
            <ItemRow key={tool.icon} icon={tool.icon} title={tool.spoken ?? tool.label} onPress={() => choose(tool)} />
          ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, gap: GAP },
  tool: {
    height: TOOL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.card,
    backgroundColor: palette.floating,
  },
  active: { backgroundColor: palette.primary },
  label: { fontSize: 12, color: palette.onFill },
});
