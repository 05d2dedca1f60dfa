// The way from fixes to track points, for one unbroken stretch of a recording.
import { metresBetween, partWay } from '../geo';
import type { Fix } from '../model';
import { MotionEstimate, type Stride } from './motion';
import { RestDetector } from './rest';
import { clampTo } from './smoothing';

/** A track point needs at least this accuracy, and this distance from the one before. */
export const POINT_ACCURACY_M = 30;
export const POINT_SPACING_M = 5;
/** A shade over the spacing, so that rounding in a file cannot bring two points under it. */
const STEP_M = POINT_SPACING_M + 0.05;

/**
 * Draws the line like a pen on a slack string: towards the estimated position, but only as far as the visitor is
 * known to have travelled. Wander then bends the line a little without lengthening it.
 */
export class StretchFilter {
  private readonly motion = new MotionEstimate();
  private readonly rest = new RestDetector(this.motion);
  private pen: Fix | null = null;
  private unspentM = 0;
  private latest: Stride | null = null;

  get speedMps(): number {
    return this.rest.resting ? 0 : (this.latest?.speedMps ?? 0);
  }

  /** The points that this fix settles: often none, and several after a rest. */
  add(fix: Fix): Fix[] {
    this.latest = this.motion.add(fix);
    return this.rest.add(this.latest).flatMap(stride => this.draw(stride));
  }

  /** The points still owed when the stretch ends. */
  finish(): Fix[] {
    const points = this.rest.finish().flatMap(stride => this.draw(stride));
    const { latest, pen } = this;
    if (!latest || !pen || latest.measured || this.rest.resting) return points;
    // Smoothing leaves the pen a little behind.
    const behind = pen.t < latest.fix.t && metresBetween(pen, latest.fix) >= STEP_M;
    return behind ? [...points, latest.fix] : points;
  }

  private draw({ fix, place, metres, measured }: Stride): Fix[] {
    if (!this.pen) {
      this.pen = fix;
      return [fix];
    }
    this.unspentM += metres;
    // The pen may run a little past the estimate, to make up for the hairpins that steps cut. A measured speed is trusted further.
    const slackM = (measured ? 3.5 : 1.3) * this.motion.wander.spreadM;
    const awayM = metresBetween(this.pen, place);
    const leadM = Math.min((measured ? 0.4 : 0.25) * awayM, fix.acc);
    const stepM = clampTo(this.unspentM, awayM - slackM, awayM + leadM);
    if (stepM < STEP_M || awayM < STEP_M) return [];
    this.unspentM = Math.min(Math.max(0, this.unspentM - stepM), 2 * (POINT_SPACING_M + slackM));
    this.pen = { ...fix, ...partWay(this.pen, place, stepM / awayM) };
    return [this.pen];
  }
}
