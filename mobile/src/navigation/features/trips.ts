// Trip planning.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Trip: { tripId: string };
    PlanTrip: { parkId?: string; tripId?: string } | undefined;
    Compare: { parkIds?: string } | undefined;
  }
}

export const tripsFeature: AppFeature = { screens: {} };
