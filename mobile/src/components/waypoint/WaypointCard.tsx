// One waypoint in a list, or as a tile of a photo grid.
import { spacedCoordinates } from '@guide/core/geo';
import { isPlaced, type Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { zoneOf } from '../../services/catalog';
import { palette, radius, WAYPOINT_ICONS } from '../../theme';
import { BackupMark } from '../account/BackupMark';
import { Glyph, ItemCard, Tap } from '../common';
import { WaypointThumb } from './WaypointThumb';

export function WaypointCard({ waypoint }: { waypoint: Waypoint }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const park = usePark(waypoint.parkId);
  const thisYear = new Date(waypoint.createdAt).getFullYear() === new Date().getFullYear();
  const day = waypoint.undated
    ? t('waypoints.undated')
    : (thisYear ? say.day : say.date)(waypoint.createdAt, zoneOf(park));
  return (
    <ItemCard
      edge={isPlaced(waypoint) ? palette.accent : palette.warning}
      leading={<WaypointThumb waypoint={waypoint} size={68} />}
      title={waypoint.title}
      details={dotted(say.code('waypoint', waypoint.type), day, park && say.parkName(park))}
      highlight={isPlaced(waypoint) ? spacedCoordinates(waypoint) : t('waypoints.place.missing')}
      footnote={<BackupMark inList record={waypoint} />}
      onPress={() => navigation.navigate('Waypoint', { waypointId: waypoint.id })}
    />
  );
}

export function WaypointTile({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const placed = isPlaced(waypoint);
  return (
    <Tap
      aria-label={dotted(waypoint.title, !placed && t('waypoints.place.missing'))}
      onPress={() => navigation.navigate('Waypoint', { waypointId: waypoint.id })}
      style={styles.tile}
    >
      <WaypointThumb waypoint={waypoint} />
      <View style={styles.mark}>
        <Glyph
          name={placed ? WAYPOINT_ICONS[waypoint.type] : 'map-marker-question'}
          size={16}
          color={placed ? palette.onFill : palette.warning}
        />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 2 },
  mark: {
    position: 'absolute',
    left: 7,
    bottom: 7,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
});
