// A planned trip.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BackupMark } from '../components/account/BackupMark';
import { ActionButton, ButtonRow, ItemCard, MissingPage, Page, ParkCover, Shade, Txt } from '../components/common';
import { TripMenu } from '../components/trip/TripMenu';
import { TripOverview } from '../components/trip/TripOverview';
import { WithDays } from '../components/trip/WithDays';
import { useNow } from '../hooks/useNow';
import { useTrip } from '../hooks/useTrip';
import { useWords } from '../hooks/useWords';
import { dotted } from '../i18n/wording';
import { findPark } from '../services/catalog';
import { syncContent } from '../services/contentSync';
import { startVisit, tripOfVisit } from '../services/trips/currentTrip';
import { todayAt } from '../services/trips/tripEdits';
import { useAppSelector } from '../store/appStore';
import { selectVisit } from '../store/journal';
import { selectStartedVisit } from '../store/trips';
import { palette, space } from '../theme';

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const hasRecap = useAppSelector(state => !!selectVisit(state, tripId));
  const nowMs = useNow();
  const underWay = useAppSelector(state => !!trip && !!tripOfVisit(selectStartedVisit(state), [trip], nowMs));
  if (!trip) return <MissingPage />;
  const campsite = trip.booking.campsite.trim();
  const start = async () => {
    await startVisit(trip);
    navigation.navigate('Map');
  };

  const hero = (
    <ParkCover parkId={trip.parkIds[0]} width={800} style={styles.hero}>
      <Shade from={0.15} strength={1} />
      <View style={styles.words}>
        <Txt variant="display">{trip.name}</Txt>
        <Txt variant="detail" tone="onFill">
          {dotted(
            say.dayRange(trip.startDate, trip.endDate),
            campsite && say.facilityName({ type: 'campsite', name: campsite }),
            trip.parkIds.some(id => findPark(id)?.sample) && t('common.samplePark'),
          )}
        </Txt>
      </View>
    </ParkCover>
  );
  const footer = trip.endDate >= todayAt(trip) && (
    <ButtonRow>
      <ActionButton
        kind="outline"
        label={t('trips.leave.button')}
        onPress={() => navigation.navigate('LeavePlan', { tripId })}
      />
      <ActionButton label={t(underWay ? 'trips.visit.resume' : 'trips.visit.start')} onPress={start} />
    </ButtonRow>
  );
  return (
    <Page
      hero={hero}
      actions={<TripMenu trip={trip} />}
      footer={footer}
      refresh={{ refreshing: false, onRefresh: () => void syncContent() }}
    >
      {hasRecap && (
        <ItemCard
          edge={palette.warning}
          icon="image-multiple-outline"
          title={t('trips.recap')}
          details={t('trips.recapHint')}
          onPress={() => navigation.navigate('Visit', { visitId: tripId })}
        />
      )}
      <WithDays trip={trip}>{days => <TripOverview trip={trip} days={days} />}</WithDays>
      <BackupMark record={trip} />
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 190, justifyContent: 'flex-end' },
  words: { paddingHorizontal: space.gutter, paddingTop: 120, paddingBottom: space.tight, gap: 2 },
});
