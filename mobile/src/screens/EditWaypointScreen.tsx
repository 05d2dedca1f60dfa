// Changes a saved waypoint. Photos and the place change at once; words and time on Save.
import { takenAt, type Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, MissingPage, Page } from '../components/common';
import { PhotoStage } from '../components/waypoint/PhotoStage';
import { PlacePanel } from '../components/waypoint/PlacePanel';
import { useWaypointForm } from '../components/waypoint/useWaypointForm';
import { TimeFields, WordFields } from '../components/waypoint/WordFields';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useWords } from '../hooks/useWords';
import { toast } from '../services/prompts';
import { waypointRecords } from '../services/records';
import { defaultTitle } from '../services/waypoints/drafts';
import { dateWaypoint } from '../services/waypoints/placing';
import { useAppSelector } from '../store/appStore';
import { selectWaypoint } from '../store/waypoints';

function Editor({ waypoint }: { waypoint: Waypoint }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { control, handleSubmit, formState, typedTimeMs } = useWaypointForm(waypoint);
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(
    async ({ date, clock, type, title, note }) => {
      const timeMs = typedTimeMs(date, clock);
      if (timeMs !== null) await dateWaypoint(waypoint.id, timeMs);
      await waypointRecords.update(waypoint.id, latest => ({
        type,
        note,
        title: title ?? defaultTitle(type, takenAt(latest)),
      }));
      allowLeaving();
      navigation.goBack();
    },
    () => toast(t('waypoints.fields.check')),
  );

  return (
    <Page title={t('waypoints.edit')} footer={<ActionButton icon="check" label={t('common.save')} onPress={save} />}>
      <PhotoStage editing waypoint={waypoint} />
      <WordFields control={control} taken={takenAt(waypoint)} />
      <PlacePanel waypoint={waypoint} />
      <TimeFields control={control} />
    </Page>
  );
}

export function EditWaypointScreen({ route }: ScreenProps<'EditWaypoint'>) {
  const waypoint = useAppSelector(state => selectWaypoint(state, route.params.waypointId));
  return waypoint ? <Editor waypoint={waypoint} /> : <MissingPage />;
}
