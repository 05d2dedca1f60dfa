// Taking a waypoint's photo with the camera.
import type { Fix } from '@guide/core/model';
import { camera } from '../../device/camera';
import type { PhotoChoice } from '../../device/camera.types';
import { t } from '../../i18n';
import { toast } from '../prompts';
import { currentTripId } from '../trips/currentTrip';
import { holdLocation, isFresh, latestFix, locationStatus, requestLocation, canLocate } from '../whereabouts';
import {
  addDraft,
  blankDraft,
  closeReview,
  developDraft,
  discardDraft,
  editDraft,
  keepOriginal,
  type WaypointDraft,
} from './drafts';
import { addFromLibrary, tagsOf } from './library';
import { settleWaypoint } from './placing';
import { placingByFix, trackIdAt } from './surroundings';

/** Opens the camera, and gathers the fixes from while it was open. */
async function shoot(): Promise<{ choice: PhotoChoice; fixes: Fix[] }> {
  const known = canLocate(locationStatus.get()) && latestFix.get();
  const fixes = known ? [known] : [];
  const stops = [holdLocation(), latestFix.subscribe(fix => fix && fixes.push(fix))];
  try {
    return { choice: await camera.takePhoto(), fixes };
  } finally {
    stops.forEach(stop => stop());
  }
}

/** Gives a draft its first photo, and with it its time and place. `onTaken` is called as soon as the photo is safe. */
export async function takeFirstPhoto(
  { waypoint: { id } }: WaypointDraft,
  onTaken?: () => void,
): Promise<PhotoChoice['outcome']> {
  const openedMs = Date.now();
  const { choice, fixes } = await shoot();
  if (choice.outcome !== 'picked') return choice.outcome;
  const closedMs = Date.now();
  const path = await keepOriginal(id, choice.photos[0]);
  onTaken?.();
  // The visitor may linger over "Use photo", so the camera's own time counts where it is believable.
  const { takenMs } = await tagsOf(path);
  const shutterMs = takenMs !== null && takenMs >= openedMs && takenMs <= closedMs ? takenMs : closedMs;
  const since = latestFix.get();
  await editDraft(id, {
    createdAt: new Date(shutterMs).toISOString(),
    trackId: trackIdAt(shutterMs),
    tripId: currentTripId(null, shutterMs),
  });
  await settleWaypoint(id, since && since.t > closedMs ? [...fixes, since] : fixes, shutterMs);
  if (locationStatus.get() === 'askable') void requestLocation();
  await developDraft(id);
  return choice.outcome;
}

/** One tap from the map to the camera. The library takes over where the camera is denied. */
export async function captureWaypoint(showDraft: () => void): Promise<void> {
  await closeReview();
  const fix = latestFix.get();
  const draft = { ...blankDraft('review'), openedAt: fix && isFresh(fix) ? placingByFix(fix) : undefined };
  await addDraft(draft);
  const outcome = await takeFirstPhoto(draft, showDraft);
  if (outcome === 'picked') return;
  await discardDraft(draft.waypoint.id);
  if (outcome === 'cancelled') return;
  toast(t(`waypoints.camera.${outcome}`));
  await addFromLibrary(showDraft);
}
