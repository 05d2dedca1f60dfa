// Trails, roads, routes and tracks, on one canvas.
import type { LatLng } from '@guide/core/model';
import L from 'leaflet';
import { CASING_WIDTH, dashPattern } from '../../src/components/map/sceneLooks';
import type { SceneLine } from '../../src/components/map/scene';
import type { LayerChange } from '../../src/components/map/terrainMessages';
import { arrowheadsAlong } from './arrows';

const TAP_REACH_PX = 14;

export interface DrawnLine {
  line: SceneLine;
  stroke: L.Polyline;
  casing?: L.Polyline;
  arrows?: L.Polyline;
}

export const screenPoints = (map: L.Map, { stroke }: DrawnLine) =>
  (stroke.getLatLngs() as L.LatLng[]).map(place => map.latLngToContainerPoint(place));

export function createLines(map: L.Map) {
  const shared = { renderer: L.canvas({ padding: 0.4 }), interactive: false };
  const layers = new Map<string, Map<string, DrawnLine>>();
  const everyLine = () =>
    [...layers].flatMap(([layerId, lines]) => [...lines.values()].map(drawn => ({ layerId, drawn })));

  function draw(line: SceneLine): DrawnLine {
    const places = line.path.map(([lng, lat]) => L.latLng(lat, lng));
    const lineCap = line.dash === 'dashed' ? 'butt' : 'round';
    return {
      line,
      casing: line.casing
        ? L.polyline(places, { ...shared, color: line.casing, weight: line.width + CASING_WIDTH }).addTo(map)
        : undefined,
      stroke: L.polyline(places, {
        ...shared,
        color: line.color,
        weight: line.width,
        dashArray: dashPattern(line),
        lineCap,
      }).addTo(map),
      arrows: line.arrows ? L.polyline([], { ...shared, color: line.casing, weight: 1.75 }).addTo(map) : undefined,
    };
  }

  function placeArrows() {
    for (const lines of layers.values())
      for (const { stroke, arrows } of lines.values())
        arrows?.setLatLngs(arrowheadsAlong(map, stroke.getLatLngs() as L.LatLng[]));
  }
  map.on('zoomend', placeArrows);

  function erase(lines: Map<string, DrawnLine>, id: string) {
    lines.get(id)?.stroke.remove();
    lines.get(id)?.casing?.remove();
    lines.get(id)?.arrows?.remove();
    lines.delete(id);
  }

  /** Within a layer every outline lies under every line, so that junctions merge. */
  function restack(layerIds: string[]) {
    for (const id of layerIds) {
      const lines = [...(layers.get(id)?.values() ?? [])];
      for (const { casing } of lines) casing?.bringToFront();
      for (const { stroke } of lines) stroke.bringToFront();
      for (const { arrows } of lines) arrows?.bringToFront();
    }
  }

  let stacking: string[] = [];
  map.whenReady(() => setTimeout(() => restack(stacking)));

  return {
    apply(order: string[], changes: LayerChange[]) {
      stacking = order;
      for (const [layerId, lines] of layers) {
        if (order.includes(layerId)) continue;
        for (const id of [...lines.keys()]) erase(lines, id);
        layers.delete(layerId);
      }
      for (const { id: layerId, putLines, dropLineIds } of changes) {
        const lines = layers.get(layerId) ?? new Map<string, DrawnLine>();
        layers.set(layerId, lines);
        for (const id of [...dropLineIds, ...putLines.map(line => line.id)]) erase(lines, id);
        for (const line of putLines) if (line.path.length > 1) lines.set(line.id, draw(line));
      }
      if (changes.some(({ putLines }) => putLines.some(line => line.arrows))) map.whenReady(placeArrows);
      const lowest = order.findIndex(id => changes.some(change => change.id === id && change.putLines.length > 0));
      if (lowest >= 0) restack(order.slice(lowest));
    },

    labelled(): DrawnLine[] {
      const bounds = map.getBounds();
      return stacking
        .flatMap(id => [...(layers.get(id)?.values() ?? [])])
        .filter(({ line, stroke }) => line.label && bounds.intersects(stroke.getBounds()))
        .reverse();
    },

    nearest(place: LatLng): { id: string; layerId: string } | undefined {
      const tap = map.latLngToContainerPoint(place);
      const corner = (by: number) => map.containerPointToLatLng(tap.add([by, by]));
      const reach = L.latLngBounds(corner(-TAP_REACH_PX), corner(TAP_REACH_PX));
      let bestPx = TAP_REACH_PX;
      let best;
      for (const { layerId, drawn } of everyLine()) {
        if (!drawn.line.tappable || !reach.intersects(drawn.stroke.getBounds())) continue;
        const points = screenPoints(map, drawn);
        for (let i = 1; i < points.length; i++) {
          const px = L.LineUtil.pointToSegmentDistance(tap, points[i - 1], points[i]);
          if (px > bestPx) continue;
          bestPx = px;
          best = { id: drawn.line.id, layerId };
        }
      }
      return best;
    },
  };
}
