// The bottom card for whatever is picked on the Map tab.
import { bearingBetween, coordinateText, metresBetween } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useAdvisoriesInForce } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { FACILITY_LOOKS, TRACK_ICONS, WAYPOINT_ICONS } from '../../theme';
import { ActionButton, ButtonRow, Txt } from '../common';
import { GuideButton } from '../guidance/GuideButton';
import { PlaceCard } from '../map/PlaceCard';
import { trailFacts } from '../trail/trailLabels';
import { AddToTripButton } from '../trip/AddToTripButton';
import { WaypointThumb } from '../waypoint/WaypointThumb';
import type { Picked } from './picked';

interface PickedCardProps {
  picked: Picked;
  /** The visitor's position. */
  from: LatLng | null;
  onClose(): void;
}

export function PickedCard({ picked, from, onClose }: PickedCardProps) {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const advisories = useAdvisoriesInForce();
  const away = (place: LatLng) => from && t('map.card.away', { distance: say.distance(metresBetween(from, place)) });
  const guide = (name: string, { lat, lng }: LatLng) => <GuideButton target={{ name, lat, lng }} />;
  const details = (onPress: () => void, label: string = t('map.card.details')) => (
    <ActionButton kind="outline" label={label} onPress={onPress} />
  );

  switch (picked.kind) {
    case 'park': {
      const { park } = picked;
      return (
        <PlaceCard
          icon="pine-tree"
          title={say.parkName(park)}
          details={dotted(say.code('region', park.region), away(park))}
          onClose={onClose}
        >
          <ButtonRow>
            {details(() => navigate('Park', { parkId: park.id }), t('map.card.openPark'))}
            {park.trailIds.length > 0 && (
              <ActionButton label={t('map.card.showTrails')} onPress={() => navigate('Map', { parkId: park.id })} />
            )}
          </ButtonRow>
        </PlaceCard>
      );
    }
    case 'facility': {
      const { facility } = picked;
      const name = say.facilityName(facility);
      return (
        <PlaceCard
          icon={FACILITY_LOOKS[facility.type].icon}
          title={name}
          details={dotted(facility.name && say.code('facility', facility.type), away(facility))}
          onClose={onClose}
        >
          <ButtonRow>
            <AddToTripButton stop={{ kind: 'facility', id: facility.id }} />
            {guide(name, facility)}
          </ButtonRow>
        </PlaceCard>
      );
    }
    case 'waypoint': {
      const { waypoint } = picked;
      return (
        <PlaceCard
          leading={<WaypointThumb waypoint={waypoint} size={56} />}
          icon={WAYPOINT_ICONS[waypoint.type]}
          title={waypoint.title}
          details={dotted(!waypoint.undated && say.day(waypoint.createdAt), away(waypoint))}
          onClose={onClose}
        >
          <ButtonRow>
            {details(() => navigate('Waypoint', { waypointId: waypoint.id }))}
            {guide(waypoint.title, waypoint)}
          </ButtonRow>
        </PlaceCard>
      );
    }
    case 'trail': {
      const { trail, segments, listed, place } = picked;
      const name = say.trailName(segments[0]);
      const closure = advisories.find(advisory => advisory.closedTrailIds.some(id => trail.segmentIds.includes(id)));
      const blaze = trail.blaze && t('map.card.blaze', { colour: say.code('blaze', trail.blaze) });
      return (
        <PlaceCard
          icon="map-marker-path"
          title={name}
          details={segments[0].kind === 'road' ? t('map.legend.road') : dotted(trailFacts(trail, say), blaze)}
          onClose={onClose}
        >
          {closure && (
            <Txt variant="detail" tone="destructiveText">
              {dotted(t('map.legend.closed'), say.prose(closure.title))}
            </Txt>
          )}
          <ButtonRow>
            {listed && details(() => navigate('Trail', { trailId: trail.id }))}
            {guide(name, place)}
          </ButtonRow>
        </PlaceCard>
      );
    }
    case 'track': {
      const { track } = picked;
      return (
        <PlaceCard
          icon={TRACK_ICONS[track.activity]}
          title={track.name}
          details={dotted(say.day(track.startedAt), say.distance(track.distanceM))}
          onClose={onClose}
        >
          {details(() => navigate('Track', { trackId: track.id }))}
        </PlaceCard>
      );
    }
    case 'point': {
      const { place, name } = picked;
      const measure = from && {
        distance: say.distance(metresBetween(from, place)),
        direction: say.direction(bearingBetween(from, place)),
      };
      const straight = measure ? t('map.card.straight', measure) : t('map.card.noPosition');
      return (
        <PlaceCard
          icon="ruler"
          title={name ?? straight}
          details={dotted(name && straight, coordinateText(place))}
          onClose={onClose}
        >
          {guide(name ?? t('map.card.point'), place)}
        </PlaceCard>
      );
    }
  }
}
