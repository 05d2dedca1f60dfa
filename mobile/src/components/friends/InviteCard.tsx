// A group's invite code, to send or, for its owner, to replace.
import { GROUP_MEMBERS_MAX, type FriendGroup } from '@guide/core/model';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { replaceInviteCode } from '../../services/friends/groups';
import { shareOut } from '../../services/sharing/shareOut';
import { CodeText } from '../account/CodeText';
import { ActionButton, ButtonRow, Group, Panel, Txt } from '../common';

export function InviteCard({ group, isOwner, nowMs }: { group: FriendGroup; isOwner: boolean; nowMs: number }) {
  const { t, say } = useWords();
  const online = useOnline();
  const { id, name, inviteCode: code, inviteExpiresAt, members } = group;
  const time = say.dateTime(inviteExpiresAt);
  const full = members.length >= GROUP_MEMBERS_MAX;
  const usable = !full && Date.parse(inviteExpiresAt) > nowMs;
  const send = () => shareOut({ title: name, text: t('friends.invite.message', { name, code, time }) });
  return (
    <Group title={t('friends.invite.title')}>
      <Panel>
        {usable && <CodeText code={code} />}
        <Txt variant="detail" centred>
          {usable
            ? t('friends.invite.until', { time })
            : full
              ? t('account.refusals.group_full', { limit: GROUP_MEMBERS_MAX })
              : t(isOwner ? 'friends.invite.expired' : 'friends.invite.askOwner')}
        </Txt>
        <ButtonRow>
          {isOwner && !full && (
            <ActionButton
              kind="outline"
              label={t('friends.invite.replace')}
              disabled={!online}
              onPress={() => replaceInviteCode(id)}
            />
          )}
          {usable && <ActionButton icon="share-variant" label={t('friends.invite.send')} onPress={send} />}
        </ButtonRow>
      </Panel>
    </Group>
  );
}
