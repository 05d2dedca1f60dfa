// The visitor's position as the map's dot, grey once the fix is old.
import type { Fix } from '@guide/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { selectAllowedFix } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { holdLocation, isFresh } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import type { SceneDot } from './scene';

/** Slower than this, a course over the ground is noise. */
const COURSE_SPEED_MIN = 0.6;

export function dotOf({ lat, lng, acc, heading, speed }: Fix, look: SceneDot['look']): SceneDot {
  return { lat, lng, acc, look, heading: look !== 'old' && (speed ?? 0) >= COURSE_SPEED_MIN ? heading : null };
}

export function useSceneDot(wanted: boolean): SceneDot | null {
  useFocusEffect(useCallback(() => (wanted ? holdLocation() : undefined), [wanted]));
  const fix = useAppSelector(state => (wanted ? selectAllowedFix(state) : null));
  const fresh = isFresh(fix, useNow(wanted ? 5000 : 600_000));
  return useMemo(() => fix && dotOf(fix, fresh ? 'live' : 'old'), [fix, fresh]);
}
