// The My Trips journal.
import { MyTripsScreen } from '../../screens/MyTripsScreen';
import { VisitScreen } from '../../screens/VisitScreen';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    MyTrips: { section?: 'journal' | 'tracks' | 'waypoints' | 'maps' } | undefined;
    Visit: { visitId: string };
  }
}

export const journalFeature: AppFeature = { screens: { MyTrips: () => MyTripsScreen, Visit: () => VisitScreen } };
