// A group's other members, with how far away each was, and when.
import { bearingBetween, metresBetween } from '@guide/core/geo';
import {
  GROUP_MEMBERS_MAX,
  type FriendGroup,
  type GroupMember,
  type LatLng,
  type LocationShare,
} from '@guide/core/model';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { removeMember } from '../../services/friends/groups';
import { askYesOrNo } from '../../services/prompts';
import { palette } from '../../theme';
import { GlyphButton, Group, ItemCard, Txt } from '../common';
import { isStale } from './FriendsMap';

interface MemberListProps {
  group: FriendGroup;
  userId: string;
  /** Undefined until the server has answered. */
  positions?: LocationShare[];
  own: LatLng | null;
  nowMs: number;
  onPick(position: LocationShare): void;
}

export function MemberList({ group, userId, positions, own, nowMs, onPick }: MemberListProps) {
  const { t, say } = useWords();
  const others = group.members.filter(({ id }) => id !== userId);

  async function remove({ id, displayName: name }: GroupMember) {
    const question = { title: t('friends.members.removeTitle', { name }), body: t('friends.members.removeBody') };
    if (await askYesOrNo({ ...question, yes: t('common.remove'), destructive: true })) await removeMember(group.id, id);
  }

  const describe = (position: LocationShare) =>
    dotted(
      say.ago(position.updatedAt, nowMs),
      own && `${say.distance(metresBetween(own, position))} ${say.direction(bearingBetween(own, position))}`,
      say.accuracy(position.accM),
    );

  return (
    <Group title={t('friends.members.title', { count: group.members.length, limit: GROUP_MEMBERS_MAX })}>
      {others.length === 0 && <Txt tone="secondary">{t('friends.members.alone')}</Txt>}
      {others.map(member => {
        const { id, displayName: name } = member;
        const position = positions?.find(shared => shared.userId === id);
        const live = position && (isStale(position, nowMs) ? palette.warning : palette.accent);
        return (
          <ItemCard
            key={id}
            edge={live ?? palette.outline}
            icon={position ? 'map-marker-account' : 'account-outline'}
            title={dotted(name, id === group.ownerId && t('friends.members.owner'))}
            details={position ? describe(position) : positions && t('friends.members.notSharing')}
            highlight={position && t('friends.members.point')}
            onPress={position && (() => onPick(position))}
            trailing={
              userId === group.ownerId ? (
                <GlyphButton
                  icon="account-remove-outline"
                  label={t('friends.members.remove', { name })}
                  onPress={() => remove(member)}
                />
              ) : undefined
            }
          />
        );
      })}
    </Group>
  );
}
