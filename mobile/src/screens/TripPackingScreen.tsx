// A trip's packing list.
import { MissingPage, Page } from '../components/common';
import { PackingList } from '../components/trip/PackingList';
import { useTrip } from '../hooks/useTrip';

export function TripPackingScreen({ route }: ScreenProps<'TripPacking'>) {
  const trip = useTrip(route.params.tripId);
  if (!trip) return <MissingPage />;
  return (
    <Page title={trip.name}>
      <PackingList trip={trip} />
    </Page>
  );
}
