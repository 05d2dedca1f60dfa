// Splits text into words that compare equal whatever their case, accents and punctuation.

export interface Word {
  text: string;
  /** Where the word lies in the original text. */
  start: number;
  end: number;
}

// Ranges, because older Hermes builds lack Unicode property escapes.
const WORD = /\d+(?:[.,]\d+)?|[a-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff](?:[a-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff]|['’‘`´](?=[a-z]))*/gi;
const PLAIN = /^[a-z0-9]*$/;
const MARKS = /[\u0300-\u036f]|['’‘`´ʻʼ]/g;
const UNACCENTED: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ',': '.' };

function fold(word: string): string {
  const lower = word.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(/[ßæœøłđ,]/g, letter => UNACCENTED[letter]);
}

export function locateWords(text: string): Word[] {
  const words: Word[] = [];
  WORD.lastIndex = 0;
  for (let found = WORD.exec(text); found; found = WORD.exec(text)) {
    const folded = fold(found[0]);
    if (folded) words.push({ text: folded, start: found.index, end: WORD.lastIndex });
  }
  return words;
}

export const foldedWords = (text: string): string[] => (text.match(WORD) ?? []).map(fold).filter(Boolean);

/** A phrase with no spaces, so that "star gazing" and "stargazing" are one key. */
export const phraseKey = (text: string): string => foldedWords(text).join('');

export const isNumeral = (word: string): boolean => word.charCodeAt(0) <= 57;
