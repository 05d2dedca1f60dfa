// The phone's position, for screens.
import { metresBetween } from '@guide/core/geo';
import type { Fix, LatLng } from '@guide/core/model';
import { DAY_MS } from '@guide/core/time';
import { useFocusEffect } from '@react-navigation/native';
import { canLocate, holdLocation } from '../services/whereabouts';
import { useAppSelector, type StoreState } from '../store/appStore';
import { selectLatestFix, selectLocationStatus } from '../store/phoneSelectors';

const SAME_AREA_M = 150;

export const selectAllowedFix = (state: StoreState) =>
  canLocate(selectLocationStatus(state)) ? selectLatestFix(state) : null;

export const useLocationStatus = () => useAppSelector(selectLocationStatus);

/** Every fix, with the receiver running while the screen is in view. It may be old: see `isFresh`. */
export function useLiveFix(): Fix | null {
  useFocusEffect(holdLocation);
  return useAppSelector(selectAllowedFix);
}

/** Roughly where the visitor is, for "23 mi away". It changes only when they move on, and leaves the receiver off. */
export function useRoughPlace(): LatLng | null {
  return useAppSelector(
    state => {
      const fix = selectAllowedFix(state);
      return fix && Date.now() - fix.t < DAY_MS ? fix : null;
    },
    (a, b) => a === b || (a !== null && b !== null && metresBetween(a, b) < SAME_AREA_M),
  );
}
