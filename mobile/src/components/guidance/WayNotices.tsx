// Whatever the visitor must know about the way: why it is a straight line, a closure, a late arrival, a way to mend it.
import { toLatLng } from '@guide/core/geo';
import { MINUTE_MS } from '@guide/core/time';
import { useWords } from '../../hooks/useWords';
import { wayOutGoal } from '../../services/guidance/goals';
import type { PlannedWay } from '../../services/guidance/state';
import { planAgain, startGuidance, turnWalkRound } from '../../services/guide';
import { ActionButton, Notice } from '../common';
import { useLightLeft } from './useLightLeft';
import type { WayLeft } from './useWayLeft';

export function WayNotices({ way, left }: { way: PlannedWay; left: WayLeft }) {
  const { t } = useWords();
  const light = useLightLeft();
  const { goal, reason, usesClosed, detoured, walk } = way;
  const { step, minutes, away } = left;
  if (step === 'arrived') return null;

  const astray = step === 'offRoute' || step === 'wrongWay';
  const late = !away && light !== null && !light.dark && minutes !== null && minutes * MINUTE_MS > light.leftMs;
  const onFoot = { label: t('guidance.walkOnFoot'), onPress: () => planAgain(false) };
  return (
    <>
      {reason && reason !== 'closeBy' && (
        <Notice
          tone="warning"
          text={t(`guidance.reason.${reason}`)}
          action={reason === 'notPermitted' ? onFoot : undefined}
        />
      )}
      {usesClosed && <Notice tone="error" text={t('guidance.usesClosed')} />}
      {usesClosed && goal.kind === 'walk' && !away && (
        <ActionButton
          icon="exit-run"
          label={t('guidance.wayOut')}
          onPress={() => startGuidance(wayOutGoal(toLatLng(goal.walk.line[0])))}
        />
      )}
      {detoured && <Notice tone="warning" icon="routes" text={t('guidance.detoured')} />}
      {late && <Notice tone="warning" icon="weather-sunset-down" text={t('guidance.light.late')} />}
      {!!walk?.gaps?.length && <Notice text={t('guidance.hasGaps')} />}
      {astray && goal.kind === 'place' && (
        <ActionButton icon="routes" label={t('guidance.routeAgain')} onPress={() => planAgain()} />
      )}
      {step === 'wrongWay' && goal.kind === 'walk' && !goal.homeward && (
        <ActionButton icon="swap-vertical" label={t('guidance.reverse')} onPress={turnWalkRound} />
      )}
    </>
  );
}
