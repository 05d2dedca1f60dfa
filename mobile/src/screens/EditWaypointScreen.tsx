// Changes a saved waypoint. Photos and the place change at once; words and time on Save.
import { PlainDateSchema, type Waypoint } from '@guide/core/model';
import { clockIn, dateIn, instantIn } from '@guide/core/time';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { ActionButton, BoundField, MissingPage, Page } from '../components/common';
import { PhotoStage } from '../components/waypoint/PhotoStage';
import { PlacePanel } from '../components/waypoint/PlacePanel';
import { WordFields, WordsForm } from '../components/waypoint/WordFields';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useWords } from '../hooks/useWords';
import { findPark, zoneOf } from '../services/catalog';
import { waypointRecords } from '../services/records';
import { defaultTitle } from '../services/waypoints/drafts';
import { useAppSelector } from '../store/appStore';
import { selectWaypoint } from '../store/waypoints';

const EditForm = v.object({
  ...WordsForm.entries,
  date: v.pipe(v.string(), v.trim(), PlainDateSchema),
  clock: v.pipe(
    v.string(),
    v.transform(text => text.trim().padStart(5, '0')),
    v.isoTime(),
  ),
});

function Editor({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { id, type, title, note, createdAt } = waypoint;
  const zone = zoneOf(findPark(waypoint.parkId));
  const when = { date: dateIn(Date.parse(createdAt), zone), clock: clockIn(Date.parse(createdAt), zone) };
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(EditForm),
    defaultValues: { type, title, note, ...when },
    mode: 'onTouched',
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({ date, clock, ...words }) => {
    const time =
      date === when.date && clock === when.clock ? createdAt : new Date(instantIn(date, clock, zone)).toISOString();
    await waypointRecords.update(id, {
      ...words,
      title: words.title ?? defaultTitle(words.type, time),
      createdAt: time,
    });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Page title={t('waypoints.edit')} footer={<ActionButton icon="check" label={t('common.save')} onPress={save} />}>
      <PhotoStage editing waypoint={waypoint} />
      <WordFields control={control} createdAt={createdAt} />
      <PlacePanel waypoint={waypoint} />
      <BoundField
        control={control}
        name="date"
        label={t('waypoints.fields.date')}
        invalid={t('waypoints.fields.badDate')}
        keyboardType="numbers-and-punctuation"
      />
      <BoundField
        control={control}
        name="clock"
        label={t('waypoints.fields.time')}
        invalid={t('waypoints.fields.badTime')}
        keyboardType="numbers-and-punctuation"
      />
    </Page>
  );
}

export function EditWaypointScreen({ route }: ScreenProps<'EditWaypoint'>) {
  const waypoint = useAppSelector(state => selectWaypoint(state, route.params.waypointId));
  return waypoint ? <Editor waypoint={waypoint} /> : <MissingPage />;
}
