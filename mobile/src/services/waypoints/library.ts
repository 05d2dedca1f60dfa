// Waypoints from photos taken earlier. Each uses its own place and time, and never today's position.
import { PHOTO_HEAD_BYTES, readPhotoTags } from '@guide/core/waypoint';
import { camera } from '../../device/camera';
import { files } from '../../device/files';
import type { OutsideFile } from '../../device/files.types';
import { t } from '../../i18n';
import { zoneOf } from '../catalog';
import { observable } from '../observable';
import { describeError, toast } from '../prompts';
import {
  addDraft,
  blankDraft,
  closeReview,
  developDraft,
  discardDraft,
  editDraft,
  findDraft,
  hasPhotos,
  keepOriginal,
  saveDraft,
  type WaypointDraft,
} from './drafts';
import { placeWaypoint } from './placing';
import { placingOnTrack, trackIdAt } from './surroundings';

const PICKED_AT_ONCE_MAX = 50;

export const libraryProgress = observable<{ done: number; total: number } | null>(null);

export const tagsOf = async (path: string) =>
  readPhotoTags(await files.readBytes(path, { start: 0, length: PHOTO_HEAD_BYTES }), zoneOf(null));

/** Gives a draft its first photo, and the photo's own time and place if it has them. */
export async function takeFromLibrary({ waypoint: { id } }: WaypointDraft, photo: OutsideFile): Promise<void> {
  const { place, takenMs } = await tagsOf(await keepOriginal(id, photo));
  if (takenMs !== null)
    await editDraft(id, { createdAt: new Date(takenMs).toISOString(), trackId: trackIdAt(takenMs) });
  const placing = place
    ? { ...place, placedBy: 'photo' as const }
    : takenMs !== null && (await placingOnTrack(takenMs));
  if (placing) await placeWaypoint(id, placing);
}

/** Drops a draft whose only photo could not be read. */
async function dropIfEmpty(id: string) {
  const draft = findDraft(id);
  if (draft && !hasPhotos(draft)) await discardDraft(id);
}

async function addEach(photos: OutsideFile[]) {
  const failures: string[] = [];
  const saved = [];
  for (const [done, photo] of photos.entries()) {
    libraryProgress.set({ done, total: photos.length });
    const draft = blankDraft('batch');
    try {
      await addDraft(draft);
      await takeFromLibrary(draft, photo);
      saved.push(await saveDraft(draft.waypoint.id));
    } catch (error) {
      failures.push(`${photo.name}: ${describeError(error)}`);
      await dropIfEmpty(draft.waypoint.id).catch(() => undefined);
    }
  }
  libraryProgress.set(null);
  const unplaced = saved.filter(waypoint => waypoint?.lat === null).length;
  const summary = [
    t('waypoints.library.added', { count: saved.length }),
    unplaced > 0 && t('waypoints.library.unplaced', { count: unplaced }),
    failures.length > 0 && t('waypoints.library.failed', { count: failures.length, first: failures[0] }),
  ];
  toast(summary.filter(Boolean).join(' '));
}

/** One photo opens as a draft. Several become a waypoint each. */
export async function addFromLibrary(showDraft: () => void): Promise<void> {
  const choice = await camera.pickPhotos(PICKED_AT_ONCE_MAX);
  if (choice.outcome !== 'picked') return;
  if (choice.photos.length > 1) return addEach(choice.photos);
  await closeReview();
  const draft = blankDraft('review');
  await addDraft(draft);
  await takeFromLibrary(draft, choice.photos[0]);
  showDraft();
  await developDraft(draft.waypoint.id);
}

/** At launch, finishes what a killed app left half done. */
export async function resumeDrafts(drafts: readonly WaypointDraft[]): Promise<void> {
  for (const draft of drafts) {
    const { id } = draft.waypoint;
    if (draft.purpose !== 'review') {
      await (hasPhotos(draft) ? saveDraft(id) : discardDraft(id));
      continue;
    }
    // Android may kill the app behind its camera, which leaves the photo in the cache.
    const stranded = !hasPhotos(draft) && (await camera.strandedPhoto(Date.parse(draft.waypoint.createdAt)));
    if (stranded) await keepOriginal(id, stranded);
    if (stranded && draft.openedAt) await placeWaypoint(id, draft.openedAt);
    await developDraft(id);
  }
}
