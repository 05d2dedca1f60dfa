// Making a walk on the map: tap points and it follows the trails.
import type { LatLng } from '@guide/core/model';
import {
  endsAtStart,
  mainNameOf,
  planWalk,
  routeOfWalk,
  walkAsDrawn,
  walkExtended,
  walkLooped,
  walkOfRoute,
  type DrawingFault,
  type WalkShape,
} from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWords } from '../../hooks/useWords';
import { findPark } from '../../services/catalog';
import { VisitorError } from '../../services/prompts';
import { newStop } from '../../services/trips/stops';
import { saveStop } from '../../services/trips/tripEdits';
import { useAppSelector } from '../../store/appStore';
import { selectParkFacilities } from '../../store/catalogSelectors';
import { mapInk, space } from '../../theme';
import { ActionButton, GlyphButton, NothingHere, Notice, Page, Pill, PillRow, useSheet, Waiting } from '../common';
import { SceneMap } from '../map/SceneMap';
import { routeLine } from '../map/sceneParts';
import { NextPointSheet } from './NextPointSheet';
import { ParkPills } from './ParkPills';
import { frameOf } from './planScene';
import { RouteFigures } from './RouteFigures';
import { useWalkSetting, type WalkToolProps } from './useWalkSetting';

const BLANK: WalkShape = { points: [], thereAndBack: false, use: 'hike' };
const POINT_PREFIX = 'point-';

export function WalkMaker(props: WalkToolProps) {
  const { trip, plan, replacing } = props;
  const { t } = useWords();
  const navigation = useNavigation();
  const { parkIds, parkId, setParkId, network, options, closedLayer } = useWalkSetting(props);
  const facilities = useAppSelector(state => selectParkFacilities(state, parkId));
  const [edits, setEdits] = useState<WalkShape[]>([]);
  const [fault, setFault] = useState<DrawingFault>();
  const list = useSheet();
  const release = useLeaveGuard(edits.length > 0);

  // A walk that a closure cuts is edited from its way round.
  const original = useMemo(() => {
    if (!network || !replacing) return BLANK;
    const { route, closed } = planWalk(network, replacing, options);
    const { points, thereAndBack, use } = replacing;
    return (
      (route && (closed.length > 0 ? walkOfRoute(network, route, use) : { points, thereAndBack, use })) ?? {
        ...BLANK,
        use,
      }
    );
  }, [network, replacing, options]);
  const walk = edits.at(-1) ?? original;
  const route = useMemo(() => network && routeOfWalk(network, walk, options), [network, walk, options]);

  const layers = useMemo(() => {
    const shown = endsAtStart(walk) ? walk.points.slice(0, -1) : walk.points;
    const pins = shown.map((place, i) => ({
      ...place,
      id: POINT_PREFIX + i,
      text: `${i + 1}`,
      color: mapInk.nature,
      spoken: t('trips.draw.point', { number: i + 1 }),
    }));
    return [closedLayer, { id: 'drawing', lines: route ? [routeLine('walk', route.line)] : [], pins }];
  }, [closedLayer, walk, route, t]);
  const camera = useMemo(() => {
    const kept = network && routeOfWalk(network, original);
    const paths = kept
      ? [kept.line]
      : (network?.segments.filter(({ kind }) => kind === 'trail').map(({ geometry }) => geometry.coordinates) ?? []);
    const bbox = frameOf({ id: '', lines: paths.map(path => routeLine('', path)) });
    return bbox && { bbox };
  }, [network, original]);

  function apply(next: WalkShape | DrawingFault) {
    setFault(typeof next === 'string' ? next : undefined);
    if (typeof next !== 'string' && next !== walk) setEdits([...edits, next]);
  }
  const tap = (place: LatLng | undefined) => network && place && apply(walkExtended(network, walk, place, options));
  function undo() {
    if (edits.length === 0 || walk.points.length < original.points.length)
      return apply({ ...walk, points: walk.points.slice(0, -1) });
    setFault(undefined);
    setEdits(edits.slice(0, -1));
  }

  async function save() {
    const shape = network && walkAsDrawn(network, walk, options);
    if (!shape || !route || !parkId) throw new VisitorError(t('trips.draw.tooManyPoints'));
    const along = mainNameOf(network, route);
    const name = along ? t('trips.draw.named', { name: along }) : t('trips.draw.unnamed');
    await saveStop(
      trip.id,
      newStop({ day: plan.day, name, ...replacing, ...shape, kind: 'walk', refId: null, parkId }),
    );
    release();
    navigation.goBack();
  }

  if (!findPark(parkId))
    return (
      <Page title={t('trips.draw.title')}>
        <NothingHere icon="hiking" title={t('trips.day.noTrails')} />
      </Page>
    );
  return (
    <Page
      title={t('trips.draw.title')}
      fixed
      actions={
        <>
          <GlyphButton icon="format-list-bulleted" label={t('trips.draw.fromList')} onPress={list.open} />
          <GlyphButton icon="undo" label={t('common.undo')} disabled={walk.points.length === 0} onPress={undo} />
        </>
      }
      footer={route && <ActionButton label={t('trips.draw.save')} onPress={save} />}
    >
      <View style={styles.map}>
        {camera ? (
          <SceneMap
            layers={layers}
            camera={camera}
            label={t('trips.draw.map')}
            insets={{ top: 70 }}
            onPress={tap}
            onPinPress={id =>
              tap(
                id.startsWith(POINT_PREFIX)
                  ? walk.points[Number(id.slice(POINT_PREFIX.length))]
                  : facilities.find(site => site.id === id),
              )
            }
          />
        ) : (
          <Waiting />
        )}
        {(fault || walk.points.length < 2) && (
          <View style={styles.hint}>
            <Notice
              floating
              tone={fault ? 'error' : 'info'}
              icon={fault ? undefined : 'gesture-tap'}
              text={t(`trips.draw.${fault ?? (walk.points.length === 0 ? 'first' : 'next')}`)}
            />
          </View>
        )}
      </View>
      {network && route ? (
        <ScrollView focusable style={styles.below} contentContainerStyle={styles.content}>
          <RouteFigures route={route} use={walk.use} />
          {!endsAtStart(walk) && (
            <PillRow>
              <Pill
                icon="swap-horizontal"
                label={t('trips.shape.thereAndBack')}
                on={walk.thereAndBack}
                onPress={() => apply({ ...walk, thereAndBack: !walk.thereAndBack })}
              />
              <Pill
                icon="reload"
                label={t('trips.draw.closeLoop')}
                onPress={() => apply(walkLooped(network, walk, options))}
              />
            </PillRow>
          )}
        </ScrollView>
      ) : (
        walk.points.length === 0 &&
        !replacing && (
          <View style={styles.parks}>
            <ParkPills parkIds={parkIds} value={parkId} onChange={setParkId} />
          </View>
        )
      )}
      {list.props.visible && (
        <NextPointSheet
          tool={props}
          parkId={parkId}
          network={network}
          number={walk.points.length + 1}
          onChoose={({ lat, lng }) => tap({ lat, lng })}
          onClose={list.close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  hint: {
    position: 'absolute',
    top: space.mapInset,
    left: space.mapInset,
    right: space.mapInset,
    pointerEvents: 'none',
  },
  below: { flexGrow: 0, maxHeight: '45%' },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.small, gap: space.tight },
  parks: { paddingHorizontal: space.gutter },
});
