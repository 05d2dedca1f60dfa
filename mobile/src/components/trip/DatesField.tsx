// A trip's first and last day, chosen on a calendar.
import { TRIP_DAYS_MAX, type Trip } from '@guide/core/model';
import { addDays, daysFrom } from '@guide/core/time';
import { nightsOf, weekendFrom } from '@guide/core/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { ActionButton, ItemCard, MonthGrid, Pill, PillRow, Sheet, Txt, useSheet } from '../common';

type Dates = Pick<Trip, 'startDate' | 'endDate'>;

interface DatesFieldProps {
  dates: Dates;
  today: string;
  onChange(dates: Dates): unknown;
}

export function DatesField({ dates, today, onChange }: DatesFieldProps) {
  const { t, say } = useWords();
  const sheet = useSheet();
  const nights = nightsOf(dates);
  const weekend = weekendFrom(today);
  const shortcuts = [
    { label: t('trips.when.today'), startDate: today, endDate: today },
    { label: t('trips.when.thisWeekend'), ...weekend },
    { label: t('trips.when.nextWeekend'), ...weekendFrom(addDays(weekend.endDate, 1)) },
  ];
  return (
    <View>
      <ItemCard
        icon="calendar-range"
        title={say.dayRange(dates.startDate, dates.endDate)}
        details={nights === 0 ? t('trips.when.dayTrip') : t('trips.when.nights', { count: nights })}
        onPress={sheet.open}
      />
      <PillRow>
        {shortcuts.map(({ label, ...range }) => (
          <Pill
            key={label}
            label={label}
            on={range.startDate === dates.startDate && range.endDate === dates.endDate}
            onPress={() => onChange(range)}
          />
        ))}
      </PillRow>
      {sheet.props.visible && <DatesSheet dates={dates} today={today} onChange={onChange} onClose={sheet.close} />}
    </View>
  );
}

function DatesSheet({ dates, today, onChange, onClose }: DatesFieldProps & { onClose(): void }) {
  const { t, say } = useWords();
  const [{ startDate, endDate, awaitsEnd }, setRange] = useState({ ...dates, awaitsEnd: false });
  const pick = (date: string) => {
    const nights = daysFrom(startDate, date);
    const ends = awaitsEnd && nights >= 0 && nights < TRIP_DAYS_MAX;
    setRange({ startDate: ends ? startDate : date, endDate: date, awaitsEnd: !ends });
  };
  const done = async () => {
    await onChange({ startDate, endDate });
    onClose();
  };
  return (
    <Sheet
      visible
      title={say.dayRange(startDate, endDate)}
      onClose={onClose}
      footer={<ActionButton label={t('common.done')} onPress={done} />}
    >
      <Txt variant="detail" role="status">
        {awaitsEnd ? t('trips.when.pickLast', { limit: TRIP_DAYS_MAX }) : t('trips.when.pickFirst')}
      </Txt>
      <MonthGrid from={startDate} to={endDate} today={today} earliest={today} onPick={pick} />
    </Sheet>
  );
}
