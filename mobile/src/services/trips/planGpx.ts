// A trip as a GPX file.
import type { GpxInput } from '@guide/core/formats';
import { toLatLng } from '@guide/core/geo';
import { type Trip } from '@guide/core/model';
import type { TrailRoute } from '@guide/core/trails';
import { campsitePlaceOf, type DayPlan } from '@guide/core/trip';
import { t } from '../../i18n';
import { type Wording } from '../../i18n/wording';
import { catalog } from '../catalog';
import { shareableStops } from './shareableStops';
import { nameOfStop } from './stops';

/** Walks are tracks and not GPX routes, which many receivers cut to a few points or route afresh. */
export function planGpx(
  trip: Trip,
  days: readonly DayPlan[],
  say: Wording,
): Required<Pick<GpxInput, 'name' | 'tracks' | 'waypoints'>> {
  const stops = days.flatMap(shareableStops);
  const track = (name: string, { line }: TrailRoute) => ({
    name,
    points: line.map(at => ({ ...toLatLng(at), alt: at[2] })),
  });
  const campsite = campsitePlaceOf(trip, catalog.get().facilities);
  return {
    name: trip.name,
    tracks: stops.flatMap(({ stop, leg, walk }) => [
      ...(leg?.by === 'trail' ? [track(t('trips.leg.to', { name: nameOfStop(stop, say) }), leg.route)] : []),
      ...(walk?.route ? [track(nameOfStop(stop, say), walk.route)] : []),
    ]),
    waypoints: [
      ...stops.flatMap(({ stop }) =>
        stop.points.slice(0, 1).map(place => ({ ...place, name: nameOfStop(stop, say), note: stop.note })),
      ),
      ...(campsite ? [{ ...campsite, name: t('trips.booking.myCampsite') }] : []),
    ],
  };
}
