// Where lines meet: crossings, shared vertices, and loose ends that stop just short of another line.
import { feetNear, type Lines } from './lines';

export const LOOSE_END_REACH_M = 5;
/** Spots closer than this are the same spot. */
export const SAME_SPOT_M = 0.05;
/** A line meets itself only after going at least this far, or each bend would be a junction. */
const SHORTEST_LOOP_M = 25;

/** Pairs of marks, one after the other, that are the same place on the ground. */
export function findJoins(lines: Lines): number[] {
  const { index, runBox, firstVertex, mark, x, y } = lines;
  const joins: number[] = [];
  const touched = new Uint8Array(x.length);
  for (let run = 0, b = 0; index && b < runBox.length; run++, b += 4) {
    for (const other of index.search(runBox[b], runBox[b + 1], runBox[b + 2], runBox[b + 3])) {
      if (other > run || (other === run && doublesBack(lines, run))) joinCrossings(lines, run, other, joins, touched);
    }
  }
  for (let s = 0; s < lines.segments.length; s++) {
    for (const end of [firstVertex[s], firstVertex[s + 1] - 1]) {
      if (touched[end]) continue;
      const isElsewhere = (footMark: number) => Math.abs(footMark - mark[end]) >= SHORTEST_LOOP_M;
      for (const foot of feetNear(lines, x[end], y[end], LOOSE_END_REACH_M, isElsewhere))
        joins.push(mark[end], foot.mark);
    }
  }
  return joins;
}

/** A run whose every piece heads towards its end cannot cross itself. */
function doublesBack({ x, y, runFirst, runLast }: Lines, run: number): boolean {
  const last = runLast[run];
  const east = x[last] - x[runFirst[run]];
  const north = y[last] - y[runFirst[run]];
  for (let v = runFirst[run]; v < last; v++) if ((x[v + 1] - x[v]) * east + (y[v + 1] - y[v]) * north <= 0) return true;
  return false;
}

function joinCrossings(lines: Lines, run: number, other: number, joins: number[], touched: Uint8Array) {
  const { x, y, mark, runBox, runFirst, runLast } = lines;
  const west = runBox[other * 4];
  const south = runBox[other * 4 + 1];
  const east = runBox[other * 4 + 2];
  const north = runBox[other * 4 + 3];
  const otherLast = runLast[other];
  for (let a = runFirst[run], last = runLast[run]; a < last; a++) {
    const ax = x[a];
    const bx = x[a + 1];
    if ((ax < west && bx < west) || (ax > east && bx > east)) continue;
    const ay = y[a];
    const by = y[a + 1];
    if ((ay < south && by < south) || (ay > north && by > north)) continue;
    const left = ax < bx ? ax : bx;
    const right = ax < bx ? bx : ax;
    const bottom = ay < by ? ay : by;
    const top = ay < by ? by : ay;
    for (let c = runFirst[other] > a + 1 ? runFirst[other] : a + 2; c < otherLast; c++) {
      const cx = x[c];
      const dx = x[c + 1];
      if ((cx < left && dx < left) || (cx > right && dx > right)) continue;
      const cy = y[c];
      const dy = y[c + 1];
      if ((cy < bottom && dy < bottom) || (cy > top && dy > top)) continue;

      const before = joins.length;
      for (let corner = 0; corner < 4; corner++) {
        const v = a + (corner & 1);
        const w = c + (corner >> 1);
        if (x[v] !== x[w] || y[v] !== y[w] || mark[w] - mark[v] < SHORTEST_LOOP_M) continue;
        joins.push(mark[v], mark[w]);
        touched[v] = touched[w] = 1;
      }
      const cross = (bx - ax) * (dy - cy) - (by - ay) * (dx - cx);
      if (joins.length > before || cross === 0) continue;
      const t = ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) / cross;
      const u = ((cx - ax) * (by - ay) - (cy - ay) * (bx - ax)) / cross;
      if (t < 0 || t > 1 || u < 0 || u > 1) continue;
      const here = mark[a] + t * (mark[a + 1] - mark[a]);
      const there = mark[c] + u * (mark[c + 1] - mark[c]);
      if (there - here >= SHORTEST_LOOP_M) joins.push(here, there);
    }
  }
}
