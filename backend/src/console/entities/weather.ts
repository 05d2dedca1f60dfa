// Each park's weather reading. It is no synced record, so it has a store of its own, keyed by the park.
import type { WeatherReading } from '@guide/core/model';
import type { Db } from '../../db';
import { badInput, GuideError } from '../../errors';
import { WEATHER_SHAPE } from '../../modules/loading/fields/noticeShapes';
import { listWeather, recordWeather, removeWeather } from '../../modules/weather';
import { labelOf, whenText } from '../views/wording';
import { zoneOf } from '../visit';
import { blankForNow, type Entity, type Entry, type Store } from './entity';

type Reading = WeatherReading & { id: string };

async function list(db: Db, parkId?: string): Promise<Entry<Reading>[]> {
  const entryOf = (reading: WeatherReading, published: boolean) =>
    [reading.parkId, { record: { ...reading, id: reading.parkId }, published, visible: published }] as const;
  const withheld = await db.selectFrom('withheld_weather').selectAll().execute();
  // A station's later reading is live, whatever was withheld before it.
  const byPark = new Map([
    ...withheld.map(row => entryOf(JSON.parse(row.reading), false)),
    ...(await listWeather(db)).map(reading => entryOf(reading, true)),
  ]);
  return [...byPark.values()].filter(({ record }) => !parkId || record.parkId === parkId);
}

const dropWithheld = (db: Db, parkId: string) =>
  db.deleteFrom('withheld_weather').where('park_id', '=', parkId).execute();

async function remove(db: Db, parkId: string) {
  await removeWeather(db, parkId);
  await dropWithheld(db, parkId);
}

async function write(db: Db, reading: WeatherReading, published: boolean, nowMs: number) {
  const isNewest = await recordWeather(db, reading, nowMs).catch(error => {
    throw error instanceof GuideError && error.field === 'fetchedAt'
      ? badInput('Must not be in the future.', 'fetched_at')
      : error;
  });
  if (!isNewest) throw badInput('The park has a newer reading already.', 'fetched_at');
  await dropWithheld(db, reading.parkId);
  if (published) return;
  await removeWeather(db, reading.parkId);
  await db
    .insertInto('withheld_weather')
    .values({ park_id: reading.parkId, reading: JSON.stringify(reading) })
    .execute();
}

const store: Store<Reading> = {
  list,
  find: async (db, id) => (await list(db, id)).at(0) ?? null,
  async put({ tx }, draft, { now }, old) {
    // A correction may well put the time back.
    if (old) await remove(tx, old.record.id);
    await write(tx, draft as WeatherReading, old?.published ?? true, now());
  },
  setPublished: ({ tx }, { record }, published, { now }) => write(tx, record, published, now()),
  remove: ({ tx }, id) => remove(tx, id),
};

export const weather: Entity<Reading> = {
  section: 'weather',
  one: 'weather reading',
  many: 'weather',
  store,
  shape: blankForNow(WEATHER_SHAPE, 'fetchedAt'),
  keepsPark: true,
  replacesById: true,
  titleOf: ({ tempC, condition }) => `${tempC} °C, ${labelOf(condition)}`,
  detailsOf: ({ windKph, fetchedAt, parkId }, visit) => [
    `Wind ${windKph} km/h`,
    whenText(fetchedAt, zoneOf(visit, parkId)),
  ],
  compare: (a, b) => b.fetchedAt.localeCompare(a.fetchedAt),
  prepare: async ({ values }) => ({ drafts: [{ ...values, id: values.parkId }] }),
};
