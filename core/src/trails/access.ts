// Which segments a route may use.
import { TRAIL_USES, type Trail } from '../model';
import type { Pace } from './effort';
import type { TrailNetwork } from './network';
import type { Stretch } from './paths';

export type TrailUse = (typeof TRAIL_USES)[number];

export interface RouteOptions {
  /** Segment ids, as `closedTrailIdsOf` gives them. */
  closedIds?: ReadonlySet<string>;
  /** On foot unless given. */
  use?: TrailUse;
  pace?: Pace;
  /** How far from any line a start or an end may be. */
  reachM?: number;
  /** Lets someone who stands on a closed or forbidden trail walk off it by the shortest way. */
  leaveClosed?: boolean;
  /** The place is one that the visitor walked away from, so the route may end on any line that passes close to it. */
  familiarEnd?: boolean;
  /** Ground already walked, which is repeated only to save a long way round. */
  walked?: readonly Stretch[];
}

const KNOWN_USES: readonly string[] = TRAIL_USES;

/** A segment whose uses are unknown is for walking only. */
export function permits({ uses }: Pick<Trail, 'uses'>, use: TrailUse): boolean {
  if (uses.includes(use)) return true;
  return use === 'hike' && (uses.includes('wheelchair') || !uses.some(code => KNOWN_USES.includes(code)));
}

export const isOpen = (segment: Trail, { closedIds, use = 'hike' }: RouteOptions): boolean =>
  !closedIds?.has(segment.id) && permits(segment, use);

/** Each edge's length, or Infinity where it may not be used. */
export function openLengths(network: TrailNetwork, options: RouteOptions): Float64Array {
  const lengths = network.edgeLengthM.slice(0, network.edgeCount);
  network.segments.forEach((segment, s) => {
    if (!isOpen(segment, options)) lengths.fill(Infinity, network.firstEdge[s], network.firstEdge[s + 1]);
  });
  return lengths;
}

/** A ride goes at a bike's pace whatever the party's pace on foot. */
export const paceOf = ({ pace = 'steady', use }: RouteOptions): Pace => (use === 'bike' ? 'bike' : pace);
