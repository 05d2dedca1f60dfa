// The cover of a park that has no photo: a landscape of its kind, in a season and light that its id settles.
import type { Park, Prose } from '@guide/core/model';
import { seededChance } from './chance';
import { drawLandscape, type SceneName } from './drawLandscape';
import { PALETTES, type Palette, type PaletteName } from './palettes';

export const COVER_CAPTION: Prose = {
  en: 'Illustration, not a view of this park',
  es: 'Ilustración; no es una vista de este parque',
};

const COVER_WIDTH = 1200;

/** A park's first category that is listed here chooses its scene. */
const SCENE_OF_CATEGORY = new Map<string, SceneName>([
  ['waterfall', 'gorge'],
  ['gorge', 'gorge'],
  ['lake', 'lake'],
  ['river', 'river'],
  ['beach', 'shore'],
  ['bay', 'bay'],
  ['marsh', 'marsh'],
  ['mountain', 'ridge'],
  ['forest', 'forest'],
]);
const SNOWLESS: SceneName[] = ['shore', 'bay', 'marsh'];

export function drawCover({ id, categories }: Pick<Park, 'id' | 'categories'>): Promise<Buffer> {
  const kinds = categories.map(category => category.toLowerCase());
  const scene =
    kinds.map(kind => SCENE_OF_CATEGORY.get(kind)).find(Boolean) ??
    (kinds.includes('state forest') ? 'forest' : 'meadow');
  const suits = ({ night, snow }: Palette) => !night && !(snow && SNOWLESS.includes(scene));
  const palettes = (Object.keys(PALETTES) as PaletteName[]).filter(name => suits(PALETTES[name]));
  return drawLandscape({ scene, palette: seededChance(`light of ${id}`).pick(palettes), seed: id }, COVER_WIDTH);
}
