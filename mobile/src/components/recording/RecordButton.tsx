// The map's Record button, and the choice of hike, run or bike that it opens.
import { TRACK_ACTIVITIES } from '@guide/core/model';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { lastActivity, startRecording } from '../../services/recorder';
import { needLocation } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectIsRecording, selectLastActivity } from '../../store/recording';
import { radius, TRACK_ICONS } from '../../theme';
import { ActionButton, Choice, Sheet, useSheet, type ActionButtonProps } from '../common';

/** Nothing while recording. With no `kind` it is a pill that floats over the map. */
export function RecordButton({ kind }: { kind?: ActionButtonProps['kind'] }) {
  const { t, say } = useWords();
  const sheet = useSheet();
  const activity = useAppSelector(selectLastActivity);
  if (useAppSelector(selectIsRecording)) return null;

  const open = async () => (await needLocation(t('recording.needsLocation'))) && sheet.open();
  const start = () => {
    sheet.close();
    return startRecording(activity);
  };
  return (
    <>
      <ActionButton
        icon="record-circle-outline"
        label={t('recording.record')}
        onPress={open}
        kind={kind}
        style={!kind && styles.pill}
      />
      <Sheet
        {...sheet.props}
        title={t('recording.recordTrack')}
        footer={<ActionButton label={t('recording.start')} onPress={start} />}
      >
        <Choice
          label={t('recording.activity')}
          options={TRACK_ACTIVITIES.map(value => ({
            value,
            label: say.code('track', value),
            icon: TRACK_ICONS[value],
          }))}
          value={activity}
          onChange={lastActivity.set}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, paddingHorizontal: 20, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
});
