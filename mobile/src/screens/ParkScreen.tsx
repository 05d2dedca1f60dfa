// Everything about one park.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AdvisoryCard } from '../components/bulletins/AdvisoryCard';
import { ReserveButton } from '../components/bulletins/ReserveButton';
import { WeatherCard } from '../components/bulletins/WeatherCard';
import { ActionButton, ButtonRow, Notice, Page, Txt } from '../components/common';
import { PackButton } from '../components/packs/PackButton';
import { AfterFirstFrame } from '../components/common/AfterFirstFrame';
import { CodePills } from '../components/park/CodePills';
import { ClosuresUnknown, ContentPending } from '../components/park/ContentPending';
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
import { useAppSelector } from '../store/appStore';
import { selectGuideInfo } from '../store/catalogSelectors';

export function ParkScreen({ route }: ScreenProps<'Park'>) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { parkId } = route.params;
  const guide = useAppSelector(selectGuideInfo);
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
    <Page key={parkId} title={name} hero={<ParkHero park={park} />} actions={actions}>
      <ClosuresUnknown />
      {advisories.map(advisory => (
        <AdvisoryCard key={advisory.id} advisory={advisory} />
      ))}
      {summary ? <Txt>{summary}</Txt> : null}
      {guide.sample && !park.sample && <Txt variant="small">{t('parks.park.unverified')}</Txt>}
      <ButtonRow style={styles.fromTop}>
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
      <PackButton parkId={parkId} />
      <AfterFirstFrame>
        <WeatherCard parkId={parkId} />
        <CodePills title={t('parks.park.activities')} group="activity" codes={park.activities} />
        <ParkTrails parkId={parkId} />
        <ParkMaps park={park} />
        <UpcomingEvents parkId={parkId} />
        <ParkFacts park={park} />
        <ActionButton
          kind="quiet"
          icon="compare-horizontal"
          label={t('parks.park.compare')}
          onPress={() => navigation.navigate('Compare', { parkIds: parkId })}
        />
        {park.sample && <Notice text={t('parks.park.sample')} />}
      </AfterFirstFrame>
    </Page>
  );
}

// The note under a disabled Reserve must not stretch the button beside it.
const styles = StyleSheet.create({ fromTop: { alignItems: 'flex-start' } });
