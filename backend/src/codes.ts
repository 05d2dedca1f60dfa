// Random codes that people read aloud and type.
import { randomInt } from 'node:crypto';

/** No 0, O, 1, I or L, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const readableCode = (length: number) =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
