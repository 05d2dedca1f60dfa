// One group: where its members are, the visitor's own share, and the invite.
import type { FriendGroup, LocationShare } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useLiveFix } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { leaveGroup } from '../../services/friends/ownShares';
import { askYesOrNo } from '../../services/prompts';
import { isFresh } from '../../services/whereabouts';
import { ActionButton } from '../common';
import { useOpenCompass } from '../guidance/useOpenCompass';
import { FriendsMap } from './FriendsMap';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { ReachNotice } from './ReachNotice';
import { SharePanel } from './SharePanel';
import { friendTarget } from './useFriendTarget';
import { useGroupPositions } from './useGroupPositions';

const CLOCK_MS = 5000;

export function GroupView({ group, userId }: { group: FriendGroup; userId: string }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const openCompass = useOpenCompass();
  const nowMs = useNow(CLOCK_MS);
  const fix = useLiveFix();
  const own = isFresh(fix, nowMs) ? fix : null;
  const { others, elsewhere, ...reach } = useGroupPositions(group, userId, nowMs);

  const onPick = (share: LocationShare) =>
    openCompass(friendTarget(share, say), { groupId: group.id, userId: share.userId });

  async function leave() {
    const question = { title: t('friends.leave.title', { name: group.name }), body: t('friends.leave.body') };
    if (!(await askYesOrNo({ ...question, yes: t('friends.leave.confirm'), destructive: true }))) return;
    navigation.goBack();
    await leaveGroup(group.id);
  }

  return (
    <>
      <ReachNotice {...reach} />
      {!!others?.length && <FriendsMap positions={others} own={own} nowMs={nowMs} onPick={onPick} />}
      <SharePanel group={group} elsewhere={elsewhere} hasFix={!!own} nowMs={nowMs} />
      <MemberList group={group} userId={userId} positions={others} own={own} nowMs={nowMs} onPick={onPick} />
      <InviteCard group={group} isOwner={group.ownerId === userId} nowMs={nowMs} />
      <ActionButton kind="quietDestructive" icon="exit-run" label={t('friends.leave.button')} onPress={leave} />
    </>
  );
}
