// Reads a query against the index: for each word, every place that it could mean and how well.
import { Evidence } from './evidence';
import { QUALITY, type Guess } from './lexicon';
import { isWholeName, type PlaceIndex } from './placeIndex';
import { FILLERS } from './placeWords';
import { findMisspeltRuns, findRuns } from './runTogether';
import { isInStateName } from './states';
import { facetOf, needsEvery } from './tags';
import { misspeltWish, onlyWishMeant, readWishes, SURE, type WishSpan } from './wishes';
import { isNumeral } from './words';

export interface QueryWord {
  text: string;
  evidence: Evidence;
  /** A place that fails an optional word is still listed. */
  required: boolean;
  /** The wish that the word is part of. */
  span?: WishSpan;
}

export interface Reading {
  words: QueryWord[];
  spans: WishSpan[];
}

const isNearMe = (span?: WishSpan) => span?.wishes[0].kind === 'nearMe';
/** No other word can bear out a guess; "parks" bears out nothing. */
const isAlone = (words: QueryWord[]) =>
  words.filter(
    ({ required, span }) => required && !span?.wishes.some(wish => wish.kind === 'tag' && wish.tag === 'kind:park'),
  ).length <= 1;
const FILLER_STARTS = new Set([...FILLERS].flatMap(word => Array.from(word, (_, end) => word.slice(0, end + 1))));

function creditGuesses(evidence: Evidence, guesses: Guess[], scale: number, misspelt: boolean, namesOnly: boolean) {
  for (const { term, quality } of guesses) {
    if (term.names.length > 0) evidence.creditNames(term, quality * scale, misspelt);
    if (namesOnly) continue;
    // Guessing at a translation of a guess is one liberty too many.
    for (const kin of term.kin) {
      if (quality >= SURE || kin.quality === QUALITY.same)
        evidence.creditNames(kin.term, quality * scale * kin.quality, misspelt);
    }
    if (!misspelt || term.text.length > 6) evidence.creditMentions(term, quality);
    for (const tag of term.partOf) evidence.creditWish({ kind: 'tag', tag }, quality * 0.8);
  }
}

function creditAsTyped(index: PlaceIndex, { text, evidence, required, span }: QueryWord, isLast: boolean) {
  const isWish = span !== undefined && span.quality >= SURE;
  if (span?.wishes[0].kind === 'without') return;
  // A lake's name is as good as its category, but a Star Pond promises no stargazing.
  const isPastime = isWish && span.wishes.some(wish => wish.kind === 'tag' && needsEvery(facetOf(wish.tag)));
  for (const form of index.lexicon.forms(text)) {
    creditGuesses(evidence, [form], isPastime && form.quality < 1 ? 0.5 : 1, false, !required && text.length > 2);
  }
  // "dog" in "dog beach" is not the start of Dogwood, but "cunn" in "cunn falls" is the start of something.
  const mayGoOn = isLast || (!isWish && !isNumeral(text) && (required || text.length === 1));
  if (mayGoOn) {
    const scale = isWish ? 0.75 : isLast ? 1 : 0.9;
    creditGuesses(evidence, index.lexicon.completions(text), scale, false, isWish || text.length < 4);
  }
  if (!required) return;
  findRuns(index, text, (place, bits, quality) => {
    if (!isWish || quality >= SURE) evidence.creditName(place, bits, quality, false);
  });
  index.initials.get(text)?.forEach(place => evidence.creditName(place, 1, 0.7, false));
}

/** "gun powder" for Gunpowder. */
function creditTypedApart(index: PlaceIndex, words: QueryWord[], forgiving: boolean) {
  for (let from = 0; from < words.length - 1; from++) {
    let joined = words[from].text;
    for (let to = from + 1; to < Math.min(words.length, from + 3); to++) {
      joined += words[to].text;
      const isLast = to === words.length - 1;
      const guesses = index.lexicon.forms(joined).concat(isLast ? index.lexicon.completions(joined) : []);
      const slips = forgiving && to === from + 1 && joined.length > 6 ? index.lexicon.corrections(joined, false) : [];
      for (const guess of guesses.concat(slips)) {
        for (let at = from; at <= to; at++) {
          words[at].evidence.creditNames(guess.term, guess.quality * QUALITY.same, slips.includes(guess), at === from);
        }
      }
    }
  }
}

