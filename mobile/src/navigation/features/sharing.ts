// Sharing, and receiving files.
import { StudioHost } from '../../components/sharing/StudioHost';
import { WaitingSharesStrip } from '../../components/sharing/WaitingSharesStrip';
import { ShareScreen } from '../../screens/ShareScreen';
import { watchWaitingShares } from '../../services/sharing/waitingShares';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Share: { kind: 'track' | 'waypoint' | 'visit'; id: string };
    Import: undefined;
  }
}

export const sharingFeature: AppFeature = {
  screens: { Share: ShareScreen },
  start: watchWaitingShares,
  Banner: WaitingSharesStrip,
  Host: StudioHost,
};
