// Home's rows of parks: favourites, then the nearest, or others to explore when the position is unknown.
import { metresBetween } from '@guide/core/geo';
import type { LatLng, Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLocationStatus } from '../../hooks/useFix';
import { useWords } from '../../hooks/useWords';
import { requestLocation } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectFavouriteParkIds, selectParks, selectParksById } from '../../store/catalogSelectors';
import { ActionButton, Group } from '../common';
import { ParkShelf } from './ParkShelf';

const SHELF_SIZE = 8;

function shelfOf(parks: Park[], origin: LatLng | null): Park[] {
  const rank = (park: Park) => (origin ? metresBetween(origin, park) : park.featured ? 0 : -1 - park.activities.length);
  return parks
    .map(park => ({ park, rank: rank(park) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, SHELF_SIZE)
    .map(({ park }) => park);
}

export function ParkShelves({ origin }: { origin: LatLng | null }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const parks = useAppSelector(selectParks);
  const parksById = useAppSelector(selectParksById);
  const favourites = useAppSelector(selectFavouriteParkIds).flatMap(id => parksById.get(id) ?? []);
  const mayAsk = useLocationStatus() === 'askable';
  const shelf = useMemo(() => shelfOf(parks, origin), [parks, origin]);
  const seeAll = () => navigation.navigate('Search', origin ? { start: 'near' } : { query: '' });
  return (
    <>
      {favourites.length > 0 && (
        <Group title={t('parks.home.favourites')}>
          <ParkShelf parks={favourites} origin={origin} />
        </Group>
      )}
      <Group
        title={t(origin ? 'parks.home.nearYou' : 'parks.home.explore')}
        action={{ label: t('common.seeAll'), onPress: seeAll }}
      >
        <ParkShelf parks={shelf} origin={origin} />
        {mayAsk && (
          <ActionButton
            kind="outline"
            icon="crosshairs-gps"
            label={t('parks.home.showNearest')}
            onPress={requestLocation}
          />
        )}
      </Group>
    </>
  );
}
