// A labelled button. While its action is under way it shows a spinner and ignores taps.
import { createContext, useContext, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { palette, radius, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  primary: { fill: palette.primary, edge: palette.primary, ink: palette.onFill },
  outline: { fill: 'transparent', edge: palette.outline, ink: palette.text },
  quiet: { fill: 'transparent', edge: 'transparent', ink: palette.accent },
  destructive: { fill: palette.destructive, edge: palette.destructive, ink: palette.onFill },
  quietDestructive: { fill: 'transparent', edge: 'transparent', ink: palette.destructiveText },
  critical: { fill: palette.critical, edge: palette.critical, ink: palette.onFill },
};
const DISABLED = { fill: palette.raised, edge: palette.raised, ink: palette.secondary };

export interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  /** For screen readers, where the label alone would be ambiguous. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

const InButtonRow = createContext(false);

export function ActionButton({ label, onPress, kind = 'primary', icon, disabled, spoken, style }: ActionButtonProps) {
  const [busy, setBusy] = useState(false);
  const inRow = useContext(InButtonRow);
  const { fill, edge, ink } = disabled ? DISABLED : LOOKS[kind];
  const press = () => {
    const result = onPress();
    if (!(result instanceof Promise)) return undefined;
    setBusy(true);
    return result.finally(() => setBusy(false));
  };
  return (
    <Tap
      onPress={press}
      disabled={disabled || busy}
      aria-label={spoken ?? label}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, inRow && styles.inRow, style]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={ink} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={20} color={ink} />
      )}
      <Txt variant="strong" centred style={[styles.label, { color: ink }]}>
        {label}
      </Txt>
    </Tap>
  );
}

/** Buttons side by side, which stack when they do not fit. */
export const ButtonRow = ({ style, ...rest }: ViewProps) => (
  <InButtonRow value>
    <View {...rest} style={[styles.row, style]} />
  </InButtonRow>
);

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  inRow: { flexGrow: 1, minWidth: '40%' },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
