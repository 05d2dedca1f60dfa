// The next trip, for Home. Nothing when none is planned.
import { packingProgressOf, tripsAhead } from '@guide/core/trip';
import { useNow } from '../../hooks/useNow';
import { useTripDays } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { todayAt } from '../../services/trips/tripEdits';
import { useAppSelector } from '../../store/appStore';
import { selectAdvisories } from '../../store/catalogSelectors';
import { selectSavedPacks } from '../../store/packs';
import { selectTrips } from '../../store/recordSelectors';
import { palette } from '../../theme';
import { ItemCard } from '../common';
import { countdownTo, useOpenTrip } from './TripCard';

export function NextTripCard() {
  const { t } = useWords();
  const open = useOpenTrip();
  const nowMs = useNow();
  const [trip] = tripsAhead(useAppSelector(selectTrips), each => todayAt(each, nowMs));
  const packs = useAppSelector(selectSavedPacks);
  // Home stays quick: the trails are loaded only when the trip's parks have a closure.
  const mayBeClosed = useAppSelector(selectAdvisories).some(
    ({ parkId, closedTrailIds }) => closedTrailIds.length > 0 && (!parkId || trip?.parkIds.includes(parkId)),
  );
  const { days } = useTripDays(mayBeClosed ? trip : undefined);
  if (!trip) return null;
  const closed = days?.some(day => day.closed.length > 0);
  const mapsSaved = trip.parkIds.length > 0 && trip.parkIds.every(id => packs.some(({ parkId }) => parkId === id));
  const progress = trip.wizardStep ? t('trips.wizard.resume') : t('trips.packing.packedOf', packingProgressOf(trip));
  return (
    <ItemCard
      edge={closed ? palette.warning : palette.accent}
      icon={closed ? 'alert-circle' : 'tent'}
      title={trip.name}
      details={dotted(countdownTo(trip, nowMs), mapsSaved && t('trips.home.mapsSaved'), progress)}
      highlight={closed ? t('trips.home.closure') : undefined}
      onPress={() => open(trip)}
    />
  );
}
