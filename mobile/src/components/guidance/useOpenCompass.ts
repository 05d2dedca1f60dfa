// Opens the compass, pointing at a place.
import { useNavigation } from '@react-navigation/native';
import type { WayTarget } from '../../services/guidance/state';

export function useOpenCompass() {
  const { navigate } = useNavigation();
  return ({ name, lat, lng }: WayTarget, friend?: { groupId: string; userId: string }) =>
    navigate('Compass', { name, lat: String(lat), lng: String(lng), ...friend });
}
