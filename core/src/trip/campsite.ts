// Where a booked campsite is.
import type { Facility, LatLng, Trip } from '../model';

/** "Site #042" and "42" are the same site, as are "b-7" and "B7". */
const siteKey = (name: string) =>
  name
    .toLowerCase()
    .replace(/campsite|sitio|site|no\.|[^a-z0-9]/g, '')
    .replace(/(^|[a-z])0+(?=\d)/g, '$1');

/** Null when the map has no such site, or has several and the visitor has not said which. */
export function campsitePlaceOf({ booking, parkIds }: Trip, facilities: readonly Facility[]): LatLng | null {
  if (booking.place) return booking.place;
  const key = siteKey(booking.campsite);
  const matches = facilities.filter(
    ({ type, parkId, name }) =>
      (type === 'campsite' || type === 'shelter') && parkIds.includes(parkId) && siteKey(name) === key,
  );
  return key && matches.length === 1 ? { lat: matches[0].lat, lng: matches[0].lng } : null;
}
