// One saved waypoint: its photos, its place, and sharing.
import { bboxAround } from '@guide/core/geo';
import { isPlaced, type Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { BackupMark } from '../components/account/BackupMark';
import {
  ActionButton,
  ButtonRow,
  GlyphButton,
  Group,
  ItemCard,
  MissingPage,
  Notice,
  Page,
  Txt,
} from '../components/common';
import { GuideButton } from '../components/guidance/GuideButton';
import { MapPreview } from '../components/map/MapPreview';
import { waypointPin } from '../components/map/sceneParts';
import { PrivacyChoice } from '../components/sharing/PrivacyChoice';
import { AddToTripButton } from '../components/trip/AddToTripButton';
import { PhotoStage } from '../components/waypoint/PhotoStage';
import { PlacePanel } from '../components/waypoint/PlacePanel';
import { useWords } from '../hooks/useWords';
import { dotted } from '../i18n/wording';
import { findPark, zoneOf } from '../services/catalog';
import { copyText } from '../services/copyText';
import { askToDelete } from '../services/prompts';
import { waypointRecords } from '../services/records';
import { shareWaypoint, waypointCaption } from '../services/sharing/shareWaypoint';
import { useAppSelector } from '../store/appStore';
import { selectTracks, selectTrips } from '../store/recordSelectors';
import { selectWaypoint } from '../store/waypoints';
import { TRACK_ICONS } from '../theme';

const PREVIEW_REACH_M = 300;

function Whereabouts({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const track = useAppSelector(state => selectTracks(state).find(({ id }) => id === waypoint.trackId));
  const trip = useAppSelector(state => selectTrips(state).find(({ id }) => id === waypoint.tripId));
  const layers = useMemo(() => [{ id: 'waypoint', pins: [waypoint].filter(isPlaced).map(waypointPin) }], [waypoint]);
  return (
    <Group title={t('waypoints.place.title')}>
      <PlacePanel waypoint={waypoint} />
      {isPlaced(waypoint) && (
        <>
          <MapPreview
            layers={layers}
            bbox={bboxAround(waypoint, PREVIEW_REACH_M)}
            height={170}
            label={t('waypoints.place.map')}
            onPress={() => navigate('Map', { waypointId: waypoint.id })}
          />
          <ButtonRow>
            <AddToTripButton stop={{ kind: 'waypoint', id: waypoint.id }} />
            <GuideButton kind="outline" target={{ name: waypoint.title, lat: waypoint.lat, lng: waypoint.lng }} />
          </ButtonRow>
        </>
      )}
      {track && (
        <ItemCard
          icon={TRACK_ICONS[track.activity]}
          title={track.name}
          onPress={() => navigate('Track', { trackId: track.id })}
        />
      )}
      {trip && <ItemCard icon="tent" title={trip.name} onPress={() => navigate('Trip', { tripId: trip.id })} />}
    </Group>
  );
}

export function WaypointScreen({ route }: ScreenProps<'Waypoint'>) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const waypoint = useAppSelector(state => selectWaypoint(state, route.params.waypointId));
  if (!waypoint) return <MissingPage />;
  const { id, title, type, note, createdAt, undated } = waypoint;
  const zone = zoneOf(findPark(waypoint.parkId));
  const edit = () => navigation.navigate('EditWaypoint', { waypointId: id });

  async function remove() {
    if (!(await askToDelete(title, t('waypoints.deleteBody')))) return;
    await waypointRecords.remove(id);
    navigation.goBack();
  }

  return (
    <Page title={title} actions={<GlyphButton icon="pencil" label={t('waypoints.edit')} onPress={edit} />}>
      <PhotoStage waypoint={waypoint} />
      <Txt variant="detail">
        {dotted(say.code('waypoint', type), ...(undated ? [] : [say.date(createdAt, zone), say.time(createdAt, zone)]))}
      </Txt>
      {undated && (
        <Notice
          icon="calendar-question"
          text={t('waypoints.fields.when')}
          action={{ label: t('waypoints.addDate'), onPress: edit }}
        />
      )}
      <BackupMark record={waypoint} />
      {note ? <Txt selectable>{note}</Txt> : null}
      <Group title={t('waypoints.share.title')}>
        <PrivacyChoice waypoint={waypoint} />
        <ActionButton icon="share-variant" label={t('common.share')} onPress={() => shareWaypoint(waypoint)} />
        <ButtonRow>
          <ActionButton
            kind="outline"
            label={t('waypoints.share.copyCaption')}
            onPress={() => copyText(waypointCaption(waypoint))}
          />
          <ActionButton
            kind="outline"
            label={t('waypoints.share.picture')}
            onPress={() => navigation.navigate('Share', { kind: 'waypoint', id })}
          />
        </ButtonRow>
      </Group>
      <Whereabouts waypoint={waypoint} />
      <ActionButton kind="quietDestructive" icon="trash-can-outline" label={t('common.delete')} onPress={remove} />
    </Page>
  );
}
