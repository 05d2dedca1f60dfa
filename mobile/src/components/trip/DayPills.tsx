// Picks one of a trip's days. Nothing for a day trip.
import type { Trip } from '@guide/core/model';
import { datesOf } from '@guide/core/trip';
import { useWords } from '../../hooks/useWords';
import { Pill, PillRow } from '../common';

export function DayPills({ trip, day, onChange }: { trip: Trip; day: number; onChange(day: number): unknown }) {
  const { say } = useWords();
  const dates = datesOf(trip);
  if (dates.length === 1) return null;
  return (
    <PillRow scrolls>
      {dates.map((date, index) => (
        <Pill key={date} label={say.day(date)} on={index === day} onPress={() => onChange(index)} />
      ))}
    </PillRow>
  );
}
