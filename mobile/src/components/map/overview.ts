// Where a map looks when it has nowhere better.
import { bboxOf, toPosition } from '@guide/core/geo';
import type { Bbox } from '@guide/core/model';
import { catalog } from '../../services/catalog';
import { connection } from '../../services/connection';
import { savedPacks } from '../../services/packs/savedPacks';
import { parkExtent } from '../../services/parkNear';
import type { SceneCamera } from './scene';

const UNITED_STATES: Bbox = [-125, 25, -67, 49];

/** With no signal, the map that was saved last. Otherwise every park. */
export function overviewCamera(): SceneCamera {
  const { parks } = catalog.get();
  const saved = connection.get().online ? undefined : savedPacks.get()[0];
  return {
    bbox: saved?.bbox ?? (parks.length === 1 ? parkExtent(parks[0]) : bboxOf(parks.map(toPosition))) ?? UNITED_STATES,
  };
}
