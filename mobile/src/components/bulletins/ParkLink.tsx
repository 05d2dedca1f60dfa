// The park that an advisory or event belongs to.
import type { Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { ItemCard } from '../common';
import { ParkThumb } from '../park/ParkThumb';

export function ParkLink({ park }: { park: Park | undefined }) {
  const { say } = useWords();
  const navigation = useNavigation();
  if (!park) return null;
  return (
    <ItemCard
      leading={<ParkThumb parkId={park.id} />}
      title={say.parkName(park)}
      details={say.code('region', park.region)}
      onPress={() => navigation.navigate('Park', { parkId: park.id })}
    />
  );
}
