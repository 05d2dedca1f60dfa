// The phone's own form for a new calendar event.
import { addDays } from '@guide/core/time';
import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import type { Calendar, CalendarEntry } from './calendar.types';
import { permissions } from './permissions';

function localMidnight(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

/** All-day events: Android wants UTC midnights and the day after the last; iOS local midnights and the last day itself. */
function span({ startsAt, endsAt, allDay }: CalendarEntry): [Date, Date] {
  if (!allDay) return [new Date(startsAt), new Date(endsAt)];
  if (Platform.OS === 'ios') return [localMidnight(startsAt), localMidnight(endsAt)];
  return [new Date(startsAt), new Date(addDays(endsAt, 1))];
}

export const calendar: Calendar = {
  async add(entry) {
    // The library never asks, and Android crashes without it.
    if ((await permissions.request('calendar')) !== 'granted') return 'denied';
    const [start, end] = span(entry);
    const { action } = await presentEventCreatingDialog({
      title: entry.title,
      startDate: start.toISOString(),
      endDate: end.toISOString(),
      allDay: entry.allDay,
      ...(entry.place && { location: entry.place }),
      ...(entry.notes && { notes: entry.notes }),
    });
    if (action === 'SAVED') return 'added';
    // On Android the library looks for a new event, which a calendar app may not have written yet.
    return Platform.OS === 'ios' ? 'cancelled' : 'handedOver';
  },
};
