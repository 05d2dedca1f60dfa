// One recording: takes fixes, pauses and clock readings, and gives the points to store and the live figures.
import type { Fix, TracePoint } from '../model';
import { HOUR_MS } from '../time';
import { FiguresTally, type TrackFigures } from './figures';
import { POINT_ACCURACY_M, StretchFilter } from './filter';
import { SpikeGate } from './spikeGate';
import { Timeline, type ClockReading } from './timeline';

export const RECORDING_LIMIT_MS = 12 * HOUR_MS;
/** Worse than this a fix is dropped entirely, and the visitor is told that GPS is weak. */
export const USABLE_ACCURACY_M = 50;
/** The fix in hand when Record is pressed may be this old. */
const HEAD_START_MS = 3000;
const SPEED_LIFE_MS = 20_000;

const isUsable = ({ lat, lng, acc, t }: Fix) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  acc >= 0 &&
  acc <= POINT_ACCURACY_M &&
  Number.isFinite(t);

/** What was on disk when the app last ran. */
export interface EarlierRecording {
  points: readonly TracePoint[];
  elapsedS: number;
}

export class TrackRecorder {
  private readonly timeline: Timeline;
  private readonly tally = new FiguresTally();
  private gate = new SpikeGate();
  private filter = new StretchFilter();
  private segment = 0;
  private segmentHasPoints = false;
  private bankedMs = 0;
  /** Null while paused. */
  private runningSinceMs: number | null = null;
  private lastFixMs = -Infinity;

  /** Starts paused. */
  constructor(now: ClockReading, earlier?: EarlierRecording) {
    const last = earlier?.points[earlier.points.length - 1];
    this.timeline = new Timeline(now, Math.max(now.wallMs, last?.t ?? 0));
    this.bankedMs = (earlier?.elapsedS ?? 0) * 1000;
    this.segment = last ? last.seg + 1 : 0;
    for (const point of earlier?.points ?? []) this.tally.add(point);
  }

  /** For a recording that went on while the app was dead: its line continues from this point, with no break. */
  continueFrom(point: TracePoint) {
    const fix = { ...point, acc: point.acc ?? 0, t: point.t ?? 0, altAcc: null, speed: null, heading: null };
    this.gate.pass(fix);
    this.filter.add(fix);
    this.timeline.skipTo(fix.t);
    this.segment = point.seg;
    this.segmentHasPoints = true;
  }

  resume(now: ClockReading) {
    this.runningSinceMs ??= this.timeline.timeAt(now);
  }

  /** Ends the segment, and returns its last points. Stopping is a pause that is never resumed. */
  pause(now: ClockReading): TracePoint[] {
    this.bankedMs = this.elapsedMs(now);
    this.runningSinceMs = null;
    this.gate = new SpikeGate();
    return this.endSegment();
  }

  /** The new points to store. */
  add(fix: Fix, now: ClockReading): TracePoint[] {
    const sinceMs = this.runningSinceMs;
    if (sinceMs === null || !isUsable(fix)) return [];
    const t = this.timeline.place(fix.t, now, sinceMs - HEAD_START_MS);
    if (t === null || this.bankedMs + t - sinceMs > RECORDING_LIMIT_MS) return [];
    this.lastFixMs = t;

    const { fixes, relocated } = this.gate.pass({ ...fix, t });
    const points = relocated ? this.endSegment() : [];
    for (const passed of fixes) points.push(...this.keep(this.filter.add(passed)));
    return points;
  }

  figures(now: ClockReading): TrackFigures {
    const { figures } = this.tally;
    const elapsedS = this.elapsedMs(now) / 1000;
    return { ...figures, elapsedS, movingS: Math.min(figures.movingS, elapsedS) };
  }

  /** Null with no recent fix. */
  speedMps(now: ClockReading): number | null {
    return this.timeline.timeAt(now) - this.lastFixMs > SPEED_LIFE_MS ? null : this.filter.speedMps;
  }

  reachedLimit(now: ClockReading): boolean {
    return this.elapsedMs(now) >= RECORDING_LIMIT_MS;
  }

  /** The time by the recording's own clock, which its points carry. */
  timeAt(now: ClockReading): number {
    return this.timeline.timeAt(now);
  }

  private elapsedMs(now: ClockReading): number {
    const runningMs = this.runningSinceMs === null ? 0 : this.timeline.timeAt(now) - this.runningSinceMs;
    return Math.min(RECORDING_LIMIT_MS, this.bankedMs + runningMs);
  }

  private endSegment(): TracePoint[] {
    const points = this.keep(this.filter.finish());
    this.filter = new StretchFilter();
    if (this.segmentHasPoints) this.segment++;
    this.segmentHasPoints = false;
    return points;
  }

  private keep(settled: Fix[]): TracePoint[] {
    return settled.map(({ lat, lng, alt, acc, t }) => {
      const point = { lat, lng, alt: Number.isFinite(alt) ? alt : null, acc, t: Math.round(t), seg: this.segment };
      this.tally.add(point);
      this.segmentHasPoints = true;
      return point;
    });
  }
}
