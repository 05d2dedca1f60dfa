// A round button with an icon alone.
import { StyleSheet } from 'react-native';
import { palette, radius, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';

interface GlyphButtonProps extends TapProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: string;
  /** On a dark disc, for use over a photo or the map. */
  floating?: boolean;
}

export function GlyphButton({ icon, label, color, floating, style, ...rest }: GlyphButtonProps) {
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.button, floating && styles.floating, rest.disabled && styles.disabled, style]}
    >
      <Glyph name={icon} size={24} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: palette.floating },
  disabled: { opacity: 0.4 },
});
