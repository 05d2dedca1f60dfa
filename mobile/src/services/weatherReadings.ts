// The last weather reading seen for each park, kept for use offline.
import { WeatherReadingSchema, type WeatherReading } from '@guide/core/model';
import { HOUR_MS } from '@guide/core/time';
import { isAxiosError } from 'axios';
import * as v from 'valibot';
import { persisted } from './persisted';
import { serverClient } from './serverClient';

const STALE_AFTER_MS = 3 * HOUR_MS;

export const weatherReadings = persisted<Record<string, WeatherReading | undefined>>('weather', {});

export const isStale = (reading: WeatherReading, nowMs: number) =>
  nowMs - Date.parse(reading.fetchedAt) > STALE_AFTER_MS;

async function fetchReading(parkId: string): Promise<WeatherReading | undefined> {
  try {
    return v.parse(WeatherReadingSchema, (await serverClient.get(`/parks/${parkId}/weather`)).data);
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 404) return undefined;
    throw error;
  }
}

export async function refreshWeather(parkId: string): Promise<void> {
  const reading = await fetchReading(parkId);
  await weatherReadings.set({ ...weatherReadings.get(), [parkId]: reading });
}
