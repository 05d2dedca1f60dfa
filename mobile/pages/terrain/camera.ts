// Moves the map, keeping what it is asked to show clear of the app's cards.
import type { Bbox } from '@guide/core/model';
import L from 'leaflet';
import type { SceneCamera, SceneInsets, SceneView } from '../../src/components/map/scene';

/** Fitting one point or a short walk stops here, to leave some ground around it. */
const FIT_ZOOM_MAX = 16.5;
const FIRST_ZOOM = 15;

export const toBounds = ([west, south, east, north]: Bbox) => L.latLngBounds([south, west], [north, east]);

export function createCamera(map: L.Map) {
  const container = map.getContainer();
  let wanted: [SceneCamera, SceneInsets] | undefined;
  let waiting = false;
  let fitted = false;
  let isSet = false;
  let zooming = false;

  function move(camera: SceneCamera, insets: SceneInsets) {
    wanted = [camera, insets];
    // A map in a hidden tab has no size to fit anything to, and Leaflet drops a move made while it zooms.
    waiting = container.clientWidth === 0 || container.clientHeight === 0 || zooming;
    if (waiting) return;
    const wasSet = isSet;
    isSet = true;
    map.invalidateSize({ animate: false });
    const scale = Math.min(1, (0.7 * container.clientHeight) / (insets.top + insets.bottom || 1));
    const before = L.point(insets.left, insets.top * scale);
    const after = L.point(insets.right, insets.bottom * scale);
    if ('bbox' in camera) {
      map.fitBounds(toBounds(camera.bbox), {
        paddingTopLeft: before,
        paddingBottomRight: after,
        maxZoom: FIT_ZOOM_MAX,
        animate: false,
      });
      return;
    }
    const zoom = camera.zoom ?? (wasSet ? map.getZoom() : FIRST_ZOOM);
    const centre = map.project(camera.center, zoom).add(after.subtract(before).divideBy(2));
    map.setView(map.unproject(centre, zoom), zoom, { animate: wasSet && zoom === map.getZoom() });
  }

  map.on('zoomanim', () => (zooming = true));
  map.on('zoomend', () => {
    zooming = false;
    if (waiting) setTimeout(() => waiting && wanted && move(...wanted));
  });

  new ResizeObserver(() => {
    if (wanted && (waiting || fitted)) move(...wanted);
    else if (isSet && container.clientWidth > 0) map.invalidateSize({ animate: false });
  }).observe(container);

  return {
    move,
    isSet: () => isSet,
    /** A map that cannot be moved by hand shows the same ground at any size. */
    keepFitted: (keep: boolean) => void (fitted = keep),
    view(): SceneView {
      const bounds = map.getBounds();
      const { lat, lng } = map.getCenter();
      return {
        bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
        center: { lat, lng },
        zoom: map.getZoom(),
      };
    },
  };
}
