import { CATEGORY_CODES } from '@guide/core/model';
import sharp from 'sharp';
import { drawCover } from './drawCover';

it('draws the same cover for a park every time, and another for its neighbour', async () => {
  const [first, again, other] = await Promise.all(['a', 'a', 'b'].map(id => drawCover({ id, categories: ['lake'] })));
  expect([first.equals(again), first.equals(other)]).toEqual([true, false]);
});

it.each([...CATEGORY_CODES, 'constructor'])('paints the whole of a cover for a %s', async category => {
  const pixels = await sharp(await drawCover({ id: category, categories: [category] }))
    .resize(80)
    .raw()
    .toBuffer();
  const unpainted = pixels.filter((_, i) => i % 3 === 0 && pixels[i] + pixels[i + 1] + pixels[i + 2] < 20);
  expect(unpainted).toHaveLength(0);
  expect(new Set(pixels).size).toBeGreaterThan(100);
});
