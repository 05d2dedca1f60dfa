// What a screen asks a map to draw. Both renderers take the same scene.
import type { Bbox, LatLng, Position } from '@guide/core/model';
import type { PinIcon } from '../../theme';

export interface SceneLine {
  id: string;
  /** Never change one in place: only new arrays are sent to the map. Draw a growing track as many short lines. */
  path: readonly Position[];
  color: string;
  width: number;
  dash?: 'dashed' | 'dotted';
  /** The colour of an outline. */
  casing?: string;
  /** Written along the line where there is room. */
  label?: string;
  tappable?: boolean;
  /** Shows which way it runs, in the outline's colour. On the terrain map only. */
  arrows?: boolean;
}

export interface ScenePin extends LatLng {
  id: string;
  /** The ring, and the icon or text inside it. */
  color: string;
  icon?: PinIcon;
  /** A number or letter, in place of an icon. */
  text?: string;
  /** The path of a stored thumbnail, in place of an icon. */
  image?: string;
  /** How many pins this one stands for. */
  count?: number;
  /** Written under the pin where there is room. */
  label?: string;
  /** What a screen reader says. */
  spoken: string;
  /** Gives way to other pins, and hides when the map is zoomed out past this. Without it a pin always shows. */
  minZoom?: number;
  selected?: boolean;
}

/** Later layers lie on top. Keep each one in a `useMemo`, as only those that change are sent again. */
export interface SceneLayer {
  id: string;
  lines?: readonly SceneLine[];
  pins?: readonly ScenePin[];
  /** Pins that crowd each other merge, and a tap on the cluster zooms in. */
  clustered?: boolean;
}

export interface SceneDot extends LatLng {
  acc: number;
  heading: number | null;
  look: 'live' | 'old' | 'simulated';
}

/** The map moves each time that it is given a new one of these. */
export type SceneCamera = { bbox: Bbox } | { center: LatLng; zoom?: number };

export interface SceneView {
  bbox: Bbox;
  center: LatLng;
  zoom: number;
}

/** Points at each edge that cards cover, and that the camera keeps clear of. */
export interface SceneInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface SceneEvents {
  onPress?(place: LatLng): void;
  onLongPress?(place: LatLng): void;
  onPinPress?(pinId: string, layerId: string): void;
  /** Without this, a tap on a line is a tap on the map. */
  onLinePress?(lineId: string, layerId: string, place: LatLng): void;
  onViewChange?(view: SceneView): void;
  /** The visitor began to drag the map. */
  onDrag?(): void;
}

export interface RendererProps extends SceneEvents {
  layers: readonly SceneLayer[];
  camera: SceneCamera;
  dot: SceneDot | null;
  insets: SceneInsets;
  interactive: boolean;
  label: string;
}
