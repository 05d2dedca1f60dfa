// The Map tab: where the visitor is, what is around them, and the tools for finding the way.
import type { LatLng } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheet } from '../components/common';
import { FindWaySheet } from '../components/guidance/FindWaySheet';
import { TurnCard } from '../components/guidance/TurnCard';
import { WayPanel } from '../components/guidance/WayPanel';
import type { SceneView } from '../components/map/scene';
import { SceneMap } from '../components/map/SceneMap';
import { useParksInView } from '../components/map/useParkLayers';
import { dotOf, useSceneDot } from '../components/map/useSceneDot';
import { FixStatus } from '../components/mapTab/FixStatus';
import { LayersSheet } from '../components/mapTab/LayersSheet';
import { LocationBanner } from '../components/mapTab/LocationBanner';
import { MapFoot } from '../components/mapTab/MapFoot';
import { pickPin, pickTrail } from '../components/mapTab/picked';
import { PickedCard } from '../components/mapTab/PickedCard';
import { PlacesInViewSheet } from '../components/mapTab/PlacesInViewSheet';
import { SaveMapButton } from '../components/mapTab/SaveMapButton';
import { RAIL_WIDTH, ToolRail, type MapTool } from '../components/mapTab/ToolRail';
import { useGround } from '../components/mapTab/useGround';
import { useMapCamera } from '../components/mapTab/useMapCamera';
import { useMapTabLayers } from '../components/mapTab/useMapTabLayers';
import { usePicked } from '../components/mapTab/usePicked';
import { RecordButton } from '../components/recording/RecordButton';
import { MapSearchBar } from '../components/search/MapSearchBar';
import { TodayCard } from '../components/trip/TodayCard';
import { useVisitFrame, useVisitLayers } from '../components/trip/useVisitLayers';
import { useWayScene } from '../components/guidance/useWayScene';
import { useWords } from '../hooks/useWords';
import { parkNear } from '../services/parkNear';
import { attempt } from '../services/prompts';
import { sharePosition } from '../services/sharing/sharePosition';
import { captureWaypoint } from '../services/waypoints/capture';
import { needLocation } from '../services/whereabouts';
import { useAppSelector } from '../store/appStore';
import { selectMapChoices } from '../store/mapSelectors';
import { space } from '../theme';

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { top } = useSafeAreaInsets();
  const [view, setView] = useState<SceneView>();
  const [messagesHeight, setMessagesHeight] = useState(90);
  const [footHeight, setFootHeight] = useState(80);
  const [layersSheet, listSheet, waySheet] = [useSheet(), useSheet(), useSheet()];
  const choices = useAppSelector(selectMapChoices);
  const parks = useParksInView(view);
  const ground = useGround(view, parks);

  const way = useWayScene();
  const realDot = useSceneDot(true);
  const dot = useMemo(
    () => (way.simulatedFix ? dotOf(way.simulatedFix, 'simulated') : realDot),
    [way.simulatedFix, realDot],
  );
  const { camera, following, follow, letGo, show } = useMapCamera(dot, Object.values(route.params ?? {}).some(Boolean));
  const [picked, setPicked] = usePicked(route.params, show);
  useEffect(() => {
    if (!way.frame) return;
    setPicked(undefined);
    show({ bbox: way.frame });
  }, [way.frame, show, setPicked]);
  useEffect(() => {
    if (!way.following) return;
    setPicked(undefined);
    follow();
  }, [way.following, follow, setPicked]);

  const own = useMapTabLayers(picked, view, realDot);
  const visitLayers = useVisitLayers();
  const visitFrame = useVisitFrame(visitLayers);
  useEffect(() => void (visitFrame && show({ bbox: visitFrame })), [visitFrame, show]);
  const layers = useMemo(
    () => [...own.below, ...visitLayers, ...way.layers, ...own.above],
    [own, visitLayers, way.layers],
  );
  const pressLine = (id: string, place?: LatLng) => void attempt(async () => setPicked(await pickTrail(id, place)));

  function pressPin(id: string, layerId: string) {
    if (layerId === 'trails') return pressLine(id);
    const pin = layers.find(layer => layer.id === layerId)?.pins?.find(candidate => candidate.id === id);
    if (layerId !== 'picked')
      setPicked(pickPin(layerId, id) ?? (pin && { kind: 'point', place: pin, name: pin.spoken }));
  }

  const tools: MapTool[] = [
    { icon: 'layers', label: t('map.tools.layers'), active: layersSheet.props.visible, onPress: layersSheet.open },
    {
      icon: 'camera',
      label: t('map.tools.photo'),
      spoken: t('map.tools.photoSpoken'),
      onPress: () => captureWaypoint(() => navigate('NewWaypoint')),
    },
    { icon: 'sign-direction', label: t('map.tools.guide'), active: waySheet.props.visible, onPress: waySheet.open },
    { icon: 'compass', label: t('map.tools.compass'), onPress: () => navigate('Compass') },
    { icon: 'share-variant', label: t('map.tools.share'), spoken: t('map.tools.shareSpoken'), onPress: sharePosition },
  ];

  return (
    <View style={styles.screen}>
      <SceneMap
        uncredited
        label={t('map.label')}
        layers={layers}
        camera={camera}
        showDot={dot}
        base={ground.base}
        parkDetail={choices}
        insets={{
          top: top + Math.max(messagesHeight + 32, 110),
          left: 20,
          right: RAIL_WIDTH + 16,
          bottom: Math.max(footHeight + 24, picked || way.active ? 250 : 0),
        }}
        onViewChange={setView}
        onDrag={letGo}
        onPress={() => setPicked(undefined)}
        onLongPress={place => setPicked({ kind: 'point', place })}
        onLinePress={(id, _layerId, place) => pressLine(id, place)}
        onPinPress={pressPin}
      />
      <View style={[styles.overlay, { top: top + space.mapInset }]}>
        <View style={styles.upper}>
          <View style={styles.messages} onLayout={event => setMessagesHeight(event.nativeEvent.layout.height)}>
            {way.active ? <TurnCard /> : <MapSearchBar />}
            <FixStatus dot={dot} ground={ground.status} />
            {ground.status === 'unsaved' && !way.active && (
              <SaveMapButton park={parkNear(view?.center ?? parks[0]) ?? parks[0]} />
            )}
            {!picked && <LocationBanner />}
          </View>
          <ToolRail tools={tools} />
        </View>
        <View style={styles.lower} onLayout={event => setFootHeight(event.nativeEvent.layout.height)}>
          <MapFoot
            view={view}
            parks={parks}
            following={following}
            onFollow={async () => (dot || (await needLocation(t('map.location.reason')))) && follow()}
          >
            <RecordButton />
          </MapFoot>
          <ScrollView style={styles.card}>
            {picked ? (
              <PickedCard picked={picked} from={realDot} onClose={() => setPicked(undefined)} />
            ) : way.active ? (
              <WayPanel />
            ) : (
              <TodayCard />
            )}
          </ScrollView>
        </View>
      </View>
      <LayersSheet {...layersSheet.props} onList={() => [layersSheet.close(), listSheet.open()]} />
      {listSheet.props.visible && view && (
        <PlacesInViewSheet
          view={view}
          from={realDot}
          onClose={listSheet.close}
          onPick={target => [listSheet.close(), navigate('Map', target)]}
        />
      )}
      <FindWaySheet {...waySheet.props} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: space.mapInset,
    right: space.mapInset,
    bottom: 6,
    gap: space.small,
    pointerEvents: 'box-none',
  },
  upper: {
    flex: 1,
    minHeight: 110,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  messages: { flex: 1, gap: space.small, pointerEvents: 'box-none' },
  lower: { flexShrink: 1, maxHeight: '72%', gap: 6, pointerEvents: 'box-none' },
  card: { flexGrow: 0 },
});
