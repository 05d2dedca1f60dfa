// Coordinates as text. Always a decimal point, whatever the language.
import type { LatLng } from '../model';

export const coordinateText = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** For people to open; the app never requests it. */
export const mapLinkTo = (place: LatLng): string => `https://maps.google.com/?q=${coordinateText(place)}`;
