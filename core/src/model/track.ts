// A recorded or imported hike, run or ride.
import * as v from 'valibot';
import {
  AmountSchema,
  CountSchema,
  IdSchema,
  InstantSchema,
  LAST_MS,
  LatSchema,
  LngSchema,
  TitleSchema,
  UuidSchema,
} from './fields';
import { ownedEntries } from './owned';

export const TRACK_ACTIVITIES = ['hike', 'run', 'bike'] as const;
export type TrackActivity = (typeof TRACK_ACTIVITIES)[number];

/** Twice a 12 h recording at one point a second. */
export const TRACK_POINTS_MAX = 86_400;

/** One reading from the phone's location service. */
export interface Fix {
  lat: number;
  lng: number;
  /** Horizontal accuracy in metres. */
  acc: number;
  /** Milliseconds since 1970. */
  t: number;
  alt: number | null;
  altAcc: number | null;
  /** Metres a second. */
  speed: number | null;
  /** Course over the ground, in degrees from true north. */
  heading: number | null;
}

const finite = v.pipe(v.number(), v.finite());

export const TracePointSchema = v.object({
  lat: LatSchema,
  lng: LngSchema,
  alt: v.nullish(finite, null),
  acc: v.nullish(AmountSchema, null),
  /** Milliseconds since 1970; null in an imported file with no times. An ISO time is accepted too. */
  t: v.nullish(
    v.union([v.pipe(AmountSchema, v.maxValue(LAST_MS)), v.pipe(InstantSchema, v.transform(Date.parse))]),
    null,
  ),
  /** The segment's number. A pause ends a segment, and nothing is counted between two. */
  seg: v.optional(CountSchema, 0),
});
export type TracePoint = v.InferOutput<typeof TracePointSchema>;

/** A track without its points, which the phone keeps as rows of their own. */
export const TrackSchema = v.object({
  ...ownedEntries,
  name: TitleSchema,
  activity: v.picklist(TRACK_ACTIVITIES),
  state: v.optional(v.picklist(['recording', 'paused', 'saved']), 'saved'),
  startedAt: InstantSchema,
  endedAt: v.nullish(InstantSchema, null),
  elapsedS: AmountSchema,
  movingS: AmountSchema,
  distanceM: AmountSchema,
  climbM: v.optional(AmountSchema, 0),
  parkId: v.nullish(IdSchema, null),
  tripId: v.nullish(UuidSchema, null),
  /** Came from a file, so it is left out of the visitor's own totals. */
  imported: v.optional(v.boolean(), false),
});
export type Track = v.InferOutput<typeof TrackSchema>;

export const FullTrackSchema = v.object({
  ...TrackSchema.entries,
  points: v.pipe(v.array(TracePointSchema), v.maxLength(TRACK_POINTS_MAX)),
});
export type FullTrack = v.InferOutput<typeof FullTrackSchema>;
