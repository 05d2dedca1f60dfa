// A password field whose text can be shown, for typing with cold thumbs.
import { PASSWORD_MIN } from '@guide/core/model';
import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useWords } from '../../hooks/useWords';
import { BoundField, CheckRow } from '../common';

interface PasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** One that is being chosen, not recalled. */
  isNew?: boolean;
  onSubmitEditing(): void;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: PasswordFieldProps<Values, Output>) {
  const { t } = useWords();
  const [shown, setShown] = useState(false);
  const rule = t('account.form.passwordRule', { least: PASSWORD_MIN });
  return (
    <>
      <BoundField
        {...field}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        hint={isNew ? rule : undefined}
        invalid={rule}
      />
      <CheckRow label={t('account.form.showPassword')} checked={shown} onChange={setShown} />
    </>
  );
}
