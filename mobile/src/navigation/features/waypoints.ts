// Photo waypoints.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Waypoint: { waypointId: string };
    NewWaypoint: undefined;
  }
}

export const waypointsFeature: AppFeature = { screens: {} };
