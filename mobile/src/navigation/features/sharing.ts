// Sharing, and receiving files.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Share: { kind: 'track' | 'waypoint' | 'visit'; id: string };
    Import: undefined;
  }
}

export const sharingFeature: AppFeature = {
  screens: {
    Share: onDemand(async () => (await import('../../screens/ShareScreen')).ShareScreen),
    Import: onDemand(async () => (await import('../../screens/ImportScreen')).ImportScreen),
  },
  async start() {
    const { listenForFiles } = await import('../../services/sharing/receiveFile');
    const { watchWaitingShares } = await import('../../services/sharing/waitingShares');
    await Promise.all([watchWaitingShares(), listenForFiles()]);
  },
  Banner: onDemand(async () => (await import('../../components/sharing/WaitingSharesStrip')).WaitingSharesStrip),
  Host: onDemand(async () => (await import('../../components/sharing/SharingHost')).SharingHost),
};
