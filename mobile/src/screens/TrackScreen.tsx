// Track Detail.
import { useNavigation } from '@react-navigation/native';
import { BackupMark } from '../components/account/BackupMark';
import {
  ActionButton,
  Failure,
  GlyphButton,
  MissingPage,
  Page,
  RenameSheet,
  useSheet,
  Waiting,
} from '../components/common';
import { TrackDetail } from '../components/recording/TrackDetail';
import { readPoints } from '../db/pointsTable';
import { useLoaded } from '../hooks/useLoaded';
import { useWords } from '../hooks/useWords';
import { askToDelete } from '../services/prompts';
import { trackRecords } from '../services/records';
import { useAppSelector } from '../store/appStore';
import { selectTracks } from '../store/recordSelectors';

export function TrackScreen({ route }: ScreenProps<'Track'>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { trackId } = route.params;
  const track = useAppSelector(state => selectTracks(state).find(({ id }) => id === trackId));
  const points = useLoaded(() => readPoints(trackId), [trackId]);
  const rename = useSheet();
  if (!track) return <MissingPage />;

  const remove = async () => {
    if (!(await askToDelete(track.name, t('recording.track.deleteBody')))) return;
    await trackRecords.remove(trackId);
    navigation.goBack();
  };
  return (
    <Page
      title={track.name}
      actions={<GlyphButton icon="pencil-outline" label={t('common.rename')} onPress={rename.open} />}
    >
      {points.loading && <Waiting />}
      {points.error !== undefined && <Failure error={points.error} onRetry={points.retry} />}
      {points.value && <TrackDetail track={track} points={points.value} />}
      <BackupMark record={track} />
      <ActionButton kind="quietDestructive" icon="trash-can-outline" label={t('common.delete')} onPress={remove} />
      <RenameSheet {...rename.props} name={track.name} onSave={name => trackRecords.update(trackId, { name })} />
    </Page>
  );
}
