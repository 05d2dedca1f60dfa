// A waypoint's photos at full size, to swipe through and zoom.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MissingPage } from '../components/common';
import { PictureViewer } from '../components/park/PictureViewer';
import { useWords } from '../hooks/useWords';
import { useAppSelector } from '../store/appStore';
import { selectDraftOrSaved } from '../store/waypoints';
import { WaypointImage } from '../components/waypoint/WaypointImage';

export function WaypointPhotosScreen({ route: { params } }: ScreenProps<'WaypointPhotos'>) {
  const { t } = useWords();
  const photos = useAppSelector(state => selectDraftOrSaved(state, params.waypointId)?.photos);
  const [page, setPage] = useState(Math.max(0, photos?.findIndex(({ id }) => id === params.photoId) ?? 0));
  if (!photos?.length) return <MissingPage />;
  const title = t('waypoints.photos.numbered', { number: page + 1, total: photos.length });
  return (
    <PictureViewer
      title={title}
      items={photos}
      page={page}
      onPageChange={setPage}
      renderPicture={photo => (
        <WaypointImage
          full
          waypointId={params.waypointId}
          photoId={photo.id}
          resizeMode="contain"
          accessible
          aria-label={title}
          style={styles.fill}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
