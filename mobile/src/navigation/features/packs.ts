// Maps saved for use with no signal.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Packs: undefined;
  }
}

export const packsFeature: AppFeature = {
  screens: { Packs: onDemand(async () => (await import('../../screens/PacksScreen')).PacksScreen) },
  start: async () => (await import('../../services/packs/startPacks')).startPacks(),
};
