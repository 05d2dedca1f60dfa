// Live positions. A share holds its latest position only, and its end is fixed when it starts.
import type { LiveShare, LocationShare, SharePosition, ShareReceipt } from '@guide/core/model';
import { HOUR_MS } from '@guide/core/time';
import type { Context } from '../../context';
import { reusable, type Db } from '../../db';
import { GuideError, notFound } from '../../errors';
import { asUser } from '../accounts/users';
import { isoOf } from '../content';
import { lockGroup, membersOf } from './groups';

export const startShare = ({ db, now }: Context, userId: string, groupId: string, hours: number) =>
  asUser(db, userId, async (tx): Promise<LiveShare> => {
    await lockGroup(tx, groupId, userId);
    const fresh = { lat: null, lng: null, acc_m: null, updated_at: now(), expires_at: now() + hours * HOUR_MS };
    await tx
      .insertInto('shares')
      .values({ group_id: groupId, user_id: userId, ...fresh })
      .onConflict(clash => clash.columns(['group_id', 'user_id']).doUpdateSet(fresh))
      .execute();
    return { userId, groupId, expiresAt: isoOf(fresh.expires_at) };
  });

const moveLiveShare = reusable(
  (db, move: SharePosition & { userId: string; time: number }) =>
    db
      .updateTable('shares')
      .set({ lat: move.lat, lng: move.lng, acc_m: move.accM, updated_at: move.time })
      .where('group_id', '=', move.groupId)
      .where('user_id', '=', move.userId)
      .where('expires_at', '>', move.time)
      .returning('expires_at'),
  { fleeting: true },
);

export async function moveShare({ db, now }: Context, userId: string, position: SharePosition): Promise<ShareReceipt> {
  const time = now();
  const [share] = await moveLiveShare(db, { ...position, userId, time });
  const members = await membersOf(db, position.groupId);
  const sharer = members.find(member => member.id === userId);
  if (!sharer) throw notFound('group');
  if (!share) throw new GuideError(409, 'not_sharing', 'You are not sharing your location with this group');
  const times = { updatedAt: isoOf(time), expiresAt: isoOf(share.expires_at) };
  return { ...position, userId, displayName: sharer.displayName, ...times, members };
}

/** One statement, so that who may look and what they see come from the same moment. */
const membersWithShares = reusable((db, { groupId }: { groupId: string }) =>
  db
    .selectFrom('group_members as member')
    .innerJoin('users', 'users.id', 'member.user_id')
    .leftJoin('shares', on =>
      on.onRef('shares.group_id', '=', 'member.group_id').onRef('shares.user_id', '=', 'member.user_id'),
    )
    .select(['member.user_id', 'display_name', 'lat', 'lng', 'acc_m', 'updated_at', 'expires_at'])
    .where('member.group_id', '=', groupId),
);

export async function sharesInGroup({ db, now }: Context, groupId: string, viewerId: string): Promise<LocationShare[]> {
  const rows = await membersWithShares(db, { groupId });
  if (!rows.some(row => row.user_id === viewerId)) throw notFound('group');
  return rows.flatMap(
    ({ user_id: userId, display_name: displayName, lat, lng, acc_m: accM, updated_at, expires_at }) => {
      if (lat === null || lng === null || accM === null || !updated_at || !expires_at || expires_at <= now()) return [];
      return {
        userId,
        groupId,
        displayName,
        lat,
        lng,
        accM,
        updatedAt: isoOf(updated_at),
        expiresAt: isoOf(expires_at),
      };
    },
  );
}

export async function ownShares({ db, now }: Context, userId: string): Promise<LiveShare[]> {
  const own = db.selectFrom('shares').select(['group_id', 'expires_at']).where('user_id', '=', userId);
  const rows = await own.where('expires_at', '>', now()).execute();
  return rows.map(row => ({ userId, groupId: row.group_id, expiresAt: isoOf(row.expires_at) }));
}

export async function stopShares(db: Db, userId: string, groupId?: string) {
  const own = db.deleteFrom('shares').where('user_id', '=', userId);
  await (groupId ? own.where('group_id', '=', groupId) : own).execute();
}

export const deleteExpiredShares = ({ db, now }: Context) =>
  db.deleteFrom('shares').where('expires_at', '<=', now()).execute();
