// A track mile by mile, or kilometre by kilometre. A longer bar is a faster split.
import type { TrackSplit } from '@guide/core/track';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space } from '../../theme';
import { scalable } from '../../theme/type';
import { Panel, Txt } from '../common';

const speedOf = ({ distanceM, movingS }: TrackSplit) => (movingS > 0 ? distanceM / movingS : 0);

export function SplitsTable({ splits, asSpeed }: { splits: readonly TrackSplit[]; asSpeed: boolean }) {
  const { say } = useWords();
  const fastest = splits.reduce((most, split) => Math.max(most, speedOf(split)), 0.1);
  return (
    <Panel>
      {splits.map((split, index) => {
        const { distanceM, movingS, riseM } = split;
        const reached = index + distanceM / say.longUnitM;
        const mark = `${Number.isInteger(reached) ? reached : reached.toFixed(1)} ${say.longUnit}`;
        const pace = asSpeed ? say.speed(speedOf(split)) : say.pace(distanceM, movingS);
        const rise = riseM === null ? '' : `${riseM < 0 ? '↓' : '↑'} ${say.height(Math.abs(riseM))}`;
        return (
          <View key={index} accessible role="group" aria-label={`${mark}, ${pace}, ${rise}`} style={styles.row}>
            <Txt variant="detail" style={styles.mark}>
              {mark}
            </Txt>
            <Txt variant="detail" tone="text" style={styles.pace}>
              {pace}
            </Txt>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * speedOf(split)) / fastest}%` }]} />
            </View>
            {rise !== '' && (
              <Txt variant="detail" style={styles.rise}>
                {rise}
              </Txt>
            )}
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  mark: { minWidth: scalable(50) },
  pace: { minWidth: scalable(72), fontVariant: ['tabular-nums'] },
  track: { flexGrow: 1, flexBasis: 40 },
  bar: { height: 10, borderRadius: radius.pill, backgroundColor: palette.primary },
  rise: { minWidth: scalable(58), textAlign: 'right' },
});
