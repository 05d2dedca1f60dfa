// Guidance and the compass.
import { WayBanner } from '../../components/guidance/WayBanner';
import { CompassScreen } from '../../screens/CompassScreen';
import { watchOutings } from '../../services/guidance/outingWatch';
import { restoreGuidance } from '../../services/guide';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    /** A target to point at. With a group and a user, it follows that friend. */
    Compass: { name: string; lat: string; lng: string; groupId?: string; userId?: string } | undefined;
  }
}

export const guidanceFeature: AppFeature = {
  screens: { Compass: () => CompassScreen },
  Banner: () => WayBanner,
  start() {
    watchOutings();
    return restoreGuidance();
  },
};
