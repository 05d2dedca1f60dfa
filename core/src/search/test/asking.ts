// Shorthand for asking the Maryland test places, or a few made on the spot.
import { indexPlaces, searchPlaces, type SearchRequest } from '..';
import { makePark, readLabelled } from './labelled';

export const maryland = indexPlaces({ ...readLabelled('maryland').sources, state: 'Maryland' });

export const ask = (text: string, request: Partial<SearchRequest> = {}, index = maryland) =>
  searchPlaces(index, { text, ...request });

export const names = (...asked: Parameters<typeof ask>) => ask(...asked).destinations.map(({ name }) => name.en);

export const indexOfNames = (...parkNames: string[]) =>
  indexPlaces({ parks: parkNames.map((name, at) => makePark(`p${at}`, name)), trails: [], facilities: [] });
