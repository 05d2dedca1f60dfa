// Puts a waypoint on the map by hand.
import { readCoordinates } from '@guide/core/geo';
import { isPlaced, type LatLng, type Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Field, Glyph, MissingPage, Page, Panel, Txt } from '../components/common';
import { overviewCamera } from '../components/map/overview';
import type { SceneCamera } from '../components/map/scene';
import { SceneMap } from '../components/map/SceneMap';
import { useParkPinLayer } from '../components/map/useParkPinLayer';
import { WaypointThumb } from '../components/waypoint/WaypointThumb';
import { useWords } from '../hooks/useWords';
import { catalog } from '../services/catalog';
import type { Unsaved } from '../services/ownedRecords';
import { parkNear } from '../services/parkNear';
import { waypointRecords } from '../services/records';
import { placeByHand } from '../services/waypoints/placing';
import { latestFix } from '../services/whereabouts';
import { useAppSelector } from '../store/appStore';
import { selectDraftOrSaved } from '../store/waypoints';
import { mapInk, space } from '../theme';

const CLOSE_ZOOM = 17;
const PARK_ZOOM = 14.5;
/** From further out the cross covers most of a park. */
const PLACING_ZOOM_MIN = 12;

/** The pin, else the likeliest park: the one that the visitor is in, or was in for their last photo. */
function firstCamera({ lat, lng }: Unsaved<Waypoint>): SceneCamera {
  if (lat !== null && lng !== null) return { center: { lat, lng }, zoom: CLOSE_ZOOM };
  const center = [latestFix.get(), waypointRecords.get().find(isPlaced)].find(place => place && parkNear(place));
  return center ? { center, zoom: PARK_ZOOM } : overviewCamera();
}

function Placer({ waypoint }: { waypoint: Unsaved<Waypoint> }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [camera, setCamera] = useState(() => firstCamera(waypoint));
  const [view, setView] = useState<{ center: LatLng; zoom: number }>();
  const [typed, setTyped] = useState('');
  const typedPlace = readCoordinates(typed);
  const unreadable = typed.trim() !== '' && !typedPlace;
  const tooFar = !!view && view.zoom < PLACING_ZOOM_MIN;
  const place = typedPlace ?? (tooFar ? undefined : view?.center);
  const parkLayer = useParkPinLayer(view?.zoom);

  function type(text: string) {
    setTyped(text);
    const center = readCoordinates(text);
    if (center) setCamera({ center, zoom: CLOSE_ZOOM });
  }

  function goTo(center: LatLng, zoom?: number) {
    setTyped('');
    setCamera({ center, zoom });
  }

  const footer = (
    <>
      <Field
        label={t('waypoints.place.typed')}
        value={typed}
        onChangeText={type}
        error={unreadable ? t('waypoints.place.badTyped') : undefined}
        keyboardType="numbers-and-punctuation"
        dense
      />
      <ActionButton
        label={t('waypoints.place.confirm')}
        disabled={!place || unreadable}
        onPress={async () => place && placeByHand(waypoint.id, place).then(navigation.goBack)}
      />
    </>
  );
  return (
    <Page fixed title={t(waypoint.lat === null ? 'waypoints.place.ask' : 'waypoints.place.move')} footer={footer}>
      <SceneMap
        showDot
        label={t('waypoints.place.map')}
        layers={[parkLayer]}
        camera={camera}
        onViewChange={setView}
        onDrag={() => setTyped('')}
        onPress={goTo}
        onPinPress={id =>
          [...catalog.get().parks, ...catalog.get().facilities]
            .filter(pin => pin.id === id)
            .forEach(pin => goTo(pin, Math.max(view?.zoom ?? 0, PARK_ZOOM)))
        }
      />
      <View style={styles.cross}>
        <Glyph name="crosshairs" size={44} color={mapInk.casing} />
        <View style={styles.centre} />
      </View>
      <Panel floating style={styles.hint}>
        <WaypointThumb waypoint={waypoint} size={48} />
        {/* Any larger, and it would cover the cross on a small phone. */}
        <Txt variant="detail" tone="text" maxFontSizeMultiplier={1.2} style={styles.hintText}>
          {t(tooFar ? 'waypoints.place.zoomIn' : 'waypoints.place.hint')}
        </Txt>
      </Panel>
    </Page>
  );
}

export function PlaceWaypointScreen({ route }: ScreenProps<'PlaceWaypoint'>) {
  const waypoint = useAppSelector(state => selectDraftOrSaved(state, route.params.waypointId));
  return waypoint ? <Placer waypoint={waypoint} /> : <MissingPage />;
}

const styles = StyleSheet.create({
  cross: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  centre: { position: 'absolute', width: 6, height: 6, borderRadius: 3, backgroundColor: mapInk.closed },
  hint: {
    position: 'absolute',
    top: space.mapInset,
    left: space.mapInset,
    right: space.mapInset,
    paddingVertical: space.tight,
    paddingLeft: space.tight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    pointerEvents: 'none',
  },
  hintText: { flex: 1 },
});
