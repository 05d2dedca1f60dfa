// Builds the search index in small steps, so that a phone can draw between them.
import { finish, type Work } from '../formats/work';
import type { Facility, Park, Town } from '../model';
import type { TrailSummary } from '../trails';
import { declaredTags, parkDestination, siteDestination, trailDestination, type Destination } from './destinations';
import { Lexicon, NAME_WORDS_MAX, QUALITY } from './lexicon';
import { COMPASS_REGIONS, knownPhrases } from './phrases';
import { DESIGNATIONS, FILLERS, LAND_INITIALS, LIKE_WORDS, SAME_WORDS } from './placeWords';
import { waysToWriteState } from './states';
import { facetOf, TAG_OF_FACILITY, valueOfTag, type Tag } from './tags';
import { foldedWords, phraseKey } from './words';

export interface SearchSources {
  parks: readonly Park[];
  trails: readonly TrailSummary[];
  facilities: readonly Facility[];
  /** The state's name, which people add to a query and no park need match. */
  state?: string;
  towns?: readonly Town[];
}

export interface IndexedPlace {
  destination: Destination;
  /** Its park's number; a park's own for a park. */
  parent: number;
  /** The English name's words, then any others of the Spanish one. */
  words: string[];
  /** How much each word tells this place from others, as a share of the English name. */
  shares: number[];
  tags: Tag[];
  /** Numbered campsites would swamp every search for camping, so only their number finds them. */
  byNameOnly: boolean;
}

export interface PlaceIndex {
  /** Parks first, in order of name. */
  places: IndexedPlace[];
  parkCount: number;
  lexicon: Lexicon;
  tagged: Map<Tag, number[]>;
  /** Parks by their initials, such as "pvsp". */
  initials: Map<string, number[]>;
  stateNames: string[][];
  /** By their words, run together. */
  towns: Map<string, Town>;
}

const PLACES_A_STEP = 20;
const WORDS_A_STEP = 100;

function append<Key>(lists: Map<Key, number[]>, key: Key, place: number) {
  const list = lists.get(key);
  if (list) list.push(place);
  else lists.set(key, [place]);
}

export const townKey = (name: string) => foldedWords(name).join('');
const nameWords = (name: string) => foldedWords(name).flatMap(word => LAND_INITIALS.get(word) ?? word);
const weightOf = (word: string) => (DESIGNATIONS.has(word) ? 0.08 : FILLERS.has(word) || word.length < 2 ? 0.04 : 1);

function* addVocabulary(lexicon: Lexicon): Work<void> {
  let count = 0;
  for (const [key, tag] of knownPhrases()) {
    const { tags } = lexicon.add(key);
    if (!tags.includes(tag)) tags.push(tag);
    if (++count % WORDS_A_STEP === 0) yield 0;
  }
  for (const [groups, quality] of [[SAME_WORDS, QUALITY.same] as const, [LIKE_WORDS, QUALITY.like] as const]) {
    for (const group of groups) {
      const terms = group.map(word => lexicon.add(word));
      for (const term of terms) for (const other of terms) if (other !== term) term.kin.push({ term: other, quality });
    }
    yield 0;
  }
}

/** Makes a town, a region or a code of the agency's own searchable as typed. */
function learnTag(lexicon: Lexicon, tag: Tag) {
  const words = foldedWords(valueOfTag(tag));
  if (words.length === 0 || lexicon.get(words.join(''))?.tags.includes(tag)) return;
  const sides = facetOf(tag) === 'region' ? COMPASS_REGIONS.find(names => names.includes(words[0])) : undefined;
  const aliases = (sides ?? []).flatMap(side => [side, `${side}shore`, `${side}coast`]);
  for (const key of new Set([words.join(''), ...aliases])) lexicon.add(key).tags.push(tag);
  if (words.length > 1) for (const word of words) if (!FILLERS.has(word)) lexicon.add(word).partOf.push(tag);
}

const NAMED_FACETS = ['activity', 'category', 'amenity', 'region', 'town'];

function addTag(index: PlaceIndex, number: number, tag: Tag) {
  const { tags } = index.places[number];
  if (tags.includes(tag)) return;
  if (!index.tagged.has(tag) && NAMED_FACETS.includes(facetOf(tag))) learnTag(index.lexicon, tag);
  tags.push(tag);
  append(index.tagged, tag, number);
}

