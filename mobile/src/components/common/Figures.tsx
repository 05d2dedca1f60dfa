// Big numbers over small labels, in a row that wraps.
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { space } from '../../theme';
import { Txt } from './Txt';

/** More than this go in three columns. */
const IN_ONE_ROW = 4;

export function Figures({ items }: { items: { value: string; label: string }[] }) {
  const cramped = useIsCramped();
  return (
    <View style={[styles.row, items.length > IN_ONE_ROW && styles.gathered]}>
      {items.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, items.length > IN_ONE_ROW && styles.third, cramped && styles.half]}
        >
          <Txt variant="figure">{value}</Txt>
          <Txt variant="small" style={styles.label}>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gap,
    rowGap: space.small,
  },
  third: { minWidth: '29%' },
  half: { minWidth: '47%' },
  gathered: { justifyContent: 'flex-start' },
  figure: { maxWidth: '100%' },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
