// A line on Google's map, with its outline.
import { toLatLng } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { GoogleMaps } from '../../../device/googleMaps.types';
import type { SceneLine } from '../scene';
import { CASING_WIDTH, dashPattern } from '../sceneLooks';

interface BaseLineProps {
  maps: NonNullable<GoogleMaps>;
  line: SceneLine;
  layerId: string;
  zIndex: number;
  onPress(lineId: string, layerId: string, place: LatLng): void;
}

/** Android measures a dash in pixels. Google's iOS view measures it in metres, of which a point is about 3 on a park's map. */
const dashScale = () => (Platform.OS === 'android' ? PixelRatio.get() : 3);

export const BaseLine = memo(function BaseLine({ maps: { Polyline }, line, layerId, zIndex, onPress }: BaseLineProps) {
  const coordinates = useMemo(() => line.path.map(([longitude, latitude]) => ({ latitude, longitude })), [line.path]);
  const middle = line.path[line.path.length >> 1];
  return (
    <>
      {line.casing && (
        <Polyline
          coordinates={coordinates}
          strokeColor={line.casing}
          strokeWidth={line.width + CASING_WIDTH}
          zIndex={zIndex}
        />
      )}
      <Polyline
        coordinates={coordinates}
        strokeColor={line.color}
        strokeWidth={line.width}
        lineDashPattern={dashPattern(line)?.map(length => Math.max(length, line.width) * dashScale())}
        lineCap={line.dash === 'dashed' ? 'butt' : 'round'}
        zIndex={zIndex + 1}
        tappable={line.tappable}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress(
            line.id,
            layerId,
            coordinate ? { lat: coordinate.latitude, lng: coordinate.longitude } : toLatLng(middle),
          )
        }
      />
    </>
  );
});
