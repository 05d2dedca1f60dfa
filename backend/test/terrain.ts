// Small made-up hills for pack tests.
import { bboxAround, METRES_PER_DEGREE } from '@guide/core/geo';
import { writeGeoTiff } from '../../scripts/starter/geoTiff';

export const PIN = { lat: 40, lng: -77 };
const CELL_M = 20;

/** A cone 200 m high on a 100 m plain, with its top at the pin. */
export const cone = (east: number, north: number) => 100 + Math.max(0, 200 - Math.hypot(east, north) * 0.2);

/** `ground` takes metres east and north of the centre. */
export function hillFile(ground = cone, { reachM = 1200, centre = PIN } = {}) {
  const side = (reachM * 2) / CELL_M;
  const metres = (index: number) => (index + 0.5) * CELL_M - reachM;
  const heights = Array.from({ length: side * side }, (_, i) =>
    ground(metres(i % side), -metres(Math.floor(i / side))),
  );
  return writeGeoTiff(heights, side, bboxAround(centre, reachM));
}

export function squareAround(reachM: number, centre = PIN): [number, number][][] {
  const [west, south, east, north] = bboxAround(centre, reachM);
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

export const northOfPin = (metres: number) => ({ lat: PIN.lat + metres / METRES_PER_DEGREE, lng: PIN.lng });
