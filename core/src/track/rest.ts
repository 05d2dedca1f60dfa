// Tells a rest from travel. While in doubt it holds strides back, and hands over the real ones once the visitor has left.
import { metresBetween, partWay } from '../geo';
import type { LatLng } from '../model';
import type { MotionEstimate, Stride } from './motion';
import { gainOver } from './smoothing';

const STILL_MPS = 0.3;
const WALKING_MPS = 0.9;
/** A measured speed below this while the visitor leaves is no measurement at all. */
const STUCK_MPS = 0.05;
/** A rest is progress slower than this for this long. */
const IDLE = { mps: { measured: 0.22, bare: 0.3, onSwitchbacks: 0.06 }, seconds: 15 };
/** A rest no longer than this may have been a hairpin. */
const BRIEF_S = 45;
const BRIEF_ON_SWITCHBACKS_S = 240;
const HELD_MS = 240_000;

export class RestDetector {
  /** The middle of the place where the visitor rests; null while travelling. */
  private centre: LatLng | null = null;
  private restS = 0;
  private held: Stride[] = [];
  private fixesOutside = 0;
  private trailing: LatLng | null = null;
  private idleS = 0;
  /** The unbroken run of speeds too high and too even to be noise. */
  private brisk = { metres: 0, fixes: 0 };

  constructor(private readonly motion: MotionEstimate) {}

  /** The strides that are now known to be travel. */
  add(stride: Stride): Stride[] {
    const { place, seconds, speedMps, measured } = stride;
    if (!this.trailing) {
      this.trailing = this.centre = place;
      return [stride];
    }
    const gain = gainOver(seconds, IDLE.seconds);
    const onSwitchbacks = this.motion.hairpins.underWayAt(stride.fix.t);
    const idleMps = IDLE.mps[measured ? 'measured' : onSwitchbacks ? 'onSwitchbacks' : 'bare'];
    this.idleS = (gain * metresBetween(this.trailing, place)) / seconds < idleMps ? this.idleS + seconds : 0;
    this.trailing = partWay(this.trailing, place, gain);

    const { speedJitter } = this.motion;
    const slow = measured && speedMps < STILL_MPS + speedJitter / 2;
    const brisk = measured && speedMps > Math.max(0.5, 3 * speedJitter);
    this.brisk = brisk
      ? { metres: this.brisk.metres + stride.metres, fixes: this.brisk.fixes + 1 }
      : { metres: 0, fixes: 0 };

    if (!this.centre) {
      if (brisk || !(slow || this.idleS > IDLE.seconds)) return [stride];
      this.centre = place;
      this.restS = 0;
    }
    return this.hold(stride, this.centre, slow);
  }

  get resting(): boolean {
    return this.centre !== null && this.brisk.fixes < 2;
  }

  /** At a pause or the end: the strides held back, if they look like setting off. */
  finish(): Stride[] {
    const last = this.held[this.held.length - 1];
    if (!this.centre || !last) return [];
    const justSetOff = last.measured
      ? this.brisk.metres > 5
      : this.restS < BRIEF_S && metresBetween(this.centre, last.place) > this.radiusM / 2;
    return justSetOff || this.fixesOutside > 0 ? this.leave(this.centre) : [];
  }

  /** As far as wander alone carries a position. */
  private get radiusM(): number {
    const { accuracyM, spreadM } = this.motion.wander;
    // Smooth wander hides from the gauge, but it is slower than a walk.
    const atWalkingPace = this.held[this.held.length - 1].speedMps > WALKING_MPS;
    return Math.max(8, (atWalkingPace ? 1.3 : 2.5) * accuracyM, 3.8 * spreadM);
  }

  private hold(stride: Stride, centre: LatLng, slow: boolean): Stride[] {
    this.restS += stride.seconds;
    this.held.push(stride);
    if (stride.fix.t - this.held[0].fix.t > HELD_MS) this.held.shift();

    const awayM = Math.min(metresBetween(centre, stride.place), metresBetween(centre, stride.fix));
    this.fixesOutside = awayM > this.radiusM * (slow ? 1.3 : 1) ? this.fixesOutside + 1 : 0;
    if (this.fixesOutside >= 2 || (this.brisk.metres > 10 && this.brisk.fixes >= 3)) return this.leave(centre);
    this.centre = partWay(centre, stride.place, stride.seconds / (20 + this.restS));
    return [];
  }

  /** Ends the rest, and returns the strides from the moment of setting off. */
  private leave(centre: LatLng): Stride[] {
    const { held, radiusM } = this;
    const last = held[held.length - 1];
    const stuck = last.measured && last.speedMps < STUCK_MPS;
    if (stuck) this.motion.doubtSpeed();
    const briefS = this.motion.hairpins.underWayAt(last.fix.t) ? BRIEF_ON_SWITCHBACKS_S : BRIEF_S;
    const underWay = (stride: Stride) =>
      last.measured && !stuck
        ? stride.speedMps > last.speedMps / 2
        : this.restS <= briefS || metresBetween(centre, stride.place) > radiusM / 3;
    let first = held.length - 1;
    while (first > 0 && underWay(held[first - 1])) first--;

    this.centre = null;
    this.held = [];
    this.fixesOutside = this.idleS = 0;
    return held.slice(first);
  }
}
