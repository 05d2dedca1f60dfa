// Above the tab bar: photos being added, or a draft that was left unsaved.
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { hasPhotos } from '../../services/waypoints/drafts';
import { useAppSelector } from '../../store/appStore';
import { selectDraftInReview, selectLibraryProgress } from '../../store/waypoints';
import { Strip } from '../common';
import { useFocusedScreen } from '../../hooks/useFocusedScreen';

const DRAFT_SCREENS = ['NewWaypoint', 'PlaceWaypoint', 'WaypointPhotos'];

export function WaypointStrip() {
  const { t } = useWords();
  const navigation = useNavigation();
  const progress = useAppSelector(selectLibraryProgress);
  const draft = useAppSelector(selectDraftInReview);
  const screen = useFocusedScreen();
  if (progress)
    return (
      <Strip
        tone="active"
        icon="image-multiple"
        text={t('waypoints.library.progress', { number: progress.done + 1, total: progress.total })}
      />
    );
  if (!draft || !hasPhotos(draft) || DRAFT_SCREENS.includes(screen ?? '')) return null;
  return (
    <Strip
      tone="active"
      icon="camera"
      text={t('waypoints.unsaved')}
      onPress={() => navigation.navigate('NewWaypoint')}
    />
  );
}
