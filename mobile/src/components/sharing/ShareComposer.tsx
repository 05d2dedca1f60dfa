// The Share screen's body: a preview, the choices that shape it, and the ways to send it.
import { useState } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useShareDraft } from '../../hooks/useShareDraft';
import { useWords } from '../../hooks/useWords';
import { copyText } from '../../services/copyText';
import type { OnProgress } from '../../services/inSlices';
import type { Draft, DraftChoices } from '../../services/sharing/draft';
import { shareOut, type OutgoingFile } from '../../services/sharing/shareOut';
import { storyCaption } from '../../services/sharing/shareWaypoint';
import { gpxFile, kmzFile, pageFile, pictureFile } from '../../services/sharing/storyFiles';
import type { Subject } from '../../services/sharing/subjects';
import type { PictureShape } from '../../services/studio/studioProtocol';
import { ActionButton, CheckRow, Choice, Failure, Group, ItemCard, Page } from '../common';
import { PicturePreview } from './PicturePreview';
import { PlaceOptions } from './PlaceOptions';
import { PrivacyChoice } from './PrivacyChoice';
import { WorkMeter } from './WorkMeter';

const SHAPES = [
  { value: 'square', icon: 'crop-square' },
  { value: 'story', icon: 'crop-portrait' },
  { value: 'wide', icon: 'crop-landscape' },
] as const;

type FileMaker = (draft: Draft, onProgress: OnProgress) => OutgoingFile;

export function ShareComposer({ subject }: { subject: Subject }) {
  const { t } = useWords();
  const { kind } = subject.heading;
  const [shape, setShape] = useState<PictureShape>('square');
  const [choices, setChoices] = useState<DraftChoices>({
    limit: 'exact',
    trimEnds: true,
    leftOutIds: subject.leftOutIds,
  });
  const [attachGpx, setAttachGpx] = useState(subject.tracks.length > 0);
  const { draft, picture, progress, error, retry } = useShareDraft(subject, choices, shape);
  const sending = useProgress();

  // The controls follow the last finished draft, so that they do not jump while the next is made.
  const [last, setLast] = useState(draft);
  if (draft && draft !== last) setLast(draft);
  const shown = last?.story.shown;
  const hasPlaces = !!last?.map;

  const send = (...makers: FileMaker[]) =>
    draft &&
    sending.run(onProgress =>
      shareOut({
        title: draft.story.title,
        text: storyCaption(draft.story),
        files: makers.map(make => make(draft, onProgress)),
        sources: draft.sources,
      }),
    );
  const sendPicture = () =>
    picture && send(ready => pictureFile(ready, picture), ...(attachGpx && hasPlaces ? [gpxFile] : []));
  const copyCaption = () => draft && copyText(storyCaption(draft.story));

  const footer = (
    <>
      <WorkMeter progress={sending.progress} label={t('sharing.preparing')} />
      <ActionButton
        icon="share-variant"
        label={t('common.share')}
        disabled={!picture || sending.progress !== null}
        onPress={sendPicture}
      />
    </>
  );
  return (
    <Page title={t(`sharing.title.${kind}`)} footer={footer}>
      {error ? (
        <Failure error={error} onRetry={retry} />
      ) : (
        <PicturePreview path={picture} shape={shape} title={last?.story.title ?? ''} progress={progress} />
      )}
      <Choice
        label={t('sharing.shape.label')}
        options={SHAPES.map(option => ({ ...option, label: t(`sharing.shape.${option.value}`) }))}
        value={shape}
        onChange={setShape}
      />
      {kind === 'waypoint' ? (
        <Group title={t('sharing.place.waypoint')}>
          <PrivacyChoice waypoint={subject.waypoints[0]} />
        </Group>
      ) : (
        <PlaceOptions
          subject={subject}
          shown={shown}
          choices={choices}
          onChange={change => setChoices({ ...choices, ...change })}
        />
      )}
      {hasPlaces && (
        <CheckRow
          label={t(shown?.tracks.length ? 'sharing.gpx.attachTrack' : 'sharing.gpx.attachPlaces')}
          details={shown?.timesWithheld ? t('sharing.gpx.noTimes') : undefined}
          checked={attachGpx}
          onChange={setAttachGpx}
        />
      )}
      {last && (
        <Group title={t('sharing.other.title')}>
          {kind !== 'waypoint' && (
            <ItemCard
              icon="web"
              title={t('sharing.other.page')}
              details={t('sharing.other.pageWhy')}
              onPress={() => send(pageFile)}
            />
          )}
          {hasPlaces && (
            <ItemCard
              icon="earth"
              title={t('sharing.other.kmz')}
              details={t('sharing.other.kmzWhy')}
              onPress={() => send(kmzFile)}
            />
          )}
          {hasPlaces && (
            <ItemCard
              icon="map-marker-path"
              title={t('sharing.other.gpx')}
              details={t('sharing.other.gpxWhy')}
              onPress={() => send(gpxFile)}
            />
          )}
          <ItemCard
            icon="content-copy"
            title={t('sharing.other.caption')}
            details={t('sharing.other.captionWhy')}
            trailing={null}
            onPress={copyCaption}
          />
        </Group>
      )}
    </Page>
  );
}
