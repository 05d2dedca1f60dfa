// Waits for a trip's days to be worked out.
import type { Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import type { ReactNode } from 'react';
import { useTripDays } from '../../hooks/useTrip';
import { Failure, Waiting } from '../common';

export function WithDays({ trip, children }: { trip: Trip; children(days: DayPlan[]): ReactNode }) {
  const { days, error, retry } = useTripDays(trip);
  if (error) return <Failure error={error} onRetry={retry} />;
  return days ? children(days) : <Waiting />;
}

/** The day that a link names, or the nearest that the trip has. */
export const dayIn = (days: DayPlan[], day: number | string | undefined) =>
  days[Math.max(0, Math.min(days.length - 1, Math.trunc(Number(day)) || 0))];
