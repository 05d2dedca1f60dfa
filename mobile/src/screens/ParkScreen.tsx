// Everything about one park.
import { useNavigation } from '@react-navigation/native';
import { AdvisoryCard } from '../components/bulletins/AdvisoryCard';
import { ReserveButton } from '../components/bulletins/ReserveButton';
import { WeatherCard } from '../components/bulletins/WeatherCard';
import { ActionButton, ButtonRow, Notice, Page, Txt } from '../components/common';
import { CodePills } from '../components/park/CodePills';
import { ContentPending } from '../components/park/ContentPending';
import { FavouriteButton } from '../components/park/FavouriteButton';
import { ParkFacts } from '../components/park/ParkFacts';
import { ParkHero } from '../components/park/ParkHero';
import { ParkMaps } from '../components/park/ParkMaps';
import { ParkTrails } from '../components/park/ParkTrails';
import { UpcomingEvents } from '../components/park/UpcomingEvents';
import { ShareLinkButton } from '../components/sharing/ShareLinkButton';
import { useAdvisoriesInForce, usePark } from '../hooks/usePark';
import { useWords } from '../hooks/useWords';
import { driveTo } from '../services/parkContact';

export function ParkScreen({ route }: ScreenProps<'Park'>) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { parkId } = route.params;
  const park = usePark(parkId);
  const advisories = useAdvisoriesInForce().filter(advisory => advisory.parkId === null || advisory.parkId === parkId);
  if (!park) return <ContentPending />;
  const name = say.prose(park.name);
  const summary = say.prose(park.summary);
  const actions = (
    <>
      <ShareLinkButton kind="park" id={parkId} title={name} floating />
      <FavouriteButton parkId={parkId} />
    </>
  );
  return (
    <Page key={parkId} hero={<ParkHero park={park} />} actions={actions}>
      {advisories.map(advisory => (
        <AdvisoryCard key={advisory.id} advisory={advisory} />
      ))}
      {summary ? <Txt>{summary}</Txt> : null}
      <ButtonRow>
        <ActionButton
          icon="calendar-plus"
          label={t('parks.park.plan')}
          onPress={() => navigation.navigate('PlanTrip', { parkId })}
        />
        <ReserveButton park={park} />
      </ButtonRow>
      <ButtonRow>
        <ActionButton
          kind="outline"
          icon="map-outline"
          label={t('parks.park.openOnMap')}
          onPress={() => navigation.navigate('Map', { parkId })}
        />
        <ActionButton
          kind="outline"
          icon="directions"
          label={t('parks.park.directions')}
          onPress={() => driveTo(park, name)}
        />
      </ButtonRow>
      <WeatherCard parkId={parkId} />
      <CodePills title={t('parks.park.activities')} group="activity" codes={park.activities} />
      <ParkTrails parkId={parkId} />
      <ParkMaps park={park} />
      <UpcomingEvents parkId={parkId} />
      <ParkFacts park={park} />
      {park.sample && <Notice text={t('parks.park.sample')} />}
    </Page>
  );
}
