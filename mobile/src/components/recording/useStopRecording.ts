// Stop saves the track and opens it.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { stopRecording } from '../../services/recorder';

export function useStopRecording() {
  const { navigate } = useNavigation();
  return useCallback(async () => {
    const trackId = await stopRecording();
    if (trackId) navigate('Track', { trackId });
  }, [navigate]);
}
