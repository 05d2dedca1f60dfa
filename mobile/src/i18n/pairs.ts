// Every string is written as an English and Spanish pair, so neither language can fall behind.

type Pair = readonly [english: string, spanish: string];

export interface Strings {
  readonly [key: string]: Pair | Strings;
}

export type OneLanguage<T> = { [Key in keyof T]: T[Key] extends Pair ? string : OneLanguage<T[Key]> };

const isPair = (entry: Pair | Strings): entry is Pair => Array.isArray(entry);

export function oneLanguage<T extends Strings>(strings: T, side: 0 | 1): OneLanguage<T> {
  const entries = Object.entries(strings).map(([key, entry]) => [
    key,
    isPair(entry) ? entry[side] : oneLanguage(entry, side),
  ]);
  return Object.fromEntries(entries) as OneLanguage<T>;
}
