// Which of a plan's places may leave the phone.
import { privacyOf, type TripStop } from '@guide/core/model';
import { type DayPlan, type PlannedStop } from '@guide/core/trip';
import { waypointRecords } from '../records';

/** A waypoint whose place is not shared elsewhere is not given away by a plan either. */
export function isSecret({ kind, refId }: TripStop): boolean {
  const waypoint = waypointRecords.find(refId ?? '');
  return kind === 'waypoint' && (!waypoint || privacyOf(waypoint) !== 'exact');
}

export function shareableStops({ stops }: DayPlan): PlannedStop[] {
  let afterSecret = false;
  return stops.map(planned => {
    const secret = isSecret(planned.stop);
    const leg = secret || afterSecret ? null : planned.leg;
    if (planned.stop.points.length > 0) afterSecret = secret;
    return { ...planned, leg, stop: secret ? { ...planned.stop, points: [] } : planned.stop };
  });
}
