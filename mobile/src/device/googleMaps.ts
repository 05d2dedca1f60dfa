// Google's map view. It crashes a build that has no key, so then there is none.
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { config } from '../config/config';
import type { GoogleMaps } from './googleMaps.types';

export const googleMaps: GoogleMaps = config.hasGoogleMapsKey
  ? { MapView, Circle, Marker, Polyline, PROVIDER_GOOGLE }
  : null;
