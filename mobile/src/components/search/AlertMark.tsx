// The line that marks a closure or warning on a card.
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import { Glyph, Txt } from '../common';

export function AlertMark({ text }: { text: string }) {
  return (
    <View style={styles.mark}>
      <Glyph name="alert" size={16} color={palette.warning} />
      <Txt variant="detail" tone="warning" style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  text: { flex: 1 },
});
