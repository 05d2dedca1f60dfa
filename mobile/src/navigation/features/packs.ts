// Maps saved for use with no signal.
import { PacksScreen } from '../../screens/PacksScreen';
import { startPacks } from '../../services/packs/startPacks';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Packs: undefined;
  }
}

export const packsFeature: AppFeature = { screens: { Packs: () => PacksScreen }, start: () => startPacks() };
