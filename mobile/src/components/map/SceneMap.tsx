// A map: the parks' own trails and facilities, then the screen's layers, on terrain or on Google's base map.
import { TERRAIN_GROUND } from '@guide/core/terrain';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { googleMaps } from '../../device/googleMaps';
import { ItemRow, Sheet } from '../common';
import { useWords } from '../../hooks/useWords';
import { clusteredPins, openCluster } from './clusters';
import { MapCredit } from './MapCredit';
import { BaseRenderer } from './renderers/BaseRenderer';
import { TerrainRenderer } from './renderers/TerrainRenderer';
import type { SceneCamera, SceneDot, SceneEvents, SceneInsets, SceneLayer, ScenePin, SceneView } from './scene';
import { useParkLayers, useParksInView, type ParkDetail } from './useParkLayers';
import { useSceneDot } from './useSceneDot';
import { useTileSources } from './useTileSources';

const DETAILS = {
  full: { trails: true, facilities: true, campgrounds: true },
  lines: { trails: true, facilities: false, campgrounds: false },
  none: { trails: false, facilities: false, campgrounds: false },
};
const MARGIN = { top: 28, right: 28, bottom: 28, left: 28 };
const STACK_LISTED_MAX = 50;

export interface SceneMapProps extends SceneEvents {
  layers: readonly SceneLayer[];
  camera: SceneCamera;
  /** What a screen reader calls the map. */
  label: string;
  insets?: Partial<SceneInsets>;
  interactive?: boolean;
  /** True shows the visitor's position. */
  showDot?: boolean | SceneDot | null;
  parkDetail?: keyof typeof DETAILS | ParkDetail;
  /** Google's map, where the build has it. */
  base?: boolean;
  /** The screen shows the map's credit itself. */
  uncredited?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SceneMap(props: SceneMapProps) {
  const {
    layers,
    camera,
    label,
    interactive = true,
    showDot,
    parkDetail = 'full',
    base,
    uncredited,
    style,
    ...on
  } = props;
  const { t } = useWords();
  const [view, setView] = useState<SceneView>();
  const [zoomedIn, setZoomedIn] = useState<{ from: SceneCamera; to: SceneCamera }>();
  const [stack, setStack] = useState<{ layerId: string; pins: ScenePin[] }>();
  const parks = useParksInView(view);
  const tiles = useTileSources(parks);
  const parkLayers = useParkLayers(parks, typeof parkDetail === 'string' ? DETAILS[parkDetail] : parkDetail);
  const ownDot = useSceneDot(showDot === true);

  const drawn = useMemo(
    () =>
      layers.map(layer =>
        layer.clustered ? { ...layer, pins: view && clusteredPins(layer.pins ?? [], view) } : layer,
      ),
    [layers, view],
  );

  // A change of renderer carries on from the view that the other one left.
  const maps = base ? googleMaps : null;
  const [renderer, setRenderer] = useState(maps);
  if (renderer !== maps) {
    setRenderer(maps);
    if (view) setZoomedIn({ from: camera, to: { center: view.center, zoom: view.zoom } });
  }

  function pressPin(pinId: string, layerId: string) {
    const pin = drawn.find(layer => layer.id === layerId)?.pins?.find(({ id }) => id === pinId);
    const opened = pin && openCluster(layers.find(layer => layer.id === layerId)?.pins ?? [], pin);
    if (!opened) return on.onPinPress?.(pinId, layerId);
    if ('members' in opened) return setStack({ layerId, pins: opened.members });
    on.onDrag?.();
    setZoomedIn({ from: camera, to: opened.camera });
  }

  const scene = {
    ...on,
    label,
    interactive,
    layers: useMemo(() => [...parkLayers, ...drawn], [parkLayers, drawn]),
    camera: zoomedIn?.from === camera ? zoomedIn.to : camera,
    dot: typeof showDot === 'object' ? showDot : ownDot,
    insets: { ...MARGIN, ...props.insets },
    onPinPress: pressPin,
    onViewChange(next: SceneView) {
      setView(next);
      on.onViewChange?.(next);
    },
  };
  return (
    <View style={[styles.map, !interactive && styles.still, style]}>
      {maps ? <BaseRenderer maps={maps} {...scene} /> : <TerrainRenderer tiles={tiles} {...scene} />}
      {!uncredited && <MapCredit parks={parks} style={styles.credit} />}
      {stack && (
        <Sheet visible title={t('map.pins.cluster', { count: stack.pins.length })} onClose={() => setStack(undefined)}>
          {stack.pins.slice(0, STACK_LISTED_MAX).map(pin => (
            <ItemRow
              key={pin.id}
              icon={pin.icon}
              title={pin.spoken}
              onPress={() => {
                setStack(undefined);
                on.onPinPress?.(pin.id, stack.layerId);
              }}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: TERRAIN_GROUND },
  still: { pointerEvents: 'none' },
  credit: { position: 'absolute', right: 0, bottom: 0 },
});
