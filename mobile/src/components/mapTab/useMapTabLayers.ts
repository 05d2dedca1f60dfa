// The Map tab's own layers: park pins, photo pins, and whatever is picked.
import type { LatLng, Position } from '@guide/core/model';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import type { Wording } from '../../i18n/wording';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/appStore';
import { selectMapChoices, selectPlacedWaypoints } from '../../store/mapSelectors';
import { mapInk } from '../../theme';
import type { SceneLayer, ScenePin, SceneView } from '../map/scene';
import { endPins, facilityPin, straightLine, trackLine, waypointPin } from '../map/sceneParts';
import { useParkPinLayer } from '../map/useParkPinLayer';
import { pathsOf, type Picked } from './picked';

export const selectWaypointPins = createSelector(selectPlacedWaypoints, waypoints => waypoints.map(waypointPin));

const highlightLine = (id: string, path: Position[]) => ({ id, path, color: 'rgba(255, 203, 61, 0.55)', width: 11 });

function pinsOf(picked: Picked, say: Wording): ScenePin[] {
  switch (picked.kind) {
    case 'facility':
      return [{ ...facilityPin(picked.facility, say), selected: true }];
    case 'waypoint':
      return [{ ...waypointPin(picked.waypoint), selected: true }];
    case 'point':
      if (picked.name) return [];
      return [
        {
          id: 'point',
          ...picked.place,
          icon: 'ruler',
          color: mapInk.casing,
          spoken: t('map.card.point'),
          selected: true,
        },
      ];
    case 'track':
      return endPins(picked.paths.flat());
    default:
      return [];
  }
}

export function useMapTabLayers(picked: Picked | undefined, view: SceneView | undefined, from: LatLng | null) {
  const { say } = useWords();
  const showsWaypoints = useAppSelector(state => selectMapChoices(state).waypoints);
  const waypointPins = useAppSelector(selectWaypointPins);

  const parkLayer = useParkPinLayer(view?.zoom);
  const waypointLayer = useMemo<SceneLayer>(
    () => ({ id: 'waypoints', clustered: true, pins: showsWaypoints ? waypointPins : [] }),
    [showsWaypoints, waypointPins],
  );
  const pickedLayer = useMemo<SceneLayer>(() => {
    if (!picked) return { id: 'picked' };
    const lineOf = picked.kind === 'track' ? trackLine : highlightLine;
    return {
      id: 'picked',
      lines: pathsOf(picked).map((path, index) => lineOf(`${index}`, path)),
      pins: pinsOf(picked, say),
    };
  }, [picked, say]);
  const measureLayer = useMemo<SceneLayer>(
    () => ({
      id: 'measure',
      lines: picked?.kind === 'point' && from ? [straightLine('measure', from, picked.place)] : undefined,
    }),
    [picked, from],
  );
  return useMemo(
    () => ({ below: [parkLayer], above: [waypointLayer, measureLayer, pickedLayer] }),
    [parkLayer, waypointLayer, measureLayer, pickedLayer],
  );
}
