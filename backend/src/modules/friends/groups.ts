// Friend groups and their members. Changes to one group take turns, so its size holds when joins race.
import { randomUUID } from 'node:crypto';
import {
  GROUP_MEMBERS_MAX,
  INVITE_CODE_LENGTH,
  INVITE_HOURS,
  type FriendGroup,
  type GroupMember,
} from '@guide/core/model';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { readableCode } from '../../codes';
import type { Context } from '../../context';
import { lock, reusable, type Db, type Tx } from '../../db';
import { GuideError, notFound } from '../../errors';
import { limitFailures } from '../../http';
import { asUser } from '../accounts/users';
import { isoOf } from '../content';

const GROUPS_PER_USER_MAX = 50;
const GUESSES_BY_ONE_USER = { attempts: 10, windowMs: 15 * MINUTE_MS };
const GUESSES_FROM_ONE_ADDRESS = { attempts: 300, windowMs: HOUR_MS };

const memberRows = reusable((db, { groupId }: { groupId: string }) =>
  db
    .selectFrom('group_members')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['user_id', 'display_name', 'joined_at'])
    .where('group_id', '=', groupId)
    .orderBy('joined_at'),
);

export const membersOf = async (db: Db, groupId: string): Promise<GroupMember[]> =>
  (await memberRows(db, { groupId })).map(row => ({
    id: row.user_id,
    displayName: row.display_name,
    joinedAt: isoOf(row.joined_at),
  }));

async function findGroup(db: Db, id: string): Promise<FriendGroup | null> {
  const row = await db.selectFrom('friend_groups').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return null;
  const members = await membersOf(db, id);
  const invite = { inviteCode: row.invite_code, inviteExpiresAt: isoOf(row.invite_expires_at) };
  return { id, name: row.name, ...invite, ownerId: row.owner_id, memberIds: members.map(member => member.id), members };
}

/** To anyone but its members, a group does not exist. */
export async function groupOfMember(db: Db, id: string, userId: string) {
  const group = await findGroup(db, id);
  if (!group?.memberIds.includes(userId)) throw notFound('group');
  return group;
}

export async function lockGroup(tx: Tx, id: string, userId: string) {
  await lock(tx, `group ${id}`);
  return groupOfMember(tx, id, userId);
}

async function lockOwnGroup(tx: Tx, id: string, userId: string) {
  const group = await lockGroup(tx, id, userId);
  if (group.ownerId !== userId) throw new GuideError(403, 'not_owner', "Only the group's owner can do this");
  return group;
}

async function groupIdsOf(db: Db, userId: string) {
  const memberships = db.selectFrom('group_members').select('group_id').where('user_id', '=', userId);
  return (await memberships.orderBy('joined_at').execute()).map(row => row.group_id);
}

export async function listGroups(db: Db, userId: string) {
  const groups = await Promise.all((await groupIdsOf(db, userId)).map(id => findGroup(db, id)));
  return groups.filter(group => group !== null);
}

async function newInvite(tx: Tx, nowMs: number) {
  for (;;) {
    const code = readableCode(INVITE_CODE_LENGTH);
    const taken = await tx.selectFrom('friend_groups').select('id').where('invite_code', '=', code).executeTakeFirst();
    if (!taken) return { invite_code: code, invite_expires_at: nowMs + INVITE_HOURS * HOUR_MS };
  }
}

async function renewInvite(tx: Tx, id: string, nowMs: number) {
  await tx
    .updateTable('friend_groups')
    .set(await newInvite(tx, nowMs))
    .where('id', '=', id)
    .execute();
}

async function admit(tx: Tx, id: string, userId: string, joined_at: number) {
  if ((await groupIdsOf(tx, userId)).length >= GROUPS_PER_USER_MAX) {
    throw new GuideError(409, 'too_many_groups', `You are in ${GROUPS_PER_USER_MAX} groups. Leave one first`);
  }
  await tx.insertInto('group_members').values({ group_id: id, user_id: userId, joined_at }).execute();
  return groupOfMember(tx, id, userId);
}

/** The member's share goes too. The longest-standing member follows an owner, and an empty group is deleted. */
async function dismiss(tx: Tx, { id, ownerId, memberIds }: FriendGroup, userId: string) {
  await tx.deleteFrom('group_members').where('group_id', '=', id).where('user_id', '=', userId).execute();
  const heir = memberIds.find(memberId => memberId !== userId);
  if (!heir) await tx.deleteFrom('friend_groups').where('id', '=', id).execute();
  else if (ownerId === userId)
    await tx.updateTable('friend_groups').set({ owner_id: heir }).where('id', '=', id).execute();
}

export const createGroup = ({ db, now }: Context, userId: string, name: string) =>
  asUser(db, userId, async tx => {
    const id = randomUUID();
    await tx
      .insertInto('friend_groups')
      .values({ id, name, owner_id: userId, ...(await newInvite(tx, now())) })
      .execute();
    return admit(tx, id, userId, now());
  });

export function joinGroup(context: Context, userId: string, code: string, network: string) {
  const { db, now } = context;
  const unknownCode = new GuideError(404, 'unknown_code', 'This code is wrong or has expired', 'code');
  const limits = { [`invite by ${userId}`]: GUESSES_BY_ONE_USER, [`invite from ${network}`]: GUESSES_FROM_ONE_ADDRESS };
  return limitFailures(context, limits, () =>
    asUser(db, userId, async tx => {
      const invited = tx.selectFrom('friend_groups').select('id').where('invite_code', '=', code);
      const { id } = await invited.where('invite_expires_at', '>', now()).executeTakeFirstOrThrow(() => unknownCode);
      await lock(tx, `group ${id}`);
      const group = await findGroup(tx, id);
      if (group?.inviteCode !== code) throw unknownCode;
      if (group.memberIds.includes(userId)) return group;
      if (group.members.length >= GROUP_MEMBERS_MAX) {
        throw new GuideError(409, 'group_full', `This group already has ${GROUP_MEMBERS_MAX} members`);
      }
      // Each joins after the last, whatever the instances' clocks say.
      return admit(tx, id, userId, Math.max(now(), ...group.members.map(member => Date.parse(member.joinedAt) + 1)));
    }),
  );
}

export const leaveGroup = (db: Db, id: string, userId: string) =>
  asUser(db, userId, async tx => dismiss(tx, await lockGroup(tx, id, userId), userId));

export async function leaveAllGroups(tx: Tx, userId: string) {
  // Locks are taken in one order, so that two friends who leave at once cannot deadlock.
  for (const id of (await groupIdsOf(tx, userId)).sort()) {
    await lock(tx, `group ${id}`);
    const group = await findGroup(tx, id);
    if (group) await dismiss(tx, group, userId);
  }
}

export const replaceInvite = ({ db, now }: Context, id: string, userId: string) =>
  asUser(db, userId, async tx => {
    await lockOwnGroup(tx, id, userId);
    await renewInvite(tx, id, now());
    return groupOfMember(tx, id, userId);
  });

/** The code is replaced too, since the removed member knows it. */
export const removeMember = ({ db, now }: Context, id: string, userId: string, memberId: string) =>
  asUser(db, userId, async tx => {
    const group = await lockOwnGroup(tx, id, userId);
    if (memberId === userId || !group.memberIds.includes(memberId)) throw notFound('other member');
    await dismiss(tx, group, memberId);
    await renewInvite(tx, id, now());
    return groupOfMember(tx, id, userId);
  });
