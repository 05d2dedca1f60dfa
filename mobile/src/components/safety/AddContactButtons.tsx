// Adds an emergency contact, from the phone's address book or by hand.
import { phraseKey } from '@guide/core/search';
import { useState } from 'react';
import { contacts } from '../../device/contacts';
import type { AddressBookEntry } from '../../device/contacts.types';
import { links } from '../../device/links';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/prompts';
import { ActionButton, ButtonRow, ItemRow, QueryBox, Sheet, Txt } from '../common';
import { ContactSheet, type TypedContact } from './ContactSheet';

const BLANK = { name: '', phone: '', email: '' };
const LISTED_MAX = 40;

function AddressBookSheet({
  entries,
  onPick,
  onClose,
}: {
  entries: AddressBookEntry[];
  onPick(contact: TypedContact): void;
  onClose(): void;
}) {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const found = entries
    .filter(({ name }) => phraseKey(name).includes(phraseKey(query)))
    .slice(0, LISTED_MAX)
    .flatMap(({ id, name, phones, emails }) =>
      [...new Set(phones)].map(phone => ({ key: id + phone, name, phone, email: emails[0] ?? '' })),
    );
  return (
    <Sheet visible title={t('safety.contacts.fromPhone')} onClose={onClose}>
      <QueryBox value={query} onChangeText={setQuery} placeholder={t('safety.contacts.find')} />
      {found.length === 0 && <Txt tone="secondary">{t('safety.contacts.noneFound')}</Txt>}
      {found.map(({ key, ...contact }) => (
        <ItemRow
          key={key}
          icon="account"
          title={contact.name}
          details={contact.phone}
          onPress={() => onPick(contact)}
        />
      ))}
    </Sheet>
  );
}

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
