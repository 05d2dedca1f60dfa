// The places that the compass can point at, nearest first.
import { metresBetween, nearestFirst } from '@guide/core/geo';
import { isPlaced } from '@guide/core/model';
import { useRoughPlace } from '../../hooks/useFix';
import { useWords } from '../../hooks/useWords';
import type { WayTarget } from '../../services/guidance/state';
import { parkNear } from '../../services/parkNear';
import { useAppSelector } from '../../store/appStore';
import { selectFacilities } from '../../store/catalogSelectors';
import { selectParkedCar } from '../../store/guidance';
import { selectWaypoints } from '../../store/recordSelectors';
import { FACILITY_LOOKS, WAYPOINT_ICONS, type IconName } from '../../theme';
import { ItemRow, NothingHere, Sheet } from '../common';

const LISTED_OF_A_KIND = 40;

type Listed = WayTarget & { icon: IconName };

export function CompassTargetSheet({ onChoose, onClose }: { onChoose(target: WayTarget): void; onClose(): void }) {
  const { t, say } = useWords();
  const here = useRoughPlace();
  const car = useAppSelector(selectParkedCar);
  const parkId = here && parkNear(here)?.id;
  const waypoints = useAppSelector(selectWaypoints).filter(isPlaced);
  const facilities = useAppSelector(selectFacilities).filter(
    facility => facility.parkId === parkId && facility.type !== 'campsite',
  );

  const nearest = (places: Listed[]) => (here ? nearestFirst(here, places) : places).slice(0, LISTED_OF_A_KIND);
  const targets: Listed[] = [
    ...(car ? [{ ...car, name: t('guidance.car.pin'), icon: 'car' as const }] : []),
    ...nearest(waypoints.map(({ lat, lng, title, type }) => ({ lat, lng, name: title, icon: WAYPOINT_ICONS[type] }))),
    ...nearest(
      facilities.map(place => ({ ...place, name: say.facilityName(place), icon: FACILITY_LOOKS[place.type].icon })),
    ),
  ];
  return (
    <Sheet visible title={t('guidance.compass.pointAt')} onClose={onClose}>
      {targets.length === 0 && (
        <NothingHere
          icon="compass-outline"
          title={t('guidance.compass.noTargets')}
          body={t('guidance.compass.noTargetsBody')}
        />
      )}
      {targets.map((target, index) => (
        <ItemRow
          key={index}
          icon={target.icon}
          title={target.name}
          details={here ? say.distance(metresBetween(here, target)) : undefined}
          onPress={() => onChoose(target)}
        />
      ))}
    </Sheet>
  );
}
