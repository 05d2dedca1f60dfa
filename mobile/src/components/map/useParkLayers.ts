// The trails, roads and facilities of the parks in view, as layers.
import { bboxesOverlap, nearestFirst, toLatLng } from '@guide/core/geo';
import type { Facility, Park, Trail } from '@guide/core/model';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useClosedTrailIds } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { loadParkSegments } from '../../services/parkLines';
import { parkExtent } from '../../services/parkNear';
import { attempt } from '../../services/prompts';
import { useAppSelector } from '../../store/appStore';
import { selectFacilities, selectParks, selectTrails } from '../../store/catalogSelectors';
import { mapInk } from '../../theme';
import type { SceneLayer, ScenePin, SceneView } from './scene';
import { facilityPin } from './sceneParts';
import { lookOf } from './trailLooks';

/** Further out than this, a park is only a pin. */
export const DETAIL_ZOOM = 11;
const PARKS_AT_ONCE = 4;

export interface ParkDetail {
  trails: boolean;
  facilities: boolean;
  campgrounds: boolean;
}

const isCamping = ({ type }: Facility) => type === 'campground' || type === 'campsite';

export function useParksInView(view: SceneView | undefined) {
  const parks = useAppSelector(selectParks);
  const found = useMemo(() => {
    if (!view || view.zoom < DETAIL_ZOOM) return [];
    const overlapping = parks.filter(park => bboxesOverlap(parkExtent(park), view.bbox));
    return nearestFirst(view.center, overlapping)
      .slice(0, PARKS_AT_ONCE)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }, [parks, view]);
  // The same array for as long as the same parks are in view, so that panning rebuilds nothing.
  const [steady, setSteady] = useState(found);
  if (!shallowEqual(steady, found)) setSteady(found);
  return steady;
}

export function useParkLayers(parks: readonly Park[], detail: ParkDetail): SceneLayer[] {
  const { t, say } = useWords();
  const trails = useAppSelector(selectTrails);
  const allFacilities = useAppSelector(selectFacilities);
  const closedIds = useClosedTrailIds();
  const [segments, setSegments] = useState<Trail[]>([]);

  useEffect(() => {
    let wanted = true;
    void attempt(async () => {
      const loaded = await Promise.all(detail.trails ? parks.map(park => loadParkSegments(park.id)) : []);
      if (wanted) setSegments(loaded.flat());
    });
    return () => void (wanted = false);
  }, [parks, trails, detail.trails]);

  const lineLayers = useMemo(() => {
    const lineOf = (segment: Trail) => {
      const closed = closedIds.has(segment.id);
      const label = closed ? t('map.closedTrail', { name: say.trailName(segment) }) : segment.name || undefined;
      return { id: segment.id, path: segment.geometry.coordinates, label, tappable: true, ...lookOf(segment, closed) };
    };
    const barrierOf = (segment: Trail): ScenePin => {
      const path = segment.geometry.coordinates;
      const spoken = t('map.closedTrail', { name: say.trailName(segment) });
      return {
        id: segment.id,
        ...toLatLng(path[path.length >> 1]),
        icon: 'close',
        color: mapInk.closed,
        spoken,
        minZoom: 11.5,
      };
    };
    const pins = segments.filter(segment => closedIds.has(segment.id)).map(barrierOf);
    return [
      { id: 'roads', lines: segments.filter(segment => segment.kind === 'road').map(lineOf) },
      { id: 'trails', lines: segments.filter(segment => segment.kind === 'trail').map(lineOf), pins },
    ];
  }, [segments, closedIds, t, say]);

  const facilityLayer = useMemo(() => {
    const shown = (facility: Facility) =>
      parks.some(park => park.id === facility.parkId) && (isCamping(facility) ? detail.campgrounds : detail.facilities);
    return { id: 'facilities', pins: allFacilities.filter(shown).map(facility => facilityPin(facility, say)) };
  }, [parks, allFacilities, detail.campgrounds, detail.facilities, say]);

  return useMemo(() => [...lineLayers, facilityLayer], [lineLayers, facilityLayer]);
}
