// Sizes and inks that both renderers draw a scene with.
import { mapInk } from '../../theme/palette';
import type { SceneDot, SceneLine, ScenePin } from './scene';

/** How much wider than its line an outline is. */
export const CASING_WIDTH = 2.5;

export const DOT_INKS: Record<SceneDot['look'], string> = {
  live: mapInk.position,
  old: '#6B7280',
  simulated: '#8B3FD1',
};

export function dashPattern({ dash, width }: Pick<SceneLine, 'dash' | 'width'>): number[] | undefined {
  return dash && (dash === 'dashed' ? [width * 2.6, width * 1.6] : [0.1, width * 2]);
}

export function pinSize(pin: ScenePin): number {
  const size = pin.image ? 42 : pin.count ? 36 : pin.icon ? 28 : pin.text ? 26 : 14;
  return pin.selected ? size + 6 : size;
}
