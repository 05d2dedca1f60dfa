// What a destination offers, as "facet:value" strings that both filters and typed phrases select.
import { ACTIVITY_CODES, AMENITY_CODES, CATEGORY_CODES, type FacilityType } from '../model';

export type Facet =
  'activity' | 'category' | 'amenity' | 'region' | 'town' | 'site' | 'kind' | 'length' | 'difficulty' | 'shape' | 'use';
export type Tag = `${Facet}:${string}`;

export const facetOf = (tag: Tag) => tag.slice(0, tag.indexOf(':')) as Facet;
export const valueOfTag = (tag: Tag): string => tag.slice(tag.indexOf(':') + 1);

const KNOWN_CODES = new Set<string>([...ACTIVITY_CODES, ...CATEGORY_CODES, ...AMENITY_CODES]);

/** A known code in any case is that code; any other stays as typed. */
export function codeTag(facet: Facet, code: string): Tag {
  const lower = code.trim().toLowerCase();
  return `${facet}:${KNOWN_CODES.has(lower) ? lower : code.trim()}`;
}

export const TRAIL_FACETS: readonly Facet[] = ['length', 'difficulty', 'shape', 'use'];
export const isTrailTag = (tag: Tag): boolean => TRAIL_FACETS.includes(facetOf(tag));

/** Two choices of these facets ask for both. Two of any other ask for either. */
export const needsEvery = (facet: Facet): boolean => facet === 'activity' || facet === 'amenity';

/** Two and five miles. */
export const SHORT_TRAIL_M = 3219;
export const LONG_TRAIL_M = 8047;

export const lengthTag = (lengthM: number): Tag =>
  lengthM < SHORT_TRAIL_M ? 'length:short' : lengthM <= LONG_TRAIL_M ? 'length:medium' : 'length:long';

export const TAG_OF_USE = new Map<string, Tag>([
  ['hike', 'activity:hiking'],
  ['bike', 'activity:biking'],
  ['horse', 'activity:horseback riding'],
  ['ski', 'activity:skiing'],
  ['motor', 'activity:off-roading'],
  ['wheelchair', 'amenity:wheelchair access'],
]);

const USE_TAGS = new Set(TAG_OF_USE.values());

/** A trail shares its park's lake and showers, but cycling in the park does not open every trail to bikes. */
export const passesToTrails = (tag: Tag): boolean => !USE_TAGS.has(tag);

export const TAG_OF_FACILITY: Record<FacilityType, Tag | null> = {
  campground: 'activity:camping',
  campsite: 'activity:camping',
  restroom: 'amenity:restrooms',
  boat_ramp: 'amenity:boat ramp',
  visitor_center: 'amenity:visitor center',
  water: 'amenity:drinking water',
  picnic: 'activity:picnicking',
  trailhead: 'site:trailhead',
  parking: 'site:parking',
  viewpoint: 'site:viewpoint',
  shelter: 'site:shelter',
  other: null,
};
