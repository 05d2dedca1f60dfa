// How a park, trail or site is named and described, in the list and on the map.
import { metresBetween } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import type { Destination } from '@guide/core/search';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { parkDistance, parkKind } from '../park/parkLabels';
import { trailFacts } from '../trail/trailLabels';

export const destinationName = (destination: Destination, say: Wording): string =>
  destination.kind === 'site'
    ? say.facilityName({ name: destination.name.en, type: destination.type })
    : say.prose(destination.name);

export function destinationDetails(destination: Destination, origin: LatLng | null | undefined, say: Wording): string {
  const { park } = destination;
  if (destination.kind === 'park')
    return dotted(parkKind(park, say), say.code('region', park.region), origin && parkDistance(park, origin, say));
  const away = origin && t('parks.away', { distance: say.distance(metresBetween(origin, destination)) });
  const where = dotted(say.parkName(park), away);
  return `${destination.kind === 'trail' ? trailFacts(destination.trail, say) : say.code('facility', destination.type)}\n${where}`;
}

/** The Map tab's parameters that show it. */
export const mapTarget = ({ kind, id }: Destination): AppRoutes['Map'] =>
  kind === 'park' ? { parkId: id } : kind === 'trail' ? { trailId: id } : { facilityId: id };
