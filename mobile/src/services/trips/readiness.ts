// Getting what a trip needs where there is no signal.
import type { Trip } from '@guide/core/model';
import { t } from '../../i18n';
import { catalog } from '../catalog';
import { connection } from '../connection';
import { SYNC_INTERVAL_MS, syncContent } from '../contentSync';
import { downloadPack } from '../packs/downloads';
import { savePackPicture, unsavedPictures } from '../packs/packPictures';
import { packStatusOf, type PackStatus } from '../packs/packStatus';
import { savedPacks } from '../packs/savedPacks';
import { VisitorError } from '../prompts';
import { locationStatus, needLocation } from '../whereabouts';

export const lacksMap = ({ published, state }: PackStatus) => published !== undefined && state !== 'ready';

export const isContentFresh = (syncedAt: number | null, nowMs: number) =>
  syncedAt !== null && nowMs - syncedAt < SYNC_INTERVAL_MS;

/** Content comes before maps and photos, since it names the newest. An emergency contact is the visitor's to add. */
export async function getReady(trip: Trip): Promise<void> {
  if (locationStatus.get() !== 'ok') await needLocation(t('trips.ready.whyLocation'));
  if (!connection.get().online || !(await syncContent())) throw new VisitorError(t('common.needsConnection'));
  for (const parkId of trip.parkIds) {
    const isLacking = () => lacksMap(packStatusOf(parkId, catalog.get().mapPacks, savedPacks.get(), []));
    if (isLacking()) await downloadPack(parkId);
    // Still lacking means that the visitor paused it or declined to use mobile data.
    if (isLacking()) return;
    for (const url of unsavedPictures(parkId)) await savePackPicture(url);
  }
}
