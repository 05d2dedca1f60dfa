// Recording tracks, and their pages.
import { RecordingHost } from '../../components/recording/RecordingHost';
import { TrackScreen } from '../../screens/TrackScreen';
import { restoreRecording, tendRecording } from '../../services/recorder';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Track: { trackId: string };
  }
}

export const recordingFeature: AppFeature = {
  screens: { Track: () => TrackScreen },
  Host: () => RecordingHost,
  start() {
    tendRecording();
    return restoreRecording();
  },
};
