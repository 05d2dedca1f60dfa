// A group's live positions, asked for every 15 s.
import type { FriendGroup, LocationShare } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { useCallback, useEffect, useMemo } from 'react';
import { usePolled } from '../../hooks/usePolled';
import { fetchPositions, refreshGroups } from '../../services/friends/groups';
import { useAppSelector } from '../../store/appStore';
import { selectFriends, selectOwnShare } from '../../store/friends';

export const POLL_MS = 15_000;

export function useGroupPositions({ id: groupId, memberIds }: FriendGroup, userId: string, nowMs: number) {
  const sharing = useAppSelector(state => !!selectOwnShare(state, groupId));
  const stopping = useAppSelector(state => selectFriends(state).stops.some(stop => stop.groupId === groupId));
  // An answer from while this phone was sharing still lists it, so a stop asks again.
  const idle = !sharing && !stopping;
  const load = useCallback(async () => ({ shares: await fetchPositions(groupId), idle }), [groupId, idle]);
  const { value, error, retry } = usePolled(load, POLL_MS);
  const refreshing = usePolled(refreshGroups, memberIds.length > 1 ? MINUTE_MS : POLL_MS);

  const hasStranger = !!value?.shares.some(share => !memberIds.includes(share.userId));
  const { retry: refreshMembers } = refreshing;
  useEffect(() => void (hasStranger && refreshMembers()), [hasStranger, refreshMembers]);

  return useMemo(() => {
    const isLive = (share: LocationShare) => Date.parse(share.expiresAt) > nowMs && memberIds.includes(share.userId);
    const live = value?.shares.filter(isLive);
    return {
      others: live?.filter(share => share.userId !== userId),
      /** The visitor's own position, when it is another of their phones that shares it. */
      elsewhere: idle && value?.idle ? live?.find(share => share.userId === userId) : undefined,
      error,
      retry,
    };
  }, [value, nowMs, memberIds, userId, idle, error, retry]);
}
