// The map's bottom card while recording, being guided, or both.
import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectPlannedWay, wayPanelInView } from '../../store/guidance';
import { selectLiveRecording } from '../../store/recording';
import { palette, space, TRACK_ICONS } from '../../theme';
import { Glyph, Panel, Txt } from '../common';
import { RecordingBar } from '../recording/RecordingBar';
import { DaylightMark } from './DaylightMark';
import { GuidanceBar } from './GuidanceBar';
import { OutingAlerts } from './OutingAlerts';

/** Large print shows a second panel over the first. */
let panelsInView = 0;

function noteInView() {
  wayPanelInView.set(++panelsInView > 0);
  return () => wayPanelInView.set(--panelsInView > 0);
}

export function WayPanel() {
  const { t, say } = useWords();
  const way = useAppSelector(selectPlannedWay);
  const recording = useAppSelector(selectLiveRecording);
  useFocusEffect(noteInView);
  if (!way && !recording) return null;
  const headed = !way || recording?.paused;

  return (
    <Panel floating style={styles.panel}>
      <OutingAlerts />
      {way && <GuidanceBar way={way} compact={recording !== null} />}
      {recording && headed && (
        <View style={styles.head}>
          <View style={styles.activity}>
            <Glyph
              name={TRACK_ICONS[recording.activity]}
              size={20}
              color={recording.paused ? palette.warning : palette.accent}
            />
            <Txt variant="strong" tone={recording.paused ? 'warning' : 'text'} style={styles.title}>
              {dotted(
                say.code('track', recording.activity),
                t(recording.paused ? 'recording.paused' : 'recording.running'),
              )}
            </Txt>
          </View>
          {!way && <DaylightMark />}
        </View>
      )}
      {recording && <RecordingBar recording={recording} namesActivity={!headed} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 6, paddingBottom: space.gap },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
    paddingTop: 6,
  },
  activity: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  title: { flexShrink: 1 },
});
