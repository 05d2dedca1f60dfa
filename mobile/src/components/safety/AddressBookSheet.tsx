// Picks a name and number from the phone's address book.
import { phraseKey } from '@guide/core/search';
import { useState } from 'react';
import type { AddressBookEntry } from '../../device/contacts.types';
import { useWords } from '../../hooks/useWords';
import { ItemRow, QueryBox, Sheet, Txt } from '../common';
import { type TypedContact } from './ContactSheet';

const LISTED_MAX = 40;

export function AddressBookSheet({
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
