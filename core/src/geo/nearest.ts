// Places in order of their distance from one.
import { minBy } from 'es-toolkit/array/minBy';
import type { LatLng } from '../model';
import { metresBetween } from './sphere';

export const nearestOf = <Place extends LatLng>(from: LatLng, places: readonly Place[]): Place | undefined =>
  minBy(places, place => metresBetween(from, place));

export const nearestFirst = <Place extends LatLng>(from: LatLng, places: readonly Place[]): Place[] =>
  places
    .map(place => ({ place, metres: metresBetween(from, place) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
