// Today's plan, for the Map tab.
import type { Bbox } from '@guide/core/model';
import { useMemo } from 'react';
import { useCampsitePlace, useVisit } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectPlannedWay } from '../../store/guidance';
import { selectStartedVisit } from '../../store/trips';
import type { SceneLayer } from '../map/scene';
import { CAMPSITE_PIN, frameOf, planLayer } from './planScene';

/** Empty with no visit under way. */
export function useVisitLayers() {
  const { say } = useWords();
  const { trip, plan } = useVisit() ?? {};
  const campsite = useCampsitePlace(trip);
  const guided = useAppSelector(state => selectPlannedWay(state) !== null);
  const layer = useMemo(() => plan && planLayer(plan, campsite, say), [plan, campsite, say]);
  const box = JSON.stringify(useMemo(() => (layer ? frameOf(layer) : null), [layer]));
  const started = useAppSelector(selectStartedVisit);
  return {
    // The way being followed must be the only route on the map.
    layers: useMemo(
      (): SceneLayer[] =>
        layer ? [guided ? { id: layer.id, pins: layer.pins?.filter(({ id }) => id === CAMPSITE_PIN) } : layer] : [],
      [layer, guided],
    ),
    /** A new box each time that a visit is started, which asks the map to show it. */
    frame: useMemo(() => started && (JSON.parse(box) as Bbox | null), [started, box]),
  };
}
