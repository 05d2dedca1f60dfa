// What to pack, from a trip's activities, season and nights, with the visitor's own changes on top.
import type { Trip } from '../model';
import { datesOf, nightsOf } from './editing';

type Season = 'winter' | 'spring' | 'summer' | 'fall';
const SEASONS: Season[] = ['winter', 'spring', 'summer', 'fall'];

/** Each reason for packing something, and what it adds. The screens have words for every code. */
const PACKING_LISTS = {
  always: ['water', 'snacks', 'firstAid', 'chargedPhone', 'rainJacket', 'trashBag'],
  winter: ['warmLayers', 'hatAndGloves', 'hotDrink'],
  spring: ['extraLayer', 'tickRepellent'],
  summer: ['sunscreen', 'sunHat', 'tickRepellent'],
  fall: ['extraLayer', 'brightClothing'],
  overnight: ['headlamp', 'changeOfClothes', 'toiletries', 'medicines'],
  longStay: ['powerBank', 'cooler'],
  hiking: ['walkingShoes', 'whistle', 'headlamp'],
  camping: ['tent', 'sleepingBag', 'sleepingPad', 'stove', 'foodStorage'],
  swimming: ['swimsuit', 'towel'],
  fishing: ['rodAndTackle', 'fishingLicense'],
  paddling: ['lifeJacket', 'dryBag'],
  boating: ['lifeJacket', 'dryBag'],
  biking: ['helmet', 'repairKit'],
  'horseback riding': ['helmet', 'horsePapers'],
  picnicking: ['blanket', 'cooler'],
  birding: ['binoculars'],
  hunting: ['huntingLicense', 'brightClothing'],
  climbing: ['helmet', 'climbingGear'],
  skiing: ['skis', 'warmLayers'],
  stargazing: ['redLight', 'blanket'],
  'off-roading': ['helmet', 'vehiclePermit'],
  winterWalking: ['iceGrips'],
} as const;
export type PackingCode = (typeof PACKING_LISTS)[keyof typeof PACKING_LISTS][number];

const CODES = new Set<string>(Object.values(PACKING_LISTS).flat());
const isCode = (id: string): id is PackingCode => CODES.has(id);

export type PackingItem = { id: string; packed: boolean } & ({ code: PackingCode } | { label: string });

/** By the month, as seasons fall in the United States. */
const seasonOf = (date: string) => SEASONS[Math.floor((Number(date.slice(5, 7)) % 12) / 3)];

function suggestedCodes(trip: Trip): PackingCode[] {
  const nights = nightsOf(trip);
  const reasons = new Set<string>(['always', ...datesOf(trip).map(seasonOf), ...trip.activities]);
  for (const stop of trip.stops) if (stop.points.length > 1) reasons.add(stop.use === 'bike' ? 'biking' : 'hiking');
  if (nights === 0) reasons.delete('camping');
  if (nights >= 1) reasons.add('overnight');
  if (nights >= 2) reasons.add('longStay');
  if (reasons.has('winter') && reasons.has('hiking')) reasons.add('winterWalking');
  return Object.entries(PACKING_LISTS).flatMap(([reason, codes]) => (reasons.has(reason) ? [...codes] : []));
}

/** Something already packed stays on the list when the plan changes. */
export function packingListOf(trip: Trip): PackingItem[] {
  const { own, packed, removed } = trip.packing;
  const codes = [...new Set([...suggestedCodes(trip), ...packed.filter(isCode)])].filter(
    code => !removed.includes(code),
  );
  return [...codes.map(code => ({ id: code, code })), ...own].map(item => ({
    ...item,
    packed: packed.includes(item.id),
  }));
}

export function packingProgressOf(trip: Trip): { packed: number; total: number } {
  const list = packingListOf(trip);
  return { packed: list.filter(item => item.packed).length, total: list.length };
}

const withPacking = (trip: Trip, change: Partial<Trip['packing']>): Trip => ({
  ...trip,
  packing: { ...trip.packing, ...change },
});

export const withItemPacked = (trip: Trip, id: string, packed: boolean): Trip =>
  withPacking(trip, { packed: [...trip.packing.packed.filter(other => other !== id), ...(packed ? [id] : [])] });

export const withOwnItem = (trip: Trip, id: string, label: string): Trip =>
  withPacking(trip, { own: [...trip.packing.own, { id, label }] });

export const withoutItem = (trip: Trip, id: string): Trip =>
  withPacking(withItemPacked(trip, id, false), {
    own: trip.packing.own.filter(item => item.id !== id),
    removed: isCode(id) ? [...new Set([...trip.packing.removed, id])] : trip.packing.removed,
  });

export const withSuggestionsRestored = (trip: Trip): Trip => withPacking(trip, { removed: [] });
