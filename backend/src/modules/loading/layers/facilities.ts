// Makes facility records from points, and from the middles of areas.
import { bboxOf, toLatLng, toPosition } from '@guide/core/geo';
import type { Bbox, Facility, Position } from '@guide/core/model';
import { roundDegrees } from '../gis/features';
import { lastingIds, type Identity } from './featureIds';
import type { TakenFeature } from './source';
import { facilityTypeIn } from './synonyms';

export type FacilityDraft = Pick<Facility, 'type' | 'name' | 'lat' | 'lng'> & { agencyId?: string };

function middleOf(areas: Position[][][]): Position {
  const [west, south, east, north] = bboxOf(areas.flatMap(rings => rings[0])) as Bbox;
  return [roundDegrees((west + east) / 2), roundDegrees((south + north) / 2)];
}

export const facilityDraftsOf = (features: readonly TakenFeature[]): FacilityDraft[] =>
  features.flatMap(feature =>
    (feature.points.length > 0 ? feature.points : [middleOf(feature.areas)]).map(position => ({
      type: feature.type ?? facilityTypeIn(feature.typeFrom),
      name: feature.name,
      agencyId: feature.id,
      ...toLatLng(position),
    })),
  );

const identityOf = (draft: FacilityDraft): Identity => ({
  sort: draft.type,
  name: draft.name,
  agencyId: draft.agencyId,
  marks: [toPosition(draft)],
});

/** `known` are the park's present facilities, whose ids are kept. */
export function facilitiesFrom(
  drafts: readonly FacilityDraft[],
  { parkId, known, updatedAt }: { parkId: string; known: readonly Facility[]; updatedAt: string },
): Facility[] {
  const ids = lastingIds('site', parkId, drafts.map(identityOf), new Map(known.map(old => [old.id, identityOf(old)])));
  return drafts.map(({ type, name, lat, lng }, at) => ({ id: ids[at], updatedAt, parkId, type, name, lat, lng }));
}