function addPlace(index: PlaceIndex, destination: Destination, parent: number) {
  const number = index.places.length;
  const english = nameWords(destination.name.en);
  const spanish = destination.name.es ? nameWords(destination.name.es).filter(word => !english.includes(word)) : [];
  const words = english.concat(spanish).slice(0, NAME_WORDS_MAX);
  const total = english.reduce((sum, word) => sum + weightOf(word), 0) || 1;
  const byNameOnly = destination.kind === 'site' && destination.type === 'campsite';
  const shares = words.map(word => weightOf(word) / total);
  index.places.push({ destination, parent, words, shares, tags: [], byNameOnly });
  words.forEach((word, position) => index.lexicon.addToName(word, number, position));
  for (const tag of declaredTags(destination)) addTag(index, number, tag);
  if (destination.kind === 'park' && english.length > 3) {
    append(index.initials, english.map(word => word[0]).join(''), number);
  }
}

function addPark(index: PlaceIndex, park: Park) {
  const number = index.places.length;
  addPlace(index, parkDestination(park), number);
  for (const tag of [...index.places[number].tags]) {
    // An agency's "kayaking" is also our "paddling".
    const facet = facetOf(tag);
    if (facet === 'town' || facet === 'region') continue;
    const meanings = index.lexicon.get(phraseKey(valueOfTag(tag)))?.tags ?? [];
    if (facetOf(meanings[0] ?? tag) === facet) addTag(index, number, meanings[0] ?? tag);
  }
  const { tags } = index.places[number];
  if (tags.includes('activity:hiking')) addTag(index, number, 'kind:trail');
  if (tags.includes('category:state forest')) addTag(index, number, 'category:forest');
  for (const word of new Set(foldedWords(`${park.summary.en} ${park.summary.es} ${park.address}`))) {
    if (word.length > 2 && !FILLERS.has(word)) index.lexicon.add(word).mentions.push(number);
  }
}

/** Each step takes about a millisecond. Nameless trails and sites cannot be found, but count towards their park. */
export function* indexInSteps(sources: SearchSources): Work<PlaceIndex> {
  const index: PlaceIndex = {
    places: [],
    parkCount: sources.parks.length,
    lexicon: new Lexicon(),
    tagged: new Map(),
    initials: new Map(),
    stateNames: waysToWriteState(sources.state ?? ''),
    towns: new Map(sources.towns?.map(town => [townKey(town.name), town])),
  };
  const total = sources.parks.length + sources.trails.length + sources.facilities.length;
  const progress = () => index.places.length / total;
  yield* addVocabulary(index.lexicon);
  const parkNumbers = new Map<string, number>();
  const byName: [string, Park][] = [];
  for (const park of sources.parks) {
    if (byName.push([foldedWords(park.name.en).join(' '), park]) % WORDS_A_STEP === 0) yield progress();
  }
  for (const [, park] of byName.sort((a, b) => (a[0] < b[0] ? -1 : a[0] > b[0] ? 1 : 0))) {
    parkNumbers.set(park.id, index.places.length);
    addPark(index, park);
    yield progress();
  }
  let count = 0;
  for (const trail of sources.trails) {
    const parent = parkNumbers.get(trail.parkId);
    if (parent === undefined) continue;
    addTag(index, parent, 'kind:trail');
    if (trail.name) addPlace(index, trailDestination(trail, index.places[parent].destination.park), parent);
    if (++count % PLACES_A_STEP === 0) yield progress();
  }
  for (const facility of sources.facilities) {
    const parent = parkNumbers.get(facility.parkId);
    if (parent === undefined) continue;
    const tag = TAG_OF_FACILITY[facility.type];
    if (tag) addTag(index, parent, tag);
    if (facility.name) addPlace(index, siteDestination(facility, index.places[parent].destination.park), parent);
    if (++count % PLACES_A_STEP === 0) yield progress();
  }
  return index;
}

export const indexPlaces = (sources: SearchSources): PlaceIndex => finish(indexInSteps(sources));

/** Whether some place has just this name, give or take a "State Park" or "Trail" after it. */
export function isWholeName({ lexicon, places }: PlaceIndex, typed: readonly string[]): boolean {
  return (lexicon.get(typed[0])?.names ?? []).some(at => {
    const words = at % NAME_WORDS_MAX === 0 ? places[at / NAME_WORDS_MAX].words : [];
    return (
      words.length >= typed.length &&
      words.every((word, position) => (position < typed.length ? word === typed[position] : DESIGNATIONS.has(word)))
    );
  });
}
