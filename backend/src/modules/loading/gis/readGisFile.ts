// Reads GeoJSON, zipped shapefiles, KML, KMZ and GPX, telling them apart by what they hold.
// Each format's library is loaded only when a file needs it.
import type { Feature, Geometry } from 'geojson';
import { basename } from 'node:path';
import { messageOf } from '../../../errors';
import { mapInTurns } from '../../../turns';
import { InputFault, quoted } from '../faults';
import { isZip, unzipped } from '../files/archive';
import { jsonOf, utf8Text, valueKey } from '../files/text';
import { featureOf, positionsOf, type GisFeature, type GisLayer } from './features';

const NOT_GIS = 'is not GeoJSON, a zipped shapefile, KML, KMZ or GPX. Export it as one of those.';

interface LooseGeoJson {
  type?: string;
  features?: unknown;
  crs?: { properties?: { name?: string } };
}

async function readGeoJson(bytes: Uint8Array): Promise<GisFeature[]> {
  const json = jsonOf(bytes) as LooseGeoJson;
  if (typeof json.type !== 'string' || json.type === 'Topology') throw new InputFault(NOT_GIS);
  const items = json.type === 'FeatureCollection' ? json.features : [json];
  if (!Array.isArray(items)) throw new InputFault('has no list of features.');
  const crs = json.crs?.properties?.name;
  const toDegrees = crs ? await (await import('./projections')).projectionNamed(String(crs)) : undefined;
  return mapInTurns(items, (item: Feature | Geometry | null, at) => {
    if (item?.type !== 'Feature') return featureOf(at + 1, null, item, toDegrees);
    const properties = item.id == null ? item.properties : { id: item.id, ...item.properties };
    return featureOf(at + 1, properties, item.geometry, toDegrees);
  });
}

async function readXml(bytes: Uint8Array): Promise<GisFeature[]> {
  const [{ gpx, kml }, { DOMParser, onErrorStopParsing }] = await Promise.all([
    import('@tmcw/togeojson'),
    import('@xmldom/xmldom'),
  ]);
  const text = utf8Text(bytes).trim();
  let document;
  try {
    document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch (error) {
    throw new InputFault(`is not valid XML (${messageOf(error).split('\n')[0]}). Export it again.`);
  }
  const root = document.documentElement?.localName;
  if (root !== 'kml' && root !== 'gpx') throw new InputFault(NOT_GIS);
  const { features } = root === 'kml' ? kml(document) : gpx(document);
  const drawn = features.filter(({ properties }) => properties?.['@geometry-type'] !== 'groundoverlay');
  return mapInTurns(drawn, ({ properties, geometry }, at) => featureOf(at + 1, properties, geometry));
}

async function readText(bytes: Uint8Array): Promise<GisFeature[]> {
  const head = Buffer.from(bytes.subarray(0, 1000));
  if (head.length >= 4 && head.readUInt32BE() === 9994) {
    throw new InputFault('is a lone .shp file. Zip it together with its .dbf, .shx and .prj.');
  }
  const opening = /^[\0\s\uFEFF\uFFFD]*([{<])/.exec(head.toString())?.[1];
  if (!opening) throw new InputFault(NOT_GIS);
  return opening === '{' ? readGeoJson(bytes) : readXml(bytes);
}

/** Most files hold one layer; a zip may hold several. */
export async function readGisFile(bytes: Uint8Array): Promise<GisLayer[]> {
  if (!isZip(bytes)) return [{ name: '', features: await readText(bytes) }];
  const entries = unzipped(bytes, /\.(shp|dbf|prj|cpg|kml|gpx|geojson)$/i);
  const layers = await (await import('./shapefile')).readShapefiles(entries);
  for (const [path, entry] of entries) {
    if (/\.(kml|gpx|geojson)$/i.test(path)) layers.push({ name: basename(path), features: await readText(entry) });
  }
  if (layers.length === 0) throw new InputFault('is a zip with no .shp or .kml file in it.');
  // A KMZ's main file may only link to the one with the shapes.
  const drawn = layers.filter(({ features }) => features.some(feature => positionsOf(feature).length > 0));
  return drawn.length > 0 ? drawn : layers;
}

export function featuresOfLayer(layers: readonly GisLayer[], name: string | undefined): GisFeature[] {
  const layer = name
    ? layers.find(candidate => valueKey(candidate.name) === valueKey(name))
    : layers.length === 1 && layers[0];
  if (layer) return layer.features;
  const names = layers.map(candidate => quoted(candidate.name)).join(', ');
  throw new InputFault(`holds the layers ${names}. Choose one of them as the layer.`);
}
