// The drawn cover that stands in until a park has a picture of its own.
import { isScenery, type Park } from '@guide/core/model';
import type { Context } from '../../../context';
import { editContent, findEntry, listEntries, type Draft } from '../../content';
import { storePicture } from '../../pictures';
import { idFrom } from '../layers/featureIds';

export const coverIdOf = (parkId: string): string => idFrom('cover', parkId);

export async function drawnCover(context: Context, park: Pick<Park, 'id' | 'categories'>): Promise<Draft<'photos'>> {
  const { COVER_CAPTION, drawCover } = await import('../../illustrations/drawCover');
  const picture = await storePicture(context, await drawCover(park));
  return { id: coverIdOf(park.id), parkId: park.id, kind: 'illustration', caption: COVER_CAPTION, ...picture };
}

/** After a change to a park's photos: draws its cover if none is left, and drops the drawn one if there is. */
export async function settleCover(context: Context, parkId: string): Promise<void> {
  const park = await findEntry(context.db, 'parks', parkId);
  const photos = await listEntries(context.db, 'photos', { parkId });
  const isDrawn = ({ record }: (typeof photos)[number]) => record.id === coverIdOf(parkId);
  const hasOwn = photos.some(photo => photo.published && isScenery(photo.record) && !isDrawn(photo));
  if (!park || hasOwn !== photos.some(isDrawn)) return;
  const covers = hasOwn ? [] : [await drawnCover(context, park.record)];
  await editContent(context, async edit => {
    await (hasOwn ? edit.remove('photos', [coverIdOf(parkId)]) : edit.put('photos', covers));
  });
}
