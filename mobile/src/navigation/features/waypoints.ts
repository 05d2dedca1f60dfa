// Photo waypoints.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Waypoint: { waypointId: string };
    NewWaypoint: undefined;
    EditWaypoint: { waypointId: string };
    PlaceWaypoint: { waypointId: string };
    WaypointPhotos: { waypointId: string; photoId?: string };
  }
}

export const waypointsFeature: AppFeature = {
  screens: {
    Waypoint: onDemand(async () => (await import('../../screens/WaypointScreen')).WaypointScreen),
    NewWaypoint: onDemand(async () => (await import('../../screens/NewWaypointScreen')).NewWaypointScreen),
    EditWaypoint: onDemand(async () => (await import('../../screens/EditWaypointScreen')).EditWaypointScreen),
    PlaceWaypoint: onDemand(async () => (await import('../../screens/PlaceWaypointScreen')).PlaceWaypointScreen),
    WaypointPhotos: onDemand(async () => (await import('../../screens/WaypointPhotosScreen')).WaypointPhotosScreen),
  },
  start: async () => (await import('../../services/waypoints/recovery')).resumeDrafts(),
  Banner: onDemand(async () => (await import('../../components/waypoint/WaypointStrip')).WaypointStrip),
};
