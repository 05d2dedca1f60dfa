// Confirms the deletion of the account with its password.
import { AccountDeletionSchema } from '@guide/core/model';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { deleteAccount } from '../../services/account/waysOut';
import { toast } from '../../services/prompts';
import { CheckRow, Txt } from '../common';
import { FormSheet } from './FormSheet';
import { PasswordField } from './PasswordField';
import { useServerForm } from './useServerForm';

export function DeleteAccountSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useWords();
  const [keepOnPhone, setKeepOnPhone] = useState(false);
  const { control, problem, submit } = useServerForm(AccountDeletionSchema, {
    defaultValues: { password: '' },
    async send({ password }) {
      await deleteAccount(password, keepOnPhone);
      toast(t('account.remove.done'));
    },
    blame: { wrong_password: 'password' },
  });
  return (
    <FormSheet
      title={t('account.remove.title')}
      problem={problem}
      action={{ label: t('account.remove.confirm'), kind: 'destructive', onPress: submit }}
      onClose={onClose}
    >
      <Txt>{t('account.remove.body', { email })}</Txt>
      <CheckRow label={t('account.remove.keep')} checked={keepOnPhone} onChange={setKeepOnPhone} />
      <PasswordField control={control} name="password" label={t('account.form.password')} onSubmitEditing={submit} />
    </FormSheet>
  );
}
