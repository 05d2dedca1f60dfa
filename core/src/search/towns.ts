// Reads the guide's towns in a query. They are kept out of the lexicon, where they would crowd the names of parks.
import type { PlaceIndex } from './placeIndex';
import { FILLERS, NEAR_WORDS } from './placeWords';
import { isInStateName } from './states';

const NAME_WORDS = 4;
/** This much of a town's name, typed last, is taken for the whole. */
const BEGUN_LETTERS = 4;

/** Where the "near" or "close to" that stands before a word begins. */
export function nearBefore(words: readonly string[], at: number): number | undefined {
  const from = at - (['de', 'to', 'of'].includes(words[at - 1]) ? 2 : 1);
  return NEAR_WORDS.has(words[from]) ? from : undefined;
}

export function readTowns({ towns, lexicon, stateNames }: PlaceIndex, words: readonly string[]) {
  const hasMeaning = (key: string) => lexicon.forms(key).length > 0;
  for (let from = 0; towns.size > 0 && from < words.length; from++) {
    const near = nearBefore(words, from);
    for (let to = Math.min(words.length, from + NAME_WORDS); to > from; to--) {
      const key = words.slice(from, to).join('');
      const isLast = to === words.length;
      const mayGoOn = near !== undefined && isLast && key.length >= BEGUN_LETTERS;
      const isBegun = !towns.has(key) && mayGoOn && lexicon.completions(key).length === 0 && !hasMeaning(key);
      const town = towns.get(isBegun ? ([...towns.keys()].find(name => name.startsWith(key)) ?? key) : key);
      if (!town) continue;
      // "near laurel lake" is not near Laurel, and "frederick" alone may be Fort Frederick.
      const standsAlone = isLast || FILLERS.has(words[to]) || isInStateName(stateNames, words, to);
      if (hasMeaning(key) && (near === undefined || !standsAlone)) continue;
      const wish = { kind: 'nearTown', tag: `town:${town.name}` } as const;
      return [{ from: near ?? from, to, quality: 1, wishes: [wish] }];
    }
  }
  return [];
}
