// The icon and colour of each kind of stop.
import type { TripStop } from '@guide/core/model';
import { facilityOf } from '../../services/trips/stops';
import { FACILITY_LOOKS, mapInk, palette, type IconName } from '../../theme';

export function lookOfStop(stop: TripStop): { icon: IconName; edge: string } {
  if (stop.kind === 'event') return { icon: 'calendar-star', edge: palette.link };
  if (stop.kind === 'waypoint') return { icon: 'camera-marker-outline', edge: palette.heading };
  if (stop.kind === 'facility')
    return { icon: FACILITY_LOOKS[facilityOf(stop)?.type ?? 'other'].icon, edge: palette.accent };
  return { icon: stop.use === 'bike' ? 'bike' : 'hiking', edge: mapInk.route };
}
