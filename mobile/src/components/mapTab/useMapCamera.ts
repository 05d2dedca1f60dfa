// Where the Map tab looks, and whether it follows the visitor.
import type { LatLng } from '@guide/core/model';
import { useCallback, useEffect, useRef, useState } from 'react';
import { parkNear } from '../../services/parkNear';
import { useAppSelector } from '../../store/appStore';
import { selectParks } from '../../store/catalogSelectors';
import { overviewCamera } from '../map/overview';
import type { SceneCamera, SceneDot } from '../map/scene';

const WALKING_ZOOM = 15.5;
/** Outside a park there is no terrain to show close up. */
const DRIVING_ZOOM = 9;

export function useMapCamera(dot: SceneDot | null, sentSomewhere: boolean) {
  const [camera, setCamera] = useState(overviewCamera);
  /** `auto` lasts until the visitor moves the map, and follows them only inside a park. */
  const [mode, setMode] = useState<'auto' | 'follow' | 'free'>(sentSomewhere ? 'free' : 'auto');
  const zoomed = useRef(false);
  const hasParks = useAppSelector(state => selectParks(state).length > 0);
  const following = !!dot && (mode === 'follow' || (mode === 'auto' && hasParks && !!parkNear(dot)));
  const [lat, lng] = following ? [dot.lat, dot.lng] : [];

  useEffect(() => {
    if (lat === undefined || lng === undefined) {
      zoomed.current = false;
      if (mode === 'auto') setCamera(overviewCamera());
      return;
    }
    const center: LatLng = { lat, lng };
    setCamera(zoomed.current ? { center } : { center, zoom: parkNear(center) ? WALKING_ZOOM : DRIVING_ZOOM });
    zoomed.current = true;
  }, [lat, lng, mode, hasParks]);

  return {
    camera,
    following,
    follow: useCallback(() => setMode('follow'), []),
    letGo: useCallback(() => setMode('free'), []),
    show: useCallback((next: SceneCamera) => {
      setMode('free');
      setCamera(next);
    }, []),
  };
}
