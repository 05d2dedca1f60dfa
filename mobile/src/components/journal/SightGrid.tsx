// What was seen on a visit, in the order that it was seen.
import { privacyOf, WAYPOINT_KINDS, type Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { findPark, zoneOf } from '../../services/catalog';
import { pickIdsOf } from '../../services/sharing/subjects';
import { palette, radius, space, WAYPOINT_ICONS } from '../../theme';
import { ActionButton, Glyph, Tap, Txt } from '../common';
import { WaypointImage } from '../waypoint/WaypointImage';

const SHOWN_AT_ONCE = 24;

export function SightGrid({ waypoints, manyDays }: { waypoints: readonly Waypoint[]; manyDays: boolean }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const [limit, setLimit] = useState(SHOWN_AT_ONCE);
  const tiles = waypoints.flatMap(waypoint => pickIdsOf(waypoint).map(id => ({ waypoint, id })));
  const counts = WAYPOINT_KINDS.map(kind => {
    const count = waypoints.filter(waypoint => waypoint.type === kind).length;
    return count > 0 && t(`journal.visit.seen.${kind}`, { count });
  });
  return (
    <>
      <Txt variant="detail">{dotted(...counts)}</Txt>
      <View style={styles.grid}>
        {tiles.slice(0, limit).map(({ waypoint, id }) => (
          <Tap
            key={id}
            onPress={() => navigation.navigate('Waypoint', { waypointId: waypoint.id })}
            style={[styles.tile, cramped && styles.alone]}
          >
            <View style={styles.photo} aria-hidden>
              <Glyph name={WAYPOINT_ICONS[waypoint.type]} size={36} color={palette.outline} />
              {id !== waypoint.id && (
                <WaypointImage waypointId={waypoint.id} photoId={id} style={StyleSheet.absoluteFill} />
              )}
            </View>
            <View style={styles.caption}>
              <Txt variant="detail" tone="text">
                {waypoint.title}
              </Txt>
              <Txt variant="small">
                {dotted(
                  (manyDays ? say.dateTime : say.time)(waypoint.createdAt, zoneOf(findPark(waypoint.parkId))),
                  privacyOf(waypoint) !== 'exact' && say.code('privacy', privacyOf(waypoint)),
                )}
              </Txt>
            </View>
          </Tap>
        ))}
      </View>
      {tiles.length > limit && (
        <ActionButton
          kind="outline"
          label={t('journal.visit.more', { count: Math.min(SHOWN_AT_ONCE, tiles.length - limit) })}
          onPress={() => setLimit(limit + SHOWN_AT_ONCE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  tile: {
    width: '48.6%',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  alone: { width: '100%' },
  photo: { aspectRatio: 1.2, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.raised },
  caption: { paddingHorizontal: 10, paddingVertical: space.small },
});
