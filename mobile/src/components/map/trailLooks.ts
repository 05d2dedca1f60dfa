// How a park's lines are drawn: solid in the colour of a blaze, dashed by difficulty where there is none.
import type { Difficulty, Trail } from '@guide/core/model';
import { mapInk } from '../../theme';
import type { SceneLine } from './scene';

export type LineLook = Pick<SceneLine, 'color' | 'width' | 'dash' | 'casing'>;

const HALO = 'rgba(255, 255, 255, 0.7)';

const BLAZE_INKS = new Map([
  ['blue', '#1F5FC4'],
  ['red', '#C62F2F'],
  ['yellow', '#E2B400'],
  ['orange', '#E8710A'],
  ['green', '#1E7F3C'],
  ['white', '#FFFFFF'],
  ['purple', '#7B3FB3'],
  ['pink', '#E0569A'],
  ['black', '#1B1B1B'],
]);

const dashed = (color: string): LineLook => ({ color, width: 2.2, dash: 'dashed', casing: HALO });

export const DIFFICULTY_LINES: Record<Difficulty, LineLook> = {
  easy: dashed(mapInk.trail),
  moderate: dashed('#27508F'),
  hard: dashed('#1B1B1B'),
};
export const ROAD_LINE: LineLook = { color: mapInk.road, width: 3.5, casing: '#8C8F82' };
export const CLOSED_LINE: LineLook = { color: mapInk.closed, width: 4, dash: 'dotted', casing: '#F6D9D6' };

/** Undefined for a blaze whose colour is not known. */
export function blazeLine(blaze: string): LineLook | undefined {
  const colour = blaze
    .toLowerCase()
    .split(/\W+/)
    .find(word => BLAZE_INKS.has(word));
  if (!colour) return undefined;
  const color = BLAZE_INKS.get(colour) ?? mapInk.trail;
  return colour === 'white'
    ? { color, width: 2, dash: 'dashed', casing: '#4A4F40' }
    : { color, width: 2.4, casing: HALO };
}

export function lookOf(segment: Trail, closed: boolean): LineLook {
  if (closed) return CLOSED_LINE;
  return segment.kind === 'road' ? ROAD_LINE : (blazeLine(segment.blaze) ?? DIFFICULTY_LINES[segment.difficulty]);
}
