// A park's lines laid end to end in flat arrays, with a spatial index over short runs of them.
import Flatbush from 'flatbush';
import { lastAtOrBelow, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo';
import type { Position, Trail } from '../model';

/** The most pieces to a box in the index. Indexing each piece alone costs more than it saves. */
const RUN_PIECES = 16;
/** Keeps the end of one segment and the start of the next apart on the ruler. */
const SEGMENT_SPACING_M = 100;

export interface Lines {
  segments: readonly Trail[];
  /** Each segment's first vertex, then the count of vertices. */
  firstVertex: Int32Array;
  /** Flat metres, for finding what is near what. */
  x: Float64Array;
  y: Float64Array;
  metresPerLng: number;
  /** Each vertex's mark on one ruler that runs along every segment in turn, so a single number names any spot. */
  mark: Float64Array;
  runSegment: number[];
  runFirst: number[];
  runLast: number[];
  /** West, south, east and north of each run. */
  runBox: number[];
  index: Flatbush | null;
}

export function layOutLines(segments: readonly Trail[]): Lines {
  const firstVertex = new Int32Array(segments.length + 1);
  segments.forEach((segment, s) => (firstVertex[s + 1] = firstVertex[s] + segment.geometry.coordinates.length));
  const count = firstVertex[segments.length];
  const [x, y, mark] = [new Float64Array(count), new Float64Array(count), new Float64Array(count)];
  const metresPerLng =
    METRES_PER_DEGREE * Math.cos((segments[0]?.geometry.coordinates[0][1] ?? 0) * RADIANS_PER_DEGREE);
  const lines: Lines = {
    segments,
    firstVertex,
    x,
    y,
    mark,
    metresPerLng,
    runSegment: [],
    runFirst: [],
    runLast: [],
    runBox: [],
    index: null,
  };

  let ruler = 0;
  for (let s = 0; s < segments.length; s++) {
    const positions = segments[s].geometry.coordinates;
    const eastScale = (METRES_PER_DEGREE * Math.cos(positions[0][1] * RADIANS_PER_DEGREE)) / metresPerLng;
    for (let i = 0, v = firstVertex[s]; i < positions.length; i++, v++) {
      x[v] = positions[i][0] * metresPerLng;
      y[v] = positions[i][1] * METRES_PER_DEGREE;
      if (i > 0) {
        const east = (x[v] - x[v - 1]) * eastScale;
        const north = y[v] - y[v - 1];
        ruler += Math.sqrt(east * east + north * north);
      }
      mark[v] = ruler;
    }
    ruler += SEGMENT_SPACING_M;
    const last = firstVertex[s + 1] - 1;
    const pieces = Math.ceil((positions.length - 1) / Math.ceil((positions.length - 1) / RUN_PIECES));
    for (let v = firstVertex[s]; v < last; v += pieces) addRun(lines, s, v, Math.min(last, v + pieces));
  }

  const box = lines.runBox;
  if (box.length > 0) {
    lines.index = new Flatbush(box.length / 4, 8);
    for (let i = 0; i < box.length; i += 4) lines.index.add(box[i], box[i + 1], box[i + 2], box[i + 3]);
    lines.index.finish();
  }
  return lines;
}

function addRun({ x, y, runSegment, runFirst, runLast, runBox }: Lines, segment: number, first: number, last: number) {
  let west = x[first];
  let east = west;
  let south = y[first];
  let north = south;
  for (let v = first + 1; v <= last; v++) {
    if (x[v] < west) west = x[v];
    else if (x[v] > east) east = x[v];
    if (y[v] < south) south = y[v];
    else if (y[v] > north) north = y[v];
  }
  runSegment.push(segment);
  runFirst.push(first);
  runLast.push(last);
  runBox.push(west, south, east, north);
}

export interface Foot {
  segment: number;
  mark: number;
  offM: number;
}

/** The closest spot on each segment that passes within reach, nearest first. */
export function feetNear(
  { x, y, mark, index, runSegment, runFirst, runLast }: Lines,
  px: number,
  py: number,
  reachM: number,
  accepts?: (footMark: number) => boolean,
): Foot[] {
  const feet: Foot[] = [];
  for (const run of index?.search(px - reachM, py - reachM, px + reachM, py + reachM) ?? []) {
    const segment = runSegment[run];
    let best = feet.find(foot => foot.segment === segment);
    for (let v = runFirst[run]; v < runLast[run]; v++) {
      const dx = x[v + 1] - x[v];
      const dy = y[v + 1] - y[v];
      const along = ((px - x[v]) * dx + (py - y[v]) * dy) / (dx * dx + dy * dy || 1);
      const share = along < 0 ? 0 : along > 1 ? 1 : along;
      const east = x[v] + share * dx - px;
      const north = y[v] + share * dy - py;
      const offM = Math.sqrt(east * east + north * north);
      if (offM > (best?.offM ?? reachM)) continue;
      const footMark = mark[v] + share * (mark[v + 1] - mark[v]);
      if (accepts && !accepts(footMark)) continue;
      if (!best) feet.push((best = { segment, mark: footMark, offM }));
      best.mark = footMark;
      best.offM = offM;
    }
  }
  return feet.sort((a, b) => a.offM - b.offM);
}

const pieceAt = ({ mark, firstVertex }: Lines, segment: number, at: number) =>
  lastAtOrBelow(mark, at, firstVertex[segment], firstVertex[segment + 1] - 2);

export function positionAt(lines: Lines, segment: number, at: number): Position {
  const v = pieceAt(lines, segment, at);
  const positions = lines.segments[segment].geometry.coordinates;
  const a = positions[v - lines.firstVertex[segment]];
  const b = positions[v - lines.firstVertex[segment] + 1];
  const share = (at - lines.mark[v]) / (lines.mark[v + 1] - lines.mark[v] || 1);
  if (share <= 1e-6) return a;
  if (share >= 1 - 1e-6) return b;
  const lng = a[0] + (b[0] - a[0]) * share;
  const lat = a[1] + (b[1] - a[1]) * share;
  return a[2] === undefined || b[2] === undefined ? [lng, lat] : [lng, lat, a[2] + (b[2] - a[2]) * share];
}

/** The part of a segment between two marks, in that order. */
export function positionsBetween(lines: Lines, segment: number, fromMark: number, toMark: number): Position[] {
  const low = Math.min(fromMark, toMark);
  const high = Math.max(fromMark, toMark);
  const all = lines.segments[segment].geometry.coordinates;
  const positions = [positionAt(lines, segment, low)];
  for (let v = pieceAt(lines, segment, low) + 1; v < lines.firstVertex[segment + 1] && lines.mark[v] < high; v++) {
    positions.push(all[v - lines.firstVertex[segment]]);
  }
  positions.push(positionAt(lines, segment, high));
  return fromMark <= toMark ? positions : positions.reverse();
}
