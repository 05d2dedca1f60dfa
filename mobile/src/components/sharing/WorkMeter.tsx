// A labelled progress bar for a long action. Nothing while there is none.
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Meter, Txt } from '../common';

export function WorkMeter({ progress, label }: { progress: number | null; label: string }) {
  if (progress === null) return null;
  return (
    <View style={styles.work}>
      <Txt variant="detail" role="status">
        {label}
      </Txt>
      <Meter share={progress} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ work: { gap: space.tight, paddingVertical: space.tight } });
