// What is left of the way: all of it for someone who is not there yet.
import { lineLengthM } from '@guide/core/geo';
import { climbOf, walkingMinutes } from '@guide/core/trails';
import { useMemo } from 'react';
import { AWAY_M, paceOn } from '../../services/guidance/planning';
import type { PlannedWay } from '../../services/guidance/state';
import { useAppSelector } from '../../store/appStore';
import { selectWayProgress } from '../../store/guidance';
import { selectLiveRecording } from '../../store/recording';

export function useWayLeft(way: PlannedWay) {
  const { walk } = way;
  const progress = useAppSelector(selectWayProgress);
  const pace = useAppSelector(state => paceOn(way, selectLiveRecording(state)?.activity));
  const whole = useMemo(
    () => walk && { leftM: lineLengthM(walk.line), climbLeftM: climbOf(walk.line)?.climbM ?? null },
    [walk],
  );

  const instruction = progress?.instruction;
  const away = !instruction || (instruction.kind === 'join' && instruction.beeline.distanceM > AWAY_M);
  const left = away ? whole : progress;
  return {
    away,
    step: instruction?.kind,
    distanceM: left?.leftM ?? null,
    climbM: left?.climbLeftM ?? null,
    /** A straight line says nothing of the time. */
    minutes: walk && left && walkingMinutes(left.leftM, left.climbLeftM, pace),
  };
}

export type WayLeft = ReturnType<typeof useWayLeft>;
