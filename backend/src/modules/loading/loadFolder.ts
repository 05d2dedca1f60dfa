// Loads a content folder: everything slow or fallible first, and then one write.
import { toPosition } from '@guide/core/geo';
import { isScenery, type ContentKind, type Facility, type Park, type Trail } from '@guide/core/model';
import { readFile } from 'node:fs/promises';
import type { OnProgress } from '../../commands/support';
import type { Context } from '../../context';
import { readSetting, writeSetting } from '../../db';
import { editContent } from '../content';
import { preparePack, publishPack, storedElevation } from '../packs';
import { storePicture } from '../pictures';
import { recordWeather } from '../weather';
import { replaceTrails } from './applying/closures';
import { coverIdOf, drawnCover } from './applying/covers';
import { allSettled, mapFewAtOnce } from './applying/fewAtOnce';
import { afterLoad, compareWithLastLoad } from './applying/loadedRecords';
import { allRecords } from './applying/records';
import { withinAsync } from './faults';
import type { FolderFile } from './folder/Folder';
import { redrape } from './layers/trails';
import { readContentFolder, type FolderContent } from './readContentFolder';

/** Relative times count from the first load, so that a second one changes nothing. */
const FIRST_LOAD = 'first-load';

async function storePictures(context: Context, content: FolderContent) {
  const store = ({ name, path }: FolderFile) =>
    withinAsync(name, async () => storePicture(context, await readFile(path)));
  return {
    photos: await mapFewAtOnce(content.photos, async ({ file, ...photo }) => ({ ...photo, ...(await store(file)) })),
    news: await mapFewAtOnce(content.news, async ({ image, ...item }) => ({
      ...item,
      imageUrl: image ? (await store(image)).url : '',
    })),
  };
}

async function preparePacks(
  context: Context,
  { terrain }: FolderContent,
  after: { parks: Park[]; trails: Trail[]; facilities: Facility[] },
  onProgress: OnProgress,
) {
  const packs = await allSettled(
    terrain.map(({ parkId, elevation, water }) =>
      withinAsync(parkId, async () => {
        const park = after.parks.find(({ id }) => id === parkId) as Park;
        const places = [
          ...after.trails.flatMap(trail => (trail.parkId === parkId ? trail.geometry.coordinates : [])),
          ...after.facilities.filter(facility => facility.parkId === parkId).map(toPosition),
        ];
        const pack = await preparePack(context, { park, places, elevation, water });
        if (pack && elevation) onProgress(`Drew the terrain of ${park.name.en}`);
        return pack;
      }),
    ),
  );
  return packs.filter(pack => pack !== null);
}

/** A folder with no elevation file leaves the one from the console in use. */
async function drapeOnStoredTerrain(context: Context, content: FolderContent) {
  for (const { parkId, elevation } of content.terrain) {
    const stored =
      !elevation && content.trails.some(trail => trail.parkId === parkId) && (await storedElevation(context, parkId));
    if (stored)
      content.trails = content.trails.map(trail => (trail.parkId === parkId ? redrape(trail, stored) : trail));
  }
}

export async function loadFolder(context: Context, dir: string, onProgress: OnProgress) {
  const { db } = context;
  const firstLoad = Number((await readSetting(db, FIRST_LOAD)) ?? context.now());
  const present = {
    parks: await allRecords(db, 'parks'),
    photos: await allRecords(db, 'photos'),
    trails: await allRecords(db, 'trails'),
    facilities: await allRecords(db, 'facilities'),
  };
  onProgress(`Reading ${dir}`);
  const content = await readContentFolder(dir, { now: firstLoad, known: present });
  content.notes.forEach(note => onProgress(note));
  await drapeOnStoredTerrain(context, content);

  const parkIds = new Set(content.parks.map(({ id }) => id));
  const compare = <Item extends { id: string }>(kind: ContentKind, records: Item[]) =>
    compareWithLastLoad(db, kind, records, parkId =>
      parkId === null ? content.tables.includes(kind) : parkIds.has(parkId),
    );
  const parks = await compare('parks', content.parks);
  const trails = await compare('trails', content.trails);
  const facilities = await compare('facilities', content.facilities);
  const advisories = await compare('advisories', content.advisories);
  const events = await compare('events', content.events);
  const changedParks = parks.changed.map(park => {
    const old = present.parks.find(({ id }) => id === park.id);
    return {
      ...park,
      boundary: park.boundary ?? old?.boundary ?? null,
      attribution: park.attribution || (old?.attribution ?? ''),
    };
  });

  async function preparePictures() {
    const stored = await storePictures(context, content);
    const photos = await compare('photos', stored.photos);
    const after = afterLoad<(typeof stored.photos)[number]>(present.photos, photos);
    const pictured = new Set(
      after.filter(photo => isScenery(photo) && photo.id !== coverIdOf(photo.parkId)).map(photo => photo.parkId),
    );
    const bare = content.parks.filter(
      ({ id }) => !pictured.has(id) && !after.some(photo => photo.id === coverIdOf(id)),
    );
    const covers = await mapFewAtOnce(bare, park => drawnCover(context, park));
    if (covers.length > 0) onProgress(`Drew covers for parks with no photo: ${covers.length}`);
    return { photos, covers, spareCoverIds: [...pictured].map(coverIdOf), news: await compare('news', stored.news) };
  }

  onProgress('Storing pictures and building maps');
  const after = {
    parks: afterLoad(present.parks, { ...parks, changed: changedParks }),
    trails: afterLoad(present.trails, trails),
    facilities: afterLoad(present.facilities, facilities),
  };
  const [{ photos, covers, spareCoverIds, news }, packs] = await allSettled([
    preparePictures(),
    preparePacks(context, content, after, onProgress),
  ]);

  const loads = { parks, photos, trails, facilities, advisories, news, events };
  await editContent(context, async edit => {
    await edit.setGuide(content.guide);
    await edit.put('parks', changedParks);
    await replaceTrails(edit, trails.changed, trails.removedIds);
    await edit.remove('photos', spareCoverIds);
    await edit.put('photos', covers);
    for (const kind of ['photos', 'facilities', 'advisories', 'news', 'events'] as const) {
      await edit.put(kind, loads[kind].changed);
      await edit.remove(kind, loads[kind].removedIds);
    }
    for (const pack of packs) await publishPack(edit, pack);
    for (const reading of content.weather) {
      await withinAsync(`weather.csv: ${reading.parkId}`, () => recordWeather(edit.tx, reading, context.now()));
    }
    for (const load of Object.values(loads)) await load.remember(edit.tx);
    await writeSetting(edit.tx, FIRST_LOAD, String(firstLoad));
  });

  const written = Object.values(loads).reduce((sum, load) => sum + load.changed.length, covers.length + packs.length);
  const removed = Object.values(loads).reduce((sum, load) => sum + load.removedIds.length, 0);
  onProgress(summaryOf(content, written, removed));
  return { written, removed };
}

function summaryOf({ parks, trails, facilities }: FolderContent, written: number, removed: number): string {
  const walked = trails.filter(({ kind }) => kind === 'trail');
  const metres = Math.round(walked.reduce((sum, { lengthM }) => sum + lengthM, 0)).toLocaleString('en-US');
  const outcome = written + removed === 0 ? 'Nothing changed' : `Records written: ${written}, removed: ${removed}`;
  return `Parks: ${parks.length}. Trail segments: ${walked.length} (${metres} m). Facilities: ${facilities.length}. ${outcome}.`;
}
