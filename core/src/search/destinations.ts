// The places that search can find: parks, their trails and their named sites.
import type { Facility, FacilityType, LatLng, Park, Prose } from '../model';
import type { TrailSummary } from '../trails';
import { codeTag, lengthTag, TAG_OF_FACILITY, TAG_OF_USE, type Tag } from './tags';

interface Located extends LatLng {
  id: string;
  name: Prose;
  /** The park itself, or the one that it lies in. */
  park: Park;
}

export type Destination =
  | (Located & { kind: 'park' })
  | (Located & { kind: 'trail'; trail: TrailSummary })
  | (Located & { kind: 'site'; type: FacilityType });

export const destinationKey = ({ kind, id }: Destination): string => `${kind}:${id}`;

export const parkDestination = (park: Park): Destination => ({
  kind: 'park',
  id: park.id,
  name: park.name,
  lat: park.lat,
  lng: park.lng,
  park,
});

export function trailDestination(trail: TrailSummary, park: Park): Destination {
  return { kind: 'trail', id: trail.id, name: { en: trail.name, es: '' }, lat: trail.lat, lng: trail.lng, park, trail };
}

export function siteDestination({ id, name, lat, lng, type }: Facility, park: Park): Destination {
  return { kind: 'site', id, name: { en: name, es: '' }, lat, lng, park, type };
}

export function declaredTags(destination: Destination): Tag[] {
  if (destination.kind === 'site') {
    const tag = TAG_OF_FACILITY[destination.type];
    return tag ? [tag] : [];
  }
  if (destination.kind === 'trail') {
    const { lengthM, difficulty, loop, uses } = destination.trail;
    const tags: Tag[] = ['kind:trail', lengthTag(lengthM), `difficulty:${difficulty}`];
    if (loop) tags.push('shape:loop');
    // A trail of unknown uses may be walked, but passes no filter on permitted use.
    if (uses.length === 0) tags.push('activity:hiking');
    for (const use of uses) tags.push(`use:${use}`, TAG_OF_USE.get(use) ?? codeTag('activity', use));
    return tags;
  }
  const { activities, categories, amenities, region, town } = destination.park;
  const tags: Tag[] = [
    'kind:park',
    ...activities.map(code => codeTag('activity', code)),
    ...categories.map(code => codeTag('category', code)),
    ...amenities.map(code => codeTag('amenity', code)),
    `region:${region.trim()}`,
    `town:${town.trim()}`,
  ];
  return tags.filter(tag => !tag.endsWith(':'));
}
