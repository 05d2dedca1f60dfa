// Paints a layered landscape as a JPEG.
import { createCanvas } from '@napi-rs/canvas';
import { seededChance } from './chance';
import { HEIGHT, WIDTH } from './easel';
import { PALETTES, type PaletteName } from './palettes';
import { forest, gorge, meadow, ridge } from './uplands';
import { bay, camp, lake, marsh, river, shore } from './watersides';

const SCENES = { bay, camp, forest, gorge, lake, marsh, meadow, ridge, river, shore };
export type SceneName = keyof typeof SCENES;

export interface Landscape {
  scene: SceneName;
  palette: PaletteName;
  seed: string;
}

export function drawLandscape({ scene, palette, seed }: Landscape, width: number): Promise<Buffer> {
  const canvas = createCanvas(width, (width * HEIGHT) / WIDTH);
  const pen = canvas.getContext('2d');
  pen.scale(width / WIDTH, width / WIDTH);
  const chance = seededChance(seed);
  const sunX = WIDTH / 2 + chance.pick([-1, 1]) * chance.between(50, 210);
  SCENES[scene]({ pen, palette: PALETTES[palette], chance, sunX });
  return canvas.encode('jpeg', 92);
}
