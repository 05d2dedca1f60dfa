// Destination search: from what was typed and chosen to an ordered list, with the reasons.
import { metresBetween } from '../geo';
import type { LatLng } from '../model';
import type { Destination } from './destinations';
import type { Reason } from './evidence';
import { tagFilter, tagsInUse } from './filters';
import { matchPlaces } from './matching';
import type { PlaceIndex } from './placeIndex';
import { onlyWishes, wantsTrails, type Scored } from './ranking';
import { readQuery, type QueryWord, type Reading } from './reading';
import { facetOf, isTrailTag, needsEvery, type Facet, type Tag } from './tags';
import type { Wish } from './wishes';
import { locateWords, type Word } from './words';

/** A longer query finds nothing. */
export const QUERY_LENGTH_MAX = 160;

export interface SearchRequest {
  text: string;
  tags?: readonly Tag[];
  /** Where the visitor is, or the point they picked. Equal matches come nearest first. */
  origin?: LatLng | null;
  /** Sorts by distance from `origin`, as typing "near me" does. */
  nearMe?: boolean;
}

/** A phrase of the query that was taken as a filter. */
export interface Understood {
  /** Any one of them will do. */
  wishes: Wish[];
  /** The query with the phrase taken out. */
  textWithout: string;
}

export interface SearchOutcome {
  /** Best first. */
  destinations: Destination[];
  understood: Understood[];
  /** Typed words that nothing answered, and were set aside. */
  ignored: string[];
  nearMe: boolean;
  /** Worked out on demand, since only a screenful is ever shown. */
  reasonsFor(destination: Destination): Reason[];
}

const PLACE_SLOTS = 2 ** 20;
const DISTANCE_SLOTS = 2 ** 21;
const RANK_MAX = 4095;

/** Packs rank, distance and place into one number each, because a typed array sorts natively with no JIT. */
function inOrder(
  index: PlaceIndex,
  scored: Scored[],
  rankOf: (entry: Scored) => number,
  origin?: LatLng | null,
): number[] {
  const keys = new Float64Array(scored.length);
  for (let i = 0; i < scored.length; i++) {
    const { place } = scored[i];
    const tensOfMetres = origin ? Math.round(metresBetween(origin, index.places[place].destination) / 10) : 0;
    keys[i] = (rankOf(scored[i]) * DISTANCE_SLOTS + tensOfMetres) * PLACE_SLOTS + place;
  }
  keys.sort();
  const places: number[] = [];
  for (let i = 0; i < keys.length; i++) places.push(keys[i] % PLACE_SLOTS);
  return places;
}

function reasonsOf(index: PlaceIndex, words: QueryWord[], place: number): Reason[] {
  const reasons = new Map<string, Reason>();
  const describes = onlyWishes(words);
  for (const { evidence, required, span } of words) {
    // Asked for a lake, Heron Lake is listed as a lake, though it was its name that scored.
    const offered = describes && span?.wishes.find(wish => wish.kind === 'tag' && tagFilter(index, [wish.tag])(place));
    const own: Reason | undefined = offered ? { kind: 'wish', wish: offered } : evidence.reasonFor(place);
    const reason = own ?? evidence.reasonFor(index.places[place].parent);
    if (!required || !reason) continue;
    const told: Reason = own || reason.kind === 'wish' ? reason : { kind: 'parkName' };
    reasons.set(JSON.stringify(told), told);
  }
  if (reasons.has('{"kind":"spelling"}')) reasons.delete('{"kind":"name"}');
  return [...reasons.values()];
}

/** "Falls" is a chip in "camping by falls", but not in "Swallow Falls". */
function understoodIn(
  text: string,
  located: Word[],
  reading: Reading,
  ignored: QueryWord[],
  best?: Scored,
): Understood[] {
  const answered = reading.words.filter(word => !ignored.includes(word));
  const describes = onlyWishes(answered) && (reading.spans.length < 2 || (best?.nameShare ?? 0) < 0.9);
  return reading.spans.flatMap(({ from, to, wishes }) => {
    const words = reading.words.slice(from, to);
    const named = best !== undefined && words.some(word => word.required && word.evidence.nameBits[best.place] !== 0);
    const isLeftOut = words.some(word => ignored.includes(word));
    const isAnyPark = wishes[0].kind === 'tag' && wishes[0].tag === 'kind:park';
    if (isLeftOut || isAnyPark || (named && !describes)) return [];
    const textWithout = `${text.slice(0, located[from].start)} ${text.slice(located[to - 1].end)}`;
    return [{ wishes, textWithout: textWithout.replace(/\s+/g, ' ').trim() }];
  });
}

export function searchPlaces(
  index: PlaceIndex,
  { text, tags = [], origin, nearMe = false }: SearchRequest,
): SearchOutcome {
  const located = text.length > QUERY_LENGTH_MAX ? [] : locateWords(text);
  if (located.length === 0 && text.trim() !== '') {
    return { destinations: [], understood: [], ignored: [], nearMe, reasonsFor: () => [] };
  }
  const reading = readQuery(
    index,
    located.map(word => word.text),
  );
  const trailsOnly = tags.some(isTrailTag);
  const matches = matchPlaces(index, reading, trailsOnly);
  const near = reading.spans.flatMap(span => span.wishes).find(wish => wish.kind === 'nearMe');

  let { scored } = matches;
  if (tags.length > 0) {
    const passes = tagFilter(index, tags);
    scored = scored.filter(({ place }) => passes(place));
  }
  const radiusM = near?.radiusM;
  if (origin && radiusM)
    scored = scored.filter(({ place }) => metresBetween(origin, index.places[place].destination) <= radiusM);

  let best: Scored | undefined;
  for (const entry of scored) if (!best || entry.score > best.score) best = entry;
  const topScore = best?.score || 1;
  const parksFirst = !wantsTrails(reading) && (best?.place ?? 0) < index.parkCount;
  const byScore = ({ score }: Scored) => Math.round((1 - score / topScore) * RANK_MAX);
  const byKind = ({ place, mentioned }: Scored) =>
    Number(place < index.parkCount !== parksFirst) + 2 * Number(mentioned);
  const wantsNear = nearMe || near !== undefined;
  const places = inOrder(index, scored, origin && wantsNear ? byKind : byScore, origin);
  const destinations = places.map(place => index.places[place].destination);
  const answered = reading.words.filter(word => !matches.ignored.includes(word));

  return {
    destinations,
    understood: understoodIn(text, located, reading, matches.ignored, best),
    ignored: matches.ignored.map(word => {
      const { start, end } = located[reading.words.indexOf(word)];
      return text.slice(start, end);
    }),
    nearMe: wantsNear,
    reasonsFor: destination => {
      const place = places[destinations.indexOf(destination)];
      return place === undefined ? [] : reasonsOf(index, answered, place);
    },
  };
}

export interface FilterChoice {
  tag: Tag;
  /** The parks, or for a trail facet the trails, that this choice would list. */
  count: number;
}

export function filterChoices(index: PlaceIndex, request: SearchRequest, facet: Facet): FilterChoice[] {
  const others = (request.tags ?? []).filter(tag => needsEvery(facet) || facetOf(tag) !== facet);
  return tagsInUse(index, facet).map(tag => {
    const tags = [...others, tag];
    const kind = tags.some(isTrailTag) ? 'trail' : 'park';
    const { destinations } = searchPlaces(index, { ...request, tags });
    return { tag, count: destinations.filter(destination => destination.kind === kind).length };
  });
}
