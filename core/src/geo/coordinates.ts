// Coordinates as text. Always a decimal point, whatever the language.
import type { LatLng } from '../model';

export const coordinateText = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** For people to open; the app never requests it. */
export const mapLinkTo = (place: LatLng): string => `https://maps.google.com/?q=${coordinateText(place)}`;

/** Reads "39.5, -77.1" as typed or pasted. Null unless it is a place on Earth. */
export function readCoordinates(text: string): LatLng | null {
  const match = /^\s*([-+]?\d+(?:\.\d+)?)\s*[,;\s]\s*([-+]?\d+(?:\.\d+)?)\s*$/.exec(text.replace(/−/g, '-'));
  const [lat, lng] = [Number(match?.[1]), Number(match?.[2])];
  // "39,5" is one number with a decimal comma, not a place off the coast of Spain.
  return text.includes('.') && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
