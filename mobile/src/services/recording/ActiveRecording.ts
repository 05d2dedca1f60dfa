// The recording in progress: feeds the core recorder, and keeps its points on disk as they arrive.
import type { Fix, TracePoint } from '@guide/core/model';
import { TrackRecorder, type ClockReading } from '@guide/core/track';
import { putPoints } from '../../db/pointsTable';
import { putPreference } from '../../db/preferencesTable';
import { steadyClock } from '../../device/steadyClock';
import { oneAtATime } from '../inTurn';
import { trackRecords } from '../records';
import {
  DRAFT_KEY,
  extendRecordedLines,
  liveRecording,
  recordedLines,
  recordingDraft,
  type RecordingDraft,
} from './state';
import { trackOf } from './trackOf';

/** With no new point, the time is still written this often. */
const WRITE_EVERY_MS = 10_000;
/** A full disk is tried again this rarely. */
const RETRY_MS = 30_000;

export const readClocks = (): ClockReading => ({ wallMs: Date.now(), steadyMs: steadyClock.now() });

export class ActiveRecording {
  readonly recorder: TrackRecorder;
  state: RecordingDraft['state'] = 'paused';
  interrupted = false;
  inBackground = false;
  private pointsOnDisk: number;
  private writeError: unknown = null;
  private lastWriteMs = -Infinity;
  private readonly inTurn = oneAtATime();
  private nextWrite: Promise<void> | null = null;

  /** Starts paused. */
  constructor(
    public draft: RecordingDraft,
    readonly points: TracePoint[],
    now: ClockReading,
  ) {
    this.recorder = new TrackRecorder(now, { points, elapsedS: draft.elapsedS });
    this.pointsOnDisk = points.length;
    recordedLines.set([]);
    extendRecordedLines(points, 0);
  }

  resume(now: ClockReading, pointsAtResume = this.points.length) {
    this.recorder.resume(now);
    const ranUntilMs = Math.max(this.draft.ranUntilMs, this.recorder.timeAt(now));
    this.draft = { ...this.draft, ranUntilMs, pointsAtResume };
    this.state = 'recording';
    this.interrupted = false;
  }

  pause(now: ClockReading) {
    this.noteTime(now);
    this.append(this.recorder.pause(now));
    this.state = 'paused';
  }

  /** Resolves when the points are on disk. */
  async take(fixes: readonly Fix[], now: ClockReading) {
    this.append(fixes.flatMap(fix => this.recorder.add(fix, now)));
    const dueMs = this.writeError ? RETRY_MS : this.points.length > this.pointsOnDisk ? 0 : WRITE_EVERY_MS;
    if (now.steadyMs - this.lastWriteMs >= dueMs) await this.write(now);
  }

  /** Never rejects: a failure is shown, and the points stay in memory for the next try. */
  write(now: ClockReading): Promise<void> {
    this.noteTime(now);
    this.draft = { ...this.draft, state: this.state, writtenAtMs: now.wallMs };
    this.lastWriteMs = now.steadyMs;
    // Whatever arrives while a slow disk is busy goes in one further write.
    return (this.nextWrite ??= this.inTurn(async () => {
      this.nextWrite = null;
      const count = this.points.length;
      try {
        await recordingDraft.set(this.draft, this.unwritten());
        this.pointsOnDisk = count;
        this.writeError = null;
      } catch (error) {
        this.writeError = error;
      }
    }));
  }

  /** The track appears and the draft goes in one transaction, so a kill leaves exactly one of them. */
  async saveAsTrack(now: ClockReading) {
    const track = trackOf(this.draft, this.recorder.figures(now), this.points);
    await trackRecords.save(track, [...this.unwritten(), putPreference(DRAFT_KEY, null)]);
    await recordingDraft.set(null).catch(() => undefined);
  }

  show() {
    const now = readClocks();
    const { draft, recorder, interrupted, inBackground, writeError } = this;
    const paused = this.state !== 'recording';
    const figures = recorder.figures(now);
    liveRecording.set({
      ...figures,
      knowsClimb: figures.climbM > 0 || typeof this.points.at(-1)?.alt === 'number',
      id: draft.id,
      activity: draft.activity,
      paused,
      interrupted,
      inBackground,
      writeError,
      speedMps: paused ? null : recorder.speedMps(now),
    });
  }

  private noteTime(now: ClockReading) {
    const { elapsedS } = this.recorder.figures(now);
    this.draft = {
      ...this.draft,
      elapsedS,
      ranUntilMs: this.draft.ranUntilMs + (elapsedS - this.draft.elapsedS) * 1000,
    };
  }

  private unwritten() {
    return putPoints(this.draft.id, this.points.slice(this.pointsOnDisk), this.pointsOnDisk);
  }

  private append(points: readonly TracePoint[]) {
    for (const point of points) this.points.push(point);
    extendRecordedLines(this.points, this.points.length - points.length);
  }
}
