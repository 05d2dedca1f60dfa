// Scores the places that answer every required word of a query.
import { POINTS } from './evidence';
import type { PlaceIndex } from './placeIndex';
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
  askedPark: 6,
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

/** `trailsOnly` is for trail filters, under which a park's name alone lists its trails. */
export function scorePlaces(index: PlaceIndex, reading: Reading, trailsOnly: boolean): Scored[] {
  const { places, parkCount } = index;
  const { words } = reading;
  const needed = words.filter(word => word.required).map(word => word.evidence);
  const describes = onlyWishes(words);
  const trailsFirst = wantsTrails(reading);
  const scored: Scored[] = [];
  const end = needed.length === 0 && !trailsOnly ? parkCount : places.length;

  nextPlace: for (let place = 0; place < end; place++) {
    const { parent } = places[place];
    let answersItself = place < parkCount || trailsOnly;
    for (let i = 0; i < needed.length; i++) {
      if (needed[i].points[place] > 0) answersItself = true;
      else if (needed[i].shared[parent] === 0) continue nextPlace;
    }
    if (!answersItself) continue;

    const { destination, shares, byNameOnly } = places[place];
    const isTrail = destination.kind === 'trail';
    let score = 0;
    let claimed = 0;
    let previous = 0;
    let inName = 0;
    let mentioned = false;
    for (let i = 0; i < words.length; i++) {
      const { evidence, required } = words[i];
      let points = evidence.points[place];
      const bits = evidence.nameBits[place];
      if (points === 0) {
        if (required && isTrail && !evidence.reachesTrails) continue nextPlace;
        points = evidence.shared[parent];
      } else if (bits !== 0 && (!describes || points >= POINTS.offer)) {
        const free = bits & ~claimed;
        // One word of a name cannot answer two of the query.
        if (free === 0) points = Math.max(points / 4, place < parkCount ? 0 : evidence.shared[parent]);
        else {
          const next = free & (previous << 1);
          const taken = evidence.runs.has(place) ? free : next || free & -free;
          if (next) score += BONUS.inOrder;
          if (required && points >= POINTS.name * SURE) inName++;
          claimed |= taken;
          previous = 1 << (31 - Math.clz32(taken));
        }
      } else if (required && points <= POINTS.mention) mentioned = true;
      score += required ? points : points / 4;
    }
    if (byNameOnly && (claimed === 0 || describes)) continue;

    let nameShare = 0;
    for (let position = 0; claimed >> position !== 0; position++)
      if (claimed & (1 << position)) nameShare += shares[position];
    if (nameShare > 1) nameShare = 1;
    score += nameShare * BONUS.wholeName + (claimed & 1) * BONUS.firstWord;
    if (place < parkCount) score += BONUS.park + (destination.park.featured ? BONUS.featured : 0);
    if (trailsFirst && isTrail) score += BONUS.askedTrail;
    if (!trailsFirst && describes && place < parkCount) score += BONUS.askedPark;
    // "Canyon Loop" is made of wishes, and is still a name.
    if (inName > 1 && inName === needed.length && nameShare > 0.9) score += BONUS.namedOutright;
    scored.push({ place, score, nameShare, mentioned });
  }
  return scored;
}
