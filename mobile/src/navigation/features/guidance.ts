// Guidance and the compass.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    /** A target to point at. With a group and a user, it follows that friend. */
    Compass: { name: string; lat: string; lng: string; groupId?: string; userId?: string } | undefined;
  }
}

export const guidanceFeature: AppFeature = {
  screens: { Compass: onDemand(async () => (await import('../../screens/CompassScreen')).CompassScreen) },
  Banner: onDemand(async () => (await import('../../components/guidance/WayBanner')).WayBanner),
  async start() {
    const { watchOutings } = await import('../../services/guidance/outingWatch');
    const { restoreGuidance } = await import('../../services/guide');
    watchOutings();
    return restoreGuidance();
  },
};
