// The place and time that a camera wrote into a photo.
import ExifReader from 'exifreader';
import type { LatLng } from '../model';
import { instantIn } from '../time';

/** Metadata lies at the start of a photo, within this. */
export const PHOTO_HEAD_BYTES = 256 * 1024;

export interface PhotoTags {
  place: (LatLng & { accM: number | null; alt: number | null }) | null;
  takenMs: number | null;
}

type Exif = NonNullable<ExifReader.ExpandedTags['exif']>;

const finiteOrNull = (value: number | undefined) => (value !== undefined && Number.isFinite(value) ? value : null);

function placeOf({ gps, exif }: ExifReader.ExpandedTags): PhotoTags['place'] {
  const [lat, lng] = [finiteOrNull(gps?.Latitude), finiteOrNull(gps?.Longitude)];
  // Cameras with no fix, and Android's picker, leave zeros.
  if (lat === null || lng === null || (lat === 0 && lng === 0) || Math.abs(lat) > 90 || Math.abs(lng) > 180)
    return null;
  const [error, per] = (exif?.GPSHPositioningError?.value ?? []) as number[];
  return { lat, lng, accM: error > 0 ? finiteOrNull(error / per) : null, alt: finiteOrNull(gps?.Altitude) };
}

/** A camera's clock names no zone unless it is recent, so one is assumed. */
function timeOf(exif: Exif | undefined, timeZone: string): number | null {
  const parts = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/.exec(exif?.DateTimeOriginal?.description ?? '');
  if (!parts) return null;
  const [date, clock] = [parts.slice(1, 4).join('-'), parts[4]];
  const offset = /^[+-]\d\d:\d\d$/.exec(exif?.OffsetTimeOriginal?.description ?? '')?.[0];
  const stated = Date.parse(`${date}T${clock}${offset ?? 'Z'}`);
  // A clock that was never set reads all zeros, or all nines.
  if (!(stated > 0) || parts[1] === '9999') return null;
  return offset ? stated : instantIn(date, clock, timeZone);
}

export function readPhotoTags(head: Uint8Array, timeZone: string): PhotoTags {
  try {
    const tags = ExifReader.load(head.slice().buffer, { expanded: true, includeTags: { exif: true, gps: true } });
    return { place: placeOf(tags), takenMs: timeOf(tags.exif, timeZone) };
  } catch {
    // Damaged or absent metadata says nothing. The picture itself may still be whole.
    return { place: null, takenMs: null };
  }
}
