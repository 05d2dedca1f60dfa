// What to tell the visitor at each fix, on the way along a walk or in a straight line to a place.
import { bearingBetween, metresBetween } from '../geo';
import type { Fix, LatLng } from '../model';
import { USABLE_ACCURACY_M } from '../track';
import { climbOf, type Cue } from '../trails';
import { LineFollower } from './follower';
import { LineRuler } from './ruler';
import type { Walk } from './walk';

export interface Beeline {
  from: LatLng;
  to: LatLng;
  distanceM: number;
  bearing: number;
}

export type Instruction =
  | { kind: 'cue'; cue: Cue; inM: number }
  /** Straight lines: to the walk's nearest point, back to it, or to a place that no trail reaches. */
  | { kind: 'join' | 'offRoute' | 'direct'; beeline: Beeline }
  | { kind: 'wrongWay' | 'arrived' };

export interface WayProgress {
  instruction: Instruction;
  /** All that is left, straight lines included. */
  leftM: number;
  climbLeftM: number | null;
  /** How much of the walk is behind the visitor. None until they have joined it. */
  walkedM?: number;
  /** Worth a buzz now. */
  alert: boolean;
}

const ARRIVAL_M = 15;
/** A turn stays on show this far past it, since the fix may be ahead of the visitor. */
const CUE_LINGER_M = 10;
const OPENING_M = 20;
/** A visitor who keeps walking away is buzzed again each time they are this much further. */
const BUZZ_AGAIN_M = 100;
const MOST_BUZZES = 3;

export const beelineBetween = (from: LatLng, to: LatLng): Beeline => ({
  from: { lat: from.lat, lng: from.lng },
  to: { lat: to.lat, lng: to.lng },
  distanceM: metresBetween(from, to),
  bearing: bearingBetween(from, to),
});

const ARRIVED: Omit<WayProgress, 'alert'> = { instruction: { kind: 'arrived' }, leftM: 0, climbLeftM: null };

export class WayGuide {
  private readonly ruler: LineRuler | null;
  private readonly follower: LineFollower | null;
  /** From the walk's end to the target. */
  private readonly lastLegM: number;
  private progress: WayProgress | null = null;
  private pastEnd = false;
  private lastFix: Fix | null = null;
  private buzzed = { times: 0, atM: 0 };
  private climbFrom = { piece: -1, climbM: null as number | null };

  /** With no walk, it points straight at the target. */
  constructor(
    private readonly walk: Walk | null,
    private readonly target: LatLng,
  ) {
    this.ruler = walk && new LineRuler(walk.line);
    this.follower = this.ruler && new LineFollower(this.ruler);
    this.lastLegM = this.ruler ? metresBetween(this.ruler.placeAt(Infinity), target) : 0;
  }

  update(fix: Fix): WayProgress {
    const before = this.progress;
    const tooRough = fix.acc > USABLE_ACCURACY_M;
    const onWalk = before && before.instruction.kind !== 'join' && before.instruction.kind !== 'direct';
    if (before && onWalk && (tooRough || before.instruction.kind === 'arrived')) return { ...before, alert: false };

    const next = this.progressAt(fix, tooRough);
    this.lastFix = fix;
    return (this.progress = { ...next, alert: before !== null && this.deservesBuzz(before.instruction, next) });
  }

  private progressAt(fix: Fix, tooRough: boolean): Omit<WayProgress, 'alert'> {
    const { walk, ruler, follower, target, lastFix } = this;
    const direct = beelineBetween(fix, target);
    const leapt = lastFix !== null && metresBetween(lastFix, fix) > 60 + (15 * Math.abs(fix.t - lastFix.t)) / 1000;
    const there = !tooRough && !leapt && direct.distanceM <= ARRIVAL_M + Math.min(fix.acc, 10) / 2;
    if (this.pastEnd && direct.distanceM > this.lastLegM + 60) this.pastEnd = false;
    if (!walk || !ruler || !follower || this.pastEnd) {
      return there
        ? ARRIVED
        : { instruction: { kind: 'direct', beeline: direct }, leftM: direct.distanceM, climbLeftM: null };
    }

    const { state, atM, offM } = tooRough
      ? { ...ruler.bestSpot(fix, () => 0), state: 'joining' }
      : follower.update(fix);
    const aheadM = ruler.lengthM - atM;
    const left = {
      leftM: aheadM + this.lastLegM,
      climbLeftM: this.climbAfter(ruler, atM),
      walkedM: state === 'joining' ? undefined : atM,
    };
    // A loop passes its own end at the start, so being there counts only late in the walk.
    if (there && aheadM <= Math.min(150, ruler.lengthM / 2)) return ARRIVED;
    if (state === 'joining' || state === 'off') {
      const beeline = beelineBetween(fix, ruler.placeAt(atM));
      return {
        ...left,
        leftM: left.leftM + offM,
        instruction: { kind: state === 'off' ? 'offRoute' : 'join', beeline },
      };
    }
    if (state === 'wrongWay') return { ...left, instruction: { kind: 'wrongWay' } };
    if (aheadM <= ARRIVAL_M) {
      this.pastEnd = true;
      return this.lastLegM <= ARRIVAL_M ? ARRIVED : this.progressAt(fix, tooRough);
    }
    const cue =
      walk.cues.find(({ turn, atM: cueM }) =>
        turn === 'start' ? atM < Math.min(OPENING_M, walk.cues[1].atM / 2) : cueM + CUE_LINGER_M > atM,
      ) ?? walk.cues[walk.cues.length - 1];
    const inM = Math.max(0, (cue.turn === 'start' ? walk.cues[1] : cue).atM - atM);
    return { ...left, instruction: { kind: 'cue', cue, inM } };
  }

  private climbAfter(ruler: LineRuler, atM: number): number | null {
    const piece = ruler.pieceAt(atM);
    if (piece !== this.climbFrom.piece)
      this.climbFrom = { piece, climbM: climbOf(ruler.line.slice(piece))?.climbM ?? null };
    return this.climbFrom.climbM;
  }

  private deservesBuzz(before: Instruction, { instruction, leftM }: Omit<WayProgress, 'alert'>): boolean {
    const astray = ({ kind }: Instruction) => kind === 'offRoute' || kind === 'wrongWay';
    if (!astray(instruction)) return instruction.kind === 'arrived';
    if (!astray(before)) this.buzzed = { times: 0, atM: -Infinity };
    if (this.buzzed.times >= MOST_BUZZES || leftM < this.buzzed.atM + BUZZ_AGAIN_M) return false;
    this.buzzed = { times: this.buzzed.times + 1, atM: leftM };
    return true;
  }
}
