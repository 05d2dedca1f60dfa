// The phone's address book. The library has no system picker, so the app lists it.
import SystemContacts, { type Contact } from 'react-native-contacts';
import type { AddressBookEntry, Contacts } from './contacts.types';
import { permissions } from './permissions';

const mobileFirst = ({ label }: { label: string }) => (/mobile|m[oó]vil|cel|iphone/i.test(label) ? 0 : 1);

function toEntry(contact: Contact): AddressBookEntry {
  const phones = [...contact.phoneNumbers].sort((a, b) => mobileFirst(a) - mobileFirst(b)).map(({ number }) => number);
  // Only Android has a display name.
  const name = contact.displayName || [contact.givenName, contact.familyName].filter(Boolean).join(' ');
  return {
    id: contact.recordID,
    name: name || contact.company || phones[0],
    phones: [...new Set(phones)],
    emails: contact.emailAddresses.map(({ email }) => email),
  };
}

export const contacts: Contacts = {
  async list() {
    // Android crashes on reading contacts without permission.
    if ((await permissions.request('contacts')) !== 'granted') return { outcome: 'denied' };
    const reachable = (await SystemContacts.getAllWithoutPhotos()).filter(contact => contact.phoneNumbers.length > 0);
    const { compare } = new Intl.Collator();
    return { outcome: 'listed', entries: reachable.map(toEntry).sort((a, b) => compare(a.name, b.name)) };
  },
};
