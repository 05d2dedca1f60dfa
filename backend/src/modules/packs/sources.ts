// The elevation file and water that a pack was drawn from, kept beside it so that it can be drawn again.
import type { Context } from '../../context';
import type { HeightUnit } from './elevation/heightUnits';
import type { Elevation } from './elevation/readElevation';
import { findPackRow } from './queries';
import type { WaterFeature } from './render/scene';

/** What is left out stays as in the last build. Null means none. */
export interface PackSources {
  elevation?: Elevation | null;
  water?: WaterFeature[] | null;
}

export interface SettledSources {
  elevation: Elevation | null;
  water: WaterFeature[];
}

const ELEVATION_FILE = 'elevation.tif';
const UNIT_FILE = 'elevation-unit.txt';
const WATER_FILE = 'water.json';

async function readSource({ db, files }: Context, parkId: string, name: string) {
  const prefix = (await findPackRow(db, parkId))?.prefix;
  return prefix ? files.get(prefix + name) : null;
}

/** `unit` corrects the one that the file was stored with. */
export async function storedElevation(context: Context, parkId: string, unit?: HeightUnit): Promise<Elevation | null> {
  const file = await readSource(context, parkId, ELEVATION_FILE);
  if (!file) return null;
  const { readElevation } = await import('./elevation/readElevation');
  return readElevation(
    file,
    unit ?? (String((await readSource(context, parkId, UNIT_FILE)) ?? 'meters') as HeightUnit),
  );
}

export async function storedWater(context: Context, parkId: string): Promise<WaterFeature[]> {
  return JSON.parse(String((await readSource(context, parkId, WATER_FILE)) ?? '[]'));
}

export const settleSources = async (
  context: Context,
  parkId: string,
  { elevation, water }: PackSources,
): Promise<SettledSources> => ({
  elevation: elevation === undefined ? await storedElevation(context, parkId) : elevation,
  water: water === undefined ? await storedWater(context, parkId) : (water ?? []),
});

export async function storeSources({ files }: Context, prefix: string, { elevation, water }: SettledSources) {
  if (elevation) await files.put(prefix + ELEVATION_FILE, elevation.source);
  if (elevation?.unit) await files.put(prefix + UNIT_FILE, Buffer.from(elevation.unit));
  if (water.length > 0) await files.put(prefix + WATER_FILE, Buffer.from(JSON.stringify(water)));
}
