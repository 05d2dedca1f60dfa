// The visitor's position as the map's dot, grey once the fix is old.
import { courseOf } from '@guide/core/guidance';
import type { Fix } from '@guide/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { selectAllowedFix } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { holdLocation, isFresh } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import type { SceneDot } from './scene';

export function dotOf(fix: Fix, look: SceneDot['look']): SceneDot {
  return { lat: fix.lat, lng: fix.lng, acc: fix.acc, look, heading: look === 'old' ? null : courseOf(fix) };
}

export function useSceneDot(wanted: boolean): SceneDot | null {
  useFocusEffect(useCallback(() => (wanted ? holdLocation() : undefined), [wanted]));
  const fix = useAppSelector(state => (wanted ? selectAllowedFix(state) : null));
  const fresh = isFresh(fix, useNow(wanted ? 5000 : 600_000));
  return useMemo(() => fix && dotOf(fix, fresh ? 'live' : 'old'), [fix, fresh]);
}
