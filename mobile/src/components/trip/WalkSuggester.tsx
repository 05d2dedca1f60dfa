// "I have two hours from here": a start on the map, a length of time, and up to three walks.
import { toPosition } from '@guide/core/geo';
import type { LatLng, TripStop } from '@guide/core/model';
import { permits } from '@guide/core/trails';
import { mainNameOf, suggestWalks, walkOfRoute, type SuggestedWalk } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { VisitorError } from '../../services/prompts';
import { namesAlong } from '../../services/trips/planText';
import { newStop } from '../../services/trips/stops';
import { saveStop } from '../../services/trips/tripEdits';
import { useAppSelector } from '../../store/appStore';
import { selectParkFacilities } from '../../store/catalogSelectors';
import { mapInk, palette, space } from '../../theme';
import {
  ActionButton,
  Glyph,
  ItemCard,
  NothingHere,
  Page,
  Panel,
  Pill,
  PillRow,
  Tap,
  Txt,
  useSheet,
  Waiting,
} from '../common';
import { SceneMap } from '../map/SceneMap';
import { endPins, routeLine } from '../map/sceneParts';
import { ParkPills } from './ParkPills';
import { frameOf } from './planScene';
import { RouteFigures } from './RouteFigures';
import { StartSheet } from './StartSheet';
import { useStarts, type Start } from './useStarts';
import { useWalkSetting, type WalkToolProps } from './useWalkSetting';

const DURATIONS = [30, 60, 90, 120, 180, 240, 360];

