// The form for one emergency contact. It takes a number as people write it.
import { TitleSchema } from '@guide/core/model';
import { typedPhoneToE164 } from '@guide/core/phone';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { newId } from '../../device/newId';
import { useWords } from '../../hooks/useWords';
import { saveEmergencyContact } from '../../services/emergencyContacts';
import { ActionButton, BoundField, Sheet } from '../common';

const ContactForm = v.object({
  name: TitleSchema,
  phone: v.pipe(v.string(), v.nonEmpty(), v.transform(typedPhoneToE164), v.string()),
  email: v.pipe(
    v.string(),
    v.transform(text => text.trim() || null),
    v.nullable(v.pipe(v.string(), v.rfcEmail())),
  ),
});

export type TypedContact = v.InferInput<typeof ContactForm> & { id?: string };

export function ContactSheet({ contact, onClose }: { contact: TypedContact; onClose(): void }) {
  const { t } = useWords();
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(ContactForm), defaultValues: contact });
  const save = handleSubmit(async values => {
    await saveEmergencyContact({ id: contact.id ?? newId(), ...values });
    onClose();
  });
  return (
    <Sheet
      visible
      title={t(contact.id ? 'safety.contacts.edit' : 'safety.contacts.add')}
      onClose={onClose}
      holdsTyping
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      <BoundField control={control} name="name" label={t('common.name')} autoComplete="name" />
      <BoundField
        control={control}
        name="phone"
        label={t('safety.contacts.phone')}
        invalid={t('safety.contacts.badPhone')}
        keyboardType="phone-pad"
      />
      <BoundField
        control={control}
        name="email"
        label={t('safety.contacts.email')}
        invalid={t('safety.contacts.badEmail')}
        keyboardType="email-address"
        autoCapitalize="none"
      />
    </Sheet>
  );
}
