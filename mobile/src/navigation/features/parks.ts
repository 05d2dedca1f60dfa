// Home, and the pages of parks and trails.
import { GalleryScreen } from '../../screens/GalleryScreen';
import { HomeScreen } from '../../screens/HomeScreen';
import { ParkScreen } from '../../screens/ParkScreen';
import { ParkTrailsScreen } from '../../screens/ParkTrailsScreen';
import { TrailScreen } from '../../screens/TrailScreen';
import type { AppFeature } from '../feature';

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
    Home: () => HomeScreen,
    Park: () => ParkScreen,
    ParkTrails: () => ParkTrailsScreen,
    Trail: () => TrailScreen,
    Gallery: () => GalleryScreen,
  },
};
