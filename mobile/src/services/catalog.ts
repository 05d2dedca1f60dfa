// The published content, in memory. Trail lines stay in the database until a park needs them.
import type { ContentKind, ContentLists, GuideInfo, Park } from '@guide/core/model';
import { summariseTrails, type TrailSummary } from '@guide/core/trails';
import { readContent, readParkSegments } from '../db/contentTable';
import { putTrailSummaries, readTrailSummaries, unsummarisedParkIds } from '../db/trailSummariesTable';
import { database } from '../device/database';
import { observable } from './observable';
import { persisted } from './persisted';

export type Catalog = Omit<ContentLists, 'trails'> & {
  trails: TrailSummary[];
  /** Trails and facilities are many, so they load after the first screen. */
  sitesLoaded: boolean;
};

export const catalog = observable<Catalog>({
  parks: [],
  photos: [],
  mapPacks: [],
  advisories: [],
  news: [],
  events: [],
  facilities: [],
  trails: [],
  sitesLoaded: false,
});

export const guideInfo = persisted<GuideInfo>('guide', {
  name: '',
  state: '',
  timeZone: 'UTC',
  emergencyNumber: '911',
  sample: false,
});

export const findPark = (parkId: string | null | undefined): Park | undefined =>
  catalog.get().parks.find(park => park.id === parkId);

/** The zone in which a park's times are shown. */
export const zoneOf = (park: Park | null | undefined): string => park?.timeZone || guideInfo.get().timeZone;

async function readSummaries(): Promise<TrailSummary[]> {
  for (const parkId of await unsummarisedParkIds()) {
    await database.batch([putTrailSummaries(parkId, summariseTrails(await readParkSegments(parkId)))]);
  }
  return readTrailSummaries();
}

export async function reloadCatalog(kinds: readonly ContentKind[]): Promise<void> {
  const lists = await Promise.all(
    kinds.map(async kind => [kind, await (kind === 'trails' ? readSummaries() : readContent(kind))]),
  );
  const sitesLoaded = catalog.get().sitesLoaded || (kinds.includes('trails') && kinds.includes('facilities'));
  if (lists.length > 0) catalog.set({ ...catalog.get(), ...Object.fromEntries(lists), sitesLoaded });
}
