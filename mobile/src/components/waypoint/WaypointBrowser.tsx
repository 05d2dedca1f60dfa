// All of the visitor's waypoints, newest first, as a list or a photo grid.
import { isPlaced, type Waypoint } from '@guide/core/model';
import { siftWaypoints } from '@guide/core/waypoint';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { captureWaypoint } from '../../services/waypoints/capture';
import { addFromLibrary } from '../../services/waypoints/library';
import type { PhotoSource } from '../../services/waypoints/photoEdits';
import { useAppDispatch, useAppSelector } from '../../store/appStore';
import { selectParksById } from '../../store/catalogSelectors';
import { selectWaypoints } from '../../store/recordSelectors';
import { selectSieve, selectWaypointLayout, sieveChanged, sieveCleared, waypointLayout } from '../../store/waypoints';
import { space } from '../../theme';
import { GlyphButton, NothingHere, Notice, QueryBox, Txt } from '../common';
import { RowList } from '../common/RowList';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { WaypointCard, WaypointTile } from './WaypointCard';
import { WaypointFilters } from './WaypointFilters';

const renderCard = ({ item }: { item: Waypoint }) => (
  <View style={styles.card}>
    <WaypointCard waypoint={item} />
  </View>
);
const renderTile = ({ item }: { item: Waypoint }) => <WaypointTile waypoint={item} />;

export function WaypointBrowser() {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const waypoints = useAppSelector(selectWaypoints);
  const parks = useAppSelector(selectParksById);
  const sieve = useAppSelector(selectSieve);
  const grid = useAppSelector(selectWaypointLayout) === 'grid';
  const settledSieve = useDeferredValue(sieve);
  const unplaced = useMemo(() => waypoints.filter(waypoint => !isPlaced(waypoint)), [waypoints]);
  const shown = useMemo(
    () =>
      siftWaypoints(waypoints, settledSieve, ({ type, parkId }) => {
        const park = parks.get(parkId ?? '');
        return `${say.code('waypoint', type)} ${park ? say.prose(park.name) : ''}`;
      }),
    [waypoints, settledSieve, parks, say],
  );
  const add = (source: PhotoSource) =>
    (source === 'camera' ? captureWaypoint : addFromLibrary)(() => navigate('NewWaypoint'));

  if (waypoints.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.list}>
        <NothingHere
          icon="camera-marker-outline"
          title={t('waypoints.browse.emptyTitle')}
          body={t('waypoints.browse.emptyBody')}
        />
        <PhotoSourceButtons main onChoose={add} />
      </ScrollView>
    );
  }

  const header = (
    <View style={styles.header}>
      <QueryBox
        value={sieve.text}
        onChangeText={text => dispatch(sieveChanged({ text }))}
        placeholder={t('waypoints.browse.search')}
      />
      <WaypointFilters waypoints={waypoints} />
      {unplaced.length > 0 && (
        <Notice
          tone="warning"
          icon="map-marker-question"
          text={t('waypoints.browse.unplaced', { count: unplaced.length })}
          action={{
            label: t('waypoints.browse.placeNow'),
            onPress: () => navigate('PlaceWaypoint', { waypointId: unplaced[0].id }),
          }}
        />
      )}
      <View style={styles.tools}>
        <Txt variant="detail" role="status" style={styles.count}>
          {t('waypoints.browse.count', { shown: shown.length, total: waypoints.length })}
        </Txt>
        <GlyphButton icon="camera-plus-outline" label={t('waypoints.photos.take')} onPress={() => add('camera')} />
        <GlyphButton icon="image-plus-outline" label={t('waypoints.photos.library')} onPress={() => add('library')} />
        <GlyphButton
          icon={grid ? 'view-list' : 'view-grid'}
          label={t(grid ? 'waypoints.browse.list' : 'waypoints.browse.grid')}
          onPress={() => waypointLayout.set(grid ? 'list' : 'grid')}
        />
      </View>
    </View>
  );
  return (
    <RowList
      key={grid ? 'grid' : 'list'}
      data={shown}
      numColumns={grid ? 3 : 1}
      renderItem={grid ? renderTile : renderCard}
      keyExtractor={waypoint => waypoint.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NothingHere
          icon="magnify-close"
          title={t('waypoints.browse.noMatch')}
          action={{ label: t('waypoints.browse.clear'), onPress: () => dispatch(sieveCleared()) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  header: { gap: space.tight },
  tools: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  card: { paddingBottom: 10 },
});
