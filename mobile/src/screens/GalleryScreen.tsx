// A park's pictures, or its printed maps, at full size.
import { isScenery } from '@guide/core/model';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlyphButton, Picture, Txt } from '../components/common';
import { ContentPending } from '../components/park/ContentPending';
import { PictureViewer } from '../components/park/PictureViewer';
import { useOnline } from '../hooks/useOnline';
import { usePark } from '../hooks/usePark';
import { useTextScale } from '../hooks/useTextRoom';
import { useWords } from '../hooks/useWords';
import { dotted } from '../i18n/wording';
import { savedPicturePath } from '../services/pictureCache';
import { useAppSelector } from '../store/appStore';
import { selectParkPhotos } from '../store/catalogSelectors';
import { space } from '../theme';

/** The same for every picture, so that none moves as the captions change. */
const CAPTION_HEIGHT = 120;

export function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { t, say } = useWords();
  const textScale = useTextScale();
  const online = useOnline();
  const park = usePark(route.params.parkId);
  const all = useAppSelector(state => selectParkPhotos(state, park?.id));
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const photo = all.find(({ id }) => id === photoId) ?? all[0];
  if (!park || !photo) return <ContentPending />;

  const photos = all.filter(other => isScenery(other) === isScenery(photo));
  const page = photos.indexOf(photo);
  const turnTo = (next: number) => setPhotoId(photos[next].id);
  const caption = say.prose(photo.caption);

  return (
    <PictureViewer
      title={say.prose(park.name)}
      items={photos}
      page={page}
      onPageChange={turnTo}
      renderPicture={item => (
        <Picture
          picture={item}
          width={1600}
          fit="contain"
          label={say.prose(item.caption) || t(`parks.gallery.${item.kind}`)}
          style={styles.fill}
        />
      )}
    >
      <View style={[styles.foot, { height: CAPTION_HEIGHT * textScale }]}>
        {photos.length > 1 && (
          <GlyphButton
            icon="chevron-left"
            label={t('parks.gallery.previous')}
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
        )}
        <ScrollView focusable style={styles.caption} contentContainerStyle={styles.words}>
          {caption ? <Txt centred>{caption}</Txt> : null}
          <Txt variant="small" centred>
            {dotted(
              t(`parks.gallery.${photo.kind}`),
              t('parks.pageOf', { number: page + 1, total: photos.length }),
              photo.credit && t('parks.gallery.credit', { name: photo.credit }),
            )}
          </Txt>
          {!online && !savedPicturePath(photo.url, 800) && (
            <Txt variant="small" tone="warning" centred>
              {t('parks.gallery.notSaved')}
            </Txt>
          )}
        </ScrollView>
        {photos.length > 1 && (
          <GlyphButton
            icon="chevron-right"
            label={t('parks.gallery.next')}
            disabled={page === photos.length - 1}
            onPress={() => turnTo(page + 1)}
          />
        )}
      </View>
    </PictureViewer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { maxHeight: '45%', flexDirection: 'row', alignItems: 'center', padding: space.tight },
  caption: { maxHeight: '100%' },
  words: { gap: space.tight, padding: space.tight },
});
