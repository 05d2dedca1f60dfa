import fc from 'fast-check';
import { blendHeight, countTiles, decodeGrid, encodeGrid, gridHeightAt, latOfWorldY, tilesCovering, worldY } from '.';

const seed = 20270106;
const gridOf = (width, heights) => ({
  bbox: [-77, 40, -76.98, 40.02],
  width,
  height: heights.length / width,
  heights: Float32Array.from(heights),
});

describe('tiles', () => {
  it('numbers them as every XYZ map does', () => {
    expect(tilesCovering([13.3777, 52.5163, 13.3777, 52.5163], 15, 15)).toEqual([{ z: 15, x: 17601, y: 10746 }]);
    expect(tilesCovering([-180, -90, 180, 90], 0, 1)).toHaveLength(5);
  });

  it('counts what it lists, and undoes its projection', () => {
    const place = fc.tuple(
      fc.double({ min: -179, max: 179, noNaN: true }),
      fc.double({ min: -80, max: 80, noNaN: true }),
    );
    fc.assert(
      fc.property(place, fc.integer({ min: 0, max: 15 }), ([lng, lat], z) => {
        const bbox = [lng, lat, lng + 0.03, lat + 0.02];
        expect(tilesCovering(bbox, z, z)).toHaveLength(countTiles(bbox, z));
        expect(latOfWorldY(worldY(lat))).toBeCloseTo(lat, 9);
      }),
      { seed },
    );
  });
});

describe('an elevation grid', () => {
  it('comes back within a quarter metre, gaps and cliffs included', () => {
    const cell = fc.oneof(fc.constant(NaN), fc.double({ min: -500, max: 9000, noNaN: true }));
    const grids = fc
      .tuple(fc.integer({ min: 1, max: 7 }), fc.integer({ min: 1, max: 7 }))
      .chain(([width, height]) =>
        fc.array(cell, { minLength: width * height, maxLength: width * height }).map(heights => gridOf(width, heights)),
      );
    fc.assert(
      fc.property(grids, grid => {
        const { heights, ...shape } = decodeGrid(encodeGrid(grid));
        expect(shape).toEqual({ bbox: grid.bbox, width: grid.width, height: grid.height });
        grid.heights.forEach((metres, i) => {
          if (Number.isNaN(metres)) expect(heights[i]).toBeNaN();
          else expect(Math.abs(heights[i] - metres)).toBeLessThanOrEqual(0.251);
        });
      }),
      { seed },
    );
  });

  it('blends between cells, with north at the top, and knows nothing outside its box', () => {
    const grid = gridOf(2, [100, 200, 300, 400]);
    expect(gridHeightAt(grid, { lat: 40.015, lng: -76.995 })).toBeCloseTo(100);
    expect(gridHeightAt(grid, { lat: 40.01, lng: -76.99 })).toBeCloseTo(250);
    expect(gridHeightAt(grid, { lat: 40, lng: -76.98 })).toBeCloseTo(400);
    expect(gridHeightAt(grid, { lat: 40.021, lng: -76.99 })).toBeNull();
  });

  it('never drags a height toward a gap', () => {
    const field = gridOf(2, [100, NaN]);
    expect(blendHeight(field, 0.4, 0)).toBe(100);
    expect(blendHeight(field, 0.6, 0)).toBeNaN();
  });

  it('refuses other bytes, and a file cut short', () => {
    const file = encodeGrid(
      gridOf(
        20,
        Array.from({ length: 400 }, (_, i) => (i * i) % 97),
      ),
    );
    expect(() => decodeGrid(new Uint8Array(100))).toThrow('not an elevation grid');
    expect(() => decodeGrid(file.subarray(0, 80))).toThrow();
  });
});
