// Photo waypoints.
import { WaypointStrip } from '../../components/waypoint/WaypointStrip';
import { EditWaypointScreen } from '../../screens/EditWaypointScreen';
import { NewWaypointScreen } from '../../screens/NewWaypointScreen';
import { PlaceWaypointScreen } from '../../screens/PlaceWaypointScreen';
import { WaypointPhotosScreen } from '../../screens/WaypointPhotosScreen';
import { WaypointScreen } from '../../screens/WaypointScreen';
import { resumeDrafts } from '../../services/waypoints/recovery';
import type { AppFeature } from '../feature';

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
    Waypoint: () => WaypointScreen,
    NewWaypoint: () => NewWaypointScreen,
    EditWaypoint: () => EditWaypointScreen,
    PlaceWaypoint: () => PlaceWaypointScreen,
    WaypointPhotos: () => WaypointPhotosScreen,
  },
  start: () => resumeDrafts(),
  Banner: () => WaypointStrip,
};
