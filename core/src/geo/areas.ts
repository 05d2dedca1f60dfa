// Boxes, polygons, and which park a place is in.
import type { Bbox, LatLng, Park, Position } from '../model';
import { nearestOf } from './nearest';
import { metresBetween, offsetByMetres } from './sphere';

/** Null for no positions. */
export function bboxOf(positions: Iterable<Position>): Bbox | null {
  let box: Bbox | null = null;
  for (const position of positions) {
    const lng = position[0];
    const lat = position[1];
    box ??= [lng, lat, lng, lat];
    if (lng < box[0]) box[0] = lng;
    if (lat < box[1]) box[1] = lat;
    if (lng > box[2]) box[2] = lng;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function padBbox([west, south, east, north]: Bbox, metres: number): Bbox {
  const low = offsetByMetres({ lat: south, lng: west }, -metres, -metres);
  const high = offsetByMetres({ lat: north, lng: east }, metres, metres);
  return [low.lng, low.lat, high.lng, high.lat];
}

export const bboxAround = ({ lat, lng }: LatLng, metres: number): Bbox => padBbox([lng, lat, lng, lat], metres);

export const bboxContains = (box: Bbox, { lat, lng }: LatLng): boolean =>
  lng >= box[0] && lng <= box[2] && lat >= box[1] && lat <= box[3];

export const bboxesOverlap = (a: Bbox, b: Bbox): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** Even-odd rule over an outer ring and its holes. */
export function polygonContains(rings: readonly (readonly Position[])[], { lat, lng }: LatLng): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
      const a = ring[i];
      const b = ring[j];
      if (a[1] > lat !== b[1] > lat && lng < ((b[0] - a[0]) * (lat - a[1])) / (b[1] - a[1]) + a[0]) inside = !inside;
    }
  }
  return inside;
}

/** How far from its pin a park with no boundary is taken to reach. Small, so that nearby homes stay outside. */
const UNBOUNDED_PARK_RADIUS_M = 500;
/** No park reaches further than this from its pin, which spares the polygon test for most. */
const PARK_REACH_M = 80_000;

export function parkContains(park: Park, place: LatLng): boolean {
  const fromPinM = metresBetween(park, place);
  if (!park.boundary) return fromPinM <= UNBOUNDED_PARK_RADIUS_M;
  return fromPinM <= PARK_REACH_M && park.boundary.coordinates.some(rings => polygonContains(rings, place));
}

/** The park whose land a place is on. Privacy defaults rest on this, so it never rounds a neighbour in. */
export const parkAt = (parks: readonly Park[], place: LatLng): Park | undefined =>
  nearestOf(
    place,
    parks.filter(park => parkContains(park, place)),
  );

const SITE_REACH_M = 50;

/** Agencies' boundaries often leave out their own car parks and viewpoints, which are public ground all the same. */
export const siteAt = <Site extends LatLng>(sites: readonly Site[], place: LatLng): Site | undefined =>
  sites.find(site => metresBetween(site, place) <= SITE_REACH_M);

/** The park of a track: at its middle if that is in one, and then further towards its ends. */
export const parkAlong = (parks: readonly Park[], points: readonly LatLng[]): Park | undefined =>
  [0.5, 0.25, 0.75, 0, 1]
    .flatMap(share => points[Math.round(share * (points.length - 1))] ?? [])
    .map(point => parkAt(parks, point))
    .find(Boolean);

export const parkBbox = (park: Park): Bbox =>
  bboxOf(park.boundary?.coordinates.flatMap(rings => rings[0]) ?? []) ?? bboxAround(park, 1500);
