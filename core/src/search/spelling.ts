// How far a typed word is from a known one, by keystrokes and by ear.

/**
 * Whether at most `slips` edits turn `typed` into `word`, or if `unfinished` into a beginning of it. Two swapped letters
 * are one edit. The search library counts them as two, and compares whole words only.
 */
export function isWithinSlips(typed: string, word: string, slips: number, unfinished = false): boolean {
  if (typed.length - word.length > slips || (!unfinished && word.length - typed.length > slips)) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  if (at === typed.length) return true;
  if (slips === 0) return false;
  const fitsAfter = (typedSkip: number, wordSkip: number) =>
    isWithinSlips(typed.slice(at + typedSkip), word.slice(at + wordSkip), slips - 1, unfinished);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return fitsAfter(1, 1) || fitsAfter(1, 0) || fitsAfter(0, 1) || (isSwap && fitsAfter(2, 2));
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
