// The phone's address book.

export interface AddressBookEntry {
  id: string;
  name: string;
  /** As the visitor typed them, mobile numbers first. */
  phones: string[];
  emails: string[];
}

export type AddressBook =
  { outcome: 'listed'; entries: AddressBookEntry[] } | { outcome: 'denied' } | { outcome: 'unavailable' };

export interface Contacts {
  /** Asks for permission if need be. Gives those with a phone number, by name. */
  list(): Promise<AddressBook>;
}
