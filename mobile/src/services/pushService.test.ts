// Advisories, from the server's loader to the open app.
import { TripSchema } from '@guide/core/model';
import { screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useSmallGuide } from '../../test/smallGuide';
import { tap } from '../../test/taps';

const server = useSmallGuide();
const FIVE_MINUTES = 300_000;
const advisory = (id: string, parkId: string, severity: string, title: string, startsAt = '2020-01-01T00:00:00Z') =>
  [id, parkId, severity, startsAt, '', title, 'Keep out.'].join();
const FLOOD = advisory('flood', 'birch', 'critical', 'Park closed by flooding');
const TRIP = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Camping',
  parkIds: ['birch'],
  startDate: '2099-07-04',
  endDate: '2099-07-05',
  createdAt: '2020-01-01T00:00:00Z',
};
const raised = () => require('./raisedAdvisories').raisedAdvisoryIds.get();
const strips = () => screen.queryAllByRole('button', { name: 'Dismiss advisory' });

/** In steps shorter than a request's time-out, since the server answers in real time. */
async function fiveMinutesPass() {
  for (let step = 0; step < 20; step++) await phone.wait(FIVE_MINUTES / 20);
}

jest.setTimeout(120_000);
beforeEach(() => phone.reset());

test('a closure reaches an open app within five minutes, once, again if it changes, and leaves when lifted', async () => {
  await launchApp();
  await server.publish({ advisories: [FLOOD] });
  await fiveMinutesPass();
  expect(await screen.findByText('Critical · Park closed by flooding')).toBeTruthy();
  await tap('Dismiss advisory');

  await phone.kill();
  await launchApp();
  phone.state.requests = [];
  await fiveMinutesPass();
  expect(strips().length).toBe(0);
  expect(phone.state.requests).toEqual(['GET /advisories']);

  await server.publish({ advisories: [FLOOD.replace('Keep out.', 'The bridge is gone.')] });
  await phone.toBackground();
  await phone.toForeground();
  await screen.findByRole('button', { name: 'Dismiss advisory' });

  await server.publish({});
  await fiveMinutesPass();
  expect(screen.queryAllByText(/flooding/).length).toBe(0);
});

test('a lesser one is raised for a favourite park and not another, with notifications denied, and one dated ahead when it starts', async () => {
  phone.state.permissions.notifications = 'denied';
  await launchApp();
  await require('./favourites').toggleFavourite('alder');
  const soon = new Date(Date.now() + 2.5 * FIVE_MINUTES).toISOString();
  await server.publish({
    advisories: [
      advisory('ice', 'alder', 'warning', 'Ice'),
      advisory('mud', 'birch', 'warning', 'Mud'),
      advisory('burn', 'birch', 'critical', 'Burn', soon),
    ],
  });
  phone.state.intercept = (_method, path) => (path.startsWith('/sync') ? 503 : undefined);
  await fiveMinutesPass();
  phone.state.intercept = null;
  await fiveMinutesPass();
  expect(raised()).toEqual(['ice']);
  await tap(/^Warning · Ice$/);
  expect(await screen.findByText('Keep out.')).toBeTruthy();

  await phone.goOffline();
  await fiveMinutesPass();
  await fiveMinutesPass();
  expect(raised()).toEqual(['burn']);
});

test.each([
  ['that the visitor is in', () => require('./whereabouts').reportFix({ lat: 40.5, lng: -77, acc: 5, t: Date.now() })],
  ['of a coming trip', () => require('./records').tripRecords.save(v.parse(TripSchema, TRIP))],
])('a lesser one is also raised for the park %s', async (name, arrange) => {
  await launchApp();
  await server.publish({
    advisories: [advisory('bear', 'birch', 'warning', name), advisory('wasps', 'alder', 'warning', name)],
  });
  await arrange();
  await require('./contentSync').syncContent();
  expect(raised()).toEqual(['bear']);
});

test("a closure still arrives when a proxy's cache answers the first sync without it", async () => {
  await launchApp();
  const { serverClient } = require('./serverClient');
  const cached = (
    await serverClient.get('/sync', { params: { since: require('./contentSync').syncCursor.get().since } })
  ).data;
  await server.publish({ advisories: [FLOOD] });
  const proxy = serverClient.interceptors.response.use(reply =>
    reply.config.url === '/sync' ? { ...reply, data: cached } : reply,
  );
  await fiveMinutesPass();
  expect(raised()).toEqual([]);
  serverClient.interceptors.response.eject(proxy);
  await fiveMinutesPass();
  expect(raised()).toEqual(['flood']);
});
