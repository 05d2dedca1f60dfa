// A draft as each file that can be shared.
import { GPX_MIME, KMZ_MIME, safeFileName, visitPageParts, writingGpx, writingKml } from '@guide/core/formats';
import { files } from '../../device/files';
import { inSlices, stretchOf, type OnProgress } from '../inSlices';
import { wording } from '../settings';
import { runInStudio } from '../studio/studio';
import type { StudioJob } from '../studio/studioProtocol';
import { gpxOf, kmzOf, pageOf, type PagePicture } from './documents';
import type { Draft } from './draft';
import { appendLongText, writeZip, type ZipEntry } from './fileWriters';
import type { OutgoingFile } from './shareOut';

/** Small enough that a dozen photos fit in an email. */
const PAGE_PHOTO_LONG_SIDE = 1400;
const PAGE_MAP = { width: 1200, height: 860 };

export const pictureFile = ({ story }: Draft, path: string): OutgoingFile => ({
  name: safeFileName(story.title, 'jpg'),
  mimeType: 'image/jpeg',
  path,
});

export const gpxFile = ({ story }: Draft, onProgress?: OnProgress): OutgoingFile => ({
  name: safeFileName(story.title, 'gpx'),
  mimeType: GPX_MIME,
  async write(path) {
    const gpx = await inSlices(writingGpx(gpxOf(story)), stretchOf(onProgress, 0, 0.5));
    await appendLongText(path, gpx, stretchOf(onProgress, 0.5, 1));
  },
});

export const kmzFile = ({ story }: Draft, onProgress?: OnProgress): OutgoingFile => ({
  name: safeFileName(story.title, 'kmz'),
  mimeType: KMZ_MIME,
  write(path) {
    const { kml, photos } = kmzOf(story);
    const photoEntries = photos.map((photo): ZipEntry => [photo.entry, () => files.readBytes(photo.path)]);
    return writeZip(path, [['doc.kml', () => inSlices(writingKml(kml))], ...photoEntries], onProgress);
  },
});

const jobFor = (picture: PagePicture): StudioJob =>
  'map' in picture
    ? { kind: 'map', map: picture.map, ...PAGE_MAP }
    : { kind: 'resize', path: picture.path, longSides: [PAGE_PHOTO_LONG_SIDE] };

export const pageFile = ({ story, map }: Draft, onProgress?: OnProgress): OutgoingFile => ({
  name: safeFileName(story.title, 'html'),
  mimeType: 'text/html',
  async write(path) {
    const parts = visitPageParts(pageOf(story, map, wording.get()));
    let text = '';
    for (const [index, part] of parts.entries()) {
      if (typeof part === 'string') text += part;
      else {
        onProgress?.(index / parts.length);
        await appendLongText(path, text + (await runInStudio(jobFor(part.picture)))[0].base64);
        text = '';
      }
    }
    await appendLongText(path, text);
  },
});
