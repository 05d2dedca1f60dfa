// Coordinates as text. Always a decimal point, whatever the language.
import type { LatLng } from '../model';

export const coordinateText = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** For screens, where the space keeps a line from breaking inside a number. */
export const spacedCoordinates = (place: LatLng): string => coordinateText(place).replace(',', ', ');

/** For people to open; the app never requests it. */
export const mapLinkTo = (place: LatLng): string => `https://maps.google.com/?q=${coordinateText(place)}`;

const TYPED_PLACE =
  /^[\s(]*(?:https:\S*[?&]q=)?([-+]?\d+(?:\.\d+)?)°?(?: ?([NS]))?\s*[,;\s]\s*([-+]?\d+(?:\.\d+)?)°?(?: ?([EWO]))?[\s)]*$/i;

/** A sign and a compass letter together could mean either side. */
function signed(digits = '', letter = ''): number {
  if (letter && /^[-+]/.test(digits)) return NaN;
  return parseFloat(digits) * (/[SWO]/i.test(letter) ? -1 : 1);
}

/** Reads "39.5, -77.1", "39.5° N, 77.1° W" or our own map link. Null unless it is a place on Earth. */
export function readCoordinates(text: string): LatLng | null {
  const match = TYPED_PLACE.exec(text.trim().replace(/−/g, '-').replace(/\s+/g, ' ')) ?? [];
  const [lat, lng] = [signed(match[1], match[2]), signed(match[3], match[4])];
  // "39,5" is one number with a decimal comma, not a place off the coast of Spain.
  return text.includes('.') && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
