// The words that agencies' data uses for our codes.
import { DIFFICULTIES, FACILITY_TYPES, TRAIL_USES, type Difficulty, type FacilityType } from '@guide/core/model';
import { readChoice, readList } from '../fields/values';
import { nameKey } from '../files/text';

function lookUpIn<Code extends string>(codes: readonly Code[], synonyms: Partial<Record<Code, string>>) {
  const byWord = new Map(
    codes.flatMap(code => [code, ...(synonyms[code]?.split(',') ?? [])].map(word => [nameKey(word), code] as const)),
  );
  return (text: string) => byWord.get(nameKey(text)) ?? byWord.get(nameKey(text).replace(/s$/, ''));
}

const difficulty = lookUpIn(DIFFICULTIES, {
  easy: 'easiest, beginner',
  moderate: 'medium, intermediate, more difficult',
  hard: 'difficult, most difficult, strenuous, advanced, expert',
});

const use = lookUpIn(TRAIL_USES, {
  hike: 'hiking, hiker, foot, walk, walking, pedestrian',
  bike: 'biking, bicycle, cycling, mountain bike, mountain biking, mtb',
  horse: 'horseback, horseback riding, equestrian',
  ski: 'skiing, cross-country skiing',
  wheelchair: 'accessible, ada',
  motor: 'motorized, atv, orv, ohv',
});

const facilityType = lookUpIn(FACILITY_TYPES, {
  campground: 'camping, camping area',
  campsite: 'camp pitch, tent site',
  restroom: 'toilet, bathroom, comfort station, bathhouse, outhouse',
  boat_ramp: 'boat launch, canoe launch, slipway',
  visitor_center: 'visitors center, visitor centre, nature center, ranger station',
  parking: 'parking area, parking lot',
  water: 'drinking water, water fountain',
  viewpoint: 'vista, overlook, scenic view, scenic overlook',
  picnic: 'picnic area, picnic site, picnic table, picnic table/area',
  shelter: 'pavilion, lean-to, picnic shelter',
});

export const difficultyIn = (text: string): Difficulty | undefined =>
  text ? (difficulty(text) ?? readChoice(text, DIFFICULTIES)) : undefined;

export const usesIn = (text: string): string[] => [...new Set(readList(text, /[;,|/]/).map(word => use(word) ?? word))];

export const facilityTypeIn = (text: string): FacilityType => facilityType(text) ?? 'other';
