// The Map tab on a phone: which renderer draws, and what crosses the bridge to the terrain page.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from '../../test/launchApp';
import { buildSettings } from '../../test/native/buildSettings';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';
import { tap } from '../../test/taps';

const server = useServer();
const terrain = () => phone.page('terrain');
const googleViews = () => screen.UNSAFE_queryAllByType('MapView');

async function openMapAtHeronLake() {
  const { lat, lng } = (await server.call('GET', '/sync')).body.parks.find(park => park.id === 'heron-lake');
  await launchApp();
  await tap('Map', 'tab');
  await phone.moveTo({ lat, lng, acc: 8 });
  const view = { center: { lat, lng }, zoom: 15, bbox: [lng - 0.01, lat - 0.01, lng + 0.01, lat + 0.01] };
  terrain().send({ kind: 'view', view });
  await phone.settle();
  return { lat, lng };
}

const trailsSent = messages =>
  messages.flatMap(message => message.changes ?? []).flatMap(change => (change.id === 'trails' ? change.putLines : []));

beforeEach(async () => {
  await phone.reset();
  buildSettings.hasGoogleMapsKey = false;
});

test('a saved park draws its own tiles and trails with no signal, and a fix sends only the dot and camera', async () => {
  await launchApp();
  await phone.openLink('parkguide://park/heron-lake');
  await tap(/Download maps/);
  await screen.findByText('Maps saved', {}, { timeout: 20_000 });
  await phone.goOffline();
  await phone.kill();

  const { lat, lng } = await openMapAtHeronLake();
  expect(screen.getByText('±8 m · Offline map')).toBeTruthy();
  const { tiles } = terrain().received.findLast(message => message.kind === 'ground');
  expect(tiles.map(source => source.template)).toEqual(['maps/heron-lake/1/{z}/{x}/{y}.webp']);
  expect(trailsSent(terrain().received).map(line => line.label)).toContain('Lakeshore Loop');

  const before = terrain().received.length;
  await phone.moveTo({ lat: lat + 0.0001, lng, acc: 12 });
  const sent = terrain().received.slice(before);
  expect(sent.map(message => message.kind).sort()).toEqual(['camera', 'dot']);
  expect(sent.find(message => message.kind === 'dot').dot).toMatchObject({ lat: lat + 0.0001, acc: 12, look: 'live' });
});

test('after the system kills the web view, the whole scene is sent again', async () => {
  await openMapAtHeronLake();
  const drawn = trailsSent(terrain().received).length;
  terrain().crash();
  await phone.settle();
  const resent = terrain().received.slice(terrain().received.findLastIndex(message => message.kind === 'ground'));
  expect(drawn).toBeGreaterThan(0);
  expect(trailsSent(resent)).toHaveLength(drawn);
  expect(resent.map(message => message.kind)).toEqual(expect.arrayContaining(['camera', 'dot']));
});

test('with a key, Google draws the same scene while online, and terrain takes over when the signal goes', async () => {
  buildSettings.hasGoogleMapsKey = true;
  const { lat, lng } = await openMapAtHeronLake();
  expect(googleViews()).toHaveLength(1);
  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
    center: { latitude: lat, longitude: lng },
    radius: 8,
  });
  expect(screen.UNSAFE_getAllByType('Polyline').length).toBeGreaterThan(10);

  fireEvent(googleViews()[0], 'longPress', {
    nativeEvent: { coordinate: { latitude: lat + 0.01447, longitude: lng } },
  });
  expect(await screen.findByText('1.0 mi N of you, in a straight line')).toBeTruthy();

  await phone.goOffline();
  expect(googleViews()).toHaveLength(0);
  expect(trailsSent(terrain().received).length).toBeGreaterThan(0);
});

test.each([
  ['denied', () => (phone.state.permissions.location = 'denied'), /Location is not allowed/],
  ['approximate', () => (phone.state.precise = false), /Only your approximate location/],
  ['switched off', () => phone.setLocationSwitch(false), /Location is switched off/],
])('it says when location is %s, and offers Settings', async (name, arrange, banner) => {
  await arrange();
  await launchApp();
  await tap('Map', 'tab');
  // Android admits to a refusal only in answer to a request.
  if (name === 'denied' && Platform.OS === 'android') await tap('Allow location');
  expect(await screen.findByText(banner)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
});
