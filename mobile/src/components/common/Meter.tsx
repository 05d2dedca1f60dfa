// A progress bar.
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../theme';

export function Meter({ share, label, color = palette.accent }: { share: number; label: string; color?: string }) {
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.page, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radius.pill },
});
