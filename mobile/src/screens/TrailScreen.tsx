// One trail: where it goes, how hard it is, who may use it, and where to park.
import type { Advisory } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { AdvisoryCard } from '../components/bulletins/AdvisoryCard';
import { ButtonRow, Group, ItemCard, Page, Pill, PillRow, Txt } from '../components/common';
import { FollowButton } from '../components/guidance/FollowButton';
import { ContentPending } from '../components/park/ContentPending';
import { parkKind } from '../components/park/parkLabels';
import { ParkThumb } from '../components/park/ParkThumb';
import { ShareLinkButton } from '../components/sharing/ShareLinkButton';
import { NearestParking } from '../components/trail/NearestParking';
import { TrailFigures } from '../components/trail/TrailFigures';
import { closureLabel, difficultyLabel } from '../components/trail/trailLabels';
import { TrailMap } from '../components/trail/TrailMap';
import { AddToTripButton } from '../components/trip/AddToTripButton';
import { useAdvisoriesInForce, useClosedTrailIds, usePark } from '../hooks/usePark';
import { useTrail } from '../hooks/useTrail';
import { useWords } from '../hooks/useWords';

export function TrailScreen({ route: { params } }: ScreenProps<'Trail'>) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { trail, segments, route, parking } = useTrail(params.trailId);
  const park = usePark(trail?.parkId);
  const closedIds = useClosedTrailIds();
  const advisories = useAdvisoriesInForce();
  if (!trail || !park) return <ContentPending />;
  const closure = closureLabel(trail, closedIds);
  const bearsOnTrail = ({ parkId, severity, closedTrailIds }: Advisory) =>
    closedTrailIds.length > 0
      ? closedTrailIds.some(id => trail.segmentIds.includes(id))
      : severity !== 'info' && (parkId ?? park.id) === park.id;
  return (
    <Page title={trail.name} actions={<ShareLinkButton kind="trail" id={trail.id} title={trail.name} />}>
      {advisories.filter(bearsOnTrail).map(advisory => (
        <AdvisoryCard key={advisory.id} advisory={advisory} />
      ))}
      <TrailMap trail={trail} segments={segments} route={route} lot={parking?.lot} />
      <PillRow>
        {closure && <Pill icon="cancel" label={closure} />}
        <Pill icon="signal-cellular-2" label={difficultyLabel(trail, say)} />
        {trail.loop && <Pill icon="sync" label={t('search.wish.loop')} />}
        {trail.blaze ? (
          <Pill icon="sign-direction" label={t('parks.trail.blaze', { colour: say.code('blaze', trail.blaze) })} />
        ) : null}
      </PillRow>
      <TrailFigures trail={trail} route={route} />
      <ButtonRow>
        {route && !closure && <FollowButton walk={{ ...route, name: trail.name }} />}
        <AddToTripButton stop={{ kind: 'trail', id: trail.id }} />
      </ButtonRow>
      <Group title={t('parks.trail.uses')}>
        {trail.uses.length === 0 ? (
          <Txt tone="secondary">{t('parks.trail.usesUnknown')}</Txt>
        ) : (
          <PillRow>
            {trail.uses.map(use => (
              <Pill key={use} icon="check" label={say.code('use', use)} />
            ))}
          </PillRow>
        )}
      </Group>
      {parking !== undefined && (
        <Group title={t('parks.trail.parking')}>
          {parking ? <NearestParking parking={parking} /> : <Txt tone="secondary">{t('parks.trail.noParking')}</Txt>}
        </Group>
      )}
      <Group title={t('parks.trail.inPark')}>
        <ItemCard
          title={say.prose(park.name)}
          details={parkKind(park, say)}
          leading={<ParkThumb parkId={park.id} />}
          onPress={() => navigation.navigate('Park', { parkId: park.id })}
        />
      </Group>
    </Page>
  );
}
