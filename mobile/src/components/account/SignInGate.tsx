// Shows its children to a signed-in visitor, and the way in to anyone else.
import type { User } from '@guide/core/model';
import type { ReactNode } from 'react';
import { useWords } from '../../hooks/useWords';
import { forgetRecoveryCode } from '../../services/account/signIn';
import { copyText } from '../../services/copyText';
import { selectRecoveryCode, selectSignedInUser } from '../../store/account';
import { useAppSelector } from '../../store/appStore';
import { palette } from '../../theme';
import { ActionButton, ButtonRow, ItemRow, Panel, Txt } from '../common';
import { CodeText } from './CodeText';
import { SignInForm } from './SignInForm';

function RecoveryCodeCard({ userId, code }: { userId: string; code: string }) {
  const { t } = useWords();
  return (
    <Panel edge={palette.warning}>
      <ItemRow icon="key-variant" iconColor={palette.warning} title={t('account.code.title')} />
      <Txt>{t('account.code.why')}</Txt>
      <CodeText code={code} />
      <ButtonRow>
        <ActionButton
          kind="outline"
          icon="content-copy"
          label={t('account.code.copy')}
          onPress={() => copyText(code)}
        />
        <ActionButton label={t('account.code.saved')} onPress={() => forgetRecoveryCode(userId)} />
      </ButtonRow>
    </Panel>
  );
}

interface SignInGateProps {
  /** Why this screen wants an account. */
  reason: string;
  children(user: User): ReactNode;
}

export function SignInGate({ reason, children }: SignInGateProps) {
  const user = useAppSelector(selectSignedInUser);
  const code = useAppSelector(selectRecoveryCode);
  if (user) return code ? <RecoveryCodeCard userId={user.id} code={code} /> : children(user);
  return (
    <>
      <Txt tone="secondary">{reason}</Txt>
      <SignInForm />
    </>
  );
}
