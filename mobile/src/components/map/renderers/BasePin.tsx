// A pin on Google's map, drawn like the terrain page's.
import { memo, useEffect, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { files } from '../../../device/files';
import type { GoogleMaps } from '../../../device/googleMaps.types';
import { mapInk } from '../../../theme';
import { Glyph } from '../../common';
import type { ScenePin } from '../scene';
import { pinSize } from '../sceneLooks';

/** Google copies a marker's view on every frame while it is tracked, so it is tracked only until it has been drawn. */
const DRAWING_MS = 600;

/** True for a moment after `look` changes. */
export function useStillDrawing(look: unknown): boolean {
  const [drawn, setDrawn] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return drawn !== look;
}

export const CENTRED = { x: 0.5, y: 0.5 };

interface BasePinProps {
  maps: NonNullable<GoogleMaps>;
  pin: ScenePin;
  layerId: string;
  zIndex: number;
  onPress(pinId: string, layerId: string): void;
}

export const BasePin = memo(function BasePin({ maps: { Marker }, pin, layerId, zIndex, onPress }: BasePinProps) {
  const drawing = useStillDrawing(pin);
  const size = pinSize(pin);
  const text = pin.count ?? pin.text;
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={CENTRED}
      zIndex={zIndex}
      tracksViewChanges={drawing}
      accessibilityLabel={pin.spoken}
      stopPropagation
      onPress={() => onPress(pin.id, layerId)}
    >
      <View style={[styles.disc, { width: size, height: size, borderColor: pin.selected ? mapInk.route : pin.color }]}>
        {pin.image && <Image source={{ uri: files.uri(pin.image) }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
        {text !== undefined && (
          <Text allowFontScaling={false} style={[styles.text, { color: pin.color }]}>
            {text}
          </Text>
        )}
        {text === undefined && !pin.image && pin.icon && <Glyph name={pin.icon} size={size * 0.55} color={pin.color} />}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 99,
    borderWidth: 2.5,
    backgroundColor: '#FFFFFF',
  },
  text: { fontSize: 12, fontWeight: '700', backgroundColor: '#FFFFFF', borderRadius: 6, paddingHorizontal: 2 },
});
