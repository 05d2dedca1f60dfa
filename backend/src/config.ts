// The server's settings, from flags and the environment, checked before anything starts.
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import * as v from 'valibot';
import { badInput, parseInput } from './errors';
import { FeedFieldsSchema } from './modules/weather/feedFields';
import { packageRoot } from './paths';

const hasProtocol =
  (...protocols: string[]) =>
  (text: string) =>
    URL.canParse(text) && protocols.includes(new URL(text).protocol);

const WebAddress = v.pipe(v.string(), v.check(hasProtocol('http:', 'https:'), 'must start with http:// or https://'));

const whole = (least: number, most: number) =>
  v.pipe(
    v.string(),
    v.check(text => /^\d+$/.test(text) && +text >= least && +text <= most, `must be a number from ${least} to ${most}`),
    v.transform(Number),
  );

const isNetwork = (text: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) || isIP(text.replace(/\/\d{1,3}$/, '')) !== 0;

const isSha256 = (text: string) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(text);

const commaList = v.pipe(
  v.string(),
  v.transform(text => text.split(',').map(part => part.trim())),
);

const SettingsSchema = v.object({
  PORT: v.optional(whole(0, 65_535), '4700'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  GUIDE_DATA: v.optional(v.string(), 'data'),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
  PUBLIC_URL: v.optional(
    v.pipe(
      WebAddress,
      v.check(text => !URL.canParse(text) || new URL(text).pathname === '/', 'must have no path'),
      v.transform(text => new URL(text).origin),
    ),
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      commaList,
      v.check(parts => parts.every(isNetwork), 'must list addresses or ranges, such as loopback,10.0.0.0/8'),
    ),
  ),
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.check(hasProtocol('postgres:', 'postgresql:'), 'must start with postgres://')),
  ),
  DATABASE_POOL: v.optional(whole(2, 500), '10'),
  S3_ENDPOINT: v.optional(WebAddress),
  S3_BUCKET: v.optional(v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9.-]{1,62}$/, 'must be a bucket name'))),
  S3_ACCESS_KEY_ID: v.optional(v.string()),
  S3_SECRET_ACCESS_KEY: v.optional(v.string()),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
  S3_PREFIX: v.optional(v.pipe(v.string(), v.regex(/^[\w-]+$/, 'must be letters, digits, hyphens or underscores'))),
  ACCOUNT_QUOTA_MB: v.optional(whole(1, 1_000_000), '2000'),
  GUIDE_APP_ID: v.optional(
    v.pipe(v.string(), v.regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must be an id such as org.example.guide')),
    'org.stateparks.guide',
  ),
  GUIDE_IOS_TEAM: v.optional(
    v.pipe(v.string(), v.regex(/^[A-Z0-9]{10}$/, 'must be a team id of 10 capitals and digits')),
  ),
  GUIDE_ANDROID_CERTIFICATES: v.optional(
    v.pipe(
      commaList,
      v.transform(prints => prints.map(print => print.toUpperCase())),
      v.check(
        prints => prints.every(isSha256),
        'must list SHA-256 fingerprints, each 32 pairs of digits joined by colons',
      ),
    ),
  ),
  WEATHER_STATION_TOKEN: v.optional(v.pipe(v.string(), v.minLength(24, 'must be at least 24 characters'))),
  WEATHER_FEED_URL: v.optional(WebAddress),
  WEATHER_FEED_FIELDS: v.optional(FeedFieldsSchema),
});
type Settings = v.InferOutput<typeof SettingsSchema>;

export interface Flags {
  port?: string;
  host?: string;
  data?: string;
  content?: string;
  web?: string;
}

function s3Of(settings: Settings) {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region, S3_PREFIX: prefix } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return { endpoint, bucket, region, prefix, accessKeyId, secretAccessKey };
  }
  const needed = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
  const missing = needed.filter(name => !settings[name]);
  if (missing.length < needed.length) throw badInput(`Settings: an S3 store also needs ${missing.join(', ')}`);
  return null;
}
export type S3Settings = NonNullable<ReturnType<typeof s3Of>>;

function weatherFeedOf({ WEATHER_FEED_URL: url, WEATHER_FEED_FIELDS: fields }: Settings) {
  if (!url !== !fields) throw badInput('Settings: a weather feed needs both WEATHER_FEED_URL and WEATHER_FEED_FIELDS');
  return url && fields ? { url, fields } : null;
}

/** Flags outrank the environment, and a blank value counts as unset. */
export function readConfig(flags: Flags = {}, env: Record<string, string | undefined> = process.env) {
  const given = [...Object.entries(env), ['PORT', flags.port], ['HOST', flags.host], ['GUIDE_DATA', flags.data]];
  const settings = parseInput(SettingsSchema, Object.fromEntries(given.filter(([, value]) => value)), 'Settings');
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.GUIDE_DATA),
    contentDir: resolve(flags.content ?? join(packageRoot, 'content')),
    webDir: resolve(flags.web ?? join(packageRoot, 'dist/web')),
    logLevel: settings.LOG_LEVEL,
    publicUrl: settings.PUBLIC_URL ?? null,
    trustedProxies: settings.TRUSTED_PROXIES ?? null,
    databaseUrl: settings.DATABASE_URL ?? null,
    databasePool: settings.DATABASE_POOL,
    s3: s3Of(settings),
    accountQuotaBytes: settings.ACCOUNT_QUOTA_MB * 1_000_000,
    phoneApp: {
      id: settings.GUIDE_APP_ID,
      iosTeam: settings.GUIDE_IOS_TEAM ?? null,
      androidCertificates: settings.GUIDE_ANDROID_CERTIFICATES ?? null,
    },
    weatherStationToken: settings.WEATHER_STATION_TOKEN ?? null,
    weatherFeed: weatherFeedOf(settings),
  };
}
export type Config = ReturnType<typeof readConfig>;
