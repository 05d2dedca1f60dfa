// An elevation profile.
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { palette } from '../../theme';
import { Txt } from './Txt';

/** The least range of height that fills the chart, so that a level walk looks level. */
const RANGE_AT_LEAST_M = 40;
const BOX = 100;

interface HeightChartProps {
  /** Draws nothing with fewer than two. */
  samples: readonly { atM: number; heightM: number }[];
  height?: number;
  /** Leaves out the highest and lowest figures. */
  bare?: boolean;
}

export function HeightChart({ samples, height = 72, bare }: HeightChartProps) {
  const { t, say } = useWords();
  const lengthM = samples[samples.length - 1]?.atM;
  if (samples.length < 2 || !lengthM) return null;
  const lowM = samples.reduce((low, { heightM }) => Math.min(low, heightM), Infinity);
  const highM = samples.reduce((high, { heightM }) => Math.max(high, heightM), -Infinity);
  const rangeM = Math.max(highM - lowM, RANGE_AT_LEAST_M);
  const corners = samples.map(
    ({ atM, heightM }) => `${((atM / lengthM) * BOX).toFixed(2)} ${(78 - ((heightM - lowM) / rangeM) * 74).toFixed(2)}`,
  );
  const ridge = `M${corners.join('L')}`;
  const [low, high] = [say.height(lowM), say.height(highM)];
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.profile', { low, high, length: say.distance(lengthM) })}
      style={styles.chart}
    >
      <View style={[styles.plot, { height }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${BOX} ${BOX}`} preserveAspectRatio="none">
          <Path d={`${ridge}V${BOX}H0Z`} fill={palette.primary} />
          <Path
            d={ridge}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      {!bare && (
        <View style={styles.scale}>
          <Txt variant="small">{high}</Txt>
          <Txt variant="small">{low}</Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  plot: { flex: 1, alignSelf: 'flex-end' },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
});
