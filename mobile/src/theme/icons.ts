// Which icon and ink stand for which thing, wherever it appears.
import type { FacilityType, Severity, TrackActivity, WaypointKind } from '@guide/core/model';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import { mapInk, palette } from './palette';

export type IconName = MaterialDesignIconsIconName;

/** The icons that a map pin can carry. The terrain page holds a drawing of each. */
export type PinIcon = Extract<
  IconName,
  | 'account'
  | 'alert'
  | 'binoculars'
  | 'calendar-star'
  | 'car'
  | 'close'
  | 'flag'
  | 'flag-checkered'
  | 'flower'
  | 'hiking'
  | 'home-roof'
  | 'human-male-female'
  | 'image-filter-hdr'
  | 'information-variant'
  | 'map-marker'
  | 'map-marker-star'
  | 'parking'
  | 'paw'
  | 'pine-tree'
  | 'ruler'
  | 'sail-boat'
  | 'table-picnic'
  | 'tent'
  | 'water'
>;

export const FACILITY_LOOKS: Record<FacilityType, { icon: PinIcon; ink: string }> = {
  campground: { icon: 'tent', ink: mapInk.camp },
  campsite: { icon: 'tent', ink: mapInk.camp },
  restroom: { icon: 'human-male-female', ink: mapInk.service },
  boat_ramp: { icon: 'sail-boat', ink: mapInk.service },
  trailhead: { icon: 'hiking', ink: mapInk.nature },
  visitor_center: { icon: 'information-variant', ink: mapInk.service },
  parking: { icon: 'parking', ink: mapInk.service },
  water: { icon: 'water', ink: mapInk.service },
  viewpoint: { icon: 'binoculars', ink: mapInk.nature },
  picnic: { icon: 'table-picnic', ink: mapInk.camp },
  shelter: { icon: 'home-roof', ink: mapInk.camp },
  other: { icon: 'map-marker-star', ink: mapInk.nature },
};

export const WAYPOINT_ICONS: Record<WaypointKind, PinIcon> = {
  plant: 'flower',
  animal: 'paw',
  view: 'image-filter-hdr',
  other: 'map-marker',
};

export const TRACK_ICONS: Record<TrackActivity, IconName> = { hike: 'hiking', run: 'run', bike: 'bike' };

export const SEVERITY_LOOKS: Record<Severity, { icon: IconName; ink: string }> = {
  info: { icon: 'information', ink: palette.link },
  warning: { icon: 'alert-circle', ink: palette.warning },
  critical: { icon: 'alert', ink: palette.destructiveText },
};
