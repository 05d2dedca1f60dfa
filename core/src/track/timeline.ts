// A recording's own clock, which runs evenly however the phone's is changed.

/** The phone's two clocks, read together. */
export interface ClockReading {
  wallMs: number;
  /** From any origin; never jumps, and runs while the phone sleeps. */
  steadyMs: number;
}

/** A fix may be stamped this much before or after it arrives and still be fresh. */
const FRESH_MS = 10_000;

export class Timeline {
  private readonly originMs: number;
  /** Added to a fix's stamp to place it on this timeline. */
  private shiftMs: number;
  private lastFixMs = -Infinity;
  private strayed: { stampMs: number; atMs: number } | null = null;

  constructor(now: ClockReading, startMs = now.wallMs) {
    this.originMs = startMs - now.steadyMs;
    this.shiftMs = startMs - now.wallMs;
  }

  timeAt(now: ClockReading): number {
    return this.originMs + now.steadyMs;
  }

  /** Refuses fixes up to this time from now on. */
  skipTo(timeMs: number) {
    this.lastFixMs = timeMs;
  }

  /** When a fix was taken. Null for one that is repeated, out of order, or from before `notBeforeMs`. */
  place(stampMs: number, now: ClockReading, notBeforeMs: number): number | null {
    const nowMs = this.timeAt(now);
    let timeMs = stampMs + this.shiftMs;
    if (Math.abs(timeMs - nowMs) > FRESH_MS) {
      const fits = timeMs < nowMs && timeMs > this.lastFixMs && timeMs >= notBeforeMs;
      if (Math.abs(stampMs - now.wallMs) <= FRESH_MS) this.shiftMs = nowMs - now.wallMs;
      else if (!fits && this.keepsStep(stampMs, nowMs)) this.shiftMs = nowMs - stampMs;
      else if (!fits) return null;
      timeMs = stampMs + this.shiftMs;
    }
    if (timeMs <= this.lastFixMs || timeMs < notBeforeMs) return null;
    this.strayed = null;
    return (this.lastFixMs = timeMs);
  }

  /** Some phones stamp fixes with satellite time. If the phone's clock is wrong they look stale, but arrive in step. */
  private keepsStep(stampMs: number, atMs: number): boolean {
    const { strayed } = this;
    const inStep = strayed !== null && Math.abs(stampMs - strayed.stampMs - (atMs - strayed.atMs)) < 2000;
    if (!inStep) this.strayed = { stampMs, atMs };
    return inStep && atMs - strayed.atMs >= 5000;
  }
}
