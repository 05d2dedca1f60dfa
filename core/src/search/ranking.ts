// Scores the places that answer every required word of a query.
import { POINTS, type Evidence } from './evidence';
import type { IndexedPlace, PlaceIndex } from './placeIndex';
import type { QueryWord, Reading } from './reading';
import { isTrailTag } from './tags';
import { SURE, type Wish } from './wishes';

export interface Scored {
  place: number;
  score: number;
  /** How much of the name's telling words the query spelt out, 0 to 1. */
  nameShare: number;
  /** Some word was found only in the description. */
  mentioned: boolean;
}

const BONUS = {
  wholeName: 4,
  firstWord: 0.8,
  inOrder: 0.6,
  park: 1.5,
  featured: 0.1,
  askedSite: 2,
  askedTrail: 9,
  namedOutright: 8,
};

const asksForTrail = (wish: Wish) =>
  wish.kind === 'length' || (wish.kind !== 'nearMe' && (wish.tag === 'kind:trail' || isTrailTag(wish.tag)));

export const wantsTrails = ({ spans }: Reading): boolean =>
  spans.some(span => span.quality >= SURE && span.wishes.some(asksForTrail));

/** True when the query describes a place and names none. */
export const onlyWishes = (words: readonly QueryWord[]): boolean =>
  words.every(({ required, span }) => !required || (span !== undefined && span.quality >= SURE));

/** A trail or site may lean on its park for all words but one, or every search for a park would list all it holds. */
function answersAll(
  needed: Evidence[],
  place: number,
  { parent, destination }: IndexedPlace,
  mayOnlyLean: boolean,
): boolean {
  let answersOne = mayOnlyLean;
  for (let i = 0; i < needed.length; i++) {
    const evidence = needed[i];
    if (evidence.points[place] > 0) answersOne = true;
    else if (evidence.shared[parent] === 0 || !evidence.reaches[destination.kind]) return false;
  }
  return answersOne;
}

/** Gives each word of the query its own word of the name, and adds up their points. */
function tallyWords(words: QueryWord[], place: number, parent: number, leastForName: number) {
  const tally = { points: 0, claimed: 0, spelledOut: 0, fillersSpelledOut: 0, mentioned: false };
  let previous = 0;
  for (let i = 0; i < words.length; i++) {
    const { evidence, required } = words[i];
    const bits = evidence.nameBits[place];
    const free = bits & ~tally.claimed;
    let points = evidence.points[place];
    if (points === 0) points = evidence.shared[parent];
    else if (bits === 0 || points < leastForName) tally.mentioned ||= required && evidence.isMention(place);
    else if (free === 0) points = Math.max(points / 4, place === parent ? 0 : evidence.shared[parent]);
    else {
      const next = free & (previous << 1);
      const taken = evidence.runs.has(place) ? free : next || free & -free;
      if (next) tally.points += BONUS.inOrder;
      if (points >= POINTS.name * SURE) tally[required ? 'spelledOut' : 'fillersSpelledOut']++;
      tally.claimed |= taken;
      previous = 1 << (31 - Math.clz32(taken));
    }
    tally.points += required ? points : points / 4;
  }
  return tally;
}

function shareOfName({ shares }: IndexedPlace, claimed: number): number {
  let share = 0;
  for (let position = 0; claimed >> position !== 0; position++)
    if (claimed & (1 << position)) share += shares[position];
  return Math.min(1, share);
}

/** `trailsOnly` is for trail filters, under which a park's name alone lists its trails. */
export function scorePlaces({ places, parkCount }: PlaceIndex, reading: Reading, trailsOnly: boolean): Scored[] {
  const { words, spans } = reading;
  const needed = words.filter(word => word.required).map(word => word.evidence);
  const describes = onlyWishes(words);
  const trailsFirst = wantsTrails(reading);
  const wishedTags = spans.flatMap(span => span.wishes.flatMap(wish => (wish.kind === 'tag' ? wish.tag : [])));
  // "boat ramp" asks for the parks that have one, ahead of a car park called Boat Ramp Lot.
  const askedPark = describes && !trailsFirst ? 4 + 4 * needed.length : 0;
  const scored: Scored[] = [];
  const end = needed.length === 0 && !trailsOnly ? parkCount : places.length;

  for (let place = 0; place < end; place++) {
    const entry = places[place];
    if (!answersAll(needed, place, entry, place < parkCount || trailsOnly)) continue;
    const { points, claimed, spelledOut, fillersSpelledOut, mentioned } = tallyWords(
      words,
      place,
      entry.parent,
      describes ? POINTS.offer : 0,
    );
    if (entry.byNameOnly && (claimed === 0 || describes)) continue;
    const nameShare = shareOfName(entry, claimed);
    const { kind, park } = entry.destination;
    let score = points + nameShare * BONUS.wholeName + (claimed & 1) * BONUS.firstWord;
    if (kind === 'park') score += BONUS.park + askedPark + (park.featured ? BONUS.featured : 0);
    else if (kind === 'trail' && trailsFirst) score += BONUS.askedTrail;
    else if (kind === 'site' && wishedTags.includes(entry.tags[0])) score += BONUS.askedSite;
    // "Canyon Loop" and "Great Falls" are made of wishes and fillers, and are still names.
    const isNamed = spelledOut === needed.length && spelledOut + fillersSpelledOut > 1 && nameShare > 0.9;
    if (isNamed) score += BONUS.namedOutright + askedPark / 2;
    scored.push({ place, score, nameShare, mentioned });
  }
  return scored;
}
