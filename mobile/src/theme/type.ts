// Text styles, in the system font.
import { Platform, type TextStyle } from 'react-native';
import { palette } from './palette';

/** Phones scale text by themselves. A browser does so only for sizes in rem. */
export const scalable = (size: number) => (Platform.OS === 'web' ? (`${size / 16}rem` as unknown as number) : size);

const sized = (size: number, line: number) => ({ fontSize: scalable(size), lineHeight: scalable(line) });

export const TEXT_STYLES = {
  display: { ...sized(26, 32), fontWeight: '700', color: palette.onFill },
  title: { ...sized(20, 26), fontWeight: '700', color: palette.heading },
  figure: { ...sized(20, 25), fontWeight: '700', color: palette.heading, fontVariant: ['tabular-nums'] },
  strong: { ...sized(16, 21), fontWeight: '600', color: palette.text },
  body: { ...sized(15, 22), color: palette.text },
  detail: { ...sized(14, 19), color: palette.secondary },
  small: { ...sized(12, 16), color: palette.secondary },
  label: { ...sized(12, 16), fontWeight: '700', color: palette.heading, letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** What `maxFontSizeMultiplier` does on a phone, as a style for the browser. */
export function scaledAtMost(variant: keyof typeof TEXT_STYLES, limit: number): TextStyle | null {
  if (Platform.OS !== 'web') return null;
  const capped = (rem: number) => `min(${rem}, ${parseFloat(String(rem)) * 16 * limit}px)` as unknown as number;
  return { fontSize: capped(TEXT_STYLES[variant].fontSize), lineHeight: capped(TEXT_STYLES[variant].lineHeight) };
}
