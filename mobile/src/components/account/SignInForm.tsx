// One form for signing in, making an account and redeeming a recovery code, so that switching keeps what was typed.
import { RecoverySchema, SignInSchema, SignUpSchema, type Recovery, type SignUp } from '@guide/core/model';
import { useState } from 'react';
import type { GenericSchema } from 'valibot';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { recoverAccount, signIn, signUp } from '../../services/account/signIn';
import { selectLapsedEmail } from '../../store/account';
import { useAppSelector } from '../../store/appStore';
import { ActionButton, BoundField, Choice, Notice, Txt } from '../common';
import { PasswordField } from './PasswordField';
import { useServerForm } from './useServerForm';

type Typed = Omit<SignUp, 'language'> & Recovery;

const WAYS = {
  signIn: { schema: SignInSchema, send: signIn },
  signUp: { schema: SignUpSchema, send: signUp },
  recover: { schema: RecoverySchema, send: recoverAccount },
};
type Way = keyof typeof WAYS;

export function SignInForm() {
  const { t } = useWords();
  const online = useOnline();
  const lapsedEmail = useAppSelector(selectLapsedEmail);
  const [way, setWay] = useState<Way>('signIn');
  // Each way's schema passes on only its own fields.
  const { control, problem, submit, clearErrors } = useServerForm(WAYS[way].schema as unknown as GenericSchema<Typed>, {
    defaultValues: { email: lapsedEmail ?? '', password: '', displayName: '', recoveryCode: '' },
    send: WAYS[way].send,
    blame: { email_taken: 'email' },
  });
  function switchTo(next: Way) {
    clearErrors();
    setWay(next);
  }
  return (
    <>
      {lapsedEmail && <Notice tone="warning" text={t('account.lapsed')} />}
      {way === 'recover' ? (
        <Txt>{t('account.form.recoverHow')}</Txt>
      ) : (
        <Choice
          label={t('account.title')}
          options={[
            { value: 'signIn', label: t('account.form.returning') },
            { value: 'signUp', label: t('account.form.new') },
          ]}
          value={way}
          onChange={switchTo}
        />
      )}
      {way === 'signUp' && (
        <BoundField
          control={control}
          name="displayName"
          label={t('account.form.name')}
          hint={t('account.form.nameHint')}
          autoComplete="name"
        />
      )}
      <BoundField
        control={control}
        name="email"
        label={t('account.form.email')}
        invalid={t('account.form.emailRule')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
      />
      {way === 'recover' && (
        <BoundField
          control={control}
          name="recoveryCode"
          label={t('account.code.title')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t(way === 'recover' ? 'account.form.newPassword' : 'account.form.password')}
        isNew={way !== 'signIn'}
        onSubmitEditing={submit}
      />
      {!online && <Notice tone="warning" icon="wifi-off" text={t('common.needsConnection')} />}
      {online && problem && <Notice tone="error" text={problem} />}
      <ActionButton label={t(`account.form.${way}`)} disabled={!online} onPress={submit} />
      {way === 'signIn' && (
        <ActionButton kind="quiet" label={t('account.form.forgot')} onPress={() => switchTo('recover')} />
      )}
      {way === 'recover' && <ActionButton kind="quiet" label={t('common.cancel')} onPress={() => switchTo('signIn')} />}
    </>
  );
}
