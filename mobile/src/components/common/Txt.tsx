// All text. `title`, `display` and `label` are headings to a screen reader.
import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, scaledAtMost, TEXT_STYLES } from '../../theme';

interface TxtProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: keyof typeof palette;
  centred?: boolean;
}

const HEADINGS = ['display', 'title', 'label'];

const FULL_SCALE = 2;

/** How far the text inside may grow with the phone's text size. Sheets are drawn outside it, and grow in full. */
export const TextScaleLimit = createContext(FULL_SCALE);

export function Txt({ variant = 'body', tone, centred, style, maxFontSizeMultiplier, ...rest }: TxtProps) {
  const inherited = useContext(TextScaleLimit);
  const limit = maxFontSizeMultiplier ?? inherited;
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[
        styles[variant],
        limit < FULL_SCALE && scaledAtMost(variant, limit),
        tone && { color: palette[tone] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centred: { textAlign: 'center' } });
