// All text. `title`, `display` and `label` are headings to a screen reader.
import { memo, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FULL_TEXT_SCALE, TextScaleLimit } from '../../hooks/useTextRoom';
import { palette, scaledAtMost, TEXT_STYLES } from '../../theme';

interface TxtProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: keyof typeof palette;
  centred?: boolean;
}

const HEADINGS = ['display', 'title', 'label'];

/** Text that starts large grows less, as the systems' own titles do, and stays larger than the rest. */
const DISPLAY_SCALE = 1.5;

export const Txt = memo(function Txt({
  variant = 'body',
  tone,
  centred,
  style,
  maxFontSizeMultiplier,
  ...rest
}: TxtProps) {
  const inherited = useContext(TextScaleLimit);
  const limit = maxFontSizeMultiplier ?? (variant === 'display' ? Math.min(inherited, DISPLAY_SCALE) : inherited);
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[
        styles[variant],
        limit < FULL_TEXT_SCALE && scaledAtMost(variant, limit),
        tone && { color: palette[tone] },
        centred && styles.centred,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({ ...TEXT_STYLES, centred: { textAlign: 'center' } });
