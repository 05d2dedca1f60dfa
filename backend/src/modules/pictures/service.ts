// The agency's pictures, each stored once and named by its bytes.
import { createHash } from 'node:crypto';
import type { PictureWidth } from '@guide/core/model';
import { DAY_MS } from '@guide/core/time';
import { sql } from 'kysely';
import { rgbaToThumbHash } from 'thumbhash';
import { perContext, type Context } from '../../context';
import { discardFiles, keepFiles, reserveFiles } from '../../storage';
import { cleanPicture, loadSharp } from './decode';

/** The fields of a Photo that come from its picture. */
export interface StoredPicture {
  url: string;
  width: number;
  height: number;
  thumbhash: string;
}

const prefixOf = (hash: string) => `pictures/${hash}/`;

async function thumbhashOf(jpeg: Buffer) {
  const small = (await loadSharp())(jpeg).resize(48, 48, { fit: 'inside' }).toColourspace('srgb').ensureAlpha();
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Call it before `editContent`, not inside. A picture that no record uses is removed after a day. */
export async function storePicture(context: Context, bytes: Uint8Array): Promise<StoredPicture> {
  const { db, files, now } = context;
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  const url = `/pictures/${hash}`;
  const known = await db
    .updateTable('pictures')
    .set({ stored_at: now() })
    .where('hash', '=', hash)
    .returning(['width', 'height', 'thumbhash'])
    .executeTakeFirst();
  if (known) return { url, ...known };

  const { jpeg, width, height } = await cleanPicture(bytes);
  const facts = { width, height, thumbhash: await thumbhashOf(jpeg) };
  await reserveFiles(context, prefixOf(hash));
  await files.put(`${prefixOf(hash)}full.jpg`, jpeg);
  await db.transaction().execute(async tx => {
    const row = { hash, ...facts, stored_at: now() };
    await tx
      .insertInto('pictures')
      .values(row)
      .onConflict(clash => clash.doNothing())
      .execute();
    await keepFiles(tx, prefixOf(hash));
  });
  return { url, ...facts };
}

async function resized({ files, log }: Context, hash: string, width: PictureWidth) {
  const key = `${prefixOf(hash)}${width}.webp`;
  const stored = await files.get(key);
  if (stored) return stored;
  const full = await files.get(`${prefixOf(hash)}full.jpg`);
  if (!full) return null;
  const webp = await (
    await loadSharp()
  )(full)
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
  await files.put(key, webp).catch(err => log.warn({ err }, 'a resized picture could not be kept'));
  return webp;
}

const underWay = perContext(() => new Map<string, Promise<Buffer | null>>());

/** The picture at a `url`: as WebP at one of the widths, which is made on first use, or whole as JPEG. */
export function readPicture(context: Context, url: string, width?: PictureWidth): Promise<Buffer | null> {
  const hash = url.slice(url.lastIndexOf('/') + 1);
  if (!width) return context.files.get(`${prefixOf(hash)}full.jpg`);
  const jobs = underWay(context);
  const name = `${hash}/${width}`;
  const job = jobs.get(name) ?? resized(context, hash, width).finally(() => jobs.delete(name));
  jobs.set(name, job);
  return job;
}

export const discardUnusedPictures = ({ db, now }: Context) =>
  db.transaction().execute(async tx => {
    const unused = await tx
      .deleteFrom('pictures')
      .where('stored_at', '<', now() - DAY_MS)
      .where('hash', 'not in', tx.selectFrom('content').select('picture').where('picture', 'is not', null))
      .returning('hash')
      .execute();
    for (const { hash } of unused) await discardFiles(tx, prefixOf(hash));
    // Of two uploads of one picture, the one that failed leaves a reservation on the other's files.
    const stored = tx.selectFrom('pictures').select(sql<string>`'pictures/' || hash || '/'`.as('prefix'));
    await tx.deleteFrom('file_removals').where('prefix', 'in', stored).execute();
  });
