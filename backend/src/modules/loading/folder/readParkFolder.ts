// Reads one park's own folder: its photos and its map layers.
import type { Facility, Park, Photo, Trail } from '@guide/core/model';
import * as v from 'valibot';
import { HEIGHT_UNITS } from '../../packs/elevation/heightUnits';
import type { Elevation } from '../../packs/elevation/readElevation';
import type { WaterFeature } from '../../packs/render/scene';
import { InputFault, withinAsync } from '../faults';
import type { Field, RowSetting } from '../fields/field';
import { PHOTO_SHAPE } from '../fields/placeShapes';
import type { GisLayer } from '../gis/features';
import { featuresOfLayer, readGisFile } from '../gis/readGisFile';
import { boundaryFrom, waterFrom } from '../layers/areas';
import { facilitiesFrom, facilityDraftsOf } from '../layers/facilities';
import { idFrom } from '../layers/featureIds';
import { LayerSourceSchema, takeFeatures, type LayerName, type TakenFeature } from '../layers/source';
import { trailsFrom } from '../layers/trails';
import { ELEVATION_BYTES_MAX, LAYER_BYTES_MAX } from '../limits';
import { refuseRepeats } from '../tables/readRows';
import type { Folder, FolderFile } from './Folder';

export type PhotoSource = Pick<Photo, 'id' | 'parkId' | 'order' | 'caption' | 'credit' | 'kind'> & { file: FolderFile };

export interface ParkLayers {
  attribution?: string;
  boundary?: Park['boundary'];
  elevation?: Elevation;
  water?: WaterFeature[];
  trails: { trail: Trail; feature: TakenFeature }[];
  facilities: Facility[];
}

export interface LayerOptions {
  heights: boolean;
  known: { trails: readonly Trail[]; facilities: readonly Facility[] };
}

const FILE_FIELD: Field = { key: 'file', label: 'File', type: 'line', required: true, aliases: ['file name'] };

export async function readPhotos(folder: Folder, parkId: string, setting: RowSetting): Promise<PhotoSource[]> {
  const name = `${parkId}/photos.csv`;
  if (!(await folder.has(name))) return [];
  return folder.table(name, PHOTO_SHAPE, [FILE_FIELD], setting, async rows => {
    const photos = [];
    for (const [order, { number, values }] of rows.entries()) {
      const {
        file: written,
        caption,
        credit = '',
        kind = 'photo',
      } = values as Omit<PhotoSource, 'file'> & { file: string };
      const fileName = `${parkId}/${written.replaceAll('\\', '/')}`;
      const file = await withinAsync(`row ${number}`, () => folder.picture(fileName));
      photos.push({ number, photo: { id: idFrom('photo', fileName), parkId, order, caption, credit, kind, file } });
    }
    refuseRepeats(photos, ({ photo }) => photo.id);
    return photos.map(({ photo }) => photo);
  });
}

const sources = v.optional(v.array(LayerSourceSchema), () => []);
const LayersSchema = v.strictObject({
  attribution: v.optional(v.string()),
  elevation: v.nullish(v.string()),
  elevationUnit: v.optional(v.picklist(HEIGHT_UNITS)),
  boundary: sources,
  water: sources,
  trails: sources,
  roads: sources,
  facilities: sources,
});

export async function readLayers(folder: Folder, park: Park, options: LayerOptions): Promise<ParkLayers> {
  const name = `${park.id}/layers.json`;
  if (!(await folder.has(name))) return { trails: [], facilities: [] };
  const layers = await folder.json(name, LayersSchema);

  const files = new Map<string, GisLayer[]>();
  async function take(layer: LayerName): Promise<TakenFeature[]> {
    const taken = [];
    for (const [at, source] of layers[layer].entries()) {
      const file = `${park.id}/${source.file}`;
      const read = files.get(file) ?? (await folder.read(file, LAYER_BYTES_MAX, readGisFile));
      files.set(file, read);
      taken.push(
        await withinAsync(`${file} (${layer}, source ${at + 1})`, async () => {
          if (layer === 'facilities' && !source.type && !source.typeFrom)
            throw new InputFault('needs a type in layers.json.');
          return takeFeatures(featuresOfLayer(read, source.layer), { ...source, file }, layer, park);
        }),
      );
    }
    return taken.flat();
  }

  const elevation =
    options.heights && layers.elevation
      ? await folder.read(`${park.id}/${layers.elevation}`, ELEVATION_BYTES_MAX, async bytes =>
          (await import('../../packs/elevation/readElevation')).readElevation(bytes, layers.elevationUnit),
        )
      : undefined;
  const inPark = <Item extends { parkId: string }>(items: readonly Item[]) =>
    items.filter(item => item.parkId === park.id);
  const making = {
    parkId: park.id,
    updatedAt: park.updatedAt,
    heights: elevation ?? null,
    known: inPark(options.known.trails),
  };
  return {
    attribution: layers.attribution,
    elevation,
    boundary: layers.boundary.length > 0 ? boundaryFrom(await take('boundary')) : undefined,
    water: layers.water.length > 0 ? waterFrom(await take('water')) : undefined,
    trails: [
      ...(await trailsFrom(await take('trails'), { ...making, kind: 'trail' })),
      ...(await trailsFrom(await take('roads'), { ...making, kind: 'road' })),
    ],
    facilities: facilitiesFrom(facilityDraftsOf(await take('facilities')), {
      ...making,
      known: inPark(options.known.facilities),
    }),
  };
}
