// A line or two that needs attention, with an optional way to act on it.
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { palette, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Tap } from './Tap';
import { Txt } from './Txt';

const TONES = {
  info: { ink: palette.link, icon: 'information-outline' },
  good: { ink: palette.accent, icon: 'check-circle' },
  warning: { ink: palette.warning, icon: 'alert-circle' },
  error: { ink: palette.destructiveText, icon: 'alert' },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  floating?: boolean;
}

export function Notice({ text, tone = 'info', icon, action, floating }: NoticeProps) {
  const look = TONES[tone];
  const cramped = useIsCramped();
  return (
    <Panel edge={look.ink} floating={floating} style={styles.panel}>
      {!cramped && <Glyph name={icon ?? look.icon} size={20} color={look.ink} />}
      <View style={styles.content}>
        <Txt
          variant="detail"
          tone="text"
          role={tone === 'error' ? 'alert' : undefined}
          style={[styles.text, cramped && styles.wholeLine]}
        >
          {text}
        </Txt>
        {action && (
          <Tap onPress={action.onPress} style={styles.action}>
            <Txt variant="detail" tone="accent" style={styles.actionLabel}>
              {action.label}
            </Txt>
          </Tap>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 0, paddingHorizontal: space.gap },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap },
  text: { flexGrow: 1, flexBasis: 150, paddingVertical: 10 },
  wholeLine: { flexBasis: '100%' },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { fontWeight: '700' },
});
