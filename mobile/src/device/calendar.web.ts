// In a browser an event is downloaded as a file that calendar apps open.
import { CALENDAR_MIME, writeCalendar } from '@guide/core/formats';
import type { Calendar } from './calendar.types';
import { saveFile } from './fileDialogs.web';
import { newId } from './newId';

export const calendar: Calendar = {
  async add({ place, notes, ...entry }) {
    const text = writeCalendar([{ id: newId(), ...entry, location: place, note: notes }], Date.now());
    saveFile(new File([text], 'event.ics', { type: CALENDAR_MIME }));
    return 'handedOver';
  },
};
