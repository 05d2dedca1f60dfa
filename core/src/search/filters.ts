// The filter chips: which places pass them, and which choices each offers.
import { groupBy } from 'es-toolkit/array/groupBy';
import { DIFFICULTIES } from '../model';
import type { PlaceIndex } from './placeIndex';
import { facetOf, isTrailTag, needsEvery, passesToTrails, type Facet, type Tag } from './tags';

export function tagFilter({ places }: PlaceIndex, tags: readonly Tag[]): (place: number) => boolean {
  const choices = Object.values(groupBy(tags, tag => (needsEvery(facetOf(tag)) ? tag : facetOf(tag))));
  return place => {
    const { tags: own, parent, destination } = places[place];
    const has = (tag: Tag) =>
      own.includes(tag) || (places[parent].tags.includes(tag) && (destination.kind !== 'trail' || passesToTrails(tag)));
    return choices.every(group => group.some(has));
  };
}

const NATURAL_ORDER: Tag[] = [
  'length:short',
  'length:medium',
  'length:long',
  ...DIFFICULTIES.map((level): Tag => `difficulty:${level}`),
];

/** The facet's tags that the content uses, the commonest first. */
export function tagsInUse({ tagged, parkCount }: PlaceIndex, facet: Facet): Tag[] {
  const uses = (tag: Tag) => (tagged.get(tag) ?? []).filter(place => isTrailTag(tag) || place < parkCount).length;
  return [...tagged.keys()]
    .filter(tag => facetOf(tag) === facet)
    .map(tag => ({ tag, count: uses(tag) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => NATURAL_ORDER.indexOf(a.tag) - NATURAL_ORDER.indexOf(b.tag) || b.count - a.count)
    .map(({ tag }) => tag);
}
