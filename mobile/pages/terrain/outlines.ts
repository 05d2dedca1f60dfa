// State and county outlines from the US Census Bureau, for the ground between packs.
import { TERRAIN_GROUND } from '@guide/core/terrain';
import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate';
import L from 'leaflet';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

/** Supplied by scripts/build-pages.mjs. */
declare const PACKED_OUTLINES: string;

/** Closer in, these coastlines are wrong by enough to put a beach in the sea. */
const ZOOM_MAX = 11;
const COUNTY_ZOOM_MIN = 6;
const SEA = '#B9D5E3';

function unpack(map: L.Map) {
  const topology: Topology = JSON.parse(strFromU8(inflateSync(toByteArray(PACKED_OUTLINES))));
  map.createPane('outlines').style.zIndex = '150';
  const shared = { renderer: L.canvas({ pane: 'outlines', padding: 0.5 }), interactive: false };
  const everyArc = feature(topology, { type: 'MultiLineString', arcs: topology.arcs.map((_, index) => [index]) });
  return {
    states: L.geoJSON(feature(topology, topology.objects.states), {
      ...shared,
      style: { color: '#7F8A6E', weight: 1.4, fillColor: TERRAIN_GROUND, fillOpacity: 1 },
    }),
    counties: L.geoJSON(everyArc, { ...shared, style: { color: '#7F8A6E', opacity: 0.35, weight: 1 } }),
  };
}

export function showOutlines(map: L.Map) {
  let outlines: ReturnType<typeof unpack> | undefined;
  const toggle = (layer: L.Layer | undefined, on: boolean) => (on ? layer?.addTo(map) : layer?.remove());
  map.on('zoomend load', () => {
    const wide = map.getZoom() < ZOOM_MAX;
    if (wide) outlines ??= unpack(map);
    toggle(outlines?.states, wide);
    toggle(outlines?.counties, wide && map.getZoom() >= COUNTY_ZOOM_MIN);
    map.getContainer().style.background = wide ? SEA : TERRAIN_GROUND;
  });
}
