// A park's boundary and water, from features.
import type { Park } from '@guide/core/model';
import type { WaterFeature } from '../../packs/render/scene';
import type { GisFeature } from '../gis/features';

export const boundaryFrom = (features: readonly GisFeature[]): Park['boundary'] => ({
  type: 'MultiPolygon',
  coordinates: features.flatMap(feature => feature.areas),
});

export const waterFrom = (features: readonly GisFeature[]): WaterFeature[] =>
  features.flatMap(({ areas, lines }) => [
    ...areas.map(coordinates => ({ type: 'Polygon' as const, coordinates })),
    ...lines.map(coordinates => ({ type: 'LineString' as const, coordinates })),
  ]);
