// Keeps a recording, the next turn or a warning in sight on every other screen.
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectPlannedWay, selectSimulatedFix, selectWayPanelInView } from '../../store/guidance';
import { selectIsRecording, selectLiveRecording } from '../../store/recording';
import { Strip } from '../common';
import { useOutingAlert } from './OutingAlerts';
import { useStepWords } from './useStepWords';

function WayStrip() {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const recording = useAppSelector(selectLiveRecording);
  const previewing = useAppSelector(state => selectSimulatedFix(state) !== null);
  const step = useStepWords();
  const alert = useOutingAlert();
  const onPress = () => navigate('Map');

  if (step?.urgent) return <Strip tone="critical" icon={step.icon} text={step.title} onPress={onPress} />;
  if (alert) return <Strip tone="warning" icon={alert.icon} text={alert.text} onPress={onPress} />;
  if (recording) {
    const { paused, elapsedS, distanceM, writeError } = recording;
    const status = t(writeError ? 'recording.notSaving' : paused ? 'recording.paused' : 'recording.running');
    const text = dotted(status, say.stopwatch(elapsedS), say.distance(distanceM));
    return (
      <Strip
        tone={paused || writeError ? 'warning' : 'active'}
        icon={paused ? 'pause' : 'record-circle-outline'}
        text={text}
        onPress={onPress}
      />
    );
  }
  return (
    step && (
      <Strip
        tone="active"
        icon={step.icon}
        text={previewing ? t('guidance.preview.label') : step.title}
        onPress={onPress}
      />
    )
  );
}

export function WayBanner() {
  const wanted = useAppSelector(
    state => !selectWayPanelInView(state) && (selectIsRecording(state) || selectPlannedWay(state) !== null),
  );
  return wanted ? <WayStrip /> : null;
}
