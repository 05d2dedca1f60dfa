// The content that ships inside the app: the park list, and a small cover for each park.
import type { ContentSnapshot } from '@guide/core/model';
import type { Context } from '../../context';
import { listContent, readGuide } from '../content';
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
  const { db, now } = context;
  const parks = await listContent(db, 'parks');
  if (parks.length === 0) throw new Error('The data folder has no parks. Load a content folder first.');
  const photoById = new Map((await listContent(db, 'photos')).map(photo => [photo.id, photo]));
  const snapshot: ContentSnapshot = {
    guide: await readGuide(db),
    takenAt: new Date(now()).toISOString(),
    parks: [],
    photos: [],
    covers: {},
  };
  for (const park of parks) {
    const cover = park.photoIds
      .map(id => photoById.get(id))
      .find(photo => photo?.kind === 'photo' || photo?.kind === 'illustration');
    // Boundaries, trails and packs are large, and arrive with the first sync.
    snapshot.parks.push({ ...park, boundary: null, trailIds: [], mapPackId: null, photoIds: cover ? [cover.id] : [] });
    if (!cover) continue;
    snapshot.photos.push(cover);
    snapshot.covers[cover.url] = await smallCover(context, cover.url, park.featured ? FEATURED_WIDTH : LISTED_WIDTH);
  }
  return snapshot;
}
