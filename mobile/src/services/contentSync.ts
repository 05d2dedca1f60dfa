// Brings the phone's content up to date with GET /sync, a page at a time.
import { CONTENT_KINDS, type ContentKind, type SyncPage } from '@guide/core/model';
import { HOUR_MS } from '@guide/core/time';
import { deleteContent, deleteOtherEpochs, putContent } from '../db/contentTable';
import { dropAllSummaries, dropOutdatedSummaries } from '../db/trailSummariesTable';
import { guideInfo, reloadCatalog } from './catalog';
import { oneAtATime } from './inTurn';
import { observable } from './observable';
import { persisted } from './persisted';
import { serverClient } from './serverClient';

export const SYNC_INTERVAL_MS = 6 * HOUR_MS;

interface SyncCursor {
  epoch: string | null;
  since?: string;
  /** Rows of an earlier epoch remain, so that a dropped connection never leaves the guide empty. */
  replacing: boolean;
  /** When the content was last known to be whole and current, by the phone's clock. */
  syncedAt: number | null;
}

export const syncCursor = persisted<SyncCursor>('syncCursor', { epoch: null, replacing: false, syncedAt: null });
export const syncStatus = observable<'idle' | 'syncing' | 'failed'>('idle');

/** Content is read and replaced in turn, so that no list in memory is older than the one before it. */
export const inContentTurn = oneAtATime();

/** The kinds whose rows are newer than their lists in memory. */
const changed = new Set<ContentKind>();

/** Stores one page together with the cursor that follows it, and says whether there is more. */
async function pullPage(): Promise<boolean> {
  const cursor = syncCursor.get();
  const { data: page } = await serverClient.get<SyncPage>('/sync', { params: { since: cursor.since } });
  // A campground's sign-in page answers 200 to everything.
  if (typeof page?.epoch !== 'string') throw new Error('The reply did not come from the guide’s server.');
  const newEpoch = page.epoch !== cursor.epoch;
  if (newEpoch && cursor.since) {
    await syncCursor.set({ epoch: page.epoch, replacing: true, syncedAt: cursor.syncedAt });
    return true;
  }
  const replacing = cursor.replacing || newEpoch;
  const replaced = replacing && !page.more;
  for (const kind of CONTENT_KINDS) {
    if (replaced || page[kind].length > 0 || page.deleted.some(entry => entry.kind === kind)) changed.add(kind);
  }
  if (JSON.stringify(page.guide) !== JSON.stringify(guideInfo.get())) await guideInfo.set(page.guide);
  await syncCursor.set(
    {
      epoch: page.epoch,
      since: page.updatedAt,
      replacing: replacing && page.more,
      syncedAt: page.more ? cursor.syncedAt : Date.now(),
    },
    [
      ...dropOutdatedSummaries(page),
      ...deleteContent(page.deleted),
      ...putContent(page, page.epoch),
      ...(replaced ? [deleteOtherEpochs(page.epoch), dropAllSummaries] : []),
    ],
  );
  return page.more;
}

async function pullAll(): Promise<boolean> {
  let whole = false;
  syncStatus.set('syncing');
  try {
    while (await pullPage());
    whole = true;
  } catch {
    // The local copy stays, and screens show when it was last updated.
  }
  try {
    await reloadCatalog([...changed]);
    changed.clear();
  } catch {
    whole = false;
  }
  syncStatus.set(whole ? 'idle' : 'failed');
  return whole;
}

/** Resolves with whether the content is now current. It never rejects. */
export const syncContent = (): Promise<boolean> => inContentTurn(pullAll);

/** For background refresh and a return to the app: at most every 6 h, unless the last try failed. */
export async function syncContentIfDue(): Promise<void> {
  const ageMs = Math.abs(Date.now() - (syncCursor.get().syncedAt ?? 0));
  if (syncStatus.get() === 'failed' || (syncStatus.get() === 'idle' && ageMs >= SYNC_INTERVAL_MS)) await syncContent();
}
