// The places of today's plan that the visitor can be guided to, and their campsite.
import type { LatLng } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { useCampsitePlace, useVisit } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { campsiteGoal } from '../../services/guidance/goals';
import { walkOf } from '../../services/guidance/planning';
import type { WayGoal } from '../../services/guidance/state';
import { nameOfStop } from '../../services/trips/stops';
import { useAppSelector } from '../../store/appStore';
import { selectReachedStopIds } from '../../store/guidance';
import type { IconName } from '../../theme';
import { lookOfStop } from './stopLooks';
import { stopDetails } from './stopWords';

export interface VisitStop {
  id: string;
  name: string;
  icon: IconName;
  details: string;
  place: LatLng;
  walk?: DayPlan['stops'][number]['walk'];
  reached?: boolean;
  goal: WayGoal;
}

/** Null with no visit under way. */
export function useVisitStops() {
  const { t, say } = useWords();
  const visit = useVisit();
  const campsite = useCampsitePlace(visit?.trip);
  const reachedIds = useAppSelector(selectReachedStopIds);
  if (!visit) return null;
  const { trip, plan } = visit;

  const stops = plan.stops.flatMap((planned): VisitStop[] => {
    const { stop, walk } = planned;
    const { id, use } = stop;
    const [place] = stop.points;
    if (!place) return [];
    const route = walk?.route;
    const name = nameOfStop(stop, say);
    const goal: WayGoal = route
      ? { kind: 'walk', name, walk: walkOf(route), party: { use, pace: trip.pace }, stopId: id }
      : { kind: 'place', targets: [{ name, ...place }], party: { pace: trip.pace }, stopId: id };
    const details = dotted(
      route && say.distance(route.distanceM),
      route && say.duration(route.minutes * 60),
      stopDetails(planned, plan, say),
    );
    return [{ id, name, icon: lookOfStop(stop).icon, details, place, walk, goal, reached: reachedIds.includes(id) }];
  });
  if (campsite) {
    const id = `campsite ${trip.id} ${plan.day}`;
    const site = trip.booking.campsite.trim();
    stops.push({
      ...{ id, name: t('trips.booking.myCampsite'), icon: 'tent', place: campsite },
      details: site && say.facilityName({ type: 'campsite', name: site }),
      goal: { ...campsiteGoal(campsite), party: { pace: trip.pace }, stopId: id },
      reached: reachedIds.includes(id),
    });
  }
  return { trip, stops };
}
