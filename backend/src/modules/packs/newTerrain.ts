// What a new elevation file changes besides the pack: the heights of the park's trails.
import type { ContentEdit } from '../content';
import { allRecords } from '../loading/applying/records';
import { redrape } from '../loading/layers/trails';
import type { Elevation } from './elevation/readElevation';

export async function redrapeTrails(edit: ContentEdit, parkId: string, elevation: Elevation): Promise<void> {
  const trails = await allRecords(edit.tx, 'trails', parkId);
  await edit.put(
    'trails',
    trails.map(trail => redrape(trail, elevation)),
  );
}
