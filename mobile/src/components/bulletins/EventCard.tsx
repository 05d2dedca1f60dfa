// One event in a list.
import type { ParkEvent } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { t as translate } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { zoneOf } from '../../services/catalog';
import { palette } from '../../theme';
import { ItemCard } from '../common';

/** The days and the starting time, in the park's zone. */
export const eventWhen = ({ startsAt, endsAt, allDay }: ParkEvent, zone: string, say: Wording) =>
  dotted(
    say.dayRange(startsAt, endsAt, zone),
    allDay ? translate('bulletins.events.allDay') : say.time(startsAt, zone),
  );

export function EventCard({ event }: { event: ParkEvent }) {
  const { say } = useWords();
  const navigation = useNavigation();
  const park = usePark(event.parkId);
  return (
    <ItemCard
      edge={palette.link}
      icon="calendar-star"
      title={say.prose(event.title)}
      details={dotted(eventWhen(event, zoneOf(park), say), park && say.parkName(park))}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
