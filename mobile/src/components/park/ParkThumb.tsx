// A park's cover at the head of a row.
import { StyleSheet } from 'react-native';
import { radius } from '../../theme';
import { ParkCover } from '../common';

export function ParkThumb({ parkId }: { parkId: string }) {
  return <ParkCover parkId={parkId} width={320} style={styles.thumb} />;
}

const styles = StyleSheet.create({ thumb: { width: 56, height: 56, borderRadius: radius.button } });
