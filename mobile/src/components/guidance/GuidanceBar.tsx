// The guidance half of the map's bottom card: what is left, and what can be done about it.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import type { PlannedWay } from '../../services/guidance/state';
import { endGuidance, endPreview, startPreview } from '../../services/guide';
import { useAppSelector } from '../../store/appStore';
import { selectSimulatedFix } from '../../store/guidance';
import { palette, space, TOUCH_SIZE } from '../../theme';
import { ActionButton, ButtonRow, Glyph, GlyphButton, Notice, Tap, Txt, useSheet } from '../common';
import { RecordButton } from '../recording/RecordButton';
import { DaylightMark } from './DaylightMark';
import { RouteSheet } from './RouteSheet';
import { endsAtTarget, sentenceCase } from './stepWords';
import { useWayLeft } from './useWayLeft';
import { WayNotices } from './WayNotices';

/** `compact` leaves the buttons to a recording's bar. On the way home there are none, to leave more of the map. */
export function GuidanceBar({ way, compact }: { way: PlannedWay; compact: boolean }) {
  const { t, say } = useWords();
  const sheet = useSheet();
  const previewing = useAppSelector(state => selectSimulatedFix(state) !== null);
  const left = useWayLeft(way);
  const { distanceM, climbM, minutes, away } = left;
  const { name } = way.target;
  const arrived = left.step === 'arrived';

  const title =
    distanceM === null || arrived
      ? sentenceCase(name)
      : t(endsAtTarget(way) ? 'guidance.leftTo' : 'guidance.leftOn', { distance: say.distance(distanceM), name });
  const details = dotted(
    way.startName !== null && t('guidance.startsAt', { name: way.startName }),
    !arrived && minutes !== null && say.duration(minutes * 60),
    !!climbM && `↑ ${say.height(climbM)}`,
    !way.walk && distanceM !== null && !arrived && t('guidance.straightLine'),
  );
  return (
    <>
      <View style={styles.head}>
        <Tap
          aria-label={`${t('guidance.details')}: ${dotted(title, details)}`}
          onPress={sheet.open}
          style={styles.summary}
        >
          <View style={styles.titleRow}>
            <Txt variant="strong" style={styles.title}>
              {title}
            </Txt>
            <Glyph name="chevron-right" size={20} color={palette.secondary} />
          </View>
          <View style={styles.detailRow}>
            {details !== '' && (
              <Txt variant="detail" style={styles.title}>
                {details}
              </Txt>
            )}
            {!away && !previewing && <DaylightMark />}
          </View>
        </Tap>
        <GlyphButton icon="close" label={t('guidance.end')} onPress={endGuidance} style={styles.end} />
      </View>
      {previewing ? (
        <Notice
          icon="play-circle-outline"
          text={t('guidance.preview.label')}
          action={{ label: t('guidance.preview.end'), onPress: endPreview }}
        />
      ) : (
        <WayNotices way={way} left={left} />
      )}
      {!compact && !previewing && (arrived || !way.goal.homeward) && (
        <ButtonRow>
          {way.walk && away && <ActionButton label={t('guidance.preview.start')} onPress={startPreview} />}
          {arrived ? (
            <ActionButton label={t('common.done')} onPress={endGuidance} />
          ) : (
            <RecordButton kind={away ? 'outline' : 'primary'} />
          )}
        </ButtonRow>
      )}
      {sheet.props.visible && <RouteSheet way={way} away={away} onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap },
  end: { marginRight: -10 },
});
