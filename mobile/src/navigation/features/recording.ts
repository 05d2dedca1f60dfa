// Recording tracks, and their pages.
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Track: { trackId: string };
  }
}

export const recordingFeature: AppFeature = { screens: {} };
