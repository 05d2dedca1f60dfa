// A layer's source: which features of a file to take, and which attribute is which.
import { bboxOf } from '@guide/core/geo';
import { FACILITY_TYPES, type Bbox, type LatLng } from '@guide/core/model';
import * as v from 'valibot';
import { mapInTurns } from '../../../turns';
import { InputFault, quoted } from '../faults';
import { faultInParkPlace } from '../fields/places';
import { readCode } from '../fields/values';
import { valueKey } from '../files/text';
import { attributeNamesOf, positionsOf, type GisFeature } from '../gis/features';
import { LAYER_SHAPES_MAX } from '../limits';

export const LAYER_NAMES = ['trails', 'roads', 'facilities', 'boundary', 'water'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

const attribute = v.optional(v.string());
const filterValue = v.pipe(
  v.union([v.string(), v.number(), v.boolean(), v.null()]),
  v.transform(value => String(value ?? '')),
);
const filter = v.optional(
  v.record(
    v.string(),
    v.union([
      v.array(filterValue),
      v.pipe(
        filterValue,
        v.transform(value => [value]),
      ),
    ]),
  ),
);

export const LayerSourceSchema = v.strictObject({
  file: v.string(),
  layer: attribute,
  where: filter,
  except: filter,
  id: attribute,
  name: attribute,
  difficulty: attribute,
  uses: attribute,
  blaze: attribute,
  type: v.optional(
    v.pipe(
      v.string(),
      v.transform(text => readCode(text, FACILITY_TYPES)),
      v.picklist(FACILITY_TYPES),
    ),
  ),
  typeFrom: attribute,
});
export type LayerSource = v.InferOutput<typeof LayerSourceSchema>;

export const SOURCE_ROLES = ['id', 'name', 'difficulty', 'uses', 'blaze', 'typeFrom'] as const;
export type SourceRole = (typeof SOURCE_ROLES)[number];

/** A feature that a source takes, with its attributes under our names for them. */
export type TakenFeature = GisFeature &
  Record<SourceRole, string> & { type?: LayerSource['type']; /** For messages. */ origin: string };

const SHAPES_OF: Record<LayerName, readonly ('points' | 'lines' | 'areas')[]> = {
  trails: ['lines'],
  roads: ['lines'],
  facilities: ['points', 'areas'],
  boundary: ['areas'],
  water: ['areas', 'lines'],
};

export const suitsLayer = (feature: GisFeature, layer: LayerName): boolean =>
  SHAPES_OF[layer].some(shapes => feature[shapes].length > 0);

/** An attribute's text in any feature. Files that were merged may spell one name in several cases. */
function readerOf(name: string | undefined, names: readonly string[]): (feature: GisFeature) => string {
  if (!name) return () => '';
  const spellings = names.includes(name) ? [name] : names.filter(known => valueKey(known) === valueKey(name));
  if (spellings.length === 0) {
    throw new InputFault(`has no attribute ${quoted(name)}. Its attributes are ${names.join(', ') || 'none'}.`);
  }
  return feature => {
    const text = spellings.map(spelling => feature.attributes.get(spelling)).find(Boolean) ?? '';
    if (text.includes('\uFFFD')) {
      throw new InputFault(
        `feature ${feature.number}: ${name} ${quoted(text)} is not UTF-8 text. Export the file as UTF-8, or add its .cpg file to the zip.`,
      );
    }
    return text;
  };
}

const testsOf = (conditions: LayerSource['where'], names: readonly string[]) =>
  Object.entries(conditions ?? {}).map(([name, values]) => {
    const read = readerOf(name, names);
    const wanted = new Set(values.map(valueKey));
    return (feature: GisFeature) => wanted.has(valueKey(read(feature)));
  });

export async function takeFeatures(
  features: readonly GisFeature[],
  source: LayerSource,
  layer: LayerName,
  park: LatLng,
): Promise<TakenFeature[]> {
  if (features.length === 0) throw new InputFault('holds no features.');
  const names = attributeNamesOf(features);
  const attributes = { ...source, name: source.name ?? names.find(name => valueKey(name) === 'name') };
  const readers = SOURCE_ROLES.map(role => [role, readerOf(attributes[role], names)] as const);
  const [where, except] = [testsOf(source.where, names), testsOf(source.except, names)];

  const suited = features.filter(feature => suitsLayer(feature, layer));
  if (suited.length === 0) throw new InputFault(`holds no ${SHAPES_OF[layer].join(' or ')}, which ${layer} must be.`);
  const taken = suited.filter(feature => where.every(test => test(feature)) && !except.some(test => test(feature)));
  if (taken.length === 0) throw new InputFault('has no feature that passes the filter. Check its values.');
  if (taken.length > LAYER_SHAPES_MAX) {
    throw new InputFault(`has more than ${LAYER_SHAPES_MAX.toLocaleString('en-US')} features for one park. Filter it.`);
  }

  return mapInTurns(taken, feature => {
    const [west, south, east, north] = bboxOf(positionsOf(feature)) as Bbox;
    const fault =
      faultInParkPlace({ lat: south, lng: west }, park) ?? faultInParkPlace({ lat: north, lng: east }, park);
    if (fault) throw new InputFault(`feature ${feature.number}: ${fault}`);
    const roles = Object.fromEntries(readers.map(([role, read]) => [role, read(feature)]));
    return {
      ...feature,
      ...(roles as Record<SourceRole, string>),
      type: source.type,
      origin: `${source.file}: feature ${feature.number}`,
    };
  });
}
