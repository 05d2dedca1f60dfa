// The Map tab.
import { MapScreen } from '../../screens/MapScreen';
import type { AppFeature } from '../feature';

export const mapFeature: AppFeature = { screens: { Map: () => MapScreen } };
