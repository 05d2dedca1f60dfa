// One event.
import { eventWhen } from '../components/bulletins/EventCard';
import { ParkLink } from '../components/bulletins/ParkLink';
import { ActionButton, ButtonRow, ItemRow, Page, Panel, Txt } from '../components/common';
import { ContentPending } from '../components/park/ContentPending';
import { ShareLinkButton } from '../components/sharing/ShareLinkButton';
import { AddToTripButton } from '../components/trip/AddToTripButton';
import { usePark } from '../hooks/usePark';
import { useWords } from '../hooks/useWords';
import { addToCalendar } from '../services/calendarEntries';
import { zoneOf } from '../services/catalog';
import { useAppSelector } from '../store/appStore';
import { selectEvents } from '../store/catalogSelectors';

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t, say } = useWords();
  const event = useAppSelector(state => selectEvents(state).find(({ id }) => id === route.params.eventId));
  const park = usePark(event?.parkId);
  if (!event) return <ContentPending />;

  const { id, startsAt, endsAt, allDay } = event;
  const [title, meetingPlace, notes] = [event.title, event.place, event.description].map(say.prose);
  const zone = zoneOf(park);
  const place = [meetingPlace, park && say.parkName(park)].filter(Boolean).join(', ');
  const until = !allDay && endsAt > startsAt ? ` – ${say.time(endsAt, zone)}` : '';
  return (
    <Page title={t('bulletins.events.one')} actions={<ShareLinkButton kind="event" id={id} title={title} />}>
      <Txt variant="display">{title}</Txt>
      <Panel>
        <ItemRow icon="calendar-clock" title={eventWhen(event, zone, say) + until} details={meetingPlace} />
      </Panel>
      {notes ? <Txt selectable>{notes}</Txt> : null}
      <ButtonRow>
        <AddToTripButton stop={{ kind: 'event', id }} />
        <ActionButton
          icon="calendar-plus"
          label={t('bulletins.events.addToCalendar')}
          onPress={() => addToCalendar({ title, startsAt, endsAt, allDay, place, notes })}
        />
      </ButtonRow>
      <ParkLink park={park} />
    </Page>
  );
}
