// Waypoints on their way to being saved. A draft and its photos are on disk from the start, so a killed app loses neither.
import { firstCharacters } from '@guide/core/formats';
import { NOTE_MAX, takenAt, TITLE_MAX, type Fix, type Waypoint, type WaypointKind } from '@guide/core/model';
import { files } from '../../device/files';
import type { OutsideFile } from '../../device/files.types';
import { newId } from '../../device/newId';
import { t } from '../../i18n';
import { zoneOf } from '../catalog';
import { oneAtATime } from '../inTurn';
import type { Unsaved } from '../ownedRecords';
import { persisted } from '../persisted';
import { attempt } from '../prompts';
import { waypointRecords } from '../records';
import { wording } from '../settings';
import { cleanPhoto } from '../studio/cleanPhoto';
import { UnreadablePhotoError } from '../studio/studio';
import { waypointFolder, waypointPhotoPath, waypointThumbPath } from '../waypointFiles';
import { UNPLACED } from './surroundings';

export interface WaypointDraft {
  /** Its title is blank until the visitor types one. */
  waypoint: Unsaved<Waypoint>;
  /** Photos that have been copied in, and still lack their clean copy. */
  originals: string[];
  /** `review` is on the capture screen. A `batch` saves itself. `extra` adds its photos to a saved waypoint. */
  purpose: 'review' | 'batch' | 'extra';
  /** How long before the shutter its fix was taken. Negative for one that came after. */
  fixAgeMs?: number;
  /** Its photo does not say when it was taken. */
  undated?: boolean;
  /** Set while the camera is open, in case the app is killed behind it. Only a first photo has a `fix`. */
  shot?: { photoId: string; openedMs: number; fix: Fix | null };
  /** How many more photos were picked with this one. */
  othersWaiting?: number;
}

export const waypointDrafts = persisted<WaypointDraft[]>('waypointDrafts', []);

export const findDraft = (id: string) => waypointDrafts.get().find(draft => draft.waypoint.id === id);
/** The newest. There is an older one only if it could not be saved. */
export const draftInReview = (drafts = waypointDrafts.get()) =>
  drafts.filter(draft => draft.purpose === 'review').pop();
export const hasPhotos = ({ waypoint, originals }: WaypointDraft) => waypoint.photos.length + originals.length > 0;
/** A first photo gives the waypoint its time and place. */
export const lacksFirstPhoto = (draft: WaypointDraft) => draft.purpose !== 'extra' && !hasPhotos(draft);
export const originalPath = (id: string, photoId: string) => `${waypointFolder(id)}/${photoId}-original.jpg`;

/** It names no place or hour, since a title goes into shares that hide those. */
export const defaultTitle = (type: WaypointKind, taken: string | null) =>
  taken
    ? t(`waypoints.defaultTitle.${type}`, { day: wording.get().monthDay(taken, zoneOf(null)) })
    : t(`waypoints.undatedTitle.${type}`);

/** The draft's waypoint as it would be saved now. */
export const waypointOf = ({ waypoint, undated }: WaypointDraft): Unsaved<Waypoint> =>
  undated ? { ...waypoint, undated, trackId: null, tripId: null } : waypoint;

export function blankDraft(purpose: WaypointDraft['purpose'], id = newId()): WaypointDraft {
  const rest = {
    privacy: null,
    trackId: null,
    tripId: null,
    photos: [],
    photoUrl: null,
    createdAt: new Date().toISOString(),
  };
  return { purpose, originals: [], waypoint: { id, title: '', type: 'other', note: '', ...UNPLACED, ...rest } };
}

const without = (id: string) => waypointDrafts.get().filter(draft => draft.waypoint.id !== id);

export const addDraft = (draft: WaypointDraft) => waypointDrafts.set([...without(draft.waypoint.id), draft]);

export const changeDraft = (id: string, change: (draft: WaypointDraft) => Partial<WaypointDraft>) =>
  waypointDrafts.set(
    waypointDrafts.get().map(draft => (draft.waypoint.id === id ? { ...draft, ...change(draft) } : draft)),
  );

export const editDraft = (id: string, change: Partial<Unsaved<Waypoint>>) =>
  changeDraft(id, ({ waypoint }) => ({ waypoint: { ...waypoint, ...change } }));

