// SOS and emergency contacts.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Sos: undefined;
    Contacts: undefined;
  }
}

export const safetyFeature: AppFeature = {
  screens: {
    Sos: onDemand(async () => (await import('../../screens/SosScreen')).SosScreen),
    Contacts: onDemand(async () => (await import('../../screens/ContactsScreen')).ContactsScreen),
  },
};
