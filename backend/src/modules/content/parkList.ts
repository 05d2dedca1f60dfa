// The parks and their covers alone, for a phone to show while the rest is on its way.
import { isScenery, type ParkList } from '@guide/core/model';
import type { Db } from '../../db';
import { listContent, readGuide } from './queries';

export async function readParkList(db: Db): Promise<ParkList> {
  const photoById = new Map((await listContent(db, 'photos')).map(photo => [photo.id, photo]));
  const list: ParkList = { guide: await readGuide(db), parks: [], photos: [] };
  for (const park of await listContent(db, 'parks')) {
    const cover = park.photoIds.map(id => photoById.get(id)).find(photo => photo && isScenery(photo));
    list.parks.push({ ...park, boundary: null, trailIds: [], mapPackId: null, photoIds: cover ? [cover.id] : [] });
    if (cover) list.photos.push(cover);
  }
  return list;
}
