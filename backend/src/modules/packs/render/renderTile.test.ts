import { bboxAround, METRES_PER_FOOT } from '@guide/core/geo';
import { TILE_PX, tilesCovering, worldX, worldY } from '@guide/core/terrain';
import sharp from 'sharp';
import { cone, hillFile, northOfPin, PIN, squareAround } from '../../../../test/terrain';
import { readElevation } from '../elevation/readElevation';
import { paintGround } from './ground';
import { buildRelief } from './relief';
import { renderTile } from './renderTile';
import { composeScene, extentOf, frameOf, metresPerUnitAt } from './scene';

const BBOX = bboxAround(PIN, 1600);
const tileAt = ({ lat, lng }) => tilesCovering([lng, lat, lng, lat], 15, 15)[0];

async function sceneOf(ground, boundary = [], water = []) {
  const relief =
    ground && (await buildRelief(await readElevation(hillFile(ground)), extentOf(BBOX), metresPerUnitAt(BBOX)));
  return composeScene(BBOX, relief, boundary, water);
}

async function colourAt(scene, place) {
  const pixels = await sharp(await renderTile(scene, tileAt(place)))
    .ensureAlpha()
    .raw()
    .toBuffer();
  const [x, y] = [worldX(place.lng), worldY(place.lat)].map(world => Math.floor(((world * 2 ** 15) % 1) * TILE_PX));
  const [red, green, blue, alpha] = pixels.subarray((y * TILE_PX + x) * 4);
  return { red, green, blue, alpha };
}

function groundOf(scene, tile, isDry = () => false) {
  const pixels = new Uint8ClampedArray(TILE_PX * TILE_PX * 4);
  return { pixels, labels: paintGround(pixels, scene.relief, frameOf(tile, scene), isDry) };
}

it('has no seams: a tile laid across two others shows what they show', async () => {
  const scene = await sceneOf(cone);
  const { z, x, y } = tileAt(PIN);
  const [left, right, across] = [0, 1, 0.5].map(step => groundOf(scene, { z, x: x + step, y }).pixels);
  const half = (TILE_PX / 2) * 4;
  let worst = 0;
  for (let i = 0; i < across.length; i++) {
    const expected = i % (half * 2) < half ? left[i + half] : right[i - half];
    worst = Math.max(worst, Math.abs(across[i] - expected));
  }
  expect(worst).toBeLessThanOrEqual(1);
  expect(new Set(across).size).toBeGreaterThan(50);
});

it('labels contours with the height that the ground has there', async () => {
  const scene = await sceneOf(cone);
  const tile = tileAt(northOfPin(500));
  const frame = frameOf(tile, scene);
  const { labels } = groundOf(scene, tile, () => true);
  expect(labels.length).toBeGreaterThan(0);
  for (const { x, y, feet } of labels) {
    const east = (x + 0.5 - (worldX(PIN.lng) - frame.left) * frame.pxPerUnit) * frame.metresPerPx;
    const south = (y + 0.5 - (worldY(PIN.lat) - frame.top) * frame.pxPerUnit) * frame.metresPerPx;
    expect(Math.abs(cone(east, south) - feet * METRES_PER_FOOT)).toBeLessThan(1);
  }
});

it('lights slopes from the north', async () => {
  const scene = await sceneOf(cone);
  const [north, south] = await Promise.all([515, -515].map(metres => colourAt(scene, northOfPin(metres))));
  expect(north.green).toBeGreaterThan(south.green + 15);
});

it('draws no cliff or contour where the elevation ends, or on a plateau at a round height', async () => {
  const scene = await sceneOf((_, north) => (north > 0 ? NaN : 500 * METRES_PER_FOOT));
  const greens = groundOf(scene, tileAt(PIN)).pixels.filter((_, i) => i % 4 === 1);
  expect(new Set(greens).size).toBe(1);
});

it('draws water, pales the land outside the park, and fades out at its edge', async () => {
  const scene = await sceneOf(null, [squareAround(800)], [{ type: 'Polygon', coordinates: squareAround(100) }]);
  const [lake, park, outside, beyond] = await Promise.all(
    [0, 400, 1000, 1620].map(metres => colourAt(scene, northOfPin(metres))),
  );
  expect(lake.blue).toBeGreaterThan(lake.red + 40);
  expect(outside.blue).toBeGreaterThan(park.blue + 8);
  expect([park.alpha, outside.alpha, beyond.alpha]).toEqual([255, 255, 0]);
});

it('draws overlapping parcels as one park', async () => {
  const whole = await sceneOf(null, [squareAround(800)]);
  const parcels = await sceneOf(null, [squareAround(800), [squareAround(150)[0].reverse()]]);
  for (const metres of [0, 150])
    expect(await colourAt(parcels, northOfPin(metres))).toEqual(await colourAt(whole, northOfPin(metres)));
});
