// Notices switchbacks from positions alone. Smoothing cuts each hairpin short, and their slow headway looks like a rest.
import { metresBetween } from '../geo';
import type { LatLng } from '../model';

/** A hairpin is two legs of this long, ending closer together than `closeness` of their length. */
const LEG = { seconds: 37, metres: 20, closeness: 0.6 };
/** One hairpin alone is only turning back. The next must follow within this. */
const SERIES_S = 300;
/** After a hairpin of a series, the visitor is taken to be still on it for this long. */
const UNDER_WAY_S = 160;
/** What a hairpin lost is given back at this rate. */
const REPAID_MPS = 0.4;
/** A hairpin loses the way walked in this many times the smoothing's memory, and in the time between two fixes. */
const LOST_MEMORIES = 4;

export class Hairpins {
  private recent: { atS: number; place: LatLng }[] = [];
  private lastS = -Infinity;
  private inSeries = false;
  private owedM = 0;

  underWayAt(timeMs: number): boolean {
    return this.inSeries && timeMs / 1000 - this.lastS < UNDER_WAY_S;
  }

  /** The metres to add to this stride. */
  add(place: LatLng, timeMs: number, seconds: number, memoryS: number): number {
    const { recent } = this;
    const atS = timeMs / 1000;
    recent.push({ atS, place });
    while (atS - recent[0].atS > 2 * LEG.seconds + 5) recent.shift();
    const [first] = recent;
    const tip = recent.find(past => atS - past.atS <= LEG.seconds) ?? first;
    const [inM, outM] = [metresBetween(first.place, tip.place), metresBetween(tip.place, place)];
    const turned = Math.min(inM, outM) > LEG.metres && metresBetween(first.place, place) < LEG.closeness * (inM + outM);
    if (turned && atS - this.lastS > LEG.seconds) {
      this.inSeries = atS - this.lastS < SERIES_S;
      this.lastS = atS;
      if (this.inSeries) this.owedM += ((inM + outM) / (atS - first.atS)) * (LOST_MEMORIES * memoryS + seconds);
    }
    const repaidM = Math.min(this.owedM, REPAID_MPS * seconds);
    this.owedM -= repaidM;
    return repaidM;
  }
}
