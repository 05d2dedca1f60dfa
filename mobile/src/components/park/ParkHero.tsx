// A park's pictures and name, at the top of its page. A tap opens the gallery.
import { isScenery, type Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoughPlace } from '../../hooks/useFix';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectParkPhotos } from '../../store/catalogSelectors';
import { palette, radius, space } from '../../theme';
import { Glyph, Picture, Tap, Txt } from '../common';
import { Pager } from './Pager';
import { parkKind, parkDistance } from './parkLabels';
import { PictureCaption } from './PictureCaption';

export function ParkHero({ park }: { park: Park }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const origin = useRoughPlace();
  const photos = useAppSelector(state => selectParkPhotos(state, park.id)).filter(isScenery);
  const [turnedTo, setPage] = useState(0);
  const page = Math.min(turnedTo, photos.length - 1);
  const away = origin && parkDistance(park, origin, say, true);
  const position = t('parks.pageOf', { number: page + 1, total: photos.length });
  return (
    <View style={[styles.hero, photos.length > 0 && { minHeight: top + 320 }]}>
      {photos.length > 0 && (
        <Pager
          items={photos}
          page={page}
          onPageChange={setPage}
          style={StyleSheet.absoluteFill}
          renderPage={photo => (
            <Tap
              aria-label={dotted(t('parks.park.photos'), say.prose(photo.caption))}
              onPress={() => navigation.navigate('Gallery', { parkId: park.id, photoId: photo.id })}
              style={styles.fill}
            >
              <Picture picture={photo} width={800} style={styles.fill} />
            </Tap>
          )}
        />
      )}
      <PictureCaption style={{ marginTop: top }}>
        {photos.length > 0 && (
          <View style={styles.badge}>
            <Glyph name="image-multiple-outline" size={14} />
            <Txt variant="small" tone="text" style={styles.shrinks}>
              {dotted(t(`parks.gallery.${photos[page].kind}`), photos.length > 1 && position)}
            </Txt>
          </View>
        )}
        <Txt variant="display">{say.prose(park.name)}</Txt>
        <Txt variant="detail" tone="text">
          {dotted(parkKind(park, say), park.town, say.code('region', park.region), away)}
        </Txt>
      </PictureCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', backgroundColor: palette.raised },
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },

  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.tight,
    borderRadius: radius.pill,
    backgroundColor: palette.floating,
  },
});
