// What the visitor has tapped on the Map tab, or been sent to.
import { bboxOf, parkBbox } from '@guide/core/geo';
import {
  isPlaced,
  type Facility,
  type LatLng,
  type Park,
  type PlacedWaypoint,
  type Position,
  type Track,
  type Trail,
} from '@guide/core/model';
import { trackLines } from '@guide/core/track';
import { summariseTrail, type TrailSummary } from '@guide/core/trails';
import { readPoints } from '../../db/pointsTable';
import { catalog, findPark } from '../../services/catalog';
import { loadTrailOf } from '../../services/parkLines';
import { parkExtent, parkNear } from '../../services/parkNear';
import { trackRecords, waypointRecords } from '../../services/records';
import type { SceneCamera } from '../map/scene';

export type Picked =
  | { kind: 'park'; park: Park }
  | { kind: 'facility'; facility: Facility }
  | { kind: 'waypoint'; waypoint: PlacedWaypoint }
  /** A pressed point, or with a `name` another feature's pin, such as the car. */
  | { kind: 'point'; place: LatLng; name?: string }
  | { kind: 'track'; track: Track; paths: Position[][] }
  /** `listed` is false for a road or an unnamed piece, which have no page. */
  | { kind: 'trail'; trail: TrailSummary; segments: Trail[]; listed: boolean; place: LatLng };

const PLACE_ZOOM = 16;

export function pickPin(layerId: string, id: string): Picked | undefined {
  const park = layerId === 'parks' && findPark(id);
  if (park) return { kind: 'park', park };
  const facility = layerId === 'facilities' && catalog.get().facilities.find(candidate => candidate.id === id);
  if (facility) return { kind: 'facility', facility };
  const waypoint = layerId === 'waypoints' && waypointRecords.find(id);
  return waypoint && isPlaced(waypoint) ? { kind: 'waypoint', waypoint } : undefined;
}

/** The whole trail that a segment belongs to. `place` is where it was tapped. */
export async function pickTrail(segmentId: string, place?: LatLng): Promise<Picked | undefined> {
  const { listed, segments } = await loadTrailOf(segmentId, place && parkNear(place)?.id);
  if (segments.length === 0) return undefined;
  const trail = listed ?? summariseTrail(segments);
  return { kind: 'trail', trail, segments, listed: !!listed, place: place ?? trail };
}

export async function pickFromRoute({
  parkId,
  trailId,
  facilityId,
  waypointId,
  trackId,
}: NonNullable<AppRoutes['Map']>) {
  const track = trackRecords.find(trackId ?? '');
  if (track) return { kind: 'track', track, paths: trackLines(await readPoints(track.id)) } satisfies Picked;
  if (trailId) return pickTrail(trailId);
  if (facilityId) return pickPin('facilities', facilityId);
  return waypointId ? pickPin('waypoints', waypointId) : pickPin('parks', parkId ?? '');
}

export const pathsOf = (picked: Picked): Position[][] =>
  picked.kind === 'track'
    ? picked.paths
    : picked.kind === 'trail'
      ? picked.segments.map(segment => segment.geometry.coordinates)
      : [];

export function cameraOn(picked: Picked): SceneCamera | null {
  switch (picked.kind) {
    case 'park':
      return { bbox: picked.park.boundary ? parkBbox(picked.park) : parkExtent(picked.park) };
    case 'facility':
      return { center: picked.facility, zoom: picked.facility.type === 'campsite' ? PLACE_ZOOM + 1.5 : PLACE_ZOOM };
    case 'waypoint':
      return { center: picked.waypoint, zoom: PLACE_ZOOM };
    case 'point':
      return { center: picked.place };
    default: {
      const bbox = bboxOf(pathsOf(picked).flat());
      return bbox && { bbox };
    }
  }
}
