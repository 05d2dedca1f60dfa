// The map as a list, nearest first, for screen readers and anyone who would rather read.
import { bboxContains, metresBetween } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectCatalog } from '../../store/catalogSelectors';
import { selectPlacedWaypoints } from '../../store/mapSelectors';
import { FACILITY_LOOKS, WAYPOINT_ICONS, type IconName } from '../../theme';
import { ItemRow, Sheet, Txt } from '../common';
import type { SceneView } from '../map/scene';
import { DETAIL_ZOOM } from '../map/useParkLayers';

const LISTED_MAX = 80;

interface PlacesInViewProps {
  view: SceneView;
  from: LatLng | null;
  onPick(target: NonNullable<AppRoutes['Map']>): void;
  onClose(): void;
}

export function PlacesInViewSheet({ view, from, onPick, onClose }: PlacesInViewProps) {
  const { t, say } = useWords();
  const { parks, trails, facilities } = useAppSelector(selectCatalog);
  const waypoints = useAppSelector(selectPlacedWaypoints);
  const inView = <T extends LatLng>(places: readonly T[], always = false) =>
    always || view.zoom >= DETAIL_ZOOM ? places.filter(place => bboxContains(view.bbox, place)) : [];
  const entry = (place: LatLng & { id: string }, param: string, icon: IconName, title: string, kind: string) => ({
    place,
    param,
    icon,
    title,
    kind,
  });
  const entries = [
    ...inView(parks, true).map(park =>
      entry(park, 'parkId', 'pine-tree', say.parkName(park), say.code('region', park.region)),
    ),
    ...inView(trails).map(trail =>
      entry(trail, 'trailId', 'map-marker-path', trail.name, say.code('difficulty', trail.difficulty)),
    ),
    ...inView(facilities).map(site =>
      entry(
        site,
        'facilityId',
        FACILITY_LOOKS[site.type].icon,
        say.facilityName(site),
        site.name && say.code('facility', site.type),
      ),
    ),
    ...inView(waypoints).map(point =>
      entry(point, 'waypointId', WAYPOINT_ICONS[point.type], point.title, say.code('waypoint', point.type)),
    ),
  ]
    .map(item => ({ ...item, awayM: metresBetween(from ?? view.center, item.place) }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, LISTED_MAX);
  return (
    <Sheet visible title={t('map.list.title')} onClose={onClose}>
      {entries.length === 0 && <Txt tone="secondary">{t('map.list.empty')}</Txt>}
      {entries.map(({ place, param, icon, title, kind, awayM }) => (
        <ItemRow
          key={param + place.id}
          icon={icon}
          title={title}
          details={dotted(kind, from && t('map.card.away', { distance: say.distance(awayM) }))}
          onPress={() => onPick({ [param]: place.id })}
        />
      ))}
    </Sheet>
  );
}
