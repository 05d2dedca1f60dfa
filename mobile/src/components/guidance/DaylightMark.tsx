// How long until sunset.
import { HOUR_MS } from '@guide/core/time';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, space } from '../../theme';
import { Glyph, Txt } from '../common';
import { useLightLeft } from './useLightLeft';

export function DaylightMark() {
  const { t, say } = useWords();
  const light = useLightLeft();
  if (!light || light.leftMs === Infinity) return null;
  return (
    <View style={styles.mark}>
      <Glyph name={light.dark ? 'weather-night' : 'weather-sunset'} size={17} color={palette.warning} />
      <Txt variant="detail" tone={light.leftMs < HOUR_MS ? 'warning' : 'secondary'} style={styles.text}>
        {light.dark ? t('guidance.light.dark') : t('guidance.light.left', { time: say.duration(light.leftMs / 1000) })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.tight, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
