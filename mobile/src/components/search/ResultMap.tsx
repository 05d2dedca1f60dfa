// Results as pins that cluster, with a card for the one tapped. It also lets the visitor pick a starting point.
import { bboxOf, padBbox, toPosition } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { destinationKey, type Destination } from '@guide/core/search';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import { useSteady } from '../../hooks/useSteady';
import { useWords } from '../../hooks/useWords';
import type { Wording } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectParks } from '../../store/catalogSelectors';
import { FACILITY_LOOKS, mapInk, space } from '../../theme';
import { ActionButton, ButtonRow, Notice } from '../common';
import { PlaceCard } from '../map/PlaceCard';
import type { SceneCamera, SceneLayer, ScenePin } from '../map/scene';
import { SceneMap } from '../map/SceneMap';
import { parkPin } from '../map/sceneParts';
import { ParkThumb } from '../park/ParkThumb';
import { AlertMark } from './AlertMark';
import { destinationDetails, destinationName } from './destinationLabels';
import { reasonsLabel } from './searchLabels';
import { useDestinationAlert } from './useDestinationAlert';

/** A park is shown in its county, and a trail or site in its park. */
const MARGINS_M = { park: 15_000, inPark: 600 };
const INSETS = { left: 44, right: 44, top: 44, bottom: 56 };

function pinOf(destination: Destination, say: Wording): ScenePin {
  const id = destinationKey(destination);
  if (destination.kind === 'park') return { ...parkPin(destination.park, say), id };
  const label = destinationName(destination, say);
  const { icon, ink } = FACILITY_LOOKS[destination.kind === 'site' ? destination.type : 'trailhead'];
  return { id, lat: destination.lat, lng: destination.lng, icon, color: ink, label, spoken: label };
}

function cameraOver(places: readonly LatLng[], marginM: number): SceneCamera {
  return { bbox: padBbox(bboxOf(places.map(toPosition)) ?? [0, 0, 0, 0], marginM) };
}

export function ResultMap({ search, onOpen }: { search: DestinationSearch; onOpen(destination: Destination): void }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const isRoomy = useWindowDimensions().width >= 360;
  const alertFor = useDestinationAlert();
  const parks = useAppSelector(selectParks);
  const [selectedKey, setSelectedKey] = useState<string>();
  const { form, request, outcome } = search;
  const { picking, point } = form;
  const destinations = outcome?.destinations;
  const find = (key?: string) => destinations?.find(destination => destinationKey(destination) === key);
  const selected = picking ? undefined : find(selectedKey);

  const framed = picking || !destinations ? parks : destinations;
  const hasPark = destinations?.some(({ kind }) => kind === 'park');
  // Compared by value, so that the map stays where the visitor left it when the same results come in another order.
  const camera = useSteady(cameraOver(framed, framed === parks || hasPark ? MARGINS_M.park : MARGINS_M.inPark));
  const results = useMemo(
    (): SceneLayer => ({
      id: 'results',
      clustered: true,
      pins: destinations?.map(destination => pinOf(destination, say)),
    }),
    [destinations, say],
  );
  const layers = useMemo(() => {
    const pins: ScenePin[] = selected ? [{ ...pinOf(selected, say), label: undefined, selected: true }] : [];
    if (point)
      pins.push({
        id: 'origin',
        ...point,
        icon: 'map-marker',
        color: mapInk.position,
        spoken: t('search.origin.point'),
      });
    return [results, { id: 'chosen', pins }];
  }, [results, selected, point, say, t]);

  const choose = (place: LatLng | undefined, key?: string) => {
    if (!picking) setSelectedKey(key);
    else if (place) search.change({ point: { lat: place.lat, lng: place.lng }, picking: false });
  };
  const alert = selected && alertFor(selected);

  return (
    <View style={styles.frame}>
      <SceneMap
        layers={layers}
        camera={camera}
        insets={INSETS}
        label={t('search.mapLabel')}
        parkDetail="lines"
        onPress={place => choose(place)}
        onPinPress={key => choose(find(key), key)}
      />
      {picking && (
        <View style={[styles.floating, styles.top]}>
          <Notice
            floating
            icon="gesture-tap"
            text={t('search.origin.hint')}
            action={{ label: t('common.cancel'), onPress: () => search.change({ picking: false, nearMe: false }) }}
          />
        </View>
      )}
      {selected && outcome && (
        <ScrollView style={[styles.floating, styles.bottom]}>
          <PlaceCard
            title={destinationName(selected, say)}
            details={destinationDetails(selected, request.origin, say)}
            highlight={reasonsLabel(outcome.reasonsFor(selected), say)}
            leading={isRoomy && <ParkThumb parkId={selected.park.id} />}
            onClose={() => setSelectedKey(undefined)}
          >
            {alert ? <AlertMark text={alert} /> : null}
            <ButtonRow>
              <ActionButton
                kind="outline"
                label={t('parks.park.plan')}
                onPress={() => navigation.navigate('PlanTrip', { parkId: selected.park.id })}
              />
              <ActionButton label={t('search.open')} onPress={() => onOpen(selected)} />
            </ButtonRow>
          </PlaceCard>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  floating: { position: 'absolute', left: space.mapInset, right: space.mapInset },
  top: { top: space.mapInset },
  bottom: { bottom: space.section, maxHeight: '88%' },
});
