// Sharing, and receiving files.
import { SharingHost } from '../../components/sharing/SharingHost';
import { WaitingSharesStrip } from '../../components/sharing/WaitingSharesStrip';
import { ImportScreen } from '../../screens/ImportScreen';
import { ShareScreen } from '../../screens/ShareScreen';
import { listenForFiles } from '../../services/sharing/receiveFile';
import { watchWaitingShares } from '../../services/sharing/waitingShares';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Share: { kind: 'track' | 'waypoint' | 'visit'; id: string };
    Import: undefined;
  }
}

export const sharingFeature: AppFeature = {
  screens: { Share: () => ShareScreen, Import: () => ImportScreen },
  start: async () => void (await Promise.all([watchWaitingShares(), listenForFiles()])),
  Banner: () => WaitingSharesStrip,
  Host: () => SharingHost,
};
