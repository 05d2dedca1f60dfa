// How far a typed word is from a known one, by keystrokes and by ear.

/**
 * The edits from `typed` to the whole of `word`, and to its nearest beginning; anything past `limit` is Infinity.
 * Two swapped letters are one edit. The search library counts them as two, and compares whole words only.
 */
export function slipsBetween(typed: string, word: string, limit: number): { whole: number; start: number } {
  let twoBack: number[] = [];
  let previous: number[] = [];
  for (let j = 0; j <= word.length; j++) previous.push(j);
  let best = 0;
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    best = i;
    for (let j = 1; j <= word.length; j++) {
      let edits = limit + 1;
      if (j >= i - limit && j <= i + limit) {
        edits = previous[j - 1];
        if (typed[i - 1] !== word[j - 1]) {
          const swapped = i > 1 && j > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1];
          edits = 1 + Math.min(swapped ? twoBack[j - 2] : edits, previous[j], row[j - 1]);
        }
        if (edits < best) best = edits;
      }
      row.push(edits);
    }
    if (best > limit) return { whole: Infinity, start: Infinity };
    twoBack = previous;
    previous = row;
  }
  return { whole: previous[word.length] > limit ? Infinity : previous[word.length], start: best };
}

const SOUNDS: [RegExp, string][] = [
  [/^mac/, 'mc'],
  [/p[hf]/g, 'f'],
  [/^[kg]n/, 'n'],
  [/^wr/, 'r'],
  [/qu(?=[aeio])/g, 'kw'],
  [/t?[cs]h/g, 'X'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/(.)h/g, '$1'],
  [/([^aeiou])e$/, '$1'],
  [/e[aeiy]|ie|y/g, 'i'],
  [/o[ou]|ew/g, 'u'],
  [/(.)\1+/g, '$1'],
];

/** One spelling for words that sound alike, since many place names are heard before they are read. */
export const soundOf = (word: string): string =>
  SOUNDS.reduce((sound, [letters, heard]) => sound.replace(letters, heard), word);
