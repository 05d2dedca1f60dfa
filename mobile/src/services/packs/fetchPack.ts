// Brings a pack's files onto the phone, each checked against its hash. What is already here is not fetched again.
import { PackManifestSchema, type PackManifest } from '@guide/core/model';
import { tileKey } from '@guide/core/terrain';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import * as v from 'valibot';
import { CancelledError, DiskFullError } from '../../device/errors';
import { files } from '../../device/files';
import { serverAddress, serverClient } from '../serverClient';
import { GRID_FILE, packFolder, versionFolders } from './packFolders';
import { savePackPicture, unsavedPictures } from './packPictures';
import { DownloadStopped } from './transfers';

/** As many connections as a browser or a phone opens to one server. */
const AT_ONCE = 6;
/** Pictures come last and their sizes are not known ahead, so they get this much of the progress bar. */
const PICTURES_SHARE = 0.15;

interface PackFile {
  name: string;
  route: string;
  bytes: number;
  sha256: string;
}

export async function fetchManifest(packId: string, signal?: AbortSignal): Promise<PackManifest> {
  const parsed = v.safeParse(PackManifestSchema, (await serverClient.get(`/packs/${packId}`, { signal })).data);
  // A hotel's sign-in page answers every address with its own.
  if (!parsed.success) throw new DownloadStopped('connection');
  return parsed.output;
}

const filesOf = ({ tiles, elevation }: PackManifest): PackFile[] => [
  ...(elevation ? [{ ...elevation, name: GRID_FILE, route: 'elevation' }] : []),
  ...tiles.map(tile => ({ ...tile, name: `${tileKey(tile)}.webp`, route: `tiles/${tileKey(tile)}` })),
];

const isSound = async (path: string, { sha256 }: PackFile) =>
  (await files.exists(path)) && (await files.sha256(path)) === sha256;

async function download(url: string, path: string, file: PackFile, signal: AbortSignal) {
  await files.download(url, path, { signal });
  if ((await files.sha256(path)) === file.sha256) return;
  await files.remove(path);
  throw new DownloadStopped('damaged');
}

/** `folders` are the pack's versions already on the phone, whole or not. */
async function obtain(manifest: PackManifest, file: PackFile, folders: string[], signal: AbortSignal) {
  const path = `${packFolder(manifest)}/${file.name}`;
  if (folders.includes(packFolder(manifest)) && (await isSound(path, file))) return;
  for (const other of folders.map(folder => `${folder}/${file.name}`)) {
    if (other !== path && (await isSound(other, file))) return files.copyIn(files.uri(other), path);
  }
  const url = serverAddress(`/packs/${manifest.id}/${file.route}?v=${file.sha256}`);
  try {
    await download(url, path, file, signal);
  } catch (error) {
    if (error instanceof DiskFullError || signal.aborted) throw error;
    // One more try rides out a dropped connection. More would only drain the battery.
    await download(url, path, file, signal);
  }
}

/** Rejects with the first failure, once nothing is writing any more. */
export async function fetchPack(manifest: PackManifest, signal: AbortSignal, onProgress: (share: number) => void) {
  const folders = await versionFolders(manifest.id);
  const pictures = unsavedPictures(manifest.parkId);
  const pictureBytes = (manifest.sizeBytes * PICTURES_SHARE) / pictures.length;
  const jobs = [
    ...filesOf(manifest).map(file => ({ bytes: file.bytes, run: () => obtain(manifest, file, folders, signal) })),
    ...pictures.map(url => ({ bytes: pictureBytes, run: () => savePackPicture(url) })),
  ];
  const totalBytes = jobs.reduce((sum, { bytes }) => sum + bytes, 0);
  const failures: unknown[] = [];

  let doneBytes = 0;
  const runWhenFree = limitAsync(async ({ bytes, run }: (typeof jobs)[number]) => {
    if (failures.length > 0 || signal.aborted) return;
    try {
      await run();
      doneBytes += bytes;
      onProgress(doneBytes / totalBytes);
    } catch (error) {
      failures.push(error);
    }
  }, AT_ONCE);
  await Promise.all(jobs.map(job => runWhenFree(job)));
  if (signal.aborted) throw new CancelledError();
  if (failures.length > 0) throw failures.find(error => error instanceof DiskFullError) ?? failures[0];
}
