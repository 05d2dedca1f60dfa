// The way into search from the Map tab.
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { SearchPill } from './SearchPill';

export function MapSearchBar() {
  const { t } = useWords();
  const navigation = useNavigation();
  return <SearchPill hint={t('search.onMap')} onPress={() => navigation.navigate('MapSearch')} />;
}
