// Where to leave the car for a trail, with directions to it.
import { useNavigation } from '@react-navigation/native';
import type { TrailParking } from '../../hooks/useTrail';
import { useWords } from '../../hooks/useWords';
import { driveTo } from '../../services/parkContact';
import { palette } from '../../theme';
import { GlyphButton, ItemCard } from '../common';

const AT_START_M = 60;

export function NearestParking({ parking: { lot, distanceM, byTrail } }: { parking: TrailParking }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const name = say.facilityName(lot);
  const how = byTrail ? 'parks.trail.parkingByTrail' : 'parks.trail.parkingStraight';
  return (
    <ItemCard
      icon="parking"
      title={name}
      details={distanceM < AT_START_M ? t('parks.trail.parkingAtStart') : t(how, { distance: say.distance(distanceM) })}
      onPress={() => navigation.navigate('Map', { facilityId: lot.id })}
      trailing={
        <GlyphButton
          icon="directions"
          color={palette.accent}
          label={t('parks.trail.directionsTo', { name })}
          onPress={() => driveTo(lot, name)}
        />
      }
    />
  );
}
