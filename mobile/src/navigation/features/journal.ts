// The My Trips journal.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    MyTrips: undefined;
  }
}

export const journalFeature: AppFeature = { screens: {} };
