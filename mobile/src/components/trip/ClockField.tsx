// A time of day, set in steps of an hour or a quarter.
import { MINUTE_MS } from '@guide/core/time';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius } from '../../theme';
import { GlyphButton, Txt } from '../common';

interface ClockFieldProps {
  label: string;
  /** HH:MM */
  value: string;
  onChange(value: string): unknown;
}

export function ClockField({ label, value, onChange }: ClockFieldProps) {
  const { t, say } = useWords();
  const timeMs = Date.parse(`2000-01-02T${value}Z`);
  const shift = (minutes: number) => () => onChange(new Date(timeMs + minutes * MINUTE_MS).toISOString().slice(11, 16));
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <GlyphButton icon="chevron-double-left" label={t('trips.clock.hourEarlier')} onPress={shift(-60)} />
      <GlyphButton icon="chevron-left" label={t('trips.clock.quarterEarlier')} onPress={shift(-15)} />
      <Txt variant="strong" centred role="status" style={styles.time}>
        {say.time(timeMs, 'UTC')}
      </Txt>
      <GlyphButton icon="chevron-right" label={t('trips.clock.quarterLater')} onPress={shift(15)} />
      <GlyphButton icon="chevron-double-right" label={t('trips.clock.hourLater')} onPress={shift(60)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.button,
  },
  time: { flex: 1 },
});
