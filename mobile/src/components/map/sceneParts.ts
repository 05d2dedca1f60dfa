// The lines and pins that several screens draw.
import { toLatLng, toPosition } from '@guide/core/geo';
import type { Facility, FacilityType, LatLng, Park, PlacedWaypoint, Position } from '@guide/core/model';
import { t } from '../../i18n';
import type { Wording } from '../../i18n/wording';
import { waypointThumbPath } from '../../services/waypointFiles';
import { FACILITY_LOOKS, mapInk, WAYPOINT_ICONS } from '../../theme';
import type { SceneLine, ScenePin } from './scene';

export const routeLine = (id: string, path: readonly Position[]): SceneLine => ({
  id,
  path,
  color: mapInk.route,
  casing: mapInk.casing,
  width: 5,
});

export const trackLine = (id: string, path: readonly Position[]): SceneLine => ({
  id,
  path,
  color: mapInk.track,
  casing: '#FFFFFF',
  width: 4,
});

/** Dotted, so that nobody takes it for a trail. */
export const straightLine = (id: string, from: LatLng, to: LatLng): SceneLine => ({
  id,
  path: [toPosition(from), toPosition(to)],
  color: mapInk.casing,
  width: 3.5,
  dash: 'dotted',
});

export function endPins(path: readonly Position[]): ScenePin[] {
  if (path.length === 0) return [];
  return [
    {
      id: 'end',
      ...toLatLng(path[path.length - 1]),
      icon: 'flag-checkered',
      color: mapInk.nature,
      spoken: t('map.pins.end'),
    },
    { id: 'start', ...toLatLng(path[0]), icon: 'flag', color: mapInk.nature, spoken: t('map.pins.start') },
  ];
}

export function parkPin(park: Park, say: Wording): ScenePin {
  const label = say.parkName(park);
  return { id: park.id, lat: park.lat, lng: park.lng, icon: 'pine-tree', color: mapInk.nature, label, spoken: label };
}

/** What a visitor looks for first appears first. */
const FACILITY_ZOOMS: Record<FacilityType, number> = {
  campground: 12,
  visitor_center: 12.25,
  parking: 12.5,
  viewpoint: 12.75,
  other: 12.75,
  trailhead: 13,
  boat_ramp: 13.25,
  restroom: 14,
  shelter: 14,
  water: 14.25,
  picnic: 14.5,
  campsite: 16,
};

export function facilityPin(facility: Facility, say: Wording): ScenePin {
  const { id, lat, lng, name, type } = facility;
  const { icon, ink } = FACILITY_LOOKS[type];
  const pin = { id, lat, lng, color: ink, spoken: say.facilityName(facility), minZoom: FACILITY_ZOOMS[type] };
  const number = type === 'campsite' ? /[A-Z]?\d{1,3}[A-Z]?$/i.exec(name)?.[0] : undefined;
  return number ? { ...pin, text: number } : { ...pin, icon, label: name || undefined };
}

export function waypointPin({ id, lat, lng, title, type, photos }: PlacedWaypoint): ScenePin {
  const image = photos.length > 0 ? waypointThumbPath(id, photos[0].id) : undefined;
  return { id, lat, lng, image, icon: WAYPOINT_ICONS[type], color: mapInk.camp, spoken: title };
}
