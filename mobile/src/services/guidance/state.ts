// Where the visitor is being guided, and how far they have come.
import type { NoRouteReason, Walk, WayProgress } from '@guide/core/guidance';
import type { Bbox, Fix, LatLng } from '@guide/core/model';
import type { RouteOptions } from '@guide/core/trails';
import { observable } from '../observable';
import { persisted } from '../persisted';

export interface WayTarget extends LatLng {
  name: string;
}

export type WayGoal = {
  /** It leads back to the car or the start, so there is no need to say "turn back". */
  homeward?: boolean;
  /** How a trip's party means to travel it. */
  party?: Pick<RouteOptions, 'use' | 'pace'>;
  /** The stop of today's plan that it stands for. */
  stopId?: string;
} & (
  | /** Whichever of these is least far to go. */
    { kind: 'place'; targets: WayTarget[] } /** `facing` once its direction is settled. */
  | { kind: 'walk'; name: string; walk: Walk; facing?: boolean }
);

/** Changes only when the way is planned again. */
export interface PlannedWay {
  goal: WayGoal;
  target: WayTarget;
  /** Null for a straight line. */
  walk: Walk | null;
  reason: NoRouteReason | null;
  /** Where the walk starts, if not at the visitor, who is too far off or has no position. */
  startName: string | null;
  byBike: boolean;
  /** The walk takes a closed trail: the visitor chose it, or is standing on it and is being led off. */
  usesClosed: boolean;
  /** The way was changed under the visitor, to avoid a trail that closed. */
  detoured?: boolean;
}

export const plannedWay = observable<PlannedWay | null>(null);
/** Each new box asks the map to show the whole way. */
export const wayFrame = observable<Bbox | null>(null);
/** Null until there is a fix. During a preview it is the simulated walker's. */
export const wayProgress = observable<WayProgress | null>(null);
/** The preview's dot. It is kept apart from the real position, so that nothing else can ever read it. */
export const simulatedFix = observable<Fix | null>(null);
/** The latest stops of a plan that guidance has led to their end. */
export const reachedStopIds = persisted<readonly string[]>('reachedStops', []);
