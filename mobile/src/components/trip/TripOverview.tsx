// The whole of a trip on one page: readiness, each day, packing, the night's booking, advisories and weather.
import type { Trip } from '@guide/core/model';
import { nightsOf, type DayPlan } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { findPark } from '../../services/catalog';
import { parkNameOf } from '../../services/trips/stops';
import { todayAt } from '../../services/trips/tripEdits';
import { palette, space } from '../../theme';
import { AdvisoryCard } from '../bulletins/AdvisoryCard';
import { ParkLink } from '../bulletins/ParkLink';
import { WeatherCard } from '../bulletins/WeatherCard';
import { Group, ItemCard } from '../common';
import { DayStops } from './DayStops';
import { PackingProgress } from './PackingList';
import { ReadyCard } from './ReadyCard';

const A_WEEK = 7;

export function TripOverview({ trip, days }: { trip: Trip; days: readonly DayPlan[] }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { id: tripId, booking } = trip;
  const over = trip.endDate < todayAt(trip);
  const advisories = over ? [] : [...new Set(days.flatMap(day => day.advisories))];
  const critical = advisories.filter(({ severity }) => severity === 'critical');
  const lesser = advisories.filter(({ severity }) => severity !== 'critical');
  const booked = dotted(
    booking.campsite.trim() && say.facilityName({ type: 'campsite', name: booking.campsite.trim() }),
    booking.confirmation.trim() && t('trips.booking.confirmed', { number: booking.confirmation.trim() }),
  );

  return (
    <>
      {critical.map(advisory => (
        <AdvisoryCard key={advisory.id} advisory={advisory} />
      ))}
      {!over && <ReadyCard trip={trip} days={days} />}
      {days.map(plan => {
        const open = () => navigation.navigate('TripDay', { tripId, day: String(plan.day) });
        const sunset =
          plan.sun?.sunsetMs && t('trips.light.sunset', { time: say.time(plan.sun.sunsetMs, plan.timeZone) });
        const title = dotted(days.length > A_WEEK ? say.day(plan.date) : say.weekday(plan.date), sunset || null);
        return (
          <Group
            key={plan.date}
            title={title}
            action={plan.stops.length > 0 ? { label: t('common.edit'), onPress: open } : undefined}
          >
            {plan.stops.length === 0 && (
              <ItemCard icon="plus" title={t('trips.day.plan')} details={t('trips.day.empty')} onPress={open} />
            )}
            <DayStops trip={trip} plan={plan} onOpen={open} />
          </Group>
        );
      })}
      <View style={styles.cards}>
        <PackingProgress trip={trip} onPress={() => navigation.navigate('TripPacking', { tripId })} />
        {nightsOf(trip) > 0 && (
          <ItemCard
            edge={palette.heading}
            icon="tent"
            title={t('trips.booking.title')}
            details={booked || t('trips.booking.hint')}
            highlight={booking.note.trim()}
            onPress={() => navigation.navigate('TripBooking', { tripId })}
          />
        )}
      </View>
      {lesser.length > 0 && (
        <Group title={t('trips.onYourDates')}>
          {lesser.map(advisory => (
            <AdvisoryCard key={advisory.id} advisory={advisory} />
          ))}
        </Group>
      )}
      {trip.parkIds.map(parkId =>
        over ? (
          <ParkLink key={parkId} park={findPark(parkId)} />
        ) : (
          <Group
            key={parkId}
            title={parkNameOf(parkId, say) || t('common.gone.title')}
            action={{ label: t('trips.park.open'), onPress: () => navigation.navigate('Park', { parkId }) }}
          >
            <WeatherCard parkId={parkId} />
          </Group>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.small } });
