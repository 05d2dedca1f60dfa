// Starting and stopping the visitor's live shares. A start needs the server; a stop takes effect on the phone at once.
import type { FriendGroup, GroupMember, ShareHours } from '@guide/core/model';
import { HOUR_MS } from '@guide/core/time';
import { haptics } from '../../device/haptics';
import { t } from '../../i18n';
import { throwInWords } from '../account/refusals';
import { accountSession } from '../account/session';
import { oneAtATime } from '../inTurn';
import { refusalOf } from '../serverClient';
import { needLocation } from '../whereabouts';
import { changeFriends, friendState, outside, type PendingStop } from './state';

const inTurn = oneAtATime();

async function flushStops() {
  for (const stop of friendState.get().stops) {
    const { groupId } = stop;
    const session = accountSession();
    await (
      stop.leave
        ? session.call('POST', `/groups/${groupId}/leave`, {})
        : session.call('DELETE', '/shares', undefined, { params: { groupId } })
    ).catch((error: unknown) => {
      if (refusalOf(error)?.code !== 'not_found') throw error;
    });
    await changeFriends(({ stops }) => ({
      stops: stops.filter(other => other.groupId !== groupId || other.leave !== stop.leave),
    }));
  }
}

/** Runs a request once the server has heard of every stop, so that a late stop cannot undo it. */
export const afterStops = <T>(request: () => Promise<T>) => inTurn(() => flushStops().then(request));

const markOverdue = () => changeFriends(({ stops }) => ({ stops: stops.map(stop => ({ ...stop, overdue: true })) }));

export const sendStops = () =>
  inTurn(flushStops).catch(async (error: unknown) => {
    await markOverdue();
    throw error;
  });

export async function startSharing(group: FriendGroup, hours: ShareHours): Promise<void> {
  if (!(await needLocation(t('friends.needsLocation')))) return;
  const { id: groupId, memberIds } = group;
  await afterStops(async () => {
    const endsAtMs = Date.now() + hours * HOUR_MS;
    await accountSession().call('POST', '/shares', { groupId, hours });
    const share = { groupId, endsAtMs, memberIds, newcomers: [] };
    await changeFriends(({ shares }) => ({ shares: [...outside(groupId, shares), share] }));
  }).catch(throwInWords);
}

async function stop(groupIds: string[], leave: boolean) {
  const { shares, stops } = friendState.get();
  const added: PendingStop[] = groupIds.map(groupId => ({
    groupId,
    leave,
    overdue: false,
    endsAtMs: [...shares, ...stops].find(share => share.groupId === groupId)?.endsAtMs ?? 0,
  }));
  const others = ({ groupId }: { groupId: string }) => !groupIds.includes(groupId);
  const stored = changeFriends(({ groups }) => ({
    shares: shares.filter(others),
    stops: [...stops.filter(others), ...added],
    groups: groups && groups.filter(({ id }) => !leave || others({ groupId: id })),
  }));
  // Sent alongside the write and not after it, so that a full disk cannot keep anyone visible.
  sendStops().catch(() => undefined);
  await stored;
}

export const stopSharing = (...groupIds: string[]) => stop(groupIds, false);
export const leaveGroup = (groupId: string) => stop([groupId], true);

/** Tells a sharer of anyone who has joined the group and can now see them. */
export async function noteMembers(groupId: string, members: GroupMember[]): Promise<void> {
  const share = friendState.get().shares.find(own => own.groupId === groupId);
  const memberIds = members.map(member => member.id);
  if (!share || memberIds.join() === share.memberIds.join()) return;
  const names = members.filter(({ id }) => !share.memberIds.includes(id)).map(member => member.displayName);
  const next = { ...share, memberIds, newcomers: [...share.newcomers, ...names] };
  await changeFriends(({ shares }) => ({ shares: [...outside(groupId, shares), next] }));
  if (names.length > 0) haptics.alert();
}

export const dismissNewcomers = () =>
  changeFriends(({ shares }) => ({ shares: shares.map(share => ({ ...share, newcomers: [] })) }));
