// Today's plan, for the Map tab.
import type { Bbox } from '@guide/core/model';
import { useMemo } from 'react';
import { useCampsitePlace, useVisit } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectStartedVisit } from '../../store/trips';
import type { SceneLayer } from '../map/scene';
import { frameOf, planLayer } from './planScene';

/** Empty with no visit under way. */
export function useVisitLayers(): SceneLayer[] {
  const { say } = useWords();
  const { trip, plan } = useVisit() ?? {};
  const campsite = useCampsitePlace(trip);
  return useMemo(() => (plan ? [planLayer(plan, campsite, say)] : []), [plan, campsite, say]);
}

/** A new box each time that a visit is started, which asks the map to show it. */
export function useVisitFrame(layers: SceneLayer[]): Bbox | null {
  const started = useAppSelector(selectStartedVisit);
  const box = JSON.stringify(useMemo(() => (layers[0] ? frameOf(layers[0]) : null), [layers]));
  return useMemo(() => started && (JSON.parse(box) as Bbox | null), [started, box]);
}
