// A line measured along its length: the place at a distance, and the distances nearest a place.
import {
  bearingBetween,
  distancesAlong,
  lastAtOrBelow,
  METRES_PER_DEGREE,
  placeAlong,
  RADIANS_PER_DEGREE,
} from '../geo';
import type { LatLng, Position } from '../model';

export interface LineSpot {
  atM: number;
  /** How far the place that was asked about lies from this spot. */
  offM: number;
}

export class LineRuler {
  /** Each position's distance from the start. */
  readonly along: number[];
  readonly lengthM: number;

  /** The line needs at least two positions. */
  constructor(readonly line: readonly Position[]) {
    this.along = distancesAlong(line);
    this.lengthM = this.along[line.length - 1];
  }

  pieceAt(atM: number): number {
    return lastAtOrBelow(this.along, atM, 0, this.line.length - 2);
  }

  placeAt(atM: number): LatLng {
    return placeAlong(this.line, this.along, atM);
  }

  bearingOver(fromM: number, toM: number): number {
    return bearingBetween(this.placeAt(fromM), this.placeAt(toM));
  }

  /** The spot from `fromM` to `toM` whose distance from the place, plus its `penalty`, is least. */
  bestSpot(place: LatLng, penalty: (atM: number) => number, fromM = 0, toM = Infinity): LineSpot {
    const { along, line } = this;
    const metresPerLng = METRES_PER_DEGREE * Math.cos(place.lat * RADIANS_PER_DEGREE);
    let best = { atM: 0, offM: Infinity };
    let bestCost = Infinity;
    for (let i = this.pieceAt(fromM), last = this.pieceAt(toM); i <= last; i++) {
      const x = (place.lng - line[i][0]) * metresPerLng;
      const y = (place.lat - line[i][1]) * METRES_PER_DEGREE;
      const dx = (line[i + 1][0] - line[i][0]) * metresPerLng;
      const dy = (line[i + 1][1] - line[i][1]) * METRES_PER_DEGREE;
      const pieceM = along[i + 1] - along[i];
      const squareOnM = along[i] + (pieceM * (x * dx + y * dy)) / (dx * dx + dy * dy || 1);
      const atM = Math.min(along[i + 1], Math.max(along[i], Math.min(toM, Math.max(fromM, squareOnM))));
      const share = (atM - along[i]) / (pieceM || 1);
      const offM = Math.sqrt((x - share * dx) ** 2 + (y - share * dy) ** 2);
      if (offM < bestCost && offM + penalty(atM) < bestCost) {
        best = { atM, offM };
        bestCost = offM + penalty(atM);
      }
    }
    return best;
  }
}
