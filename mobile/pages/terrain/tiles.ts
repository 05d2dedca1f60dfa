// The terrain tiles of each pack.
import L from 'leaflet';
import type { TileSource } from '../../src/components/map/terrainMessages';
import { toBounds } from './camera';

export function createTiles(map: L.Map) {
  const shown = new Map<string, L.TileLayer>();
  return {
    show(sources: TileSource[]) {
      for (const [template, layer] of shown) {
        if (sources.some(source => source.template === template)) continue;
        layer.remove();
        shown.delete(template);
      }
      for (const { template, bbox, minZoom, maxZoom } of sources.filter(source => !shown.has(source.template))) {
        const options = {
          bounds: toBounds(bbox),
          minZoom: minZoom - 1,
          maxZoom: 19,
          minNativeZoom: minZoom,
          maxNativeZoom: maxZoom,
          updateWhenIdle: false,
        };
        shown.set(template, L.tileLayer(template, options).addTo(map));
      }
    },
  };
}
