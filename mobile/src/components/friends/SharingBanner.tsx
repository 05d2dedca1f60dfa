// The strips that stay on every screen for as long as anyone can see the visitor's position.
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { dismissNewcomers, stopSharing } from '../../services/friends/ownShares';
import { groupNameIn, latestEnd } from '../../services/friends/state';
import { useAppSelector } from '../../store/appStore';
import { selectFriends } from '../../store/friends';
import { Strip } from '../common';

export function SharingBanner() {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const online = useOnline();
  const nowMs = useNow();
  const friends = useAppSelector(selectFriends);
  const { shares, stops } = friends;
  const groupIds = shares.map(share => share.groupId);
  const newcomers = [...new Set(shares.flatMap(share => share.newcomers))];
  const lingersUntil = latestEnd(stops.filter(stop => stop.overdue || !online));
  const open = () => (groupIds.length === 1 ? navigate('FriendGroup', { groupId: groupIds[0] }) : navigate('Friends'));
  return (
    <>
      {newcomers.length > 0 && (
        <Strip
          tone="warning"
          icon="account-plus"
          text={t('friends.banner.joined', { count: newcomers.length, names: newcomers.join(', ') })}
          onPress={open}
          end={{ icon: 'close', label: t('common.close'), onPress: dismissNewcomers }}
        />
      )}
      {shares.length > 0 && (
        <Strip
          tone="active"
          icon="map-marker-radius"
          text={t('friends.banner.sharing', {
            count: shares.length,
            name: groupNameIn(friends, groupIds[0]),
            time: say.time(latestEnd(shares)),
          })}
          onPress={open}
          end={{ icon: 'stop-circle-outline', label: t('friends.share.stop'), onPress: () => stopSharing(...groupIds) }}
        />
      )}
      {lingersUntil > nowMs && (
        <Strip
          tone="warning"
          icon="map-marker-alert"
          text={t('friends.banner.lingering', { time: say.time(lingersUntil) })}
        />
      )}
    </>
  );
}
