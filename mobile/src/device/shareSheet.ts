// The phone's share sheet. Android can share only from the cache folder, and says nothing when given another.
import { DAY_MS } from '@guide/core/time';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { absolutePath, toFileUri } from './disk';
import { rethrowAsDeviceError } from './errors';
import { newId } from './newId';
import { sharedName } from './sharedName';
import type { SharedFile, ShareSheet } from './shareSheet.types';

const OUTBOX = `${RNFS.CachesDirectoryPath}/shared`;

/** The receiving app may read its copy long after the sheet has closed, so copies stay for a day. */
async function removeOldCopies(): Promise<void> {
  await RNFS.mkdir(OUTBOX);
  const old = (await RNFS.readDir(OUTBOX)).filter(({ mtime }) => Date.now() - Number(mtime) > DAY_MS);
  await Promise.all(old.map(({ path }) => RNFS.unlink(path)));
}

async function copyOut(file: SharedFile): Promise<string> {
  const folder = `${OUTBOX}/${newId()}`;
  const copy = `${folder}/${sharedName(file)}`;
  await RNFS.mkdir(folder);
  // Android's copy reads its target as an address, which cuts a name at "#" or "?". Its move does not.
  await RNFS.copyFile(absolutePath(file.path), `${folder}.part`);
  await RNFS.moveFile(`${folder}.part`, copy);
  return toFileUri(copy);
}

export const shareSheet: ShareSheet = {
  async open({ title, text, files = [] }) {
    const urls = await removeOldCopies()
      .then(() => Promise.all(files.map(copyOut)))
      .catch(rethrowAsDeviceError);
    const { success } = await Share.open({
      failOnCancel: false,
      ...(title && { subject: title }),
      ...(text && { message: text }),
      // Many Android apps accept one file but not a list of one.
      ...(urls.length === 1 && { url: urls[0], type: files[0].mimeType }),
      ...(urls.length > 1 && { urls }),
    });
    return success ? 'shared' : 'cancelled';
  },
};
