// Turns each fix into a steadier position and a distance covered, from whatever the receiver supplies.
import { metresBetween, offsetByMetres, partWay, RADIANS_PER_DEGREE } from '../geo';
import type { Fix, LatLng } from '../model';
import { Hairpins } from './hairpins';
import { gainOver } from './smoothing';
import { WANDER_MEMORY_S, WanderGauge } from './wander';

/** Over a longer silence, the speed and course at its ends say little about the way between. */
const LONGEST_STEERED_S = 15;
/** A speed or course stands in for missing ones this long. */
const READING_LIFE_MS = 4000;
/** A stuck speed is trusted again once it reads this much. */
const UNSTUCK_MPS = 0.6;
/** Smoothing cuts corners, so each kind of fix gets only what its wander demands: this many times its wander time. */
const SMOOTHING = { steered: 12, speedOnly: 0.7, bare: 3 };
const LONGEST_SMOOTHING_S = 8;

export interface Stride {
  fix: Fix;
  place: LatLng;
  seconds: number;
  /** Distance covered since the fix before. */
  metres: number;
  /** Averaged over a few fixes. */
  speedMps: number;
  /** The speed is the receiver's own, which does not wander as positions do. */
  measured: boolean;
}

type Reading = { value: number; t: number } | null;

function renewed(reading: Reading, value: number | null, t: number): Reading {
  if (value !== null && value >= 0) return { value, t };
  return reading && t - reading.t <= READING_LIFE_MS ? reading : null;
}

const moved = (from: LatLng, metres: number, heading: number) =>
  offsetByMetres(
    from,
    metres * Math.sin(heading * RADIANS_PER_DEGREE),
    metres * Math.cos(heading * RADIANS_PER_DEGREE),
  );

export class MotionEstimate {
  readonly wander = new WanderGauge();
  readonly hairpins = new Hairpins();
  /** How much the receiver's speed varies from fix to fix. */
  speedJitter = 0;
  private jitterCount = 0;
  private last: Stride | null = null;
  private speed: Reading = null;
  private course: Reading = null;
  private travelMps = 1.2;
  private speedIsStuck = false;

  /** For when the visitor has plainly moved while the receiver said 0, as some do when they have no speed. */
  doubtSpeed() {
    this.speedIsStuck = true;
    this.speed = null;
  }

  add(fix: Fix): Stride {
    const { last, speed: speedBefore, course: courseBefore } = this;
    this.wander.add(fix);
    this.read(fix);
    const { speed, course } = this;
    if (!last)
      return (this.last = { fix, place: fix, seconds: 0, metres: 0, speedMps: speed?.value ?? 0, measured: false });

    const seconds = (fix.t - last.fix.t) / 1000;
    const measured = speed !== null && seconds <= LONGEST_STEERED_S;
    const speedThen = (speedBefore ?? speed)?.value ?? 0;
    // How long the visitor takes to outrun the wander.
    const wanderS = this.wander.rate / this.travelMps ** 2;

    let start = last.place;
    let memoryS = Math.min(LONGEST_SMOOTHING_S, wanderS * (measured ? SMOOTHING.speedOnly : SMOOTHING.bare));
    if (measured && course && speed.value + speedThen > 0) {
      start = moved(start, (speedThen * seconds) / 2, (courseBefore ?? course).value);
      start = moved(start, (speed.value * seconds) / 2, course.value);
      memoryS = Math.min(2.5 * this.wander.spreadM, wanderS * SMOOTHING.steered);
    }
    const gain = gainOver(seconds, memoryS);
    const place = partWay(start, fix, gain);
    const metres = measured
      ? this.withoutJitter((speedThen + speed.value) / 2) * seconds
      : this.withoutWander(metresBetween(last.place, place), seconds, gain) +
        this.hairpins.add(place, fix.t, seconds, memoryS);

    const speedMps = last.speedMps + gainOver(seconds, 4) * (metres / seconds - last.speedMps);
    this.travelMps += gainOver(seconds, 20) * (Math.max(1, speedMps) - this.travelMps);
    return (this.last = { fix, place, seconds, metres, speedMps, measured });
  }

  /** Sideways error only ever lengthens a step, so its expected share is taken off. */
  private withoutWander(metres: number, seconds: number, gain: number): number {
    const variance = 2.7 * this.wander.spreadM ** 2 * Math.min(1, seconds / WANDER_MEMORY_S);
    return Math.sqrt(Math.max(0, metres ** 2 - (variance * gain) / (2 - gain)));
  }

  private withoutJitter(speedMps: number): number {
    return Math.sqrt(Math.max(0, speedMps ** 2 - Math.min(this.speedJitter, 0.4) ** 2 / 2));
  }

  private read({ speed, heading, t }: Fix) {
    if (speed !== null && speed > UNSTUCK_MPS) this.speedIsStuck = false;
    const before = this.speed;
    this.speed = renewed(before, this.speedIsStuck ? null : speed, t);
    this.course = renewed(this.course, heading, t);
    if (before && this.speed && this.speed !== before) {
      this.jitterCount = Math.min(this.jitterCount + 1, 20);
      const change = Math.min(1, Math.abs(this.speed.value - before.value));
      this.speedJitter += (change - this.speedJitter) / this.jitterCount;
    }
  }
}
