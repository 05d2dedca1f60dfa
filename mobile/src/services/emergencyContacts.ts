// The people whom an SOS goes to. They are never sent to the server.
import { t } from '../i18n';
import { persisted } from './persisted';
import { VisitorError } from './prompts';

export const EMERGENCY_CONTACTS_MAX = 5;

export interface EmergencyContact {
  id: string;
  name: string;
  /** In E.164. */
  phone: string;
  email: string | null;
}

export const emergencyContacts = persisted<EmergencyContact[]>('emergencyContacts', []);

export async function saveEmergencyContact(contact: EmergencyContact): Promise<void> {
  const saved = emergencyContacts.get();
  const others = saved.filter(({ id }) => id !== contact.id);
  const twin = others.find(({ phone }) => phone === contact.phone);
  if (twin) throw new VisitorError(t('safety.contacts.duplicate', { name: twin.name }));
  if (others.length >= EMERGENCY_CONTACTS_MAX)
    throw new VisitorError(t('safety.contacts.full', { limit: EMERGENCY_CONTACTS_MAX }));
  await emergencyContacts.set(
    others.length < saved.length ? saved.map(old => (old.id === contact.id ? contact : old)) : [...saved, contact],
  );
}

export const removeEmergencyContact = (id: string) =>
  emergencyContacts.set(emergencyContacts.get().filter(contact => contact.id !== id));
