// One tap each: where am I, the car, the way back, today's stops, and the nearest restroom, water or trailhead.
import { metresBetween, nearestOf } from '@guide/core/geo';
import { DAY_MS } from '@guide/core/time';
import { StyleSheet } from 'react-native';
import { readPoints } from '../../db/pointsTable';
import { selectAllowedFix, useLocationStatus } from '../../hooks/useFix';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { carOfOuting, forgetCar, markCar } from '../../services/guidance/car';
import {
  carGoal,
  facilitiesFor,
  nearestGoal,
  NEEDS,
  retraceGoal,
  startOfTrackGoal,
  type VisitorNeed,
} from '../../services/guidance/goals';
import type { WayGoal } from '../../services/guidance/state';
import { recordedPoints } from '../../services/recorder';
import { canLocate, locationSaver, needLocation } from '../../services/whereabouts';
import { useAppSelector, type StoreState } from '../../store/appStore';
import { selectFacilities } from '../../store/catalogSelectors';
import { selectParkedCar, selectSaverOn } from '../../store/guidance';
import { selectIsRecording } from '../../store/recording';
import { selectTracks } from '../../store/recordSelectors';
import { FACILITY_LOOKS, palette, space } from '../../theme';
import { CheckRow, GlyphButton, Group, ItemRow, Notice, Panel, Sheet } from '../common';
import { useVisitStops } from '../trip/useVisitStops';
import { useGuideTo } from './useGuideTo';
import { WhereAmI } from './WhereAmI';

/** Someone who stopped recording at the summit can still be led down. */
const selectTodaysTrack = (state: StoreState) =>
  selectTracks(state).find(
    ({ imported, endedAt, distanceM }) =>
      !imported && distanceM > 0 && endedAt && Date.now() - Date.parse(endedAt) < DAY_MS / 2,
  );

function FindWay({ onClose }: { onClose(): void }) {
  const { t, say } = useWords();
  const guideTo = useGuideTo();
  const allowed = canLocate(useLocationStatus());
  const fix = useAppSelector(selectAllowedFix);
  const car = useAppSelector(selectParkedCar);
  const facilities = useAppSelector(selectFacilities);
  const recording = useAppSelector(selectIsRecording);
  const track = useAppSelector(selectTodaysTrack);
  const todaysStops = useVisitStops()?.stops;
  const saverOn = useAppSelector(selectSaverOn);

  const go = (goal: () => WayGoal | Promise<WayGoal>) => async () => {
    onClose();
    await guideTo(await goal());
  };
  const mark = () => {
    onClose();
    return markCar();
  };
  const walked = recording ? async () => recordedPoints() : track && (() => readPoints(track.id));
  const retrace = walked
    ? {
        details: track && !recording ? t('guidance.retrace.saved', { name: track.name }) : t('guidance.retrace.hint'),
        onPress: go(() => walked().then(retraceGoal)),
      }
    : { details: t('guidance.retrace.needsTrack'), iconColor: palette.outline };

  function nearestRow(need: VisitorNeed) {
    const places = fix ? facilitiesFor(need, fix, facilities) : [];
    const closest = fix && nearestOf(fix, places);
    const row = { icon: FACILITY_LOOKS[NEEDS[need][0]].icon, title: t(`guidance.nearest.${need}`) };
    if (!closest)
      return (
        <ItemRow
          key={need}
          {...row}
          iconColor={palette.outline}
          details={t(fix ? 'guidance.nearest.none' : 'guidance.step.waiting')}
        />
      );
    const details = t('guidance.nearest.straight', { distance: say.distance(metresBetween(fix, closest)) });
    return <ItemRow key={need} {...row} details={details} onPress={go(() => nearestGoal(places))} />;
  }

  const allow = { label: t('map.location.allow'), onPress: () => needLocation(t('guidance.where.needsLocation')) };
  return (
    <>
      {fix ? (
        <WhereAmI fix={fix} />
      ) : (
        <Notice
          text={t(allowed ? 'guidance.step.waiting' : 'guidance.where.needsLocation')}
          action={allowed ? undefined : allow}
        />
      )}
      <Panel style={styles.list}>
        {car && (
          <ItemRow
            icon="car"
            title={t('guidance.car.back')}
            details={dotted(
              fix && say.distance(metresBetween(fix, car)),
              t('guidance.car.markedAgo', { ago: say.ago(car.t) }),
            )}
            onPress={go(() => carGoal(car))}
            trailing={
              <GlyphButton
                icon="trash-can-outline"
                color={palette.secondary}
                label={t('guidance.car.forget')}
                onPress={forgetCar}
                style={styles.forget}
              />
            }
          />
        )}
        {walked && !(fix && carOfOuting(fix)) && (
          <ItemRow
            icon="flag"
            title={t('guidance.retrace.toStart')}
            details={t('guidance.retrace.toStartHint')}
            onPress={go(() => walked().then(startOfTrackGoal))}
          />
        )}
        <ItemRow
          icon="car-select"
          title={t('guidance.car.mark')}
          details={t(car ? 'guidance.car.markAgainHint' : 'guidance.car.markHint')}
          onPress={mark}
        />
        <ItemRow icon="shoe-print" title={t('guidance.retrace.title')} {...retrace} />
      </Panel>
      <Panel style={styles.list}>{(Object.keys(NEEDS) as VisitorNeed[]).map(nearestRow)}</Panel>
      {!!todaysStops?.length && (
        <Group title={t('trips.visit.today')}>
          <Panel style={styles.list}>
            {todaysStops.map(({ id, icon, name, details, reached, goal }) => (
              <ItemRow
                key={id}
                icon={reached ? 'check' : icon}
                title={name}
                details={details}
                onPress={go(() => goal)}
              />
            ))}
          </Panel>
        </Group>
      )}
      <Panel style={styles.list}>
        <CheckRow
          asSwitch
          label={t('guidance.saver.label')}
          details={t('guidance.saver.details')}
          checked={saverOn}
          onChange={locationSaver.set}
        />
      </Panel>
    </>
  );
}

export function FindWaySheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const { t } = useWords();
  return (
    <Sheet visible={visible} title={t('guidance.findWay')} onClose={onClose}>
      <FindWay onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.tight, gap: 0 },
  forget: { marginRight: -space.gap },
});
