// One friend group.
import { NothingHere, Page } from '../components/common';
import { GroupView } from '../components/friends/GroupView';
import { useWords } from '../hooks/useWords';
import { selectSignedInUser } from '../store/account';
import { useAppSelector } from '../store/appStore';
import { selectFriends } from '../store/friends';
import { FriendsScreen } from './FriendsScreen';

export function FriendGroupScreen({ route }: ScreenProps<'FriendGroup'>) {
  const { t } = useWords();
  const user = useAppSelector(selectSignedInUser);
  const { groups } = useAppSelector(selectFriends);
  const group = groups?.find(({ id }) => id === route.params?.groupId);
  if (!user || !groups) return <FriendsScreen />;
  return (
    <Page title={group?.name ?? t('friends.title')}>
      {group ? (
        <GroupView key={group.id} group={group} userId={user.id} />
      ) : (
        <NothingHere icon="account-group" title={t('friends.gone.title')} body={t('friends.gone.body')} />
      )}
    </Page>
  );
}
