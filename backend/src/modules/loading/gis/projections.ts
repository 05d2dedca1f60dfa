// Turns a file's statement of its coordinate system into a conversion to degrees.
import proj4 from 'proj4';
import { InputFault, quoted } from '../faults';
import type { ToDegrees } from './features';

const EXPORT_AGAIN = 'Export it as WGS 84 (EPSG:4326) or NAD83.';
/** NAD27 and Old Hawaiian need shift grids; without them every point is tens of metres off and looks fine. */
const OLD_DATUM = /NAD.?(19)?27|North.American.(Datum.)?1927|Clarke.1866|clrk66|6378206\.4/i;

/** `definition` is WKT or a PROJ string. */
export function projectionFrom(definition: string): ToDegrees {
  if (OLD_DATUM.test(definition)) {
    throw new InputFault(
      `uses NAD27 or a datum as old, which would put everything tens of metres off. ${EXPORT_AGAIN}`,
    );
  }
  try {
    const { forward } = proj4(definition, 'EPSG:4326');
    return xy => forward(xy);
  } catch {
    throw new InputFault(`uses a coordinate system that cannot be read. ${EXPORT_AGAIN}`);
  }
}

/** For GeoJSON's older `crs` member, which GIS programs still write. Undefined when it already is degrees. */
export async function projectionNamed(name: string): Promise<ToDegrees | undefined> {
  if (/CRS:?8[34]$|:(4326|4269|4979)$/i.test(name)) return undefined;
  const code = Number(/EPSG.*?(\d+)$/i.exec(name)?.[1]);
  if (code === 4267 || /CRS:?27$/i.test(name)) return projectionFrom('NAD27');
  const { toProj4 } = await import('geotiff-geokeys-to-proj4');
  const isGeographic = code >= 4000 && code < 5000;
  const keys = isGeographic
    ? { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: code }
    : { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: code };
  const found = code ? toProj4(keys as Parameters<typeof toProj4>[0]) : undefined;
  if (!found || Object.keys(found.errors).length > 0) {
    throw new InputFault(`uses the unknown coordinate system ${quoted(name)}. ${EXPORT_AGAIN}`);
  }
  const project = projectionFrom(found.proj4);
  // A definition that names its unit already takes the file's own numbers.
  const unit = found.proj4.includes('+to_meter') ? 1 : found.conversionParameters.x;
  return ([x, y]) => project([x * unit, y * unit]);
}
