// The visitor's own records, newest first.
import { recapRecords, trackRecords, tripRecords, waypointRecords } from '../services/records';
import { mirror } from './appStore';

export const selectTracks = mirror('tracks', trackRecords);
export const selectWaypoints = mirror('waypoints', waypointRecords);
export const selectRecaps = mirror('recaps', recapRecords);
export const selectTrips = mirror('trips', tripRecords);
