// A photo just taken or chosen: one tap saves it, and everything else is optional.
import { NOTE_MAX, privacyOf } from '@guide/core/model';
import { firstCharacters } from '@guide/core/formats';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton, ButtonRow, GlyphButton, Group, Page, Waiting } from '../components/common';
import { PrivacyOptions } from '../components/sharing/PrivacyChoice';
import { PhotoStage } from '../components/waypoint/PhotoStage';
import { PlacePanel } from '../components/waypoint/PlacePanel';
import { WordFields, WordsForm } from '../components/waypoint/WordFields';
import { useWords } from '../hooks/useWords';
import { askYesOrNo, attempt, toast } from '../services/prompts';
import { shareWaypoint } from '../services/sharing/shareWaypoint';
import {
  addDraft,
  blankDraft,
  discardDraft,
  draftInReview,
  editDraft,
  hasPhotos,
  saveDraft,
  type WaypointDraft,
} from '../services/waypoints/drafts';
import { useAppSelector } from '../store/appStore';
import { selectDraftInReview } from '../store/waypoints';

function DraftForm({ draft }: { draft: WaypointDraft }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { waypoint } = draft;
  const { id, type, title, note } = waypoint;
  const { control, handleSubmit, watch } = useForm({
    resolver: valibotResolver(WordsForm),
    defaultValues: { type, title, note },
    mode: 'onChange',
  });

  // What is typed goes to disk as it is typed. A failure shows when Save is pressed.
  useEffect(
    () =>
      watch(
        typed =>
          void editDraft(id, { ...typed, note: firstCharacters(typed.note ?? '', NOTE_MAX) }).catch(() => undefined),
      ).unsubscribe,
    [watch, id],
  );

  const save = (thenShare: boolean) =>
    handleSubmit(async words => {
      await editDraft(id, { ...words, title: words.title ?? '' });
      const saved = await saveDraft(id);
      navigation.goBack();
      if (saved && thenShare) await shareWaypoint(saved);
      else toast(t('waypoints.saved'));
    });

  async function discard() {
    const question = {
      title: t('waypoints.discard'),
      body: t('waypoints.discardBody'),
      yes: t('common.discard.confirm'),
      destructive: true,
    };
    if (hasPhotos(draft) && !(await askYesOrNo(question))) return;
    await discardDraft(id);
    navigation.goBack();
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
      <WordFields control={control} createdAt={waypoint.createdAt} />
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
  const current = useAppSelector(selectDraftInReview);
  // The saved draft stays on screen while the screen slides away.
  const [draft, setDraft] = useState(current);
  if (current && current !== draft) setDraft(current);
  useEffect(() => void (draftInReview() ?? attempt(() => addDraft(blankDraft('review')))), []);
  if (draft) return <DraftForm key={draft.waypoint.id} draft={draft} />;
  return (
    <Page title={t('waypoints.new')}>
      <Waiting />
    </Page>
  );
}
