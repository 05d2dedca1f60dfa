// The map's scale, as a round length in the visitor's units.
import { METRES_PER_FOOT, parallelLengthM } from '@guide/core/geo';
import { StyleSheet, Text, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { mapInk } from '../../theme';
import type { SceneView } from '../map/scene';

const WIDTH_MAX = 64;

/** The largest of 1, 2 and 5 times a power of ten that is no more than `limit`. */
function roundDown(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
}

export const metresPerPointOf = (view: SceneView) => parallelLengthM(view.center.lat) / (256 * 2 ** view.zoom);

export function ScaleBar({ view }: { view: SceneView }) {
  const { t, say } = useWords();
  const metresPerPoint = metresPerPointOf(view);
  const limitM = WIDTH_MAX * metresPerPoint;
  const long = limitM >= say.longUnitM;
  const unitM = long ? say.longUnitM : say.units === 'metric' ? 1 : METRES_PER_FOOT;
  const count = roundDown(limitM / unitM);
  const length = long ? `${count} ${say.longUnit}` : say.height(count * unitM);
  return (
    <View accessible role="img" aria-label={t('map.scale', { length })} style={styles.scale}>
      <View style={[styles.bar, { width: (count * unitM) / metresPerPoint }]} />
      <Text allowFontScaling={false} style={styles.length}>
        {length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: 'rgba(255, 255, 255, 0.72)',
  },
  bar: {
    height: 7,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: mapInk.casing,
  },
  length: { fontSize: 12, color: mapInk.casing },
});
