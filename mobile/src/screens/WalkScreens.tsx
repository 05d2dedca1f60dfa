// The two ways to put a new walk on a day: drawing it, and asking for one.
import type { ComponentType } from 'react';
import { Failure, MissingPage, Page, Waiting } from '../components/common';
import type { WalkToolProps } from '../components/trip/useWalkSetting';
import { WalkMaker } from '../components/trip/WalkMaker';
import { WalkSuggester } from '../components/trip/WalkSuggester';
import { dayIn } from '../components/trip/WithDays';
import { useTrip, useTripDays } from '../hooks/useTrip';

function WalkTool({ Tool, tripId, day, stopId }: AppRoutes['MakeWalk'] & { Tool: ComponentType<WalkToolProps> }) {
  const trip = useTrip(tripId);
  const { days, error, retry } = useTripDays(trip);
  if (!trip) return <MissingPage />;
  if (!days) return <Page title="">{error ? <Failure error={error} onRetry={retry} /> : <Waiting />}</Page>;
  return <Tool trip={trip} plan={dayIn(days, day)} replacing={trip.stops.find(({ id }) => id === stopId)} />;
}

export const MakeWalkScreen = ({ route }: ScreenProps<'MakeWalk'>) => <WalkTool Tool={WalkMaker} {...route.params} />;

export const SuggestWalkScreen = ({ route }: ScreenProps<'SuggestWalk'>) => (
  <WalkTool Tool={WalkSuggester} {...route.params} />
);
