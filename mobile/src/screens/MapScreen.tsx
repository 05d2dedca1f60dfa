// The Map tab: where the visitor is, what is around them, and the tools for finding the way.
import type { LatLng } from '@guide/core/model';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TurnCard } from '../components/guidance/TurnCard';
import { WayPanel } from '../components/guidance/WayPanel';
import type { SceneView } from '../components/map/scene';
import { SceneMap } from '../components/map/SceneMap';
import { useParksInView } from '../components/map/useParkLayers';
import { dotOf, useSceneDot } from '../components/map/useSceneDot';
import { FixStatus } from '../components/mapTab/FixStatus';
import { LocationBanner } from '../components/mapTab/LocationBanner';
import { MapFoot } from '../components/mapTab/MapFoot';
import { FIRST_INSETS, MapOverlay } from '../components/mapTab/MapOverlay';
import { MapTools } from '../components/mapTab/MapTools';
import { pickPin, pickTrail, type Picked } from '../components/mapTab/picked';
import { PickedCard } from '../components/mapTab/PickedCard';
import { SaveMapButton } from '../components/mapTab/SaveMapButton';
import { useGround } from '../components/mapTab/useGround';
import { useMapCamera } from '../components/mapTab/useMapCamera';
import { useMapTabLayers } from '../components/mapTab/useMapTabLayers';
import { usePicked } from '../components/mapTab/usePicked';
import { useTappedInView } from '../components/mapTab/useTappedInView';
import { RecordButton } from '../components/recording/RecordButton';
import { MapSearchBar } from '../components/search/MapSearchBar';
import { TodayCard } from '../components/trip/TodayCard';
import { useVisitLayers } from '../components/trip/useVisitLayers';
import { useWayScene } from '../components/guidance/useWayScene';
import { useWords } from '../hooks/useWords';
import { parkNear } from '../services/parkNear';
import { attempt } from '../services/prompts';
import { needLocation } from '../services/whereabouts';
import { useAppSelector } from '../store/appStore';
import { selectMapChoices } from '../store/mapSelectors';

/** A place that a link leads to is shown before its card has been measured. */
const FIRST_CARD_INSETS = { ...FIRST_INSETS, bottom: 200 };

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const { t } = useWords();
  const [view, setView] = useState<SceneView>();
  const [covered, setCovered] = useState(FIRST_INSETS);
  // Kept apart from the above, since a card that opens must not move the map without need.
  const [coveredByCard, setCoveredByCard] = useState(FIRST_CARD_INSETS);
  const [tapped, setTapped] = useState<{ place?: LatLng; params: typeof route.params }>();
  const choices = useAppSelector(selectMapChoices);
  const parks = useParksInView(view);
  const ground = useGround(view, parks);

  const way = useWayScene();
  const realDot = useSceneDot(true);
  const dot = useMemo(
    () => (way.simulatedFix ? dotOf(way.simulatedFix, 'simulated') : realDot),
    [way.simulatedFix, realDot],
  );
  const sentSomewhere = Object.values(route.params ?? {}).some(Boolean);
  const { camera, following, follow, letGo, show, frame } = useMapCamera({ dot, view, covered, sentSomewhere });
  const [picked, setPicked] = usePicked(route.params, show);
  useEffect(() => {
    if (!way.frame) return;
    setPicked(undefined);
    frame(way.frame);
  }, [way.frame, frame, setPicked]);
  useEffect(() => {
    if (!way.following) return;
    setPicked(undefined);
    follow();
  }, [way.following, follow, setPicked]);

  const own = useMapTabLayers(picked, view, realDot);
  const { layers: visitLayers, frame: visitFrame } = useVisitLayers();
  const frameVisit = useEffectEvent(() => {
    if (!visitFrame || sentSomewhere || way.active) return;
    setPicked(undefined);
    frame(visitFrame);
  });
  useEffect(() => frameVisit(), [visitFrame, sentSomewhere]);
  const layers = useMemo(
    () => [...own.below, ...visitLayers, ...way.layers, ...own.above],
    [own, visitLayers, way.layers],
  );

  const tappedPlace = picked && tapped?.params === route.params ? tapped?.place : undefined;
  useTappedInView(tappedPlace, view, coveredByCard.bottom, show);
  function pickAt(place: LatLng | undefined, found: Picked | undefined) {
    setTapped({ place, params: route.params });
    setPicked(found);
  }
  const pressLine = (id: string, place?: LatLng) => void attempt(async () => pickAt(place, await pickTrail(id, place)));

  function pressPin(id: string, layerId: string) {
    if (layerId === 'trails') return pressLine(id);
    const pin = layers.find(layer => layer.id === layerId)?.pins?.find(candidate => candidate.id === id);
    const found = pickPin(layerId, id) ?? (pin && { kind: 'point', place: pin, name: pin.label ?? pin.spoken });
    if (layerId !== 'picked') pickAt(found?.kind === 'facility' ? found.facility : pin, found);
  }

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
        insets={picked ? coveredByCard : covered}
        onViewChange={setView}
        onDrag={letGo}
        onPress={() => setPicked(undefined)}
        onLongPress={place => pickAt(place, { kind: 'point', place })}
        onLinePress={(id, _layerId, place) => pressLine(id, place)}
        onPinPress={pressPin}
      />
      <MapOverlay
        tools={height => <MapTools height={height} view={view} from={realDot} />}
        hasCard={way.active || !!picked}
        foldable={way.active && !picked}
        onInsetsChange={picked ? setCoveredByCard : setCovered}
        messages={
          <>
            {way.active ? <TurnCard /> : <MapSearchBar />}
            <FixStatus dot={dot} ground={ground.status} />
            {ground.status === 'unsaved' && !way.active && !picked && (
              <SaveMapButton park={parkNear(view?.center ?? parks[0]) ?? parks[0]} />
            )}
            {!picked && <LocationBanner />}
          </>
        }
        foot={foldButton => (
          <MapFoot
            view={view}
            parks={parks}
            following={following}
            onFollow={async () => (dot || (await needLocation(t('map.location.reason')))) && follow()}
          >
            {foldButton ?? ((picked || !way.active) && <RecordButton />)}
          </MapFoot>
        )}
      >
        {picked ? (
          <PickedCard picked={picked} from={realDot} onClose={() => setPicked(undefined)} />
        ) : way.active ? (
          <WayPanel />
        ) : (
          <TodayCard />
        )}
      </MapOverlay>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
