// A track's figures from its points. The live bar, the saved track and an imported file all use this one tally.
import { metresBetween } from '../geo';
import type { TracePoint } from '../model';
import { ClimbTally } from './climb';
import { gainOver } from './smoothing';

export interface TrackFigures {
  distanceM: number;
  elapsedS: number;
  movingS: number;
  climbM: number;
  descentM: number;
}

/** Slower than this between two points, the visitor stood still for part of the time. */
const SLOWEST_MPS = 0.25;
/** Stands in for the time between points in a file that has none. */
const UNTIMED_MPS = 1.2;

export class FiguresTally {
  distanceM = 0;
  movingS = 0;
  private elapsedS = 0;
  private readonly climb = new ClimbTally();
  private last: TracePoint | null = null;
  private paceMps = UNTIMED_MPS;
  /** Runs on for points with no times. */
  private clockS = 0;

  add(point: TracePoint) {
    const { last } = this;
    this.last = point;
    if (last?.seg !== point.seg) this.climb.restart();
    else {
      const metres = metresBetween(last, point);
      const seconds = point.t !== null && last.t !== null ? Math.max(0, (point.t - last.t) / 1000) : 0;
      this.distanceM += metres;
      this.clockS += Math.max(0.1, seconds || metres / UNTIMED_MPS);
      if (seconds > 0) this.addTime(metres, seconds);
    }
    if (point.alt !== null) this.climb.add({ altM: point.alt, atS: this.clockS, atM: this.distanceM });
  }

  private addTime(metres: number, seconds: number) {
    this.elapsedS += seconds;
    const speedMps = metres / seconds;
    const stopped = speedMps < SLOWEST_MPS || (seconds > 15 && speedMps < Math.min(1, this.paceMps / 3));
    this.movingS += stopped ? Math.min(seconds, metres / this.paceMps) : seconds;
    if (speedMps >= SLOWEST_MPS) this.paceMps += gainOver(Math.min(seconds, 15), 30) * (speedMps - this.paceMps);
  }

  /** The smoothed height at the latest point. */
  get heightM(): number | null {
    return this.climb.heightM;
  }

  get figures(): TrackFigures {
    const { distanceM, elapsedS, movingS, climb } = this;
    return { distanceM, elapsedS, movingS, climbM: climb.climbM, descentM: climb.descentM };
  }
}

/** Nothing is counted between two segments. Times are 0 for points that have none. */
export function trackFigures(points: readonly TracePoint[]): TrackFigures {
  const tally = new FiguresTally();
  for (const point of points) tally.add(point);
  return tally.figures;
}
