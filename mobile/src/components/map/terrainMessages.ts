// What the app and the terrain page say to each other.
import type { Bbox, LatLng } from '@guide/core/model';
import type { SceneCamera, SceneDot, SceneInsets, SceneLayer, SceneLine, ScenePin, SceneView } from './scene';

export interface TileSource {
  /** With {z}, {x} and {y}. */
  template: string;
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
}

export interface LayerChange {
  id: string;
  putLines: SceneLine[];
  dropLineIds: string[];
  /** All of the layer's pins, if any changed. */
  pins?: readonly ScenePin[];
}

export type ToTerrain =
  | { kind: 'ground'; tiles: TileSource[]; interactive: boolean }
  | { kind: 'layers'; order: string[]; changes: LayerChange[] }
  | { kind: 'dot'; dot: SceneDot | null }
  | { kind: 'camera'; camera: SceneCamera; insets: SceneInsets };

export type FromTerrain =
  | { kind: 'press' | 'longPress'; place: LatLng }
  | { kind: 'pin'; id: string; layerId: string }
  | { kind: 'line'; id: string; layerId: string; place: LatLng }
  | { kind: 'view'; view: SceneView }
  | { kind: 'drag' };

const LINE_KEYS = ['path', 'color', 'width', 'dash', 'casing', 'label', 'tappable', 'arrows'] as const;

const samePins = (a: readonly ScenePin[] = [], b: readonly ScenePin[] = []) =>
  a === b || (a.length === b.length && a.every((pin, index) => pin === b[index]));

function changeOf(before: SceneLayer | undefined, after: SceneLayer): LayerChange {
  const gone = new Map(before?.lines?.map(line => [line.id, line]));
  const putLines = (after.lines ?? []).filter(line => {
    const old = gone.get(line.id);
    gone.delete(line.id);
    return !old || LINE_KEYS.some(key => old[key] !== line[key]);
  });
  return {
    id: after.id,
    putLines,
    dropLineIds: [...gone.keys()],
    pins: samePins(before?.pins, after.pins) ? undefined : (after.pins ?? []),
  };
}

/** The least that turns one list of layers into another, or null if they draw the same. */
export function layersMessage(before: readonly SceneLayer[], after: readonly SceneLayer[]): ToTerrain | null {
  const sent = new Map(before.map(layer => [layer.id, layer]));
  const changes = after
    .filter(layer => sent.get(layer.id) !== layer)
    .map(layer => changeOf(sent.get(layer.id), layer))
    .filter(change => change.pins || change.putLines.length > 0 || change.dropLineIds.length > 0);
  const sameOrder = before.length === after.length && after.every((layer, index) => before[index].id === layer.id);
  return changes.length === 0 && sameOrder ? null : { kind: 'layers', order: after.map(layer => layer.id), changes };
}
