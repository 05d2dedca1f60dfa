// Keeps a visitor's place along a line, through loops, hairpins and bad fixes.
import { metresBetween } from '../geo';
import type { Fix } from '../model';
import type { LineRuler, LineSpot } from './ruler';

/** Surveyed lines are themselves some metres out, so this is allowed on top of the fix's accuracy. */
const CORRIDOR_M = 25;
/** Straying must last this many fixes and this long before it is believed. */
const STRAY = { fixes: 3, ms: 8000 };
/** This far back from the furthest point reached, plus the accuracy, the visitor has turned round. */
const WRONG_WAY_M = 45;
const FASTEST_MPS = 12;
const SEARCH_M = 40;

export interface Standing extends LineSpot {
  /** `joining` until the line is first reached. */
  state: 'joining' | 'on' | 'off' | 'wrongWay';
}

export class LineFollower {
  private standing: Standing = { state: 'joining', atM: 0, offM: Infinity };
  /** The last fix that lay on the line. */
  private matched: Fix | null = null;
  private furthestM = 0;
  private lowestM = 0;
  private strayed: { fixes: number; sinceMs: number } | null = null;
  private returning = false;
  private retreatingFixes = 0;

  constructor(private readonly ruler: LineRuler) {}

  update(fix: Fix): Standing {
    return (this.standing = this.standingAt(fix));
  }

  private standingAt(fix: Fix): Standing {
    const { ruler, matched, standing } = this;
    const corridorM = CORRIDOR_M + fix.acc;
    if (!matched) {
      // A loop starts where it ends, and someone there means to start it.
      const spot = ruler.bestSpot(fix, atM => Math.min(atM / 10, corridorM));
      return spot.offM <= corridorM ? this.join(fix, spot) : { ...spot, state: 'joining' };
    }

    if (standing.state !== 'off') {
      const spot = this.nextSpot(matched, fix);
      if (spot.offM <= corridorM) return this.advance(fix, spot);
    }
    const spot = ruler.bestSpot(fix, atM => Math.min(Math.abs(atM - standing.atM) / 20, CORRIDOR_M / 2));
    // Like leaving the line, turning up on it takes more than one fix.
    const near = spot.offM <= corridorM * (standing.state === 'off' ? 0.7 : 1);
    if (near && this.returning) return this.join(fix, spot);
    this.returning = near;
    if (standing.state === 'off') return { ...spot, state: 'off' };
    if (near) return standing;

    const strayed = (this.strayed ??= { fixes: 0, sinceMs: fix.t });
    strayed.fixes++;
    return strayed.fixes >= STRAY.fixes && Math.abs(fix.t - strayed.sinceMs) >= STRAY.ms
      ? { ...spot, state: 'off' }
      : standing;
  }

  /** Looks only as far as the visitor can have gone, and prefers onward to back where the line doubles. */
  private nextSpot(matched: Fix, fix: Fix): LineSpot {
    const fromM = this.standing.atM;
    const movedM = Math.min(metresBetween(matched, fix), (FASTEST_MPS * Math.abs(fix.t - matched.t)) / 1000);
    const reachM = SEARCH_M + 2 * movedM;
    const penalty = (atM: number) => 0.2 * Math.abs(atM - fromM - movedM);
    return this.ruler.bestSpot(fix, penalty, fromM - reachM, fromM + reachM);
  }

  private join(fix: Fix, spot: LineSpot): Standing {
    this.match(fix);
    this.furthestM = spot.atM;
    this.retreatingFixes = 0;
    return { ...spot, state: 'on' };
  }

  private advance(fix: Fix, spot: LineSpot): Standing {
    this.match(fix);
    const backM = WRONG_WAY_M + fix.acc;
    if (this.standing.state === 'wrongWay') {
      this.lowestM = Math.min(this.lowestM, spot.atM);
      return spot.atM - this.lowestM > backM / 2 ? this.join(fix, spot) : { ...spot, state: 'wrongWay' };
    }

    this.furthestM = Math.max(this.furthestM, spot.atM);
    // Measured across the ground too, since wander can put a fix on the wrong leg of a switchback.
    const retreatM = Math.min(this.furthestM - spot.atM, metresBetween(fix, this.ruler.placeAt(this.furthestM)));
    this.retreatingFixes = retreatM > backM ? this.retreatingFixes + 1 : 0;
    if (this.retreatingFixes < STRAY.fixes) return { ...spot, state: 'on' };

    // Backwards along one leg may be forwards along the next: on a switchback, or turning early on an out-and-back.
    const later = this.ruler.bestSpot(fix, () => 0, this.furthestM);
    if (later.offM <= spot.offM + 2 * fix.acc) return this.join(fix, later);
    this.lowestM = spot.atM;
    return { ...spot, state: 'wrongWay' };
  }

  private match(fix: Fix) {
    this.matched = fix;
    this.strayed = null;
    this.returning = false;
  }
}
