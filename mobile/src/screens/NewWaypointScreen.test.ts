// From the map to a saved photo waypoint, with the camera.
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { cameraPhoto, differenceFromUpright, metadataIn } from '../../../e2e/support/jpegs';
import { phone } from '../../test/phone';
import { tap } from '../../test/taps';
import {
  drafts,
  openApp,
  photosReady,
  save,
  step,
  storedFiles,
  storedPhoto,
  takePhoto,
  type,
  waypoints,
} from '../services/waypoints/test/steps';

jest.setTimeout(120_000);
beforeEach(() => phone.reset());

test('two taps save a plant offline, and it is shared upright with neither metadata nor its place', async () => {
  await phone.goOffline();
  await openApp('Map');
  await phone.moveTo(step(123, { acc: 8, alt: 210 }));
  const tags = { place: step(123), orientation: 6 };
  const original = (await cameraPhoto(tags)).bytes;
  expect(metadataIn(original)).toEqual(expect.arrayContaining(['Exif', 'http']));
  await takePhoto(tags);
  expect(screen.getByText(/^GPS · ±8 m · fix \d+ s old$/)).toBeTruthy();
  await tap('Plant', 'radio');
  const saved = await save();
  expect(saved).toMatchObject({ ...step(123), accM: 8, elevationM: 210, type: 'plant', parkId: 'heron' });
  expect(saved.title).toMatch(/^Plant, [A-Z][a-z]+ \d+$/);
  expect(storedFiles()).toHaveLength(2);

  await phone.goOnline();
  await tap('My Trips', 'tab');
  await tap('Waypoints', 'radio');
  await tap(/40\.01230, -77\.00000/);
  expect(screen.getByRole('radio', { name: 'Park only' })).toBeChecked();
  await tap('Share');
  const [{ text, subject, files }] = phone.state.shares;
  expect(text).toContain('Heron Lake');
  expect(text + subject + files[0].name).not.toMatch(/40\.01|-77|maps\.google|\bft\b/);
  expect(await sharp(files[0].bytes).metadata()).toMatchObject({ width: 300, height: 400 });
  expect(await differenceFromUpright(files[0].bytes, original)).toBeLessThan(8);
  expect(metadataIn(files[0].bytes)).toEqual([]);
});

test('the place improves while the visitor stays put, after Save too, and not once they walk off', async () => {
  await openApp('Map');
  await phone.moveTo(step(100, { acc: 40 }));
  await takePhoto();
  await phone.moveTo(step(101, { acc: 20 }));
  expect(await screen.findByText('40.01010, -77.00000')).toBeTruthy();
  await save();
  await phone.moveTo(step(102, { acc: 9 }));
  await phone.moveTo(step(101, { acc: 30 }));
  expect(waypoints()).toMatchObject([{ ...step(102), accM: 9 }]);

  await phone.moveTo(step(106, { acc: 5 }));
  await phone.moveTo(step(102, { acc: 3 }));
  expect(waypoints()).toMatchObject([{ ...step(102), accM: 9 }]);
});

test('a pin moved by hand says so, and no fix moves it back', async () => {
  await openApp('Map');
  await phone.moveTo(step(100, { acc: 40 }));
  await takePhoto();
  await tap('Move pin');
  type('Or type coordinates', '40,0105');
  expect(await screen.findByText(/^Write them like/)).toBeTruthy();
  type('Or type coordinates', '40.0105, -77');
  await tap('Put it here');
  await phone.moveTo(step(100, { acc: 3 }));
  expect(await screen.findByText('Placed by hand')).toBeTruthy();
  expect(await save()).toMatchObject({ ...step(105), accM: null, placedBy: 'hand' });
});

test('with no fix the photo is kept, a fix from long after is not its place, and the map places it later', async () => {
  await openApp('Map');
  await takePhoto();
  expect(screen.getByText(/^Waiting for GPS/)).toBeTruthy();
  await save();
  phone.sleep(60_000);
  await phone.moveTo(step(300));
  expect(waypoints()).toMatchObject([{ lat: null, photos: [{ width: 400 }] }]);

  await phone.openLink('parkguide://app/MyTrips?section=waypoints');
  await tap('Place now');
  const show = zoom =>
    phone.page('terrain').send({ kind: 'view', view: { center: step(50), zoom, bbox: [-78, 39, -76, 41] } });
  show(7);
  expect(await screen.findByText('Tap the park, or zoom in.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Put it here' })).toBeDisabled();
  show(16);
  await screen.findByText(/^Move the map/);
  await tap('Put it here');
  expect(waypoints()).toMatchObject([{ ...step(50), placedBy: 'hand', parkId: 'heron' }]);
});

test('a first photo asks for location, and takes the fix that follows', async () => {
  phone.state.permissions.location = 'askable';
  await openApp('MyTrips?section=waypoints');
  phone.willPick(await cameraPhoto());
  await tap('Take photo');
  await screen.findByRole('button', { name: 'Enlarge the photo' });
  expect(phone.state.prompts).toEqual(['location']);
  await phone.moveTo(step(7));
  expect(await save()).toMatchObject(step(7));
});

test('with location denied it explains, links to Settings and still saves the photo', async () => {
  phone.state.permissions.location = 'denied';
  await openApp('Map');
  await takePhoto();
  expect(screen.getByText('A waypoint needs your location to save its coordinates.')).toBeTruthy();
  await tap('Open Settings');
  expect(phone.state.openedUrls).toHaveLength(1);
  expect(storedPhoto(await save()).length).toBeGreaterThan(0);
});

test("with the camera denied the library takes over, and its photo never gets today's position", async () => {
  phone.state.permissions.camera = 'denied';
  await openApp('Map');
  await phone.moveTo(step(500));
  await takePhoto();
  expect(screen.getByText(/^The camera is not allowed/)).toBeTruthy();
  await phone.moveTo(step(500));
  expect(screen.getByText('Where was this taken?')).toBeTruthy();
  expect(await save()).toMatchObject({ lat: null });
});

test("a library photo that replaces the camera's does not inherit its place", async () => {
  await openApp('Map');
  await phone.moveTo(step(500, { acc: 20 }));
  await takePhoto();
  await tap('Delete this photo');
  await tap('Delete');
  phone.willPick(await cameraPhoto());
  await tap('From library');
  await screen.findByRole('button', { name: 'Enlarge the photo' });
  await photosReady();
  await phone.moveTo(step(500));
  expect(await save()).toMatchObject({ lat: null, photos: [{}] });
  expect(storedFiles()).toHaveLength(2);
});

test('cancelling leaves nothing, a draft left behind is saved by the next photo, and discarding asks', async () => {
  await openApp('Map');
  await tap('Photo waypoint');
  expect(drafts()).toEqual([]);

  await takePhoto();
  type('Title', '🌲'.repeat(81));
  await tap('Save');
  expect(await screen.findByText('Use at most 80 characters.')).toBeTruthy();
  await tap('Back');
  expect(await screen.findByText('A photo waypoint is not saved yet')).toBeTruthy();
  await takePhoto();
  expect(waypoints()).toMatchObject([{ title: '🌲'.repeat(80) }]);

  await tap('Discard this waypoint');
  await tap('Discard');
  expect(screen.queryByText('New waypoint')).toBeNull();
  expect([drafts().length, storedFiles().length]).toEqual([0, 2]);
});
