// Finding, changing, sharing and deleting saved waypoints.
import { screen, waitFor } from '@testing-library/react-native';
import { cameraPhoto } from '../../../e2e/support/jpegs';
import { phone } from '../../test/phone';
import { tap } from '../../test/taps';
import { aWaypoint, saveOuting } from '../services/sharing/test/outing';
import { openApp, save, storedFiles, type, waypoints } from '../services/waypoints/test/steps';

jest.setTimeout(120_000);
beforeEach(async () => {
  await phone.reset();
  await openApp('MyTrips?section=waypoints');
  await saveOuting({
    waypoints: [
      aWaypoint(1, { title: 'Cañón fern', type: 'plant', createdAt: '2026-05-15T12:00:00Z' }),
      aWaypoint(2, {
        title: 'Otter',
        type: 'animal',
        note: 'By the ferns',
        parkId: 'otter',
        createdAt: '2026-06-15T12:00:00Z',
      }),
      aWaypoint(3, { title: 'Porch', parkId: null, createdAt: new Date().toISOString() }),
    ],
  });
});

const expectListed = (...titles: string[]) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(Cañón fern|Otter|Porch)$/)
        .map(text => text.props.children)
        .sort(),
    ).toEqual(titles.sort()),
  );

async function choose(filter: string, option: string) {
  await tap(filter, 'checkbox');
  await tap(option, 'checkbox');
}

test('they are found by word, type, park and date, in a list or a grid', async () => {
  await expectListed('Porch', 'Otter', 'Cañón fern');
  type('Search your waypoints', 'FERN');
  await expectListed('Otter', 'Cañón fern');
  type('Search your waypoints', 'canon heron');
  await expectListed('Cañón fern');
  await choose('Type', 'Animal');
  await screen.findByText('No waypoints match');
  await tap('Clear filters');

  await choose('Park', 'Otter Point');
  await expectListed('Otter');
  await choose('Otter Point', 'All');
  await choose('Date', 'May 2026');
  await expectListed('Cañón fern');
  await choose('May 2026', 'Today');
  await expectListed('Porch');
  expect(screen.getByText('1 of 3')).toBeTruthy();

  await tap('Show as a photo grid');
  await expectListed();
  await tap('Porch');
  expect(await screen.findByRole('heading', { name: 'Porch' })).toBeTruthy();
});

test('every field can be changed, and deleting removes the files', async () => {
  await tap(/Cañón fern/);
  await tap('Edit waypoint');
  phone.willPick(await cameraPhoto(), await cameraPhoto({ orientation: 6 }));
  await tap('From library');
  await tap('Photo 3 of 3');
  await tap('Make it the main photo');
  await tap('Photo 2 of 3');
  await tap('Delete this photo');
  await tap('Delete');
  await tap('Move pin');
  type('Or type coordinates', '41.5 -77.25');
  await tap('Put it here');
  await tap('View', 'radio');
  type('Title', '  Ledge ');
  type('Note', 'n'.repeat(1001));
  type(/^Date/, '2026-02-30');
  type(/^Time/, '9:05');
  await tap('Save');
  expect(await screen.findByText('Use at most 1000 characters.')).toBeTruthy();
  expect(screen.getByText('Write it like 2027-07-04.')).toBeTruthy();
  await tap('Back');
  await tap('Keep editing');
  type('Note', 'Windy');
  type(/^Date/, '2026-02-28');
  await save();
  expect(waypoints()[2]).toMatchObject({
    title: 'Ledge',
    type: 'view',
    note: 'Windy',
    lat: 41.5,
    lng: -77.25,
    parkId: null,
    photos: [{ width: 300 }, { width: 400 }],
  });
  expect(screen.getByText(/^View · February 28, 2026 · 9:05\sAM$/)).toBeTruthy();
  expect(storedFiles()).toHaveLength(8);

  await tap('Delete');
  await screen.findByText('Delete “Ledge”?');
  await tap('Delete');
  await expectListed('Porch', 'Otter');
  expect(storedFiles()).toHaveLength(4);
});

test('a place outside the parks is hidden until the visitor says otherwise, and cancelling claims nothing', async () => {
  await tap(/Porch/);
  expect(screen.getByRole('radio', { name: 'Hidden' })).toBeChecked();
  phone.state.cancelsSheets = true;
  await tap('Share');
  expect(phone.state.shares[0].text).not.toMatch(/40\.|http/);
  expect(require('../services/prompts').openToast.get()).toBeNull();

  await tap('Exact', 'radio');
  await tap('Copy caption');
  expect(phone.state.clipboard).toMatch(/^Porch\n[^]*https:\/\/maps\.google\.com\/\?q=40\.00423,-77\.00045$/);
  await tap('Copy coordinates');
  expect(phone.state.clipboard).toBe('40.00423,-77.00045');
});
