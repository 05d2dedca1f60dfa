// Waypoint photos, readable by their owner alone.
import { randomUUID } from 'node:crypto';
import type { Waypoint } from '@guide/core/model';
import type { Context } from '../../context';
import type { Db, Tx } from '../../db';
import { GuideError, notFound } from '../../errors';
import { discardFiles, keepFiles, reserveFiles, sweepFiles } from '../../storage';
import { asUser, filesOfUser } from '../accounts/users';
import { cleanPicture } from '../pictures';
import { bookChange, findOwnRow, wasDeleted } from './ledger';

export interface PhotoKey {
  userId: string;
  id: string;
  /** Without it, the main photo. */
  photoId?: string;
}

type WithPhotos = Partial<Pick<Waypoint, 'photos'>>;

/** The ids under which a waypoint may hold photos, the main one first. One that lists none still has a main photo. */
export const photoSlotsOf = ({ photos = [] }: WithPhotos) =>
  photos.length > 0 ? photos.map(({ id }) => id) : ['main'];

export const photoRowsOf = (db: Db, userId: string, waypointIds: string[]) =>
  db
    .selectFrom('waypoint_photos')
    .selectAll()
    .where('user_id', '=', userId)
    .where('waypoint_id', 'in', waypointIds)
    .execute();

/** Discards the waypoint's photos that `unwanted` picks, and returns the bytes freed. */
export async function dropPhotos(tx: Tx, { userId, id }: PhotoKey, unwanted: (photoId: string) => boolean) {
  let freed = 0;
  for (const { photo_id, prefix, bytes } of await photoRowsOf(tx, userId, [id])) {
    if (!unwanted(photo_id)) continue;
    await tx
      .deleteFrom('waypoint_photos')
      .where(row => row.and({ user_id: userId, waypoint_id: id, photo_id }))
      .execute();
    await discardFiles(tx, prefix);
    freed += bytes;
  }
  return freed;
}

function slotIn(body: string, photoId?: string) {
  const slots = photoSlotsOf(JSON.parse(body));
  if (photoId && !slots.includes(photoId)) throw notFound('photo in this waypoint');
  return photoId ?? slots[0];
}

async function slotToFill(db: Db, key: PhotoKey) {
  const row = await findOwnRow(db, { ...key, kind: 'waypoints' });
  if (!row) throw notFound('record');
  if (row.body === null) throw wasDeleted();
  return slotIn(row.body, key.photoId);
}

/** `receive` is called only once the waypoint is known to be the user's. */
export async function savePhoto(context: Context, key: PhotoKey, receive: () => Promise<Buffer>) {
  const { db, files } = context;
  await slotToFill(db, key);
  const { jpeg } = await cleanPicture(await receive());
  const prefix = `${filesOfUser(key.userId)}${randomUUID()}/`;
  await reserveFiles(context, prefix);
  await files.put(`${prefix}photo.jpg`, jpeg);
  const freed = await asUser(db, key.userId, async (tx, user) => {
    // The waypoint may have been changed or deleted during the upload.
    const photo_id = await slotToFill(tx, key);
    const replaced = await dropPhotos(tx, key, photoId => photoId === photo_id);
    const stamp = await bookChange(context, tx, user, jpeg.length - replaced);
    await tx
      .insertInto('waypoint_photos')
      .values({ user_id: user.id, waypoint_id: key.id, photo_id, prefix, bytes: jpeg.length })
      .execute();
    await tx
      .updateTable('owned_records')
      .set({ stamp })
      .where('kind', '=', 'waypoints')
      .where('id', '=', key.id)
      .execute();
    await keepFiles(tx, prefix);
    return replaced;
  }).catch(async error => {
    // After any other failure the commit may have landed, so the reservation decides.
    if (error instanceof GuideError) await files.removeAll(prefix);
    throw error;
  });
  if (freed > 0) await sweepFiles(context);
}

export async function readPhoto({ db, files }: Context, key: PhotoKey) {
  const row = await findOwnRow(db, { ...key, kind: 'waypoints' });
  const slot = row?.body && slotIn(row.body, key.photoId);
  const photo = (await photoRowsOf(db, key.userId, [key.id])).find(({ photo_id }) => photo_id === slot);
  const jpeg = photo && (await files.get(`${photo.prefix}photo.jpg`));
  if (!jpeg) throw notFound('photo');
  return jpeg;
}
