// "Ready for no signal": what the phone has, what it lacks, and one tap to get it.
import type { Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useLocationStatus } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { unsavedPictures } from '../../services/packs/packPictures';
import { totalBytesOf } from '../../services/packs/packStatus';
import { getReady, isContentFresh, lacksMap } from '../../services/trips/readiness';
import { needLocation, openLocationSettings } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectHasWholeGuide, selectSyncedAt } from '../../store/catalogSelectors';
import { selectPackStatus } from '../../store/packs';
import { selectEmergencyContacts } from '../../store/safety';
import { palette, space, TOUCH_SIZE } from '../../theme';
import { ActionButton, Glyph, Meter, Panel, Tap, Txt } from '../common';

function Check({ ok, text, onFix }: { ok: boolean; text: string; onFix?: () => unknown }) {
  const { t } = useWords();
  const cramped = useIsCramped();
  const spoken = `${t(ok ? 'trips.ready.done' : 'trips.ready.toDo')}: ${text}`;
  const face = (
    <>
      <Glyph name={ok ? 'check-circle' : 'alert-circle'} size={22} color={ok ? palette.accent : palette.warning} />
      <Txt style={styles.grow}>{text}</Txt>
    </>
  );
  if (ok || !onFix)
    return (
      <View accessible role="group" aria-label={spoken} style={styles.check}>
        {face}
      </View>
    );
  return (
    <Tap aria-label={spoken} onPress={onFix} style={[styles.check, styles.target, !cramped && styles.snug]}>
      {face}
      <Glyph name="chevron-right" color={palette.secondary} />
    </Tap>
  );
}

export function ReadyCard({ trip, days }: { trip: Trip; days: readonly DayPlan[] }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const online = useOnline();
  const nowMs = useNow();
  const [, recheck] = useReducer((count: number) => count + 1, 0);
  const packs = useAppSelector(state => trip.parkIds.map(parkId => selectPackStatus(state, parkId)), shallowEqual);
  const published = packs.flatMap(pack => pack.published ?? []);
  const lacking = packs.filter(lacksMap).flatMap(pack => pack.published ?? []);
  const photos = trip.parkIds.flatMap(unsavedPictures);
  const syncedAt = useAppSelector(selectSyncedAt);
  const whole = useAppSelector(selectHasWholeGuide);
  const location = useLocationStatus();
  const hasContact = useAppSelector(selectEmergencyContacts).length > 0;

  const size = say.bytes(totalBytesOf(lacking.length > 0 ? lacking : published));
  const saved = lacking.length === 0 && photos.length === 0;
  const maps = saved ? (published.length > 0 ? 'saved' : 'noMap') : lacking.length > 0 ? 'saveMaps' : 'savePhotos';
  const fresh = whole && isContentFresh(syncedAt, nowMs);
  const touched = days.some(day => day.closed.length > 0);
  const closures = touched
    ? 'planClosed'
    : days.some(day => day.advisories.some(advisory => advisory.closedTrailIds.length > 0))
      ? 'planOpen'
      : 'noClosures';

  return (
    <Panel style={styles.card}>
      <Txt variant="label">{t('trips.ready.title')}</Txt>
      <Check ok={saved} text={t(`trips.ready.${maps}`, { size })} />
      <Check
        ok={fresh}
        text={
          syncedAt === null
            ? t('trips.ready.neverUpdated')
            : t('trips.ready.updated', { ago: say.ago(syncedAt, nowMs) })
        }
      />
      <Check ok={whole && !touched} text={t(whole || touched ? `trips.ready.${closures}` : 'parks.pending.unknown')} />
      <Check
        ok={location === 'ok'}
        text={t(
          location === 'ok'
            ? 'trips.ready.locationOn'
            : location === 'approximate'
              ? 'trips.ready.locationRough'
              : 'trips.ready.locationOff',
        )}
        onFix={() => (location === 'approximate' ? openLocationSettings() : needLocation(t('trips.ready.whyLocation')))}
      />
      <Check
        ok={hasContact}
        text={t(hasContact ? 'trips.ready.contact' : 'trips.ready.addContact')}
        onFix={() => navigation.navigate('Contacts')}
      />
      {packs.map(
        ({ parkId, state, transfer }) =>
          state === 'downloading' && (
            <View key={parkId} style={styles.fix}>
              <Meter share={transfer?.progress ?? 0} label={t('packs.states.downloading')} />
            </View>
          ),
      )}
      {!(saved && fresh) && (
        <ActionButton
          icon="cloud-download-outline"
          label={t(online ? 'trips.ready.fix' : 'common.needsConnection')}
          disabled={!online}
          onPress={() => getReady(trip).finally(recheck)}
          style={styles.fix}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  check: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: space.small },
  target: { minHeight: TOUCH_SIZE },
  snug: { marginTop: 0, marginBottom: -space.small },
  grow: { flex: 1 },
  fix: { marginTop: space.gap },
});
