// Measures how much the receiver's positions wander, since the accuracy that it reports is only a hint.
import { metresBetween, partWay } from '../geo';
import type { Fix } from '../model';
import { gainOver, TypicalSize } from './smoothing';

/** About how long an error in position lasts. */
export const WANDER_MEMORY_S = 30;
/** The mean of an exponentially distributed value over its geometric mean. */
const MEAN_OVER_TYPICAL = 1.78;

export class WanderGauge {
  /** The reported accuracy, averaged over a few fixes. */
  accuracyM = 0;
  private before: Fix | null = null;
  private middle: Fix | null = null;
  /** Kept relative to the accuracy, so that stepping under trees takes effect at once. */
  private readonly roughness = new TypicalSize(60, 1e-5);

  add(fix: Fix) {
    const { before, middle } = this;
    const gain = middle ? gainOver((fix.t - middle.t) / 1000, 15) : 1;
    this.accuracyM += gain * (Math.max(fix.acc, 1) - this.accuracyM);
    if (before && middle) {
      // People move smoothly, so how far a fix lies from the line between its neighbours is mostly error.
      const share = (middle.t - before.t) / (fix.t - before.t);
      const strayM = metresBetween(middle, partWay(before, fix, share));
      const spanS = (share * (fix.t - middle.t)) / 1000;
      this.roughness.add((strayM / this.accuracyM) ** 2 / (2 * spanS));
    }
    this.before = middle;
    this.middle = fix;
  }

  /** How fast the error's variance grows along one axis, in m² a second. */
  get rate(): number {
    return MEAN_OVER_TYPICAL * this.roughness.value * this.accuracyM ** 2;
  }

  /** The error's usual size along one axis. */
  get spreadM(): number {
    return Math.min(Math.sqrt((this.rate * WANDER_MEMORY_S) / 2), 1.6 * this.accuracyM);
  }
}
