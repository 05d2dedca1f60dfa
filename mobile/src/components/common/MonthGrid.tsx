// A month of days to pick from, in the visitor's language. All dates are plain dates.
import { addDays } from '@guide/core/time';
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's own index would bundle its agenda and timeline too, with all of lodash.
import Calendar from 'react-native-calendars/src/calendar';
import { useWords } from '../../hooks/useWords';
import { palette, radius, TOUCH_SIZE } from '../../theme';
import { GlyphButton } from './GlyphButton';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface MonthGridProps {
  /** The chosen days. The grid opens on the month of the first. */
  from: string;
  to: string;
  today: string;
  /** Days before this cannot be picked. */
  earliest?: string;
  /** What a screen reader says of a day that has a dot. Blank for no dot. */
  markOf?(date: string): string;
  onPick(date: string): void;
}

const A_SUNDAY = '2023-01-01';
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = () => null;

// The library redraws a day only when its own props change, so days read the choice from a context.
const Grid = createContext<MonthGridProps | null>(null);

function Day({ date }: { date?: DateData }) {
  const { say } = useWords();
  const grid = use(Grid);
  if (!grid || !date) return null;
  const { dateString: day } = date;
  const chosen = grid.from <= day && day <= grid.to;
  const disabled = day < (grid.earliest ?? '');
  const mark = grid.markOf?.(day);
  return (
    <Tap
      role="checkbox"
      aria-checked={chosen}
      aria-label={[say.date(day), mark].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => grid.onPick(day)}
      style={[
        styles.day,
        chosen && styles.chosen,
        day === grid.from && styles.first,
        day === grid.to && styles.last,
        disabled && styles.disabled,
      ]}
    >
      <Txt
        maxFontSizeMultiplier={1.5}
        variant={day === grid.today ? 'strong' : 'body'}
        tone={chosen ? 'onFill' : day === grid.today ? 'warning' : 'text'}
      >
        {date.day}
      </Txt>
      {mark ? <View style={styles.dot} /> : null}
    </Tap>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const { t, say } = useWords();
  const firstOf = (date: string) => `${date.slice(0, 7)}-01`;
  const [month, setMonth] = useState(firstOf(props.from));
  return (
    <View>
      <View style={styles.row}>
        <GlyphButton
          icon="chevron-left"
          label={t('trips.month.previous')}
          disabled={month <= (props.earliest ?? '')}
          onPress={() => setMonth(firstOf(addDays(month, -1)))}
        />
        <Txt variant="strong" centred role="status" style={styles.grow}>
          {say.month(month)}
        </Txt>
        <GlyphButton
          icon="chevron-right"
          label={t('trips.month.next')}
          onPress={() => setMonth(firstOf(addDays(month, 31)))}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {[0, 1, 2, 3, 4, 5, 6].map(offset => (
          <Txt key={offset} variant="small" centred style={styles.grow}>
            {say.weekday(addDays(A_SUNDAY, offset))[0].toUpperCase()}
          </Txt>
        ))}
      </View>
      <Grid value={props}>
        <Calendar
          key={month}
          initialDate={month}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: palette.primary },
  first: { borderTopLeftRadius: radius.panel, borderBottomLeftRadius: radius.panel },
  last: { borderTopRightRadius: radius.panel, borderBottomRightRadius: radius.panel },
  disabled: { opacity: 0.4 },
  dot: { position: 'absolute', bottom: 5, width: 6, height: 6, borderRadius: 3, backgroundColor: palette.link },
});
