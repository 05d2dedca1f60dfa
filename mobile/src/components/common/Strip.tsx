// A thin band above the tab bar, for a state that lasts across screens.
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const TONES = {
  warning: { fill: palette.warning, ink: palette.page },
  active: { fill: palette.primary, ink: palette.onFill },
  critical: { fill: palette.critical, ink: palette.onFill },
};

interface StripProps {
  icon: IconName;
  text: string;
  tone: keyof typeof TONES;
  onPress?: () => unknown;
}

export function Strip({ icon, text, tone, onPress }: StripProps) {
  const { fill, ink } = TONES[tone];
  const content = (
    <>
      <Glyph name={icon} size={16} color={ink} />
      <Txt variant={onPress ? 'detail' : 'small'} style={[styles.text, { color: ink }]}>
        {text}
      </Txt>
      {onPress && <Glyph name="chevron-right" size={18} color={ink} />}
    </>
  );
  if (!onPress)
    return (
      <View role="status" style={[styles.strip, { backgroundColor: fill }]}>
        {content}
      </View>
    );
  return (
    <Tap onPress={onPress} style={[styles.strip, styles.target, { backgroundColor: fill }]}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
  },
  target: { minHeight: TOUCH_SIZE },
  text: { flexShrink: 1, fontWeight: '600' },
});
