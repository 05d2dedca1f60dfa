// Matches one typed word against several words of a name: "deepcreek", "mtpine", "wma".
import { NAME_WORDS_MAX, QUALITY, type Term } from './lexicon';
import type { PlaceIndex } from './placeIndex';
import { LAND_INITIALS } from './placeWords';
import { isWithinSlips } from './spelling';

/** Told of each match: the place, a bit for each word of its name that was used, and how good a match it is. */
type OnRun = (place: number, bits: number, quality: number) => void;

/** A word as common as "trail" says too little to justify forgiving a slip beside it. */
const TELLING_WORD_NAMES_MAX = 600;
const LAND_ENDING = new RegExp(`(?:${[...LAND_INITIALS.keys()].join('|')})$`);

/** Finds the names in which `rest` goes on from `anchor`, forwards (`step` 1) or backwards (-1). */
function followRuns(index: PlaceIndex, anchor: Term, rest: string, step: 1 | -1, forgiving: boolean, onRun: OnRun) {
  if (forgiving && anchor.names.length > TELLING_WORD_NAMES_MAX) return;
  for (const at of anchor.names) {
    const position = at % NAME_WORDS_MAX;
    const place = (at - position) / NAME_WORDS_MAX;
    const { words } = index.places[place];
    if (!forgiving && words[position + 1]?.[0] !== rest[0]) continue;
    let run = '';
    let bits = 1 << position;
    for (let next = position + step; words[next] && run.length < rest.length; next += step) {
      run = step === 1 ? run + words[next] : words[next] + run;
      bits |= 1 << next;
      if (forgiving && isWithinSlips(rest, run, 1)) onRun(place, bits, QUALITY.oneSlip - 0.02);
    }
    if (!forgiving && run.startsWith(rest)) onRun(place, bits, run === rest ? QUALITY.same : 0.7);
  }
}

export function findRuns(index: PlaceIndex, text: string, onRun: OnRun) {
  const spelledOut = text.replace(LAND_ENDING, initials => LAND_INITIALS.get(initials)?.join('') ?? initials);
  for (const whole of spelledOut === text ? [text] : [text, spelledOut]) {
    for (let cut = 1; cut < whole.length; cut++) {
      const head = index.lexicon.get(whole.slice(0, cut));
      if (!head) continue;
      const rest = whole.slice(cut);
      followRuns(index, head, rest, 1, false, onRun);
      if (cut > 1 && rest.length > 2) for (const { term } of head.kin) followRuns(index, term, rest, 1, false, onRun);
    }
  }
}

/** The slip lies on one side of a word that is spelt right. */
export function findMisspeltRuns(index: PlaceIndex, text: string, onRun: OnRun) {
  for (let cut = 2; cut <= text.length - 2 && text.length > 6; cut++) {
    const head = cut > 2 && index.lexicon.get(text.slice(0, cut));
    const tail = text.length - cut > 2 && index.lexicon.get(text.slice(cut));
    if (head) followRuns(index, head, text.slice(cut), 1, true, onRun);
    if (tail) followRuns(index, tail, text.slice(0, cut), -1, true, onRun);
  }
}
