// A labelled checkbox or switch that fills its row.
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH_SIZE } from '../../theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface CheckRowProps {
  label: string;
  details?: string;
  checked: boolean;
  onChange(checked: boolean): unknown;
  /** A switch, for something that takes effect at once. */
  asSwitch?: boolean;
  disabled?: boolean;
}

export function CheckRow({ label, details, checked, onChange, asSwitch, disabled }: CheckRowProps) {
  const ink = checked ? palette.accent : palette.outline;
  return (
    <Tap
      role={asSwitch ? 'switch' : 'checkbox'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {!asSwitch && <Glyph name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} color={ink} />}
      <View style={styles.text}>
        <Txt tone={disabled ? 'secondary' : 'text'}>{label}</Txt>
        {details ? <Txt variant="detail">{details}</Txt> : null}
      </View>
      {asSwitch && <Glyph name={checked ? 'toggle-switch' : 'toggle-switch-off-outline'} size={44} color={ink} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: TOUCH_SIZE, flexShrink: 1 },
  text: { flex: 1, paddingVertical: space.tight },
});
