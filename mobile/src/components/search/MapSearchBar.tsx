// The way into search from the Map tab.
import { useNavigation } from '@react-navigation/native';
import { SearchPill } from './SearchPill';

export function MapSearchBar() {
  const navigation = useNavigation();
  return <SearchPill onPress={() => navigation.navigate('MapSearch')} />;
}
