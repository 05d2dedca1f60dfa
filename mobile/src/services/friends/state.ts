// The signed-in visitor's groups and live shares. They are stored, so that a share can be stopped with no signal.
import type { FriendGroup } from '@guide/core/model';
import { persisted } from '../persisted';

export interface OwnShare {
  groupId: string;
  /** By this phone's clock. */
  endsAtMs: number;
  /** Who the sharer knows can see them. */
  memberIds: string[];
  /** The names of those who have joined since, until the sharer dismisses them. */
  newcomers: string[];
}

/** A stop, or a departure from the group, that the server has yet to hear of. */
export interface PendingStop {
  groupId: string;
  leave: boolean;
  /** Until when the group can still see the last position. Zero if there is none. */
  endsAtMs: number;
  /** A try has failed, so the visitor must be told. */
  overdue: boolean;
}

export interface FriendState {
  /** Null until they have been fetched. */
  groups: FriendGroup[] | null;
  shares: OwnShare[];
  stops: PendingStop[];
}

export const NO_FRIENDS: FriendState = { groups: null, shares: [], stops: [] };
export const friendState = persisted('friends', NO_FRIENDS);

export const changeFriends = (change: (state: FriendState) => Partial<FriendState>) =>
  friendState.set({ ...friendState.get(), ...change(friendState.get()) });

export const outside = <T extends { groupId: string }>(groupId: string, list: T[]) =>
  list.filter(item => item.groupId !== groupId);

export const latestEnd = (list: { endsAtMs: number }[]) => Math.max(0, ...list.map(item => item.endsAtMs));

export const groupNameIn = ({ groups }: FriendState, groupId: string) =>
  groups?.find(group => group.id === groupId)?.name ?? '';
