// The My Trips journal.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    MyTrips: { section?: 'journal' | 'tracks' | 'waypoints' | 'maps' } | undefined;
    Visit: { visitId: string };
  }
}

export const journalFeature: AppFeature = {
  screens: {
    MyTrips: onDemand(async () => (await import('../../screens/MyTripsScreen')).MyTripsScreen),
    Visit: onDemand(async () => (await import('../../screens/VisitScreen')).VisitScreen),
  },
};
