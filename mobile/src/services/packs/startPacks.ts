// At launch, brings the record of packs into line with the files that are really on the phone.
import { files } from '../../device/files';
import { catalog } from '../catalog';
import { keepOnly, packFolder, PACKS_FOLDER } from './packFolders';
import { topUpPictures } from './packPictures';
import { savedPacks } from './savedPacks';
import { findTransfer, setTransfer, unfinishedPacks } from './transfers';

/** A phone restored from a backup has the database but not the maps. */
async function forgetMissingPacks() {
  for (const pack of savedPacks.get()) {
    if (!(await files.exists(packFolder(pack)))) await savedPacks.set(savedPacks.get().filter(other => other !== pack));
  }
}

async function offerToResume() {
  for (const pack of unfinishedPacks.get()) {
    const progress = Math.min(0.99, (await files.size(packFolder(pack))) / pack.sizeBytes);
    if (!findTransfer(pack.parkId)) setTransfer(pack.parkId, { pack, progress, stopped: 'interrupted' });
  }
}

/** What a kill left between forgetting a version and removing its files. */
async function removeStrayFiles() {
  for (const { name, isFolder } of await files.list(PACKS_FOLDER)) {
    if (isFolder && !unfinishedPacks.get().some(({ id }) => id === name)) await keepOnly(name, savedPacks.get());
  }
}

export async function startPacks(): Promise<void> {
  await forgetMissingPacks();
  await offerToResume();
  await removeStrayFiles();
  let { photos } = catalog.get();
  // A failure waits for the next change or launch.
  const topUp = () => void topUpPictures().catch(() => undefined);
  catalog.subscribe(next => {
    if (next.photos !== photos) topUp();
    photos = next.photos;
  });
  topUp();
}
