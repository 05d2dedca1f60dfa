// Browsers cannot list the address book.
import type { Contacts } from './contacts.types';

export const contacts: Contacts = { list: async () => ({ outcome: 'unavailable' }) };
