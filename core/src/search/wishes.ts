// Finds the words of a query that ask for something, such as "easy", "boat ramp" or "no dogs", rather than name it.
import { QUALITY, type Guess, type Lexicon } from './lexicon';
import { readMeasures } from './measures';
import type { PlaceIndex } from './placeIndex';
import { FILLERS } from './placeWords';
import { facetOf, type Tag } from './tags';
import { nearBefore, readTowns } from './towns';

export type Wish =
  | { kind: 'tag' | 'without' | 'nearTown'; tag: Tag }
  | { kind: 'length'; minM: number; maxM: number }
  | { kind: 'nearMe'; radiusM: number | null };

/** The words from `from` up to `to`, which any one of the wishes satisfies. */
export interface WishSpan {
  from: number;
  to: number;
  wishes: Wish[];
  /** Under SURE when the words are unfinished or misspelt. */
  quality: number;
}

export const SURE = 0.9;

const PHRASE_WORDS_MAX = 4;
const NEGATIONS = new Set(['no', 'not', 'without', 'sin']);
const EITHER = new Set(['or', 'o', 'to']);

function spanOf(from: number, to: number, guesses: Guess[]): WishSpan | undefined {
  let best: Guess | undefined;
  for (const guess of guesses) if (guess.term.tags.length > 0 && guess.quality > (best?.quality ?? 0)) best = guess;
  return best && { from, to, quality: best.quality, wishes: best.term.tags.map(tag => ({ kind: 'tag', tag })) };
}

/** The longest phrase that starts at `from` and ends by `limit`. */
function phraseAt(lexicon: Lexicon, words: readonly string[], from: number, limit: number): WishSpan | undefined {
  const isFiller = FILLERS.has(words[from]);
  for (let to = Math.min(limit, from + PHRASE_WORDS_MAX); to > from; to--) {
    const several = to - from > 1;
    if (isFiller && (!several || FILLERS.has(words[to - 1]))) continue;
    const key = words.slice(from, to).join('');
    const whole = spanOf(from, to, lexicon.forms(key));
    if (whole) return whole;
    // A whole word in a name or a description is taken at its word.
    const last = lexicon.get(words[to - 1]);
    if (last && last.text.length > 2 && last.names.length + last.mentions.length + last.tags.length > 0) continue;
    const unfinished = to === words.length && key.length > 2 && spanOf(from, to, lexicon.completions(key));
    if (unfinished) return unfinished;
  }
  return undefined;
}

/** A wish hidden by a slip in one word, or in either of two. Asked only about words that nothing else explains. */
export function misspeltWish(lexicon: Lexicon, words: readonly string[], at: number): WishSpan | undefined {
  for (const [from, to] of [
    [at - 1, at + 1],
    [at, at + 2],
    [at, at + 1],
  ]) {
    if (from < 0 || to > words.length || words.slice(from, to).some(word => FILLERS.has(word) || word.length < 3))
      continue;
    if (from < at && !lexicon.get(words[from])?.tags.length) continue;
    const key = words.slice(from, to).join('');
    if (key.length < 4) continue;
    const near = lexicon.corrections(key, to === words.length && to - from === 1);
    const span = spanOf(
      from,
      to,
      near.filter(({ term }) => key.length > 5 || term.text[0] === key[0]),
    );
    if (span) return span;
  }
  return undefined;
}

/** "camping" for "campng": a wish one slip away, when no name is as near. */
export function onlyWishMeant(lexicon: Lexicon, text: string): string | undefined {
  if (text.length < 5 || lexicon.get(text)) return undefined;
  const near = lexicon.corrections(text, false).filter(({ term }) => term.tags.length + term.names.length > 0);
  const [best] = near.sort((a, b) => b.quality - a.quality);
  const isClear = near.every(({ term }) => term.tags.length > 0 && term.tags[0] === best.term.tags[0]);
  return isClear && best?.quality >= QUALITY.oneSlip && best.term.text[0] === text[0] ? best.term.text : undefined;
}

/** Applies a "no" or a "near" that stands before the span. */
function withPreposition(span: WishSpan, words: readonly string[]): WishSpan {
  const tags = span.wishes.flatMap(wish => (wish.kind === 'tag' ? [wish.tag] : []));
  if (NEGATIONS.has(words[span.from - 1]) && span.quality >= SURE) {
    return { ...span, from: span.from - 1, wishes: [{ kind: 'without', tag: tags[0] }] };
  }
  const town = tags.find(tag => facetOf(tag) === 'town');
  const from = nearBefore(words, span.from);
  return town && tags.length === 1 && from !== undefined
    ? { ...span, from, wishes: [{ kind: 'nearTown', tag: town }] }
    : span;
}

const sameFacet = (a: Wish, b: Wish) => a.kind === 'tag' && b.kind === 'tag' && facetOf(a.tag) === facetOf(b.tag);

export function readWishes(index: PlaceIndex, words: readonly string[]): WishSpan[] {
  const { lexicon } = index;
  const measures = [...readMeasures(words), ...readTowns(index, words)];
  const spans: WishSpan[] = [];
  for (let at = 0; at < words.length;) {
    const measure = measures.find(({ from }) => from === at);
    const limit = measures.reduce((first, { from }) => (from > at && from < first ? from : first), words.length);
    const phrase = measure ? undefined : phraseAt(lexicon, words, at, limit);
    const span = measure ?? (phrase && withPreposition(phrase, words));
    const previous = spans[spans.length - 1];
    if (span && previous?.to === at - 1 && EITHER.has(words[at - 1]) && sameFacet(previous.wishes[0], span.wishes[0])) {
      spans[spans.length - 1] = { ...previous, to: span.to, wishes: [...previous.wishes, ...span.wishes] };
    } else if (span) spans.push(span);
    at = span ? span.to : at + 1;
  }
  return spans;
}
