// Every park as a pin. Close in, a park that has trails is shown by those instead.
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectParks } from '../../store/catalogSelectors';
import type { SceneLayer } from './scene';
import { parkPin } from './sceneParts';
import { DETAIL_ZOOM } from './useParkLayers';

export function useParkPinLayer(zoom = 0): SceneLayer {
  const { say } = useWords();
  const parks = useAppSelector(selectParks);
  const close = zoom >= DETAIL_ZOOM + 1;
  return useMemo(
    () => ({
      id: 'parks',
      clustered: true,
      pins: parks.filter(park => !close || park.trailIds.length === 0).map(park => parkPin(park, say)),
    }),
    [parks, close, say],
  );
}
