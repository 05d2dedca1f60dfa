// The visitor's groups, and the ways to get one.
import type { FriendGroup } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { usePolled } from '../../hooks/usePolled';
import { useWords } from '../../hooks/useWords';
import { refreshGroups } from '../../services/friends/groups';
import { useAppSelector } from '../../store/appStore';
import { selectFriends } from '../../store/friends';
import { palette } from '../../theme';
import { ActionButton, ButtonRow, ItemCard, NothingHere, Txt, Waiting } from '../common';
import { JoinGroupSheet, NewGroupSheet } from './GroupSheets';
import { ReachNotice } from './ReachNotice';

export function GroupList() {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const online = useOnline();
  const { groups, shares } = useAppSelector(selectFriends);
  const refreshing = usePolled(refreshGroups, MINUTE_MS);
  const [sheet, setSheet] = useState<'create' | 'join' | null>(null);
  const onClose = () => setSheet(null);
  function open({ id }: FriendGroup) {
    onClose();
    navigate('FriendGroup', { groupId: id });
  }
  return (
    <>
      <ReachNotice {...refreshing} />
      {!groups && online && !refreshing.error && <Waiting />}
      {groups?.length === 0 && (
        <NothingHere icon="account-group" title={t('friends.none.title')} body={t('friends.none.body')} />
      )}
      {groups?.map(group => {
        const share = shares.find(({ groupId }) => groupId === group.id);
        return (
          <ItemCard
            key={group.id}
            edge={share ? palette.accent : palette.outline}
            icon="account-group"
            title={group.name}
            details={t('friends.members.count', { count: group.members.length })}
            highlight={share && t('friends.share.until', { time: say.time(share.endsAtMs) })}
            onPress={() => open(group)}
          />
        );
      })}
      <ButtonRow>
        <ActionButton
          kind="outline"
          label={t('friends.join.title')}
          disabled={!online}
          onPress={() => setSheet('join')}
        />
        <ActionButton label={t('friends.create.title')} disabled={!online} onPress={() => setSheet('create')} />
      </ButtonRow>
      <Txt variant="detail">{t('friends.privacy')}</Txt>
      {sheet === 'create' && <NewGroupSheet onDone={open} onClose={onClose} />}
      {sheet === 'join' && <JoinGroupSheet onDone={open} onClose={onClose} />}
    </>
  );
}
