// Dates and times as text.
import type { Language } from '@guide/core/model';
import { DAY_MS, HOUR_MS, isPlainDate, MINUTE_MS } from '@guide/core/time';
import { t } from './index';

/** Milliseconds, an ISO instant, or a plain date, which shows as that day in every zone. */
export type Moment = number | string;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  month: { year: 'numeric', month: 'long' },
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const toMs = (moment: Moment) => (typeof moment === 'string' ? Date.parse(moment) : moment);

/** Each function takes a park's time zone, and uses the phone's without one. */
export function datesIn(language: Language, clock24: boolean) {
  const formats = new Map<string, Intl.DateTimeFormat>();
  const styled = (style: keyof typeof STYLES) => (moment: Moment, zone?: string) => {
    const timeZone = isPlainDate(moment) ? 'UTC' : zone;
    const key = `${style} ${timeZone}`;
    let format = formats.get(key);
    if (!format) {
      format = new Intl.DateTimeFormat(`${language}-US`, {
        ...STYLES[style],
        timeZone,
        hourCycle: clock24 ? 'h23' : 'h12',
      });
      formats.set(key, format);
    }
    return format.format(toMs(moment));
  };
  const day = styled('day');
  return {
    day,
    time: styled('time'),
    date: styled('date'),
    monthDay: styled('monthDay'),
    weekday: styled('weekday'),
    month: styled('month'),
    dateTime: styled('dateTime'),
    dayRange: (from: Moment, to: Moment, zone?: string) => [...new Set([day(from, zone), day(to, zone)])].join(' – '),
    ago(moment: Moment, nowMs = Date.now()): string {
      const ageMs = nowMs - toMs(moment);
      if (ageMs < MINUTE_MS) return t('common.ago.now');
      if (ageMs < HOUR_MS) return t('common.ago.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('common.ago.hours', { count: Math.floor(ageMs / HOUR_MS) });
      return t('common.ago.days', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
}
