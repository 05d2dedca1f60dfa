// SOS and emergency contacts.
import { ContactsScreen } from '../../screens/ContactsScreen';
import { SosScreen } from '../../screens/SosScreen';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Sos: undefined;
    Contacts: undefined;
  }
}

export const safetyFeature: AppFeature = { screens: { Sos: () => SosScreen, Contacts: () => ContactsScreen } };
