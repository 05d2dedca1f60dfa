export { destinationKey, parkDestination, type Destination } from './destinations';
export type { Reason } from './evidence';
export { tagsInUse } from './filters';
export { indexInSteps, indexPlaces, type PlaceIndex, type SearchSources } from './placeIndex';
export * from './search';
export {
  facetOf,
  isTrailTag,
  LONG_TRAIL_M,
  SHORT_TRAIL_M,
  TRAIL_FACETS,
  valueOfTag,
  type Facet,
  type Tag,
} from './tags';
export type { Wish } from './wishes';
export { foldedWords, phraseKey } from './words';
