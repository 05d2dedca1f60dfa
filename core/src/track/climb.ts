// Adds up ascent and descent from noisy heights. The noisier they are, the more they are smoothed and doubted.
import { clampTo, gainOver, TypicalSize } from './smoothing';

/** A barometer's heights are smooth, and this is all that they need. */
const LEAST_RISE_M = 4;
/** How far real ground may leave a straight line, for each metre travelled. */
const GROUND_BEND = 0.02;
/** Smoothing over more than this would flatten real hills. */
const LONGEST_MEMORY = { seconds: 50, metres: 70 };
const LARGEST_ERROR_M = 20;
/** The mean square of a normal error over its geometric mean. */
const MEAN_OVER_TYPICAL = 3.6;

interface Height {
  altM: number;
  atS: number;
  atM: number;
}

/** Estimates the error from how far heights lie off the line between their neighbours, `strideS` or more away. */
class HeightGauge {
  private readonly roughness: TypicalSize;
  private recent: Height[] = [];

  constructor(
    private readonly strideS: number,
    /** How long an error is taken to build up for. */
    private readonly buildUpS: number,
    memory: number,
  ) {
    this.roughness = new TypicalSize(memory, 1e-3);
  }

  restart() {
    this.recent = [];
  }

  add(height: Height) {
    const [middle, before] = this.recent;
    if (middle && height.atS - middle.atS < this.strideS) return;
    this.recent = middle ? [height, middle] : [height];
    if (!before) return;
    const share = (middle.atS - before.atS) / (height.atS - before.atS);
    const offLineM = Math.abs(middle.altM - (before.altM + (height.altM - before.altM) * share));
    const strayM = Math.max(offLineM / 3, offLineM - GROUND_BEND * (height.atM - middle.atM));
    this.roughness.add(strayM ** 2 / (share * (height.atS - middle.atS)));
  }

  get errorM(): number {
    return Math.sqrt(MEAN_OVER_TYPICAL * this.roughness.value * this.buildUpS);
  }
}

/** Nobody gains or loses height faster than this, in metres a second and for each metre travelled. */
const FASTEST = { mps: 0.5, grade: 0.15, overS: 40 };
/** One leap may be a receiver settling. After leaps both ways it stays in doubt. */
const DOUBT_S = { oneWay: 120, bothWays: 1200 };

/** Catches heights that swing smoothly, which the gauges take for ground, by their being too quick for a person. */
class SwingGauge {
  private window: Height[] = [];
  private upM = 0;
  private downM = 0;
  private latelyM = 0;

  restart() {
    this.window = [];
  }

  add(height: Height, errorM: number) {
    const { window } = this;
    const seconds = height.atS - (window[window.length - 1] ?? height).atS;
    window.push(height);
    while (window.length > 2 && height.atS - window[1].atS >= FASTEST.overS) window.shift();
    const [from] = window;
    const possibleM = FASTEST.mps * (height.atS - from.atS) + FASTEST.grade * (height.atM - from.atM) + errorM;
    const riseM = height.altM - from.altM;
    const kept = 1 - gainOver(seconds, DOUBT_S.bothWays);
    this.upM = Math.max(riseM - possibleM, this.upM * kept);
    this.downM = Math.max(-riseM - possibleM, this.downM * kept);
    this.latelyM = Math.max(Math.abs(riseM) - possibleM, this.latelyM * (1 - gainOver(seconds, DOUBT_S.oneWay)));
  }

  /** How far recent swings went beyond the possible. */
  get excessM(): number {
    return Math.max(this.latelyM, Math.min(this.upM, this.downM));
  }
}

const middleOf = (a: number, b: number, c: number) => clampTo(a, Math.min(b, c), Math.max(b, c));

export class ClimbTally {
  climbM = 0;
  descentM = 0;
  /** The smoothed height; null before the first. */
  heightM: number | null = null;
  // Some receivers' heights jump from fix to fix; others' glide, just as wrongly, over a minute.
  private readonly gauges = [new HeightGauge(0, 20, 100), new HeightGauge(30, 45, 40)];
  private readonly swings = new SwingGauge();
  private last: Height | null = null;
  private lastThree: number[] = [];
  /** The highest point of the rise in progress, or the lowest of the fall. */
  private turnM = 0;
  private direction = 0;

  /** Height gained during a pause is not the visitor's. */
  restart() {
    this.lastThree = [];
    this.direction = 0;
    for (const gauge of [...this.gauges, this.swings]) gauge.restart();
  }

  /** Each height must be later than the one before. */
  add(height: Height) {
    const { altM } = height;
    const { last, lastThree } = this;
    this.last = height;
    for (const gauge of this.gauges) gauge.add(height);
    const starting = lastThree.length < 3;
    if (lastThree.push(altM) > 3) lastThree.shift();
    const despikedM = lastThree.length < 3 ? altM : middleOf(lastThree[0], lastThree[1], altM);
    if (starting || !last || this.heightM === null) {
      this.heightM = this.turnM = despikedM;
      return;
    }
    const errorM = Math.min(LARGEST_ERROR_M, Math.max(this.gauges[0].errorM, this.gauges[1].errorM));
    const gain = Math.max(
      gainOver(height.atS - last.atS, clampTo(4 * errorM, 5, LONGEST_MEMORY.seconds)),
      gainOver(height.atM - last.atM, LONGEST_MEMORY.metres),
    );
    this.heightM += gain * (despikedM - this.heightM);
    this.swings.add({ ...height, altM: despikedM }, errorM);
    this.follow(this.heightM, Math.max(LEAST_RISE_M, 1.8 * errorM + 2.5 * this.swings.excessM));
  }

  /** A rise or fall counts, whole, once it outgrows the error. */
  private follow(heightM: number, thresholdM: number) {
    const changeM = heightM - this.turnM;
    if (changeM === 0 || (Math.sign(changeM) !== this.direction && Math.abs(changeM) <= thresholdM)) return;
    if (changeM > 0) this.climbM += changeM;
    else this.descentM -= changeM;
    this.direction = Math.sign(changeM);
    this.turnM = heightM;
  }
}
