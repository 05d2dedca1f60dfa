// Where a GeoTIFF's pixels lie on the earth, and what unit its heights are in.
import { METRES_PER_FOOT } from '@guide/core/geo';
import type { GeoTIFFImage } from 'geotiff';
import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';
import { PackError } from '../PackError';

export interface Georeference {
  /** Whole numbers are the centres of pixels. */
  pixelOf(lat: number, lng: number): [column: number, row: number];
  placeOf(column: number, row: number): [lng: number, lat: number];
  /** Metres in one unit of height, where the coordinate system says. */
  metresPerUnit: number | undefined;
  /** Whether x and y are in feet. */
  isLaidOutInFeet: boolean;
}

const PIXEL_IS_POINT = 2;
const WEB_MERCATOR = { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 3857 };
const NO_POSITION = 'The elevation file does not say where it lies. Export it as a GeoTIFF with a coordinate system.';

const METRES_PER_UNIT: Record<number, number | undefined> = { 9001: 1, 9002: METRES_PER_FOOT, 9003: 1200 / 3937 };

/** The first GeoTIFF standard's codes, from 5001 to 5106, name only a datum, and 32767 is a system of the file's own. */
const namesUnit = (verticalCode = 0) =>
  verticalCode > 0 && verticalCode < 32767 && (verticalCode < 5001 || verticalCode > 5106);

/** Map x and y as `a * column + b * row + c`, counted from the first pixel's corner. */
function readAffine(image: GeoTIFFImage): number[] {
  const directory = image.getFileDirectory();
  const matrix = directory.getValue('ModelTransformation');
  if (matrix) return [matrix[0], matrix[1], matrix[3], matrix[4], matrix[5], matrix[7]];
  const tie = directory.getValue('ModelTiepoint');
  const scale = directory.getValue('ModelPixelScale');
  if (!tie || !scale) throw new PackError(NO_POSITION);
  return [scale[0], 0, tie[3] - tie[0] * scale[0], 0, -scale[1], tie[4] + tie[1] * scale[1]];
}

export function readGeoreference(image: GeoTIFFImage): Georeference {
  const keys = image.getGeoKeys();
  if (!keys?.GTModelTypeGeoKey) throw new PackError(NO_POSITION);
  // ArcGIS names Web Mercator only in a note.
  const stated = /Mercator_Auxiliary_Sphere/.test(keys.PCSCitationGeoKey) ? WEB_MERCATOR : keys;
  const { proj4: definition, conversionParameters: units, errors } = toProj4(stated);
  if (errors.CRSNotSupported ?? errors.conversionNotSupported ?? errors.coordinateTransformationNotSupported) {
    throw new PackError("The elevation file's coordinate system is not supported. Export it in WGS 84 or NAD83.");
  }
  // Shifting from an older datum needs correction grids; without them the hills would lie tens of metres off.
  if (!/\+ellps=(GRS80|WGS84)|\+a=6378137|\+towgs84/.test(definition)) {
    const datum = keys.GeogCitationGeoKey ?? keys.GTCitationGeoKey ?? 'an older datum';
    throw new PackError(`The elevation file uses ${datum}, which cannot be placed exactly. Export it in NAD83.`);
  }

  // A definition that names its unit already takes the file's own numbers.
  const unit = definition.includes('+to_meter') ? 1 : units.x;
  const [a, b, c, d, e, f] = readAffine(image).map(term => term * unit);
  const determinant = a * e - b * d;
  const centre = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  const projection = proj4('WGS84', definition.replace(/\+axis=\w+/, ''));
  return {
    metresPerUnit:
      METRES_PER_UNIT[keys.VerticalUnitsGeoKey] ?? (namesUnit(keys.VerticalCSTypeGeoKey) ? units.z : undefined),
    isLaidOutInFeet: Math.abs(units.x - METRES_PER_FOOT) < 0.001 || /\+to_meter=0\.3048/.test(definition),
    pixelOf(lat, lng) {
      const [x, y] = projection.forward([lng, lat]);
      return [(e * (x - c) - b * (y - f)) / determinant - centre, (a * (y - f) - d * (x - c)) / determinant - centre];
    },
    placeOf(column, row) {
      const [across, down] = [column + centre, row + centre];
      const [lng, lat] = projection.inverse([a * across + b * down + c, d * across + e * down + f]);
      return [lng, lat];
    },
  };
}
