// A saved track's map, figures, profile, splits and waypoints.
import { walkAlongTrack } from '@guide/core/guidance';
import type { TracePoint, Track } from '@guide/core/model';
import { trackProfile, trackSplits } from '@guide/core/track';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { zoneOf } from '../../services/catalog';
import { useAppSelector } from '../../store/appStore';
import { selectWaypoints } from '../../store/recordSelectors';
import { TRACK_ICONS } from '../../theme';
import { ActionButton, ButtonRow, Figures, Group, HeightChart, ItemRow, Notice, Panel } from '../common';
import { FollowButton } from '../guidance/FollowButton';
import { RouteMap } from '../journal/RouteMap';
import { WaypointCard } from '../waypoint/WaypointCard';
import { SplitsTable } from './SplitsTable';

export function TrackDetail({ track, points }: { track: Track; points: readonly TracePoint[] }) {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const { id, name, activity, distanceM, elapsedS, movingS, climbM } = track;
  const park = usePark(track.parkId);
  const waypoints = useAppSelector(
    state => selectWaypoints(state).filter(waypoint => waypoint.trackId === id),
    shallowEqual,
  );
  const { profile, walk } = useMemo(() => ({ profile: trackProfile(points), walk: walkAlongTrack(points) }), [points]);
  const splits = useMemo(() => trackSplits(points, say.longUnitM), [points, say.longUnitM]);

  const timed = elapsedS > 0 || !track.imported;
  const pace =
    activity === 'bike'
      ? { value: say.speed(movingS > 0 ? distanceM / movingS : 0), label: t('recording.track.speed') }
      : { value: say.pace(distanceM, movingS), label: t('recording.track.pace') };
  const figures = [
    { value: say.distance(distanceM), label: t('common.stats.distance') },
    timed && { value: say.stopwatch(elapsedS), label: t('common.stats.time') },
    timed && { value: say.stopwatch(movingS), label: t('recording.track.moving') },
    timed && pace,
    points.some(point => point.alt !== null) && { value: say.height(climbM), label: t('common.stats.climb') },
  ];
  return (
    <>
      {points.length === 0 && <Notice text={t('recording.track.noPoints')} />}
      <RouteMap
        outline={points}
        waypoints={waypoints}
        label={t('recording.track.map', { name })}
        onPress={() => navigate('Map', { trackId: id })}
      />
      <Panel>
        <ItemRow
          icon={TRACK_ICONS[activity]}
          title={dotted(say.code('track', activity), park && say.parkName(park))}
          details={dotted(
            timed && say.dateTime(track.startedAt, park && zoneOf(park)),
            track.imported && t('recording.track.imported'),
          )}
        />
        <Figures items={figures.filter(item => !!item)} />
      </Panel>
      <ButtonRow>
        <ActionButton
          icon="share-variant"
          label={t('common.share')}
          onPress={() => navigate('Share', { kind: 'track', id })}
        />
        {walk && <FollowButton kind="outline" walk={{ name, ...walk }} />}
      </ButtonRow>
      {profile.length > 1 && (
        <Group title={t('recording.track.profile')}>
          <Panel>
            <HeightChart samples={profile} height={90} />
          </Panel>
        </Group>
      )}
      {movingS > 0 && splits.length > 0 && (
        <Group title={t('recording.track.splits')}>
          <SplitsTable splits={splits} asSpeed={activity === 'bike'} />
        </Group>
      )}
      {waypoints.length > 0 && (
        <Group title={t('recording.track.waypoints')}>
          {waypoints.map(waypoint => (
            <WaypointCard key={waypoint.id} waypoint={waypoint} />
          ))}
        </Group>
      )}
    </>
  );
}
