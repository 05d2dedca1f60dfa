// A thin band above the tab bar, for a state that lasts across screens.
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';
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
  /** A button at the right that ends the state. */
  end?: { icon: IconName; label: string; onPress: () => unknown };
}

export function Strip({ icon, text, tone, onPress, end }: StripProps) {
  const { fill, ink } = TONES[tone];
  const content = (
    <>
      <Glyph name={icon} size={16} color={ink} />
      <Txt
        variant={onPress ? 'detail' : 'small'}
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={[styles.text, { color: ink }]}
      >
        {text}
      </Txt>
      {onPress && !end && <Glyph name="chevron-right" size={18} color={ink} />}
    </>
  );
  return (
    <View role="status" style={[styles.strip, { backgroundColor: fill }]}>
      {onPress ? (
        <Tap onPress={onPress} style={[styles.content, styles.target]}>
          {content}
        </Tap>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {end && <GlyphButton {...end} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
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
