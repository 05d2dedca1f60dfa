// A photo just taken or chosen: one tap saves it, and everything else is optional.
import { privacyOf, takenAt } from '@guide/core/model';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActionButton, ButtonRow, GlyphButton, Group, Page, Waiting } from '../components/common';
import { PrivacyOptions } from '../components/sharing/PrivacyChoice';
import { PhotoStage } from '../components/waypoint/PhotoStage';
import { PlacePanel } from '../components/waypoint/PlacePanel';
import { useWaypointForm } from '../components/waypoint/useWaypointForm';
import { TimeFields, WordFields } from '../components/waypoint/WordFields';
import { newId } from '../device/newId';
import { useWords } from '../hooks/useWords';
import { askYesOrNo, attempt, toast } from '../services/prompts';
import { shareWaypoint } from '../services/sharing/shareWaypoint';
import {
  addDraft,
  blankDraft,
  discardDraft,
  draftInReview,
  editDraft,
  findDraft,
  hasPhotos,
  saveDraft,
  waypointOf,
  type WaypointDraft,
} from '../services/waypoints/drafts';
import { dateWaypoint } from '../services/waypoints/placing';
import { useAppSelector } from '../store/appStore';
import { selectDraft } from '../store/waypoints';

function DraftForm({ draft }: { draft: WaypointDraft }) {
  const { t } = useWords();
  const waypoint = waypointOf(draft);
  const { id } = waypoint;
  const { control, handleSubmit, watch, typedTimeMs } = useWaypointForm(waypoint);

  // What is typed goes to disk as it is typed. A failure shows when Save is pressed.
  useEffect(
    () =>
      watch(({ type, title, note }) => void editDraft(id, { type, title, note }).catch(() => undefined)).unsubscribe,
    [watch, id],
  );

  const save = (thenShare: boolean) =>
    handleSubmit(
      async ({ date, clock, type, title = '', note }) => {
        const timeMs = typedTimeMs(date, clock);
        if (timeMs !== null) await dateWaypoint(id, timeMs);
        await editDraft(id, { type, title, note });
        const saved = await saveDraft(id);
        toast(t('waypoints.saved'));
        if (saved && thenShare) await shareWaypoint(saved);
      },
      () => toast(t('waypoints.fields.check')),
    );

  async function discard() {
    const question = {
      title: t('waypoints.discard'),
      body: t('waypoints.discardBody'),
      yes: t('common.discard.confirm'),
      destructive: true,
    };
    if (hasPhotos(draft) && !(await askYesOrNo(question))) return;
    await discardDraft(id);
  }

  const empty = !hasPhotos(draft) && waypoint.lat === null;
  return (
    <Page
      title={t('waypoints.new')}
      actions={<GlyphButton icon="close" label={t('waypoints.discard')} onPress={discard} />}
      footer={<ActionButton icon="check" label={t('common.save')} disabled={empty} onPress={save(false)} />}
    >
      <PhotoStage editing waypoint={waypoint} />
      <PlacePanel waypoint={waypoint} />
      {draft.undated && (
        <Group title={t('waypoints.fields.when')}>
          <TimeFields control={control} />
        </Group>
      )}
      <WordFields control={control} taken={takenAt(waypoint)} />
      <Group title={t('waypoints.share.title')}>
        <PrivacyOptions
          label={t('waypoints.share.title')}
          value={privacyOf(waypoint)}
          onChange={privacy => editDraft(id, { privacy })}
        />
        <ButtonRow>
          <ActionButton
            kind="outline"
            icon="share-variant"
            label={t('waypoints.share.saveAnd')}
            disabled={empty}
            onPress={save(true)}
          />
        </ButtonRow>
      </Group>
    </Page>
  );
}

export function NewWaypointScreen() {
  const { t } = useWords();
  const navigation = useNavigation();
  const [id] = useState(() => draftInReview()?.waypoint.id ?? newId());
  const current = useAppSelector(state => selectDraft(state, id));
  // The saved draft stays on screen while the screen slides away.
  const [draft, setDraft] = useState(current);
  if (current && current !== draft) setDraft(current);
  useEffect(() => void (findDraft(id) ?? attempt(() => addDraft(blankDraft('review', id)))), [id]);
  // It may have been saved or discarded here, in another tab, or by taking the next photo.
  const over = useIsFocused() && !!draft && !current;
  useEffect(() => void (over && navigation.goBack()), [over, navigation]);
  if (draft) return <DraftForm draft={draft} />;
  return (
    <Page title={t('waypoints.new')}>
      <Waiting />
    </Page>
  );
}
