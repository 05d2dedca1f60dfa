// Adding an event to the visitor's own calendar.

export interface CalendarEntry {
  title: string;
  /** ISO instants or, when `allDay`, plain dates of which the last is included. */
  startsAt: string;
  endsAt: string;
  allDay: boolean;
  place?: string;
  notes?: string;
}

/** `handedOver`: the calendar app or a downloaded file has it, and the platform does not say whether it was saved. */
export type CalendarOutcome = 'added' | 'handedOver' | 'cancelled' | 'denied';

export interface Calendar {
  add(entry: CalendarEntry): Promise<CalendarOutcome>;
}
