// Where the Map tab looks, and whether it follows the visitor.
import { bboxContains, metresBetween, padBbox } from '@guide/core/geo';
import type { Bbox, LatLng } from '@guide/core/model';
import { useCallback, useEffect, useRef, useState } from 'react';
import { parkNear } from '../../services/parkNear';
import { useAppSelector } from '../../store/appStore';
import { selectParks } from '../../store/catalogSelectors';
import { overviewCamera } from '../map/overview';
import type { SceneCamera, SceneDot, SceneInsets, SceneView } from '../map/scene';

const WALKING_ZOOM = 15.5;
/** Outside a park there is no terrain to show close up. */
const DRIVING_ZOOM = 9;
/** A framed route gives way to the visitor once they have walked this far... */
const SET_OFF_M = 40;
/** ...if they are this near to it. */
const BESIDE_FRAME_M = 1000;

/** `auto` lasts until the visitor moves the map, and follows them only inside a park. A box is kept in view. */
type Mode = 'auto' | 'follow' | 'free' | Bbox;

interface CameraInputs {
  dot: SceneDot | null;
  view: SceneView | undefined;
  /** When the cards change size, what is followed or framed moves back into the open. */
  covered: SceneInsets;
  sentSomewhere: boolean;
}

export function useMapCamera({ dot, view, covered, sentSomewhere }: CameraInputs) {
  const [camera, setCamera] = useState(overviewCamera);
  const [mode, setMode] = useState<Mode>(sentSomewhere ? 'free' : 'auto');
  /** The zoom that following starts at, asked for until the map reports it. After that it is the visitor's. */
  const firstZoom = useRef<number | 'reached' | null>(null);
  const framedFrom = useRef<LatLng | null>(null);
  const hasParks = useAppSelector(state => selectParks(state).length > 0);
  const following = !!dot && (mode === 'follow' || (mode === 'auto' && hasParks && !!parkNear(dot)));
  const [lat, lng] = following ? [dot.lat, dot.lng] : [];

  useEffect(() => {
    const zoom = firstZoom.current;
    if (view && typeof zoom === 'number' && Math.abs(view.zoom - zoom) <= 1) firstZoom.current = 'reached';
  }, [view]);

  useEffect(() => {
    if (lat === undefined || lng === undefined) {
      firstZoom.current = null;
      if (mode === 'auto') setCamera(overviewCamera());
      else if (typeof mode === 'object') setCamera({ bbox: mode });
      return;
    }
    const center: LatLng = { lat, lng };
    const zoom = (firstZoom.current ??= parkNear(center) ? WALKING_ZOOM : DRIVING_ZOOM);
    setCamera(zoom === 'reached' ? { center } : { center, zoom });
  }, [lat, lng, mode, hasParks, covered]);

  useEffect(() => {
    if (typeof mode !== 'object' || dot?.look !== 'live') return;
    const from = (framedFrom.current ??= dot);
    const setOff = metresBetween(from, dot) > Math.max(SET_OFF_M, dot.acc);
    if (setOff && bboxContains(padBbox(mode, BESIDE_FRAME_M), dot)) setMode('follow');
  }, [mode, dot]);

  return {
    camera,
    following,
    follow: useCallback(() => setMode('follow'), []),
    letGo: useCallback(() => setMode('free'), []),
    show: useCallback((next: SceneCamera) => {
      setMode('free');
      setCamera(next);
    }, []),
    /** Shows a route whole, until the visitor moves the map or sets off. */
    frame: useCallback((bbox: Bbox) => {
      framedFrom.current = null;
      setMode(bbox);
    }, []),
  };
}
