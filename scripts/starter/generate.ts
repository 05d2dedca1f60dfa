// Writes the sample parks' folders in content/. Run it with `npx tsx scripts/starter/generate.ts [park id...]`.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawLandscape } from '../../backend/src/modules/illustrations/drawLandscape';
import type { ParkDesign } from './design';
import { growLandform } from './landform';
import { layerFiles } from './layerFiles';
import { layOut } from './layout';
import { bitternMarsh } from './parks/bitternMarsh';
import { hemlockGorge } from './parks/hemlockGorge';
import { heronLake } from './parks/heronLake';
import { mapleHollow } from './parks/mapleHollow';
import { otterPoint } from './parks/otterPoint';
import { ravenRidge } from './parks/ravenRidge';
import { drawCampgroundMap, drawTrailMap } from './printedMaps';
import { terrainOf } from './sheet';

const DESIGNS = [heronLake, hemlockGorge, ravenRidge, otterPoint, bitternMarsh, mapleHollow];
const PICTURE_WIDTH = 1600;

type Picture = [file: string, bytes: Buffer, kind: string, caption: string, spanish: string];

const drawGallery = ({ id, gallery }: ParkDesign) =>
  gallery.map(async ([scene, palette, caption, spanish]): Promise<Picture> => {
    const drawn = await drawLandscape({ scene, palette, seed: `${id} ${scene} ${palette}` }, PICTURE_WIDTH);
    const bytes = await sharp(drawn).jpeg({ quality: 86, mozjpeg: true }).toBuffer();
    const file = `${scene}-${palette.replace(/[A-Z]/, capital => `-${capital.toLowerCase()}`)}.jpg`;
    return [file, bytes, 'illustration', `${caption} (illustration)`, `${spanish} (ilustración)`];
  });

async function generate(design: ParkDesign) {
  const land = growLandform(design);
  const layout = layOut(design, land);
  const scene = await terrainOf(design, land);
  const campgroundMap = await drawCampgroundMap(design, layout, scene);
  const pictures: Picture[] = [
    ...(await Promise.all(drawGallery(design))),
    ['trail-map.webp', await drawTrailMap(design, layout, scene), 'park_map', 'Trail map', 'Mapa de senderos'],
    ['campground-map.webp', campgroundMap, 'campground_map', 'Campground map', 'Mapa del campamento'],
  ];
  const rows = pictures.map(
    ([file, , kind, caption, spanish]) => `pictures/${file},${kind},"${caption}","${spanish}"\n`,
  );
  const files = {
    ...layerFiles(design, land, layout),
    ...Object.fromEntries(pictures.map(([file, bytes]) => [`pictures/${file}`, bytes])),
    'photos.csv': `file,kind,caption,caption_es\n${rows.join('')}`,
  };

  const folder = join(import.meta.dirname, '../../content', design.id);
  await rm(folder, { recursive: true, force: true });
  await mkdir(join(folder, 'pictures'), { recursive: true });
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes);
  console.log(`${design.name}: ${design.trails.length} trails, ${layout.sites.length} facilities`);
}

const wanted = process.argv.slice(2);
const unknown = wanted.find(id => !DESIGNS.some(design => design.id === id));
if (unknown) throw new Error(`There is no sample park "${unknown}"`);
for (const design of DESIGNS) if (wanted.length === 0 || wanted.includes(design.id)) await generate(design);
