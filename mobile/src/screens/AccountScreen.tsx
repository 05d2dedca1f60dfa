// The account: the way in, or its backup and the ways out.
import { AccountDetails } from '../components/account/AccountDetails';
import { SignInGate } from '../components/account/SignInGate';
import { Page } from '../components/common';
import { useWords } from '../hooks/useWords';

export function AccountScreen() {
  const { t } = useWords();
  return (
    <Page title={t('account.title')}>
      <SignInGate reason={t('account.why')}>{user => <AccountDetails user={user} />}</SignInGate>
    </Page>
  );
}