/** "maiden lan eup": the space is the slip. */
function creditMovedSpace(index: PlaceIndex, first?: QueryWord, second?: QueryWord) {
  if (!first || !second) return;
  findRuns(index, first.text + second.text, (place, bits, quality) => {
    first.evidence.creditName(place, bits, quality * QUALITY.like, true);
    second.evidence.creditName(place, 0, quality * QUALITY.like, true);
  });
}

function creditSlips(
  index: PlaceIndex,
  { text, evidence }: QueryWord,
  isLast: boolean,
  alone: boolean,
  known: boolean,
) {
  // A short word alone is one slip from too many others.
  if (alone && text.length < 4) return;
  const isPlausible = ({ term }: Guess) => {
    const isProperName = term.text.length > 4 && term.tags.length + term.kin.length === 0;
    return !alone || text.length > 5 || term.text[0] === text[0] || isProperName;
  };
  creditGuesses(evidence, index.lexicon.corrections(text, isLast).filter(isPlausible), 1, true, known);
}

function creditSpan(words: QueryWord[], span: WishSpan) {
  for (const word of words.slice(span.from, span.to)) {
    word.span = span;
    for (const wish of span.wishes) word.evidence.creditWish(wish, span.quality);
  }
}

/** Takes words as typed where they mean something, and looks for slips in the others. */
export function readQuery(index: PlaceIndex, texts: readonly string[]): Reading {
  const wishSpans = readWishes(index, texts);
  // These readings would hide the place that is really called "No Dogs Ridge", "Nearby Pond" or "Best Day".
  const hidesNames =
    wishSpans.some(span => isNearMe(span) || span.wishes[0].kind === 'without') ||
    texts.every(text => FILLERS.has(text));
  const isLiteral = hidesNames && isWholeName(index, texts);
  const spans = isLiteral ? [] : wishSpans;
  const last = texts.length - 1;
  const words = texts.map((text, at): QueryWord => {
    const span = spans.find(({ from, to }) => at >= from && at < to);
    const isFiller = !isLiteral && (FILLERS.has(text) || isInStateName(index.stateNames, texts, at));
    const required = span && (span.quality >= SURE || !isFiller) ? !isNearMe(span) : !isFiller;
    return { text, evidence: new Evidence(index), required, span };
  });
  // "the" or "a" alone is the start of a name.
  if (words.length === 1 && spans.length === 0) words[0].required = true;
  words.forEach((word, at) => isNearMe(word.span) || creditAsTyped(index, word, at === last));
  creditTypedApart(index, words, false);
  for (const span of spans) creditSpan(words, span);
  const alone = isAlone(words);
  for (const [at, word] of words.entries()) {
    if (!word.required || word.span || !word.evidence.isEmpty) continue;
    // "camping wit" is on its way to "camping with".
    word.required = !(at === last && at > 0 && FILLER_STARTS.has(word.text));
    if (!word.required) continue;
    const meant = onlyWishMeant(index.lexicon, word.text);
    if (meant)
      return readQuery(
        index,
        texts.map(text => (text === word.text ? meant : text)),
      );
    creditSlips(index, word, at === last, alone, false);
    const span = misspeltWish(index.lexicon, texts, at);
    if (span) spans.push(span);
    if (span) creditSpan(words, span);
  }
  return { words, spans: spans.filter(span => words[span.from].span === span) };
}

/** Looks harder: a slip may have made another real word, or there may be two of them. */
export function doubtEveryWord(index: PlaceIndex, { words }: Reading) {
  const alone = isAlone(words);
  const hasTellingWord = words.some(
    ({ text, required, span }) => required && !span && text.length > 3 && index.lexicon.get(text)?.kin.length === 0,
  );
  words.forEach((word, at) => {
    if (!word.required || word.span?.wishes[0].kind === 'without') return;
    const isWish = word.span !== undefined && word.span.quality >= SURE;
    const known = isWish || !word.evidence.isEmpty;
    creditSlips(index, word, at === words.length - 1, alone, known);
    if (isWish) return;
    findMisspeltRuns(index, word.text, (place, bits, quality) => word.evidence.creditName(place, bits, quality, true));
    if (!known) for (const from of [at - 1, at]) creditMovedSpace(index, words[from], words[from + 1]);
    // Two slips in a short word pass only beside a word that is spelt right.
    if (word.text.length > 6 || (!known && hasTellingWord))
      creditGuesses(word.evidence, index.lexicon.farCorrections(word.text), 1, true, true);
  });
  creditTypedApart(index, words, true);
}
