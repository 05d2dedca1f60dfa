// Guidance and the compass.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    /** A target to point at. */
    Compass: { name: string; lat: string; lng: string } | undefined;
  }
}

export const guidanceFeature: AppFeature = { screens: {} };
