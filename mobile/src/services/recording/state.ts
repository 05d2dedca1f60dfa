// What is known about the recording in progress, on disk and on screen.
import type { Position, TracePoint, TrackActivity } from '@guide/core/model';
import type { TrackFigures } from '@guide/core/track';
import { observable } from '../observable';
import { persisted } from '../persisted';

/** Written with every point, so that a killed app can pick up where it stopped. */
export interface RecordingDraft {
  id: string;
  activity: TrackActivity;
  /** `stopped` is saved at the next launch, without asking. */
  state: 'recording' | 'paused' | 'stopped';
  startedAtMs: number;
  /** When it last ran, by the recording's own clock. */
  ranUntilMs: number;
  elapsedS: number;
  writtenAtMs: number;
  /** Any points past this many are on the line still being drawn. */
  pointsAtResume: number;
}

export interface LiveRecording extends TrackFigures {
  id: string;
  activity: TrackActivity;
  paused: boolean;
  speedMps: number | null;
  /** Some receivers give no heights, and then a climb of nothing would be untrue. */
  knowsClimb: boolean;
  /** The app died during it, and the visitor has yet to choose Resume or Save. */
  interrupted: boolean;
  /** False where fixes come only while the app is on screen. */
  inBackground: boolean;
  /** Why the newest points are not on disk yet. */
  writeError: unknown;
}

export const DRAFT_KEY = 'recording';
export const recordingDraft = persisted<RecordingDraft | null>(DRAFT_KEY, null);
export const liveRecording = observable<LiveRecording | null>(null);
/** The track so far as short lines, so that a new point redraws only the last. */
export const recordedLines = observable<readonly (readonly Position[])[]>([]);
/** A track that was saved without the visitor pressing Stop. */
export const autoSaved = observable<{ trackId: string; atLimit: boolean } | null>(null);

const LINE_POINTS = 120;

/** Draws the points from `first` on. */
export function extendRecordedLines(points: readonly TracePoint[], first: number) {
  if (first === points.length) return;
  const lines = recordedLines.get().slice(0, -1);
  let line = [...(recordedLines.get()[lines.length] ?? [])];
  for (let i = first; i < points.length; i++) {
    const joined = points[i].seg === points[i - 1]?.seg;
    if (line.length >= (joined ? LINE_POINTS : 1)) {
      lines.push(line);
      line = joined ? line.slice(-1) : [];
    }
    line.push([points[i].lng, points[i].lat]);
  }
  recordedLines.set([...lines, line]);
}
