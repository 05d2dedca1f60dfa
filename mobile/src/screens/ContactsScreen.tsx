// The people whom an SOS goes to.
import { readablePhone } from '@guide/core/phone';
import { useState } from 'react';
import { GlyphButton, ItemCard, NothingHere, Page, Txt } from '../components/common';
import { AddContactButtons } from '../components/safety/AddContactButtons';
import { ContactSheet, type TypedContact } from '../components/safety/ContactSheet';
import { useWords } from '../hooks/useWords';
import { dotted } from '../i18n/wording';
import { EMERGENCY_CONTACTS_MAX, removeEmergencyContact } from '../services/emergencyContacts';
import { askToDelete } from '../services/prompts';
import { useAppSelector } from '../store/appStore';
import { selectEmergencyContacts } from '../store/safety';
import { palette } from '../theme';

export function ContactsScreen() {
  const { t } = useWords();
  const contacts = useAppSelector(selectEmergencyContacts);
  const [editing, setEditing] = useState<TypedContact>();
  const limit = { limit: EMERGENCY_CONTACTS_MAX };
  return (
    <Page title={t('safety.contacts.title')}>
      {contacts.length === 0 ? (
        <NothingHere
          icon="account-heart-outline"
          title={t('safety.contacts.emptyTitle')}
          body={t('safety.contacts.about', limit)}
        />
      ) : (
        <Txt tone="secondary">{t('safety.contacts.about', limit)}</Txt>
      )}
      {contacts.map(({ id, name, phone, email }) => (
        <ItemCard
          key={id}
          icon="account"
          title={name}
          details={dotted(readablePhone(phone), email)}
          onPress={() => setEditing({ id, name, phone: readablePhone(phone), email: email ?? '' })}
          trailing={
            <GlyphButton
              icon="trash-can-outline"
              color={palette.destructiveText}
              label={t('safety.contacts.deleteNamed', { name })}
              onPress={async () => (await askToDelete(name)) && removeEmergencyContact(id)}
            />
          }
        />
      ))}
      {contacts.length < EMERGENCY_CONTACTS_MAX ? (
        <AddContactButtons />
      ) : (
        <Txt variant="detail">{t('safety.contacts.full', limit)}</Txt>
      )}
      {editing && <ContactSheet contact={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
