// Where a waypoint is and how that is known, or the question if it has no place yet.
import { coordinateText, spacedCoordinates } from '@guide/core/geo';
import type { Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocationStatus } from '../../hooks/useFix';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { copyText } from '../../services/copyText';
import type { Unsaved } from '../../services/ownedRecords';
import { settleWaypoint } from '../../services/waypoints/placing';
import { isFresh, latestFix, needLocation, openLocationSettings } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectDraft, selectSettlingIds } from '../../store/waypoints';
import { palette, space } from '../../theme';
import { ActionButton, ButtonRow, GlyphButton, ItemRow, Notice, Panel, Txt } from '../common';

export function PlacePanel({ waypoint }: { waypoint: Unsaved<Waypoint> }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { id, lat, lng, accM, placedBy, trailName, elevationM } = waypoint;
  const park = usePark(waypoint.parkId);
  const status = useLocationStatus();
  const settling = useAppSelector(state => selectSettlingIds(state).includes(id));
  const fixAgeMs = useAppSelector(state => selectDraft(state, id)?.fixAgeMs);
  const openMap = () => navigation.navigate('PlaceWaypoint', { waypointId: id });
  const blocked = status === 'denied' || status === 'off';

  async function placeHere() {
    if (!(await needLocation(t('waypoints.place.denied')))) return;
    const fix = latestFix.get();
    await settleWaypoint(id, fix && isFresh(fix) ? [fix] : [], Date.now());
  }

  if (lat === null || lng === null) {
    return (
      <>
        {blocked && (
          <Notice
            tone="warning"
            icon="crosshairs-off"
            text={t('waypoints.place.denied')}
            action={{ label: t('common.openSettings'), onPress: openLocationSettings }}
          />
        )}
        <Panel edge={palette.warning}>
          <Txt variant="strong">{t('waypoints.place.ask')}</Txt>
          <Txt variant="detail" role="status">
            {t(settling && !blocked ? 'waypoints.place.waiting' : 'waypoints.place.askBody')}
          </Txt>
          <ButtonRow>
            <ActionButton kind="outline" label={t('waypoints.place.choose')} onPress={openMap} />
            <ActionButton kind="outline" label={t('waypoints.place.here')} onPress={placeHere} />
          </ButtonRow>
        </Panel>
      </>
    );
  }

  const age =
    placedBy === 'fix' &&
    fixAgeMs !== undefined &&
    t('waypoints.place.age', { count: Math.max(0, Math.round(fixAgeMs / 1000)) });
  const copy = () => copyText(coordinateText({ lat, lng }));
  return (
    <Panel style={styles.placed}>
      <ItemRow
        title={spacedCoordinates({ lat, lng })}
        details={dotted(placedBy && t(`waypoints.place.by.${placedBy}`), accM !== null && say.accuracy(accM), age)}
        trailing={
          <>
            <GlyphButton icon="content-copy" label={t('waypoints.place.copy')} color={palette.accent} onPress={copy} />
            <GlyphButton
              icon="map-marker-radius"
              label={t('waypoints.place.move')}
              color={palette.accent}
              onPress={openMap}
            />
          </>
        }
      />
      <Txt variant="detail" tone="text" style={styles.line}>
        {dotted(
          park ? say.parkName(park) : t('waypoints.place.outside'),
          trailName && t('waypoints.place.near', { trail: trailName }),
          elevationM !== null && say.height(elevationM),
        )}
      </Txt>
      {settling && (
        <Txt variant="detail" tone="accent" style={styles.line}>
          {t('waypoints.place.improving')}
        </Txt>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  placed: { gap: 0, paddingTop: space.tight, paddingRight: space.tight },
  line: { paddingRight: 10 },
});
