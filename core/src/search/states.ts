// The states' names and postal codes, since a guide may give either and people type both.
import { foldedWords } from './words';

const STATES = `al alabama, ak alaska, az arizona, ar arkansas, ca california, co colorado, ct connecticut, de delaware
  fl florida, ga georgia, hi hawaii, id idaho, il illinois, in indiana, ia iowa, ks kansas, ky kentucky, la louisiana
  me maine, md maryland, ma massachusetts, mi michigan, mn minnesota, ms mississippi, mo missouri, mt montana
  ne nebraska, nv nevada, nh new hampshire, nj new jersey, nm new mexico, ny new york, nc north carolina
  nd north dakota, oh ohio, ok oklahoma, or oregon, pa pennsylvania, ri rhode island, sc south carolina
  sd south dakota, tn tennessee, tx texas, ut utah, vt vermont, va virginia, wa washington, wv west virginia
  wi wisconsin, wy wyoming, pr puerto rico`;

/** The ways to write the state, each as its words. */
export function waysToWriteState(state: string): string[][] {
  const given = foldedWords(state);
  for (const [code, ...name] of STATES.split(/[,\n]/).map(foldedWords)) {
    if ([code, name.join(' ')].includes(given.join(' '))) return [[code], name];
  }
  return [given];
}

/** Whether the word at `at` is part of the whole of one of them: "island" alone is not Rhode Island. */
export const isInStateName = (ways: string[][], words: readonly string[], at: number): boolean =>
  ways.some(way => way.some((_, offset) => way.every((word, step) => words[at - offset + step] === word)));
