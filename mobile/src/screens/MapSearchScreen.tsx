// The same search, opened from the map, which then shows the chosen place.
import { useNavigation } from '@react-navigation/native';
import { Page } from '../components/common';
import { mapTarget } from '../components/search/destinationLabels';
import { DestinationFinder } from '../components/search/DestinationFinder';
import { useDestinationSearch } from '../hooks/useDestinationSearch';

export function MapSearchScreen() {
  const navigation = useNavigation();
  const search = useDestinationSearch();
  return (
    <Page fixed>
      <DestinationFinder
        overMap
        search={search}
        onOpen={destination => navigation.navigate('Map', mapTarget(destination))}
      />
    </Page>
  );
}
