// Friend groups and their members' positions, as the server has them.
import type { FriendGroup, LocationShare } from '@guide/core/model';
import { throwInWords } from '../account/refusals';
import { accountSession } from '../account/session';
import { refusalOf } from '../serverClient';
import { afterStops, noteMembers } from './ownShares';
import { changeFriends } from './state';

export const refreshGroups = () =>
  afterStops(async () => {
    const { groups } = await accountSession().call<{ groups: FriendGroup[] }>('GET', '/groups');
    await changeFriends(({ shares, stops }) => ({
      groups: groups.filter(({ id }) => !stops.some(stop => stop.leave && stop.groupId === id)),
      shares: shares.filter(share => groups.some(({ id }) => id === share.groupId)),
    }));
    for (const { id, members } of groups) await noteMembers(id, members);
  });

const changeGroup = (method: string, path: string, body?: object) =>
  afterStops(async () => {
    const group = await accountSession().call<FriendGroup>(method, path, body);
    await changeFriends(({ groups }) => ({
      groups: groups?.some(({ id }) => id === group.id)
        ? groups.map(other => (other.id === group.id ? group : other))
        : [...(groups ?? []), group],
    }));
    return group;
  });

export const createGroup = (name: string) => changeGroup('POST', '/groups', { name });
export const joinGroup = (code: string) => changeGroup('POST', '/groups/join', { code });
export const replaceInviteCode = (groupId: string) =>
  changeGroup('POST', `/groups/${groupId}/code`, {}).catch(throwInWords);
export const removeMember = (groupId: string, memberId: string) =>
  changeGroup('DELETE', `/groups/${groupId}/members/${memberId}`).catch(throwInWords);

/** Includes the visitor's own. */
export async function fetchPositions(groupId: string): Promise<LocationShare[]> {
  try {
    return (await accountSession().call<{ shares: LocationShare[] }>('GET', `/groups/${groupId}/shares`)).shares;
  } catch (error) {
    if (refusalOf(error)?.code !== 'not_found') throw error;
    await refreshGroups();
    return [];
  }
}
