// Reads and checks a whole content folder, with no database.
import { GuideInfoSchema, ParkSchema, TOWNS_MAX, TownSchema, type Facility, type Trail } from '@guide/core/model';
import * as v from 'valibot';
import { InputFault } from './faults';
import type { Field, RowSetting } from './fields/field';
import { GUIDE_SHAPE } from './fields/guideShape';
import { PARK_SHAPE, TOWN_SHAPE } from './fields/placeShapes';
import { readCells } from './fields/readCells';
import { writeCells } from './fields/writeCells';
import { Folder } from './folder/Folder';
import { readNotices } from './folder/readNotices';
import { readLayers, readPhotos, type LayerOptions, type ParkLayers, type PhotoSource } from './folder/readParkFolder';
import { refuseRepeats } from './tables/readRows';

export interface ReadOptions {
  /** The moment that relative times count from. */
  now?: number;
  /** False reads the parks' table alone. */
  layers?: boolean;
  /** False skips the elevation files, so trails have no heights or climb. */
  heights?: boolean;
  /** Records of an earlier load, whose ids are kept. */
  known?: LayerOptions['known'];
}

export type FolderContent = Awaited<ReturnType<typeof readContentFolder>>;

const ID_FIELD: Field = { key: 'id', label: 'Park id', type: 'id', required: true };

async function readGuide(folder: Folder) {
  const guide = await folder.json('guide.json', GuideInfoSchema);
  const cells = writeCells(GUIDE_SHAPE, guide, 'UTC');
  const [fault] = Object.entries(readCells(GUIDE_SHAPE, cells, { timeZone: 'UTC', parks: [] }).faults);
  if (fault) throw new InputFault(`guide.json: ${fault.join(': ')}`);
  if (!(await folder.has('towns.csv'))) return guide;
  const towns = await folder.table('towns.csv', TOWN_SHAPE, [], { timeZone: guide.timeZone, parks: [] }, rows => {
    if (rows.length > TOWNS_MAX) throw new InputFault(`has ${rows.length} towns, and the most is ${TOWNS_MAX}.`);
    return rows.map(({ values }) => v.parse(TownSchema, values));
  });
  return { ...guide, towns };
}

export async function readContentFolder(dir: string, options: ReadOptions = {}) {
  const { now = Date.now(), layers = true, heights = true, known = { trails: [], facilities: [] } } = options;
  const updatedAt = new Date(now).toISOString();
  const folder = new Folder(dir);
  const guide = await readGuide(folder);
  const setting: RowSetting = { timeZone: guide.timeZone, relativeTo: guide.sample ? now : undefined, parks: [] };

  const parks = await folder.table('parks.csv', PARK_SHAPE, [ID_FIELD], setting, rows => {
    if (rows.length === 0) throw new InputFault('has no parks under its header.');
    refuseRepeats(rows, ({ values }) => String(values.id).toLowerCase());
    return rows.map(({ values }) => v.parse(ParkSchema, { ...values, updatedAt }));
  });

  const photos: PhotoSource[] = [];
  const layersByPark = new Map<string, ParkLayers>();
  for (const park of layers ? parks : []) {
    const parkLayers = await readLayers(folder, park, { heights, known });
    layersByPark.set(park.id, parkLayers);
    photos.push(...(await readPhotos(folder, park.id, setting)));
    park.attribution = parkLayers.attribution ?? park.attribution;
    park.boundary = parkLayers.boundary ?? null;
    park.trailIds = parkLayers.trails.filter(({ trail }) => trail.kind === 'trail').map(({ trail }) => trail.id);
  }
  const allLayers = [...layersByPark.values()];
  const trails: Trail[] = allLayers.flatMap(read => read.trails.map(({ trail }) => trail));
  const facilities: Facility[] = allLayers.flatMap(read => read.facilities);

  const trailIdsOf = (parkId: string, agencyId: string) =>
    (layersByPark.get(parkId)?.trails ?? [])
      .filter(({ feature }) => feature.id === agencyId)
      .map(({ trail }) => trail.id);
  const notices = layers
    ? await readNotices(folder, { ...setting, parks, trails, trailIdsOf }, updatedAt)
    : { advisories: [], events: [], news: [], weather: [] };
  const terrain = [...layersByPark].map(([parkId, { elevation, water }]) => ({ parkId, elevation, water }));

  return { guide, parks, trails, facilities, photos, terrain, ...notices, notes: folder.notes, tables: folder.tables };
}
