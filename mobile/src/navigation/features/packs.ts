// Maps saved for use with no signal.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Packs: undefined;
  }
}

export const packsFeature: AppFeature = { screens: {} };
