// Weather, reservations, events, news and settings.
import { addDays, dateIn } from '@guide/core/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useSmallGuide } from '../../test/smallGuide';
import { tap } from '../../test/taps';
import { saveOuting } from '../services/sharing/test/outing';
import { storedFiles } from '../services/waypoints/test/steps';

const server = useSmallGuide();
const RETRY = /Retry|Try again/;
const TODAY = dateIn(jest.getRealSystemTime(), 'America/New_York');

async function open(path: string) {
  await launchApp();
  await phone.openLink(`parkguide://${path}`);
}

jest.setTimeout(120_000);
beforeAll(() =>
  server.publish({
    weather: ['alder,20,clear,8,-170m'],
    news: ['deck,-1d,A new deck,Carried up by hand.', 'embargo,+1d,Not yet,Soon.'],
    events: [
      'fourth,alder,2099-07-04,2099-07-04,yes,Fireworks',
      `count,birch,${TODAY},${addDays(TODAY, 1)},yes,Bird count`,
      'past,birch,-2d 10:00,-2d 11:00,,Old walk',
    ],
  }),
);
beforeEach(() => phone.reset());

test('weather turns stale after three hours, is kept offline, and is never made up', async () => {
  await open('park/alder');
  await screen.findByText('68 °F · Clear');
  expect(screen.queryByText(/Stale/)).toBeNull();
  phone.sleep(11 * 60_000);
  await phone.wait(60_000);
  await screen.findByText('Stale');
  await phone.goOffline();
  await screen.findByText('Stale · Needs connection to update');

  await phone.openLink('parkguide://park/birch');
  await screen.findByText('Weather · Needs connection');
  await phone.goOnline();
  expect(await screen.findByText(/^No weather reading has been published/)).toBeTruthy();
});

test("Reserve is disabled offline, and online opens the agency's site under its host", async () => {
  await open('park/alder');
  await phone.goOffline();
  expect(await screen.findByRole('button', { name: 'Reserve' })).toBeDisabled();
  expect(
    screen
      .getAllByText(/^(Reserve|Needs connection)$/)
      .map(text => text.props.children)
      .join(),
  ).toContain('Reserve,Needs connection');
  await phone.goOnline();
  await tap('Reserve');
  expect(screen.getByRole('heading', { name: 'reserve.example.org' })).toBeTruthy();
  expect(screen.getByTestId('web-view').props.source).toEqual({ uri: 'https://reserve.example.org/alder' });
});

test('the reservation site names the host it moves to, hands a phone number on, and can be retried', async () => {
  await open('app/Reserve?parkId=alder');
  const site = () => screen.getByTestId('web-view');
  await screen.findByRole('heading', { name: 'reserve.example.org' });
  fireEvent(site(), 'navigationStateChange', { url: 'https://pay.example.org/1', loading: false, canGoBack: true });
  await screen.findByRole('heading', { name: 'pay.example.org' });
  expect(screen.getByRole('button', { name: /Previous/ })).toBeTruthy();
  expect(site().props.onShouldStartLoadWithRequest({ url: 'tel:+12025550123' })).toBe(false);
  await phone.goOffline();
  expect(phone.state.openedUrls).toEqual(['tel:+12025550123']);

  fireEvent(site(), 'error');
  await screen.findByText('Needs connection');
  await phone.goOnline();
  await tap(RETRY);
  fireEvent(site(), 'load');
  await waitFor(() => expect(screen.queryByRole('button', { name: RETRY })).toBeNull());
});

test('a phone that has never reached the server does not claim that there is nothing to know', async () => {
  phone.state.intercept = () => 500;
  await launchApp();
  await screen.findByText(/^Closures and trails have not reached/);
  for (const path of ['app/Advisories', 'app/Events', 'event/fourth', 'app/News']) {
    await phone.openLink(`parkguide://${path}`);
    await screen.findByText(/has not reached the phone/);
    expect(screen.queryByText(/^No |Not here/)).toBeNull();
  }
  phone.state.intercept = null;
  await tap(RETRY);
  await screen.findByText('A new deck');
  await phone.openLink('parkguide://app/Advisories');
  expect(await screen.findByText('No advisories')).toBeTruthy();
});

test('events show by list, month and park, and an all-day one goes to the calendar on its own day', async () => {
  await open('app/Events');
  await screen.findByText('Fireworks');
  expect(screen.queryByText('Old walk')).toBeNull();
  await tap('Month', 'radio');
  await waitFor(() => expect(screen.queryByText('Fireworks')).toBeNull());
  expect(screen.getByRole('checkbox', { name: /1 event$/, checked: true })).toBeTruthy();
  await tap('All parks');
  await tap('Alder Flats');
  await screen.findByText('No events on this day.');
  await tap('List', 'radio');
  await tap(/Fireworks/);
  expect(screen.getByText('Sat, Jul 4 · All day')).toBeTruthy();

  phone.state.permissions.calendar = 'denied';
  await tap('Add to calendar');
  await screen.findByText('The calendar is not allowed.');
  phone.state.permissions.calendar = 'granted';
  await tap('Add to calendar');
  const midnight = new Date(Platform.OS === 'ios' ? '2099-07-04T00:00' : '2099-07-04T00:00Z').toISOString();
  expect(phone.state.calendarEvents).toMatchObject([
    { title: 'Fireworks', location: 'Alder Flats', startDate: midnight, allDay: true },
  ]);
});

test('More opens the news, keeps language and units, and clears the cache without touching records', async () => {
  await open('app/More');
  await saveOuting();
  await tap('News');
  expect(screen.queryByText('Not yet')).toBeNull();
  await tap(/A new deck/);
  await screen.findByText('Carried up by hand.');
  await tap('Back');
  await tap('Back');

  const cached = () => require('../services/pictureCache').pictureCacheBytes();
  await require('../services/pictureCache').savePicture((await server.call('GET', '/sync')).body.photos[0].url, 800);
  expect(await cached()).toBeGreaterThan(0);
  await tap('Clear cached pictures');
  await tap('Clear');
  await screen.findByText('0 KB');
  expect(await cached()).toBe(0);
  await tap('Kilometers', 'radio');
  await tap('Español', 'radio');

  await phone.kill();
  await open('park/alder');
  await screen.findByText('20 °C · Despejado');
  const { trackRecords, waypointRecords } = require('../services/records');
  expect([trackRecords.get().length, waypointRecords.get().length, storedFiles().length]).toEqual([1, 1, 2]);
});
