// What the app does as it starts. Nothing before the first screen waits for the network.
import { migrateDatabase } from '../db/migrate';
import { appState } from '../device/appState';
import { files } from '../device/files';
import { reloadCatalog } from './catalog';
import { followConnection, onReconnect } from './connection';
import { inContentTurn, seedFromSnapshot, syncContent, syncContentIfDue, syncStatus } from './contentSync';
import { loadPersisted } from './persisted';
import { loadPictureCache, saveCovers } from './pictureCache';
import { loadRecords } from './records';
import { keepLatestFix, refreshWhereabouts } from './whereabouts';

let opening: Promise<void> | undefined;

async function openDatabase() {
  await migrateDatabase();
  await loadPersisted();
  await seedFromSnapshot();
  await Promise.all([reloadCatalog(['parks', 'photos', 'mapPacks', 'advisories', 'news', 'events']), loadRecords()]);
}

const openAll = async () => void (await Promise.all([files.ready().then(loadPictureCache), openDatabase()]));

/** Loads what the phone has stored, once. Background tasks await it too. After a failure it can be tried again. */
export function openStorage(): Promise<void> {
  opening ??= openAll().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** Keeps content, connection and position current while the app is open. */
export async function keepCurrent(): Promise<void> {
  syncStatus.subscribe(status => {
    if (status === 'idle') saveCovers().catch(() => undefined);
  });
  onReconnect(() => void syncContentIfDue());
  appState.subscribe(foreground => {
    if (foreground) void Promise.allSettled([syncContentIfDue(), refreshWhereabouts()]);
    else keepLatestFix();
  });
  const sites = inContentTurn(() => reloadCatalog(['trails', 'facilities']));
  void syncContent();
  await Promise.all([sites, followConnection(), refreshWhereabouts()]);
}
