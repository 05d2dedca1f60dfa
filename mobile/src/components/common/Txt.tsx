// All text. `title`, `display` and `label` are headings to a screen reader.
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, TEXT_STYLES } from '../../theme';

interface TxtProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: keyof typeof palette;
  centred?: boolean;
}

const HEADINGS = ['display', 'title', 'label'];

export function Txt({ variant = 'body', tone, centred, style, ...rest }: TxtProps) {
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles[variant], tone && { color: palette[tone] }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centred: { textAlign: 'center' } });
