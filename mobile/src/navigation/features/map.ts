// The Map tab.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

export const mapFeature: AppFeature = {
  screens: { Map: onDemand(async () => (await import('../../screens/MapScreen')).MapScreen) },
};
