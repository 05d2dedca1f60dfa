// Home, and the pages of parks and trails.
import { HomeScreen } from '../../screens/HomeScreen';
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Home: undefined;
    Park: { parkId: string };
    ParkTrails: { parkId: string };
    Trail: { trailId: string };
    Gallery: { parkId: string; photoId?: string };
  }
}

export const parksFeature: AppFeature = {
  screens: {
    Home: HomeScreen,
    Park: onDemand(async () => (await import('../../screens/ParkScreen')).ParkScreen),
    ParkTrails: onDemand(async () => (await import('../../screens/ParkTrailsScreen')).ParkTrailsScreen),
    Trail: onDemand(async () => (await import('../../screens/TrailScreen')).TrailScreen),
    Gallery: onDemand(async () => (await import('../../screens/GalleryScreen')).GalleryScreen),
  },
};
