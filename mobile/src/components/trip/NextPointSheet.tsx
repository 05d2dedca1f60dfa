// Making a walk without the map: its next point, chosen from the park's places and trails.
import { FACILITY_TYPES, type LatLng } from '@guide/core/model';
import type { TrailNetwork } from '@guide/core/trails';
import { useWords } from '../../hooks/useWords';
import { StartSheet } from './StartSheet';
import { useStarts } from './useStarts';
import type { WalkToolProps } from './useWalkSetting';

/** A campground has dozens of these, and is listed itself. */
const TOO_MANY = ['campsite', 'restroom', 'water'];
const LISTED_TYPES = FACILITY_TYPES.filter(type => !TOO_MANY.includes(type));

interface NextPointSheetProps {
  tool: WalkToolProps;
  parkId: string | undefined;
  network: TrailNetwork | undefined;
  number: number;
  onChoose(place: LatLng): void;
  onClose(): void;
}

export function NextPointSheet({ tool, parkId, network, number, ...sheet }: NextPointSheetProps) {
  const { t } = useWords();
  const places = useStarts(tool, parkId, network, LISTED_TYPES);
  return <StartSheet {...sheet} title={t('trips.draw.point', { number })} starts={places} />;
}
