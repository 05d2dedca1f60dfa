// Where things are in a park: its map, its printed maps, its campgrounds and a count of its facilities.
import { bboxAround, bboxOf, padBbox, parkBbox, toPosition } from '@guide/core/geo';
import { FACILITY_TYPES, isScenery, type Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectParkFacilities, selectParkPhotos, selectParkTrails } from '../../store/catalogSelectors';
import { FACILITY_LOOKS, radius } from '../../theme';
import { Group, ItemCard, Picture, Pill, PillRow } from '../common';
import { MapPreview } from '../map/MapPreview';
import { parkPin } from '../map/sceneParts';

/** With no map of its own, a park is shown in its county. */
const SURROUNDINGS_M = 30_000;

export function ParkMaps({ park }: { park: Park }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const facilities = useAppSelector(state => selectParkFacilities(state, park.id));
  const trails = useAppSelector(state => selectParkTrails(state, park.id));
  const printed = useAppSelector(state => selectParkPhotos(state, park.id)).filter(photo => !isScenery(photo));
  const { bbox, layers } = useMemo(() => {
    const sites = bboxOf([...facilities, ...trails].map(toPosition));
    if (park.boundary || sites)
      return { bbox: sites && !park.boundary ? padBbox(sites, 400) : parkBbox(park), layers: [] };
    return { bbox: bboxAround(park, SURROUNDINGS_M), layers: [{ id: 'park', pins: [parkPin(park, say)] }] };
  }, [park, facilities, trails, say]);
  const counts = FACILITY_TYPES.filter(type => type !== 'campground' && type !== 'other')
    .map(type => ({ type, count: facilities.filter(facility => facility.type === type).length }))
    .filter(({ count }) => count > 0);

  return (
    <Group title={t('parks.park.maps')}>
      <MapPreview
        bbox={bbox}
        layers={layers}
        parkDetail="full"
        height={220}
        label={t('parks.park.mapOf', { name: say.prose(park.name) })}
        onPress={() => navigation.navigate('Map', { parkId: park.id })}
      />
      {printed.map(photo => (
        <ItemCard
          key={photo.id}
          title={say.prose(photo.caption) || t(`parks.gallery.${photo.kind}`)}
          details={t('parks.park.printedMap')}
          leading={<Picture picture={photo} width={320} style={styles.thumbnail} />}
          onPress={() => navigation.navigate('Gallery', { parkId: park.id, photoId: photo.id })}
        />
      ))}
      {facilities
        .filter(({ type }) => type === 'campground')
        .map(campground => (
          <ItemCard
            key={campground.id}
            icon="tent"
            title={say.facilityName(campground)}
            details={t('parks.park.openOnMap')}
            onPress={() => navigation.navigate('Map', { facilityId: campground.id })}
          />
        ))}
      {counts.length > 0 && (
        <PillRow>
          {counts.map(({ type, count }) => (
            <Pill key={type} icon={FACILITY_LOOKS[type].icon} label={`${say.code('facility', type)} (${count})`} />
          ))}
        </PillRow>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radius.button } });
