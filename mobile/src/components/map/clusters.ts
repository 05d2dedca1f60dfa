// Merges pins that crowd each other, so that a renderer gets only the few that are in view.
import type { Bbox } from '@guide/core/model';
import Supercluster from 'supercluster';
import { i18n, t } from '../../i18n';
import type { SceneCamera, ScenePin, SceneView } from './scene';

const CLUSTER_ZOOM_MAX = 18;
const WORLD: Bbox = [-180, -90, 180, 90];

function indexOf(pins: readonly ScenePin[], zoom: number) {
  // A cluster keeps its first pin's index, and shows that pin's photo.
  const index = new Supercluster<{ index: number }, { index: number }>({
    radius: 52,
    extent: 256,
    minZoom: zoom,
    maxZoom: zoom,
    reduce: (all, one) => void (all.index = Math.min(all.index, one.index)),
  });
  return index.load(
    pins.map(({ lat, lng }, at) => ({
      type: 'Feature',
      properties: { index: at },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

interface Level {
  index: ReturnType<typeof indexOf>;
  /** The same object for the same cluster, so that an unchanged view is not sent to the map again. */
  made: Map<string, ScenePin>;
}

const levels = new WeakMap<readonly ScenePin[], Level[]>();

/** A zoom is indexed when it is first seen, which takes a fraction of the time of indexing them all. */
function levelOf(pins: readonly ScenePin[], zoom: number): Level {
  const known = levels.get(pins) ?? [];
  levels.set(pins, known);
  return (known[zoom] ??= { index: indexOf(pins, zoom), made: new Map() });
}

export function clusteredPins(pins: readonly ScenePin[], view: SceneView): ScenePin[] {
  if (pins.length === 0) return [];
  const [west, south, east, north] = view.bbox;
  const [wide, tall] = [(east - west) / 4, (north - south) / 4];
  const around: Bbox = [west - wide, south - tall, east + wide, north + tall];
  const zoom = Math.min(Math.floor(view.zoom), CLUSTER_ZOOM_MAX);
  const { index, made } = levelOf(pins, zoom);
  return index.getClusters(around, zoom).map(({ properties, geometry }) => {
    const first = pins[properties.index];
    if (!('cluster' in properties)) return first;
    const id = `cluster:${zoom}:${properties.cluster_id}:${i18n.language}`;
    const [lng, lat] = geometry.coordinates;
    const { color, image } = first;
    const count = properties.point_count;
    const pin = made.get(id) ?? { id, lat, lng, count, color, image, spoken: t('map.pins.cluster', { count }) };
    made.set(id, pin);
    return pin;
  });
}

/** What a tap on a cluster does: zoom in, or give up its pins where no zoom would part them. Null for a plain pin. */
export function openCluster(
  pins: readonly ScenePin[],
  cluster: ScenePin,
): { camera: SceneCamera } | { members: ScenePin[] } | null {
  const [zoomNow, clusterId] = /^cluster:(\d+):(\d+):/.exec(cluster.id)?.slice(1).map(Number) ?? [];
  if (clusterId === undefined) return null;
  const leaves = levelOf(pins, zoomNow).index.getLeaves(clusterId, Infinity);
  const members = leaves
    .map(leaf => leaf.properties.index)
    .sort((a, b) => a - b)
    .map(at => pins[at]);
  for (let zoom = zoomNow + 1; zoom <= CLUSTER_ZOOM_MAX; zoom++) {
    if (indexOf(members, zoom).getClusters(WORLD, zoom).length > 1)
      return { camera: { center: { lat: cluster.lat, lng: cluster.lng }, zoom: zoom + 0.5 } };
  }
  return { members };
}
