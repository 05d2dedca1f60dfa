// SOS and emergency contacts.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Sos: undefined;
    Contacts: undefined;
  }
}

export const safetyFeature: AppFeature = { screens: {} };
