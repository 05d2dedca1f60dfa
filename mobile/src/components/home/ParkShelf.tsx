// A row of parks as pictures, which scrolls sideways.
import type { LatLng, Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useParkAlerts } from '../../hooks/useParkAlerts';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { palette, radius, scalable, space } from '../../theme';
import { Glyph, ParkCover, Shade, Tap, Txt } from '../common';
import { parkDistance } from '../park/parkLabels';

export function ParkShelf({ parks, origin }: { parks: Park[]; origin: LatLng | null }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const alerts = useParkAlerts();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.row}
    >
      {parks.map(park => {
        const name = say.prose(park.name);
        const details = dotted(park.sample && t('common.samplePark'), origin && parkDistance(park, origin, say));
        const alert = alerts.get(park.id);
        return (
          <Tap
            key={park.id}
            aria-label={dotted(name, details, alert && say.prose(alert.title))}
            onPress={() => navigation.navigate('Park', { parkId: park.id })}
          >
            <ParkCover parkId={park.id} width={320} style={styles.tile}>
              <Shade from={0.3} strength={0.95} />
              {alert && (
                <View style={styles.alert}>
                  <Glyph name="alert" size={16} color={palette.warning} />
                </View>
              )}
              <Txt variant="strong" tone="onFill" numberOfLines={3}>
                {name}
              </Txt>
              {details ? (
                <Txt variant="small" tone="text">
                  {details}
                </Txt>
              ) : null}
            </ParkCover>
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.gutter },
  row: { paddingHorizontal: space.gutter, gap: 10 },
  tile: {
    flexGrow: 1,
    width: scalable(150),
    maxWidth: 240,
    minHeight: 144,
    justifyContent: 'flex-end',
    padding: 10,
    paddingTop: 56,
    borderRadius: radius.card,
  },
  alert: {
    position: 'absolute',
    top: space.small,
    right: space.small,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.floating,
  },
});
