// Adds an emergency contact, from the phone's address book or by hand.
import { useState } from 'react';
import { contacts } from '../../device/contacts';
import type { AddressBookEntry } from '../../device/contacts.types';
import { links } from '../../device/links';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/prompts';
import { ActionButton, ButtonRow } from '../common';
import { AddressBookSheet } from './AddressBookSheet';
import { ContactSheet, type TypedContact } from './ContactSheet';

const BLANK = { name: '', phone: '', email: '' };

export function AddContactButtons() {
  const { t } = useWords();
  const [entries, setEntries] = useState<AddressBookEntry[]>();
  const [typed, setTyped] = useState<TypedContact>();

  function fillIn(contact: TypedContact) {
    setEntries(undefined);
    setTyped(contact);
  }

  async function openAddressBook() {
    const book = await contacts.list();
    if (book.outcome === 'listed') return setEntries(book.entries);
    const settings = { label: t('common.openSettings'), onPress: () => void links.openSettings() };
    toast(t(`safety.contacts.${book.outcome}`), book.outcome === 'denied' ? settings : undefined);
  }

  return (
    <>
      <ButtonRow>
        <ActionButton icon="contacts" label={t('safety.contacts.fromPhone')} onPress={openAddressBook} />
        <ActionButton kind="outline" label={t('safety.contacts.byHand')} onPress={() => fillIn(BLANK)} />
      </ButtonRow>
      {entries && <AddressBookSheet entries={entries} onPick={fillIn} onClose={() => setEntries(undefined)} />}
      {typed && <ContactSheet contact={typed} onClose={() => setTyped(undefined)} />}
    </>
  );
}
