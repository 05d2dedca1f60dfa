// The full-width pictures at the top of Home, with the search box over them.
import type { LatLng, Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { useAppSelector } from '../../store/appStore';
import { selectParkTrails } from '../../store/catalogSelectors';
import { space } from '../../theme';
import { ParkCover, Tap, Txt } from '../common';
import { PageDots } from '../park/PageDots';
import { Pager } from '../park/Pager';
import { mainActivities, parkDistance } from '../park/parkLabels';
import { PictureCaption } from '../park/PictureCaption';
import { SearchPill } from '../search/SearchPill';

function FeaturedPark({ park, origin }: { park: Park; origin: LatLng | null }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const trailCount = useAppSelector(state => selectParkTrails(state, park.id).length);
  const details = dotted(
    mainActivities(park, 2, say),
    trailCount > 0 && t('search.trailCount', { count: trailCount }),
    origin && parkDistance(park, origin, say, true),
  );
  return (
    <Tap onPress={() => navigation.navigate('Park', { parkId: park.id })} style={styles.slide}>
      <ParkCover parkId={park.id} width={800} label={say.prose(park.name)} style={styles.cover}>
        <PictureCaption style={styles.caption}>
          <Txt variant="label" tone="text" role="none">
            {t(park.sample ? 'common.samplePark' : park.featured ? 'parks.home.featured' : 'parks.home.explore')}
          </Txt>
          <Txt variant="display" numberOfLines={2}>
            {say.prose(park.name)}
          </Txt>
          {details ? (
            <Txt variant="detail" tone="onFill" numberOfLines={2}>
              {details}
            </Txt>
          ) : null}
        </PictureCaption>
      </ParkCover>
    </Tap>
  );
}

export function FeaturedCarousel({ parks, origin }: { parks: Park[]; origin: LatLng | null }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [turnedTo, setPage] = useState(0);
  const page = Math.min(turnedTo, parks.length - 1);
  return (
    <View style={[styles.carousel, { height: top + Math.min(480, Math.max(360, height * 0.5)) }]}>
      <Pager
        items={parks}
        page={page}
        onPageChange={setPage}
        renderPage={park => <FeaturedPark park={park} origin={origin} />}
      />
      <SearchPill
        onPress={() => navigation.navigate('Search', { start: 'typing' })}
        style={[styles.search, { top: top + space.gap }]}
      />
      <View style={styles.dots}>
        <PageDots count={parks.length} page={page} onPageChange={setPage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginBottom: -space.gap },
  slide: { flex: 1 },
  cover: { flex: 1, justifyContent: 'flex-end' },
  caption: { paddingBottom: 42 },
  search: { position: 'absolute', left: space.gutter, right: space.gutter },
  dots: { position: 'absolute', left: space.gutter, bottom: 0 },
});
