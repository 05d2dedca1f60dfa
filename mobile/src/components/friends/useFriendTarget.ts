// A friend as the compass's target, moving with each position that they send.
import type { LocationShare } from '@guide/core/model';
import { useCallback } from 'react';
import { useNow } from '../../hooks/useNow';
import { usePolled } from '../../hooks/usePolled';
import { useWords } from '../../hooks/useWords';
import { t } from '../../i18n';
import type { Wording } from '../../i18n/wording';
import { fetchPositions } from '../../services/friends/groups';
import type { WayTarget } from '../../services/guidance/state';
import { POLL_MS } from './useGroupPositions';

/** Its name says when they were there, since with no signal it stays where it was. */
export const friendTarget = ({ displayName, updatedAt, lat, lng }: LocationShare, say: Wording): WayTarget => ({
  name: t('friends.target', { name: displayName, time: say.time(updatedAt) }),
  lat,
  lng,
});

/** Undefined with no friend or no answer yet, and null once their share has ended. */
export function useFriendTarget(groupId?: string, userId?: string): WayTarget | null | undefined {
  const { say } = useWords();
  const nowMs = useNow();
  const load = useCallback(
    async () => (groupId ? { groupId, shares: await fetchPositions(groupId) } : null),
    [groupId],
  );
  const { value } = usePolled(load, POLL_MS);
  if (!value || value.groupId !== groupId) return undefined;
  const share = value.shares.find(each => each.userId === userId && Date.parse(each.expiresAt) > nowMs);
  return share ? friendTarget(share, say) : null;
}
