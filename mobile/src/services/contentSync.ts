// Brings the phone's content up to date with GET /sync, a page at a time.
import { CONTENT_KINDS, type ContentKind, type GuideInfo, type ParkList, type SyncPage } from '@guide/core/model';
import { HOUR_MS } from '@guide/core/time';
import { deleteContent, deleteOtherEpochs, putContent } from '../db/contentTable';
import { dropAllSummaries, dropOutdatedSummaries } from '../db/trailSummariesTable';
import { snapshot } from '../device/snapshot';
import { guideInfo, reloadCatalog } from './catalog';
import { oneAtATime, startAhead } from './inTurn';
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

/** The epochs of the park lists that stand in until the first sync ends: the app's own, and then the server's. */
const [BUNDLED, LISTED] = ['bundled', 'listed'];

const NOT_OUR_SERVER = 'The reply did not come from the guide’s server.';

async function storeGuideInfo(guide: GuideInfo) {
  if (JSON.stringify(guide) !== JSON.stringify(guideInfo.get())) await guideInfo.set(guide);
}

async function storeParkList(list: ParkList, epoch: string, syncedAt: number | null) {
  await storeGuideInfo(list.guide);
  await syncCursor.set({ epoch, replacing: true, syncedAt }, [...putContent(list, epoch), deleteOtherEpochs(epoch)]);
}

/** For a first launch with no signal. */
export async function seedFromSnapshot(): Promise<void> {
  if (syncCursor.get().epoch === null && snapshot?.parks.length)
    await storeParkList(snapshot, BUNDLED, Date.parse(snapshot.takenAt));
}

/** A whole state takes a while to come, and the bundled parks may be out of date or another guide's. */
async function showServersParks() {
  const { data: list } = await serverClient.get<ParkList>('/parks');
  if (!Array.isArray(list?.parks)) throw new Error(NOT_OUR_SERVER);
  await storeParkList(list, LISTED, syncCursor.get().syncedAt);
  await reloadCatalog(['parks', 'photos']);
}

async function fetchPage(since: string | undefined): Promise<SyncPage> {
  const { data: page } = await serverClient.get<SyncPage>('/sync', { params: { since } });
  // A campground's sign-in page answers 200 to everything.
  if (typeof page?.epoch !== 'string') throw new Error(NOT_OUR_SERVER);
  return page;
}

/** Stores one page together with the cursor that follows it. */
async function storePage(page: SyncPage) {
  const cursor = syncCursor.get();
  const replacing = cursor.replacing || page.epoch !== cursor.epoch;
  const replaced = replacing && !page.more;
  for (const kind of CONTENT_KINDS) {
    if (replaced || page[kind].length > 0 || page.deleted.some(entry => entry.kind === kind)) changed.add(kind);
  }
  await storeGuideInfo(page.guide);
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
}

async function pullPages() {
  let coming: Promise<SyncPage> | null = startAhead(fetchPage(syncCursor.get().since));
  if ([null, BUNDLED].includes(syncCursor.get().epoch)) await showServersParks();
  while (coming) {
    const page: SyncPage = await coming;
    const { epoch, since, syncedAt } = syncCursor.get();
    if (since && page.epoch !== epoch) {
      await syncCursor.set({ epoch: page.epoch, replacing: true, syncedAt });
      coming = fetchPage(undefined);
    } else {
      // The next page travels while this one is stored.
      coming = page.more ? startAhead(fetchPage(page.updatedAt)) : null;
      await storePage(page);
    }
  }
}

async function pullAll(): Promise<boolean> {
  let whole = false;
  syncStatus.set('syncing');
  try {
    await pullPages();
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
