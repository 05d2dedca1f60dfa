// What is picked on the Map tab. Being sent to a place picks it and shows it.
import { useEffect, useState } from 'react';
import { syncCursor } from '../../services/contentSync';
import { attempt } from '../../services/prompts';
import { waypointRecords, trackRecords } from '../../services/records';
import { useAppSelector, type StoreState } from '../../store/appStore';
import { selectCatalog, selectSyncStatus } from '../../store/catalogSelectors';
import type { SceneCamera } from '../map/scene';
import { cameraOn, pickFromRoute, pickPin, type Picked } from './picked';

/** On a first launch the phone holds only the bundled park list, which has no packs, until its sync ends. */
function selectPlacesReady(state: StoreState) {
  const { sitesLoaded, mapPacks } = selectCatalog(state);
  const status = selectSyncStatus(state);
  return sitesLoaded && (mapPacks.length > 0 || status === 'failed' || (status === 'idle' && !!syncCursor.get().since));
}

export function usePicked(target: AppRoutes['Map'], show: (camera: SceneCamera) => void) {
  const [picked, setPicked] = useState<Picked>();
  const loaded = useAppSelector(selectPlacesReady);

  useEffect(() => {
    if (!target || !loaded) return;
    void attempt(async () => {
      const found = await pickFromRoute(target);
      const camera = found && cameraOn(found);
      if (!camera) return;
      // A mapped park is shown by its trails, which a card would only cover.
      setPicked(found.kind === 'park' && found.park.trailIds.length > 0 ? undefined : found);
      show(camera);
    });
  }, [target, loaded, show]);

  // The card follows edits and deletions made on other screens.
  useEffect(() => {
    const refresh = () =>
      setPicked(current => {
        if (current?.kind === 'waypoint') return pickPin('waypoints', current.waypoint.id);
        if (current?.kind !== 'track') return current;
        const track = trackRecords.find(current.track.id);
        return track && { ...current, track };
      });
    const stops = [waypointRecords.subscribe(refresh), trackRecords.subscribe(refresh)];
    return () => stops.forEach(stop => stop());
  }, []);

  return [picked, setPicked] as const;
}
