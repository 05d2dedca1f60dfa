// The park that an advisory or event belongs to.
import type { Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { radius } from '../../theme';
import { ItemCard, ParkCover } from '../common';

export function ParkLink({ park }: { park: Park | undefined }) {
  const { say } = useWords();
  const navigation = useNavigation();
  if (!park) return null;
  return (
    <ItemCard
      leading={<ParkCover parkId={park.id} width={320} style={styles.cover} />}
      title={say.parkName(park)}
      details={say.code('region', park.region)}
      onPress={() => navigation.navigate('Park', { parkId: park.id })}
    />
  );
}

const styles = StyleSheet.create({ cover: { width: 56, height: 56, borderRadius: radius.button } });
