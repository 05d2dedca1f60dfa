// Receiving and sharing through the whole app, on the phone adapters.
import { readGpx, writeGpx } from '@guide/core/formats';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { aTrack, aWaypoint, openPhone, saveOuting, steps } from '../services/sharing/test/outing';

jest.setTimeout(120_000);
beforeEach(() => phone.reset());

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function pressShare() {
  await screen.findByLabelText(/^Preview of the picture/);
  await press('Share');
  await waitFor(() => expect(phone.state.shares).toHaveLength(1));
  return phone.state.shares.pop()!;
}

test('a visit goes from the journal to the share sheet as a picture and a GPX file', async () => {
  await openPhone();
  await saveOuting({ waypoints: [aWaypoint(1), aWaypoint(2, { type: 'plant' })] });
  await launchApp();
  await phone.openLink('parkguide://app/MyTrips');
  await press(/2 photos/);
  await press('Share your visit');
  await press('Story', 'radio');

  const { files } = await pressShare();
  expect(await sharp(files[0].bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
  expect(readGpx(String(files[1].bytes)).waypoints.map(place => place.name)).toEqual(['Sight 1']);

  await press('Hidden', 'radio');
  await screen.findByText('No map, route or park is shown.');
  expect((await pressShare()).files.map(file => file.name)).toEqual(['A-day-outside.jpg']);
});

test('photos unticked faster than they can be stored all stay out of the visit', async () => {
  await openPhone();
  await saveOuting({ waypoints: [aWaypoint(1), aWaypoint(2)] });
  await launchApp();
  await phone.openLink('parkguide://app/MyTrips');
  await press(/2 photos/);
  await press('Choose photos');
  for (const box of await screen.findAllByRole('checkbox', { name: /^Include/ })) fireEvent.press(box);
  await phone.settle();
  await waitFor(() => expect(screen.getAllByRole('checkbox', { name: /^Include/, checked: false })).toHaveLength(2));
});

test.each([
  [120, 1],
  [null, 0],
])('a track whose heights are %p shows its climb %i times', async (alt, shown) => {
  await openPhone();
  const track = aTrack(steps(1, 100).map(point => ({ ...point, alt })));
  await saveOuting({ track, waypoints: [] });
  await launchApp();
  await phone.openLink(`parkguide://app/Track?trackId=${track.id}`);
  await screen.findByText('Distance');
  expect(screen.queryAllByText('Climb')).toHaveLength(shown);
});

test('a GPX that another app hands over is previewed, and stored only when kept', async () => {
  await launchApp();
  const { trackRecords } = require('../services/records');
  await phone.openFile({
    name: 'loop.gpx',
    bytes: Buffer.from(writeGpx({ tracks: [{ name: 'Cañón 🌲', points: steps(1, 900) }] })),
  });
  await screen.findByText('Cañón 🌲');
  expect(trackRecords.get()).toEqual([]);
  await press('Keep in My Trips');
  await waitFor(() => expect(trackRecords.get()).toMatchObject([{ name: 'Cañón 🌲', imported: true, elapsedS: 8990 }]));
  expect(await require('../db/pointsTable').readPoints(trackRecords.get()[0].id)).toHaveLength(900);
});

test.each([
  ['big.gpx', () => Buffer.alloc(50_000_001), 'The file is larger than 50 MB.'],
  ['bad.gpx', () => Buffer.from('<gpx><wpt lat="north" lon="1"/></gpx>'), 'Point 1 has no valid position: “north, 1”.'],
  ['walk.gpx', () => Buffer.from('<kml/>'), 'The file is KML, not GPX. Ask for it as a GPX export.'],
])('%s is refused with its cause', async (name, bytes, message) => {
  await launchApp();
  await phone.openLink('parkguide://app/Import');
  phone.willPick({ name, bytes: bytes() });
  await press('Choose a file');
  expect(await screen.findByText(message)).toBeTruthy();
});
