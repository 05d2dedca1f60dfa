import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE_MS } from '@guide/core/time';
import { parkDraft } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import { callerOn, refusal } from '../../../test/visitors';
import { editContent } from '../content';

const NOW = '2027-07-04T12:00:00.000Z';
const TOKEN = 'a-station-token-for-this-test';
const reading = { tempC: 21.5, condition: 'clear', windKph: 8 };
let server;

async function start(env) {
  server = await startTestServer({ now: Date.parse(NOW), env });
  await editContent(server.context, edit => edit.put('parks', [parkDraft('a')]));
}
const weather = () => callerOn(server)('GET /parks/a/weather');
const post = (body, token = TOKEN, park = 'a') => callerOn(server, token)(`POST /parks/${park}/weather`, body);
afterEach(() => server.close());

test('with no reading the server says so, and with no token set no station can post', async () => {
  await start({});
  expect((await post(reading, '')).status).toBe(401);
  expect(await weather()).toMatchObject(refusal(404, 'no_reading'));
});

test("a station's latest reading is served", async () => {
  await start({ WEATHER_STATION_TOKEN: TOKEN });
  await post(reading);
  await post({ ...reading, tempC: 5, fetchedAt: '2027-07-04T06:00:00Z' });
  expect((await post({ ...reading, tempC: 6 }, 'wrong')).status).toBe(401);
  expect(await post({ ...reading, tempC: 98 })).toMatchObject(refusal(400, 'invalid', 'tempC'));
  expect(await post({ ...reading, fetchedAt: '2027-07-05T12:00:00Z' })).toMatchObject(
    refusal(400, 'invalid', 'fetchedAt'),
  );
  expect((await post(reading, TOKEN, 'nowhere')).status).toBe(404);
  expect((await weather()).body).toEqual({ ...reading, parkId: 'a', fetchedAt: NOW });
});

describe("the operator's feed", () => {
  const good = { now: [{ temp: '68', wind: 10, sky: 'rain' }], at: Date.parse(NOW) / 1000 - 60 };
  const mapped = { parkId: 'a', tempC: 20, windKph: 16.1, condition: 'rain', fetchedAt: '2027-07-04T11:59:00.000Z' };
  let feed, asked, answer;

  beforeEach(async () => {
    asked = [];
    answer = response => response.end(JSON.stringify(good));
    feed = createServer((request, response) => (asked.push(request.url), answer(response))).listen(0, '127.0.0.1');
    await once(feed, 'listening');
    await start({
      WEATHER_FEED_URL: `http://127.0.0.1:${feed.address().port}/{id}?at={lat},{lng}`,
      WEATHER_FEED_FIELDS: 'tempF=now.0.temp, windMph=now.0.wind, condition=now.0.sky, fetchedAt=at',
    });
  });
  afterEach(() => feed.close().closeAllConnections());

  test('is mapped, and asked once for many visitors', async () => {
    const replies = [...(await Promise.all([weather(), weather()])), await weather()];
    expect(replies.map(({ body }) => body)).toEqual([mapped, mapped, mapped]);
    expect(asked).toEqual(['/a?at=40,-77']);
  });

  test.each([
    ['fails', response => response.writeHead(500).end()],
    ['sends a page', response => response.end('<html>')],
    ['has no temperature', response => response.end(JSON.stringify({ ...good, now: [{ temp: null, wind: 1 }] }))],
    ['hangs', () => {}],
  ])('leaves the last reading in place when it %s', async (_, fault) => {
    await weather();
    answer = fault;
    server.advanceClock(10 * MINUTE_MS);
    expect((await weather()).body).toEqual(mapped);
    expect(asked).toHaveLength(2);
  });
});
