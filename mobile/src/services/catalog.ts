// The published content, in memory. Trail lines stay in the database until a park needs them.
import type { ContentKind, ContentLists, GuideInfo, Park, Trail } from '@guide/core/model';
import { summariseTrails, type TrailSummary } from '@guide/core/trails';
import { readContent, readParkSegments } from '../db/contentTable';
import { putTrailSummaries, readTrailSummaries, unsummarisedParkIds } from '../db/trailSummariesTable';
import { database } from '../device/database';
import { startAhead } from './inTurn';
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

/** A commit costs as much as summarising a park, so parks share one. */
const PARKS_A_COMMIT = 30;

async function readSummaries(): Promise<TrailSummary[]> {
  const parkIds = await unsummarisedParkIds();
  const done: [string, TrailSummary[]][] = [];
  let reading: Promise<Trail[]> | undefined;
  for (const [index, parkId] of parkIds.entries()) {
    const segments = await (reading ?? readParkSegments(parkId));
    const isLast = index === parkIds.length - 1;
    // The database reads the next park while this one is worked out.
    if (!isLast) reading = startAhead(readParkSegments(parkIds[index + 1]));
    done.push([parkId, summariseTrails(segments)]);
    if (isLast || done.length === PARKS_A_COMMIT) await database.batch(putTrailSummaries(done.splice(0)));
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
