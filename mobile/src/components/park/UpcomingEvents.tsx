// The next few events, of one park or of all.
import { useNavigation } from '@react-navigation/native';
import { useUpcomingEvents } from '../../hooks/useUpcomingEvents';
import { useWords } from '../../hooks/useWords';
import { EventCard } from '../bulletins/EventCard';
import { Group } from '../common';

const SHOWN = 3;

export function UpcomingEvents({ parkId }: { parkId?: string }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const events = useUpcomingEvents(parkId);
  if (events.length === 0) return null;
  return (
    <Group
      title={t('parks.home.events')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Events', { parkId }) }}
    >
      {events.slice(0, SHOWN).map(event => (
        <EventCard key={event.id} event={event} />
      ))}
    </Group>
  );
}
