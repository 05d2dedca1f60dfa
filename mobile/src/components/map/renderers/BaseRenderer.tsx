// Draws a scene on Google's map view. It is the view only: nothing is searched, routed or cached there.
import { bboxContains, padBbox } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { GoogleMaps } from '../../../device/googleMaps.types';
import type { RendererProps, ScenePin, SceneView } from '../scene';
import { DOT_INKS } from '../sceneLooks';
import { BaseLine } from './BaseLine';
import { BasePin, CENTRED, useStillDrawing } from './BasePin';

const toCoordinate = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });
const toPlace = ({ latitude, longitude }: { latitude: number; longitude: number }) => ({
  lat: latitude,
  lng: longitude,
});

function viewOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, widthPoints: number): SceneView {
  return {
    bbox: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    center: { lat: latitude, lng: longitude },
    zoom: Math.log2((360 * widthPoints) / (256 * longitudeDelta)),
  };
}

export function BaseRenderer({
  maps,
  layers,
  camera,
  dot,
  insets,
  label,
  ...on
}: RendererProps & { maps: NonNullable<GoogleMaps> }) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [view, setView] = useState<SceneView>();
  const { width } = useWindowDimensions();
  const drawingDot = useStillDrawing(dot?.look);
  const handlers = useRef(on);
  useEffect(() => void (handlers.current = on));
  const pressPin = useCallback((id: string, layerId: string) => handlers.current.onPinPress?.(id, layerId), []);
  const pressLine = useCallback((id: string, layerId: string, place: LatLng) => {
    const { onLinePress, onPress } = handlers.current;
    return onLinePress ? onLinePress(id, layerId, place) : onPress?.(place);
  }, []);

  useEffect(() => {
    if (!ready) return;
    if ('center' in camera) {
      map.current?.animateCamera(
        { center: toCoordinate(camera.center), ...(camera.zoom && { zoom: camera.zoom }) },
        { duration: 250 },
      );
      return;
    }
    const [west, south, east, north] = padBbox(camera.bbox, 100);
    map.current?.fitToCoordinates(
      [
        { latitude: south, longitude: west },
        { latitude: north, longitude: east },
      ],
      { animated: false },
    );
  }, [ready, camera]);

  const shows = (pin: ScenePin) =>
    pin.selected || (view && (pin.minZoom ?? 0) <= view.zoom && bboxContains(padBbox(view.bbox, 500), pin));
  return (
    <maps.MapView
      ref={map}
      provider={maps.PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      // Also keeps Google's logo clear of the cards, as its terms ask.
      mapPadding={ready ? insets : undefined}
      mapType="terrain"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && on.onPress?.(toPlace(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => on.onLongPress?.(toPlace(nativeEvent.coordinate))}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!ready) return;
        const next = viewOf(region, width);
        setView(next);
        if (isGesture) on.onDrag?.();
        on.onViewChange?.(next);
      }}
    >
      {layers.flatMap(({ id: layerId, lines = [], pins = [] }, depth) => [
        ...lines.map(line => (
          <BaseLine
            key={`${layerId} line ${line.id}`}
            {...{ maps, line, layerId }}
            zIndex={depth * 2}
            onPress={pressLine}
          />
        )),
        ...pins
          .filter(shows)
          .map(pin => (
            <BasePin key={`${layerId} pin ${pin.id}`} {...{ maps, pin, layerId }} zIndex={depth} onPress={pressPin} />
          )),
      ])}
      {dot && (
        <maps.Circle
          center={toCoordinate(dot)}
          radius={dot.acc}
          strokeColor={`${DOT_INKS[dot.look]}80`}
          fillColor={`${DOT_INKS[dot.look]}2E`}
        />
      )}
      {dot && (
        <maps.Marker
          key={dot.look}
          coordinate={toCoordinate(dot)}
          anchor={CENTRED}
          zIndex={layers.length}
          tappable={false}
          tracksViewChanges={drawingDot}
        >
          <View style={[styles.dot, { backgroundColor: DOT_INKS[dot.look] }]} />
        </maps.Marker>
      )}
    </maps.MapView>
  );
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 3, borderColor: '#FFFFFF' },
});
