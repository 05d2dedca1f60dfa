// Finds the places for a query, forgiving more only for as long as nothing good turns up.
import type { PlaceIndex } from './placeIndex';
import { DESIGNATIONS, LAND_INITIALS } from './placeWords';
import { onlyWishes, scorePlaces, type Scored } from './ranking';
import { doubtEveryWord, type QueryWord, type Reading } from './reading';
import { nearBefore } from './towns';

export interface Matches {
  scored: Scored[];
  /** Words that were set aside to find anything. */
  ignored: QueryWord[];
}

/** Enough of a name that a stray word beside it does not make it a guess. */
const TELLING_LETTERS = 7;
const IN_WORDS = ['in', 'en'];

const letters = (words: QueryWord[]) => words.reduce((sum, word) => sum + word.text.length, 0);
const isDesignation = ({ text }: QueryWord) => DESIGNATIONS.has(text) || LAND_INITIALS.has(text);

export function matchPlaces(index: PlaceIndex, reading: Reading, trailsOnly: boolean): Matches {
  let scored = scorePlaces(index, reading, trailsOnly);
  if (scored.some(({ mentioned }) => !mentioned)) return { scored, ignored: [] };
  const required = reading.words.filter(word => word.required);
  if (required.length === 0 || (scored.length > 0 && required.length === 1)) return { scored, ignored: [] };
  if (!onlyWishes(reading.words) || required.length > 1) {
    doubtEveryWord(index, reading);
    scored = scorePlaces(index, reading, trailsOnly);
    if (scored.length > 0) return { scored, ignored: [] };
  }

  const without = (ignored: QueryWord[], nameShare: number): Matches | undefined => {
    const words = reading.words.filter(word => !ignored.includes(word));
    const spans = reading.spans.filter(span => words.some(word => word.span === span));
    if (ignored.length === 0 || ignored.length === required.length) return undefined;
    const found = scorePlaces(index, { words, spans }, trailsOnly).filter(place => place.nameShare >= nameShare);
    return found.length > 0 ? { scored: found, ignored } : undefined;
  };

  // The right name with the wrong kind of land; or a word barely begun, or a state's two letters.
  const last = reading.words[reading.words.length - 1];
  let matches = without(required.filter(isDesignation), 0.45);
  const withoutStub = !matches && last.required && last.text.length <= 2 && without([last], 0);
  if (withoutStub) return { scored: withoutStub.scored, ignored: [] };
  // A whole name with one word too many.
  for (const word of required) {
    const ignored = word.span ? required.filter(other => other.span === word.span) : [word];
    const rest = required.filter(other => !ignored.includes(other) && !isDesignation(other));
    if (letters(rest) >= TELLING_LETTERS && !onlyWishes(rest)) matches ??= without(ignored, 0.8);
  }
  // A place that the guide does not know, or a wish that none of its parks lists.
  const texts = reading.words.map(({ text }) => text);
  const placeAt = texts.findIndex((_, at) => nearBefore(texts, at) !== undefined || IN_WORDS.includes(texts[at - 1]));
  const place = required.filter(word => placeAt >= 0 && reading.words.indexOf(word) >= placeAt);
  const named = place.filter(word => !onlyWishes([word]));
  const unmet = required.filter(word => word.span && word.evidence.isEmpty);
  if (onlyWishes(required.filter(word => !named.includes(word))))
    matches ??= without(named, 0) ?? (named.length > 0 ? without(place, 0) : without(unmet, 0));
  return matches ?? { scored: [], ignored: [] };
}
