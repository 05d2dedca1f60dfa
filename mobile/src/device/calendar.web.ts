// In a browser an event is downloaded as a file that calendar apps open.
import { addDays } from '@guide/core/time';
import type { Calendar } from './calendar.types';
import { saveFile } from './fileDialogs.web';

const toDay = (date: string) => date.split('-').map(Number) as [number, number, number];

export const calendar: Calendar = {
  async add({ title, startsAt, endsAt, allDay, place, notes }) {
    const { createEvent } = await import('ics');
    const { error, value } = createEvent({
      title,
      start: allDay ? toDay(startsAt) : Date.parse(startsAt),
      end: allDay ? toDay(addDays(endsAt, 1)) : Date.parse(endsAt),
      location: place || undefined,
      description: notes || undefined,
    });
    if (!value) throw error;
    saveFile(new File([value], 'event.ics', { type: 'text/calendar' }));
    return 'handedOver';
  },
};
