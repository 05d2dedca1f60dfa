// A park's longest trails, with a way to the rest.
import { useNavigation } from '@react-navigation/native';
import { useClosedTrailIds } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectParkTrails } from '../../store/catalogSelectors';
import { Group } from '../common';
import { TrailCard } from '../trail/TrailCard';

const SHOWN = 4;

export function ParkTrails({ parkId }: { parkId: string }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const closedIds = useClosedTrailIds();
  const trails = useAppSelector(state => selectParkTrails(state, parkId));
  if (trails.length === 0) return null;
  const longest = [...trails].sort((a, b) => b.lengthM - a.lengthM).slice(0, SHOWN);
  const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('ParkTrails', { parkId }) };
  return (
    <Group title={`${t('parks.park.trails')} (${trails.length})`} action={trails.length > SHOWN ? seeAll : undefined}>
      {longest.map(trail => (
        <TrailCard key={trail.id} trail={trail} closedIds={closedIds} />
      ))}
    </Group>
  );
}
