// Merges pins that crowd each other, so that a renderer gets only the few that are in view.
import type { Bbox } from '@guide/core/model';
import Supercluster from 'supercluster';
import { t } from '../../i18n';
import type { SceneCamera, ScenePin, SceneView } from './scene';

type ClusterIndex = Supercluster<{ index: number }, { index: number }>;

const CLUSTER_PREFIX = 'cluster:';
const CLUSTER_ZOOM_MAX = 18;
const indexes = new WeakMap<readonly ScenePin[], ClusterIndex>();

export function clusterIndexOf(pins: readonly ScenePin[]): ClusterIndex {
  let index = indexes.get(pins);
  if (!index) {
    // A cluster keeps its first pin's index, and shows that pin's photo.
    index = new Supercluster({
      radius: 52,
      extent: 256,
      minZoom: 4,
      maxZoom: CLUSTER_ZOOM_MAX,
      reduce: (all, one) => void (all.index = Math.min(all.index, one.index)),
    });
    index.load(
      pins.map(({ lat, lng }, at) => ({
        type: 'Feature',
        properties: { index: at },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      })),
    );
    indexes.set(pins, index);
  }
  return index;
}

export function clusteredPins(
  pins: readonly ScenePin[],
  { bbox: [west, south, east, north], zoom }: SceneView,
): ScenePin[] {
  if (pins.length === 0) return [];
  const [wide, tall] = [(east - west) / 4, (north - south) / 4];
  const around: Bbox = [west - wide, south - tall, east + wide, north + tall];
  return clusterIndexOf(pins)
    .getClusters(around, Math.min(Math.floor(zoom), CLUSTER_ZOOM_MAX))
    .map(({ properties, geometry }) => {
      const first = pins[properties.index];
      if (!('cluster' in properties)) return first;
      const [lng, lat] = geometry.coordinates;
      const count = properties.point_count;
      return {
        id: `${CLUSTER_PREFIX}${properties.cluster_id}`,
        lat,
        lng,
        count,
        color: first.color,
        image: first.image,
        spoken: t('map.pins.cluster', { count }),
      };
    });
}

/** What a tap on a cluster does: zoom in, or give up its pins where no zoom would part them. Null for a plain pin. */
export function openCluster(
  pins: readonly ScenePin[],
  cluster: ScenePin,
): { camera: SceneCamera } | { members: ScenePin[] } | null {
  if (!cluster.id.startsWith(CLUSTER_PREFIX)) return null;
  const index = clusterIndexOf(pins);
  const clusterId = Number(cluster.id.slice(CLUSTER_PREFIX.length));
  const zoom = index.getClusterExpansionZoom(clusterId);
  if (zoom <= CLUSTER_ZOOM_MAX) return { camera: { center: { lat: cluster.lat, lng: cluster.lng }, zoom: zoom + 0.5 } };
  return { members: index.getLeaves(clusterId, Infinity).map(leaf => pins[leaf.properties.index]) };
}
