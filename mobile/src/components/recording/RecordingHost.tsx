// Speaks for a recording wherever the visitor is: after an interruption, and when it saved itself.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { t } from '../../i18n';
import { ask, attempt, toast } from '../../services/prompts';
import { resumeRecording } from '../../services/recorder';
import { autoSaved, liveRecording } from '../../services/recording/state';
import { wording } from '../../services/settings';
import { useAppSelector } from '../../store/appStore';
import { selectAutoSaved, selectLiveRecording } from '../../store/recording';
import { useStopRecording } from './useStopRecording';

function askResumeOrSave() {
  const say = wording.get();
  const { distanceM = 0, elapsedS = 0 } = liveRecording.get() ?? {};
  return ask({
    title: t('recording.interrupted.title'),
    body: t('recording.interrupted.body', { distance: say.distance(distanceM), time: say.stopwatch(elapsedS) }),
    options: [
      { key: 'resume', label: t('recording.resume') },
      { key: 'save', label: t('common.save') },
    ],
    cancelLabel: t('recording.interrupted.later'),
  });
}

export function RecordingHost() {
  const { navigate } = useNavigation();
  const stop = useStopRecording();
  const interrupted = useAppSelector(state => selectLiveRecording(state)?.interrupted);
  const saved = useAppSelector(selectAutoSaved);

  useEffect(() => {
    if (!interrupted) return;
    void attempt(async () => {
      const answer = await askResumeOrSave();
      if (answer === 'save') await stop();
      if (answer === 'resume') await resumeRecording().then(() => navigate('Map'));
    });
  }, [interrupted, navigate, stop]);

  useEffect(() => {
    if (!saved) return;
    autoSaved.set(null);
    const view = { label: t('recording.saved.view'), onPress: () => navigate('Track', { trackId: saved.trackId }) };
    toast(t(saved.atLimit ? 'recording.saved.atLimit' : 'recording.saved.recovered'), view);
  }, [saved, navigate]);

  return null;
}
