// Catches coordinates that are swapped, or that have lost their minus sign.
import { metresBetween, turnBetween } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { HOUR_MS, instantIn } from '@guide/core/time';

/** The largest state parks are some 200 km across. */
const PARK_REACH_M = 200_000;
/** The Aleutians lie furthest from their clock's meridian, at under 40°. */
const ZONE_REACH_DEGREES = 45;

function diagnose({ lat, lng }: LatLng, fits: (place: LatLng) => boolean, otherwise: string): string | undefined {
  const isRight = (place: LatLng) => Math.abs(place.lat) <= 90 && fits(place);
  if (isRight({ lat, lng })) return undefined;
  const pair = `Latitude ${lat}, longitude ${lng}`;
  if (isRight({ lat: lng, lng: lat })) return `${pair} looks swapped. Exchange the two.`;
  if (isRight({ lat, lng: -lng })) return `${pair} has the wrong sign. Longitudes in the west are negative.`;
  return `${pair} ${otherwise}`;
}

export const faultInParkPlace = (place: LatLng, park: LatLng): string | undefined =>
  diagnose(
    place,
    candidate => metresBetween(candidate, park) <= PARK_REACH_M,
    `is over ${PARK_REACH_M / 1000} km from the park. Check the park's position, or leave this one out.`,
  );

const meridians = new Map<string, number>();

function meridianOf(timeZone: string): number {
  const meridian =
    meridians.get(timeZone) ?? ((Date.UTC(2027, 0, 1) - instantIn('2027-01-01', '00:00', timeZone)) / HOUR_MS) * 15;
  meridians.set(timeZone, meridian);
  return meridian;
}

/** A park has nothing to be near but its time zone. */
export const faultInZonePlace = (place: LatLng, timeZone: string): string | undefined =>
  diagnose(
    place,
    ({ lat, lng }) => lat > -60 && Math.abs(turnBetween(lng, meridianOf(timeZone))) <= ZONE_REACH_DEGREES,
    `is nowhere near the time zone ${timeZone}. Check the position and the zone.`,
  );
