import { readConfig } from './config';

test('by default the server listens on loopback, trusts no proxy and calls nothing outside', () => {
  expect(readConfig({}, { DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4700,
    trustedProxies: null,
    databaseUrl: null,
    s3: null,
    weatherFeed: null,
  });
});

test('a flag outranks the environment', () => {
  expect(readConfig({ port: '0' }, { PORT: '80' }).port).toBe(0);
});

test.each([
  [{ PORT: 'http' }, 'PORT must be a number from 0 to 65535'],
  [{ DATABASE_URL: 'mysql://user:hunter2@localhost/db' }, 'DATABASE_URL must start with postgres://'],
  [{ S3_BUCKET: 'parks' }, 'an S3 store also needs S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY'],
  [{ PUBLIC_URL: 'parks.example.org' }, 'PUBLIC_URL must start with http:// or https://'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list addresses or ranges, such as loopback,10.0.0.0/8'],
  [
    { GUIDE_ANDROID_CERTIFICATES: 'AB:'.repeat(19) + 'AB' },
    'GUIDE_ANDROID_CERTIFICATES must list SHA-256 fingerprints, each 32 pairs of digits joined by colons',
  ],
  [{ WEATHER_STATION_TOKEN: 'short' }, 'WEATHER_STATION_TOKEN must be at least 24 characters'],
  [{ WEATHER_FEED_URL: 'http://localhost/' }, 'a weather feed needs both WEATHER_FEED_URL and WEATHER_FEED_FIELDS'],
  [{ WEATHER_FEED_FIELDS: 'tempC=t' }, 'WEATHER_FEED_FIELDS must map windKph, windMph or windMs'],
])('%j is refused by name', (env, message) => {
  expect(() => readConfig({}, env)).toThrow(new Error(`Settings: ${message}`));
});
