// Puts a passer-by's way in place of each stretch where a track turns aside to a private place, or stops at one.
import type { Work } from '../formats';
import { lineLengthM, metresBetween, toPosition } from '../geo';
import type { LatLng, TracePoint } from '../model';
import type { TrailNetwork } from '../trails';
import { bypass } from './bypass';
import { passAt, type Pass } from './passes';
import { reaches } from './privatePlaces';
import { unbrokenRuns } from './shape';
import { secretShare, type IsCut } from './trimming';

/** A longer detour loses between one and two times this each way, by an amount that only the track knows. */
const LONGEST_M = 300;
/** A bypass that changes the length by less than this has only tidied a stop. */
const DETOUR_M = 25;

/** The point nearest to the place, each time that the run comes to it. */
function arrivalsAt(run: readonly TracePoint[], place: LatLng): number[] {
  const arrivals: number[] = [];
  for (let i = 0; i < run.length; i++) {
    if (!reaches(run[i], place)) continue;
    let nearest = i;
    for (; i < run.length && reaches(run[i], place); i++) {
      if (metresBetween(run[i], place) < metresBetween(run[nearest], place)) nearest = i;
    }
    arrivals.push(nearest);
  }
  return arrivals;
}

function joined(passes: Pass[]): Pass[] {
  const apart: Pass[] = [];
  for (const pass of passes.sort((a, b) => a.first - b.first)) {
    const before: Pass | undefined = apart[apart.length - 1];
    if (before && pass.first < before.last) before.last = Math.max(before.last, pass.last);
    else apart.push({ ...pass });
  }
  return apart;
}

const lengthOf = (line: readonly LatLng[]) => lineLengthM(line.map(toPosition));

export function* closingDetours(
  trackId: string,
  points: readonly TracePoint[],
  places: readonly LatLng[],
  networks: readonly TrailNetwork[],
  isCut: IsCut,
): Work<{ points: TracePoint[]; hadDetour: boolean }> {
  const longestM = LONGEST_M * (1 + secretShare(trackId, 3));
  const parts: TracePoint[][] = [];
  let hadDetour = false;
  const runs = unbrokenRuns(points);
  for (const [done, run] of runs.entries()) {
    const passes: Pass[] = [];
    for (const [index, place] of places.entries()) {
      for (const at of arrivalsAt(run, place)) passes.push(passAt(run, at, place, networks, longestM));
      yield (done + index / places.length) / runs.length;
    }
    let from = 0;
    for (const { first, last } of joined(passes).filter(pass => pass.last > pass.first + 1)) {
      const way = bypass(networks, run[first], run[last]);
      hadDetour ||=
        Math.abs(lengthOf(run.slice(first, last + 1)) - lengthOf([run[first], ...way, run[last]])) > DETOUR_M;
      // A way drawn from ground that will be cut would point straight back at it.
      parts.push(run.slice(from, first + 1), isCut(run[first]) || isCut(run[last]) ? [] : way);
      from = last;
    }
    parts.push(run.slice(from));
  }
  return { points: parts.flat(), hadDetour };
}
