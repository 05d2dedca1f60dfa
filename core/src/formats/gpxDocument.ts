// What a GPX file holds, as the reader gives it and the writer takes it.
import type { LatLng, TracePoint } from '../model';

export const GPX_MIME = 'application/gpx+xml';
export const GPX_BYTES_MAX = 50 * 1000 * 1000;

/** Each is blank where the file has none. */
export interface GpxLabels {
  name: string;
  note: string;
  type: string;
}

export interface GpxLine extends GpxLabels {
  points: TracePoint[];
}

export interface GpxPlace extends GpxLabels, LatLng {
  alt: number | null;
  t: number | null;
}

export interface GpxDocument {
  name: string;
  tracks: GpxLine[];
  routes: GpxLine[];
  waypoints: GpxPlace[];
}

export type GpxPointInput = LatLng & Partial<Pick<TracePoint, 'alt' | 't' | 'seg'>>;
export type GpxLineInput = Partial<GpxLabels> & { points: readonly GpxPointInput[] };

export interface GpxInput {
  name?: string;
  note?: string;
  tracks?: readonly GpxLineInput[];
  routes?: readonly GpxLineInput[];
  waypoints?: readonly (GpxPointInput & Partial<GpxLabels>)[];
}
