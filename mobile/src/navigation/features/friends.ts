// The friend finder.
import { SharingBanner } from '../../components/friends/SharingBanner';
import { FriendGroupScreen } from '../../screens/FriendGroupScreen';
import { FriendsScreen } from '../../screens/FriendsScreen';
import { keepSharingPosition } from '../../services/friends/positionUploads';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Friends: undefined;
    FriendGroup: { groupId: string };
  }
}

export const friendsFeature: AppFeature = {
  screens: { Friends: () => FriendsScreen, FriendGroup: () => FriendGroupScreen },
  Banner: () => SharingBanner,
  start: () => keepSharingPosition(),
};
