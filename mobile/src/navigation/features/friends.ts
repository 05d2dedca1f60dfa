// The friend finder.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Friends: undefined;
    FriendGroup: { groupId: string };
  }
}

export const friendsFeature: AppFeature = {
  screens: {
    Friends: onDemand(async () => (await import('../../screens/FriendsScreen')).FriendsScreen),
    FriendGroup: onDemand(async () => (await import('../../screens/FriendGroupScreen')).FriendGroupScreen),
  },
  Banner: onDemand(async () => (await import('../../components/friends/SharingBanner')).SharingBanner),
  start: async () => (await import('../../services/friends/positionUploads')).keepSharingPosition(),
};
