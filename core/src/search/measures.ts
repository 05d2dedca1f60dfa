// Reads distances in a query: "near me", "within 20 miles", "under 3 km", "de 2 a 4 millas".
import { METRES_PER_MILE } from '../geo';
import type { Wish, WishSpan } from './wishes';

const NUMBER_WORDS =
  'one un una|two dos|three tres|four cuatro|five cinco|six seis|seven siete|eight ocho|nine nueve|ten diez'
    .split('|')
    .map(names => names.split(' '));

const AMOUNT = `(\\d+(?:\\.\\d+)?|a|${NUMBER_WORDS.flat().join('|')})`;
const UNIT = '(mi|miles?|millas?|k|kms?|kilomet(?:er|re|ro)s?)';
const UNDER = 'under|below|less than|shorter than|up to|at most|max|no more than|menos de|hasta|maximo';
const OVER = 'over|above|more than|longer than|at least|mas de|al menos';
const ME = '(?:me|mi|here|aqui|my location|mi ubicacion)';

const amountOf = (text: string) =>
  text === 'a' ? 1 : NUMBER_WORDS.findIndex(names => names.includes(text)) + 1 || Number(text);
const metres = (amount: string, unit: string) => amountOf(amount) * (unit[0] === 'k' ? 1000 : METRES_PER_MILE);
const lengthWish = (minM: number, maxM: number): Wish => ({ kind: 'length', minM, maxM });
const pattern = (source: string) => new RegExp(` (?:${source})(?= )`);

const RULES: [RegExp, (found: string[]) => Wish][] = [
  [
    pattern(`(?:within|a menos de|dentro de) ${AMOUNT} ${UNIT}(?: (?:of|from|de) ${ME})?`),
    ([, amount, unit]) => ({ kind: 'nearMe', radiusM: metres(amount, unit) }),
  ],
  [
    pattern(
      `(?:near|close to|around|next to|cerca de) ${ME}|nearby|near by|close by|nearest|closest|(?:mas )?cercan[oa]s?|cerca(?= $)`,
    ),
    () => ({ kind: 'nearMe', radiusM: null }),
  ],
  [
    pattern(`(?:between |entre )?(?!a |una? )${AMOUNT} (?:to |and |a |y )?${AMOUNT} ${UNIT}`),
    ([, low, high, unit]) => lengthWish(metres(low, unit), metres(high, unit)),
  ],
  [pattern(`(?:${UNDER}) ${AMOUNT} ${UNIT}(?: long)?`), ([, amount, unit]) => lengthWish(0, metres(amount, unit))],
  [pattern(`${AMOUNT} ${UNIT} (?:or less|o menos)`), ([, amount, unit]) => lengthWish(0, metres(amount, unit))],
  [
    pattern(`(?:${OVER}) ${AMOUNT} ${UNIT}(?: long)?`),
    ([, amount, unit]) => lengthWish(metres(amount, unit), Infinity),
  ],
  [pattern(`${AMOUNT} ${UNIT} (?:or more|o mas)`), ([, amount, unit]) => lengthWish(metres(amount, unit), Infinity)],
  [
    pattern(`(?:about )?${AMOUNT} ${UNIT}(?: long)?`),
    ([, amount, unit]) => lengthWish(metres(amount, unit) * 0.75, metres(amount, unit) * 1.25),
  ],
];

/** Most queries hold no measure, and are spared the rules. */
const ANY_MEASURE = new RegExp(` ${UNIT} |near|close|cerca|around|next`);

export function readMeasures(words: readonly string[]): WishSpan[] {
  let text = ` ${words.join(' ')} `;
  if (!ANY_MEASURE.test(text)) return [];
  const spans: WishSpan[] = [];
  for (const [rule, wishOf] of RULES) {
    const found = rule.exec(text);
    if (!found) continue;
    const from = text.slice(0, found.index).split(' ').length - 1;
    spans.push({ from, to: from + found[0].split(' ').length - 1, wishes: [wishOf(found)], quality: 1 });
    text = text.replace(rule, taken => taken.replace(/\S/g, '_'));
  }
  return spans;
}
