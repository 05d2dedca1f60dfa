// What a GPX file holds, before it is kept.
import { walkAlongTrack } from '@guide/core/guidance';
import type { TracePoint } from '@guide/core/model';
import type { Received } from '@guide/core/visit';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { toast } from '../../services/prompts';
import { keepReceived, notYetKept } from '../../services/sharing/receiveFile';
import { figureItems } from '../../services/sharing/story';
import { TRACK_ICONS, WAYPOINT_ICONS } from '../../theme';
import { ActionButton, Figures, Group, ItemRow, Notice, Page, Panel, Txt } from '../common';
import { FollowButton } from '../guidance/FollowButton';
import { OutlineChart } from '../journal/OutlineChart';
import { RouteMap } from '../journal/RouteMap';

const LISTED_MAX = 20;

function ReceivedTrack({ track, outline }: { track: Received['tracks'][number]; outline?: TracePoint[] }) {
  const { say } = useWords();
  const { name, points } = track;
  const walk = useMemo(() => walkAlongTrack(points), [points]);
  return (
    <Panel>
      <ItemRow
        icon={TRACK_ICONS[track.activity]}
        title={name}
        details={dotted(say.code('track', track.activity), track.elapsedS > 0 && say.date(track.startedAt))}
      />
      <Figures items={figureItems(track, 0, say)} />
      {outline && <OutlineChart outline={outline} />}
      {walk && <FollowButton kind="outline" walk={{ name, ...walk }} />}
    </Panel>
  );
}

export function GpxPreview({ name, received, outline }: { name: string; received: Received; outline: TracePoint[] }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { tracks, waypoints } = received;
  const missing = useMemo(() => notYetKept(received), [received]);
  const isNew = missing.tracks.length + missing.waypoints.length > 0;

  async function keep() {
    await keepReceived(received);
    toast(t('sharing.receive.kept'));
    if (missing.tracks.length === 1)
      return navigation.dispatch(StackActions.replace('Track', { trackId: missing.tracks[0].id }));
    navigation.goBack();
    navigation.navigate('MyTrips', { section: missing.tracks.length ? 'tracks' : 'waypoints' });
  }

  const rest = (count: number) =>
    count > LISTED_MAX && <Txt variant="detail">{t('sharing.receive.more', { count: count - LISTED_MAX })}</Txt>;
  return (
    <Page
      title={t('sharing.receive.title')}
      footer={isNew && <ActionButton icon="tray-arrow-down" label={t('sharing.receive.keep')} onPress={keep} />}
    >
      <Txt variant="detail">{name}</Txt>
      {!isNew && <Notice tone="good" text={t('sharing.receive.alreadyKept')} />}
      <RouteMap outline={outline} waypoints={waypoints} label={t('sharing.receive.map')} />
      {tracks.slice(0, LISTED_MAX).map(track => (
        <ReceivedTrack key={track.id} track={track} outline={tracks.length === 1 ? outline : undefined} />
      ))}
      {rest(tracks.length)}
      {tracks.length > 0 && <Notice tone="warning" text={t('sharing.receive.notChecked')} />}
      {waypoints.length > 0 && (
        <Group title={t('journal.sections.waypoints')}>
          <Panel>
            {waypoints.slice(0, LISTED_MAX).map(({ id, title, note, type }) => (
              <ItemRow key={id} icon={WAYPOINT_ICONS[type]} title={title} details={note} />
            ))}
            {rest(waypoints.length)}
          </Panel>
        </Group>
      )}
    </Page>
  );
}