export const listOriginal = (id: string, photoId: string) =>
  changeDraft(id, ({ originals }) => ({ originals: [...originals, photoId] }));

/** Copies a picked photo into the app's own storage at once. */
export async function keepOriginal(id: string, photo: OutsideFile, photoId = newId()): Promise<void> {
  await files.copyIn(photo.uri, originalPath(id, photoId));
  await listOriginal(id, photoId);
}

/** Photos are developed, and drafts saved and discarded, in turn. */
const inTurn = oneAtATime();

async function develop(id: string, photoId: string) {
  const finish = async (photos: Waypoint['photos']) => {
    await changeDraft(id, ({ waypoint, originals }) => ({
      waypoint: { ...waypoint, photos: [...waypoint.photos, ...photos] },
      originals: originals.filter(original => original !== photoId),
    }));
    await files.remove(originalPath(id, photoId));
  };
  try {
    const paths = { photoPath: waypointPhotoPath(id, photoId), thumbPath: waypointThumbPath(id, photoId) };
    await finish([{ id: photoId, ...(await cleanPhoto(originalPath(id, photoId), paths)) }]);
  } catch (error) {
    // After any other failure, such as a full disk, the original stays for another try.
    if (error instanceof UnreadablePhotoError) await finish([]);
    throw error;
  }
}

async function developAll(id: string) {
  const failures: unknown[] = [];
  for (const photoId of findDraft(id)?.originals ?? []) await develop(id, photoId).catch(error => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** Makes the upright, metadata-free copy and the thumbnail of each original. */
export const developDraft = (id: string) => inTurn(() => developAll(id));

/** Safe to repeat: the app may have been killed between saving the waypoint and forgetting its draft. */
export const saveDraft = (id: string): Promise<Waypoint | undefined> =>
  inTurn(async () => {
    await developAll(id);
    const draft = findDraft(id);
    if (!draft) return waypointRecords.find(id);
    const waypoint = waypointOf(draft);
    const typed = firstCharacters(waypoint.title.trim(), TITLE_MAX).trim();
    const saved =
      draft.purpose === 'extra' || waypointRecords.find(id)
        ? await waypointRecords.update(id, ({ photos }) => ({
            photos: [...photos, ...waypoint.photos.filter(photo => !photos.some(kept => kept.id === photo.id))],
          }))
        : await waypointRecords.save({
            ...waypoint,
            title: typed || defaultTitle(waypoint.type, takenAt(waypoint)),
            note: firstCharacters(waypoint.note, NOTE_MAX),
          });
    await waypointDrafts.set(without(id));
    // The waypoint was deleted while photos were being added to it.
    if (!saved) await files.remove(waypointFolder(id));
    return saved;
  });

export const discardDraft = (id: string) =>
  inTurn(async () => {
    await waypointDrafts.set(without(id));
    if (!waypointRecords.find(id)) await files.remove(waypointFolder(id));
  });

/** The waypoint with this id, whether it is saved yet or not. */
export const draftOrSaved = (id: string): Unsaved<Waypoint> | undefined =>
  waypointRecords.find(id) ?? findDraft(id)?.waypoint;

/** Waits for a save that is under way, so that the change cannot fall between the draft and the record. */
export const editDraftOrSaved = (
  id: string,
  change: (waypoint: Unsaved<Waypoint>) => Partial<Unsaved<Waypoint>> | null,
) =>
  inTurn(async () => {
    const waypoint = draftOrSaved(id);
    const fields = waypoint && change(waypoint);
    if (fields) await (waypointRecords.find(id) ? waypointRecords.update(id, fields) : editDraft(id, fields));
  });

/** A draft with a photo is saved, never dropped. */
export async function finishDraft(id: string): Promise<void> {
  const draft = findDraft(id);
  if (draft) await (hasPhotos(draft) ? saveDraft(id) : discardDraft(id));
}

/** Makes way for a new draft. One that cannot be saved stays behind it, and never keeps the camera shut. */
export async function closeReview(): Promise<void> {
  const draft = draftInReview();
  if (draft) await attempt(() => finishDraft(draft.waypoint.id));
}
