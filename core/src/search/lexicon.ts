// Every word that search knows, on MiniSearch's radix tree, and the known words that a typed one may stand for.
import SearchableMap from 'minisearch/SearchableMap';
import { isWithinSlips, soundOf } from './spelling';
import type { Tag } from './tags';
import { isNumeral } from './words';

export interface Term {
  text: string;
  /** Where it stands in names: the place's number times NAME_WORDS_MAX, plus the word's position. */
  names: number[];
  /** The parks whose description has it. */
  mentions: number[];
  /** What it asks for. */
  tags: Tag[];
  /** The towns, regions and agency's own codes that it is one word of. */
  partOf: Tag[];
  /** Its abbreviations and translations. */
  kin: Guess[];
}

export interface Guess {
  term: Term;
  /** 1 for the very word, less for each liberty taken. */
  quality: number;
}

/** One bit of an integer stands for each word of a name. */
export const NAME_WORDS_MAX = 30;

export const QUALITY = {
  same: 0.95,
  plural: 0.93,
  like: 0.85,
  oneSlip: 0.72,
  sound: 0.68,
  twoSlips: 0.56,
  start: 0.52,
};

const REMEMBERED_MAX = 300;

export class Lexicon {
  private readonly terms = new Map<string, Term>();
  private readonly tree = new SearchableMap<Term>();
  private readonly sounds = new SearchableMap<Term[]>();
  /** Each keystroke asks again about every earlier word. */
  private readonly remembered = new Map<string, Guess[]>();

  get(text: string): Term | undefined {
    return this.terms.get(text);
  }

  add(text: string): Term {
    let term = this.terms.get(text);
    if (!term) {
      term = { text, names: [], mentions: [], tags: [], partOf: [], kin: [] };
      this.terms.set(text, term);
      this.tree.set(text, term);
    }
    return term;
  }

  addToName(text: string, place: number, position: number) {
    const term = this.add(text);
    if (term.names.length === 0 && text.length > 3) this.sounds.fetch(soundOf(text), () => []).push(term);
    term.names.push(place * NAME_WORDS_MAX + position);
  }

  /** The word itself, and its singular or plural. */
  forms(text: string): Guess[] {
    const exact = this.terms.get(text);
    const guesses = exact ? [{ term: exact, quality: 1 }] : [];
    if (text.length < 3 || isNumeral(text)) return guesses;
    const others = [`${text}s`];
    if (text.endsWith('s') && text.length > 3) others.push(text.slice(0, -1));
    if (/(?:[lnrsx]|[cs]h)es$/.test(text) && text.length > 5) others.push(text.slice(0, -2));
    if (text.endsWith('ies')) others.push(`${text.slice(0, -3)}y`);
    if (text.endsWith('y')) others.push(`${text.slice(0, -1)}ies`);
    for (const other of others) {
      const term = this.terms.get(other);
      if (term) guesses.push({ term, quality: QUALITY.plural });
    }
    return guesses;
  }

  /** Longer words that begin this way. */
  completions(text: string): Guess[] {
    return this.remember(`${text}…`, () => {
      const guesses: Guess[] = [];
      for (const term of this.tree.atPrefix(text).values()) {
        if (term.text !== text) guesses.push({ term, quality: 0.72 + (0.16 * text.length) / term.text.length });
      }
      return guesses;
    });
  }

  /** Words one slip away, or that sound the same. An `unfinished` word is also compared with the beginnings of longer ones. */
  corrections(text: string, unfinished: boolean): Guess[] {
    const guesses = this.wholeCorrections(text);
    if (!unfinished || text.length < 5 || isNumeral(text)) return guesses;
    return this.remember(`${text}?`, () => {
      const begun = this.completions(text.slice(0, 2)).filter(
        ({ term }) => term.text.length > text.length && isWithinSlips(text, term.text, 1, true),
      );
      return guesses.concat(begun.map(({ term }) => ({ term, quality: QUALITY.start })));
    });
  }

  private wholeCorrections(text: string): Guess[] {
    if (text.length < 2 || isNumeral(text)) return [];
    return this.remember(`${text}!`, () => {
      const found = new Map<Term, number>();
      const offer = (term: Term | undefined, quality: number) => {
        // Two letters are one slip from nearly any other two.
        if (!term || term.text === text || (text.length === 2 && term.text.length < 3)) return;
        if (quality > (found.get(term) ?? 0)) found.set(term, quality);
      };
      for (const [term] of this.tree.fuzzyGet(text, 1).values()) offer(term, QUALITY.oneSlip + likeness(text, term));
      for (let i = 1; i < text.length; i++) {
        const swapped = text.slice(0, i - 1) + text[i] + text[i - 1] + text.slice(i + 1);
        offer(this.terms.get(swapped), QUALITY.oneSlip + 0.04);
      }
      if (text.length > 3) this.sounds.get(soundOf(text))?.forEach(term => offer(term, QUALITY.sound));
      return Array.from(found, ([term, quality]) => ({ term, quality }));
    });
  }

  /** Words two slips away, or one slip from sounding the same. Costly, so asked only when nothing nearer serves. */
  farCorrections(text: string): Guess[] {
    if (text.length < 5 || isNumeral(text)) return [];
    return this.remember(`${text}~`, () => {
      const terms = new Set<Term>();
      const sound = soundOf(text);
      if (sound.length > 5) {
        for (const [alike] of this.sounds.fuzzyGet(sound, 1).values()) alike.forEach(term => terms.add(term));
      }
      // Either of the first two letters may be the word's own first; past eight letters neither need be.
      for (const initial of new Set([text[0], text[1]])) {
        for (const { term } of this.completions(initial)) {
          if (term.text.length > 4 && term.names.length > 0 && isWithinSlips(text, term.text, 2)) terms.add(term);
        }
      }
      if (text.length > 8) for (const [term] of this.tree.fuzzyGet(text, 2).values()) terms.add(term);
      return Array.from(terms, term => ({ term, quality: QUALITY.twoSlips + likeness(text, term) }));
    });
  }

  private remember(key: string, find: () => Guess[]): Guess[] {
    let guesses = this.remembered.get(key);
    if (!guesses) {
      if (this.remembered.size >= REMEMBERED_MAX) this.remembered.clear();
      this.remembered.set(key, (guesses = find()));
    }
    return guesses;
  }
}

/** Parts equally near words: people seldom miss the first letter, and drop letters more often than they add them. */
const likeness = (text: string, term: Term): number =>
  (term.text[0] === text[0] ? 0.03 : 0) + (term.text.length > text.length ? 0.02 : 0);
