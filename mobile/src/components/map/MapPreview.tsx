// A small still map for a detail page.
import type { Bbox } from '@guide/core/model';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSteady } from '../../hooks/useSteady';
import { radius } from '../../theme';
import { Tap } from '../common';
import { SceneMap, type SceneMapProps } from './SceneMap';

interface MapPreviewProps extends Pick<SceneMapProps, 'layers' | 'label' | 'parkDetail'> {
  bbox: Bbox;
  height?: number;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function MapPreview({ bbox, height = 200, onPress, style, parkDetail = 'lines', ...map }: MapPreviewProps) {
  const camera = useSteady({ bbox });
  return (
    <View style={[styles.frame, { height }, style]}>
      <SceneMap {...map} camera={camera} parkDetail={parkDetail} interactive={false} />
      {onPress && <Tap aria-label={map.label} onPress={onPress} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
