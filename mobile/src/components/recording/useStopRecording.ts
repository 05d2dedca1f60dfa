// Stop saves the track and opens it. Guidance that has arrived ends with it.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { wayProgress } from '../../services/guidance/state';
import { endGuidance } from '../../services/guide';
import { stopRecording } from '../../services/recorder';

export function useStopRecording() {
  const { navigate } = useNavigation();
  return useCallback(async () => {
    const trackId = await stopRecording();
    if (wayProgress.get()?.instruction.kind === 'arrived') endGuidance();
    if (trackId) navigate('Track', { trackId });
  }, [navigate]);
}
