// The My Trips journal.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    MyTrips: { section?: 'journal' | 'tracks' | 'waypoints' | 'maps' } | undefined;
    Visit: { visitId: string };
  }
}

export const journalFeature: AppFeature = { screens: {} };
