// Shares put off until there is a connection. Their files wait on disk, finished.
import { bboxContains, bboxOf, padBbox, toPosition } from '@guide/core/geo';
import { isPlaced, privacyOf, type Bbox, type LatLng, type PlacePrivacy } from '@guide/core/model';
import { files } from '../../device/files';
import type { ShareContent } from '../../device/shareSheet.types';
import { t } from '../../i18n';
import { persisted } from '../persisted';
import { attempt, toast } from '../prompts';
import { trackRecords, waypointRecords } from '../records';

/** The records that a share shows, and each waypoint's choice when it was made. */
export interface ShareSources {
  trackIds: string[];
  waypoints: { id: string; privacy: PlacePrivacy; photoIds?: string[] }[];
  /** The ground round a shown route, and the private waypoints there that it was kept clear of. */
  route?: { around: Bbox; guardedIds: string[] };
}

export interface WaitingShare {
  id: string;
  content: ShareContent & { title: string };
  sources?: ShareSources;
  madeAt: number;
}

export const waitingShares = persisted<WaitingShare[]>('waitingShares', []);

const WAITING_FOLDER = 'outgoing';
export const waitingFolder = (id: string) => `${WAITING_FOLDER}/${id}`;

export async function discardWaitingShare(id: string): Promise<void> {
  await waitingShares.set(waitingShares.get().filter(share => share.id !== id));
  await files.remove(waitingFolder(id));
}

const privateIdsBeside = (around: Bbox, trackIds: readonly (string | null)[]): string[] =>
  waypointRecords
    .get()
    .filter(waypoint => privacyOf(waypoint) !== 'exact')
    .filter(waypoint => trackIds.includes(waypoint.trackId) || (isPlaced(waypoint) && bboxContains(around, waypoint)))
    .map(({ id }) => id);

const NEARBY_M = 100;

export function withRoute(sources: ShareSources, outline: readonly LatLng[]): ShareSources {
  const box = bboxOf(outline.map(toPosition));
  const around = box && padBbox(box, NEARBY_M);
  return around ? { ...sources, route: { around, guardedIds: privateIdsBeside(around, sources.trackIds) } } : sources;
}

const passesNewSecret = ({ route, trackIds }: ShareSources) =>
  route && privateIdsBeside(route.around, trackIds).some(id => !route.guardedIds.includes(id));

const isOutOfDate = ({ sources }: WaitingShare) =>
  sources?.trackIds.some(id => !trackRecords.find(id)) ||
  (sources && passesNewSecret(sources)) ||
  sources?.waypoints.some(({ id, privacy, photoIds = [] }) => {
    const waypoint = waypointRecords.find(id);
    return (
      !waypoint ||
      privacyOf(waypoint) !== privacy ||
      photoIds.some(photoId => waypoint.removedPhotoIds?.includes(photoId))
    );
  });

async function discardOutOfDate() {
  for (const share of waitingShares.get().filter(isOutOfDate)) {
    await discardWaitingShare(share.id);
    toast(t('sharing.later.dropped', { title: share.content.title }));
  }
}

/** A waiting share must not outlive the deletion of what it shows, or a change of mind about a place. */
export async function watchWaitingShares(): Promise<void> {
  for (const records of [trackRecords, waypointRecords]) records.subscribe(() => void attempt(discardOutOfDate));
  await discardOutOfDate();
  // A folder with no entry was being written when the app was killed.
  for (const { name } of await files.list(WAITING_FOLDER)) {
    if (!waitingShares.get().some(share => share.id === name)) await files.remove(waitingFolder(name));
  }
}