export function WalkSuggester(props: WalkToolProps) {
  const { trip, plan, replacing } = props;
  const { t, say } = useWords();
  const navigation = useNavigation();
  const startSheet = useSheet();
  const { parkIds, parkId, setParkId, network, options, closedLayer } = useWalkSetting(props);
  const facilities = useAppSelector(state => selectParkFacilities(state, parkId));
  const starts = useStarts(props, parkId, network);
  const [chosenStart, setStart] = useState<Start>();
  const [minutes, setMinutes] = useState(120);
  const [use, setUse] = useState<TripStop['use']>('hike');
  const [chosen, choose] = useState<SuggestedWalk>();
  const start = chosenStart ?? starts.at(0);
  const { lat, lng } = start ?? {};

  const suggest = useCallback(
    (wanted: { minutes: number; use: TripStop['use'] }) => {
      if (!network || lat === undefined || lng === undefined) return [];
      const sights = facilities.filter(({ type }) => type === 'viewpoint');
      return suggestWalks(network, { ...options, ...wanted, from: { lat, lng }, sights });
    },
    [network, options, lat, lng, facilities],
  );
  const walks = useMemo(() => suggest({ minutes, use }), [suggest, minutes, use]);
  /** A bike covers a small park sooner, so the time drops to the longest that its trails can fill. */
  function switchUse() {
    const next = use === 'bike' ? 'hike' : 'bike';
    const shorter = DURATIONS.filter(each => each <= minutes).reverse();
    setUse(next);
    setMinutes(shorter.find(each => suggest({ minutes: each, use: next }).length > 0) ?? minutes);
  }
  const selected = walks.find(walk => walk === chosen) ?? walks.at(0);

  const layer = useMemo(() => {
    const others = walks
      .filter(walk => walk !== selected)
      .map(({ route }, i) => ({ ...routeLine(`other-${i}`, route.line), color: mapInk.road, width: 2.5 }));
    const pins = lat === undefined || lng === undefined ? [] : endPins([toPosition({ lat, lng })]).slice(1);
    return {
      id: 'suggestions',
      lines: [...others, ...(selected ? [routeLine('chosen', selected.route.line)] : [])],
      pins,
    };
  }, [walks, selected, lat, lng]);
  const layers = useMemo(() => [closedLayer, layer], [closedLayer, layer]);
  const camera = useMemo(() => {
    const bbox = frameOf({ ...layer, lines: layer.lines.slice(-1) });
    return bbox && (layer.lines.length > 0 ? { bbox } : { center: layer.pins[0], zoom: 14 });
  }, [layer]);

  const nameOf = ({ shape, route }: SuggestedWalk) => {
    const name = network && mainNameOf(network, route);
    if (name && shape === 'loop' && /\bloop\b/i.test(name)) return t('trips.suggest.roundNamed', { name });
    return name ? t(`trips.suggest.${shape}Named`, { name }) : t(`trips.shape.${shape}`);
  };
  async function add(walk: SuggestedWalk) {
    const shape = network && walkOfRoute(network, walk.route, use);
    if (!shape || !parkId) throw new VisitorError(t('trips.draw.tooManyPoints'));
    await saveStop(
      trip.id,
      newStop({ day: plan.day, ...replacing, ...shape, kind: 'walk', refId: null, parkId, name: nameOf(walk) }),
    );
    navigation.goBack();
  }
  const startAt = (place: LatLng, name: string) =>
    setStart({ id: 'tapped', icon: 'map-marker', name, lat: place.lat, lng: place.lng });

  const footer = selected && (
    <ActionButton
      icon="plus"
      label={t('trips.suggest.add', { day: say.weekday(plan.date) })}
      onPress={() => add(selected)}
    />
  );
  if (!parkId)
    return (
      <Page title={t('trips.suggest.title')}>
        <NothingHere icon="hiking" title={t('trips.day.noTrails')} />
      </Page>
    );
  return (
    <Page title={t('trips.suggest.title')} fixed footer={footer}>
      <View style={styles.map}>
        {camera && (
          <SceneMap
            layers={layers}
            camera={camera}
            label={t('trips.suggest.map')}
            onPress={place => startAt(place, t('trips.suggest.tapped'))}
            onPinPress={id =>
              facilities.filter(site => site.id === id).forEach(site => startAt(site, say.facilityName(site)))
            }
          />
        )}
      </View>
      <ScrollView focusable style={styles.below} contentContainerStyle={styles.content}>
        <ParkPills
          parkIds={parkIds}
          value={parkId}
          onChange={id => {
            setParkId(id);
            setStart(undefined);
          }}
        />
        {start && (
          <ItemCard
            icon={start.icon}
            title={t('trips.suggest.from', { name: start.name })}
            details={t('trips.suggest.changeStart')}
            onPress={startSheet.open}
          />
        )}
        <PillRow scrolls>
          {(use === 'bike' ||
            network?.segments.some(segment => segment.kind === 'trail' && permits(segment, 'bike'))) && (
            <Pill icon="bike" label={t('trips.suggest.bike')} on={use === 'bike'} onPress={switchUse} />
          )}
          {DURATIONS.map(each => (
            <Pill key={each} label={say.duration(each * 60)} on={each === minutes} onPress={() => setMinutes(each)} />
          ))}
        </PillRow>
        {!network && <Waiting />}
        {network && walks.length === 0 && (
          <NothingHere icon="clock-alert-outline" title={t('trips.suggest.none')} body={t('trips.suggest.noneBody')} />
        )}
        {walks.map((walk, index) => (
          <Tap key={index} role="radio" aria-checked={walk === selected} onPress={() => choose(walk)}>
            <Panel edge={walk === selected ? mapInk.route : palette.hairline}>
              <View style={styles.heading}>
                <Txt variant="strong" style={styles.grow}>
                  {nameOf(walk)}
                </Txt>
                <Glyph
                  name={walk === selected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={walk === selected ? palette.accent : palette.outline}
                />
              </View>
              <Txt variant="detail" numberOfLines={2}>
                {dotted(
                  walk.sight && t('trips.suggest.passes', { name: say.facilityName(walk.sight) }),
                  ...new Set(namesAlong(walk.route)),
                )}
              </Txt>
              <RouteFigures route={walk.route} use={use} chartHeight={32} />
            </Panel>
          </Tap>
        ))}
      </ScrollView>
      {startSheet.props.visible && <StartSheet starts={starts} onChoose={setStart} onClose={startSheet.close} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { height: '36%' },
  below: { flex: 1 },
  content: { padding: space.gutter, paddingTop: space.gap, gap: space.small },
  heading: { flexDirection: 'row', gap: space.small },
  grow: { flex: 1 },
});
