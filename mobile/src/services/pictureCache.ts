// The agency's pictures, kept on the phone once seen so that they show offline.
import { isScenery, PICTURE_WIDTHS, type Photo, type PictureWidth } from '@guide/core/model';
import { files } from '../device/files';
import { snapshot } from '../device/snapshot';
import { catalog } from './catalog';
import { serverAddress } from './serverClient';

const FOLDER = 'pictures';

const saved = new Set<string>();
const downloads = new Map<string, Promise<void>>();

const bundledCover = (url: string): string | undefined => snapshot?.covers[url];

const nameOf = (url: string, width: PictureWidth) => `${url.replace(/\W+/g, '-').slice(-80)}-${width}.webp`;

export async function loadPictureCache(): Promise<void> {
  for (const { name } of await files.list(FOLDER)) saved.add(name);
}

/** The path of a saved copy at least this wide. */
export function savedPicturePath(url: string, width: PictureWidth): string | undefined {
  const found = PICTURE_WIDTHS.find(candidate => candidate >= width && saved.has(nameOf(url, candidate)));
  return found && `${FOLDER}/${nameOf(url, found)}`;
}

/** The best that the phone can show now: a copy wide enough, a smaller one, or the cover that ships in the app. */
export function bestPictureUri(url: string, width: PictureWidth): string | undefined {
  const smaller = [...PICTURE_WIDTHS].reverse().filter(candidate => candidate <= width);
  const path = smaller.map(candidate => savedPicturePath(url, candidate)).find(Boolean);
  return path ? files.uri(path) : bundledCover(url);
}

export function savePicture(url: string, width: PictureWidth): Promise<void> {
  if (savedPicturePath(url, width)) return Promise.resolve();
  const name = nameOf(url, width);
  const download =
    downloads.get(name) ??
    files
      .download(serverAddress(`${url}?w=${width}`), `${FOLDER}/${name}`)
      .then(() => void saved.add(name))
      .finally(() => downloads.delete(name));
  downloads.set(name, download);
  return download;
}

/** Each park's first picture that is not a printed map, by park id. */
export function coversOf(photos: readonly Photo[]): Map<string, Photo> {
  const lastFirst = photos.filter(isScenery).sort((a, b) => b.order - a.order);
  return new Map(lastFirst.map(photo => [photo.parkId, photo]));
}

/** Saves a small cover for every park, and a large one for Home. It stops at the first failure, until the next sync. */
export async function saveCovers(): Promise<void> {
  const { parks, photos } = catalog.get();
  const featured = new Set(parks.filter(park => park.featured).map(park => park.id));
  for (const { parkId, url } of coversOf(photos).values()) {
    if (featured.has(parkId)) await savePicture(url, 800);
    else if (!bundledCover(url)) await savePicture(url, 320);
  }
}

export const pictureCacheBytes = () => files.size(FOLDER);

/** Removes every picture but those of the given parks, whose maps are saved. */
export async function clearPictureCache(keepParkIds: readonly string[]): Promise<void> {
  const kept = catalog.get().photos.filter(photo => keepParkIds.includes(photo.parkId));
  const keptNames = new Set(kept.flatMap(photo => PICTURE_WIDTHS.map(width => nameOf(photo.url, width))));
  for (const name of [...saved].filter(candidate => !keptNames.has(candidate))) {
    saved.delete(name);
    await files.remove(`${FOLDER}/${name}`);
  }
}
