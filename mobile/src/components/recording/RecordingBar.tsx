// The live figures of a recording, with Pause and Stop.
import { POINT_ACCURACY_M } from '@guide/core/track';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../services/prompts';
import { pauseRecording, resumeRecording } from '../../services/recorder';
import type { LiveRecording } from '../../services/recording/state';
import { useAppSelector } from '../../store/appStore';
import { selectSaverOn } from '../../store/guidance';
import { selectLatestFix } from '../../store/phoneSelectors';
import { ActionButton, ButtonRow, Figures, Notice, Txt } from '../common';
import { useStopRecording } from './useStopRecording';

interface RecordingBarProps {
  recording: LiveRecording;
  /** With no heading above to name the activity, the time's label does. */
  namesActivity: boolean;
}

export function RecordingBar({ recording, namesActivity }: RecordingBarProps) {
  const { t, say } = useWords();
  const stop = useStopRecording();
  const weak = useAppSelector(state => (selectLatestFix(state)?.acc ?? 0) > POINT_ACCURACY_M);
  const saverOn = useAppSelector(selectSaverOn);
  const { elapsedS, distanceM, speedMps, climbM, paused, interrupted, inBackground, writeError } = recording;
  return (
    <>
      <Figures
        items={[
          {
            value: say.stopwatch(elapsedS),
            label: namesActivity ? say.code('track', recording.activity) : t('common.stats.time'),
          },
          { value: say.distance(distanceM), label: t('common.stats.distance') },
          { value: speedMps === null ? '–' : say.speedValue(speedMps), label: say.speedUnit },
          { value: recording.knowsClimb ? say.height(climbM) : '–', label: t('common.stats.climb') },
        ]}
      />
      <ButtonRow>
        {paused ? (
          <ActionButton label={t('recording.resume')} onPress={resumeRecording} />
        ) : (
          <ActionButton kind="outline" label={t('recording.pause')} onPress={pauseRecording} />
        )}
        <ActionButton
          kind={interrupted ? 'outline' : 'destructive'}
          label={t(interrupted ? 'common.save' : 'recording.stop')}
          onPress={stop}
        />
      </ButtonRow>
      {writeError !== null && (
        <Notice tone="error" text={t('recording.notWritten', { cause: describeError(writeError) })} />
      )}
      {!paused && (weak || !inBackground) && (
        <Txt variant="small" tone={weak ? 'warning' : 'secondary'} centred>
          {t(weak ? 'recording.weak' : saverOn ? 'recording.onScreenOnly' : 'recording.screenHeld')}
        </Txt>
      )}
    </>
  );
}
