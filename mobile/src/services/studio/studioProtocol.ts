// What the app and the hidden drawing page say to each other. Pictures cross as base64.
import type { Bbox, LatLng, Position } from '@guide/core/model';

export const PICTURE_SIZES = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
  wide: { width: 1920, height: 1080 },
} as const;
export type PictureShape = keyof typeof PICTURE_SIZES;

export interface PosterPhoto {
  path: string;
  thumbPath: string;
  /** The number of its pin on the map, if it has one. */
  pin: number | null;
}

export interface PosterTiles {
  /** Holds <z>/<x>/<y>.webp. */
  folder: string;
  /** For a pack that is not saved: where to fetch a tile, with {tile} for <z>/<x>/<y>. */
  url?: string;
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
}

export interface PosterMap {
  lines: Position[][];
  /** A pin with no number is the only one. */
  pins: (LatLng & { number: number | null })[];
  trails: Position[][];
  roads: Position[][];
  /** The rings of the park's boundary. */
  rings: Position[][];
  packs: PosterTiles[];
  attribution: string;
  /** Round lengths for the scale bar, shortest first. */
  scales: { metres: number; label: string }[];
}

/** Everything that a share picture shows, already worded and already filtered for privacy. */
export interface Poster {
  title: string;
  subtitle: string;
  note: string;
  brand: string;
  figures: { value: string; label: string }[];
  /** Heights at even steps, or none. */
  profile: number[];
  photos: PosterPhoto[];
  map: PosterMap | null;
}

export interface EncodedPicture {
  base64: string;
  width: number;
  height: number;
}

export type StudioJob =
  /** The photo, upright and with no metadata, once for each limit on its longer side. */
  | { kind: 'resize'; path: string; longSides: number[] }
  | { kind: 'poster'; poster: Poster; shape: PictureShape }
  | { kind: 'map'; map: PosterMap; width: number; height: number };

export type ToStudio =
  | { kind: 'job'; id: number; job: StudioJob }
  /** Null for a file that is not there. */
  | { kind: 'file'; path: string; base64: string | null };

export type FromStudio =
  | { kind: 'needFile'; path: string; url?: string }
  | { kind: 'done'; id: number; pictures: EncodedPicture[] }
  | { kind: 'failed'; id: number; unreadable: boolean; message: string };
