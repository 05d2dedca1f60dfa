// What a park needs when an editor adds it: an id, a cover and a plain map pack.
import type { Park } from '@guide/core/model';
import type { Context } from '../../../context';
import type { ContentEdit } from '../../content';
import { preparePack, publishPack } from '../../packs';
import { idFrom } from '../layers/featureIds';
import { drawnCover } from './covers';
import { mapFewAtOnce } from './fewAtOnce';

/** "Cañón Verde" gives canon-verde. */
export function parkIdFor(name: string): string {
  const letters = name
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return letters.match(/[a-z0-9]+/g)?.join('-') ?? idFrom('park', name);
}

/** Does the slow work, and returns the step to take once the parks themselves are written. */
export async function furnishParks(context: Context, parks: readonly Park[]) {
  const furnishings = await mapFewAtOnce(parks, async park => ({
    cover: await drawnCover(context, park),
    pack: await preparePack(context, { park, places: [], elevation: null, water: null }, { force: true }),
  }));
  return async (edit: ContentEdit) => {
    for (const { cover, pack } of furnishings) {
      await edit.put('photos', [cover]);
      if (pack) await publishPack(edit, pack);
    }
  };
}
