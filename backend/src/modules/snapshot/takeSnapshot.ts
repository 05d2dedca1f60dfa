// The content that ships inside the app: the park list, and a small cover for each park.
import type { ContentSnapshot } from '@guide/core/model';
import type { Context } from '../../context';
import { readParkList } from '../content';
import { loadSharp, readPicture } from '../pictures';

/** Featured parks fill the first screen, and the rest show as list thumbnails. */
const FEATURED_WIDTH = 720;
const LISTED_WIDTH = 240;

async function smallCover(context: Context, url: string, width: number): Promise<string> {
  const whole = await readPicture(context, url);
  if (!whole) throw new Error(`The file store has lost the picture ${url}`);
  const webp = await (
    await loadSharp()
  )(whole)
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 72 })
    .toBuffer();
  return `data:image/webp;base64,${webp.toString('base64')}`;
}

export async function takeSnapshot(context: Context): Promise<ContentSnapshot> {
  const list = await readParkList(context.db);
  if (list.parks.length === 0) throw new Error('The data folder has no parks. Load a content folder first.');
  const featuredIds = new Set(list.parks.filter(park => park.featured).map(park => park.id));
  const covers: ContentSnapshot['covers'] = {};
  for (const { url, parkId } of list.photos) {
    covers[url] = await smallCover(context, url, featuredIds.has(parkId) ? FEATURED_WIDTH : LISTED_WIDTH);
  }
  return { ...list, takenAt: new Date(context.now()).toISOString(), covers };
}
