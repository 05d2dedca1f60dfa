// Recording tracks, and their pages.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Track: { trackId: string };
  }
}

export const recordingFeature: AppFeature = {
  screens: { Track: onDemand(async () => (await import('../../screens/TrackScreen')).TrackScreen) },
  Host: onDemand(async () => (await import('../../components/recording/RecordingHost')).RecordingHost),
  async start() {
    const { restoreRecording, tendRecording } = await import('../../services/recorder');
    tendRecording();
    return restoreRecording();
  },
};
