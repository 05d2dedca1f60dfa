// Tells apart the many places that an agency calls only "Parking" or "Picnic area".
import { beelineBetween } from '@guide/core/guidance';
import type { LatLng } from '@guide/core/model';
import { nameNear, type TrailNetwork } from '@guide/core/trails';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';

const NAMED_LINE_M = 300;

export interface Bearings {
  place: LatLng;
  of: 'park' | 'stop';
}

/** "By Camp Road · 0.4 mi W of your last stop" */
export function whereSiteLies(site: LatLng, network: TrailNetwork | undefined, from: Bearings, say: Wording): string {
  const name = network && nameNear(network, site, NAMED_LINE_M);
  const { distanceM, bearing } = beelineBetween(from.place, site);
  return dotted(
    name && t('trips.add.beside', { name }),
    t(`trips.add.from.${from.of}`, { distance: say.distance(distanceM), direction: say.direction(bearing) }),
  );
}
