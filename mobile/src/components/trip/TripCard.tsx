// A trip in a list. One that was left in the wizard opens where it was left.
import type { Trip } from '@guide/core/model';
import { daysFrom } from '@guide/core/time';
import { packingProgressOf } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { t as translate } from '../../i18n';
import { dotted } from '../../i18n/wording';
import { todayAt } from '../../services/trips/tripEdits';
import { palette, radius } from '../../theme';
import { BackupMark } from '../account/BackupMark';
import { ItemCard, ParkCover } from '../common';

/** Blank once the trip is over. */
export function countdownTo(trip: Trip, nowMs: number): string {
  const today = todayAt(trip, nowMs);
  const count = daysFrom(today, trip.startDate);
  if (count > 0) return count === 1 ? translate('trips.when.tomorrow') : translate('trips.when.inDays', { count });
  return today <= trip.endDate ? translate('trips.when.today') : '';
}

export function useOpenTrip() {
  const navigation = useNavigation();
  return ({ id: tripId, wizardStep }: Trip) => navigation.navigate(wizardStep ? 'PlanTrip' : 'Trip', { tripId });
}

export function TripCard({ trip }: { trip: Trip }) {
  const { t, say } = useWords();
  const open = useOpenTrip();
  const countdown = countdownTo(trip, useNow());
  const progress = trip.wizardStep
    ? t('trips.wizard.resume')
    : countdown && t('trips.packing.packedOf', packingProgressOf(trip));
  return (
    <ItemCard
      edge={countdown ? palette.accent : palette.outline}
      leading={<ParkCover parkId={trip.parkIds[0]} width={320} style={styles.cover} />}
      title={trip.name}
      details={dotted(
        say.dayRange(trip.startDate, trip.endDate),
        trip.stops.length > 0 && t('trips.stops', { count: trip.stops.length }),
      )}
      highlight={dotted(countdown, progress)}
      footnote={<BackupMark inList record={trip} />}
      onPress={() => open(trip)}
    />
  );
}

const styles = StyleSheet.create({ cover: { width: 64, height: 64, borderRadius: radius.button } });
