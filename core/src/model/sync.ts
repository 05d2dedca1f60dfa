// The shape of GET /sync.
import type * as v from 'valibot';
import {
  AdvisorySchema,
  FacilitySchema,
  MapPackSchema,
  NewsItemSchema,
  ParkEventSchema,
  ParkSchema,
  PhotoSchema,
  TrailSchema,
  type GuideInfo,
} from './content';

export const CONTENT_SCHEMAS = {
  parks: ParkSchema,
  photos: PhotoSchema,
  trails: TrailSchema,
  facilities: FacilitySchema,
  mapPacks: MapPackSchema,
  advisories: AdvisorySchema,
  news: NewsItemSchema,
  events: ParkEventSchema,
};

export type ContentKind = keyof typeof CONTENT_SCHEMAS;
export const CONTENT_KINDS = Object.keys(CONTENT_SCHEMAS) as ContentKind[];
export type ContentOf<Kind extends ContentKind> = v.InferOutput<(typeof CONTENT_SCHEMAS)[Kind]>;
export type ContentLists = { [Kind in ContentKind]: ContentOf<Kind>[] };

export interface SyncPage extends ContentLists {
  guide: GuideInfo;
  deleted: { kind: ContentKind; id: string }[];
  /** The next request's `since`. */
  updatedAt: string;
  more: boolean;
  /** Names the server database's history. A new one means that the phone must start again. */
  epoch: string;
}

/** The parks and their covers, without boundaries, trails or packs: what the app shows until its first sync ends. */
export interface ParkList extends Pick<ContentLists, 'parks' | 'photos'> {
  guide: GuideInfo;
}

/** The list that ships inside the phone app, so that a first launch with no signal is not empty. */
export interface ContentSnapshot extends ParkList {
  takenAt: string;
  /** A small data URI for each cover, by the photo's `url`. */
  covers: Record<string, string>;
}
