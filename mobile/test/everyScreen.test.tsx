// Every screen on the fake phone when things go wrong, the way back from each, and the hosts that they call.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from './launchApp';
import { strayRequests } from './native/networking';
import { phone } from './phone';
import { useSmallGuide } from './smallGuide';
import { tap } from './taps';

useSmallGuide();
jest.setTimeout(180_000);
beforeEach(() => phone.reset());

const IDS = 'park trail advisory news event group track visit trip waypoint'.split(' ');
const GONE = [...IDS.map(kind => `${kind}Id=gone`), 'parkIds=gone', 'day=0', 'kind=track', 'id=gone'].join('&');

function stackedScreens() {
  const { startsATab } = require('../src/navigation/tabs');
  return Object.keys(require('../src/navigation/TabStacks').SCREENS).filter(name => !startsATab(name));
}

const goBack = () => (Platform.OS === 'android' ? phone.pressBack() : tap(/^(Back|Close)$/));

/** What a visitor must never be left with. */
function faultsOn(name: string) {
  const remote = screen.UNSAFE_root.findAll(({ props }) => /^(?!file:|data:)\w+:/.test(props.source?.uri ?? ''));
  return [
    screen.queryByText('Something went wrong') && 'crashed',
    screen.queryByText('Loading…') && 'still loading',
    screen.queryAllByRole('button', { name: /^(Back|Close)$/ }).length === 0 && 'no way back',
    ...remote.map(({ props }) => `loads ${props.source.uri}`),
  ].flatMap(fault => (fault ? `${name}: ${fault}` : []));
}

test.each([
  ['a record that is gone', GONE],
  ['nothing', ''],
])(
  'with a failing server and every permission refused, a link to %s opens each screen, and Back leaves it',
  async (_what, query) => {
    phone.state.intercept = () => 500;
    for (const name of Object.keys(phone.state.permissions)) phone.state.permissions[name] = 'denied';
    await launchApp();
    await phone.openLink('parkguide://app/More');
    const faults = [];
    for (const name of stackedScreens()) {
      await phone.openLink(`parkguide://app/${name}?${query}`);
      faults.push(...faultsOn(name));
      if (screen.queryAllByRole('button', { name: /^(Back|Close)$/ }).length > 0) await goBack();
      if (!screen.queryByRole('heading', { name: 'More' })) faults.push(`${name}: Back did not return`);
    }
    expect(faults).toEqual([]);
  },
);

test('Back retraces a long way a screen at a time, and each tab keeps its own place', async () => {
  await launchApp();
  const way = {
    'park/alder': /Alder Flats/,
    'app/Events?parkId=alder': 'Events',
    'app/Reserve?parkId=alder': 'reserve.example.org',
    'app/Sos': 'SOS',
    'app/Contacts': 'Emergency contacts',
    'park/birch': /Birch Knob/,
    'app/Gallery?parkId=birch': /Birch Knob/,
  };
  for (const path of Object.keys(way)) {
    await phone.openLink(`parkguide://${path}`);
    if (path === 'app/Sos') for (const tab of ['More', 'Home']) await tap(tab, 'tab');
  }
  expect(screen.queryByRole('tab')).toBeNull();
  for (const name of Object.values(way).reverse()) {
    expect(await screen.findByRole('heading', { name })).toBeTruthy();
    await goBack();
  }
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(phone.state.foreground).toBe(true);
});

test('a request for another host is noticed, whichever way it leaves', async () => {
  await launchApp();
  const elsewhere = 'https://elsewhere.invalid';
  await Promise.allSettled([
    fetch(`${elsewhere}/fetch`),
    require('../src/services/serverClient').serverClient.get(`${elsewhere}/axios`),
    require('../src/device/files').files.download(`${elsewhere}/download`, 'tmp/file'),
  ]);
  expect(strayRequests.splice(0).sort()).toEqual(['axios', 'download', 'fetch'].map(way => `${elsewhere}/${way}`));
});
