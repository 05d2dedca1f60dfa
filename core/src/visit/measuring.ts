// A track's figures, worked out in steps.
import { POINTS_A_STEP, type Work } from '../formats';
import type { TracePoint } from '../model';
import { FiguresTally, type TrackFigures } from '../track/figures';

export function* measuring(points: readonly TracePoint[]): Work<TrackFigures> {
  const tally = new FiguresTally();
  for (let i = 0; i < points.length; i++) {
    tally.add(points[i]);
    if (i % POINTS_A_STEP === 0) yield i / points.length;
  }
  return tally.figures;
}
