// Where packs lie among the app's files. Each version has a folder of its own, so an update never touches the old one.
import type { MapPack } from '@guide/core/model';
import { files } from '../../device/files';

export const PACKS_FOLDER = 'maps';
export const GRID_FILE = 'elevation.bin';

export const packFolder = ({ id, version }: Pick<MapPack, 'id' | 'version'>) => `${PACKS_FOLDER}/${id}/${version}`;

export async function versionFolders(packId: string): Promise<string[]> {
  const parent = `${PACKS_FOLDER}/${packId}`;
  return (await files.list(parent)).map(({ name }) => `${parent}/${name}`);
}

/** Removes every version of a pack but the ones given. */
export async function keepOnly(packId: string, kept: readonly MapPack[]): Promise<void> {
  const keptFolders = kept.filter(({ id }) => id === packId).map(packFolder);
  if (keptFolders.length === 0) return files.remove(`${PACKS_FOLDER}/${packId}`);
  for (const folder of await versionFolders(packId)) if (!keptFolders.includes(folder)) await files.remove(folder);
}
