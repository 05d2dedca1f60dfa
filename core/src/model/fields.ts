// Field rules that several records share, declared once for forms and server.
import * as v from 'valibot';

export const TITLE_MAX = 80;
export const NOTE_MAX = 1000;

/** Limits count code points, so an emoji is one character and not two. */
const atMost = (limit: number) =>
  v.check((text: string) => text.length <= limit || [...text].length <= limit, `must be at most ${limit} characters`);

export const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w-]{0,119}$/, 'must be letters, digits, hyphens or underscores'),
);
export const UuidSchema = v.pipe(v.string(), v.uuid('must be a UUID'));
export const TitleSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('must not be empty'), atMost(TITLE_MAX));
export const NoteSchema = v.pipe(v.string(), atMost(NOTE_MAX));
export const E164Schema = v.pipe(v.string(), v.regex(/^\+[1-9]\d{6,14}$/, 'must be like +12025550123'));
export const LatSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LngSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const AmountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Outside these a time's year is not four digits, and it could be written but not read back. */
const FIRST_MS = Date.parse('0000-01-01T00:00:00Z');
export const LAST_MS = Date.parse('9999-12-31T23:59:59.999Z');

const isRealDate = (text: string) => {
  const time = Date.parse(text);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
};

/** A moment, as an ISO timestamp. Parsing rewrites it in UTC, so two of them compare as strings. */
export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp('must be an ISO time such as 2027-07-04T14:00:00Z'),
  v.check(
    text => isRealDate(text.slice(0, 10)) && Date.parse(text) >= FIRST_MS && Date.parse(text) <= LAST_MS,
    'must be a real time',
  ),
  v.transform(text => new Date(text).toISOString()),
);

/** A day on the calendar, with no zone. */
export const PlainDateSchema = v.pipe(
  v.string(),
  v.isoDate('must be a date such as 2027-07-04'),
  v.check(isRealDate, 'must be a real date'),
);

export const LANGUAGES = ['en', 'es'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof LanguageSchema>;

export const ProseSchema = v.object({ en: v.string(), es: v.optional(v.string(), '') });
export type Prose = v.InferOutput<typeof ProseSchema>;

/** The text in the wanted language, or in the other where that one is blank. */
export function inLanguage(prose: Prose, language: Language): string {
  return prose[language].trim() || prose.en.trim() || prose.es.trim();
}

/** GeoJSON order: longitude, latitude, then height in metres where it is known. */
export type Position = [lng: number, lat: number, heightM?: number];
export const PositionSchema = v.custom<Position>(
  input =>
    Array.isArray(input) &&
    (input.length === 2 || input.length === 3) &&
    input.every(Number.isFinite) &&
    Math.abs(input[0]) <= 180 &&
    Math.abs(input[1]) <= 90,
  'must be [longitude, latitude] with an optional height',
);

export const BboxSchema = v.tuple([LngSchema, LatSchema, LngSchema, LatSchema]);
/** West, south, east, north. */
export type Bbox = v.InferOutput<typeof BboxSchema>;

export interface LatLng {
  lat: number;
  lng: number;
}
