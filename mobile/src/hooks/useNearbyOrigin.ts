// Where distances to parks are measured from. It wakes the receiver only until it has one recent fix.
import type { LatLng } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { canLocate, holdLocation } from '../services/whereabouts';
import { useAppSelector } from '../store/appStore';
import { selectLatestFix } from '../store/phoneSelectors';
import { useLocationStatus, useRoughPlace } from './useFix';
import { useNow } from './useNow';

const RECENT_MS = 5 * MINUTE_MS;

export function useNearbyOrigin(): LatLng | null {
  const now = useNow();
  const allowed = canLocate(useLocationStatus());
  const isRecent = useAppSelector(state => now - (selectLatestFix(state)?.t ?? 0) < RECENT_MS);
  useFocusEffect(useCallback(() => (allowed && !isRecent ? holdLocation() : undefined), [allowed, isRecent]));
  return useRoughPlace();
}
