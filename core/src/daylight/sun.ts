// Sunrise, sunset and the light that is left, worked out on the phone.
import { getTimes } from 'suncalc';
import type { LatLng } from '../model';
import { DAY_MS, instantIn } from '../time';

/** Times are ms since 1970. In a polar day or night the sun neither rises nor sets. */
export type SunDay =
  { polar: null; sunriseMs: number; sunsetMs: number } | { polar: 'day' | 'night'; sunriseMs: null; sunsetMs: null };

/** For the day whose solar noon is nearest the moment given. */
function sunAround(timeMs: number, { lat, lng }: LatLng): SunDay {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(timeMs), lat, lng);
  if (sunrise && sunset) return { polar: null, sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() };
  return { polar: alwaysDown ? 'night' : 'day', sunriseMs: null, sunsetMs: null };
}

/** For a day on the park's calendar. */
export const sunOn = (date: string, place: LatLng, timeZone: string): SunDay =>
  sunAround(instantIn(date, '12:00', timeZone), place);

export type LightLeft =
  /** `sunsetMs` is null, and `leftMs` Infinity, when the sun will not set today. */
  | { dark: false; leftMs: number; sunsetMs: number | null }
  /** `sunriseMs` is null when the sun will not rise within a day. */
  | { dark: true; leftMs: 0; sunriseMs: number | null };

export function lightLeft(nowMs: number, place: LatLng): LightLeft {
  const today = sunAround(nowMs, place);
  if (today.polar === 'day') return { dark: false, leftMs: Infinity, sunsetMs: null };
  if (today.polar || nowMs < today.sunriseMs) return { dark: true, leftMs: 0, sunriseMs: today.sunriseMs };
  if (nowMs < today.sunsetMs) return { dark: false, leftMs: today.sunsetMs - nowMs, sunsetMs: today.sunsetMs };
  return {
    dark: true,
    leftMs: 0,
    sunriseMs: sunAround((today.sunriseMs + today.sunsetMs) / 2 + DAY_MS, place).sunriseMs,
  };
}
