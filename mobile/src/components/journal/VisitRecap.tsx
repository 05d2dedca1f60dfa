// A visit's page, built from its tracks and waypoints.
import type { Visit } from '@guide/core/visit';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit/array/xor';
import { useLoaded } from '../../hooks/useLoaded';
import { useVisitHeading } from '../../hooks/useVisitHeading';
import { useWords } from '../../hooks/useWords';
import { loadRecap } from '../../services/journal/recap';
import { editVisit } from '../../services/journal/visitEdits';
import { figureItems } from '../../services/sharing/story';
import {
  ActionButton,
  Failure,
  Figures,
  GlyphButton,
  Group,
  Page,
  Panel,
  Pill,
  PillRow,
  Txt,
  useSheet,
  Waiting,
} from '../common';
import { TrackCard } from '../recording/TrackCard';
import { PhotoChooser } from '../sharing/PhotoChooser';
import { TripCard } from '../trip/TripCard';
import { OutlineChart } from './OutlineChart';
import { RouteMap } from './RouteMap';
import { SightGrid } from './SightGrid';
import { VisitCover } from './VisitCover';
import { VisitEditSheet } from './VisitEditSheet';

export function VisitRecap({ visit }: { visit: Visit }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const [editor, chooser] = [useSheet(), useSheet()];
  const { title, subtitle, edits, waypoints, totals } = useVisitHeading(visit);
  const trackIds = visit.tracks.map(track => track.id).join();
  // A saved track's points never change.
  const { value: recap, error, loading, retry } = useLoaded(() => loadRecap(visit.tracks), [trackIds]);
  const figures = figureItems(totals.distanceM > 0 ? totals : null, totals.photos, say);
  const openMap = () =>
    navigation.navigate('Map', visit.tracks.length ? { trackId: visit.tracks[0].id } : { waypointId: waypoints[0].id });

  return (
    <Page
      hero={
        <VisitCover large waypoints={waypoints} parkId={visit.parkIds[0]}>
          <Txt variant="display">{title}</Txt>
          <Txt variant="detail" tone="text">
            {subtitle}
          </Txt>
        </VisitCover>
      }
      actions={<GlyphButton floating icon="pencil" label={t('journal.visit.edit')} onPress={editor.open} />}
      footer={
        <ActionButton
          icon="share-variant"
          label={t('journal.visit.share')}
          onPress={() => navigation.navigate('Share', { kind: 'visit', id: visit.id })}
        />
      }
    >
      {edits.note ? <Txt>{edits.note}</Txt> : null}
      {loading && <Waiting />}
      {!!error && <Failure error={error} onRetry={retry} />}
      {recap && (
        <RouteMap outline={recap.outline} waypoints={waypoints} label={t('sharing.story.map')} onPress={openMap} />
      )}
      {figures.length > 0 && (
        <Panel>
          <Figures items={figures} />
          {recap && <OutlineChart outline={recap.outline} />}
        </Panel>
      )}
      {!edits.note && (
        <ActionButton
          kind="outline"
          icon="note-edit-outline"
          label={t('journal.visit.addNote')}
          onPress={editor.open}
        />
      )}
      {!!recap?.trailNames.length && (
        <Group title={t('sharing.story.trails')}>
          <PillRow>
            {recap.trailNames.map(name => (
              <Pill key={name} icon="sign-direction" label={name} />
            ))}
          </PillRow>
        </Group>
      )}
      {visit.waypoints.length > 0 && (
        <Group title={t('sharing.story.seen')} action={{ label: t('sharing.photos.choose'), onPress: chooser.open }}>
          <SightGrid waypoints={waypoints} manyDays={visit.startDate !== visit.endDate} />
          <Txt variant="small">{t('journal.visit.ownView')}</Txt>
        </Group>
      )}
      {visit.tracks.length > 0 && (
        <Group title={t('journal.sections.tracks')}>
          {visit.tracks.map(track => (
            <TrackCard key={track.id} track={track} />
          ))}
        </Group>
      )}
      {visit.trip && (
        <Group title={t('journal.visit.fromPlan')}>
          <TripCard trip={visit.trip} />
        </Group>
      )}
      <VisitEditSheet {...editor.props} visitId={visit.id} title={title} note={edits.note} />
      <PhotoChooser
        {...chooser.props}
        waypoints={visit.waypoints}
        leftOutIds={edits.leftOutIds}
        onToggle={id => editVisit(visit.id, latest => ({ leftOutIds: xor(latest.leftOutIds, [id]) }))}
      />
    </Page>
  );
}
