// The codes that the app can translate. Content may use others, which show as typed.

export const ACTIVITY_CODES = [
  'hiking',
  'camping',
  'swimming',
  'fishing',
  'paddling',
  'boating',
  'biking',
  'horseback riding',
  'picnicking',
  'birding',
  'hunting',
  'climbing',
  'skiing',
  'stargazing',
  'history',
  'off-roading',
] as const;

export const CATEGORY_CODES = [
  'state park',
  'state forest',
  'natural area',
  'historic site',
  'lake',
  'river',
  'waterfall',
  'beach',
  'bay',
  'mountain',
  'gorge',
  'marsh',
  'forest',
  'rail trail',
] as const;

export const AMENITY_CODES = [
  'restrooms',
  'drinking water',
  'showers',
  'electric hookups',
  'dump station',
  'pets allowed',
  'cabins',
  'playground',
  'visitor center',
  'boat ramp',
  'boat rental',
  'camp store',
  'picnic shelters',
  'wheelchair access',
] as const;

export const CONDITION_CODES = [
  'clear',
  'partly cloudy',
  'cloudy',
  'fog',
  'rain',
  'thunderstorm',
  'snow',
  'ice',
  'windy',
] as const;

export const TRAIL_USES = ['hike', 'bike', 'horse', 'ski', 'wheelchair', 'motor'] as const;

export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const FACILITY_TYPES = [
  'campground',
  'campsite',
  'restroom',
  'boat_ramp',
  'trailhead',
  'visitor_center',
  'parking',
  'water',
  'viewpoint',
  'picnic',
  'shelter',
  'other',
] as const;
export type FacilityType = (typeof FACILITY_TYPES)[number];
/** Where a visitor leaves the road. */
export const TRAILHEAD_TYPES: readonly FacilityType[] = ['trailhead', 'parking'];
/** Where a planned walk may set out from. */
export const WALK_START_TYPES: readonly FacilityType[] = [...TRAILHEAD_TYPES, 'campground', 'visitor_center'];

/** Least severe first. */
export const SEVERITIES = ['info', 'warning', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];
