// The friend finder's groups, behind the sign-in gate.
import { SignInGate } from '../components/account/SignInGate';
import { Page } from '../components/common';
import { GroupList } from '../components/friends/GroupList';
import { useWords } from '../hooks/useWords';

export function FriendsScreen() {
  const { t } = useWords();
  return (
    <Page title={t('friends.title')}>
      <SignInGate reason={t('friends.why')}>{() => <GroupList />}</SignInGate>
    </Page>
  );
}
