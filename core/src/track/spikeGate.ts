// Holds back a fix that lands impossibly far away, until later ones show whether the visitor is really there.
import { metresBetween } from '../geo';
import type { Fix } from '../model';
import { gainOver } from './smoothing';

/** Ground crossed faster than this with no signal was no part of the outing, unless the pace keeps up. */
const FASTEST_UNSEEN_MPS = 12;
/** Faster than any bike, or a car on a park road. */
const FASTEST_MPS = 60;
const UNKNOWN_MPS = 3;
const WITNESSES = 3;
const WITNESS_MS = 15_000;

export interface Passage {
  fixes: Fix[];
  /** The fixes carry on from another place, and the way there must not be counted. */
  relocated: boolean;
}

const secondsApart = (a: Fix, b: Fix) => (b.t - a.t) / 1000;
const speedFrom = (a: Fix, b: Fix) => metresBetween(a, b) / secondsApart(a, b);

function withinReach(from: Fix, to: Fix, speedMps: number): boolean {
  const fastest = Math.min(FASTEST_MPS, 1.5 * Math.max(speedMps, from.speed ?? 0) + 1.5);
  return metresBetween(from, to) <= fastest * secondsApart(from, to) + 8 + 0.8 * (from.acc + to.acc);
}

export class SpikeGate {
  private last: Fix | null = null;
  private doubted: Fix[] = [];
  private speedMps = 0;

  /** Fixes must come in order of time. */
  pass(fix: Fix): Passage {
    const { last, doubted } = this;
    if (!last) return this.admit([fix], false);
    if (!this.sidesWithDoubted(last, fix)) {
      if (withinReach(last, fix, this.speedMps)) return this.admit([fix], false);
      doubted.length = 0;
    }
    doubted.push(fix);
    if (doubted.length < WITNESSES || fix.t - doubted[0].t < WITNESS_MS) return { fixes: [], relocated: false };

    const onwardMps = speedFrom(doubted[0], fix);
    const afterSilence = doubted[0].t - last.t > WITNESS_MS;
    const possible = afterSilence && speedFrom(last, doubted[0]) <= FASTEST_UNSEEN_MPS;
    const relocated = !possible && !withinReach(last, doubted[0], onwardMps);
    const passage = this.admit(doubted, relocated);
    this.speedMps = onwardMps;
    return passage;
  }

  private sidesWithDoubted(last: Fix, fix: Fix): boolean {
    const { doubted } = this;
    const previous = doubted[doubted.length - 1];
    if (!previous || metresBetween(previous, fix) > metresBetween(last, fix)) return false;
    return withinReach(previous, fix, doubted.length > 1 ? speedFrom(doubted[0], previous) : FASTEST_MPS);
  }

  private admit(fixes: Fix[], relocated: boolean): Passage {
    const newest = fixes[fixes.length - 1];
    const { last } = this;
    if (last) this.speedMps += gainOver(secondsApart(last, newest), 8) * (speedFrom(last, newest) - this.speedMps);
    else this.speedMps = newest.speed ?? UNKNOWN_MPS;
    this.last = newest;
    this.doubted = [];
    return { fixes, relocated };
  }
}
