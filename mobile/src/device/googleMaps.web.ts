// The browser build contacts no server but our own, so it has no base map.
import type { GoogleMaps } from './googleMaps.types';

export const googleMaps: GoogleMaps = null;
