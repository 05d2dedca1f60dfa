// Asks the operator's own JSON feed for a park's weather, at most once in a while.
import type { Park, WeatherReading } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { perContext, type Context } from '../../context';
import { isoOf } from '../content';
import type { FeedFields } from './feedFields';
import { recordWeather } from './readings';

const TIMEOUT_MS = 3000;
const ASK_AGAIN_MS = 10 * MINUTE_MS;
const ASK_AGAIN_AFTER_FAILURE_MS = MINUTE_MS;

const KPH_PER_MPH = 1.609344;
const KPH_PER_METRE_A_SECOND = 3.6;

/** A missing or blank value becomes NaN and is refused, so that it never shows as 0°. */
const numberOf = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value.trim()) ? +value : NaN;

const tenths = (value: number) => Math.round(value * 10) / 10;

function readingOf(parkId: string, reply: unknown, fields: FeedFields, nowMs: number): WeatherReading {
  const at = (path = '') =>
    path.split('.').reduce((value, name) => (value as Record<string, unknown> | null)?.[name], reply);
  const scaled = (path: string | undefined, factor: number) => (path ? numberOf(at(path)) * factor : undefined);
  const time = fields.fetchedAt ? at(fields.fetchedAt) : isoOf(nowMs);
  return {
    parkId,
    tempC: tenths(scaled(fields.tempC, 1) ?? (numberOf(at(fields.tempF)) - 32) / 1.8),
    windKph: tenths(
      scaled(fields.windKph, 1) ??
        scaled(fields.windMph, KPH_PER_MPH) ??
        scaled(fields.windMs, KPH_PER_METRE_A_SECOND) ??
        NaN,
    ),
    condition: (fields.condition ? (at(fields.condition) ?? '') : '') as string,
    fetchedAt: typeof time === 'number' ? isoOf(time * 1000) : String(time),
  };
}

const lastAsked = perContext(() => new Map<string, { againAt: number; done: Promise<void> }>());

/** Resolves once the feed has answered, failed or timed out. After a failure the last reading stays. */
export async function refreshFromFeed(context: Context, park: Pick<Park, 'id' | 'lat' | 'lng'>) {
  const { config, db, now, log } = context;
  const feed = config.weatherFeed;
  if (!feed) return;
  const last = lastAsked(context).get(park.id);
  if (last && last.againAt > now()) return last.done;

  const ask = async () => {
    const url = feed.url.replace(/\{(id|lat|lng)\}/g, (_, name: 'id' | 'lat' | 'lng') => String(park[name]));
    const reply = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!reply.ok) throw new Error(`The feed answered ${reply.status}`);
    await recordWeather(db, readingOf(park.id, await reply.json(), feed.fields, now()), now());
  };
  const asking = {
    againAt: now() + ASK_AGAIN_MS,
    done: ask().catch(err => {
      asking.againAt = now() + ASK_AGAIN_AFTER_FAILURE_MS;
      log.warn({ err, parkId: park.id }, 'the weather feed gave no reading');
    }),
  };
  lastAsked(context).set(park.id, asking);
  return asking.done;
}
