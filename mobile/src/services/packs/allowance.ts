// The checks before a download starts: both caps, free space, and the visitor's consent to use mobile data.
import { PACK_BYTES_MAX, PACKS_TOTAL_BYTES_MAX, type MapPack } from '@guide/core/model';
import { files } from '../../device/files';
import { t } from '../../i18n';
import { askYesOrNo, VisitorError } from '../prompts';
import { wording } from '../settings';
import { packFolder } from './packFolders';
import { unsavedPictureBytes } from './packPictures';
import { totalBytesOf } from './packStatus';
import { savedPacks } from './savedPacks';
import { unfinishedPacks, withoutPark } from './transfers';

/** Left free, so that maps never take the room that a track or a photo needs. */
const SPARE_BYTES = 20_000_000;

/** Throws a VisitorError that says what is in the way. */
export function checkCaps(pack: MapPack): void {
  const { bytes } = wording.get();
  const size = bytes(pack.sizeBytes);
  if (pack.sizeBytes > PACK_BYTES_MAX) {
    throw new VisitorError(t('packs.refused.tooLarge', { size, limit: bytes(PACK_BYTES_MAX) }));
  }
  // Each park counts once, at the size that it will have when its download ends.
  const coming = unfinishedPacks.get();
  const staying = savedPacks.get().filter(({ id }) => !coming.some(other => other.id === id));
  const overBytes = totalBytesOf([...withoutPark([...coming, ...staying], pack.parkId), pack]) - PACKS_TOTAL_BYTES_MAX;
  if (overBytes > 0) {
    throw new VisitorError(
      t('packs.refused.overTotal', { limit: bytes(PACKS_TOTAL_BYTES_MAX), over: bytes(overBytes) }),
    );
  }
}

/** Returns about how many bytes are still to come, or throws if the phone cannot hold them. */
export async function checkSpace(pack: MapPack): Promise<number> {
  const [heldBytes, freeBytes] = await Promise.all([files.size(packFolder(pack)), files.freeBytes()]);
  const neededBytes = Math.max(0, pack.sizeBytes - heldBytes) + unsavedPictureBytes(pack.parkId);
  const shortBytes = neededBytes + SPARE_BYTES - freeBytes;
  if (shortBytes > 0) throw new VisitorError(t('packs.refused.noSpace', { size: wording.get().bytes(shortBytes) }));
  return neededBytes;
}

export const askToUseCellular = (neededBytes: number): Promise<boolean> =>
  askYesOrNo({
    title: t('packs.cellular.title'),
    body: t('packs.cellular.body', { size: wording.get().bytes(neededBytes) }),
    yes: t('packs.cellular.yes'),
  });
