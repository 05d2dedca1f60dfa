// Each park's latest weather reading, whoever supplied it.
import { WeatherReadingSchema, type WeatherReading } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import type { Db } from '../../db';
import { badInput, notFound, parseInput } from '../../errors';
import { findEntry, isoOf } from '../content';

/** A station's clock may run this far ahead. More would make a reading look fresh for too long. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/** Checks and stores a reading. It returns false, and changes nothing, if the park has a newer one. */
export async function recordWeather(db: Db, input: WeatherReading, nowMs: number): Promise<boolean> {
  const { parkId, tempC, condition, windKph, fetchedAt } = parseInput(WeatherReadingSchema, input);
  if (Date.parse(fetchedAt) > nowMs + CLOCK_SLACK_MS)
    throw badInput('fetchedAt must not be in the future', 'fetchedAt');
  if (!(await findEntry(db, 'parks', parkId))) throw notFound('park');
  const fetched_at = Math.min(Date.parse(fetchedAt), nowMs);
  const values = { temp_c: tempC, condition: condition.replaceAll('\0', ''), wind_kph: windKph, fetched_at };
  const stored = await db
    .insertInto('weather')
    .values({ park_id: parkId, ...values })
    .onConflict(clash => clash.column('park_id').doUpdateSet(values).where('weather.fetched_at', '<=', fetched_at))
    .returning('park_id')
    .executeTakeFirst();
  return !!stored;
}

export async function listWeather(db: Db, parkId?: string): Promise<WeatherReading[]> {
  const all = db.selectFrom('weather').selectAll();
  const rows = await (parkId === undefined ? all : all.where('park_id', '=', parkId)).execute();
  return rows.map(row => ({
    parkId: row.park_id,
    tempC: row.temp_c,
    condition: row.condition,
    windKph: row.wind_kph,
    fetchedAt: isoOf(row.fetched_at),
  }));
}

export async function removeWeather(db: Db, parkId: string) {
  await db.deleteFrom('weather').where('park_id', '=', parkId).execute();
}
