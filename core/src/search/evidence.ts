// What speaks for each place, for one word of a query.
import { metresBetween } from '../geo';
import type { LatLng } from '../model';
import { NAME_WORDS_MAX, type Term } from './lexicon';
import { townKey, type PlaceIndex } from './placeIndex';
import { facetOf, isTrailTag, needsEvery, passesToTrails, valueOfTag, type Tag } from './tags';
import { SURE, type Wish } from './wishes';

export type Reason =
  { kind: 'name' | 'spelling' | 'parkName' } | { kind: 'mention'; word: string } | { kind: 'wish'; wish: Wish };

/** A name outranks what a place offers, which outranks a mention. */
export const POINTS = { name: 10, offer: 7, mention: 3 };

const BY_NAME: Reason = { kind: 'name' };
const BY_SPELLING: Reason = { kind: 'spelling' };
const NEAR_TOWN_M = 40_000;

/** Flat arrays by place number, because a phone runs this for every keystroke with no JIT. */
export class Evidence {
  readonly points: Float32Array;
  /** Which words of the name matched, a bit each. */
  readonly nameBits: Int32Array;
  /** The places where the word stands for several words of the name at once. */
  readonly runs = new Set<number>();
  /** By park: the points that its trails and sites may borrow. */
  readonly shared: Float32Array;
  private readonly reasonNumbers: Uint16Array;
  private readonly reasons: Reason[] = [BY_NAME, BY_SPELLING];
  /** Which kinds of place may borrow from their park. A trail must answer "bike" itself, and a site "campground". */
  readonly reaches = { park: false, trail: true, site: true };
  isEmpty = true;

  constructor(private readonly index: PlaceIndex) {
    this.points = new Float32Array(index.places.length);
    this.nameBits = new Int32Array(index.places.length);
    this.reasonNumbers = new Uint16Array(index.places.length);
    this.shared = new Float32Array(index.parkCount);
  }

  reasonFor(place: number): Reason | undefined {
    return this.points[place] > 0 ? this.reasons[this.reasonNumbers[place]] : undefined;
  }

  isMention(place: number): boolean {
    return this.reasons[this.reasonNumbers[place]].kind === 'mention';
  }

  /** `bits` is 0 for the second half of a word typed apart, whose first half has claimed it. */
  creditName(place: number, bits: number, quality: number, misspelt: boolean) {
    const points = Math.fround(POINTS.name * quality);
    this.isEmpty = false;
    if (points > this.points[place]) {
      // A near tie keeps both words, so that a later word of the query can take the other.
      this.nameBits[place] = points - this.points[place] < 1 ? this.nameBits[place] | bits : bits;
      if (bits & (bits - 1)) this.runs.add(place);
      this.points[place] = points;
      this.reasonNumbers[place] = misspelt ? 1 : 0;
      if (place < this.shared.length) this.shared[place] = points / 2;
    } else if (this.points[place] - points < 1) this.nameBits[place] |= bits;
  }

  creditNames({ names }: Term, quality: number, misspelt: boolean, claims = true) {
    for (let i = 0; i < names.length; i++) {
      const position = names[i] % NAME_WORDS_MAX;
      this.creditName((names[i] - position) / NAME_WORDS_MAX, claims ? 1 << position : 0, quality, misspelt);
    }
  }

  creditMentions({ mentions, text }: Term, quality: number) {
    if (mentions.length > 0) this.credit(mentions, POINTS.mention * quality, { kind: 'mention', word: text }, false);
  }

  creditWish(wish: Wish, quality: number) {
    const { places, tagged, parkCount } = this.index;
    const points = POINTS.offer * quality;
    const reason: Reason = { kind: 'wish', wish };
    if (wish.kind === 'tag' || wish.kind === 'without') {
      this.reaches.trail &&= passesToTrails(wish.tag);
      this.reaches.site &&= quality < SURE || !needsEvery(facetOf(wish.tag));
    }
    if (wish.kind === 'tag') {
      this.credit(tagged.get(wish.tag) ?? [], points, reason, wish.tag !== 'kind:trail');
    } else if (wish.kind === 'length') {
      const fits = (place: number) => {
        const { destination } = places[place];
        return (
          destination.kind === 'trail' &&
          destination.trail.lengthM >= wish.minM &&
          destination.trail.lengthM <= wish.maxM
        );
      };
      this.credit((tagged.get('kind:trail') ?? []).filter(fits), points, reason, false);
    } else if (wish.kind === 'without') {
      this.credit(lacking(this.index, wish.tag), points, reason, true);
    } else if (wish.kind === 'nearTown') {
      // A town lies where the guide says, and where its own parks do.
      const listed = this.index.towns.get(townKey(valueOfTag(wish.tag)));
      const inTown: LatLng[] = (tagged.get(wish.tag) ?? []).map(place => places[place].destination);
      if (listed) inTown.push(listed);
      for (let park = 0; park < parkCount; park++) {
        const awayM = inTown.reduce(
          (least, own) => Math.min(least, metresBetween(own, places[park].destination)),
          Infinity,
        );
        if (awayM <= NEAR_TOWN_M) this.credit([park], points * (1 - awayM / NEAR_TOWN_M / 2), reason, true);
      }
    }
  }

  private credit(places: readonly number[], points: number, reason: Reason, isShared: boolean) {
    const reasonNumber = this.reasons.push(reason) - 1;
    for (let i = 0; i < places.length; i++) {
      const place = places[i];
      this.isEmpty = false;
      if (points <= this.points[place]) continue;
      this.points[place] = points;
      this.nameBits[place] = 0;
      this.reasonNumbers[place] = reasonNumber;
      if (isShared && place < this.shared.length) this.shared[place] = points * 0.6;
    }
  }
}

function lacking({ places }: PlaceIndex, tag: Tag): number[] {
  const ofTrails = isTrailTag(tag) || !passesToTrails(tag);
  return places.flatMap(({ destination: { kind }, tags }, place) =>
    !tags.includes(tag) && (kind === 'trail' ? ofTrails : kind === 'park' && !isTrailTag(tag)) ? [place] : [],
  );
}
