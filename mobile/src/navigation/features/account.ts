// Accounts and backup.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Account: undefined;
  }
}

export const accountFeature: AppFeature = { screens: {} };
