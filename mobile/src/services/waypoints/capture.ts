// Taking a waypoint's photo with the camera.
import type { Fix } from '@guide/core/model';
import { camera } from '../../device/camera';
import type { PhotoChoice } from '../../device/camera.types';
import { DiskFullError } from '../../device/errors';
import type { OutsideFile } from '../../device/files.types';
import { newId } from '../../device/newId';
import { t } from '../../i18n';
import { askYesOrNo, describeError, toast } from '../prompts';
import { allowedFix, holdLocation, isFresh, latestFix, locationStatus, requestLocation } from '../whereabouts';
import {
  addDraft,
  blankDraft,
  changeDraft,
  closeReview,
  developDraft,
  discardDraft,
  editDraft,
  keepOriginal,
  lacksFirstPhoto,
  originalPath,
  type WaypointDraft,
} from './drafts';
import { addFromLibrary, tagsOf } from './library';
import { settleWaypoint, unplaceWaypoint } from './placing';
import { timedFields } from './surroundings';

/** Opens the camera, and gathers the fixes from while it was open. */
async function shoot(): Promise<{ choice: PhotoChoice; fixes: Fix[] }> {
  const known = allowedFix();
  const fixes = known ? [known] : [];
  const stops = [holdLocation(), latestFix.subscribe(fix => fix && fixes.push(fix))];
  try {
    return { choice: await camera.takePhoto(), fixes };
  } finally {
    stops.forEach(stop => stop());
  }
}

/** The camera keeps no copy, so on a full disk the photo waits while the visitor makes room. False if they give it up. */
async function keepShot(id: string, photo: OutsideFile, photoId: string): Promise<boolean> {
  try {
    await keepOriginal(id, photo, photoId);
    return true;
  } catch (error) {
    if (!(error instanceof DiskFullError)) throw error;
    const question = {
      title: t('waypoints.camera.notKept'),
      body: describeError(error),
      yes: t('common.retry'),
      cancelLabel: t('common.discard.confirm'),
    };
    return (await askYesOrNo(question)) && keepShot(id, photo, photoId);
  }
}

async function placeAtShutter(id: string, photoId: string, open: { fromMs: number; toMs: number }, fixes: Fix[]) {
  // The visitor may linger over "Use photo", so the camera's own time counts where it is believable.
  const { takenMs } = await tagsOf(originalPath(id, photoId));
  const shutterMs = takenMs !== null && takenMs >= open.fromMs && takenMs <= open.toMs ? takenMs : open.toMs;
  await unplaceWaypoint(id);
  await editDraft(id, timedFields(shutterMs));
  const since = allowedFix();
  await settleWaypoint(id, since && since.t > open.toMs ? [...fixes, since] : fixes, shutterMs);
  if (locationStatus.get() === 'askable') void requestLocation();
}

/** Adds a photo to a draft. The first gives it its time and place. `onTaken` is called as soon as the photo is safe. */
export async function photograph(draft: WaypointDraft, onTaken?: () => void): Promise<PhotoChoice['outcome']> {
  const { id } = draft.waypoint;
  const first = lacksFirstPhoto(draft);
  const [photoId, openedMs] = [newId(), Date.now()];
  await addDraft({
    ...draft,
    undated: draft.undated && !first,
    shot: { photoId, openedMs, fix: first && isFresh(allowedFix()) ? allowedFix() : null },
  });
  const { choice, fixes } = await shoot();
  const open = { fromMs: openedMs, toMs: Date.now() };
  const kept = choice.outcome === 'picked' && (await keepShot(id, choice.photos[0], photoId));
  if (kept) onTaken?.();
  if (kept && first) await placeAtShutter(id, photoId, open, fixes);
  await changeDraft(id, () => ({ shot: undefined }));
  if (choice.outcome === 'denied' || choice.outcome === 'unavailable') toast(t(`waypoints.camera.${choice.outcome}`));
  return choice.outcome === 'picked' && !kept ? 'cancelled' : choice.outcome;
}

/** One tap from the map to the camera. The library takes over where the camera is denied. */
export async function captureWaypoint(showDraft: () => void): Promise<void> {
  await closeReview();
  const draft = blankDraft('review');
  const outcome = await photograph(draft, showDraft);
  if (outcome === 'picked') return developDraft(draft.waypoint.id);
  await discardDraft(draft.waypoint.id);
  if (outcome !== 'cancelled') await addFromLibrary(showDraft);
}
