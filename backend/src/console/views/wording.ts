// Codes, counts and times as editors read them.
import { isPlainDate } from '@guide/core/time';

/** boat_ramp as "Boat ramp". */
export const labelOf = (code: string): string => code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');

const grouped = new Intl.NumberFormat('en-US');

export const figure = (value: number): string => grouped.format(Math.round(value));

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${figure(count)} ${count === 1 ? one : many}`;

/** A moment in the zone, which it names; or a plain date. */
export function whenText(time: string | number, timeZone: string): string {
  const day = { month: 'short', day: 'numeric', year: 'numeric' } as const;
  return isPlainDate(time)
    ? new Date(time).toLocaleDateString('en-US', { ...day, timeZone: 'UTC' })
    : new Date(time).toLocaleString('en-US', {
        ...day,
        hour: 'numeric',
        minute: '2-digit',
        timeZone,
        timeZoneName: 'short',
      });
}
