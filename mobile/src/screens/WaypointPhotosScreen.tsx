// A waypoint's photos at full size, to swipe through and zoom.
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { GlyphButton, MissingPage, Page } from '../components/common';
import { Pager } from '../components/park/Pager';
import { ZoomView } from '../components/park/ZoomView';
import { files } from '../device/files';
import { useWords } from '../hooks/useWords';
import { waypointPhotoPath } from '../services/waypointFiles';
import { useAppSelector } from '../store/appStore';
import { selectDraftOrSaved } from '../store/waypoints';

export function WaypointPhotosScreen({ route: { params } }: ScreenProps<'WaypointPhotos'>) {
  const { t } = useWords();
  const photos = useAppSelector(state => selectDraftOrSaved(state, params.waypointId)?.photos);
  const [page, setPage] = useState(Math.max(0, photos?.findIndex(({ id }) => id === params.photoId) ?? 0));
  const [zoomed, setZoomed] = useState(false);
  if (!photos?.length) return <MissingPage />;
  const title = t('waypoints.photos.numbered', { number: page + 1, total: photos.length });
  const zoomButton = (
    <GlyphButton
      icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(zoomed ? 'parks.gallery.zoomOut' : 'parks.gallery.zoomIn')}
      onPress={() => setZoomed(!zoomed)}
    />
  );
  return (
    <Page fixed title={title} actions={zoomButton}>
      <Pager
        items={photos}
        page={page}
        onPageChange={setPage}
        locked={zoomed}
        style={styles.fill}
        renderPage={photo => (
          <ZoomView zoomed={zoomed && photo === photos[page]} onZoomChange={setZoomed}>
            <Image
              source={{ uri: files.uri(waypointPhotoPath(params.waypointId, photo.id)) }}
              resizeMode="contain"
              accessible
              aria-label={title}
              style={styles.fill}
            />
          </ZoomView>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
