// The park list that ships inside the app, for a first launch with no signal.
import type { ContentSnapshot } from '@guide/core/model';
import { putContent } from '../db/contentTable';
import generated from '../generated/snapshot.json';
import { guideInfo } from './catalog';
import { syncCursor } from './contentSync';

const SNAPSHOT_EPOCH = 'bundled';
const snapshot = generated as unknown as ContentSnapshot;

export const bundledCover = (url: string): string | undefined => snapshot.covers[url];

export async function seedFromSnapshot(): Promise<void> {
  if (syncCursor.get().epoch !== null || snapshot.parks.length === 0) return;
  await guideInfo.set(snapshot.guide);
  await syncCursor.set(
    { epoch: SNAPSHOT_EPOCH, replacing: true, syncedAt: Date.parse(snapshot.takenAt) },
    putContent({ parks: snapshot.parks, photos: snapshot.photos }, SNAPSHOT_EPOCH),
  );
}
