// What the agency publishes and phones sync.
import * as v from 'valibot';
import { DIFFICULTIES, FACILITY_TYPES, SEVERITIES } from './codes';
import {
  AmountSchema,
  BboxSchema,
  CountSchema,
  IdSchema,
  InstantSchema,
  LatSchema,
  LngSchema,
  PlainDateSchema,
  PositionSchema,
  ProseSchema,
} from './fields';

const text = v.optional(v.string(), '');
const flag = v.optional(v.boolean(), false);
const words = v.optional(v.array(v.string()), () => []);
const prose = v.optional(ProseSchema, () => ({ en: '', es: '' }));
const requiredProse = v.pipe(
  ProseSchema,
  v.check(({ en }) => en.trim() !== '', 'needs English text'),
);
const published = { id: IdSchema, updatedAt: InstantSchema };

export const TOWNS_MAX = 2000;
/** A place that visitors search near. */
export const TownSchema = v.object({ name: v.pipe(v.string(), v.nonEmpty()), lat: LatSchema, lng: LngSchema });
export type Town = v.InferOutput<typeof TownSchema>;

/** The settings of the whole guide, from the content folder's guide.json. */
export const GuideInfoSchema = v.object({
  name: v.string(),
  state: v.string(),
  timeZone: v.string(),
  emergencyNumber: v.optional(v.string(), '911'),
  sample: flag,
  towns: v.optional(v.pipe(v.array(TownSchema), v.maxLength(TOWNS_MAX))),
});
export type GuideInfo = v.InferOutput<typeof GuideInfoSchema>;

export const ParkSchema = v.object({
  ...published,
  name: requiredProse,
  lat: LatSchema,
  lng: LngSchema,
  region: text,
  town: text,
  categories: words,
  activities: words,
  amenities: words,
  summary: prose,
  policy: prose,
  hours: prose,
  fees: prose,
  accessibility: prose,
  address: text,
  phone: text,
  email: text,
  reservationUrl: text,
  /** Blank means the guide's zone. */
  timeZone: text,
  featured: flag,
  /** An invented park, marked "Sample park" wherever it appears. */
  sample: flag,
  /** Credit for the park's map data. */
  attribution: text,
  boundary: v.nullish(
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(v.array(v.array(PositionSchema))) }),
    null,
  ),
  photoIds: words,
  trailIds: words,
  mapPackId: v.nullish(IdSchema, null),
});
export type Park = v.InferOutput<typeof ParkSchema>;

/** A picture's `url` takes `?w=` with one of these widths. */
export const PICTURE_WIDTHS = [320, 800, 1600] as const;
export type PictureWidth = (typeof PICTURE_WIDTHS)[number];

export const PHOTO_KINDS = ['photo', 'illustration', 'park_map', 'campground_map'] as const;

export const PhotoSchema = v.object({
  ...published,
  parkId: IdSchema,
  /** A path on our server, named by the picture's bytes, so it never goes stale. */
  url: v.string(),
  caption: prose,
  credit: text,
  kind: v.optional(v.picklist(PHOTO_KINDS), 'photo'),
  order: v.optional(CountSchema, 0),
  width: CountSchema,
  height: CountSchema,
  /** Base64 ThumbHash, shown blurred while the picture loads. */
  thumbhash: text,
});
export type Photo = v.InferOutput<typeof PhotoSchema>;

/** Anything but a printed map, which makes no cover. */
export const isScenery = ({ kind }: Pick<Photo, 'kind'>): boolean => kind === 'photo' || kind === 'illustration';

/** One line of the agency's data. Touching segments of one name make one trail for the visitor. */
export const TrailSchema = v.object({
  ...published,
  parkId: IdSchema,
  kind: v.optional(v.picklist(['trail', 'road']), 'trail'),
  /** Blank when unnamed. */
  name: text,
  geometry: v.object({ type: v.literal('LineString'), coordinates: v.pipe(v.array(PositionSchema), v.minLength(2)) }),
  lengthM: AmountSchema,
  climbM: v.nullish(AmountSchema, null),
  difficulty: v.picklist(DIFFICULTIES),
  difficultyEstimated: flag,
  /** Empty means unknown, which is routed on foot only. */
  uses: words,
  blaze: text,
});
export type Trail = v.InferOutput<typeof TrailSchema>;

export const FacilitySchema = v.object({
  ...published,
  parkId: IdSchema,
  type: v.picklist(FACILITY_TYPES),
  /** Blank when unnamed; a campsite's name is its number. */
  name: text,
  lat: LatSchema,
  lng: LngSchema,
});
export type Facility = v.InferOutput<typeof FacilitySchema>;

export const MapPackSchema = v.object({
  ...published,
  parkId: IdSchema,
  bbox: BboxSchema,
  minZoom: CountSchema,
  maxZoom: CountSchema,
  sizeBytes: CountSchema,
  version: CountSchema,
});
export type MapPack = v.InferOutput<typeof MapPackSchema>;

export const AdvisorySchema = v.object({
  ...published,
  /** Null for the whole state. */
  parkId: v.nullish(IdSchema, null),
  severity: v.picklist(SEVERITIES),
  title: requiredProse,
  body: prose,
  startsAt: InstantSchema,
  /** Null means until further notice. */
  endsAt: v.nullish(InstantSchema, null),
  closedTrailIds: words,
});
export type Advisory = v.InferOutput<typeof AdvisorySchema>;

export const NewsItemSchema = v.object({
  ...published,
  title: requiredProse,
  body: prose,
  publishedAt: InstantSchema,
  imageUrl: text,
});
export type NewsItem = v.InferOutput<typeof NewsItemSchema>;

const eventTime = v.union([PlainDateSchema, InstantSchema]);

/** All-day events hold plain dates, the last day included; others hold instants. */
export const ParkEventSchema = v.object({
  ...published,
  parkId: IdSchema,
  title: requiredProse,
  description: prose,
  /** Where in the park to meet. */
  place: prose,
  startsAt: eventTime,
  endsAt: eventTime,
  allDay: flag,
});
export type ParkEvent = v.InferOutput<typeof ParkEventSchema>;

export const WeatherReadingSchema = v.object({
  parkId: IdSchema,
  tempC: v.pipe(v.number(), v.minValue(-90), v.maxValue(60)),
  condition: v.pipe(v.string(), v.maxLength(80)),
  windKph: v.pipe(AmountSchema, v.maxValue(500)),
  fetchedAt: InstantSchema,
});
export type WeatherReading = v.InferOutput<typeof WeatherReadingSchema>;
